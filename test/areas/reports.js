import { newFirm } from "../support/firm.js";
import { nothing, the } from "./household.js";

/** The account's own firm sends one report, and another firm sends one to the account. */
const build = async ({ account, invoicedJob }, server) => {
  await account.create(`/jobs/${invoicedJob.id}/report`);
  const { jobAt, step } = await newFirm(server, { customer: { email: account.user.email } });
  await step(await jobAt("invoiced"), "report");
  return {
    report: (await account.list("/reports"))[0],
    delivery: (await account.list("/deliveries"))[0],
  };
};

const doors = [
  ["POST /transcribe", null, nothing],
  ["POST /jobs/:id/report", "sendReport", the("invoicedJob")],
  ["GET /jobs/:id/report", null, the("invoicedJob")],
  ["GET /invoices/:id/pdf", null, the("invoice")],
  ["GET /reports", null, ({ invoicedJob }) => ({ jobId: invoicedJob.id })],
  ["GET /reports/:id", null, the("report")],
  ["GET /deliveries", null, ({ delivery }) => ({ jobId: delivery.jobId })],
  ["GET /deliveries/:id", null, the("delivery")],
  [
    "POST /deliveries/:id/claim",
    "claimDelivery",
    ({ delivery, home }) => ({ id: delivery.id, propertyId: home.id }),
  ],
  ["DELETE /deliveries/:id", "dismissDelivery", the("delivery")],
];

const screens = { "dana@tendbook.test": ["", "deliveries/{deliveries}"] };

export default { build, doors, screens };
