// Deferred checks of this transaction would block "alter table", here and in a later migration.
const RUN_DEFERRED_CHECKS = "set constraints all immediate; set constraints all deferred;";

const HAS_ONE_PARENT = `("itemId" is null) <> ("propertyId" is null)`;

const replaceParentCheck = (condition) => `
  ${RUN_DEFERRED_CHECKS}
  alter table "trashedRecords"
    drop constraint "trashedRecords_parent_check",
    add constraint "trashedRecords_parent_check" check (${condition});`;

const QUEUE_STORED_BILLS = `
  with "queued" as (
    insert into "fileTexts" ("id", "status", "pages")
    select "id", 'pending', '[]' from "media" where "id" in (select "billKey" from "serviceRecords")
    on conflict do nothing
    returning "id"
  )
  insert into "errands" ("id", "heardBy", "attempts", "queue", "event", "payload", "accountId", "runAt")
  select gen_random_uuid(), '[]', 0, 'texts', 'textPending',
    jsonb_build_object('mediaKey', "id", 'startIndex', 0), "uploaderId", "createdAt"
  from "queued" join "media" using ("id");
  ${RUN_DEFERRED_CHECKS}`;

export const up = (knex) =>
  knex.raw(replaceParentCheck(`${HAS_ONE_PARENT} or "table" = 'papers'`) + QUEUE_STORED_BILLS);

// This fails, and so deletes nothing, while a paper is in the trash.
export const down = (knex) => knex.raw(replaceParentCheck(HAS_ONE_PARENT));
