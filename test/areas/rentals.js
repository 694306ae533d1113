import { newEmail } from "../support/account.js";
import { selectId } from "../support/endpointInputs.js";
import { tenantOf } from "../support/rental.js";

const room = "Kitchen";
const email = "absent@example.test";
const PHONE_CALL = { method: "phone", date: "2024-03-01" };

const build = async ({ account: { create } }) => {
  const building = await create("/properties", { name: "Maple Court", kind: "rental" });
  const propertyId = building.id;
  const unit = await create("/units", { propertyId, label: "101" });
  const unitId = unit.id;
  const { tenancyId } = await create("/memberships", {
    ...tenantOf(unit),
    inviteEmail: newEmail(),
  });
  const rentedHome = await create("/properties", { name: "Elm Road", rented: true });
  const { id } = await create("/problems", { propertyId: rentedHome.id, description: "Damp" });
  return {
    rentedHome,
    repairRequest: await create(`/problems/${id}/note-sending`, PHONE_CALL),
    building,
    unit,
    tenancy: { id: tenancyId },
    nextDoor: await create("/units", { propertyId, label: "102" }),
    fridge: await create("/items", { propertyId, unitId, name: "Fridge", sharedWithTenant: true }),
    problem: await create("/problems", { unitId, description: "The hall needs paint" }),
    inspection: await create("/inspections", { unitId, kind: "check_in", rooms: [{ room }] }),
  };
};

const ofUnit = ({ unit }) => ({ unitId: unit.id });

const theRoom = ({ inspection }) => ({ id: inspection.id, room });

const roomPhoto = (world) => ({ ...theRoom(world), mediaKey: world.mediaKey });

const endpoints = [
  ["GET /units", null, ({ building }) => ({ propertyId: building.id })],
  ["GET /units/:id", null, selectId("unit")],
  ["POST /units", "addUnit", ({ building }) => ({ propertyId: building.id, label: "103" })],
  ["PATCH /units/:id", "editUnit", ({ unit }) => ({ id: unit.id, label: "1A" })],
  [
    "POST /units/:id/copy-equipment",
    "copyEquipment",
    ({ unit, nextDoor, fridge }) => ({ id: unit.id, unitIds: [nextDoor.id], itemIds: [fridge.id] }),
  ],
  ["DELETE /units/:id", "deleteUnit", selectId("unit")],
  [
    "POST /items",
    "addItem",
    ({ building, unit }) => ({ propertyId: building.id, unitId: unit.id, name: "Oven" }),
  ],
  [
    "POST /memberships",
    "invite",
    ({ unit }) => ({ ...tenantOf(unit), inviteEmail: "friend@example.test" }),
  ],

  ["GET /problems", null, ofUnit],
  ["GET /problems/:id", null, selectId("problem")],
  [
    "POST /problems/:id/add-photo",
    "addProblemPhoto",
    ({ problem, mediaKey }) => ({ id: problem.id, mediaKey }),
  ],
  [
    "POST /problems",
    "reportProblem",
    ({ unit, fridge, mediaKey }) => ({
      unitId: unit.id,
      itemId: fridge.id,
      description: "It is warm",
      photoKeys: [mediaKey],
    }),
  ],
  [
    "POST /problems/from-room",
    "planRepair",
    ({ inspection }) => ({ inspectionId: inspection.id, room }),
  ],
  [
    "POST /problems/:id/resolve",
    "resolveProblem",
    ({ problem, fridge }) => ({
      id: problem.id,
      itemId: fridge.id,
      date: "2099-01-07",
      summary: "Mended",
    }),
  ],
  ["POST /problems/:id/reopen", "reopenProblem", selectId("problem")],
  ["DELETE /problems/:id", "withdrawProblem", selectId("problem")],

  ["GET /inspections", null, ofUnit],
  ["GET /inspections/:id", null, selectId("inspection")],
  ["GET /inspections/:id/pdf", null, selectId("inspection")],
  [
    "POST /inspections",
    "startInspection",
    ({ unit, tenancy, mediaKey }) => ({
      unitId: unit.id,
      tenancyId: tenancy.id,
      kind: "check_out",
      rooms: [{ room, photoKeys: [mediaKey] }],
    }),
  ],
  [
    "PATCH /inspections/:id",
    "editInspection",
    ({ inspection }) => ({ id: inspection.id, keys: "Two" }),
  ],
  ["POST /inspections/:id/save-room", "saveRoom", theRoom],
  ["POST /inspections/:id/add-photo", "addRoomPhoto", roomPhoto],
  ["POST /inspections/:id/remove-photo", "removeRoomPhoto", roomPhoto],
  [
    "POST /inspections/:id/sign",
    "signInspection",
    ({ inspection: { id, contentDigest }, mediaKey }) => ({
      id,
      party: "landlord",
      signatureKey: mediaKey,
      contentDigest,
    }),
  ],
  ["POST /inspections/:id/add-tenant-photo", "addTenantPhoto", roomPhoto],
  ["POST /inspections/:id/remove-tenant-photo", "removeTenantPhoto", roomPhoto],
  ["POST /inspections/:id/update-equipment", "updateInspectionEquipment", selectId("inspection")],
  ["POST /inspections/:id/signing-link", null, ({ inspection }) => ({ id: inspection.id, email })],
  [null, "sendInspectionLink", ({ inspection }) => ({ inspectionId: inspection.id, email })],
  [
    "POST /inspections/:id/remove-countersignature",
    "removeCountersignature",
    selectId("inspection"),
  ],
  ["POST /inspections/:id/close", "closeInspection", selectId("inspection")],
  ["POST /inspections/:id/remove-room", "removeRoom", theRoom],
  ["DELETE /inspections/:id", "deleteInspection", selectId("inspection")],

  [
    "POST /inspections/by-renter",
    "startRenterInspection",
    ({ rentedHome }) => ({ propertyId: rentedHome.id, kind: "check_in" }),
  ],
  [
    "POST /problems",
    "reportProblem",
    ({ rentedHome }) => ({ propertyId: rentedHome.id, description: "No heat" }),
  ],
  ["POST /problems/:id/mail", "mailRepairRequest", ({ repairRequest: { id } }) => ({ id, email })],
  [
    "POST /problems/:id/note-sending",
    "noteRepairRequest",
    ({ repairRequest: { id } }) => ({ id, ...PHONE_CALL }),
  ],
  [
    "POST /problems/:id/remove-sending",
    "removeRequestSending",
    ({ repairRequest: { id, sendings } }) => ({ id, sendingId: sendings[0].id }),
  ],

  ["GET /tenancies", null, ofUnit],
  ["GET /tenancies/:id", null, selectId("tenancy")],
  ["PATCH /tenancies/:id", "editTenancy", selectId("tenancy")],
  [
    "POST /tenancies/:id/assign-check-in",
    "assignCheckIn",
    ({ tenancy, inspection }) => ({ id: tenancy.id, inspectionId: inspection.id }),
  ],
  ["POST /tenancies/:id/end", "endTenancy", selectId("tenancy")],
];

const screens = {
  "landlord@tendbook.test": [
    "",
    "properties",
    "tasks",
    "tasks?place={properties:Maple Court}",
    "records",
    "problems",
    "properties/{properties:Maple Court}",
    "properties/{properties:Maple Court}/sharing",
    "units/{problems:drain|unitId}",
    "units/{problems:drain|unitId}/equipment",
    "units/{problems:drain|unitId}/copy",
    "items/{items:Dishwasher}",
    "edit/item?id={items:Dishwasher}",
    "problems/{problems:drain}",
    "problems/{problems:drain}/resolve",
    "inspections/{inspections:check_in}",
    "inspections/{inspections:check_out}",
    "inspections/{inspections:check_out}/room?room=Kitchen",
    "inspections/{inspections:check_out}/readings",
    "inspections/{inspections:check_out}/comments",
    "inspections/{inspections:check_out}/sign?party=landlord",
  ],
  "tenant@tendbook.test": [
    "",
    "equipment",
    "tasks",
    "records",
    "units/{units}",
    "units/{units}/report",
    "items/{items:Dishwasher}",
    "items/{items:Dishwasher}?tab=documents",
    "items/{items:Dishwasher}?tab=history",
    "problems/{problems}",
    "inspections/{inspections}",
    "inspections/{inspections}/photos?room=Kitchen",
  ],
  "renter@tendbook.test": [
    "",
    "inspections/{inspections}",
    "problems/{problems}",
    "properties/{properties}/repair",
  ],
};

export default { build, endpoints, screens };
