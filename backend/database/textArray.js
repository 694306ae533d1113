import pg from "pg";

const INT32_BYTES = 4;
const NULL_LENGTH = -1;

/**
 * Encodes strings and nulls as a `text[]` parameter in PostgreSQL's binary format. Unlike the text
 * format that pg sends, it needs no escaping, which saves up to half of a bulk insert's time.
 */
export const encodeTextArray = (values) => {
  // Dimension count, null flag, element type, length and lower bound.
  const header = [1, 1, pg.types.builtins.TEXT, values.length, 1];
  // One conversion of all text, with gaps for the integers, is faster than one for each value.
  const gap = "\0".repeat(INT32_BYTES);
  const buffer = Buffer.from(gap.repeat(header.length) + ["", ...values].join(gap));

  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  for (const value of values) {
    const byteLength = Buffer.byteLength(value ?? "");
    offset = buffer.writeInt32BE(value === null ? NULL_LENGTH : byteLength, offset) + byteLength;
  }
  return buffer;
};
