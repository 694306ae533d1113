import { getPendingPhotos } from "../../device/pickers";

/** Android may kill the app behind the camera. This adds the photo to the draft that asked for it. */
export const recoverPendingPhotos = async (store) => {
  for (const { pendingField, ...draft } of store.getAll()) {
    if (!pendingField) continue;
    const { files } = await getPendingPhotos();
    const values = { ...draft.values };
    if (files.length) values[pendingField] = [...(values[pendingField] ?? []), ...files];
    await (Object.keys(values).length ? store.put({ ...draft, values }) : store.remove(draft.id));
  }
};
