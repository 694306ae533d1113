/** What a 204 response stands for. */
const EMPTY_REPLY = { results: [], feeds: {}, lost: [], more: false };

const toOperation = ({ id, name, input, seen, editedAt }) => ({ id, name, input, seen, editedAt });

/**
 * Makes the function that sends all that waits and fetches all that is new. `change(work)` runs
 * a change to local state in its turn, then shows the result.
 */
export const createSyncRound = ({ api, cache, outbox, sender, files, change, now }) => {
  // These outlive an exchange, which can fail after some of its pages have arrived.
  let hasNews = false;
  let hasRemovals = false;

  const postSync = async (batch) => {
    const push = batch.length > 0 && { operations: batch.map(toOperation), sentAt: now() };
    return (await api.post("/sync", { cursors: cache.cursors(), ...push })) || EMPTY_REPLY;
  };

  const applyResults = async (batch, results) => {
    const acknowledged = [];
    const replayInputs = new Map();
    for (const [index, { status, code, reason, replayInput }] of results.entries()) {
      const entry = batch[index];
      if (status === 200) {
        acknowledged.push(entry);
        if (replayInput) replayInputs.set(entry.id, replayInput);
      } else if (code !== "media_missing" || !sender.willUploadAgain(entry)) {
        await outbox.park(entry, reason);
      }
    }
    if (acknowledged.length) await outbox.acknowledge(acknowledged, replayInputs);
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
    let reply = await postSync(batch);
    const { results } = reply;
    for (; !reply.reset; reply = await postSync([])) {
      hasNews ||= Object.keys(reply.feeds).length + reply.lost.length > 0;
      hasRemovals ||= removesRows(reply);
      if (!reply.more) break;
      await change(() => takePage(reply), { quietly: true });
    }
    if (reply.reset) await change(startOver);
    else if (hasNews || batch.length > 0) await change(() => finish(reply, batch, results));
    const hasUnusedFiles = hasRemovals && !reply.reset;
    hasNews = hasRemovals = false;
    // A step of its own, since it reads the view, which only now lacks the removed rows.
    if (hasUnusedFiles) await change(files.dropUnused, { quietly: true });
    return !reply.reset;
  };

  const finish = async (lastPage, batch, results) => {
    await takePage(lastPage);
    // The cache can be fetched again, so a full disk need not stop the sync.
    await cache.save().catch(() => {});
    // Only now, with their rows here, can entries leave the outbox without leaving the screen.
    await applyResults(batch, results);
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
