import { invalid } from "@tendbook/domain/errors/refusal.js";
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

/** Makes a function that reads a JSON entry. All that it reads share one limit. */
export const createJsonReader = (zip) => {
  let room = MAX_RECORDS_MB * 1024 ** 2;
  const take = (bytes) => {
    room -= Math.max(0, bytes);
    if (room < 0) throw invalid(`export_records_large:${MAX_RECORDS_MB}`);
  };

  return async (name) => {
    take(zip.sizeOf(name));
    const text = new TextDecoder().decode(await zip.read(name));
    take(countValues(text) * BYTES_A_VALUE - zip.sizeOf(name));
    try {
      return JSON.parse(text);
    } catch {
      throw damaged();
    }
  };
};

/** One row, cleaned by its rules. */
export const checked = (rules, row) => {
  const result = JSON.stringify(row).length <= MAX_ROW_CHARACTERS && rules.safeParse(row);
  if (!result.success) throw damaged();
  return result.data;
};
