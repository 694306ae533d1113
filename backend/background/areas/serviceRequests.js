import { findLandlordIds } from "@tendbook/domain/features/rentals/commands/mails.js";
import { createNoticeListener } from "../../services/reminders/notices.js";
import { requestComposer } from "../../services/serviceRequests/requestLink.js";
import {
  composeRequestedJob,
  composeWithdrawal,
} from "../../services/serviceRequests/requestMails.js";

const matchStaff = ({ payload }) => ({ id: payload.userIds });

const matchOwners = async ({ row, db }) => ({ id: await findLandlordIds(db, row.scope) });

export default {
  listeners: {
    serviceRequested: {
      notifyStaff: createNoticeListener("serviceRequested", "jobId", matchStaff),
    },
    requestWithdrawn: {
      notifyStaff: createNoticeListener("requestWithdrawn", "jobId", matchStaff),
    },
    requestAnswered: {
      notifyOwners: createNoticeListener("requestAnswered", "requestId", matchOwners),
    },
  },
  mails: {
    serviceRequest: requestComposer,
    requestedJob: { compose: composeRequestedJob },
    requestWithdrawal: { compose: composeWithdrawal },
  },
};
