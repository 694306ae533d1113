import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { id } from "@tendbook/domain/schema/fieldRules.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { groupBy, unique } from "@tendbook/domain/utils/lists.js";

/** The inputs are not validated yet, and PostgreSQL rejects a malformed id. */
const listIds = (operations, field) => {
  const values = unique(operations.map(({ input }) => input[field]));
  return values.map((value) => id.safeParse(value).data).filter(Boolean);
};

/** Loads the rows that a batch names in one round trip, where running it would take one each. */
export const prefetchNamedRows = async (prefetch, operations) => {
  const known = operations.filter(({ name }) => COMMANDS.has(name));
  const queries = [];
  for (const [table, group] of groupBy(known, ({ name }) => COMMANDS.get(name).table)) {
    const ids = listIds(group, "id");
    queries.push(prefetch(table, ids), prefetch("tombstones", ids));
    for (const [field, other] of Object.entries(ENTITIES[table].references)) {
      queries.push(prefetch(other, listIds(group, field)));
    }
  }
  await Promise.all(queries);
};
