import { announcementsOf } from "@tendbook/domain/access/announcements.js";
import { foundsScope } from "@tendbook/domain/access/audiences.js";
import { newId } from "@tendbook/domain/rules/ids.js";
import { unique } from "@tendbook/domain/rules/lists.js";
import { createDraft } from "@tendbook/domain/store/draft.js";
import { createReader } from "../database/reader.js";
import { eraseEndedFeeds } from "./endedFeeds.js";
import { appendToFeeds } from "./feedWriter.js";
import { relinkFiles } from "./fileLinks.js";

const saveDraft = async (tx, draft) => {
  for (const [table, rows] of draft.edits) {
    const removed = [...rows].filter(([, row]) => !row).map(([id]) => id);
    await tx.remove(table, removed);
    await tx.put(table, [...rows.values()].filter(Boolean));
  }
};

/** Every audience that the write touches, but for those it creates: nobody else knows them yet. */
const locksNeeded = (changes, announcements) => {
  const created = new Set(
    changes
      .filter(({ table, before, after }) => !before && after && foundsScope(table, after))
      .map(({ after }) => after.scope),
  );
  const touched = unique([
    ...changes.flatMap(({ before, after }) => [before?.scope, after?.scope]),
    ...announcements.map(({ audience }) => audience),
  ]);
  return touched.filter((audience) => audience && !created.has(audience));
};

const attempt = async (tx, { locks, now, work }) => {
  const base = createReader(tx);
  const draft = createDraft(base);
  const errands = [];
  const emit = (event, payload) =>
    errands.push({ id: newId(), event, payload, heardBy: [], attempts: 0, runAt: now });
  const lastSteps = [];
  const beforeCommit = (step) => lastSteps.push(step);
  const result = await work({ db: draft, prefetch: base.prefetch, emit, now, beforeCommit });

  for (const [table, rows] of draft.edits) await base.prefetch(table, [...rows.keys()]);
  const changes = await draft.changes();
  const announcements = await announcementsOf({ base, draft, changes });
  const missing = locksNeeded(changes, announcements).filter((key) => !locks.includes(key));
  if (missing.length) return { missing };

  await saveDraft(tx, draft);
  await relinkFiles(tx, changes, emit);
  await appendToFeeds(tx, announcements, now);
  await eraseEndedFeeds(tx, changes);
  await tx.put("errands", errands);
  for (const step of lastSteps) await step(tx, { changes, announcements });
  return { result, errands };
};

/**
 * The one way that records are written. `work({ db, emit, now, prefetch })` edits a draft; its
 * rows, file links, feed entries and events then commit together. Its `beforeCommit(step)` adds
 * `step(tx, { changes, announcements })` to the end of that transaction.
 *
 * A write must hold the lock of every audience that it touches. `locks` is the caller's guess:
 * when the work turns out to need more, it runs again under those too, so it must not do
 * anything but edit the draft, and must reach the same audiences each time.
 */
export const writeRecords = async (parts, locks, work, triesLeft = 5) => {
  const { result, errands, missing } = await parts.store.write(locks, (tx) =>
    attempt(tx, { locks, now: parts.clock.now(), work }),
  );
  if (missing && !triesLeft) throw new Error("A write kept reaching new audiences.");
  if (missing) return writeRecords(parts, [...locks, ...missing], work, triesLeft - 1);
  if (errands.length) parts.signals.emit("errands");
  return result;
};
