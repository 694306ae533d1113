import { loadViewer, propertyAudience } from "@tendbook/domain/access/audiences.js";
import { markSold } from "@tendbook/domain/features/handovers/commands/markSold.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import {
  addCopy,
  idForCopy,
} from "@tendbook/domain/features/properties/commands/propertyCopies.js";
import { filesOf, TABLES } from "@tendbook/domain/schema/registry.js";
import pLimit from "p-limit";
import { writeRecords } from "../../../sync/unitOfWork.js";
import { storeFile } from "../../media/files.js";
import { readAs } from "../../records/lists.js";
import { readContents } from "./contents.js";
import { damaged, withExport } from "./zipReader.js";

const FILES_AT_ONCE = 3;

/** The properties that the user has neither as the original nor as a copy, as `{ id, rows }`. */
const lackedBy = async (ctx, properties) => {
  const holds = (id) => ctx.viewer.audiences.includes(propertyAudience(id));
  const lacked = [];
  for (const rows of properties) {
    const [original] = rows.properties;
    const id = await idForCopy(ctx, original.id);
    if (!holds(original.id) && !holds(id)) lacked.push({ id, rows });
  }
  return lacked;
};

const filesHeldBy = ({ rows }) =>
  Object.entries(rows).flatMap(([table, list]) =>
    list.flatMap((row) => filesOf(table, row)).map((key) => ({ key, table })),
  );

/** Checks and keeps each file as if it were uploaded, and returns their rows by key. */
const storeFiles = async (parts, user, { zip, files, held }) => {
  const stored = new Map();
  const limit = pLimit(FILES_AT_ONCE);
  const store = async (key) => {
    const { name, path } = files.get(key);
    stored.set(key, await storeFile(parts, user, { id: key, name, bytes: await zip.read(path) }));
  };
  const keys = new Set(held.map(({ key }) => key));
  await Promise.all([...keys].map((key) => limit(store, key))).finally(limit.clearQueue);

  const isMisplaced = ({ key, table }) => stored.get(key).mime === PDF && !TABLES[table].holdsPdfs;
  if (held.some(isMisplaced)) throw damaged();
  return stored;
};

const restoreProperty = async (ctx, { id, rows }, stored) => {
  const documents = rows.documents.map((document) => {
    const { mime, sizeBytes } = stored.get(document.mediaKey);
    return { ...document, mime, sizeBytes };
  });
  // The trash gets its 30 days anew: an old export's would be emptied within the minute.
  const items = rows.items.map((item) => ({ ...item, deletedAt: item.deletedAt && ctx.now }));
  const property = await addCopy(ctx, id, { ...rows, documents, items });
  if (property.soldAt) await markSold(ctx, property, property.soldAt);
};

/** Adds to an account the properties that it lacks from the export at `file`: all, or none. */
export const restoreAccount = (parts, user, file) =>
  withExport(file, async (zip) => {
    const { properties, files } = await readContents(zip, user);
    const wanted = await readAs(parts, user, (ctx) => lackedBy(ctx, properties));
    const stored = await storeFiles(parts, user, { zip, files, held: wanted.flatMap(filesHeldBy) });

    return writeRecords(parts, [user.scope], async (ledger) => {
      const ctx = { ...ledger, viewer: await loadViewer(ledger.db, user) };
      // Asked again under the lock, since the same export may be on its way twice.
      const added = await lackedBy(
        ctx,
        wanted.map(({ rows }) => rows),
      );
      for (const property of added) await restoreProperty(ctx, property, stored);
      const propertyIds = added.map(({ id }) => id);
      return { propertyIds, alreadyHere: properties.length - added.length };
    });
  });
