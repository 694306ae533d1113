import { Readable } from "node:stream";
import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { retryWhileBusy } from "@tendbook/domain/utils/retry.js";
import { printPdf } from "../media/printPdf.js";
import { readAs } from "../records/lists.js";
import { inspectionToPrint } from "../rentals/inspections.js";
import { readInvoiceSheet, typeset } from "../reports/reportSheets.js";

/** The printer has two pages, and a record loads while another prints. */
const PRINTS_AHEAD = 2;

/** The records that an export also holds as PDFs, by table. */
const PRINTED_TABLES = {
  invoices: {
    isPrinted: () => true,
    getPath: ({ number, content }) => [content.firm.name, number],
    render: async (dependencies, user, id) =>
      typeset(dependencies, await readInvoiceSheet(dependencies, user, id), user),
  },
  inspections: {
    isPrinted: ({ lockedAt }) => Boolean(lockedAt),
    getPath: ENTITIES.inspections.getExportPath,
    render: async (dependencies, user, id) => {
      const row = await readAs(dependencies, user, (ctx) => loadVisible(ctx, "inspections", id));
      return inspectionToPrint(dependencies, row, user.language);
    },
  },
};

/** Returns the PDFs for one page of `exportPages`, as `{ table, id, segments }`. */
export const listPdfs = ({ table, rows }) => {
  if (!PRINTED_TABLES[table]) return [];
  const { isPrinted, getPath } = PRINTED_TABLES[table];
  return rows
    .filter(isPrinted)
    .map((row) => ({ table, id: row.id, segments: [table, ...getPath(row)] }));
};

const printRecord = async (dependencies, user, { table, id }) => {
  const { html } = await PRINTED_TABLES[table].render(dependencies, user, id);
  return retryWhileBusy(() => printPdf(dependencies, html));
};

/** Prints `pdfs` into the ZIP. Returns the paths of any that failed, which must not cost the rest. */
export const addPdfs = async (dependencies, user, { add, pdfs }) => {
  const startPrint = (pdf) =>
    printRecord(dependencies, user, pdf).catch((error) => {
      dependencies.logger.error({ err: error }, "printing a PDF for an export failed");
    });
  const prints = pdfs.slice(0, PRINTS_AHEAD).map(startPrint);
  const missingPaths = [];
  for (const [index, pdf] of pdfs.entries()) {
    const bytes = await prints.shift();
    if (index + PRINTS_AHEAD < pdfs.length) prints.push(startPrint(pdfs[index + PRINTS_AHEAD]));
    if (bytes) await add(Readable.from([bytes]), { name: pdf.path, store: true });
    else missingPaths.push(pdf.path);
  }
  return missingPaths;
};
