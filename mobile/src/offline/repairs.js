import { cleanInput } from "@tendbook/domain/commands/run.js";
import { Refusal } from "@tendbook/domain/errors/refusal.js";
import { getRowLabel, withoutFailure } from "./entries.js";
import { listLaterSteps, retargetEntries } from "./retarget.js";

/**
 * What a user can do about an unsent change. `change(work)` runs a change to local state and shows
 * the result.
 */
export const createRepairs = ({ outbox, records, files, change }) => {
  /** Resolves to false if the entry has left the outbox meanwhile. */
  const changeEntry = ({ id }, work) =>
    change(async () => {
      const entry = outbox.get(id);
      if (entry) await work(entry);
      return Boolean(entry);
    });

  const listParked = () => outbox.all().filter(({ failure }) => failure);

  const listApplicable = async (entries) =>
    (await records.dryRun(entries)).filter(({ applies }) => applies).map(({ entry }) => entry);

  /** Returns the entries that build on `first`. */
  const listDependents = async (first) => {
    const waiting = outbox.waiting();
    const unaffected = new Set(await listApplicable(waiting.filter(({ id }) => id !== first.id)));
    const broken = (await listApplicable(waiting)).filter((entry) => !unaffected.has(entry));
    const steps = first.failure ? listLaterSteps(listParked(), first) : [];
    const ids = new Set([first, ...broken, ...steps].map(({ id }) => id));
    for (const { id, requires } of outbox.all())
      if (requires.some((one) => ids.has(one))) ids.add(id);
    return outbox.all().filter(({ id }) => ids.has(id) && id !== first.id);
  };

  /** Sends `first` again, and with it the parked entries after it that name the same rows. */
  const unpark = (first) => {
    const chain = [first];
    const rowIds = new Set([first.subject.id]);
    const entryIds = new Set([first.id]);
    for (const entry of listParked().filter(({ order }) => order > first.order)) {
      const values = Object.values(entry.input).flat();
      if (!values.some((id) => rowIds.has(id)) && !entry.requires.some((id) => entryIds.has(id)))
        continue;
      chain.push(entry);
      rowIds.add(entry.subject.id);
      entryIds.add(entry.id);
    }
    return outbox.put(chain.map(withoutFailure));
  };

  const edit = async (entry, changes) => {
    const edited = { ...entry, input: cleanInput(entry.name, { ...entry.input, ...changes }) };
    try {
      const [result] = await records.beginUpdate().apply([edited]);
      await unpark(result.entry);
    } catch (error) {
      if (!(error instanceof Refusal) || error.fields) throw error;
      // The fault is not in what was typed. The edit is kept, to be sent to another record.
      const label = getRowLabel(edited.input) ?? entry.subject.label;
      await outbox.put([{ ...edited, subject: { ...entry.subject, label } }]);
    }
  };

  const retarget = async (entry, targetId) => {
    const { moved, obsolete } = await retargetEntries(records, listParked(), { entry, targetId });
    // At the end of the outbox, since the target may itself be waiting there.
    await outbox.add(moved.map(withoutFailure));
    await outbox.remove(obsolete);
  };

  const discard = async (entries) => {
    await outbox.remove(entries);
    await files.dropUnused();
  };

  return {
    listDependents,
    unpark: (entry) => changeEntry(entry, unpark),
    edit: (entry, changes) => changeEntry(entry, (current) => edit(current, changes)),
    retarget: (entry, targetId) => changeEntry(entry, (current) => retarget(current, targetId)),
    discard: (entry) =>
      changeEntry(entry, async () => discard([entry, ...(await listDependents(entry))])),
  };
};
