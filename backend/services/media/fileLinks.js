import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { nameForType } from "@tendbook/domain/features/media/files.js";
import { filesAdded, filesOf, TABLES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";

const linksOf = ({ table, id: rowId }, keys) =>
  unique(keys).map((mediaKey) => ({ id: `${mediaKey}/${table}/${rowId}`, mediaKey, table, rowId }));

const undone = (change) => ({ ...change, before: change.after, after: change.before });

/** Records which rows hold which files, so that a file's rights and life follow its rows'. */
export const relinkFiles = async (tx, changes, emit) => {
  const fileChanges = changes.filter(({ table }) => TABLES[table]?.files);
  const added = fileChanges.flatMap((change) => linksOf(change, filesAdded(change)));
  const dropped = fileChanges.flatMap((change) => linksOf(change, filesAdded(undone(change))));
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

/** A document's name replaces the uploaded one, which a later owner must not see. */
export const getShownName = (table, row, file) =>
  table === "documents" && row.name !== file.name ? nameForType(row.name, file.mime) : file.name;

/** A file's row, if the viewer sees a record that shows it or has only just uploaded it. */
export const readableFile = async (db, viewer, mediaKey) => {
  const file = await db.get("media", mediaKey);
  if (!file?.attached) return file?.uploaderId === viewer.user.id ? file : null;
  for (const { table, rowId } of await db.find("mediaLinks", { mediaKey })) {
    const view = await visibleTo(db, viewer, table, await db.get(table, rowId));
    if (filesOf(table, view).includes(mediaKey)) {
      return { ...file, name: getShownName(table, view, file) };
    }
  }
  return null;
};

/** Putting a file on a record shows it to that record's audience, so it must be theirs to show. */
export const mayAttach = async (db, viewer, mediaKey) =>
  (await db.get("media", mediaKey))?.uploaderId === viewer.user.id ||
  Boolean(await readableFile(db, viewer, mediaKey));
