import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { nameForType } from "@tendbook/domain/rules/files.js";
import { TABLES } from "@tendbook/domain/tables/index.js";

// At four bytes a character, this and an extension stay within a disk's 255 bytes.
const MAX_CHARACTERS = 60;

const FORBIDDEN = /[\p{Cc}\\/:*?"<>|]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** One step of a path that unpacks on any system, and never outside its folder. */
const safeName = (text) =>
  [...text.normalize().replace(FORBIDDEN, "_")]
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/^[.\s]+|[.\s]+$/g, "")
    .replace(WINDOWS_DEVICE, "_$&") || "_";

const labelOf = (table, row) =>
  row.name ??
  row.label ??
  [row.date ?? row.createdAt?.slice(0, 10), row.summary ?? row.title ?? table].join(" ");

/** The labels from a row's outermost parent down to itself, as far as the viewer sees them. */
const trailOf = async ({ db, viewer }, table, row) => {
  const parents = Object.entries(TABLES[table].parents ?? {});
  const [field, above] = parents.findLast(([name]) => row[name]) ?? [];
  const parent = field && (await visibleTo(db, viewer, above, await db.get(above, row[field])));
  const trail = parent ? await trailOf({ db, viewer }, above, parent) : [];
  return [...trail, labelOf(table, row)];
};

/** Makes a function that gives each file a path of its own, like `files/Home/Boiler/Manual.pdf`. */
export const createFileNamer = () => {
  const taken = new Set();
  const claim = (stem, extension) => {
    let name = stem + extension;
    for (let copy = 2; taken.has(name.toLowerCase()); copy += 1) {
      name = `${stem} (${copy})${extension}`;
    }
    taken.add(name.toLowerCase());
    return name;
  };

  return async (ctx, table, { row, file }) => {
    const trail = await trailOf(ctx, table, row);
    // A document is its file. Any other record is a folder for those that it holds.
    const name = nameForType(table === "documents" ? trail.pop() : file.name, file.mime);
    const dot = name.lastIndexOf(".");
    const steps = ["files", ...trail, name.slice(0, dot)];
    return claim(steps.map(safeName).join("/"), name.slice(dot));
  };
};
