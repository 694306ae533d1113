import { invalid } from "@tendbook/domain/errors/refusal.js";
import { dateIn } from "@tendbook/domain/utils/dates.js";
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

const extractPages = async ({ store, media, textReader, shutdownSignal }, { files }) => {
  const texts = [];
  for (const { key } of files.slice(0, MAX_READ_PAGES)) {
    const [file] = await store.read((tx) => tx.find("media", { id: key }));
    if (!file || file.isBlank) continue;
    const options = { maxPages: MAX_READ_PAGES, backgroundSignal: shutdownSignal };
    texts.push(await textReader.readPages(media.getPath(file.storedAs), file.mime, options));
  }
  const pages = texts.flatMap((text) => text.pages);
  if (pages.some(({ lines }) => lines.length)) return { pages, problem: null };
  return { pages, problem: (!pages.length && texts[0]?.problem) || "blank" };
};

const joinFileKeys = (paper) => paper?.files.map(({ key }) => key).join();

/** Reads the paper `paperId`, unless it has been read or filed since its job was queued. */
export const savePaperReading = async (dependencies, { paperId }) => {
  const { store, clock } = dependencies;
  const [paper] = await store.read((tx) => tx.find("papers", { id: paperId, reading: null }));
  if (!paper) return;
  const [user] = await store.read((tx) => tx.find("users", { scope: paper.scope }));
  const { pages, problem } = await extractPages(dependencies, paper);
  const { readPaper } = await loadRules();
  const today = dateIn(clock.now(), user.timeZone);
  const reading = { ...readPaper(pages, { today }), problem };
  await writeRecords(dependencies, [paper.scope], async ({ db }) => {
    // It may have been filed, joined or split during the reading.
    const current = await db.get("papers", paper.id);
    if (joinFileKeys(current) === joinFileKeys(paper)) db.put("papers", { ...current, reading });
  });
};
