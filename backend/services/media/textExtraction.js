import { userAudience } from "@tendbook/domain/access/audiences.js";
import { joinLines, MAX_TEXT_PAGES } from "@tendbook/domain/features/media/textLayout.js";
import { DAY, MINUTE, shiftInstant } from "@tendbook/domain/utils/dates.js";
import { WorkerExitError } from "../../adapters/childProcess.js";

/** Longer than a batch's timeout, so that no other server process takes a running job. */
const LEASE_MS = 2 * MINUTE;
/** 4,000 characters, which fill a page, on each of `MAX_TEXT_PAGES`. */
const MAX_TEXT_LENGTH = 2_000_000;
const MAX_WORKER_EXITS = 3;

const DAMAGED_BATCH = { pages: [], pageCount: null, problem: "damaged" };

const findDueJob = async (tx, now, where, order) =>
  (await tx.find("textJobs", { ...where, runAt: { lte: now } }, { order, limit: 1 }))[0];

/** Returns the next uploader with a due job, in round-robin order after `previousId`. */
const findNextUploaderId = ({ store, clock }, previousId) =>
  store.read(async (tx) => {
    const findFirstJob = (where) => findDueJob(tx, clock.now(), where, "uploaderId");
    const laterJob = previousId && (await findFirstJob({ uploaderId: { gt: previousId } }));
    return (laterJob ?? (await findFirstJob({})))?.uploaderId;
  });

// Each write holds the uploader's lock, under which files are erased too.

const claimJob = ({ store, clock }, uploaderId) =>
  store.write([userAudience(uploaderId)], async (tx) => {
    const dueJob = await findDueJob(tx, clock.now(), { uploaderId }, "runAt");
    if (!dueJob) return null;
    const job = { ...dueJob, runAt: shiftInstant(clock.now(), LEASE_MS) };
    await tx.put("textJobs", [job]);
    const [file] = await tx.find("media", { id: job.id });
    const [text] = await tx.find("fileTexts", { id: job.id });
    return { job, file, text };
  });

/** Saves `text`, unless its file was erased or the lease of `job` was lost in the meantime. */
const saveProgress = ({ store, clock }, job, { text, failureCount = 0, delayMs = 0 }) =>
  store.write([userAudience(job.uploaderId)], async (tx) => {
    if (!(await tx.find("textJobs", job)).length) return;
    await tx.put("fileTexts", [text]);
    const runAt = shiftInstant(clock.now(), delayMs);
    if (text.status === "pending") await tx.put("textJobs", [{ ...job, failureCount, runAt }]);
    else await tx.remove("textJobs", [job.id]);
  });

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

/** A file that keeps crashing the reader is damaged. Any other failure is the server's to retry. */
const getFailureProgress = ({ job, text }, error) => {
  const failureCount = job.failureCount + 1;
  return error instanceof WorkerExitError && failureCount >= MAX_WORKER_EXITS
    ? { text: appendBatch(text, DAMAGED_BATCH) }
    : { text, failureCount, delayMs: Math.min(2 ** job.failureCount * MINUTE, DAY) };
};

const runBatch = async (parts, { job, file, text }, signal) => {
  try {
    const path = parts.media.getPath(file.storedAs);
    signal.throwIfAborted();
    const batch = await parts.textReader.readPageBatch(path, file.mime, text.pages.length);
    return { text: appendBatch(text, batch) };
  } catch (error) {
    if (signal.aborted) return { text, failureCount: job.failureCount };
    parts.logger.error({ err: error, mediaKey: file.id }, "text extraction failed");
    return getFailureProgress({ job, text }, error);
  }
};

/**
 * Runs every due job, until `signal` aborts. Uploaders, and each uploader's files, take turns of
 * one batch of pages, so a long scan delays another file by no more than a page at a time.
 */
export const runTextJobs = async (parts, signal) => {
  let uploaderId;
  while (!signal.aborted) {
    uploaderId = await findNextUploaderId(parts, uploaderId);
    if (!uploaderId) return;
    const claim = await claimJob(parts, uploaderId);
    if (claim) await saveProgress(parts, claim.job, await runBatch(parts, claim, signal));
  }
};
