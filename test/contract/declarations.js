// Reads the entities' declarations, without the production code that applies them.
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { listRows } from "./filledRecords.js";

export const pickFields = (row, names) =>
  Object.fromEntries(names.map((name) => [name, row[name]]));

/** Returns the fields of `table` that go to `destination`. Without `extras`, every extra goes. */
export const listDeclaredFields = (table, destination, extras) => {
  const { fields, policies } = ENTITIES[table];
  const isDeclared = ({ readers = [], copies = [], extra }) =>
    [...readers, ...copies].includes(destination) && (!extra || !extras || extras.includes(extra));
  return policies[destination]
    ? Object.keys(fields).filter((name) => isDeclared(fields[name]))
    : [];
};

/** Returns the rows of `table` in `records` that go to `destination`. */
export const listDeclaredRows = (records, table, destination, extras) =>
  (records[table] ?? []).filter((row) =>
    ENTITIES[table].policies[destination]?.filter(row, { extras }),
  );

/** Returns the `disclosures` input that shows every typed text and photo of `records`. */
export const consentToAll = (records, recipient) =>
  listRows(records).flatMap(({ table, row }) =>
    ENTITIES[table].disclosureFields.map((field) => ({
      id: row.id,
      field,
      recipient,
      shown: true,
    })),
  );

/** Returns the fields that go to `destination`, each as "table.field". */
export const listDeclaredPaths = (destination, extras) =>
  listTables().flatMap((table) =>
    listDeclaredFields(table, destination, extras).map((name) => `${table}.${name}`),
  );
