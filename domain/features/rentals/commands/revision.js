import { refused } from "../../../errors/refusal.js";
import { MAX_INSPECTION_PHOTOS, MAX_ROOMS } from "../entities/inspections.js";
import { blankRoom, inspectionDigest, PARTIES, roomNamed, selectContent } from "../inspections.js";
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

/** Returns what a check-out of the tenancy is compared with, or null. */
export const loadCheckInSnapshot = async (db, tenancyId) => {
  const checkIn = selectInspection(await db.find("inspections", { tenancyId }), "check_in");
  return checkIn ? { id: checkIn.id, lockedAt: checkIn.lockedAt, ...selectContent(checkIn) } : null;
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

/** Call after a tenancy's check-in changes. A check-out follows it until both have signed. */
export const refreshCheckOuts = async ({ db }, tenancyId) => {
  if (!tenancyId) return;
  const drafts = await db.find("inspections", { tenancyId, kind: "check_out", lockedAt: null });
  for (const checkOut of drafts) {
    db.put("inspections", withCheckIn(checkOut, await loadCheckInSnapshot(db, tenancyId)));
  }
};
