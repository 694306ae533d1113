import { visibleTo } from "@tendbook/domain/access/visibility.js";
import { nameForType } from "@tendbook/domain/features/media/files.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";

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

/** The path segments from the outermost ancestor that `viewer` may see down to `row`. */
const getPathSegments = async ({ db, viewer }, table, row) => {
  const parents = Object.entries(ENTITIES[table].parents);
  const [field, parentTable] = parents.findLast(([name]) => row[name]) ?? [];
  const parent =
    field && (await visibleTo(db, viewer, parentTable, await db.get(parentTable, row[field])));
  const parentSegments = parent ? await getPathSegments({ db, viewer }, parentTable, parent) : [];
  return [...parentSegments, ...(ENTITIES[table].getExportPath?.(row) ?? [])];
};

/** Gives each file and each printed PDF of one export a path of its own. */
export const createFileNamer = () => {
  const takenPaths = new Set();
  const claimPath = (segments, extension) => {
    const stem = segments.map(safeName).join("/");
    let path = stem + extension;
    for (let copy = 2; takenPaths.has(path.toLowerCase()); copy += 1) {
      path = `${stem} (${copy})${extension}`;
    }
    takenPaths.add(path.toLowerCase());
    return path;
  };

  return {
    claimPdfPath: (segments) => claimPath(segments, ".pdf"),
    /** Resolves to a path like `files/Home/Boiler/Manual.pdf`. */
    claimFilePath: async (ctx, table, { row, file }) => {
      const segments = await getPathSegments(ctx, table, row);
      // A document's last segment is its file name. Any other row's is a directory.
      const name = nameForType(table === "documents" ? segments.pop() : file.name, file.mime);
      const dot = name.lastIndexOf(".");
      return claimPath(["files", ...segments, name.slice(0, dot)], name.slice(dot));
    },
  };
};
