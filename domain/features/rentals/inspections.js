import { digestOfText } from "../../utils/digest.js";
import { sortedBy } from "../../utils/lists.js";

export const PARTIES = ["landlord", "tenant"];

/** What is noted once for the whole unit. */
export const READINGS = ["keys", "electricityMeter", "gasMeter", "waterMeter", "otherMeters"];

const findingsOf = (inspection) => [
  inspection.date,
  inspection.rooms.map(({ room, rating, note, photoKeys }) => [room, rating, note, photoKeys]),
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

/** Returns the query condition that matches the locked check-outs of `tenancyId`. */
export const buildCheckOutFilter = (tenancyId) => ({
  tenancyId,
  kind: "check_out",
  lockedAt: { not: null },
});

/**
 * Returns the latest of `unitInspections` if it is a check-in that can be assigned to `tenancyId`:
 * one made with no tenancy, or locked under a tenancy whose invitations were never accepted.
 */
export const findUnassignedCheckIn = (unitInspections, tenancyId) => {
  const latest = sortedBy(unitInspections, ({ createdAt }) => createdAt).at(-1);
  if (latest?.kind !== "check_in" || latest.tenancyId === tenancyId) return null;
  const isUnassigned = latest.lockedAt ? latest.keeperIds.length === 0 : !latest.tenancyId;
  return isUnassigned ? latest : null;
};

export const inspectionFileName = ({ kind, unitLabel, date }) =>
  `${[kind, unitLabel, date].join("-").replace(/[^\p{L}\p{N}]+/gu, "-")}.pdf`;
