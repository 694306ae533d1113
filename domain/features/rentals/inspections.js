import { digestOfText } from "../../utils/digest.js";
import { unique } from "../../utils/lists.js";
import { readDecimal } from "../../utils/numbers.js";

export const PARTIES = ["landlord", "tenant"];

export const METERS = ["electricityMeter", "gasMeter", "waterMeter"];

/** What is noted once for the whole unit. */
export const READINGS = ["keys", ...METERS, "otherMeters"];

export const EQUIPMENT_FIELDS = ["name", "room", "brand", "model", "serial"];

const SCALAR_CONTENT = ["date", ...READINGS, "tenantComments"];

const pickFields = (inspection, fields) =>
  Object.fromEntries(fields.map((field) => [field, inspection[field] ?? null]));

/** Returns all that the parties have entered in an inspection. */
export const selectContent = (inspection) => ({
  ...pickFields(inspection, [...SCALAR_CONTENT, "rooms"]),
  equipment: inspection.equipment ?? [],
  tenantPhotos: inspection.tenantPhotos ?? [],
});

const listRoomValues = ({ room, rating, note, photoKeys }) => [room, rating, note, photoKeys];

export const listEquipmentValues = (entry) => EQUIPMENT_FIELDS.map((field) => entry[field] ?? null);

/** Empty lists add nothing, so that an inspection from before they existed keeps its digest. */
const listAddedFindings = (inspection) => {
  const { equipment, tenantPhotos } = selectContent(inspection);
  if (!equipment.length && !tenantPhotos.length) return [];
  return [
    equipment.map(listEquipmentValues),
    tenantPhotos.map(({ room, mediaKey }) => [room, mediaKey]),
  ];
};

const findingsOf = (inspection) => [
  inspection.date,
  inspection.rooms.map(listRoomValues),
  READINGS.map((field) => inspection[field] ?? null),
  ...listAddedFindings(inspection),
];

/** Stands for all that a signer agrees to. Lists, because a database may reorder an object's keys. */
export const inspectionDigest = (inspection) => {
  const { id, kind, tenantComments, checkIn } = inspection;
  const content = [
    id,
    kind,
    findingsOf(inspection),
    tenantComments,
    checkIn && findingsOf(checkIn),
  ];
  return digestOfText(JSON.stringify(content));
};

export const blankRoom = (room) => ({ room, rating: null, note: null, photoKeys: [] });

export const roomNamed = (inspection, name) => inspection?.rooms.find(({ room }) => room === name);

export const includesPhoto = (tenantPhotos, { room, mediaKey }) =>
  tenantPhotos.some((photo) => photo.room === room && photo.mediaKey === mediaKey);

export const listTenantPhotoKeys = (inspection, roomName) =>
  (inspection?.tenantPhotos ?? [])
    .filter(({ room }) => room === roomName)
    .map(({ mediaKey }) => mediaKey);

/** Returns the names of the rooms, and then of any removed room that the tenant has photographed. */
export const listRoomNames = ({ rooms, tenantPhotos }) =>
  unique([...rooms, ...(tenantPhotos ?? [])].map(({ room }) => room));

const isInRoom = (entry, roomName) => entry.room?.toLowerCase() === roomName.toLowerCase();

export const listRoomEquipment = (equipment, roomName) =>
  (equipment ?? []).filter((entry) => isInRoom(entry, roomName));

/** Returns the values, rooms and photos that the content `other` has and `base` lacks, or null if none. */
export const diffContent = (base, other) => {
  const serializeRoom = (room) => JSON.stringify(listRoomValues(room));
  const baseRooms = base.rooms.map(serializeRoom);
  const rooms = other.rooms.filter((room) => !baseRooms.includes(serializeRoom(room)));
  const fields = SCALAR_CONTENT.filter((field) => other[field] && other[field] !== base[field]);
  const tenantPhotos = selectContent(other).tenantPhotos.filter(
    (photo) => !includesPhoto(selectContent(base).tenantPhotos, photo),
  );
  if (!rooms.length && !fields.length && !tenantPhotos.length) return null;
  return { ...pickFields(other, fields), rooms, ...(tenantPhotos.length && { tenantPhotos }) };
};

/**
 * Each room as `{ name, now, before, worsened }`, where `before` is its state at check-in. A room
 * that a check-out has dropped comes last, with no `now`.
 */
export const compareRooms = (inspection) => {
  const names = unique([inspection, inspection.checkIn].filter(Boolean).flatMap(listRoomNames));
  return names.map((name) => {
    const now = roomNamed(inspection, name);
    const before = roomNamed(inspection.checkIn, name);
    return { name, now, before, worsened: Boolean(now?.rating) && now.rating < before?.rating };
  });
};

/** Returns the `equipment` that is in none of the inspection's rooms. */
export const listOtherEquipment = (equipment, inspection) => {
  const rooms = compareRooms(inspection);
  return (equipment ?? []).filter((entry) => !rooms.some(({ name }) => isInRoom(entry, name)));
};

/** True once each party has signed, or is recorded as not having signed. */
export const isSigningOver = (inspection) =>
  PARTIES.every((party) => inspection[`${party}Sig`] || inspection.unsignedParty === party);

/**
 * "draft", "locked", the party whose signature is awaited, or for an inspection that is locked with
 * one signature, "tenantUnsigned" or "landlordUnsigned".
 */
export const stageOf = ({ lockedAt, unsignedParty, landlordSig, tenantSig }) => {
  if (unsignedParty) return `${unsignedParty}Unsigned`;
  if (lockedAt) return "locked";
  return landlordSig ? "tenant" : tenantSig ? "landlord" : "draft";
};

const parseReading = (reading, decimalMark) =>
  reading && readDecimal(reading.replace(/\s*\p{L}.*$/u, ""), { places: 6, decimalMark }).value;

/** True if a meter reads less than at check-in, whichever decimal mark was meant. */
export const isBelowCheckIn = ({ checkIn, ...readings }, field) => {
  const comparisons = [".", ","].flatMap((decimalMark) => {
    const now = parseReading(readings[field], decimalMark);
    const before = parseReading(checkIn?.[field], decimalMark);
    return now && before ? [now.lt(before)] : [];
  });
  return METERS.includes(field) && comparisons.length > 0 && comparisons.every(Boolean);
};

export const inspectionFileName = ({ kind, unitLabel, date }) => {
  const words = unitLabel ? [kind, unitLabel, date] : [kind.replace("check", "move"), date];
  return `${words.join("-").replace(/[^\p{L}\p{N}]+/gu, "-")}.pdf`;
};
