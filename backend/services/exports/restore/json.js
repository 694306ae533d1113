import { invalid } from "@tendbook/domain/errors/refusal.js";
import { mapInSlices } from "../../../utils/timeSlices.js";
import { damaged } from "./zipReader.js";

const MAX_RECORDS_MB = 100;
const MAX_ROW_CHARACTERS = 1_000_000;

// Real records spend more than this on a value. JSON made of tinier ones would take many times
// its size in memory, so it is weighed by their number instead.
const BYTES_A_VALUE = 20;

const countValues = (text) => {
  const separator = /[,[{]/g;
  let count = 0;
  while (separator.test(text)) count += 1;
  return count;
};

/** An export writes a table with one row on each line. No JSON string holds a line break. */
const ROW_BOUNDARY = '},\n{"';
const PIECE_BYTES = 100_000;

const decoder = new TextDecoder();

/** Cuts the JSON of a long table into the JSON of several short ones. Other JSON stays whole. */
function* splitTable(bytes) {
  for (let start = 0; ;) {
    const opening = start ? "[" : "";
    const end = bytes.indexOf(ROW_BOUNDARY, start + PIECE_BYTES);
    if (end < 0) return yield opening + decoder.decode(bytes.subarray(start));
    yield `${opening}${decoder.decode(bytes.subarray(start, end))}}]`;
    start = end + ROW_BOUNDARY.indexOf("{");
  }
}

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    throw damaged();
  }
};

/** Makes a function that reads a JSON entry. All that it reads share one limit. */
export const createJsonReader = (zip) => {
  let room = MAX_RECORDS_MB * 1024 ** 2;
  const take = (bytes) => {
    room -= Math.max(0, bytes);
    if (room < 0) throw invalid(`export_records_large:${MAX_RECORDS_MB}`);
  };

  return async (name) => {
    take(zip.sizeOf(name));
    const pieces = await mapInSlices(splitTable(await zip.read(name)), (text) => {
      take(countValues(text) * BYTES_A_VALUE - Buffer.byteLength(text));
      return parseJson(text);
    });
    return pieces.length > 1 ? pieces.flat() : pieces[0];
  };
};

/** One row, cleaned by its rules. */
export const checked = (rules, row) => {
  const result = JSON.stringify(row).length <= MAX_ROW_CHARACTERS && rules.safeParse(row);
  if (!result.success) throw damaged();
  return result.data;
};
