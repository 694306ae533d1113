const ADD_COLUMNS = `
  alter table "jobs"
    add "technicianName" text,
    add "invoicedPhotoCount" integer,
    add "formerPricings" jsonb not null default '[]';
  alter table "jobSignatures" add "date" date, add "work" jsonb, add "invoiceTerms" text;
  alter table "reports" add "work" jsonb;
  alter table "media" add "isBlank" boolean;`;

const FILL_JOBS = `
  update "jobs" job set
    "technicianName" = coalesce(
      (select "displayName" from "users" where "id" = job."technicianId"),
      (select "content" ->> 'technicianName' from "invoices" where "id" = job."invoiceId")),
    "invoicedPhotoCount" =
      (select jsonb_array_length("content" -> 'photoKeys') from "invoices" where "id" = job."invoiceId")
  where "startedAt" is not null;`;

/** A signature keeps the date that its mailed report printed, or else takes its technician's. */
const FILL_SIGNING_DATES = `
  create temporary table "jobZones" as
    select job."id", coalesce(zone."name", 'UTC') as "timeZone"
    from "jobs" job
      left join "reports" report on report."jobId" = job."id"
      left join "users" technician on technician."id" = job."technicianId"
      left join pg_timezone_names zone
        on zone."name" = coalesce(report."timeZone", technician."timeZone");
  update "jobSignatures" set "date" = ("createdAt" at time zone "timeZone")::date
    from "jobZones" where "jobZones"."id" = "jobId";
  update "invoices" set "content" = jsonb_set("content", '{signature,date}', to_jsonb(
      (("content" #>> '{signature,signedAt}')::timestamptz at time zone "timeZone")::date))
    from "jobZones" where "jobZones"."id" = "jobId";
  drop table "jobZones";`;

const SELECT_INVOICED_EQUIPMENT = `
  select jsonb_agg(jsonb_build_object(
    'itemId', piece -> 'itemId', 'name', piece -> 'name', 'summary', piece -> 'summary',
    'taskTitles', jsonb_path_query_array(piece, '$.tasksDone[*].title')))
  from "invoices", jsonb_array_elements("content" -> 'equipment') piece
  where "invoices"."id" = job."invoiceId"`;

const SELECT_CURRENT_EQUIPMENT = `
  select jsonb_agg(jsonb_build_object(
    'itemId', item."id", 'name', item."name", 'summary', work."summary",
    'taskTitles', array(select "title" from "tasks"
      where "itemId" = item."id" and work."taskIds" @> to_jsonb("tasks"."id"))))
  from "items" item
    left join "jobWork" work on work."itemId" = item."id" and work."jobId" = job."id"
  where item."id" in (select jsonb_array_elements_text(job."itemIds")::uuid)`;

/** What was signed or sent was not kept until now, so changes count from each job as it stands. */
const FILL_WORK_SNAPSHOTS = `
  create temporary table "snapshots" as
    select job."id", firm."invoiceTerms", jsonb_build_object(
      'problem', job."problem",
      'equipment', coalesce((${SELECT_INVOICED_EQUIPMENT}), (${SELECT_CURRENT_EQUIPMENT}), '[]'),
      'noteDigests', array(
        select left(encode(sha256(convert_to(paragraph, 'UTF8')), 'hex'), 16)
        from regexp_split_to_table(job."notes", '\\n+') paragraph where paragraph <> ''),
      'photoKeys', job."photoKeys") as "work"
    from "jobs" job join "businesses" firm on firm."id" = job."businessId"
    where job."signatureKey" is not null;
  update "jobSignatures" set "work" = snapshot."work", "invoiceTerms" = snapshot."invoiceTerms"
    from "snapshots" snapshot join "jobs" job using ("id")
    where snapshot."id" = "jobId" and job."signatureKey" = "jobSignatures"."signatureKey";
  update "reports" set "work" = snapshot."work"
    from "snapshots" snapshot where snapshot."id" = "jobId" and "sentAt" is not null;
  drop table "snapshots";`;

export const up = (knex) =>
  knex.raw(ADD_COLUMNS + FILL_JOBS + FILL_SIGNING_DATES + FILL_WORK_SNAPSHOTS);

export const down = (knex) =>
  knex.raw(`
    alter table "jobs" drop "technicianName", drop "invoicedPhotoCount", drop "formerPricings";
    alter table "jobSignatures" drop "date", drop "work", drop "invoiceTerms";
    alter table "reports" drop "work";
    alter table "media" drop "isBlank";`);
