import { z } from "zod";
import { userAudience } from "../../../access/audiences.js";
import { defineEntity } from "../../../schema/defineEntity.js";
import { NO_COPIES, NO_READERS } from "../../../schema/destinations.js";
import { date, id, instant, optional } from "../../../schema/fieldRules.js";
import { copiedName, mapFileKeys, OPTIONAL_FILE } from "../../../schema/fieldTypes.js";
import { inspectionDigest, isSigningOver, PARTIES } from "../inspections.js";
import { isRenterInspection } from "../renterRecords.js";
import {
  checkInRule,
  commentsRule,
  contentRule,
  equipmentRule,
  INSPECTION_KINDS,
  listRule,
  mailingRule,
  meterRule,
  partyRule,
  repairRequestsRule,
  roomsRule,
  signatureRule,
  signingRule,
  tenantPhotosRule,
} from "./inspectionRules.js";

const mapRoomFiles = (rooms, mapKey) =>
  rooms.map((room) => ({ ...room, photoKeys: mapFileKeys(room.photoKeys, mapKey) }));

const mapTenantPhotoFiles = (photos, mapKey) =>
  photos
    .map((photo) => ({ ...photo, mediaKey: mapKey(photo.mediaKey) }))
    .filter(({ mediaKey }) => mediaKey);

const mapContentFiles = (content, mapKey) => ({
  ...content,
  rooms: mapRoomFiles(content.rooms, mapKey),
  tenantPhotos: mapTenantPhotoFiles(content.tenantPhotos ?? [], mapKey),
});

const hasConsistentSignatures = (row) =>
  Boolean(row.lockedAt) === isSigningOver(row) &&
  (!row.unsignedParty || (Boolean(row.lockedAt) && !row[`${row.unsignedParty}Sig`])) &&
  PARTIES.every((party) => !row[`${party}Sig`] === !row[`${party}Signing`]);

const RESTORE = {
  requires: { unitId: "units" },
  isReinstated: (row) => !row.lockedAt || isRenterInspection(row),
  // A signature whose file the export lists as missing is null, and no longer counts.
  override: (copy) => ({
    contentDigest: inspectionDigest(copy),
    landlordSigning: copy.landlordSig && copy.landlordSigning,
    tenantSigning: copy.tenantSig && copy.tenantSigning,
    ...(!isSigningOver(copy) && { lockedAt: null, unsignedParty: null }),
  }),
};

const getExportName = (row) => {
  const direction = row.kind === "check_in" ? "in" : "out";
  const name = `${row.date} ${isRenterInspection(row) ? "Move" : "Check"}-${direction}`;
  return row.unsignedParty === "tenant" ? `${name} (tenant did not sign)` : name;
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
    // "tenant" for a renter's own record, which has no unit and no tenancy.
    recordedBy: { rule: partyRule, default: "landlord", ...SHARED },
    kind: { rule: z.enum(INSPECTION_KINDS), ...SHARED },
    date: { rule: date, input: date.optional(), ...SHARED },
    buildingName: { rule: copiedName, ...SHARED },
    address: { rule: optional(copiedName), ...SHARED },
    unitLabel: { rule: optional(copiedName), ...SHARED },
    tenantNames: { rule: z.array(copiedName), ...SHARED },
    rooms: { rule: roomsRule, input: true, default: [], mapFiles: mapRoomFiles, ...SHARED },
    keys: { rule: listRule, input: true, ...SHARED },
    electricityMeter: { rule: meterRule, input: true, ...SHARED },
    gasMeter: { rule: meterRule, input: true, ...SHARED },
    waterMeter: { rule: meterRule, input: true, ...SHARED },
    otherMeters: { rule: listRule, input: true, ...SHARED },
    tenantComments: { rule: commentsRule, input: true, ...SHARED },
    commentsDevice: { rule: optional(partyRule), ...SHARED },
    equipment: { rule: equipmentRule, default: [], ...SHARED },
    tenantPhotos: { rule: tenantPhotosRule, default: [], mapFiles: mapTenantPhotoFiles, ...SHARED },
    // A renter's check-out lists their repair requests as they stood when it was signed.
    repairRequests: { rule: repairRequestsRule, default: [], ...SHARED },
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
    // The party whose signature a locked inspection lacks.
    unsignedParty: { rule: optional(partyRule), ...SHARED },
    // Where and when the link to sign was mailed.
    mailing: { rule: mailingRule, ...SHARED },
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
  isValid: (row) => hasConsistentSignatures(row) && isRenterInspection(row) === !row.unitId,
  getTenancyFilter: ({ tenancyId }) => ({ id: tenancyId }),
  findAddressees: (db, { keeperIds }) =>
    keeperIds.map((userId) => ({ audience: userAudience(userId) })),
  getExportPath: (row) => [row.buildingName, row.unitLabel, getExportName(row)].filter(Boolean),
});
