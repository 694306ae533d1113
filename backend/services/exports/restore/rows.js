import { id } from "@tendbook/domain/schema/fieldRules.js";
import { mapRowFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { z } from "zod";
import { checked } from "./json.js";
import { damaged } from "./zipReader.js";

export const RESTORED_TABLES = listTables(({ policies }) => policies.restore);

const buildRowSchema = ({ fields, policies, isValid = () => true }) => {
  const rules = policies.restore.fieldNames.map((name) => {
    const { rule, default: defaultValue } = fields[name];
    // An export from before a field existed lacks it.
    return [name, defaultValue === undefined ? rule : rule.default(defaultValue)];
  });
  return z.object({ id, ...Object.fromEntries(rules) }).refine(isValid);
};

const ROW_SCHEMAS = Object.fromEntries(
  RESTORED_TABLES.map((table) => [table, buildRowSchema(ENTITIES[table])]),
);

/** Validates one exported row, and replaces its media keys. */
export const parseExportedRow = (table, exportedRow, mapKey) =>
  mapRowFiles(table, checked(ROW_SCHEMAS[table], exportedRow), mapKey);

/** Returns the field through which `row` belongs to a workspace, or nothing for a workspace's own row. */
export const getOwningField = (table, row) => {
  const { references } = ENTITIES[table];
  return Object.keys(references).find(
    (field) => row[field] && RESTORED_TABLES.includes(references[field]),
  );
};

/** Checks that each row that an entry's row needs is in the same workspace. */
export const checkReferences = (workspaceIds, table, { workspaceId, row }) => {
  const { parents, policies } = ENTITIES[table];
  for (const [field, target] of Object.entries({ ...parents, ...policies.restore.requires })) {
    if (row[field] && workspaceIds[target]?.get(row[field]) !== workspaceId) throw damaged();
  }
};
