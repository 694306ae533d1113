import { Readable } from "node:stream";
import { loadVisible } from "@tendbook/domain/access/permissions.js";
import { composeInspectionDocument } from "@tendbook/domain/features/rentals/templates/inspection.js";
import { loadInvoiceSheet } from "@tendbook/domain/features/reports/reportSheet.js";
import {
  composeReportDocument,
  reportPictureKeys,
} from "@tendbook/domain/features/reports/templates/index.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { groupBy, splitIntoBatches } from "@tendbook/domain/utils/lists.js";
import { yieldIfDue } from "../../utils/timeSlices.js";
import { listBatches, printBatch } from "../media/printBatches.js";
import { findPictureUrls } from "../media/printing.js";
import { readAs } from "../records/lists.js";

/** The printer has two pages, and a batch is prepared or split while two others print. */
const BATCHES_AHEAD = 3;

const ROWS_PER_READ = 200;

/**
 * The records that an export also holds as PDFs, by table. A row is printed once it has its
 * `requiredFields`, and `parentTables` are read with it.
 */
const PRINTED_TABLES = {
  invoices: {
    requiredFields: [],
    getPath: ({ number, content }) => [content.firm.name, number],
    parentTables: { jobId: "jobs", customerId: "customers" },
    compose: async (db, invoice, language) => {
      const sheet = await loadInvoiceSheet(db, invoice);
      const pictures = await findPictureUrls(db, reportPictureKeys(sheet));
      return composeReportDocument(sheet, { language, pictures });
    },
  },
  inspections: {
    requiredFields: ["lockedAt"],
    getPath: ENTITIES.inspections.getExportPath,
    parentTables: {},
    compose: async (db, inspection, language) => {
      const pictures = await findPictureUrls(db, listFiles("inspections", inspection));
      return composeInspectionDocument({ inspection, pictures, language });
    },
  },
};

/** Returns the fields that `selectPrintedRows` reads. */
export const listPrintFields = (table) => PRINTED_TABLES[table]?.requiredFields ?? [];

/** Returns those rows of one page of `exportPages` that get a PDF. */
export const selectPrintedRows = ({ table, rows }) =>
  table in PRINTED_TABLES
    ? rows.filter((row) => listPrintFields(table).every((field) => row[field]))
    : [];

/** Returns the PDFs for one page of `exportPages`, as `{ table, id, segments }`. */
export const listPdfs = ({ table, rows }) =>
  selectPrintedRows({ table, rows }).map((row) => ({
    table,
    id: row.id,
    segments: [table, ...PRINTED_TABLES[table].getPath(row)],
  }));

const prefetchRecords = async (db, table, ids) => {
  const rows = await db.find(table, { id: ids });
  for (const [field, parentTable] of Object.entries(PRINTED_TABLES[table].parentTables)) {
    await db.prefetch(
      parentTable,
      rows.map((row) => row[field]),
    );
  }
  await db.prefetch(
    "media",
    rows.flatMap((row) => listFiles(table, row)),
  );
};

/** Returns each of `pdfs` as an input of `printPage` with its `path`, less any that failed. */
const composeDocuments = (dependencies, user, table, pdfs) =>
  readAs(dependencies, user, async (ctx) => {
    await prefetchRecords(
      ctx.db,
      table,
      pdfs.map(({ id }) => id),
    );
    const documents = [];
    for (const { id, path } of pdfs) {
      try {
        const row = await loadVisible(ctx, table, id);
        documents.push({
          ...(await PRINTED_TABLES[table].compose(ctx.db, row, user.language)),
          path,
        });
      } catch (error) {
        dependencies.logger.error({ err: error }, "composing a PDF for an export failed");
      }
      await yieldIfDue();
    }
    return documents;
  });

async function* streamBatches(dependencies, user, pdfs) {
  for (const [table, tablePdfs] of groupBy(pdfs, (pdf) => pdf.table)) {
    for (const chunk of splitIntoBatches(tablePdfs, ROWS_PER_READ)) {
      yield* listBatches(await composeDocuments(dependencies, user, table, chunk));
    }
  }
}

/** Prints `pdfs` into the ZIP. Returns the paths of any that failed, which must not cost the rest. */
export const addPdfs = async (dependencies, user, { add, pdfs }) => {
  const missingPaths = new Set(pdfs.map(({ path }) => path));
  const addBatch = async ({ documents, printing }) => {
    for (const [index, bytes] of (await printing).entries()) {
      if (!bytes) continue;
      await add(Readable.from([bytes]), { name: documents[index].path, store: true });
      missingPaths.delete(documents[index].path);
    }
  };
  const startedBatches = [];
  for await (const documents of streamBatches(dependencies, user, pdfs)) {
    startedBatches.push({ documents, printing: printBatch(dependencies, documents) });
    if (startedBatches.length > BATCHES_AHEAD) await addBatch(startedBatches.shift());
  }
  for (const batch of startedBatches) await addBatch(batch);
  return [...missingPaths];
};
