const ALTER_TABLES = `
  alter table "deliveries" add "filingIds" jsonb;
  alter table "invoices" add "mailedAt" timestamptz, add "voidNoticeId" uuid;
  alter table "reports" add "contentDigest" text, drop "timeZone";`;

/** A delivery shows that an invoice was sent even if a later sending of it failed. */
const FILL_COLUMNS = `
  update "invoices" invoice set "mailedAt" = coalesce(report."sentAt", report."createdAt")
  from "reports" report
  where report."invoiceId" = invoice."id" and (report."sentAt" is not null or exists
    (select from "deliveries" where "jobId" = invoice."jobId" and "edition" = invoice."number"));
  update "reports" set "contentDigest" = job."signedDigest" from "jobs" job where job."id" = "jobId";`;

const CONVERT_QUEUED_REPORTS = `
  with "queued" as (
    insert into "mails"
      ("id", "scope", "createdAt", "kind", "jobId", "sequence", "to", "status", "params", "language")
    select gen_random_uuid(), "scope", "createdAt", 'report', "jobId", 1, "email", 'queued',
      jsonb_build_object('attempt', "attempt"), "language"
    from "reports" where "status" = 'queued'
    returning "id", "createdAt")
  insert into "errands" ("id", "event", "payload", "heardBy", "attempts", "runAt")
  select gen_random_uuid(), 'mailQueued', jsonb_build_object('mailId', "id"), '[]', 0, "createdAt"
  from "queued";
  delete from "errands" where "event" = 'reportQueued';`;

// A table with deferred checks pending cannot be altered by a later migration of this transaction.
const RUN_DEFERRED_CHECKS = `set constraints all immediate; set constraints all deferred;`;

export const up = (knex) =>
  knex.raw(
    [
      RUN_DEFERRED_CHECKS,
      ALTER_TABLES,
      FILL_COLUMNS,
      CONVERT_QUEUED_REPORTS,
      RUN_DEFERRED_CHECKS,
    ].join(""),
  );

export const down = (knex) =>
  knex.raw(`
    alter table "deliveries" drop "filingIds";
    alter table "invoices" drop "mailedAt", drop "voidNoticeId";
    alter table "reports" drop "contentDigest", add "timeZone" text;
    insert into "errands" ("id", "event", "payload", "heardBy", "attempts", "runAt")
    select gen_random_uuid(), 'reportQueued',
      jsonb_build_object('jobId', "jobId", 'attempt', "attempt"), '[]', 0, "createdAt"
    from "reports" where "status" = 'queued';`);
