import { propertyAudience } from "@tendbook/domain/access/audiences.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { markSold } from "@tendbook/domain/features/handovers/commands/markSold.js";
import { PDF } from "@tendbook/domain/features/media/files.js";
import {
  copyProperty,
  idForCopy,
} from "@tendbook/domain/features/properties/commands/propertyCopies.js";
import { listFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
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
    list.flatMap((row) => listFiles(table, row)).map((key) => ({ key, table })),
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

  const isMisplaced = ({ key, table }) =>
    stored.get(key).mime === PDF && !ENTITIES[table].holdsPdfs;
  if (held.some(isMisplaced)) throw damaged();
  return stored;
};

const restoreProperty = async (ctx, { id, rows }, { storedFiles, exportedAt }) => {
  const context = { storedFiles, exportedAt, now: ctx.now, user: ctx.viewer.user };
  const property = await copyProperty(ctx, rows, {
    recipient: "restore",
    propertyId: id,
    ...context,
  });
  if (property.soldAt) await markSold(ctx, property, property.soldAt);
};

/** Adds to an account the properties that it lacks from the export at `file`: all, or none. */
export const restoreAccount = (parts, user, file) =>
  withExport(file, async (zip) => {
    const { properties, files, exportedAt } = await readContents(zip, user);
    const wanted = await readAs(parts, user, (ctx) => lackedBy(ctx, properties));
    const stored = await storeFiles(parts, user, { zip, files, held: wanted.flatMap(filesHeldBy) });

    return writeRecords(parts, [user.scope], async (ledger) => {
      const ctx = { ...ledger, viewer: await loadViewer(ledger.db, user) };
      // Asked again under the lock, since the same export may be on its way twice.
      const added = await lackedBy(
        ctx,
        wanted.map(({ rows }) => rows),
      );
      for (const property of added) {
        await restoreProperty(ctx, property, { storedFiles: stored, exportedAt });
      }
      const propertyIds = added.map(({ id }) => id);
      return { propertyIds, alreadyHere: properties.length - added.length };
    });
  });
