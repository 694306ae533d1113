import { selectId } from "../support/endpointInputs.js";
import { newFirm } from "../support/firm.js";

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

const endpoints = [
  ["POST /jobs/:id/report", "sendReport", selectId("invoicedJob")],
  ["GET /jobs/:id/report", null, selectId("invoicedJob")],
  ["GET /invoices/:id/pdf", null, selectId("invoice")],
  ["GET /reports", null, ({ invoicedJob }) => ({ jobId: invoicedJob.id })],
  ["GET /reports/:id", null, selectId("report")],
  ["GET /deliveries", null, ({ delivery }) => ({ jobId: delivery.jobId })],
  ["GET /deliveries/:id", null, selectId("delivery")],
  [
    "POST /deliveries/:id/claim",
    "claimDelivery",
    ({ delivery, home }) => ({ id: delivery.id, propertyId: home.id }),
  ],
  ["DELETE /deliveries/:id", "dismissDelivery", selectId("delivery")],
];

const screens = { "dana@tendbook.test": ["", "deliveries/{deliveries}"] };

export default { build, endpoints, screens };
