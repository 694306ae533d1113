import { connect } from "@tendbook/backend/database/connection.js";

/** Returns every row of every table that PostgreSQL has, by table, in PostgreSQL's own JSON. */
export const dumpDatabase = async ({ database, parts }) => {
  const knex = connect(database.url, parts.logger);
  try {
    const rowsByTable = {};
    for (const table of await knex("pg_tables")
      .where({ schemaname: "public" })
      .pluck("tablename")) {
      const { rows } = await knex.raw("select row_to_json(source) as json from ?? as source", [
        table,
      ]);
      rowsByTable[table] = rows.map(({ json }) => json);
    }
    return rowsByTable;
  } finally {
    await knex.destroy();
  }
};
