import { groupBy } from "@tendbook/domain/utils/lists.js";

/** Returns the user's open invitations, each as a list of its memberships. */
export const selectInvitations = (view, { email }) => {
  const memberships = view.find("memberships", { inviteEmail: email, status: "invited" });
  return [...groupBy(memberships, ({ id, invitationId }) => invitationId ?? id).values()];
};
