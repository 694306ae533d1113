import { userAudience } from "@tendbook/domain/access/audiences.js";
import { loadViewer } from "@tendbook/domain/access/viewer.js";
import { insert, overwrite } from "@tendbook/domain/commands/rows.js";
import { changeAddress } from "@tendbook/domain/features/accounts/commands/changeAddress.js";
import { acceptHandover } from "@tendbook/domain/features/handovers/commands/offers.js";
import { dissolve } from "@tendbook/domain/features/members/commands/departure.js";
import { DEFAULT_SETTINGS } from "@tendbook/domain/features/reminders/settings.js";
import { findLandlordIds } from "@tendbook/domain/features/rentals/commands/mails.js";
import { eraseAccount } from "../accounts/deleteAccount.js";
import { readAddress } from "./accessJournal.js";

/** Recreates an account that the backup lacks, or gives it the address that it last had. */
export const replayAccount = async (ctx, { id, emailHash, profile }) => {
  const email = await readAddress(ctx.journal, ctx.journalKey, emailHash);
  const user = await ctx.db.get("users", id);
  if (!email || user?.email === email) return;
  // The former holder has since moved or been deleted, which its own entry replays.
  const [formerHolder] = await ctx.db.find("users", { email });
  if (formerHolder) await changeAddress(ctx, formerHolder, `${formerHolder.id}@moved.invalid`);
  if (user) await changeAddress(ctx, user, email);
  else insert(ctx, "users", { ...profile, id, scope: userAudience(id), email });
};

export const replayDigest = async (ctx, { id, scope, byEmail }) => {
  const [user] = await ctx.db.find("users", { scope });
  if (!user || byEmail) return;
  const settings =
    (await ctx.db.get("reminderSettings", id)) ??
    insert(ctx, "reminderSettings", { ...DEFAULT_SETTINGS, id, scope });
  if (settings.byEmail) ctx.db.put("reminderSettings", overwrite(ctx, settings, { byEmail }));
};

/** The seller's home is about to be erased, so its buyer could not accept it again. */
const completeSale = async (ctx, { scope, sellerId }) => {
  const { db, entries } = ctx;
  if (!(await findLandlordIds(db, scope)).includes(sellerId)) return;
  for (const { id, buyerEmail } of await db.find("handovers", {
    scope,
    sellerId,
    status: "offered",
  })) {
    const [buyer] = await db.find("users", { email: buyerEmail });
    if (!buyer || !entries.some((entry) => entry.id === id && entry.status === "accepted"))
      continue;
    await acceptHandover.run({ ...ctx, viewer: await loadViewer(db, buyer) }, { id });
  }
};

export const replayAccountDeletion = async (ctx, { id }) => {
  const user = await ctx.db.get("users", id);
  if (!user) return;
  // Memberships are replayed first, so these have no other owner.
  for (const { scope } of await ctx.db.find("properties", { ownerId: id })) {
    await completeSale(ctx, { scope, sellerId: id });
    await dissolve(ctx, scope);
  }
  await eraseAccount(ctx, user);
};
