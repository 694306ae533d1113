import { findInvitedTogether } from "@tendbook/domain/features/members/members.js";
import { readSnapshot } from "../../database/reader.js";
import { invitationMail } from "../../views/invitationMail.js";

export const mailInvitation = async ({ store, mailer, publicUrl }, { membershipId, language }) => {
  const memberships = await readSnapshot(store, async (db) => {
    const membership = await db.get("memberships", membershipId);
    return membership ? findInvitedTogether(db, membership) : [];
  });
  if (!memberships.length) return;
  const scopeNames = memberships.map(({ scopeName }) => scopeName).sort();
  const membership = {
    ...memberships[0],
    scopeName: new Intl.ListFormat(language).format(scopeNames),
  };
  const mail = invitationMail({ membership, language, url: `${publicUrl}/app/` });
  await mailer.send({ to: membership.inviteEmail, ...mail });
};
