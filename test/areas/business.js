import { getEmptyInput, selectId } from "../support/endpointInputs.js";
import { IGNITER, newFirm } from "../support/firm.js";

const build = async ({ account }, server) => {
  const { business, customer, site, item, jobAt, addTechnician } = await newFirm(server, {
    admin: account,
  });
  const job = await jobAt("in_progress");
  const invoicedJob = await jobAt("invoiced");
  return {
    business,
    customer,
    site,
    siteItem: item,
    siteTask: await account.create("/tasks", { itemId: item.id, title: "Tune", intervalDays: 365 }),
    job,
    invoicedJob,
    invoice: await account.read(`/invoices/${invoicedJob.invoiceId}`),
    jobLine: (await account.list(`/job-lines?jobId=${job.id}`))[0],
    jobNote: await account.create("/job-notes", { jobId: job.id, text: "Cracked igniter" }),
    technician: (await addTechnician()).membership,
  };
};

const ofBusiness = ({ business }) => ({ businessId: business.id });
const ofJob = ({ job }) => ({ jobId: job.id });
const withPhoto = ({ job, mediaKey }) => ({ id: job.id, mediaKey });

const details = ({ site, siteItem, technician, looseKey }) => ({
  propertyId: site.id,
  itemIds: [siteItem.id],
  technicianId: technician.userId,
  photoKeys: [looseKey],
});

const endpoints = [
  ["GET /businesses", null, getEmptyInput],
  ["GET /businesses/:id", null, selectId("business")],
  ["POST /businesses", "addBusiness", ({ business }) => ({ id: business.id, name: "Mine now" })],
  [
    "PATCH /businesses/:id",
    "editBusiness",
    ({ business, mediaKey }) => ({ id: business.id, logoKey: mediaKey }),
  ],
  ["DELETE /businesses/:id", "deleteBusiness", selectId("business")],
  [
    "PATCH /memberships/:id",
    "changeRole",
    ({ technician }) => ({ id: technician.id, role: "admin" }),
  ],

  ["GET /customers", null, ofBusiness],
  ["GET /customers/:id", null, selectId("customer")],
  ["POST /customers", "addCustomer", (world) => ({ ...ofBusiness(world), name: "Ada" })],
  ["PATCH /customers/:id", "editCustomer", selectId("customer")],
  ["DELETE /customers/:id", "deleteCustomer", selectId("customer")],
  [
    "POST /properties",
    "addProperty",
    (world) => ({ ...ofBusiness(world), customerId: world.customer.id, name: "Cabin" }),
  ],

  ["GET /jobs", null, ofBusiness],
  ["GET /jobs/:id", null, selectId("job")],
  ["GET /jobs/:id/file", null, selectId("invoicedJob")],
  [
    "POST /jobs",
    "addJob",
    (world) => ({ ...ofBusiness(world), customerId: world.customer.id, ...details(world) }),
  ],
  ["PATCH /jobs/:id", "editJob", (world) => ({ id: world.job.id, ...details(world) })],
  ["DELETE /jobs/:id", "deleteJob", selectId("job")],
  [
    "POST /jobs/:id/schedule",
    "scheduleJob",
    ({ job, technician }) => ({
      id: job.id,
      technicianId: technician.userId,
      scheduledAt: "2027-01-07T09:00:00Z",
    }),
  ],
  ["POST /jobs/:id/start", "startJob", selectId("job")],
  [
    "POST /jobs/:id/work",
    "recordWork",
    ({ job, siteItem, siteTask }) => ({ id: job.id, itemId: siteItem.id, taskIds: [siteTask.id] }),
  ],
  ["POST /jobs/:id/add-photo", "addJobPhoto", withPhoto],
  ["POST /jobs/:id/remove-photo", "removeJobPhoto", withPhoto],
  [
    "POST /jobs/:id/sign",
    "signJob",
    ({ job, mediaKey }) => ({ id: job.id, signatureKey: mediaKey }),
  ],
  ["POST /jobs/:id/complete", "completeJob", selectId("job")],
  ["POST /jobs/:id/invoice", "invoiceJob", selectId("job")],
  ["POST /jobs/:id/reissue", "reissueJob", selectId("invoicedJob")],
  ["POST /jobs/:id/cancel", "cancelJob", selectId("job")],

  ["GET /job-lines", null, ofJob],
  ["GET /job-lines/:id", null, selectId("jobLine")],
  [
    "POST /job-lines",
    "addJobLine",
    ({ job, siteItem }) => ({ jobId: job.id, itemId: siteItem.id, ...IGNITER }),
  ],
  [
    "PATCH /job-lines/:id",
    "editJobLine",
    ({ jobLine, siteItem }) => ({ id: jobLine.id, itemId: siteItem.id }),
  ],
  ["DELETE /job-lines/:id", "deleteJobLine", selectId("jobLine")],
  [
    "POST /jobs/:id/remove-item",
    "removeJobItem",
    ({ job, siteItem }) => ({ id: job.id, itemId: siteItem.id }),
  ],

  ["GET /job-notes", null, ofJob],
  ["GET /job-notes/:id", null, selectId("jobNote")],
  ["POST /job-notes", "addJobNote", (world) => ({ ...ofJob(world), text: "Hello" })],
  ["PATCH /job-notes/:id", "editJobNote", selectId("jobNote")],
  ["DELETE /job-notes/:id", "deleteJobNote", selectId("jobNote")],

  ["GET /invoices", null, ofBusiness],
  ["GET /invoices/:id", null, selectId("invoice")],
  [
    "GET /businesses/:id/invoices/:number",
    null,
    ({ business }) => ({ id: business.id, number: "INV-0001" }),
  ],
  [
    "POST /businesses/:id/close",
    "closeBusiness",
    ({ business }) => ({ id: business.id, name: business.name }),
  ],
];

const screens = {
  "firm@tendbook.test": [
    "",
    "jobs",
    "jobs?list=closed",
    "customers",
    "records",
    "businesses/{businesses}",
    "businesses/{businesses}/due",
    "edit/business?id={businesses}",
    "people/{businesses}",
    "customers/{customers:Dana}",
    "edit/customer",
    "edit/job",
    "edit/job?taskId={tasks}",
    "edit/job?id={jobs:No heat}",
    "jobs/{jobs:smart thermostat}",
    "jobs/{jobs:keeps resetting}",
    "invoices/{invoices}",
  ],
  "technician@tendbook.test": [
    "",
    "jobs/{jobs:No heat}",
    "jobs/{jobs:No heat}/report",
    "jobs/{jobs:No heat}/sign",
    "edit/job-line?jobId={jobs:No heat}",
    "edit/job-note?id={jobNotes}",
    "edit/job-work?jobId={jobs:No heat}&itemId={items:Gas furnace}",
  ],
};

export default { build, endpoints, screens };
