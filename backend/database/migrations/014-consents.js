const TABLES = ["items", "documents", "warranties", "tasks", "serviceRecords", "problems"];

const PAGE_ROWS = 5000;

/** The typed text that each kind of recipient was given until now, by table. */
const FIELDS_BY_DESTINATION = {
  tenant: {
    items: ["name", "room"],
    documents: ["name"],
    tasks: ["title"],
    serviceRecords: ["summary"],
    problems: ["resolution"],
  },
  link: { items: ["name"], warranties: ["provider"], serviceRecords: ["summary"] },
  handover: {
    items: ["name", "room", "notes"],
    documents: ["name"],
    warranties: ["provider"],
    tasks: ["title", "supplies"],
    serviceRecords: ["summary", "provider", "notes"],
  },
};

const CREATE_RECIPIENTS = `
  create temporary table "recipients" as
    select "id" as "rootId", 'tenant' as "recipient" from "items" where "sharedWithTenant"
    union all
    select "id", 'tenant' from "problems" where "tenancyId" is not null
    union all
    select jsonb_array_elements_text("itemIds")::uuid, 'link:' || "id" from "shareLinks"
      where "revokedAt" is null and ("expiresAt" is null or "expiresAt" > now())
    union all
    select jsonb_array_elements_text("itemIds")::uuid, 'handover:' || "id" from "handovers"
      where "status" = 'offered';
  create index on "recipients" ("rootId");`;

/** Consents to the text of `row` that has no digit or at sign. A firm's text waits for an owner. */
const buildConsents = (table, row) => {
  const isSafe = (field) => row[field] && !row.jobId && !/[\p{N}@﹫＠]/u.test(row[field]);
  const buildDecisions = (recipient) => {
    const fields = FIELDS_BY_DESTINATION[recipient.split(":")[0]][table] ?? [];
    return Object.fromEntries(
      fields.filter(isSafe).map((field) => [`${field}:${row[field]}`, true]),
    );
  };
  return Object.fromEntries(
    row.recipients.map((recipient) => [recipient, buildDecisions(recipient)]),
  );
};

const selectSharedRows = async (knex, table, afterId) => {
  const rootColumn = ["items", "problems"].includes(table) ? "id" : "itemId";
  const { rows } = await knex.raw(
    `select shared.*, array_agg("recipient") as "recipients"
     from ?? as shared join "recipients" on "rootId" = shared.??
     where shared."id" > ? group by shared."id" order by shared."id" limit ?`,
    [table, rootColumn, afterId, PAGE_ROWS],
  );
  return rows;
};

const saveDefaultConsents = async (knex, table) => {
  let rows = await selectSharedRows(knex, table, "00000000-0000-0000-0000-000000000000");
  while (rows.length) {
    const values = rows.map((row) => ({ id: row.id, consents: buildConsents(table, row) }));
    await knex.raw(
      `update ?? as shared set "consents" = new."consents"
       from jsonb_to_recordset(?) as new ("id" uuid, "consents" jsonb)
       where shared."id" = new."id"`,
      [table, JSON.stringify(values)],
    );
    rows = await selectSharedRows(knex, table, rows.at(-1).id);
  }
};

export const up = async (knex) => {
  for (const table of TABLES) await knex.raw(`alter table ?? add "consents" jsonb`, [table]);
  await knex.raw(CREATE_RECIPIENTS);
  for (const table of TABLES) await saveDefaultConsents(knex, table);
  await knex.raw(`drop table "recipients"`);
};

export const down = async (knex) => {
  for (const table of TABLES) await knex.raw(`alter table ?? drop "consents"`, [table]);
};
