import { DAY } from "@tendbook/domain/utils/dates.js";
import { entryOf, sortedBy } from "@tendbook/domain/utils/lists.js";

const KEEP_SENT_MS = 7 * DAY;

const inOrder = (entries) => sortedBy(entries, ({ order }) => order);

const serializedEntries = new WeakMap();

/** Memoized: an entry is immutable, and is serialized to be stored, measured and archived. */
export const serializeEntry = (entry) =>
  entryOf(serializedEntries, entry, () => JSON.stringify(entry));

const serializeBatch = (batch) => `[${batch.map(serializeEntry).join(",")}]`;

const mergeInput = (entry, input) =>
  input ? { ...entry, input: { ...entry.input, ...input } } : entry;

const isLaterDuplicate = (entry, original) =>
  entry.order > original.order &&
  entry.name === original.name &&
  entry.input.id === original.input.id &&
  JSON.stringify(entry.input) === JSON.stringify(original.input);

/**
 * The changes made on this device, one storage entry each, so that two tabs never overwrite each
 * other's. An entry is an operation (`id, name, input, seen, editedAt`) with its `order`, `files`,
 * the `subject` row that it is about, and, once refused, the `failure` code that parks it.
 * Acknowledged entries move to `sentShelf`, in case the server is restored from a backup.
 */
export const createOutbox = ({ shelf, sentShelf, now }) => {
  let entries = [];

  const without = (gone) => {
    const ids = new Set(gone.map(({ id }) => id));
    return entries.filter(({ id }) => !ids.has(id));
  };

  const put = async (changed) => {
    await shelf.write(
      changed.map((entry) => [entry.id, entry]),
      serializeEntry,
    );
    entries = inOrder([...without(changed), ...changed]);
  };

  const remove = async (gone) => {
    await shelf.remove(gone.map(({ id }) => id));
    entries = without(gone);
  };

  /** A parked entry, and the parked ones after it that build on it. */
  const withDependants = (first) => {
    const chain = [first];
    for (const entry of entries.filter(({ failure, order }) => failure && order > first.order)) {
      const input = JSON.stringify(entry.input);
      if (chain.some(({ subject }) => input.includes(subject.id))) chain.push(entry);
    }
    return chain;
  };

  /** Returns the parked entries that a later one of `acknowledged` repeats. */
  const findSuperseded = (acknowledged) =>
    entries.filter(
      (entry) => entry.failure && acknowledged.some((other) => isLaterDuplicate(other, entry)),
    );

  /** Batch names start with a counter, since the clock may jump between two of them. */
  const sentNames = async () => sortedBy(await sentShelf.names(), (name) => parseInt(name, 10));

  return {
    all: () => entries,
    waiting: () => entries.filter(({ failure }) => !failure),
    load: async () => {
      entries = inOrder(await shelf.readAll());
    },
    add: (added) => {
      const last = entries.at(-1)?.order ?? 0;
      return put(added.map((entry, index) => ({ ...entry, order: last + 1 + index })));
    },
    park: (entry, failure) => put([{ ...entry, failure }]),
    retry: (entry) => put(withDependants(entry).map(({ failure, ...rest }) => rest)),
    discard: (entry) => remove([entry]),

    /** `replayInputs` maps an entry's id to the server-assigned input for its replay. */
    acknowledge: async (done, replayInputs) => {
      const sent = done.map((entry) => mergeInput(entry, replayInputs.get(entry.id)));
      const next = parseInt((await sentNames()).at(-1) ?? "0", 10) + 1;
      // The server has them now, so a full disk must not keep them in the outbox.
      await sentShelf.write([[`${next}@${now()}`, sent]], serializeBatch).catch(() => {});
      await remove([...done, ...findSuperseded(done)]);
    },
    sent: async () => (await sentShelf.readAll()).flat(),
    resendAcknowledged: async () => {
      const names = await sentNames();
      const sent = (await sentShelf.read(names)).flat();
      const first = entries[0]?.order ?? 0;
      await put(sent.map((entry, index) => ({ ...entry, order: first - sent.length + index })));
      await sentShelf.remove(names);
    },
    forgetOldSent: async () => {
      const isOld = (name) => now() - Number(name.split("@")[1]) > KEEP_SENT_MS;
      await sentShelf.remove((await sentNames()).filter(isOld));
    },
    /** Forgets the acknowledged entries of the scopes that `isUnwanted` picks, or all of them. */
    forgetSent: async (isUnwanted = () => true) => {
      for (const name of await sentNames()) {
        const [batch] = await sentShelf.read([name]);
        const kept = batch.filter(({ subject }) => !isUnwanted(subject.scope));
        await (kept.length ? sentShelf.write([[name, kept]]) : sentShelf.remove([name]));
      }
    },
  };
};
