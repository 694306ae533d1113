import { selectId } from "../support/endpointInputs.js";

const PAYMENT = { date: "2027-01-07", amount: "5.00" };

const buildPriceInput = ({ business }) => ({
  businessId: business.id,
  kind: "labour",
  description: "Tune-up",
  unitPrice: "129.00",
});

const buildPaymentInput = ({ job }) => ({ jobId: job.id, ...PAYMENT });

const build = async (world) => ({
  price: await world.account.create("/prices", buildPriceInput(world)),
  payment: await world.account.create("/payments", buildPaymentInput(world)),
});

const endpoints = [
  ["GET /prices", null, ({ business }) => ({ businessId: business.id })],
  ["GET /prices/:id", null, selectId("price")],
  ["POST /prices", "savePrice", buildPriceInput],
  ["PATCH /prices/:id", "editPrice", selectId("price")],
  ["DELETE /prices/:id", "deletePrice", selectId("price")],

  ["GET /payments", null, ({ job }) => ({ jobId: job.id })],
  ["GET /payments/:id", null, selectId("payment")],
  ["POST /payments", "addPayment", buildPaymentInput],
  ["PATCH /payments/:id", "editPayment", selectId("payment")],
  ["DELETE /payments/:id", "deletePayment", selectId("payment")],

  [
    "POST /invoices/:id/mark-paid",
    "markInvoicePaid",
    ({ invoice }) => ({ id: invoice.id, ...PAYMENT }),
  ],
  ["POST /invoices/:id/remind", "sendPaymentReminder", selectId("invoice")],
  ["GET /businesses/:id/invoices.csv", null, selectId("business")],
];

const screens = {
  "firm@tendbook.test": [
    "businesses/{businesses}/prices",
    "edit/price?id={linePrices}",
    "businesses/{businesses}/unpaid",
    "businesses/{businesses}/accountant",
    "edit/job-line?jobId={jobs:No heat}&kind=discount",
  ],
};

export default { build, endpoints, screens };
