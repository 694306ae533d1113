// What a tenant and a buyer get, written out so that the registry is not checked only against
// itself. Add a field here only if that person is meant to read it.
import { EXTRAS } from "@tendbook/domain/features/handovers/extras.js";
import { listTables } from "@tendbook/domain/schema/registry.js";
import { listDeclaredFields, listDeclaredPaths } from "./declarations.js";

const parseFieldLists = (lists) =>
  Object.fromEntries(
    Object.entries(lists).map(([table, names]) => [
      table,
      [...names.split(/\s+/), "createdAt"].sort(),
    ]),
  );

const TENANT_FIELDS = parseFieldLists({
  properties: "name address kind landlordName emergencyPhone",
  units: "propertyId label",
  tenancies: "propertyId unitId name startDate endDate",
  items: `propertyId unitId category type name brand model serial room purchaseDate installDate
    manufactureDate precision sharedWithTenant`,
  documents: "itemId type name mediaKey mime sizeBytes pageKeys",
  tasks: `itemId assigneeId title intervalDays intervalMonths leadDays active nextDueDate
    lastDoneDate`,
  serviceRecords: "itemId taskId date precision kind summary origin reportedSerial",
  problems: `propertyId unitId tenancyId itemId room description photoKeys reportedBy reporterName
    urgency status resolvedDate resolution`,
  problemSteps: `problemId tenancyId kind authorRole authorName text urgency visitorName scheduledAt
    resolvedDate`,
  taskReports: "unitId tenancyId taskId date reporterName status",
  inspections: `propertyId unitId tenancyId kind date buildingName address unitLabel tenantNames
    rooms keys electricityMeter gasMeter waterMeter otherMeters tenantComments checkIn contentDigest
    landlordSig landlordSigning tenantSig tenantSigning lockedAt keeperIds commentsDevice
    unsignedChanges recordedBy equipment tenantPhotos repairRequests unsignedParty mailing`,
  mails: `kind membershipId handoverId problemId inspectionId jobId sequence senderId status sentAt
    failure dismissedAt serviceRequestId`,
});

const BUYER_FIELDS = parseFieldLists({
  properties: "name address kind rented currency",
  units: "propertyId label",
  items: `propertyId unitId category type name brand model serial room purchaseDate installDate
    manufactureDate precision retiredDate coverKey`,
  itemDetails: "itemId kind label value taskId",
  documents: "itemId propertyId type name mediaKey mime sizeBytes pageKeys date",
  warranties: `itemId coversWork provider startDate endDate lifetime precision phone policyNumber coverage
    documentId`,
  tasks: `itemId title intervalDays intervalMonths leadDays supplies active paused suggestionKey
    firstDueDate move nextDueDate lastDoneDate propertyId`,
  serviceRecords: `itemId propertyId taskId date precision kind summary provider photoKeys origin
    reportedSerial`,
});

/** The fields that each of the seller's extras adds to `BUYER_FIELDS`. */
const BUYER_EXTRA_FIELDS = {
  costs: [
    "documents.seller",
    "documents.amount",
    "documents.currency",
    "items.price",
    "items.currency",
    "serviceRecords.cost",
    "serviceRecords.currency",
  ],
  notes: ["items.notes", "serviceRecords.notes"],
  receipts: ["serviceRecords.billKey"],
  jobReports: ["serviceRecords.readings"],
};

describe("the registry agrees with the lists in this file", () => {
  const listFieldsByTable = (destination, extras) =>
    Object.fromEntries(
      listTables(({ policies }) => policies[destination]).map((table) => [
        table,
        listDeclaredFields(table, destination, extras).sort(),
      ]),
    );

  test("on what a tenant gets", () => {
    const mails = listDeclaredFields("mails", "addressee").sort();
    expect({ ...listFieldsByTable("tenant"), mails }).toEqual(TENANT_FIELDS);
  });

  test("on what a buyer gets", () =>
    expect(listFieldsByTable("handover", [])).toEqual(BUYER_FIELDS));

  test.each(EXTRAS)("on what a buyer gets with %s", (extra) => {
    const basicPaths = listDeclaredPaths("handover", []);
    const addedPaths = listDeclaredPaths("handover", [extra]).filter(
      (path) => !basicPaths.includes(path),
    );
    expect(addedPaths.sort()).toEqual(BUYER_EXTRA_FIELDS[extra].toSorted());
  });
});
