import { readSnapshot } from "../../database/reader.js";
import { invitationMail } from "../../views/invitationMail.js";

/** The mail names the invitation's first membership, which may have been withdrawn on its own. */
const findOpenMemberships = async (db, { membershipId, to }) => {
  const invitationId = (await db.get("memberships", membershipId))?.invitationId;
  const invitation = invitationId ? { invitationId } : { id: membershipId };
  return db.find("memberships", { ...invitation, inviteEmail: to, status: "invited" });
};

export const composeInvitation = async ({ store, publicUrl }, mail) => {
  const { language } = mail;
  const memberships = await readSnapshot(store, (db) => findOpenMemberships(db, mail));
  if (!memberships.length) return null;
  const scopeNames = memberships.map(({ scopeName }) => scopeName).sort();
  const membership = {
    ...memberships[0],
    scopeName: new Intl.ListFormat(language).format(scopeNames),
  };
  return { message: invitationMail({ membership, language, url: `${publicUrl}/app/` }) };
};
