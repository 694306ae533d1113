import { invalid } from "@tendbook/domain/errors/refusal.js";
import {
  checked,
  fitted,
  lineOf,
  textOf,
  yesOrNo,
} from "@tendbook/domain/features/imports/cells.js";
import { MAX_ROWS } from "@tendbook/domain/features/imports/limits.js";
import { createProblem } from "@tendbook/domain/features/imports/readSheet.js";
import { MAX_FILE_BYTES } from "@tendbook/domain/features/media/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { groupBy } from "@tendbook/domain/utils/lists.js";
import { checkUnpackedSize, refuseAsDamaged } from "./archive.js";
import { tabulate } from "./tabulate.js";

// Homebox's collection export has one JSON file for each database table, and `attachments/<id>`.
// Items and locations are both entities.

const SCHEMA_VERSION = 1;
const ENTITIES_FILE = "entities.json";
const TABLES = [
  ...["manifest", "entities", "entity_types", "entity_fields"],
  ...["maintenance_entries", "attachments", "tags", "tag_entities"],
];
const MAX_NESTING = 50;

/** An attachment of this type has no file, and its `path` is a URL. */
const LINK_MIME = "link/url";

const ENTRY_RULES = ENTITIES.serviceRecords.inputSchema.shape;
const ROOM_RULE = ENTITIES.items.inputSchema.shape.room;
const DOCUMENT_RULES = ENTITIES.documents.inputSchema.shape;

/** Older uploads have no type of their own, and are checked when they are stored. */
const KEPT_MIME = /^(application\/(pdf|octet-stream)|image\/(?!svg))/;

/** Returns the folder of the archive that holds a Homebox export, or undefined if none does. */
export const findHomeboxRoot = ({ names }) =>
  names.find((name) => name.split("/").at(-1) === ENTITIES_FILE)?.slice(0, -ENTITIES_FILE.length);

/**
 * A date is midnight in UTC, which PostgreSQL exports in the server's time zone. A missing one is
 * null or the year 1.
 */
const toDate = (time) =>
  checked(ENTRY_RULES.date, time && new Date(time).toJSON()?.slice(0, 10)).value;

/** SQLite exports a boolean as a number or as text. */
const toBoolean = (value) => yesOrNo(value).value ?? false;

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

const FIELD_READERS = { text: textOf, number: textOf, boolean: toBoolean, time: toDate };

const describeField = (field) =>
  `${field.name}: ${FIELD_READERS[field.type]?.(field[`${field.type}_value`]) ?? ""}`;

const isLink = ({ mime_type: mime }) => mime === LINK_MIME;

const toRecord = (item, { room, parentItem, tags, fields, links }) => ({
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
  "Lifetime warranty": toBoolean(item.lifetime_warranty),
  "Warranty expires": toDate(item.warranty_expires),
  "Warranty details": item.warranty_details,
  Archived: toBoolean(item.archived),
  Insured: toBoolean(item.insured),
  "Sold date": toDate(item.sold_date),
  "Sale details": [item.sold_to, item.sold_price, item.sold_notes].filter(Boolean).join(", "),
  Description: item.description,
  Notes: item.notes,
  Details: fields.map(describeField).join("\n"),
  Links: links.map(({ path }) => path).join("\n"),
  "Belongs with": parentItem?.name,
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

/** A path as in Homebox's CSV export, less its outer locations if it is too long for a room. */
const joinLocationNames = (names) => {
  const path = names.join(" / ");
  const isTooLong = names.length > 1 && checked(ROOM_RULE, path).error;
  return isTooLong ? joinLocationNames(names.slice(1)) : path;
};

const convertTables = (tables, archive, root) => {
  const getEntities = indexRows(tables.entities, "id");
  const getTypes = indexRows(tables.entity_types, "id");
  const getFields = indexRows(tables.entity_fields, "entity_fields");
  const getEntries = indexRows(tables.maintenance_entries, "entity_id");
  const getAttachments = indexRows(tables.attachments, "entity_attachments");
  const getTagLinks = indexRows(tables.tag_entities, "entity_id");
  const getTags = indexRows(tables.tags, "id");

  const isLocation = (entity) => toBoolean(getTypes(entity.entity_type_entities)[0]?.is_location);
  const listLocationNames = (entity, depth = 0) => {
    const [parent] = getEntities(entity.entity_location_entities ?? entity.entity_children);
    if (!parent || depth > MAX_NESTING) return [];
    return [...listLocationNames(parent, depth + 1), ...(isLocation(parent) ? [parent.name] : [])];
  };
  const describeItem = (item) => ({
    room: joinLocationNames(listLocationNames(item)),
    parentItem: getEntities(item.entity_children).find((parent) => !isLocation(parent)),
    links: getAttachments(item.id).filter(isLink),
    tags: getTagLinks(item.id).flatMap((link) => getTags(link.tag_id)),
    fields: getFields(item.id),
  });

  const items = tables.entities.filter((entity) => !isLocation(entity));
  if (items.length > MAX_ROWS) throw invalid(`import_too_many_rows:${MAX_ROWS}`);
  const source = tabulate(items.map((item) => toRecord(item, describeItem(item))));
  const hasParts = ({ id }) => getEntries(id).length + getAttachments(id).length > 0;
  const locations = tables.entities.filter((entity) => isLocation(entity) && hasParts(entity));
  const value = locations.map(({ name }) => name).join(", ");
  const problems = value ? [createProblem("import_location_parts", { value })] : [];
  for (const row of source.rows.slice(1)) {
    const { id } = items[row.number - 1];
    const keepPart = ({ part, code, name: value }) => {
      if (code) problems.push(createProblem(code, { row: row.number, value, outcome: "dropped" }));
      return part ?? [];
    };
    row.parts = {
      serviceRecords: getEntries(id).map(toEntry).flatMap(keepPart),
      documents: getAttachments(id)
        .filter((attachment) => !isLink(attachment))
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
