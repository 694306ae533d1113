import { invalid } from "@tendbook/domain/errors/refusal.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { WorkerExitError } from "../../adapters/childProcess.js";
import { writeRecords } from "../../sync/unitOfWork.js";

/** An invoice's total is within these, and a manual shows on them what it is for. */
export const MAX_READ_PAGES = 6;

// Loaded on first use, to keep the word lists out of the server's start-up.
const loadRules = () => import("@tendbook/domain/features/papers/reading/readPaper.js");

/** Resolves to the reply of `POST /receipts/read`, for a PDF or an image. */
export const readReceiptFile = async (dependencies, user, { path, mime }, options) => {
  const { textReader, clock, accountId } = dependencies;
  const { pages, problem } = await textReader.readPages(path, mime, {
    maxPages: MAX_READ_PAGES,
    accountId,
  });
  if (!pages.length)
    throw invalid(problem === "encrypted" ? "receipt_encrypted" : "receipt_damaged");
  const { readReceipt } = await loadRules();
  return readReceipt(pages, { ...options, today: dateIn(clock.now(), user.timeZone) });
};

const extractPages = async ({ store, media, textReader }, { files }) => {
  const texts = [];
  for (const { key } of files.slice(0, MAX_READ_PAGES)) {
    const [file] = await store.read((tx) => tx.find("media", { id: key }));
    if (!file || file.isBlank) continue;
    const options = { maxPages: MAX_READ_PAGES, isBackground: true };
    texts.push(await textReader.readPages(media.getPath(file.storedAs), file.mime, options));
  }
  const pages = texts.flatMap((text) => text.pages);
  if (pages.some(({ lines }) => lines.length)) return { pages, problem: null };
  return { pages, problem: (!pages.length && texts[0]?.problem) || "blank" };
};

const joinFileKeys = (paper) => paper?.files.map(({ key }) => key).join();

const saveReading = async (parts, paper, signal) => {
  const [user] = await parts.store.read((tx) => tx.find("users", { scope: paper.scope }));
  if (!user) return;
  const { pages, problem } = await extractPages(parts, paper).catch((error) => {
    // A file that crashes the reader, or outlasts its timeout, would do so on every run.
    if (!(error instanceof WorkerExitError) || signal.aborted) throw error;
    return { pages: [], problem: "damaged" };
  });
  const { readPaper } = await loadRules();
  const today = dateIn(parts.clock.now(), user.timeZone);
  const reading = { ...readPaper(pages, { today }), problem };
  await writeRecords(parts, [paper.scope], async ({ db }) => {
    // It may have been filed, joined or split during the reading.
    const current = await db.get("papers", paper.id);
    if (joinFileKeys(current) === joinFileKeys(paper)) db.put("papers", { ...current, reading });
  });
};

/**
 * Reads every unread paper, until `signal` aborts. Users take turns, so that one large pile delays
 * nobody else's. A paper whose reading fails stays unread for the next run.
 */
export const readWaitingPapers = async (parts, signal) => {
  const failedIds = new Set();
  const findNextPapers = async () => {
    const unread = await parts.store.read((tx) =>
      tx.find("papers", { reading: null }, { order: "createdAt" }),
    );
    const waiting = unread.filter(({ id }) => !failedIds.has(id));
    return [...groupBy(waiting, ({ scope }) => scope).values()].map(([oldest]) => oldest);
  };
  for (let papers = await findNextPapers(); papers.length; papers = await findNextPapers()) {
    for (const paper of papers) {
      if (signal.aborted) return;
      await saveReading(parts, paper, signal).catch((error) => {
        failedIds.add(paper.id);
        parts.logger.error({ err: error, paperId: paper.id }, "reading a paper failed");
      });
    }
  }
};
