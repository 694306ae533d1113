/** Prints `html` in the turn of the account that `dependencies` act for. */
export const printPdf = ({ printer, accountId }, html) => printer.print(html, { accountId });
