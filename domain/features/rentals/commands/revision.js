import { refused } from "../../../errors/refusal.js";
import { MAX_INSPECTION_PHOTOS, MAX_ROOMS } from "../entities/inspectionRules.js";
import { blankRoom, inspectionDigest, PARTIES, roomNamed, selectContent } from "../inspections.js";
import { getRenterInspectionFilter, isRenterInspection, selectStay } from "../renterRecords.js";
import { selectInspection } from "../tenancies.js";

export const UNSIGNED = {
  landlordSig: null,
  landlordSigning: null,
  tenantSig: null,
  tenantSigning: null,
};

/** A signature from the landlord's device is set aside: that device may be offline with the other. */
const clearSignatures = (row) => {
  const party = PARTIES.find((name) => row[`${name}Signing`]?.device === "landlord");
  const supersededSignature = party && {
    party,
    signatureKey: row[`${party}Sig`],
    signing: row[`${party}Signing`],
    contentDigest: row.contentDigest,
  };
  return { ...row, ...UNSIGNED, ...(party && { supersededSignature }) };
};

/** Call after an edit. Signatures were given for what `row` said before, so a change clears them. */
export const reviseInspection = (row) => {
  if (row.rooms.length > MAX_ROOMS) throw refused(`too_many_rooms:${MAX_ROOMS}`);
  if (row.rooms.flatMap(({ photoKeys }) => photoKeys).length > MAX_INSPECTION_PHOTOS) {
    throw refused(`too_many_inspection_photos:${MAX_INSPECTION_PHOTOS}`);
  }
  const contentDigest = inspectionDigest(row);
  return contentDigest === row.contentDigest ? row : { ...clearSignatures(row), contentDigest };
};

/** Selects the inspections of the same tenancy or, for a renter's own, of the same home. */
const getRelatedFilter = (inspection) =>
  isRenterInspection(inspection)
    ? getRenterInspectionFilter(inspection.propertyId)
    : { tenancyId: inspection.tenancyId };

/** Returns what `checkOut` is compared with, or null. */
export const loadCheckInSnapshot = async (db, checkOut) => {
  const inspections = await db.find("inspections", getRelatedFilter(checkOut));
  const checkIn = isRenterInspection(checkOut)
    ? selectStay({ inspections }, checkOut.createdAt).checkIn
    : selectInspection(inspections, "check_in");
  if (!checkIn) return null;
  const { id, lockedAt, unsignedParty = null, mailing = null } = checkIn;
  return { id, lockedAt, unsignedParty, mailing, ...selectContent(checkIn) };
};

/** A room that is new in `checkIn` is added. One that the check-out has dropped is not. */
const withCheckIn = (checkOut, checkIn) => {
  const addedRooms = (checkIn?.rooms ?? [])
    .filter(({ room }) => !roomNamed(checkOut, room) && !roomNamed(checkOut.checkIn, room))
    .map(({ room }) => blankRoom(room));
  const rooms = [...checkOut.rooms, ...addedRooms].slice(0, MAX_ROOMS);
  // The digest, whose formula devices share, does not cover the check-in's comments.
  const hasSameComments = checkIn?.tenantComments === checkOut.checkIn?.tenantComments;
  const row = hasSameComments ? checkOut : clearSignatures(checkOut);
  return reviseInspection({ ...row, checkIn, rooms });
};

/** Call after `checkIn` changes. A check-out follows its check-in until it is locked. */
export const refreshCheckOuts = async ({ db }, checkIn) => {
  if (!checkIn.tenancyId && !isRenterInspection(checkIn)) return;
  const where = { ...getRelatedFilter(checkIn), kind: "check_out", lockedAt: null };
  for (const checkOut of await db.find("inspections", where)) {
    db.put("inspections", withCheckIn(checkOut, await loadCheckInSnapshot(db, checkOut)));
  }
};
