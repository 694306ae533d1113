import { readdirSync, readFileSync } from "node:fs";
import { COMMANDS } from "@tendbook/domain/commands/run.js";
import { MESSAGES } from "@tendbook/domain/errors/messages.js";
import arabicCatalog from "@tendbook/domain/features/equipment/catalog/names/ar.js";
import englishCatalog from "@tendbook/domain/features/equipment/catalog/names/en.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";

const SOURCE = new URL("../mobile/src/", import.meta.url);

const readAll = (folder, extension) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(new URL(name, folder), "utf8"));

const keysOf = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === "string" ? prefix + name : keysOf(value, `${prefix}${name}.`),
  );

const CATALOG_NAMES = { ar: arabicCatalog, en: englishCatalog };

const keysIn = (language) => {
  const files = readAll(new URL(`locales/${language}/`, SOURCE), ".json");
  const bundles = [CATALOG_NAMES[language], ...files.map((text) => JSON.parse(text))];
  return bundles.flatMap((bundle) => keysOf(bundle));
};

const withoutPlurals = (keys) =>
  unique(keys.map((key) => key.replace(/_(zero|one|two|few|many|other)$/, ""))).sort();

const english = withoutPlurals([...keysIn("en"), ...keysOf(MESSAGES, "errors.")]);
const lacking = (keys) => keys.filter((key) => !english.includes(key));

test("Arabic has every sentence that English has", () =>
  expect(withoutPlurals(keysIn("ar"))).toEqual(english));

test.each(["en", "ar"])("no two %s files word the same key", (language) =>
  expect(keysIn(language).filter((key, index, keys) => keys.indexOf(key) !== index)).toEqual([]),
);

test("the Outbox can name every command", () =>
  expect(lacking([...COMMANDS.keys()].map((name) => `commands.${name}`))).toEqual([]));

test("every key that a screen spells out exists", () => {
  const used = readAll(SOURCE, ".js").flatMap((code) =>
    [...code.matchAll(/\bt\("([\w.]+)"/g)].map(([, key]) => key),
  );
  expect(lacking(used)).toEqual([]);
});

test("every field that needs an owner's consent has a label", () => {
  const keys = Object.entries(ENTITIES).flatMap(([table, { disclosureFields }]) =>
    disclosureFields.map((field) => `disclosure.fields.${table}.${field}`),
  );
  expect(lacking(keys)).toEqual([]);
});
