export const selectInvitations = (view, { email }) =>
  view.find("memberships", { inviteEmail: email, status: "invited" });
