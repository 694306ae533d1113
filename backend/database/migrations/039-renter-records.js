import { scheduleFeedRebuild } from "../../sync/rebuildFeeds.js";

const inspections = `
  alter table "inspections"
    add "recordedBy" text not null default 'landlord',
    add "equipment" jsonb not null default '[]',
    add "tenantPhotos" jsonb not null default '[]',
    add "repairRequests" jsonb not null default '[]',
    add "unsignedParty" text,
    add "mailing" jsonb,
    alter "unitLabel" drop not null,
    drop constraint "inspections_check",
    add constraint "inspections_check" check (
      ("lockedAt" is null) = (("landlordSig" is null or "tenantSig" is null) and "unsignedParty" is null)
    );`;

const problems = `
  alter table "problems" add "sendings" jsonb not null default '[]', alter "unitId" drop not null;`;

export const up = async (knex) => {
  await knex.raw(inspections + problems);
  await scheduleFeedRebuild(knex);
};

export const down = (knex) =>
  knex.raw(`
    alter table "problems" drop "sendings";
    alter table "inspections"
      drop constraint "inspections_check",
      drop "recordedBy", drop "equipment", drop "tenantPhotos", drop "repairRequests",
      drop "unsignedParty", drop "mailing",
      add constraint "inspections_check"
        check (("lockedAt" is null) = ("landlordSig" is null or "tenantSig" is null)) not valid;`);
