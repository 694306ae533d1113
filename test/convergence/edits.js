// An edit is `(context, n) => requests`: the commands that a device runs together. `n` varies its
// values. `context` has the world's records, and `pickRow(table)`, which returns one of the device's.
import { plusDays } from "@tendbook/domain/utils/dates.js";
import { newId } from "@tendbook/domain/utils/ids.js";
import { newEmail } from "../support/account.js";
import { pickedPhoto } from "../support/files.js";
import { IGNITER } from "../support/firm.js";

const getDate = (n) => plusDays("2027-01-07", n);

const run = (name, buildInput) => (context, n) => [{ name, input: buildInput(context, n) }];

/** `createdId` names what must be on the server in the end. */
const create = (name, buildInput) => (context, n) => {
  const id = newId();
  return [{ name, input: { ...buildInput(context, n), id }, createdId: id }];
};

const editText = (name, field, selectRow) => (context, n) => {
  const row = selectRow(context);
  return [{ name, input: { id: row.id, [field]: `${field} ${n}` }, seen: { [field]: row[field] } }];
};

const addPhoto = (name, buildInput) => async (context) => {
  const photo = await pickedPhoto();
  const input = { ...buildInput(context), mediaKey: photo.key };
  return [{ name, input, files: [photo], createdId: photo.key }];
};

/** Takes a new job from its request to its report. */
const workWholeJob = async ({ customer, site, siteItem }) => {
  const id = newId();
  const signature = await pickedPhoto();
  const place = { customerId: customer.id, propertyId: site.id, itemIds: [siteItem.id] };
  return [
    { name: "addJob", input: { id, ...place }, createdId: id },
    { name: "startJob", input: { id } },
    { name: "addJobLine", input: { jobId: id, ...IGNITER } },
    { name: "signJob", input: { id, signatureKey: signature.key }, files: [signature] },
    { name: "completeJob", input: { id } },
    { name: "invoiceJob", input: { id } },
    { name: "sendReport", input: { id } },
  ];
};

const sendAndApproveQuote = ({ customer }) => {
  const [jobId, id] = [newId(), newId()];
  return [
    { name: "addJob", input: { id: jobId, customerId: customer.id } },
    { name: "addJobLine", input: { jobId, ...IGNITER } },
    { name: "issueQuote", input: { id, jobId }, createdId: id },
    { name: "sendQuote", input: { quoteId: id } },
    { name: "approveQuote", input: { id } },
  ];
};

const addAndDeleteWarranty = ({ item }, n) => {
  const id = newId();
  return [
    { name: "addWarranty", input: { id, itemId: item.id, startDate: getDate(n), lifetime: true } },
    { name: "deleteWarranty", input: { id } },
  ];
};

const deleteAndRestoreWarranty = ({ warranty: { id } }) => [
  { name: "deleteWarranty", input: { id } },
  { name: "restoreRecord", input: { id } },
];

const addAndFilePaper = async ({ item }, n) => {
  const [id, paperId, photo] = [newId(), newId(), await pickedPhoto()];
  const filing = { id, paperId, itemId: item.id, type: "receipt", purchaseDate: getDate(-n) };
  return [
    { name: "addPaper", input: { id: paperId, mediaKey: photo.key }, files: [photo] },
    { name: "filePaper", input: filing, createdId: id },
  ];
};

const pickItem = ({ pickRow }) => pickRow("items");

/** These need only a home with an item, a task and an entry, and none is ever refused. */
export const HOUSEHOLD_EDITS = {
  items: [
    create("addItem", ({ home }, n) => ({ propertyId: home.id, name: `Item ${n}` })),
    editText("editItem", "name", pickItem),
    editText("editItem", "room", pickItem),
    run("trashItem", (context) => ({ id: pickItem(context).id })),
  ],
  tasks: [
    run("editTask", ({ pickRow }, n) => ({ id: pickRow("tasks").id, nextDueDate: getDate(n) })),
  ],
  serviceRecords: [
    create("logService", ({ pickRow }, n) => {
      const { id: taskId, itemId } = pickRow("tasks");
      return { itemId, taskId, date: getDate(n), summary: "Done" };
    }),
    addPhoto("addServicePhoto", ({ pickRow }) => ({ id: pickRow("serviceRecords").id })),
  ],
};

/** The edits that change each table, in a world from `buildWorld`. */
export const EDITS = {
  ...HOUSEHOLD_EDITS,
  users: [run("editProfile", (_, n) => ({ displayName: `Name ${n}` }))],
  reminderSettings: [run("editReminderSettings", (_, n) => ({ hour: 9 + (n % 10) }))],
  notices: [run("readNotice", ({ notice }) => ({ id: notice.id }))],
  properties: [editText("editProperty", "name", ({ home }) => home)],
  memberships: [
    create("invite", ({ home }) => ({
      scopeType: "property",
      scopeId: home.id,
      role: "viewer",
      inviteEmail: newEmail(),
    })),
  ],
  mails: [run("retryMail", ({ failedMail }) => ({ id: failedMail.id }))],
  documents: [addPhoto("addDocument", ({ item }) => ({ itemId: item.id, type: "photo" }))],
  papers: [addPhoto("addPaper", () => ({})), addAndFilePaper],
  warranties: [editText("editWarranty", "provider", ({ warranty }) => warranty)],
  itemDetails: [editText("editItemDetail", "value", ({ itemDetail }) => itemDetail)],
  claims: [
    editText("editClaim", "reference", ({ claim }) => claim),
    addPhoto("addClaimPhoto", ({ claim }) => ({ id: claim.id })),
  ],
  contacts: [
    create("addContact", ({ home }, n) => ({ propertyId: home.id, name: `Plumber ${n % 3}` })),
    editText("editContact", "name", ({ contact }) => contact),
  ],
  serviceRequests: [
    run("requestService", ({ home }, n) => ({
      propertyId: home.id,
      email: "roofer@example.test",
      description: `Leak ${n % 3}`,
    })),
    run("withdrawRequest", ({ serviceRequest }) => ({ id: serviceRequest.id })),
    run("approveSubmission", ({ submittedRequest }) => ({ id: submittedRequest.id })),
  ],
  trashedRecords: [addAndDeleteWarranty, deleteAndRestoreWarranty],
  publicLinks: [
    create("sendSigningLink", ({ job }) => ({ jobId: job.id })),
    run("revokePublicLink", ({ publicLink }) => ({ id: publicLink.id })),
  ],
  quotes: [
    create("issueQuote", ({ quotedJob }, n) => ({ jobId: quotedJob.id, note: `Note ${n}` })),
    sendAndApproveQuote,
  ],
  shareLinks: [run("revokeShareLink", ({ shareLink }) => ({ id: shareLink.id }))],
  handovers: [run("endHandover", ({ handover }) => ({ id: handover.id }))],
  deliveries: [
    run("claimDelivery", ({ delivery, building }) => ({
      id: delivery.id,
      propertyId: building.id,
    })),
  ],

  units: [
    editText("editUnit", "label", ({ unit }) => unit),
    run("copyEquipment", ({ unit, nextDoor }) => ({ id: unit.id, unitIds: [nextDoor.id] })),
  ],
  tenancies: [
    run("editTenancy", ({ tenancy }, n) => ({ id: tenancy.id, startDate: getDate(-1000 - n) })),
  ],
  inspections: [
    run("saveRoom", ({ inspection }, n) => ({
      id: inspection.id,
      room: `Room ${n % 3}`,
      rating: 1 + (n % 5),
    })),
    addPhoto("addRoomPhoto", ({ inspection }) => ({ id: inspection.id, room: "Kitchen" })),
    run("updateInspectionEquipment", ({ inspection }) => ({ id: inspection.id })),
  ],
  problems: [
    create("reportProblem", ({ unit }, n) => ({ unitId: unit.id, description: `Leak ${n}` })),
    run("noteRepairRequest", ({ repairRequest: { id } }, n) => ({
      id,
      method: "text",
      date: getDate(-n),
    })),
  ],
  problemSteps: [
    create("replyToProblem", ({ problem }, n) => ({ problemId: problem.id, text: `Reply ${n}` })),
    run("planProblemVisit", ({ problem }, n) => ({ id: problem.id, visitorName: `Visitor ${n}` })),
  ],
  taskReports: [run("acceptTaskReport", ({ taskReport }) => ({ id: taskReport.id }))],

  businesses: [editText("editBusiness", "phone", ({ business }) => business)],
  customers: [editText("editCustomer", "phone", ({ customer }) => customer)],
  jobs: [
    editText("editJob", "problem", ({ job }) => job),
    addPhoto("addJobPhoto", ({ job }) => ({ id: job.id })),
    run("addVisit", ({ job }, n) => ({ id: job.id, scheduledAt: `${getDate(n)}T09:00:00Z` })),
  ],
  checklists: [editText("editChecklist", "name", ({ checklist }) => checklist)],
  jobChecklists: [
    run("answerPoint", ({ jobChecklist: { id, points } }, n) => {
      const { label, unit } = points[n % points.length];
      return { id, label, unit, note: `Note ${n}` };
    }),
    addPhoto("addPointPhoto", ({ jobChecklist }) => ({ id: jobChecklist.id, label: "Burners" })),
  ],
  jobLines: [create("addJobLine", ({ job }) => ({ jobId: job.id, ...IGNITER }))],
  linePrices: [
    editText("editJobLine", "description", ({ jobLine }) => jobLine),
    run("editPrice", ({ price }, n) => ({ id: price.id, unitPrice: n })),
  ],
  payments: [
    create("addPayment", ({ job }, n) => ({ jobId: job.id, date: getDate(n), amount: 1 })),
    run("markInvoicePaid", ({ invoice }, n) => ({ id: invoice.id, date: getDate(n) })),
  ],
  jobNotes: [create("addJobNote", ({ job }, n) => ({ jobId: job.id, text: `Note ${n}` }))],
  jobWork: [
    run("recordWork", ({ job, siteItem }, n) => ({
      id: job.id,
      itemId: siteItem.id,
      summary: `Work ${n}`,
    })),
  ],
  serviceReminders: [
    run("remindCustomer", ({ customer }) => ({ customerId: customer.id, until: "2199-01-01" })),
  ],
  jobSignatures: [workWholeJob],
  invoices: [workWholeJob],
  reports: [workWholeJob],
};

/** No command writes these, so no device can change them offline. */
export const ONLINE_ONLY_TABLES = ["reminderOptOuts", "calendarLinks"];
