import { userAudience } from "@tendbook/domain/access/audiences.js";
import { insert } from "@tendbook/domain/commands/rows.js";
import { changeAddress } from "@tendbook/domain/features/accounts/commands/changeAddress.js";
import { dissolve } from "@tendbook/domain/features/members/commands/departure.js";
import { writeRecords } from "../../sync/unitOfWork.js";
import { getAlias, loadAliasKey } from "../accounts/addressAliases.js";
import { eraseAccount } from "../accounts/deleteAccount.js";
import { readAccessChanges } from "./accessJournal.js";
import { replayMembership } from "./replayMembership.js";

/** The user's device sets both when it next opens. */
const DEFAULT_PROFILE = { language: "en", timeZone: "UTC" };

/** Recreates an account that the backup lacks, or takes it away from an address that it has left. */
const replayAccount = async (ctx, { id, alias, aliasKeyId, createdAt }) => {
  const aliasKey = await loadAliasKey(ctx.db);
  // The backup is older than the key, so nobody could sign in under this alias.
  if (aliasKeyId !== aliasKey.id) return;
  const user = await ctx.db.get("users", id);
  if (user && getAlias(aliasKey, user.email) === alias) return;
  // After an earlier restore, an account that has since left the address may still have its alias.
  const [formerHolder] = await ctx.db.find("users", { email: alias });
  if (formerHolder) await changeAddress(ctx, formerHolder, getAlias(aliasKey, formerHolder.id));
  if (user) await changeAddress(ctx, user, alias);
  else
    insert(ctx, "users", {
      id,
      scope: userAudience(id),
      createdAt,
      email: alias,
      ...DEFAULT_PROFILE,
    });
};

const revokeShareLink = async ({ db, now }, { id }) => {
  const link = await db.get("shareLinks", id);
  if (link && !link.revokedAt) db.put("shareLinks", { ...link, revokedAt: now });
};

const revokeCalendarLink = async ({ db }, { id }) => {
  if (await db.get("calendarLinks", id)) db.remove("calendarLinks", id);
};

const endOffer = async ({ db }, { id, status }) => {
  const offer = await db.get("handovers", id);
  // The tombstone keeps a device from replaying the offer.
  if (!offer) db.put("tombstones", { id });
  else if (offer.status === "offered") db.put("handovers", { ...offer, status });
};

const deleteWorkspace = (ctx, { scope }) => dissolve(ctx, scope);

const deleteUser = async (ctx, { id }) => {
  const user = await ctx.db.get("users", id);
  if (!user) return;
  // Memberships are replayed first, so these have no other owner.
  for (const { scope } of await ctx.db.find("properties", { ownerId: id }))
    await dissolve(ctx, scope);
  await eraseAccount(ctx, user);
};

/** By kind, in the order in which they run. Each does nothing where the backup has the change. */
const REPLAYERS = {
  account: replayAccount,
  membership: replayMembership,
  revokedShareLink: revokeShareLink,
  revokedCalendarLink: revokeCalendarLink,
  endedOffer: endOffer,
  deletedWorkspace: deleteWorkspace,
  deletedAccount: deleteUser,
};

/** No user is acting, and everybody was notified when the change first happened. */
const createReplayContext = (unitOfWork, { changedAt }) => ({
  ...unitOfWork,
  viewer: { user: {} },
  getToday: () => changedAt.slice(0, 10),
  emit: (event, payload) => {
    if (event === "filesReleased") unitOfWork.emit(event, payload);
    if (event === "mailQueued") unitOfWork.db.remove("mails", payload.mailId);
  },
});

/** Applies the journal to a restored database, and returns the number of entries. */
export const replayAccessChanges = async (dependencies) => {
  const entries = await readAccessChanges(dependencies.media.journal);
  for (const [kind, replay] of Object.entries(REPLAYERS)) {
    for (const entry of entries.filter((candidate) => candidate.kind === kind)) {
      await writeRecords(dependencies, [], (unitOfWork) =>
        replay(createReplayContext(unitOfWork, entry), entry),
      );
    }
  }
  return entries.length;
};
