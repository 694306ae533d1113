import { sweepNotices, telling } from "../../services/reminders/notices.js";
import { remindUsers } from "../../services/reminders/rounds.js";

const invitee = (membership) => ({ email: membership.inviteEmail });
const technician = (job) => ({ id: job.technicianId });
const buyer = (handover) => ({ email: handover.buyerEmail });

const members = async (db, where) => {
  const memberships = await db.find("memberships", { ...where, status: "active" });
  return memberships.map(({ userId }) => userId);
};

const landlords = async ({ scope, reportedBy }, db) => ({
  id: (await members(db, { scope, role: "owner" })).filter((id) => id !== reportedBy),
});

const tenants = async ({ scope, tenancyId }, db) => ({
  id: await members(db, { scope, role: "tenant", tenancyId }),
});

export default {
  listeners: {
    invited: { tellInvitee: telling("invited", "membershipId", invitee) },
    jobAssigned: { tellTechnician: telling("jobAssigned", "jobId", technician) },
    problemReported: { tellLandlords: telling("problemReported", "problemId", landlords) },
    problemResolved: { tellTenants: telling("problemResolved", "problemId", tenants) },
    handoverOffered: { tellBuyer: telling("handoverOffered", "handoverId", buyer) },
  },
  chores: { remindUsers, sweepNotices },
};
