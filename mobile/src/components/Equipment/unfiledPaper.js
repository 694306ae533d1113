export const PAPERS_ICON = "file-document-multiple-outline";

/** Names a paper away from the inbox, which proposes a name from where it would be filed. */
export const describeUnfiledPaper = ({ files, reading }) => reading?.seller[0] ?? files[0].name;
