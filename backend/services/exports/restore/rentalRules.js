import { PARTIES } from "@tendbook/domain/features/rentals/inspections.js";
import * as typed from "@tendbook/domain/records/rentals.js";
import { date, email, id, instant, optional, text } from "@tendbook/domain/schema/fieldRules.js";
import { later } from "@tendbook/domain/utils/dates.js";
import { z } from "zod";
import { exported, photosOf } from "./householdRules.js";

/** Someone who has given no name goes by their address. */
const name = text(254);

const isWhole = (row) =>
  Boolean(row.lockedAt) === PARTIES.every((party) => row[`${party}Sig`]) &&
  PARTIES.every((party) => !row[`${party}Sig`] === !row[`${party}Signing`]);

/** A signature whose file the export lists as missing is null, and no longer counts. */
const dropMissingSignatures = (row) => ({
  ...row,
  landlordSigning: row.landlordSig && row.landlordSigning,
  tenantSigning: row.tenantSig && row.tenantSigning,
  lockedAt: row.landlordSig && row.tenantSig && row.lockedAt,
});

const inspectionRules = (file) => {
  const withOwnPhotos = z.array(z.looseObject({ photoKeys: photosOf(file) }));
  const rooms = typed.inspection.shape.rooms.unwrap().pipe(withOwnPhotos);
  const findings = typed.inspection.extend({ id, date, rooms, lockedAt: optional(instant) });
  const signing = z.object({ name: optional(name), device: z.enum(PARTIES), at: instant, date });
  const inspection = exported(findings, {
    propertyId: id,
    unitId: id,
    tenancyId: optional(id),
    kind: z.enum(typed.INSPECTION_KINDS),
    buildingName: name,
    address: optional(name),
    unitLabel: name,
    tenantNames: z.array(name),
    checkIn: optional(findings.extend({ id: optional(id) })),
    landlordSig: optional(file),
    landlordSigning: optional(signing),
    tenantSig: optional(file),
    tenantSigning: optional(signing),
  });
  return z
    .custom(isWhole)
    .pipe(inspection)
    .transform((row) => ({ ...dropMissingSignatures(row), keeperIds: [] }));
};

/**
 * A landlord's tables, as records that let nobody in. Every tenancy comes back ended: whoever was
 * invited to an open one next would see the last tenant's problems and inspections.
 */
export const rentalRules = ({ file, user, exportedAt }) => ({
  units: { under: "propertyId", rules: exported(typed.unit, { propertyId: id }) },
  tenancies: {
    under: "propertyId",
    rules: exported(typed.tenancy, { propertyId: id, unitId: id }).transform((row) => ({
      ...row,
      endDate: later(row.startDate, row.endDate ?? exportedAt.slice(0, 10)),
    })),
  },
  memberships: {
    under: "tenancyId",
    parents: { scopeId: "units" },
    rules: exported(z.object({ inviteEmail: email }), {
      tenancyId: id,
      scopeId: id,
      scopeName: name,
      displayName: optional(name),
      invitedAt: optional(instant),
      endedAt: optional(instant),
    }).transform((row) => ({
      ...row,
      scopeType: "unit",
      role: "tenant",
      status: "removed",
      endedAt: row.endedAt ?? exportedAt,
    })),
  },
  inspections: { under: "propertyId", parents: { unitId: "units" }, rules: inspectionRules(file) },
  problems: {
    under: "propertyId",
    rules: exported(typed.problem, {
      propertyId: id,
      unitId: id,
      tenancyId: optional(id),
      itemId: optional(id),
      inspectionId: optional(id),
      serviceRecordId: optional(id),
      room: optional(typed.room.shape.room),
      photoKeys: photosOf(file),
      reporterName: name,
      resolvedDate: optional(date),
      resolution: optional(typed.problem.shape.description),
    }).transform((row) => ({
      ...row,
      reportedBy: user.id,
      status: row.resolvedDate ? "resolved" : "open",
    })),
  },
});
