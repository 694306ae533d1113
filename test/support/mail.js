import { findLatestMail } from "@tendbook/domain/features/mail/mails.js";
import { newEmail } from "./account.js";
import { newHousehold } from "./household.js";

/** A new owner invites `inviteEmail`. `readMail` resolves to the newest mail as the owner sees it. */
export const inviteToNewHome = async (server, inviteEmail = newEmail()) => {
  const household = await newHousehold(server);
  const { owner, home } = household;
  const invitation = { scopeType: "property", scopeId: home.id, role: "owner", inviteEmail };
  const membership = await owner.create("/memberships", invitation);
  const readMail = async () =>
    findLatestMail(await owner.list(`/mails?membershipId=${membership.id}`));
  return { ...household, membership, inviteEmail, readMail };
};
