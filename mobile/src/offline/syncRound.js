import { COMMANDS } from "@tendbook/domain/commands/run.js";

const toOperation = ({ id, name, input, seen, editedAt }) => ({ id, name, input, seen, editedAt });

/**
 * Makes the function that sends all that waits and fetches all that is new. `change(work)` runs
 * a change to local state in its turn, then shows the result.
 */
export const createSyncRound = ({ api, cache, view, outbox, sender, files, change, now }) => {
  const request = (batch) => {
    const push = batch.length > 0 && { operations: batch.map(toOperation), sentAt: now() };
    return api.post("/sync", { cursors: cache.cursors(), ...push });
  };

  const asDecided = (entry) => {
    const { table, decided } = COMMANDS.get(entry.name);
    const row = decided && view.get(table, entry.subject.id);
    return row ? { ...entry, input: { ...entry.input, ...decided(row) } } : entry;
  };

  const settle = async (batch, results) => {
    const done = [];
    for (const [index, { status, code, reason }] of results.entries()) {
      const entry = batch[index];
      if (status === 200) done.push(asDecided(entry));
      else if (code !== "media_missing" || !sender.willUploadAgain(entry))
        await outbox.park(entry, reason);
    }
    if (done.length) await outbox.acknowledge(done);
    if (results.length) sender.delivered();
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
    let reply = await request(batch);
    const { results } = reply;
    let news = batch.length > 0;
    let removals = false;
    for (; !reply.reset; reply = await request([])) {
      news ||= Object.keys(reply.feeds).length + reply.lost.length > 0;
      removals ||= removesRows(reply);
      if (!reply.more) break;
      await change(() => takePage(reply), { quietly: true });
    }
    if (reply.reset) await change(startOver);
    else if (news) await change(() => finish(reply, { batch, results, removals }));
    return !reply.reset;
  };

  const finish = async (lastPage, { batch, results, removals }) => {
    await takePage(lastPage);
    // The cache can be fetched again, so a full disk need not stop the sync.
    await cache.save().catch(() => {});
    // Only now, with their rows here, can entries leave the outbox without leaving the screen.
    await settle(batch, results);
    if (removals) await files.dropUnused();
  };

  return async () => {
    for (let more = true; more;) {
      const batch = await sender.nextBatch();
      try {
        const complete = await exchange(batch);
        more = !complete || (batch.length > 0 && outbox.waiting().length > 0);
      } catch (error) {
        if (!batch.length || !(error.status === 500 || error.isRefusal)) throw error;
        await exchange([]);
        await sender.crashed(batch, error);
      }
    }
  };
};
