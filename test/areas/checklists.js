import { BURNERS, HEAT_EXCHANGER, TUNE_UP } from "../support/checklists.js";
import { selectId } from "../support/endpointInputs.js";

const ofBusiness = ({ business }) => ({ businessId: business.id });

const buildStartInput = ({ job, siteItem }) => ({ ...TUNE_UP, jobId: job.id, itemId: siteItem.id });

const build = async (world) => ({
  checklist: await world.account.create("/checklists", { ...TUNE_UP, ...ofBusiness(world) }),
  jobChecklist: await world.account.create("/job-checklists", buildStartInput(world)),
});

const selectPhoto = ({ jobChecklist, mediaKey }) => ({ id: jobChecklist.id, ...BURNERS, mediaKey });

const endpoints = [
  ["GET /checklists", null, ofBusiness],
  ["GET /checklists/:id", null, selectId("checklist")],
  ["POST /checklists", "addChecklist", (world) => ({ ...TUNE_UP, ...ofBusiness(world) })],
  ["PATCH /checklists/:id", "editChecklist", selectId("checklist")],
  ["DELETE /checklists/:id", "deleteChecklist", selectId("checklist")],

  ["GET /job-checklists", null, ({ job }) => ({ jobId: job.id })],
  ["GET /job-checklists/:id", null, selectId("jobChecklist")],
  ["POST /job-checklists", "startChecklist", buildStartInput],
  [
    "POST /job-checklists/:id/answer",
    "answerPoint",
    ({ jobChecklist }) => ({ id: jobChecklist.id, ...HEAT_EXCHANGER, result: "fail" }),
  ],
  ["POST /job-checklists/:id/add-photo", "addPointPhoto", selectPhoto],
  ["POST /job-checklists/:id/remove-photo", "removePointPhoto", selectPhoto],
  [
    "POST /job-checklists/:id/link-quote",
    "linkPointToQuote",
    ({ jobChecklist, invoicedJob }) => ({
      id: jobChecklist.id,
      ...HEAT_EXCHANGER,
      quoteJobId: invoicedJob.id,
    }),
  ],
  ["DELETE /job-checklists/:id", "removeJobChecklist", selectId("jobChecklist")],
];

const screens = {
  "firm@tendbook.test": ["businesses/{businesses}/checklists", "edit/checklist?id={checklists}"],
  "technician@tendbook.test": [
    "job-checklists/{jobChecklists:bearing}",
    "job-checklists/{jobChecklists:bearing}/answer?label=Blower",
    "items/{items:Gas furnace}",
  ],
};

export default { build, endpoints, screens };
