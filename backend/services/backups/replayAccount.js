import { userAudience } from "@tendbook/domain/access/audiences.js";
import { insert, overwrite } from "@tendbook/domain/commands/rows.js";
import { changeAddress } from "@tendbook/domain/features/accounts/commands/changeAddress.js";
import { dissolve } from "@tendbook/domain/features/members/commands/departure.js";
import { DEFAULT_SETTINGS } from "@tendbook/domain/features/reminders/settings.js";
import { eraseAccount } from "../accounts/deleteAccount.js";
import { readAddress } from "./accessJournal.js";
import { repeatMoves } from "./repeatMoves.js";
import { repeatSale } from "./repeatSale.js";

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

export const replayAccountDeletion = async (ctx, { id }) => {
  const user = await ctx.db.get("users", id);
  if (!user) return;
  // Memberships are replayed first, so these have no other owner.
  for (const home of await ctx.db.find("properties", { ownerId: id })) {
    // Nobody will be left to pass on again what has left the home since the backup.
    await repeatMoves(ctx, home, user);
    await repeatSale(ctx, home, user);
    await dissolve(ctx, home.scope);
  }
  await eraseAccount(ctx, user);
};
