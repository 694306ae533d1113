import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { holdsFiles, listFiles, mapRowFiles } from "@tendbook/domain/schema/files.js";
import { ENTITIES, listTables } from "@tendbook/domain/schema/registry.js";
import { createEntry } from "./entries.js";

const findFileHolder = (view, key) =>
  listTables()
    .filter(holdsFiles)
    .flatMap((table) => view.find(table).map((row) => ({ table, row })))
    .find(({ table, row }) => listFiles(table, row).includes(key));

const accepts = (name, input) => COMMANDS.get(name).input.safeParse(input).success;

/** By convention, a list of photos grows through `add…Photo`, and `edit…` sets a single file. */
export const findAttachCommand = (table, field) => {
  const isList = Array.isArray(ENTITIES[table].fields[field].default);
  const [pattern, keyField] = isList ? [/^add\w+Photo$/, "mediaKey"] : [/^edit/, field];
  const name = [...COMMANDS.keys()].find(
    (candidate) => pattern.test(candidate) && COMMANDS.get(candidate).table === table,
  );
  return name && { name, keyField };
};

/**
 * Splits a waiting `entry` into `[itself without file, an entry that attaches file afterwards]`.
 * Returns null if it has no meaning without the file, like a document or a signature.
 */
export const detachFile = (view, entry, file) => {
  const { table, row } = findFileHolder(view, file.key) ?? {};
  const holdsFile = (name) => listFiles(table, { [name]: entry.input[name] }).includes(file.key);
  const field = table && ENTITIES[table].fileFields.find(holdsFile);
  const { name, keyField } = (field && findAttachCommand(table, field)) ?? {};
  if (!name) return null;

  const input = mapRowFiles(table, entry.input, (key) => (key === file.key ? null : key));
  // Null would remove the file that the row has now.
  input[field] ??= undefined;
  const attachInput = { id: row.id, [keyField]: file.key, disclosures: entry.input.disclosures };
  if (!accepts(entry.name, input) || !accepts(name, attachInput)) return null;

  const request = { name, input: COMMANDS.get(name).input.parse(attachInput), files: [file] };
  return [
    { ...entry, input, files: entry.files.filter(({ key }) => key !== file.key) },
    {
      ...entry,
      ...createEntry(request, entry.editedAt),
      order: entry.order + 0.5,
      requires: [entry.id],
    },
  ];
};
