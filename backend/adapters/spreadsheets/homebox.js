import { invalid } from "@tendbook/domain/errors/refusal.js";
import { checked, fitted, lineOf, textOf } from "@tendbook/domain/features/imports/cells.js";
import { MAX_ROWS } from "@tendbook/domain/features/imports/limits.js";
import { createProblem } from "@tendbook/domain/features/imports/readSheet.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { checkUnpackedSize, refuseAsDamaged } from "./archive.js";
import { tabulate } from "./tabulate.js";

// Homebox's collection export has one JSON file for each database table, and `attachments/<id>`.
// Items and locations are both entities. SQLite writes a boolean as 0 or 1.

const SCHEMA_VERSION = 1;
const ENTITIES_FILE = "entities.json";
const TABLES = [
  ...["manifest", "entities", "entity_types", "entity_fields"],
  ...["maintenance_entries", "attachments", "tags", "tag_entities"],
];
const MAX_NESTING = 50;

const ENTRY_RULES = ENTITIES.serviceRecords.inputSchema.shape;
const DOCUMENT_RULES = ENTITIES.documents.inputSchema.shape;

/** Older uploads have no type of their own, and are checked when they are stored. */
const KEPT_MIME = /^(application\/(pdf|octet-stream)|image\/(?!svg))/;

/** Returns the folder of the archive that holds a Homebox export, or undefined if none does. */
export const findHomeboxRoot = ({ names }) =>
  names.find((name) => name.split("/").at(-1) === ENTITIES_FILE)?.slice(0, -ENTITIES_FILE.length);

/** Homebox writes a missing date as the year 1. */
const toDate = (time) => checked(ENTRY_RULES.date, time?.slice(0, 10)).value;

const indexRows = (rows, column) => {
  const groups = groupBy(rows, (row) => row[column]);
  return (key) => groups.get(key) ?? [];
};

const readTables = async (archive, root) => {
  const getPath = (table) => `${root}${table}.json`;
  checkUnpackedSize(archive, TABLES.map(getPath));
  const tables = {};
  for (const table of TABLES) {
    const isPresent = archive.getSize(getPath(table)) > 0;
    tables[table] = (isPresent && JSON.parse(await archive.read(getPath(table)))) || [];
  }
  if (tables.manifest.schemaVersion !== SCHEMA_VERSION) throw invalid("import_homebox_version");
  return tables;
};

const getFieldValue = (field) =>
  field.type === "time" ? toDate(field.time_value) : textOf(field[`${field.type}_value`]);

const toRecord = (item, { room, tags, fields }) => ({
  ID: item.id,
  Name: item.name,
  Room: room,
  Manufacturer: item.manufacturer,
  "Model number": item.model_number,
  "Serial number": item.serial_number,
  Quantity: item.quantity,
  "Purchase date": toDate(item.purchase_date),
  "Purchase price each": item.purchase_price,
  "Purchased from": item.purchase_from,
  "Lifetime warranty": Boolean(item.lifetime_warranty),
  "Warranty expires": toDate(item.warranty_expires),
  "Warranty details": item.warranty_details,
  Archived: Boolean(item.archived),
  "Sold date": toDate(item.sold_date),
  "Sale details": [item.sold_to, item.sold_price, item.sold_notes].filter(Boolean).join(", "),
  Description: item.description,
  Notes: item.notes,
  Details: fields.map((field) => `${field.name}: ${getFieldValue(field) ?? ""}`).join("\n"),
  "Homebox asset": item.asset_id,
  Tags: tags.map(({ name }) => name).join(", "),
});

/** Each converter returns a `part` of an item, or the `code` of why there is none. */
const toEntry = ({ name, description, date, cost }) => {
  if (!toDate(date)) return { name, code: "import_not_done" };
  const part = {
    date: toDate(date),
    kind: "maintenance",
    summary: fitted(ENTRY_RULES.summary, lineOf(name)).value,
    notes: fitted(ENTRY_RULES.notes, textOf(description)).value,
    cost: (cost && checked(ENTRY_RULES.cost, cost.toFixed(2)).value) || null,
  };
  return { part };
};

const toDocument = ({ id, type, title, mime_type: mime }, archive, root) => {
  const archivePath = `${root}attachments/${id}`;
  const size = archive.getSize(archivePath);
  const name = fitted(DOCUMENT_RULES.name, lineOf(title) || lineOf(type)).value;
  if (!size || size > MAX_FILE_BYTES || (mime && !KEPT_MIME.test(mime))) {
    return { name, code: "import_attachment_left_out" };
  }
  return { part: { type: checked(DOCUMENT_RULES.type, type).value ?? "other", name, archivePath } };
};

const convertTables = (tables, archive, root) => {
  const getEntities = indexRows(tables.entities, "id");
  const getTypes = indexRows(tables.entity_types, "id");
  const getFields = indexRows(tables.entity_fields, "entity_fields");
  const getEntries = indexRows(tables.maintenance_entries, "entity_id");
  const getAttachments = indexRows(tables.attachments, "entity_attachments");
  const getTagLinks = indexRows(tables.tag_entities, "entity_id");
  const getTags = indexRows(tables.tags, "id");

  const isLocation = (entity) => getTypes(entity.entity_type_entities)[0]?.is_location;
  const findRoom = (entity, depth = 0) => {
    const [parent] = getEntities(entity.entity_location_entities ?? entity.entity_children);
    if (!parent || depth > MAX_NESTING) return undefined;
    return isLocation(parent) ? parent.name : findRoom(parent, depth + 1);
  };
  const describeItem = (item) => ({
    room: findRoom(item),
    tags: getTagLinks(item.id).flatMap((link) => getTags(link.tag_id)),
    fields: getFields(item.id),
  });

  const items = tables.entities.filter((entity) => !isLocation(entity));
  if (items.length > MAX_ROWS) throw invalid(`import_too_many_rows:${MAX_ROWS}`);
  const source = tabulate(items.map((item) => toRecord(item, describeItem(item))));
  const problems = [];
  for (const row of source.rows.slice(1)) {
    const { id } = items[row.number - 1];
    const keepPart = ({ part, code, name: value }) => {
      if (code) problems.push(createProblem(code, { row: row.number, value, outcome: "dropped" }));
      return part ?? [];
    };
    row.parts = {
      serviceRecords: getEntries(id).map(toEntry).flatMap(keepPart),
      documents: getAttachments(id)
        .map((attachment) => toDocument(attachment, archive, root))
        .flatMap(keepPart),
    };
  }
  return { ...source, problems };
};

/** The `rows` of a Homebox export, one for each item, with its history and documents as `parts`. */
export const readHomeboxExport = (archive, root) =>
  readTables(archive, root)
    .then((tables) => convertTables(tables, archive, root))
    .catch(refuseAsDamaged);
