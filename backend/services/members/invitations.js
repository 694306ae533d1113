import { findInvitedTogether } from "@tendbook/domain/features/members/members.js";
import { readSnapshot } from "../../database/reader.js";
import { invitationMail } from "../../views/invitationMail.js";

export const composeInvitation = async ({ store, publicUrl }, { membershipId, to, language }) => {
  const memberships = await readSnapshot(store, async (db) => {
    const membership = await db.get("memberships", membershipId);
    return membership?.inviteEmail === to ? findInvitedTogether(db, membership) : [];
  });
  if (!memberships.length) return null;
  const scopeNames = memberships.map(({ scopeName }) => scopeName).sort();
  const membership = {
    ...memberships[0],
    scopeName: new Intl.ListFormat(language).format(scopeNames),
  };
  return { message: invitationMail({ membership, language, url: `${publicUrl}/app/` }) };
};
