/**
 * SQL for a table of users' records: the columns that all of them have, then `columns`, and an
 * indexed foreign key for each of `references` (field → table). Released migrations call this,
 * so what it returns must never change.
 */
export const recordTable = (name, columns, references = {}) => {
  const foreignKeys = Object.entries(references).map(
    ([field, table]) => `
      alter table "${name}" add foreign key ("${field}") references "${table}"
        deferrable initially deferred;
      create index on "${name}" ("${field}") where "${field}" is not null;`,
  );
  return `
    create table "${name}" (
      "id" uuid primary key,
      "scope" text collate "C" not null,
      "createdAt" timestamptz not null,
      "editedAt" jsonb,
      ${columns}
    );
    create index on "${name}" ("scope", "id");
    ${foreignKeys.join("")}`;
};
