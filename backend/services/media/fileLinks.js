import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { nameForType, PDF } from "@tendbook/domain/features/media/files.js";
import { holdsFiles, listAddedFiles, listFiles } from "@tendbook/domain/schema/files.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { mapInSlices } from "../../utils/timeSlices.js";

const linksOf = ({ table, id: rowId }, keys) =>
  unique(keys).map((mediaKey) => ({ id: `${mediaKey}/${table}/${rowId}`, mediaKey, table, rowId }));

const listAddedLinks = async (changes) =>
  (await mapInSlices(changes, (change) => linksOf(change, listAddedFiles(change)))).flat();

const undone = (change) => ({ ...change, before: change.after, after: change.before });

/** Records which rows hold which files, so that a file's rights and life follow its rows'. */
export const relinkFiles = async (tx, changes, emit) => {
  const fileChanges = changes.filter(({ table }) => holdsFiles(table));
  const added = await listAddedLinks(fileChanges);
  const dropped = await listAddedLinks(fileChanges.map(undone));
  const keysOf = (links) => unique(links.map(({ mediaKey }) => mediaKey));

  if (added.length) {
    const fresh = await tx.find("media", { id: keysOf(added), attached: false });
    await tx.put(
      "media",
      fresh.map((file) => ({ ...file, attached: true })),
    );
    await tx.put("mediaLinks", added);
  }
  if (dropped.length) {
    await tx.remove(
      "mediaLinks",
      dropped.map(({ id }) => id),
    );
    emit("filesReleased", { keys: keysOf(dropped) });
  }
};

/** Queues the PDF of each new document of several photos, whether filed, copied or restored. */
export const queuePhotoJoins = (changes, emit) => {
  for (const { table, id, before, after } of changes) {
    if (table === "documents" && !before && after?.pageKeys?.length)
      emit("documentPhotosAdded", { id });
  }
};

/** A photo's uploaded name is typed text, which only its uploader gets. A document has its own. */
export const getShownName = (viewer, { table, row, file }) => {
  if (table === "documents")
    return row.name === file.name ? row.name : nameForType(row.name, file.mime);
  const isOthersPhoto = file.mime !== PDF && file.uploaderId !== viewer.user.id;
  return isOthersPhoto ? nameForType("photo", file.mime) : file.name;
};

/** A file's row, if the viewer sees a record that shows it or has only just uploaded it. */
export const readableFile = async (db, viewer, mediaKey) => {
  const file = await db.get("media", mediaKey);
  if (!file?.attached) return file?.uploaderId === viewer.user.id ? file : null;
  for (const { table, rowId } of await db.find("mediaLinks", { mediaKey })) {
    const view = await visibleTo(db, viewer, table, await db.get(table, rowId));
    if (listFiles(table, view).includes(mediaKey)) {
      return { ...file, name: getShownName(viewer, { table, row: view, file }) };
    }
  }
  return null;
};

/** Putting a file on a record shows it to that record's audience, so it must be theirs to show. */
export const mayAttach = async (db, viewer, mediaKey) =>
  (await db.get("media", mediaKey))?.uploaderId === viewer.user.id ||
  Boolean(await readableFile(db, viewer, mediaKey));
