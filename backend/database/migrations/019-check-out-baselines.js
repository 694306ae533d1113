import { createHash } from "node:crypto";

// A check-out kept the check-in as it was when the check-out began, without its comments. Each
// check-out that is not locked now gets its own tenancy's check-in as that stands.

const READINGS = ["keys", "electricityMeter", "gasMeter", "waterMeter", "otherMeters"];
const SNAPSHOT_FIELDS = ["id", "lockedAt", "date", "rooms", ...READINGS, "tenantComments"];
const MAX_ROOMS = 40;

const UNSIGNED = { landlordSig: null, landlordSigning: null, tenantSig: null, tenantSigning: null };

const listFindings = (inspection) => [
  inspection.date,
  inspection.rooms.map(({ room, rating, note, photoKeys }) => [room, rating, note, photoKeys]),
  READINGS.map((field) => inspection[field]),
];

const computeDigest = (checkOut) => {
  const { id, kind, tenantComments, checkIn } = checkOut;
  const baseline = checkIn && listFindings(checkIn);
  const content = [id, kind, listFindings(checkOut), tenantComments, baseline];
  return createHash("sha256").update(JSON.stringify(content)).digest("hex");
};

const selectCheckIn = async (knex, tenancyId) =>
  (await knex("inspections")
    .where({ tenancyId, kind: "check_in" })
    .orderByRaw(`"lockedAt" is null, "createdAt" desc`)
    .first(SNAPSHOT_FIELDS)) ?? null;

const listRooms = (checkOut, checkIn) => {
  const known = [...checkOut.rooms, ...(checkOut.checkIn?.rooms ?? [])].map(({ room }) => room);
  const added = (checkIn?.rooms ?? [])
    .filter(({ room }) => !known.includes(room))
    .map(({ room }) => ({ room, rating: null, note: null, photoKeys: [] }));
  return [...checkOut.rooms, ...added].slice(0, MAX_ROOMS);
};

export const up = async (knex) => {
  const drafts = await knex("inspections")
    .where({ kind: "check_out", lockedAt: null })
    .whereNotNull("tenancyId");
  for (const draft of drafts) {
    const checkIn = await selectCheckIn(knex, draft.tenancyId);
    const rooms = listRooms(draft, checkIn);
    const contentDigest = computeDigest({ ...draft, rooms, checkIn });
    await knex("inspections")
      .where({ id: draft.id })
      .update({
        checkIn: checkIn && JSON.stringify(checkIn),
        rooms: JSON.stringify(rooms),
        contentDigest,
        ...(contentDigest !== draft.contentDigest && UNSIGNED),
      });
  }
  // Later migrations share this transaction, and cannot alter a table that has deferred checks.
  await knex.raw("set constraints all immediate; set constraints all deferred");
};

/** The earlier version reads the refreshed snapshots as they are. */
export const down = async () => {};
