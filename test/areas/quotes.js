import { selectId } from "../support/endpointInputs.js";
import { IGNITER } from "../support/firm.js";

const build = async ({ account: { create }, customer }) => {
  const quotedJob = await create("/jobs", { customerId: customer.id });
  await create("/job-lines", { jobId: quotedJob.id, ...IGNITER });
  return { quotedJob, quote: await create("/quotes", { jobId: quotedJob.id }) };
};

const ofJob = ({ quotedJob }) => ({ jobId: quotedJob.id });

const endpoints = [
  ["GET /quotes", null, ofJob],
  ["GET /quotes/:id", null, selectId("quote")],
  ["GET /quotes/:id/pdf", null, selectId("quote")],
  ["POST /quotes", "issueQuote", ofJob],
  ["POST /quotes/:id/send", null, selectId("quote")],
  [null, "sendQuote", ({ quote }) => ({ quoteId: quote.id })],
  [
    "POST /quotes/:id/approve",
    "approveQuote",
    ({ quote, mediaKey }) => ({ id: quote.id, signatureKey: mediaKey }),
  ],
  ["POST /quotes/:id/decline", "declineQuote", selectId("quote")],
  ["POST /quotes/:id/withdraw", "withdrawQuote", selectId("quote")],
];

const screens = {
  "firm@tendbook.test": [
    "businesses/{businesses}/quotes",
    "jobs/{jobs:smart thermostat}/quote",
    "quotes/{quotes}",
    "quotes/{quotes}/approve",
  ],
};

export default { build, endpoints, screens };
