import { z } from "zod";
import { defineEntity } from "../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../schema/destinations.js";
import { id, optional, text } from "../../schema/fieldRules.js";
import { composedText } from "../../schema/fieldTypes.js";
import { MAX_DOCUMENT_PHOTOS } from "../equipment/entities/documents.js";

const file = z.object({ key: id, name: composedText, mime: text(80), sizeBytes: z.int() });

const mapFiles = (files, mapKey) =>
  files.map((one) => ({ ...one, key: mapKey(one.key) })).filter(({ key }) => key);

/**
 * A file that waits to become a document. Nobody has said yet which home or firm it is for, so it
 * is in its user's own scope.
 */
export const papers = defineEntity({
  readers: NO_READERS,
  // It is in no workspace, so `restore/papers.js` adds an export's papers as new ones.
  copies: NO_COPIES,
  exported: true,
  fields: {
    // One PDF, or a photo of each page.
    files: { rule: z.array(file).min(1).max(MAX_DOCUMENT_PHOTOS), mapFiles },
    // What `readPaper` returned for the files. Null until the server has read them.
    reading: { rule: optional(z.looseObject({})) },
  },
  holdsPdfs: true,
  getExportPath: () => ["Papers to file"],
});
