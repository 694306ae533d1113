const TABLES = ["trashedRecords", "serviceRecords", "tasks", "documents"];

const addPropertyParent = (table) => `
  alter table "${table}"
    alter "itemId" drop not null,
    add "propertyId" uuid references "properties" deferrable initially deferred,
    add constraint "${table}_parent_check" check (("itemId" is null) <> ("propertyId" is null));
  create index on "${table}" ("propertyId") where "propertyId" is not null;`;

// Deferred checks from an earlier migration of the same transaction would block "alter table".
const RUN_DEFERRED_CHECKS = "set constraints all immediate; set constraints all deferred;";

export const up = (knex) =>
  knex.raw(`
    ${RUN_DEFERRED_CHECKS}
    ${TABLES.map(addPropertyParent).join("")}
    alter table "documents"
      add "date" date,
      add "seller" text,
      add "amount" numeric(14, 2) check ("amount" >= 0),
      add "currency" char(3),
      drop constraint "documents_type_check",
      add constraint "documents_type_check" check
        ("type" in ('manual', 'receipt', 'warranty', 'photo', 'report', 'contract', 'other'));
    alter table "tasks"
      add "assigneeId" uuid,
      drop constraint "tasks_check",
      add constraint "tasks_check" check ("intervalDays" is null or "intervalMonths" is null);
    create index on "tasks" ("assigneeId") where "assigneeId" is not null;
    alter table "serviceRecords" add "doneBy" text, add "billKey" uuid;
    alter table "handovers" add "documentIds" jsonb not null default '[]';`);

const dropPropertyParent = (table) =>
  `alter table "${table}" drop "propertyId", alter "itemId" set not null;`;

// This fails, and so deletes nothing, while a record exists that the older tables cannot hold.
export const down = (knex) =>
  knex.raw(`
    ${RUN_DEFERRED_CHECKS}
    alter table "handovers" drop "documentIds";
    alter table "serviceRecords" drop "doneBy", drop "billKey";
    alter table "tasks"
      drop "assigneeId",
      drop constraint "tasks_check",
      add constraint "tasks_check" check (("intervalMonths" is null) <> ("intervalDays" is null));
    alter table "documents"
      drop "date", drop "seller", drop "amount", drop "currency",
      drop constraint "documents_type_check",
      add constraint "documents_type_check" check
        ("type" in ('manual', 'receipt', 'warranty', 'photo'));
    ${TABLES.map(dropPropertyParent).join("")}`);
