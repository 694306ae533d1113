import { parsePatterns } from "../columns/patterns.js";
import { customers } from "./customers.js";
import { equipment } from "./equipment.js";
import { history } from "./history.js";
import { priceList } from "./priceList.js";

const defineKind = ({ titles, fallbacks, neutralConcepts, ...kind }) => ({
  repeatableFields: ["notes"],
  ...kind,
  patterns: parsePatterns(titles, neutralConcepts),
  nameFields: fallbacks.at(-1).fields,
  fallbacks: fallbacks.map((fallback) => ({
    ...fallback,
    patterns: parsePatterns({ [fallback.fields[0]]: fallback.titles }, neutralConcepts),
  })),
});

/**
 * What a sheet can list. Each kind declares:
 *
 * - `type`: how its records are saved. See `recordTypes.js`.
 * - `place`: the `table` and the option, `field`, of what its records go into.
 * - `loadPlace(db, placeId)`: what reading needs to know of that place, as further options.
 * - `titles` and `readers` for each field. See `columns/patterns.js` and `cells.js`.
 * - `fallbacks`: each has `fields` of which a sheet should have one, and the `titles` that may
 *   stand in. None is guessed beside one of its `namingFields`. The last is for the record's name.
 * - `toRecord(row, context)`: `{ record }`, or the `{ fault }` that leaves the row out.
 * - `likenesses(record)`: the traits by which a saved record is known again.
 *
 * It may also declare:
 *
 * - `repeatableFields`, which can have several columns.
 * - `hasRoomHeadings`, if a row that has only a name may be a heading.
 * - `flagsBareRows`, if such a row among fuller ones is a problem to check.
 * - `isDoubtfulName(column, columns)`: true if another column may hold the real names.
 * - `listRefutedClaims(claims, columns)`: the winning claims that the rest of the sheet rules out.
 * - `createContext(options)`: state that `toRecord` shares between rows.
 * - `extendColumns(columns)`: the columns with what `toRecord` needs to know of each.
 * - `findSheetProblem(entries, mappedFields)`: the code of a problem of the whole sheet, if any.
 * - `getRepeatKey(entry)`: rows that share one are a single record with several parts.
 * - `correctableTraits`: a row that differs from a saved record in one of these may be that record.
 * - `loadRows(db, placeId)`: the saved records, unless they all name the place in `place.field`.
 */
export const KINDS = {
  equipment: defineKind(equipment),
  history: defineKind(history),
  customers: defineKind(customers),
  prices: defineKind(priceList),
};
