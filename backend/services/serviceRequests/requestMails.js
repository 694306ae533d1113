import { readSnapshot } from "../../database/reader.js";
import { renderRequestedJobMail, renderWithdrawalMail } from "../../views/requestMails.js";

/** Tells an admin of a request, unless it has been dealt with or they have left the firm. */
export const composeRequestedJob = (
  { store, publicUrl },
  { jobId, scope, recipientId, language },
) =>
  readSnapshot(store, async (db) => {
    const job = await db.get("jobs", jobId);
    const [member] = await db.find("memberships", { scope, userId: recipientId, status: "active" });
    if (!member || job?.status !== "requested") return null;
    return {
      message: renderRequestedJobMail(job, { url: `${publicUrl}/app/jobs/${jobId}`, language }),
    };
  });

export const composeWithdrawal = async ({ store }, { serviceRequestId, language }) => {
  const request = await readSnapshot(store, (db) => db.get("serviceRequests", serviceRequestId));
  return request && { message: renderWithdrawalMail(request, { language }) };
};
