import { hasCapability } from "../../access/roles.js";
import { insert } from "../../commands/rows.js";
import { refused } from "../../errors/refusal.js";
import { DAY, shiftInstant } from "../../utils/dates.js";
import { queueMail } from "../mail/queueMail.js";

const TABLE = "publicLinks";

const getMakerRights = ({ viewer, capability }, scope) => {
  const grantsCapability = (membership) =>
    membership.scope === scope && hasCapability(membership, capability);
  return { membershipId: viewer.memberships.find(grantsCapability).id, capability };
};

/**
 * Inserts a link in the command `ctx`. `values` are its `id`, `kind`, `scope`, parent and `params`.
 * Unless it `outlivesMaker`, it ends when the viewer loses the command's capability.
 *
 * `id` must be the same when the command is replayed. Returns the link with that id if there is
 * one, and null if a database restore lost it, since its tokens were lost too.
 */
export const insertPublicLink = async (ctx, { expiresInDays, outlivesMaker, ...values }) => {
  const existing = await ctx.db.get(TABLE, values.id);
  if (existing && existing.scope !== values.scope) throw refused("id_taken");
  if (existing || (await ctx.db.get("tombstones", values.id))) return existing;
  return insert(ctx, TABLE, {
    params: {},
    ...values,
    ...(!outlivesMaker && getMakerRights(ctx, values.scope)),
    createdBy: ctx.viewer.user.id,
    // From `receivedAt`, since a link that was queued offline goes out only then.
    expiresAt: expiresInDays && shiftInstant(ctx.receivedAt, expiresInDays * DAY),
  });
};

/** Queues the mail that carries `link`, with the `values` of `queueMail`. Returns the link. */
export const mailPublicLink = async (ctx, link, values) => {
  const { id: linkId, kind, scope } = link;
  const mail = await queueMail(ctx, { ...values, kind, scope, params: { linkId } });
  return ctx.db.put(TABLE, { ...link, mailId: mail.id });
};

/** Withdraws `link`, unless it was used. A failure of its mail no longer needs attention. */
export const revokeLink = async ({ db, receivedAt }, link) => {
  if (link.usedAt || link.revokedAt) return link;
  const mail = await db.get("mails", link.mailId);
  if (mail?.status === "failed") db.put("mails", { ...mail, dismissedAt: receivedAt });
  return db.put(TABLE, { ...link, revokedAt: receivedAt });
};

export const revokePublicLinks = async (ctx, where) => {
  for (const link of await ctx.db.find(TABLE, where)) await revokeLink(ctx, link);
};
