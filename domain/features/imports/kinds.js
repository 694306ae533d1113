import { anyText, wordList } from "./cells.js";
import { customers } from "./customers.js";
import { equipment } from "./equipment.js";

const COMMON_TITLES = {
  notes: `notes, note, description, comments, comment, remarks, details, asset notes, notizen,
    bemerkung, bemerkungen, beschreibung, remarques, commentaires, notas, observaciones,
    descripción, ملاحظات, الوصف`,
  reference: "import ref, asset tag, id, uuid, asset id, customer id, customer number",
  deletedAt: "deleted at",
};

const complete = ({ titles, lesserNames, readers, ...kind }) => ({
  ...kind,
  lesserNames: wordList(lesserNames),
  readers: { ...readers, notes: () => ({}), reference: anyText, deletedAt: anyText },
  titles: new Map(
    Object.entries({ ...titles, ...COMMON_TITLES }).flatMap(([field, words]) =>
      wordList(words).map((word, rank) => [word, { field, rank }]),
    ),
  ),
});

/**
 * What a sheet can list. Each kind declares:
 *
 * - `table`, `commands` and the `place` that its records go into.
 * - `part`: the child records that come along, listed on a record under their table's name.
 * - `titles` and `readers` for each field, and the `lesserNames` that may stand in for a name.
 * - `toRecord(row, context)`, which gives null for a row to leave out.
 * - `sameKey(record)`, optionally: rows that share one are a single record with several parts.
 * - `likenesses(record)`: the traits by which a saved record is known again.
 */
export const KINDS = { equipment: complete(equipment), customers: complete(customers) };
