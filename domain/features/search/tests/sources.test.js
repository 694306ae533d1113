import { ENTITIES, listTables } from "../../../schema/registry.js";
import { listSearchedFields, SOURCES } from "../sources.js";

/** A new table or text field belongs in `SOURCES`, or else here with its reason. */
const UNSEARCHED = {
  settings: ["users", "businesses", "reminderSettings", "reminderOptOuts"],
  "links and messages, which hold no typed text": [
    "calendarLinks",
    "publicLinks",
    "shareLinks",
    "mails",
    "notices",
    "serviceReminders",
    "taskReports",
  ],
  "copies of text that is searched in its own record": [
    "deliveries",
    "handovers",
    "jobSignatures",
    "reports",
    "inspections.address",
    "memberships.scopeName",
    "serviceRecords.reportedSerial",
    "serviceRequests.address",
    "serviceRequests.unitLabel",
  ],
  "who acted, which would match all of a person's records": [
    "jobs.signerName",
    "jobs.technicianName",
    "memberships.invitedByName",
    "problemSteps.authorName",
    "quotes.signerName",
    "serviceRecords.doneBy",
    "serviceRequests.senderName",
    "serviceRequests.senderPhone",
  ],
  "amounts, which would match sizes and model numbers": [
    "payments",
    "inspections.electricityMeter",
    "inspections.gasMeter",
    "inspections.waterMeter",
  ],
  "internal keys": [
    "checklists.starterKey",
    "documents.mime",
    "memberships.role",
    "tasks.suggestionKey",
  ],
  deleted: ["trashedRecords"],
};

const UNSEARCHED_NAMES = Object.values(UNSEARCHED).flat();

const isFreeText = ({ rule }) => rule.safeParse("Typed words").success;

const listTextFields = (table) =>
  Object.keys(ENTITIES[table].fields).filter((name) => isFreeText(ENTITIES[table].fields[name]));

/** Returns each table that is no source, and each text field of a source that is not searched. */
const listUnsearchedNames = () =>
  listTables().flatMap((table) => {
    if (!SOURCES[table]) return table;
    return listTextFields(table)
      .filter((field) => !listSearchedFields(table).includes(field))
      .map((field) => `${table}.${field}`);
  });

test("every table and text field is searched, or is listed as unsearched", () =>
  expect(listUnsearchedNames().sort()).toEqual(UNSEARCHED_NAMES.sort()));

test.each(Object.keys(SOURCES))("the searched fields of %s exist", (table) =>
  expect(Object.keys(ENTITIES[table].fields)).toEqual(
    expect.arrayContaining(listSearchedFields(table)),
  ),
);
