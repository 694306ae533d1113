import { derivedId } from "../../utils/ids.js";
import { obstacleTo } from "../business/jobStatus.js";

// A sheet is all that one PDF shows: a report's content and, once there is an invoice, its
// `number`, its `issueDate` and whether it is `voided`.

/** The charges are as invoiced. Notes and photos that arrive later still join a valid invoice. */
export const sheetOf = ({ notes, photoKeys }, { content, number, issueDate, voidedAt }) => ({
  ...content,
  ...(!voidedAt && { notes, photoKeys }),
  number,
  issueDate,
  voided: Boolean(voidedAt),
});

export const reportIdOf = (jobId) => derivedId("report", jobId);

/** Only work that could be invoiced, or has been, is reported to the customer. */
export const obstacleToSending = (job) => obstacleTo("invoice", job);

/** False once the job has been invoiced, voided or changed since its report was sent off. */
export const isCurrent = (report, job) =>
  report.invoiceId === job.invoiceId && !obstacleToSending(job);
