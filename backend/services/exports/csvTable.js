import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { AMOUNT_COLUMNS } from "@tendbook/domain/features/billing/invoiceColumns.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";

/** The name column that follows each foreign key, so that a CSV is readable without the others. */
const NAME_COLUMNS = {
  propertyId: { column: "propertyName", table: "properties", field: "name" },
  unitId: { column: "unitLabel", table: "units", field: "label" },
  itemId: { column: "itemName", table: "items", field: "name" },
  customerId: { column: "customerName", table: "customers", field: "name" },
};

/** By table, column → function of a row, for values that would otherwise be inside a JSON cell. */
const COMPUTED_COLUMNS = { invoices: AMOUNT_COLUMNS };

const addNameColumn = async ({ db, viewer }, rows, foreignKey) => {
  const { column, table, field } = NAME_COLUMNS[foreignKey];
  await db.prefetch(
    table,
    rows.map((row) => row[foreignKey]),
  );
  for (const row of rows) {
    const target = await visibleTo(db, viewer, table, await db.get(table, row[foreignKey]));
    row[column] ??= target?.[field];
  }
};

/** Converts one page of `exportPages` to the `{ columns, rows }` of its CSV. */
export const toCsvTable = async ({ ctx, table, rows }) => {
  const fields = ["id", ...Object.keys(ENTITIES[table].fields)].filter(
    (name) => name !== "consents",
  );
  const columns = fields.flatMap((field) => [field, NAME_COLUMNS[field]?.column]).filter(Boolean);
  const csvRows = rows.map((row) => ({ ...row }));
  for (const foreignKey of fields.filter((field) => field in NAME_COLUMNS)) {
    await addNameColumn(ctx, csvRows, foreignKey);
  }
  for (const [column, getCell] of Object.entries(COMPUTED_COLUMNS[table] ?? {})) {
    columns.push(column);
    for (const row of csvRows) row[column] = getCell(row);
  }
  return { columns: unique(columns), rows: csvRows };
};
