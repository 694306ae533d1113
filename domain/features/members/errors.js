export default {
  already_member: "That person is already a member, or invited.",
  invitation_closed: "That invitation is no longer open.",
  last_owner: "You are the only owner. Invite another before you leave.",
  last_admin: "You are the only admin. Make someone else an admin first.",
};
