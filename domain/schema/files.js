import { ENTITIES } from "./registry.js";

/** Returns `row` with each media key replaced by `mapKey(key)`. A key that maps to null is dropped. */
export const mapRowFiles = (table, row, mapKey) => {
  const { fields, fileFields } = ENTITIES[table];
  const mapped = { ...row };
  for (const name of fileFields) mapped[name] &&= fields[name].mapFiles(row[name], mapKey);
  return mapped;
};

/** False also for a table that only the server has. */
export const holdsFiles = (table) => ENTITIES[table]?.fileFields.length > 0;

/** Returns the media keys in `row`, which may be null or a reader's narrower view. */
export const listFiles = (table, row) => {
  const keys = [];
  if (!row || !holdsFiles(table)) return keys;
  const { fields, fileFields } = ENTITIES[table];
  for (const name of fileFields) {
    if (row[name]) fields[name].mapFiles(row[name], (key) => keys.push(key));
  }
  return keys;
};

/** Returns the media keys that a change puts on its row. */
export const listAddedFiles = ({ table, before, after }) => {
  const keys = listFiles(table, after);
  const previousKeys = keys.length ? listFiles(table, before) : [];
  return keys.filter((key) => !previousKeys.includes(key));
};

/** Returns the media keys in those fields of `row` that take no PDF. */
export const listPictureFiles = (table, row) => {
  const { fileFields, holdsPdfs } = ENTITIES[table];
  const pdfFields = holdsPdfs === true ? fileFields : holdsPdfs || [];
  return fileFields
    .filter((name) => !pdfFields.includes(name))
    .flatMap((name) => listFiles(table, { [name]: row?.[name] }));
};

export const isSignatureFile = (table, row, key) => {
  const { fields, fileFields } = ENTITIES[table];
  return fileFields.some(
    (name) => fields[name].isSignature && listFiles(table, { [name]: row[name] }).includes(key),
  );
};
