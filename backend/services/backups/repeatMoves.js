import { loadViewer, toViewer } from "@tendbook/domain/access/viewer.js";
import { moveDocument } from "@tendbook/domain/features/equipment/commands/documents.js";
import { moveItem } from "@tendbook/domain/features/equipment/commands/moveItem.js";
import { moveService } from "@tendbook/domain/features/maintenance/commands/serviceRecords.js";
import { addProperty } from "@tendbook/domain/features/properties/commands/properties.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { derivedId } from "@tendbook/domain/utils/ids.js";

const getWording = createWording({
  en: { recoveryHome: "Recovered records" },
  ar: { recoveryHome: "سجلات مستعادة" },
});

/** Returns an owner of `scope` according to the journal, in which a founder is only an inviter. */
const findJournaledOwner = async ({ db, entries }, scope) => {
  const scopeEntries = entries.filter((entry) => entry.scope === scope);
  if (scopeEntries.some(({ kind }) => kind === "deletedWorkspace")) return null;
  const memberships = scopeEntries.filter(({ kind }) => kind === "membership");
  const isFounder = (id) => id && !memberships.some(({ userId }) => userId === id);
  const ownerId =
    memberships.find(({ role, status }) => role === "owner" && status === "active")?.userId ??
    memberships.map(({ invitedBy }) => invitedBy).find(isFounder);
  return db.get("users", ownerId);
};

/** Returns the home of `scope`. If the backup lacks it, one of its owners gets a home in its place. */
const findDestination = async (ctx, scope, currency) => {
  const [home] = await ctx.db.find("properties", { scope });
  if (home) return home;
  const owner = await findJournaledOwner(ctx, scope);
  if (!owner) return null;
  const name = getWording(owner.language)("recoveryHome");
  const viewer = await loadViewer(ctx.db, owner);
  return addProperty.run({ ...ctx, viewer }, { id: derivedId("recovery", scope), name, currency });
};

const buildItemInput = async (db, { id, unitId }, destination) => {
  const unit = await db.get("units", unitId);
  return { id, propertyId: destination.id, unitId: unit?.id };
};

const buildRecordInput = async (db, { id, itemId }, destination) => {
  const item = await db.get("items", itemId);
  const isUsable = item?.scope === destination.scope && !item.deletedAt;
  return isUsable ? { id, itemId } : { id, propertyId: destination.id };
};

/** Items come first, since a record may have been moved to one of them. */
const MOVES = [
  { table: "items", kind: "itemMove", command: moveItem, buildInput: buildItemInput },
  { table: "documents", kind: "recordMove", command: moveDocument, buildInput: buildRecordInput },
  {
    table: "serviceRecords",
    kind: "recordMove",
    command: moveService,
    buildInput: buildRecordInput,
  },
];

/** Moves again what `owner` moved from `home` to another home after the backup. */
export const repeatMoves = async (ctx, home, owner) => {
  const { db, entries } = ctx;
  for (const { table, kind, command, buildInput } of MOVES) {
    const storedIds = new Set(
      (await db.find(table, { scope: home.scope })).flatMap((row) => (row.deletedAt ? [] : row.id)),
    );
    for (const entry of entries) {
      if (entry.kind !== kind || entry.scope === home.scope || !storedIds.has(entry.id)) continue;
      const destination = await findDestination(ctx, entry.scope, home.currency);
      if (!destination) continue;
      // The memberships that the move was made with have ended since.
      const memberships = [home, destination].map(({ scope }) => ({
        scope,
        role: "owner",
        status: "active",
      }));
      const viewer = toViewer(owner, memberships);
      await command.run({ ...ctx, viewer }, await buildInput(db, entry, destination));
    }
  }
};
