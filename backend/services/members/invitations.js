import { readSnapshot } from "../../database/reader.js";
import { invitationMail } from "../../views/invitationMail.js";

export const mailInvitation = async ({ store, mailer, publicUrl }, { membershipId, language }) => {
  const membership = await readSnapshot(store, (db) => db.get("memberships", membershipId));
  if (membership?.status !== "invited") return;
  const mail = invitationMail({ membership, language, url: `${publicUrl}/app/` });
  await mailer.send({ to: membership.inviteEmail, ...mail });
};
