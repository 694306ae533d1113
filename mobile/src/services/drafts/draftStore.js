import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createShelf } from "../../offline/shelf.js";
import { listDraftFiles, serializeDraft } from "./draftValues.js";

/** Local rows `{ id, fileKey }`, which keep the drafts' files in the file store. */
const DRAFT_FILES = "draftFiles";

/**
 * One user's form drafts on this device. They are not local rows, because writing one of those
 * replays the outbox, which is too slow for a keystroke. Reads are synchronous, from memory.
 */
export const createDraftStore = ({ client, storage }) => {
  const draftStorage = createShelf(storage, `${client.user.id}/drafts`);
  const runExclusive = inTurn();
  const listeners = new Set();
  const unwrittenIds = new Set();
  let drafts = [];
  let visibleIds = [];

  const get = (id) => drafts.find((draft) => draft.id === id);

  const notifyListeners = () => listeners.forEach((listener) => listener());

  const setDrafts = (newDrafts) => {
    drafts = newDrafts;
    notifyListeners();
  };

  const setVisibleIds = (ids) => {
    visibleIds = ids;
    notifyListeners();
  };

  const load = () =>
    runExclusive(async () => {
      const storedDrafts = await draftStorage.readAll();
      setDrafts([
        ...storedDrafts.filter(({ id }) => !unwrittenIds.has(id)),
        ...drafts.filter(({ id }) => unwrittenIds.has(id)),
      ]);
    });

  /** Writes the latest state of the draft `id`, so changes that queue up share one write. */
  const writeDraft = async (id) => {
    if (!unwrittenIds.delete(id)) return;
    const draft = get(id);
    if (!draft) return draftStorage.remove([id]);
    for (const file of listDraftFiles(draft)) {
      if (client.view.get(DRAFT_FILES, file.key)) continue;
      await client.putLocal(DRAFT_FILES, { id: file.key, fileKey: file.key }, [file]);
    }
    await draftStorage.write([[id, draft]], serializeDraft);
  };

  const replaceDraft = (id, replacement) => {
    setDrafts([...drafts.filter((draft) => draft.id !== id), replacement].filter(Boolean));
    unwrittenIds.add(id);
    return runExclusive(() => writeDraft(id));
  };

  const removeSaved = async () => {
    if (!drafts.length) return;
    const savedTokens = new Set(await client.listSavedDraftTokens());
    const savedDrafts = drafts.filter(({ token }) => savedTokens.has(token));
    await Promise.all(savedDrafts.map(({ id }) => replaceDraft(id, null)));
  };

  const releaseUnusedFiles = async () => {
    for (const { id } of client.view.find(DRAFT_FILES)) {
      const isUsed = drafts.flatMap(listDraftFiles).some(({ key }) => key === id);
      if (!isUsed) await client.removeLocal(DRAFT_FILES, id);
    }
  };

  return {
    /** Loads the drafts, and removes those that were saved just before the app was killed. */
    open: () => load().then(removeSaved),
    submit: client.submitDraft,
    get,
    getAll: () => drafts,
    getVisibleIds: () => visibleIds,
    /** Marks the draft `id` as shown in an open form. Returns a cleanup. */
    markVisible: (id) => {
      setVisibleIds([...visibleIds, id]);
      return () => setVisibleIds(visibleIds.filter((visibleId) => visibleId !== id));
    },
    put: (draft) => replaceDraft(draft.id, draft),
    remove: async (id) => get(id) && replaceDraft(id, null),
    /** Never rejects: the next call releases what this one could not. */
    releaseUnusedFiles: () => runExclusive(releaseUnusedFiles).catch(() => {}),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Reloads whenever another browser tab changes a draft. Returns a cleanup. */
    watchOtherTabs: () => draftStorage.onChange(load),
  };
};
