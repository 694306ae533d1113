import { PROTOCOL_VERSION } from "@tendbook/domain/features/sync/protocol.js";
import { toOperation } from "./entries.js";
import { positionOf } from "./feed.js";
import { NewerFormatError } from "./formatVersion.js";

/** What a 204 response stands for. */
const EMPTY_REPLY = { results: [], feeds: {}, lost: [], more: false };

/**
 * Moves changes between the device and the server. `change(work)` runs a change to local state in
 * its turn, then shows the result.
 */
export const createSyncRound = ({ api, storage, cache, outbox, sender, files, change, now }) => {
  // These outlive an exchange, which can fail after some of its pages have arrived.
  let hasNews = false;
  let hasRemovals = false;
  let saveError = null;

  const postSync = async (batch) => {
    const push = batch.length > 0 && {
      operations: batch.map(toOperation),
      sentAt: now(),
      epoch: batch[0].epoch,
    };
    const request = { protocolVersion: PROTOCOL_VERSION, cursors: cache.cursors(), ...push };
    return (await api.post("/sync", request)) || EMPTY_REPLY;
  };

  const takePage = async ({ feeds, lost }) => {
    cache.apply(feeds);
    if (!lost.length) return;
    await outbox.forgetSent((scope) => lost.includes(scope));
    await cache.drop((audience) => lost.includes(audience));
  };

  const removesRows = ({ feeds, lost }) =>
    lost.length > 0 ||
    Object.values(feeds).some(({ removed }) => Object.values(removed).flat().length > 0);

  const startOver = async () => {
    await outbox.resendAcknowledged();
    await cache.drop();
  };

  /** Sends one batch and reads to the end of the feeds. False if the cache had to start over. */
  const exchange = async (batch) => {
    let reply = await postSync(batch);
    const { results } = reply;
    for (; !reply.reset; reply = await postSync([])) {
      hasNews ||= Object.keys(reply.feeds).length + reply.lost.length > 0;
      hasRemovals ||= removesRows(reply);
      if (!reply.more) break;
      await change(() => takePage(reply), { quietly: true });
    }
    if (reply.reset) await change(startOver);
    else if (hasNews || saveError || batch.length > 0)
      await change(() => finish(reply, batch, results));
    const hasUnusedFiles = hasRemovals && !reply.reset;
    hasNews = hasRemovals = false;
    // A step of its own, since it reads the view, which only now lacks the removed rows.
    if (hasUnusedFiles) await change(files.dropUnused, { quietly: true });
    return !reply.reset;
  };

  /** The cache can be fetched again, so a failure here holds up nothing that waits to be sent. */
  const saveCache = async () => {
    saveError = null;
    await cache.save().catch((error) => {
      if (error instanceof NewerFormatError) throw error;
      if (!storage.isFullError(error)) saveError = error;
    });
  };

  const finish = async (lastPage, batch, results) => {
    await takePage(lastPage);
    await saveCache();
    // Only now, with their rows here, can entries leave the outbox without leaving the screen.
    await sender.applyResults(batch, results);
  };

  const pull = () => exchange([]);

  /** Sends all that waits, and fetches all that is new. */
  const run = async () => {
    for (let more = true; more;) {
      const batch = await sender.prepareBatch(pull);
      try {
        const complete = await exchange(batch);
        more = !complete || (batch.length > 0 && outbox.waiting().length > 0);
      } catch (error) {
        if (!batch.length || !(error.status === 500 || error.isRefusal)) throw error;
        await pull();
        await sender.handleBatchError(batch, error);
      }
    }
    if (saveError) throw saveError;
  };

  /**
   * Takes the pages of the stream's `events`, which are `{ audience, previousCursor, page }`.
   * Resolves to false if they cannot stand in for a `run`.
   */
  const takeStreamedPages = async (events) => {
    const cursors = cache.cursors();
    const replies = [];
    for (const { audience, previousCursor, page } of events) {
      if (positionOf(page.cursor) <= positionOf(cursors[audience])) continue;
      // A page may hold the result of a waiting entry, which would then show twice.
      if (previousCursor !== cursors[audience] || outbox.waiting().length) return false;
      cursors[audience] = page.cursor;
      replies.push({ feeds: { [audience]: page }, lost: [] });
    }
    if (!replies.length) return true;
    await change(() => {
      replies.forEach(({ feeds }) => cache.apply(feeds));
      return saveCache();
    });
    if (replies.some(removesRows)) await change(files.dropUnused, { quietly: true });
    return !saveError;
  };

  return { run, takeStreamedPages };
};
