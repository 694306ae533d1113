const TEXT_OID = 25;
const INT_BYTES = 4;
const NULL_LENGTH = -1;

/**
 * Returns `texts`, which are strings or null, as a `text[]` in PostgreSQL's binary format. The text
 * format would have every quotation mark of a JSON value escaped here and parsed by the server.
 */
export const encodeTextArray = (texts) => {
  // One dimension, the flag for nulls, the element type, the length and the lower bound.
  const header = [1, Number(texts.includes(null)), TEXT_OID, texts.length, 1];
  let size = (header.length + texts.length) * INT_BYTES;
  for (const text of texts) if (text) size += Buffer.byteLength(text);

  const buffer = Buffer.allocUnsafe(size);
  let offset = 0;
  for (const value of header) offset = buffer.writeInt32BE(value, offset);
  for (const text of texts) {
    const length = text ? buffer.write(text, offset + INT_BYTES) : 0;
    offset = buffer.writeInt32BE(text === null ? NULL_LENGTH : length, offset) + length;
  }
  return buffer;
};
