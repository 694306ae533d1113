import { digestOfText } from "../../utils/digest.js";
import { readDecimal } from "../../utils/numbers.js";

export const PARTIES = ["landlord", "tenant"];

export const METERS = ["electricityMeter", "gasMeter", "waterMeter"];

/** What is noted once for the whole unit. */
export const READINGS = ["keys", ...METERS, "otherMeters"];

const SCALAR_CONTENT = ["date", ...READINGS, "tenantComments"];

const pickFields = (inspection, fields) =>
  Object.fromEntries(fields.map((field) => [field, inspection[field] ?? null]));

/** Returns all that the parties have entered in an inspection. */
export const selectContent = (inspection) => pickFields(inspection, [...SCALAR_CONTENT, "rooms"]);

const listRoomValues = ({ room, rating, note, photoKeys }) => [room, rating, note, photoKeys];

const findingsOf = (inspection) => [
  inspection.date,
  inspection.rooms.map(listRoomValues),
  READINGS.map((field) => inspection[field] ?? null),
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

/** Returns the values and rooms that the content `other` has and `base` lacks, or null if none. */
export const diffContent = (base, other) => {
  const serializeRoom = (room) => JSON.stringify(listRoomValues(room));
  const baseRooms = base.rooms.map(serializeRoom);
  const rooms = other.rooms.filter((room) => !baseRooms.includes(serializeRoom(room)));
  const fields = SCALAR_CONTENT.filter((field) => other[field] && other[field] !== base[field]);
  return rooms.length || fields.length ? { ...pickFields(other, fields), rooms } : null;
};

/**
 * Each room as `{ name, now, before, worsened }`, where `before` is its state at check-in. A room
 * that a check-out has dropped comes last, with no `now`.
 */
export const compareRooms = (inspection) => {
  const dropped =
    inspection.checkIn?.rooms.filter(({ room }) => !roomNamed(inspection, room)) ?? [];
  return [...inspection.rooms, ...dropped].map(({ room: name }) => {
    const now = roomNamed(inspection, name);
    const before = roomNamed(inspection.checkIn, name);
    return { name, now, before, worsened: Boolean(now?.rating) && now.rating < before?.rating };
  });
};

/** "draft", "locked", or the party whose signature is still missing. */
export const stageOf = ({ lockedAt, landlordSig, tenantSig }) => {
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

export const inspectionFileName = ({ kind, unitLabel, date }) =>
  `${[kind, unitLabel, date].join("-").replace(/[^\p{L}\p{N}]+/gu, "-")}.pdf`;
