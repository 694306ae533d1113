import { DAY } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { upgradeEntry } from "./formatVersion.js";

const KEEP_SENT_MS = 7 * DAY;

/** Android holds 2 MB a storage entry, and a character takes up to 3 bytes. */
const MAX_SENT_CHARACTERS = 600_000;

const inOrder = (entries) => sortedBy(entries, ({ order }) => order);

const mergeInput = (entry, input) =>
  input ? { ...entry, input: { ...entry.input, ...input } } : entry;

const isLaterDuplicate = (entry, original) =>
  entry.order > original.order &&
  entry.name === original.name &&
  entry.input.id === original.input.id &&
  JSON.stringify(entry.input) === JSON.stringify(original.input);

/** Returns the JSON of each of `entries`, in chunks that fit one storage entry. */
const serializeInChunks = (entries) => {
  const chunks = [];
  let size = Infinity;
  for (const json of entries.map((entry) => JSON.stringify(entry))) {
    if (size + json.length > MAX_SENT_CHARACTERS) {
      chunks.push([]);
      size = 0;
    }
    chunks.at(-1).push(json);
    size += json.length;
  }
  return chunks;
};

const joinChunk = (chunk) => `[${chunk.join(",")}]`;

/**
 * The changes made on this device (see `entries.js`), one storage entry each, so that two tabs never
 * overwrite each other's. Acknowledged entries move to `sentStorage`, in case the server is restored
 * from a backup.
 */
export const createOutbox = ({ storage, sentStorage, epochs, now }) => {
  let entries = [];

  const without = (gone) => {
    const ids = new Set(gone.map(({ id }) => id));
    return entries.filter(({ id }) => !ids.has(id));
  };

  const put = async (changed) => {
    await storage.write(changed.map((entry) => [entry.id, entry]));
    entries = inOrder([...without(changed), ...changed]);
  };

  /** Does nothing if the entry was discarded while it was being sent. */
  const update = (id, changes) =>
    put(entries.filter((entry) => entry.id === id).map((entry) => ({ ...entry, ...changes })));

  const remove = async (gone) => {
    await storage.remove(gone.map(({ id }) => id));
    entries = without(gone);
  };

  /** Returns the parked entries that a later one of `acknowledged` repeats. */
  const findSuperseded = (acknowledged) =>
    entries.filter(
      (entry) => entry.failure && acknowledged.some((other) => isLaterDuplicate(other, entry)),
    );

  /** Batch names start with a counter, since the clock may jump between two of them. */
  const sentNames = async () => sortedBy(await sentStorage.names(), (name) => parseInt(name, 10));

  const listSent = async () => (await sentStorage.readAll()).flat();

  return {
    all: () => entries,
    get: (id) => entries.find((entry) => entry.id === id),
    waiting: () => entries.filter(({ failure }) => !failure),
    load: async () => {
      entries = inOrder((await storage.readAll()).map(upgradeEntry));
    },
    add: async (added) => {
      const epoch = await epochs.getCurrent();
      const last = entries.at(-1)?.order ?? 0;
      return put(added.map((entry, index) => ({ ...entry, epoch, order: last + 1 + index })));
    },
    /** Saves entries that have an `order`, in place of any with the same id. */
    put,
    remove,
    park: ({ id }, failure) => update(id, { failure }),
    /** For an entry whose epoch the server has swept. Without that epoch, a retry is applied. */
    parkWithoutEpoch: async ({ id }, failure) => {
      await epochs.reset();
      await update(id, { failure, epoch: undefined });
    },

    /** `replayInputs` maps an entry's id to the server-assigned input for its replay. */
    acknowledge: async (done, replayInputs) => {
      const sent = done.map((entry) => mergeInput(entry, replayInputs.get(entry.id)));
      const next = parseInt((await sentNames()).at(-1) ?? "0", 10) + 1;
      const chunks = serializeInChunks(sent).map((chunk, index) => [
        `${next + index}@${now()}`,
        chunk,
      ]);
      // The server has them now, so a full disk must not keep them in the outbox.
      await sentStorage.write(chunks, joinChunk).catch(() => {});
      await remove([...done, ...findSuperseded(done)]);
    },
    sent: listSent,
    resendAcknowledged: async () => {
      const names = await sentNames();
      const sent = (await sentStorage.read(names)).flat().map(upgradeEntry);
      const first = (entries[0]?.order ?? 0) - sent.length;
      await put(sent.map((entry, index) => ({ ...entry, isReplay: true, order: first + index })));
      await sentStorage.remove(names);
      await epochs.reset();
    },
    forgetEpoch: epochs.reset,
    forgetOldSent: async () => {
      const isOld = (name) => now() - Number(name.split("@")[1]) > KEEP_SENT_MS;
      const oldNames = (await sentNames()).filter(isOld);
      if (!oldNames.length) return;
      await sentStorage.remove(oldNames);
      await epochs.advance([...(await storage.readAll()), ...(await listSent())]);
    },
    /** Forgets the acknowledged entries of the scopes that `isUnwanted` picks, or all of them. */
    forgetSent: async (isUnwanted = () => true) => {
      for (const name of await sentNames()) {
        const [batch] = await sentStorage.read([name]);
        const kept = batch.filter(({ subject }) => !isUnwanted(subject.scope));
        await (kept.length ? sentStorage.write([[name, kept]]) : sentStorage.remove([name]));
      }
    },
  };
};
