import { recordTable } from "../recordTable.js";

const tenancies = recordTable(
  "tenancies",
  `"propertyId" uuid not null,
   "unitId" uuid not null,
   "startDate" date not null,
   "endDate" date check ("endDate" >= "startDate"),
   exclude ("unitId" with =) where ("endDate" is null) deferrable initially deferred`,
  { propertyId: "properties", unitId: "units" },
);

const memberships = `
  alter table "memberships"
    add "endedAt" timestamptz,
    add "tenancyId" uuid references "tenancies" deferrable initially deferred,
    add "readOnly" boolean,
    add check (("role" = 'tenant') = ("tenancyId" is not null));
  create index on "memberships" ("tenancyId") where "tenancyId" is not null;`;

const inspections = recordTable(
  "inspections",
  `"propertyId" uuid,
   "unitId" uuid,
   "tenancyId" uuid,
   "kind" text not null check ("kind" in ('check_in', 'check_out')),
   "date" date not null,
   "buildingName" text not null,
   "address" text,
   "unitLabel" text not null,
   "tenantNames" jsonb not null,
   "rooms" jsonb not null,
   "keys" text,
   "electricityMeter" text,
   "gasMeter" text,
   "waterMeter" text,
   "otherMeters" text,
   "tenantComments" text,
   "checkIn" jsonb,
   "contentDigest" text not null,
   "landlordSig" uuid,
   "landlordSigning" jsonb,
   "tenantSig" uuid,
   "tenantSigning" jsonb,
   "lockedAt" timestamptz,
   "keeperIds" jsonb not null,
   check (("lockedAt" is null) = ("landlordSig" is null or "tenantSig" is null))`,
  { propertyId: "properties", unitId: "units", tenancyId: "tenancies" },
);

const problems = recordTable(
  "problems",
  `"propertyId" uuid not null,
   "unitId" uuid not null,
   "tenancyId" uuid,
   "itemId" uuid,
   "inspectionId" uuid,
   "room" text,
   "description" text not null,
   "photoKeys" jsonb not null,
   "reportedBy" uuid not null,
   "reporterName" text not null,
   "status" text not null check ("status" in ('open', 'resolved')),
   "resolvedDate" date check (("resolvedDate" is null) = ("status" = 'open')),
   "resolution" text,
   "serviceRecordId" uuid`,
  {
    propertyId: "properties",
    unitId: "units",
    tenancyId: "tenancies",
    itemId: "items",
    inspectionId: "inspections",
    serviceRecordId: "serviceRecords",
  },
);

export const up = (knex) => knex.raw(tenancies + memberships + inspections + problems);

export const down = (knex) =>
  knex.raw(`
    delete from "memberships" where "role" = 'tenant';
    alter table "memberships" drop "endedAt", drop "tenancyId", drop "readOnly";
    drop table "problems", "inspections", "tenancies"`);
