import { sweepNotices, telling } from "../../services/reminders/notices.js";
import { remindUsers } from "../../services/reminders/rounds.js";

const tellInvitee = telling("invited", "membershipId", (db, { inviteEmail }) => ({
  email: inviteEmail,
}));

export default {
  listeners: { invited: { tellInvitee } },
  chores: { remindUsers, sweepNotices },
};
