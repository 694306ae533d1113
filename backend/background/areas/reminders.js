import { digestComposer } from "../../services/reminders/digest.js";
import { createNoticeListener, sweepNotices } from "../../services/reminders/notices.js";
import { remindUsers } from "../../services/reminders/rounds.js";

// Each `match` function returns the condition on `users` that selects a notice's recipients.

const matchInvitee = ({ row }) => ({ email: row.inviteEmail });
const matchTechnician = ({ row, payload }) => ({ id: payload.userId ?? row.technicianId });
const matchLinkSender = ({ payload }) => ({ id: payload.senderId });
const matchBuyer = ({ row }) => ({ email: row.buyerEmail });
const matchLandlord = ({ payload }) => ({ id: payload.userId });
const matchListedUsers = ({ payload }) => ({ id: payload.userIds });

const matchTenants = async ({ row: { scope, tenancyId }, db }) => {
  const memberships = await db.find("memberships", { scope, tenancyId, status: "active" });
  return { id: memberships.map(({ userId }) => userId) };
};

/** An event that an older release queued lists no users. */
const matchOtherSides = (event) =>
  event.payload.userIds ? matchListedUsers(event) : matchTenants(event);

export default {
  listeners: {
    invited: { notifyInvitee: createNoticeListener("invited", "membershipId", matchInvitee) },
    jobAssigned: {
      notifyTechnician: createNoticeListener("jobAssigned", "jobId", matchTechnician),
    },
    visitChanged: {
      notifyTechnician: createNoticeListener("visitChanged", "jobId", matchTechnician),
    },
    jobSignedByLink: { notifySender: createNoticeListener("jobSigned", "jobId", matchLinkSender) },
    problemReported: {
      notifyLandlord: createNoticeListener("problemReported", "problemId", matchLandlord),
    },
    problemResolved: {
      notifyTenants: createNoticeListener("problemResolved", "problemId", matchOtherSides),
    },
    problemStep: {
      notifyOtherSides: createNoticeListener("problemStep", "stepId", matchListedUsers),
    },
    taskReported: {
      notifyLandlords: createNoticeListener("taskReported", "reportId", matchListedUsers),
    },
    taskReportAnswered: {
      notifyTenants: createNoticeListener("taskReportAnswered", "reportId", matchTenants),
    },
    handoverOffered: {
      notifyBuyer: createNoticeListener("handoverOffered", "handoverId", matchBuyer),
    },
  },
  periodicJobs: { remindUsers, sweepNotices },
  mails: { digest: digestComposer },
};
