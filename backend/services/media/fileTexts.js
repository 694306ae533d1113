import { getTextFileKey, TEXT_FILE_TABLES } from "@tendbook/domain/features/search/textFiles.js";
import { unique } from "@tendbook/domain/utils/lists.js";

// Text belongs to a file, so every copy of a document shares it. A pending text has a background
// job, which `textExtraction.js` runs.

const PENDING_TEXT = { status: "pending", problem: null, pageCount: null, pages: [] };

const listAddedTextFiles = ({ table, before, after }) => {
  if (!TEXT_FILE_TABLES.includes(table) || !after) return [];
  const key = getTextFileKey(table, after);
  return key && key !== (before && getTextFileKey(table, before)) ? [key] : [];
};

/** Queues each file that `changes` make a document or a history entry's bill for the first time. */
export const queueTextJobs = async (tx, changes, emit) => {
  const keys = unique(changes.flatMap(listAddedTextFiles));
  if (!keys.length) return;
  const texts = await tx.find("fileTexts", { id: keys }, { columns: ["id"] });
  const queuedKeys = new Set(texts.map(({ id }) => id));
  const files = await tx.find("media", { id: keys.filter((key) => !queuedKeys.has(key)) });
  await tx.put(
    "fileTexts",
    files.map(({ id }) => ({ id, ...PENDING_TEXT })),
  );
  for (const { id } of files) emit("textPending", { mediaKey: id, startIndex: 0 });
};

/** Resolves to true if the text was pending, and so has a background job. */
export const removeFileText = async (tx, mediaKey) => {
  const pendingTexts = await tx.find("fileTexts", { id: mediaKey, status: "pending" });
  await tx.remove("fileTexts", [mediaKey]);
  return pendingTexts.length > 0;
};

const toTextStatus = ({ status, problem }) => ({
  textStatus: status,
  textProblem: status === "pending" ? null : problem,
});

/** Returns `{ textStatus, textProblem }` for the file of a document. */
export const loadTextStatus = async (db, mediaKey) => {
  const [text] = await db.find("fileTexts", { id: mediaKey }, { columns: ["status", "problem"] });
  return toTextStatus(text);
};

/** Returns the texts of those `mediaKeys` that were queued. It checks no access. */
export const loadFileTexts = async (db, mediaKeys) =>
  (await db.find("fileTexts", { id: mediaKeys })).map((text) => ({
    mediaKey: text.id,
    ...toTextStatus(text),
    pageCount: text.pageCount,
    pages: text.status === "pending" ? [] : text.pages,
  }));
