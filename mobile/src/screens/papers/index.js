import { PaperHitRow, PapersCard, PapersLink } from "./entryPoints";
import FilePaper from "./FilePaper";
import Papers from "./Papers";
import ReceivedFilesCollector from "./ReceivedFilesCollector";

export default {
  screens: {
    Papers: { component: Papers, path: "papers" },
    FilePaper: { component: FilePaper, path: "papers/:id" },
  },
  slots: {
    background: [ReceivedFilesCollector],
    homeToDos: [PapersCard],
    moreSetupLinks: [PapersLink],
    searchSources: [{ table: "papers", Row: PaperHitRow, screen: "FilePaper" }],
  },
};
