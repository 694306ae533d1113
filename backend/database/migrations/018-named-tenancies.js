// At a change of tenants, a unit may have two open tenancies.
const COLUMNS = `
  alter table "tenancies" add "name" text, drop constraint "tenancies_unitId_excl";
  alter table "inspections"
    add "commentsDevice" text check ("commentsDevice" in ('landlord', 'tenant')),
    add "supersededSignature" jsonb,
    add "unsignedChanges" jsonb;
  alter table "problems"
    add "cost" numeric(14, 2) check ("cost" >= 0),
    add "currency" char(3),
    add "provider" text,
    add "notes" text,
    add "earlierRepairs" jsonb not null default '[]';`;

// Each check-in without a tenancy starts one, which takes the check-outs up to the first signed
// one. It has no members, so nobody gains access. It stays open only if nothing came after it.
const CREATE_TENANCIES = `
  create temporary table "unassigned" as
    select *, count(*) filter (where "startsTurn")
      over (partition by "unitId" order by "createdAt", "id") as "turn"
    from (
      select *, "kind" = 'check_in' or lag("kind" = 'check_out' and "lockedAt" is not null)
        over (partition by "unitId" order by "createdAt", "id") as "startsTurn"
      from "inspections" where "tenancyId" is null and "unitId" is not null
    ) as marked;

  create temporary table "turns" as
    select gen_random_uuid() as "id", "unitId", "turn",
      min("createdAt") as "createdAt", min("date") as "startDate", max("date") as "lastDate",
      left(min("tenantSigning" ->> 'name'), 80) as "name",
      bool_or("kind" = 'check_out') as "hasCheckOut"
    from "unassigned" group by "unitId", "turn";

  insert into "tenancies"
    ("id", "scope", "createdAt", "propertyId", "unitId", "name", "startDate", "endDate")
  select turn."id", unit."scope", turn."createdAt", unit."propertyId", unit."id", turn."name",
    turn."startDate",
    case when turn."hasCheckOut"
      or exists (select from "turns" where "unitId" = unit."id" and "turn" > turn."turn")
      or exists (
        select from "tenancies"
        where "unitId" = unit."id" and ("endDate" is null or "createdAt" > turn."createdAt")
      )
    then turn."lastDate" end
  from "turns" as turn join "units" as unit on unit."id" = turn."unitId";

  update "inspections" set "tenancyId" = "turns"."id"
  from "unassigned" join "turns" using ("unitId", "turn")
  where "inspections"."id" = "unassigned"."id";

  drop table "unassigned", "turns";`;

// Who typed a comment was not recorded, so it is the tenant's wherever a tenant could have.
const ATTRIBUTE_COMMENTS = `
  update "inspections" set "commentsDevice" = 'tenant'
  where "lockedAt" is null and "tenantComments" is not null and exists (
    select from "memberships" where "tenancyId" = "inspections"."tenancyId" and "userId" is not null
  );`;

// Later migrations share this transaction, and cannot alter a table that has deferred checks.
const CHECK_CONSTRAINTS = `set constraints all immediate; set constraints all deferred;`;

export const up = (knex) =>
  knex.raw(COLUMNS + CREATE_TENANCIES + ATTRIBUTE_COMMENTS + CHECK_CONSTRAINTS);

export const down = (knex) =>
  knex.raw(`
    alter table "problems" drop "cost", drop "currency", drop "provider", drop "notes",
      drop "earlierRepairs";
    alter table "inspections"
      drop "commentsDevice", drop "supersededSignature", drop "unsignedChanges";
    update "tenancies" set "endDate" = "startDate"
    where "endDate" is null and not exists (
      select from "memberships" where "tenancyId" = "tenancies"."id" and "status" <> 'removed'
    );
    ${CHECK_CONSTRAINTS}
    alter table "tenancies"
      drop "name",
      add exclude ("unitId" with =) where ("endDate" is null) deferrable initially deferred;`);
