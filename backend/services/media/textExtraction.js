import { userAudience } from "@tendbook/domain/access/audiences.js";
import { joinLines, MAX_TEXT_PAGES } from "@tendbook/domain/features/media/textLayout.js";
import { WorkerExitError } from "../../adapters/childProcess.js";
import { DAMAGED_TEXT } from "../../adapters/text/textReader.js";
import { writeRecords } from "../../sync/unitOfWork.js";

/** 4,000 characters, which fill a page, on each of `MAX_TEXT_PAGES`. */
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_WORKER_EXITS = 3;

const truncatePages = (pages) => {
  let length = 0;
  return pages
    .slice(0, MAX_TEXT_PAGES)
    .filter((page) => (length += page.length) <= MAX_TEXT_LENGTH);
};

const appendBatch = (text, batch) => {
  const allPages = [...text.pages, ...batch.pages.map(({ lines }) => joinLines(lines))];
  const pages = truncatePages(allPages);
  const pageCount = batch.pageCount ?? text.pageCount;
  const isAtLimit = pages.length === MAX_TEXT_PAGES || pages.length < allPages.length;
  const isFinished = isAtLimit || pages.length === pageCount || !batch.pages.length;
  const finalStatus = pages.some(Boolean) ? "ready" : "none";
  return {
    id: text.id,
    status: isFinished ? finalStatus : "pending",
    problem: isAtLimit && pages.length < pageCount ? "page_limit" : (text.problem ?? batch.problem),
    pageCount,
    pages,
  };
};

/** Null if the file was erased, or if an earlier run of the job has saved its batch. */
const findPendingText = async (tx, { mediaKey, startIndex }) => {
  const [text] = await tx.find("fileTexts", { id: mediaKey, status: "pending" });
  return text?.pages.length === startIndex ? text : null;
};

/** A file that keeps crashing the reader is damaged. Any other failure is the server's to retry. */
const addNextBatch = async (dependencies, { file, text }, { attempts, isLastAttempt }) => {
  const { media, textReader, shutdownSignal } = dependencies;
  const options = { startIndex: text.pages.length, backgroundSignal: shutdownSignal };
  try {
    const batch = await textReader.readPageBatch(media.getPath(file.storedAs), file.mime, options);
    return appendBatch(text, batch);
  } catch (error) {
    const isDamaged = error instanceof WorkerExitError && attempts >= MAX_WORKER_EXITS;
    if (isDamaged) return appendBatch(text, DAMAGED_TEXT);
    // The unchanged text gets a new job.
    if (shutdownSignal.aborted || isLastAttempt) return text;
    throw error;
  }
};

/**
 * Extracts one batch of pages, and queues the next as a new job, so that a long scan delays another
 * file by no more than a page at a time.
 */
export const extractTextBatch = async (dependencies, payload, attempt) => {
  const { mediaKey } = payload;
  const pending = await dependencies.store.read(async (tx) => ({
    file: (await tx.find("media", { id: mediaKey }))[0],
    text: await findPendingText(tx, payload),
  }));
  if (!pending.text) return;
  const text = await addNextBatch(dependencies, pending, attempt);
  // Files are erased under their uploader's lock.
  await writeRecords(
    dependencies,
    [userAudience(pending.file.uploaderId)],
    async ({ tx, emit }) => {
      if (!(await findPendingText(tx, payload))) return;
      await tx.put("fileTexts", [text]);
      if (text.status === "pending")
        emit("textPending", { mediaKey, startIndex: text.pages.length });
    },
  );
};
