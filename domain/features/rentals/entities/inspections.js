import { z } from "zod";
import { userAudience } from "../../../access/audiences.js";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { date, id, ids, instant, optional, text, wholeNumber } from "../../../schema/fieldRules.js";
import { copiedName, mapFileKeys, MAX_PHOTOS, OPTIONAL_FILE } from "../../../schema/fieldTypes.js";
import { unique } from "../../../utils/lists.js";
import { inspectionDigest, PARTIES } from "../inspections.js";

export const INSPECTION_KINDS = ["check_in", "check_out"];
export const MAX_ROOMS = 40;
export const MAX_INSPECTION_PHOTOS = 200;

/** A room is known by its name, within an inspection and from check-in to check-out. */
export const roomRule = z.object({
  room: text(80),
  rating: optional(wholeNumber(1, 5)),
  note: optional(text(2000)),
});

const wholeRoom = roomRule
  .extend({ photoKeys: ids(MAX_PHOTOS).default([]) })
  .transform(({ rating = null, note = null, ...rest }) => ({ ...rest, rating, note }));

const roomsRule = z
  .array(wholeRoom)
  .max(MAX_ROOMS, `too_many:${MAX_ROOMS}`)
  .refine((rooms) => unique(rooms.map(({ room }) => room)).length === rooms.length, "room_exists");

const meterRule = optional(text(40));
const listRule = optional(text(500));
const commentsRule = optional(text(5000));

/** All that the parties enter in an inspection. */
export const contentRule = z.object({
  date,
  rooms: roomsRule,
  keys: listRule,
  electricityMeter: meterRule,
  gasMeter: meterRule,
  waterMeter: meterRule,
  otherMeters: listRule,
  tenantComments: commentsRule,
});

/** A check-out's snapshot of the check-in. */
const checkInRule = contentRule.extend({ id: optional(id), lockedAt: optional(instant) });

const signingRule = z.object({
  name: optional(copiedName),
  device: z.enum(PARTIES),
  at: instant,
  date,
});

const signatureRule = z.object({
  party: z.enum(PARTIES),
  signatureKey: id,
  signing: signingRule,
  contentDigest: z.hash("sha256"),
});

const mapRoomFiles = (rooms, mapKey) =>
  rooms.map((room) => ({ ...room, photoKeys: mapFileKeys(room.photoKeys, mapKey) }));

const mapContentFiles = (content, mapKey) => ({
  ...content,
  rooms: mapRoomFiles(content.rooms, mapKey),
});

const hasConsistentSignatures = (row) =>
  Boolean(row.lockedAt) === PARTIES.every((party) => row[`${party}Sig`]) &&
  PARTIES.every((party) => !row[`${party}Sig`] === !row[`${party}Signing`]);

const RESTORE = {
  requires: { unitId: "units" },
  isReinstated: ({ lockedAt }) => !lockedAt,
  // A signature whose file the export lists as missing is null, and no longer counts.
  override: (copy) => ({
    contentDigest: inspectionDigest(copy),
    landlordSigning: copy.landlordSig && copy.landlordSigning,
    tenantSigning: copy.tenantSig && copy.tenantSigning,
    lockedAt: copy.landlordSig && copy.tenantSig && copy.lockedAt,
  }),
};

const SHARED = { readers: ["tenant", "addressee"], copies: ["restore"] };

/** A signed inspection outlasts what it is about, so it has no parent and carries its own names. */
export const inspections = defineEntity({
  links: { propertyId: "properties", unitId: "units", tenancyId: "tenancies" },
  readers: {
    ...NO_READERS,
    tenant: { filter: ({ tenancyId }) => Boolean(tenancyId) },
    addressee: true,
  },
  copies: { ...NO_COPIES, restore: RESTORE },
  exported: true,
  fields: {
    propertyId: { rule: optional(id), ...SHARED },
    unitId: { rule: optional(id), ...SHARED },
    tenancyId: { rule: optional(id), ...SHARED },
    kind: { rule: z.enum(INSPECTION_KINDS), ...SHARED },
    date: { rule: date, input: date.optional(), ...SHARED },
    buildingName: { rule: copiedName, ...SHARED },
    address: { rule: optional(copiedName), ...SHARED },
    unitLabel: { rule: copiedName, ...SHARED },
    tenantNames: { rule: z.array(copiedName), ...SHARED },
    rooms: { rule: roomsRule, input: true, default: [], mapFiles: mapRoomFiles, ...SHARED },
    keys: { rule: listRule, input: true, ...SHARED },
    electricityMeter: { rule: meterRule, input: true, ...SHARED },
    gasMeter: { rule: meterRule, input: true, ...SHARED },
    waterMeter: { rule: meterRule, input: true, ...SHARED },
    otherMeters: { rule: listRule, input: true, ...SHARED },
    tenantComments: { rule: commentsRule, input: true, ...SHARED },
    commentsDevice: { rule: optional(z.enum(PARTIES)), ...SHARED },
    checkIn: {
      rule: optional(checkInRule),
      mapFiles: mapContentFiles,
      mapIds: (checkIn, mapId) => ({ ...checkIn, id: mapId("inspections", checkIn.id) }),
      ...SHARED,
    },
    contentDigest: { rule: z.hash("sha256"), readers: SHARED.readers, copies: [] },
    landlordSig: { ...OPTIONAL_FILE, isSignature: true, input: true, ...SHARED },
    landlordSigning: { rule: optional(signingRule), ...SHARED },
    tenantSig: { ...OPTIONAL_FILE, isSignature: true, input: true, ...SHARED },
    tenantSigning: { rule: optional(signingRule), ...SHARED },
    lockedAt: { rule: optional(instant), ...SHARED },
    // A signature given on the landlord's device for content that has changed since.
    supersededSignature: {
      rule: optional(signatureRule),
      isSignature: true,
      mapFiles: (value, mapKey) => ({ ...value, signatureKey: mapKey(value.signatureKey) }),
      readers: [],
      copies: [],
    },
    // What was saved on other devices while both parties signed on one that was offline.
    unsignedChanges: {
      rule: optional(contentRule.partial({ date: true })),
      mapFiles: mapContentFiles,
      ...SHARED,
    },
    // The tenants who keep a signed inspection after their tenancy.
    keeperIds: { rule: z.array(id), default: [], readers: SHARED.readers, copies: [] },
  },
  isValid: hasConsistentSignatures,
  getTenancyFilter: ({ tenancyId }) => ({ id: tenancyId }),
  findAddressees: (db, { keeperIds }) =>
    keeperIds.map((userId) => ({ audience: userAudience(userId) })),
  getExportPath: (row) => [
    row.buildingName,
    row.unitLabel,
    `${row.date} ${row.kind === "check_in" ? "Check-in" : "Check-out"}`,
  ],
});
