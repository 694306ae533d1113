import { text as readText } from "node:stream/consumers";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { yieldIfDue } from "../../../utils/timeSlices.js";
import { damaged, unpackEntry } from "./zipReader.js";

const MAX_RECORDS_MB = 100;
const MAX_ROW_CHARACTERS = 1_000_000;
/** Leaves room for the indentation of an export that an editor has formatted. */
const MAX_PIECE_CHARACTERS = 4 * MAX_ROW_CHARACTERS;
/** A manifest is parsed whole. It has at most a value for each entry and file of 100 MB of JSON. */
const MAX_MANIFEST_VALUES = 1_000_000;

// A batch ends at either. With 200 rows, V8 took a batch's objects for long-lived ones, and left
// 100 MB of them in the old generation.
const BATCH_ROWS = 50;
const BATCH_CHARACTERS = 50_000;

const createSizeRefusal = () => invalid(`export_records_large:${MAX_RECORDS_MB}`);

const countValues = (text) => {
  const separator = /[,[{]/g;
  let count = 0;
  while (separator.test(text)) count += 1;
  return count;
};

/** Returns a function from each next `text` of a JSON array to the indexes of that array's commas. */
const createSeparatorFinder = () => {
  let depth = 0;
  let isInString = false;
  let isEscaped = false;
  return (text) => {
    const indexes = [];
    for (let index = 0; index < text.length; index += 1) {
      const character = text[index];
      if (isEscaped) isEscaped = false;
      else if (character === '"') isInString = !isInString;
      else if (isInString) isEscaped = character === "\\";
      else if (character === "[" || character === "{") depth += 1;
      else if (character === "]" || character === "}") depth -= 1;
      else if (character === "," && depth === 1) indexes.push(index);
    }
    return indexes;
  };
};

/** Cuts the JSON of a long array, as `chunks` of bytes, into the JSON of several short ones. */
async function* splitArray(chunks) {
  const decoder = new TextDecoder();
  const findSeparators = createSeparatorFinder();
  let piece = "";
  let rowCount = 0;
  for await (const chunk of chunks) {
    const text = decoder.decode(chunk, { stream: true });
    let start = 0;
    for (const end of findSeparators(text)) {
      rowCount += 1;
      if (rowCount < BATCH_ROWS && piece.length + end - start < BATCH_CHARACTERS) continue;
      yield `${piece}${text.slice(start, end)}]`;
      [piece, rowCount, start] = ["[", 0, end + 1];
    }
    piece += text.slice(start);
    if (piece.length > MAX_PIECE_CHARACTERS) throw damaged();
  }
  yield piece;
}

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    throw damaged();
  }
};

/** Reads the JSON entries of `zip`. All that it reads share one limit. */
export const createJsonReader = (zip) => {
  const openedNames = new Set();
  let remainingBytes = MAX_RECORDS_MB * 1024 ** 2;
  const openEntry = (name) => {
    const entry = zip.findEntry(name);
    if (!entry) throw damaged();
    if (!openedNames.has(name)) remainingBytes -= entry.size;
    openedNames.add(name);
    if (remainingBytes < 0) throw createSizeRefusal();
    return unpackEntry(zip.path, entry);
  };

  return {
    readWhole: async (name) => {
      const text = await readText(openEntry(name));
      if (countValues(text) > MAX_MANIFEST_VALUES) throw createSizeRefusal();
      return parseJson(text);
    },
    /** Yields the unvalidated rows of a table's entry, in batches. */
    async *readRows(name) {
      for await (const piece of splitArray(openEntry(name))) {
        const rows = parseJson(piece);
        if (!Array.isArray(rows) || !rows.every((row) => row?.id)) throw damaged();
        yield rows;
        await yieldIfDue();
      }
    },
  };
};

/** One row, cleaned by its rules. */
export const checked = (rules, row) => {
  const result = JSON.stringify(row).length <= MAX_ROW_CHARACTERS && rules.safeParse(row);
  if (!result.success) throw damaged();
  return result.data;
};
