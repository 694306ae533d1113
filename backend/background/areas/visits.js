import { createNoticeListener } from "../../services/reminders/notices.js";
import { composeConfirmation } from "../../services/visits/confirmations.js";
import { reminderComposer } from "../../services/visits/reminderMail.js";

const matchAdmins = ({ payload }) => ({ id: payload.adminIds });

export default {
  listeners: {
    reminderAnswered: {
      notifyAdmins: createNoticeListener("reminderAnswered", "jobId", matchAdmins),
    },
  },
  mails: {
    visitConfirmation: { compose: composeConfirmation },
    visitCancellation: { compose: composeConfirmation },
    serviceReminder: reminderComposer,
  },
};
