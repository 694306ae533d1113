import { squash } from "@tendbook/domain/features/search/search.js";
import { unique } from "@tendbook/domain/utils/lists.js";

export const LABEL_FIELDS = ["brand", "model", "serial"];

export const NOTHING_READ = { brand: [], model: [], serial: [] };

/** Local rows: `{ id, itemId, fileKey, name, mime }`, with `suggestions` once the server has read it. */
export const READINGS = "labelReadings";

/** The server sees which caption a code stands by, so it wins, unless the photo missed the code. */
export const combine = (live, read) => {
  const known = [...read.model, ...read.serial];
  const ranked = (field) => {
    const missed = live[field].slice(0, 1).filter((value) => !known.includes(value));
    return unique([...missed, ...read[field], ...live[field]]);
  };
  return Object.fromEntries(LABEL_FIELDS.map((field) => [field, ranked(field)]));
};

/** Whether `item` has a model or serial, and the best `suggestions` add nothing to it. */
export const isRedundant = (suggestions, item) => {
  const isSaved = ([best], ...values) =>
    !best || values.some((value) => value && squash(value) === squash(best));
  return (
    Boolean(item?.model || item?.serial) &&
    isSaved(suggestions.brand, item.brand) &&
    isSaved(suggestions.model, item.model) &&
    // A lone barcode is offered as the serial, but the user may have saved it as the model.
    isSaved(suggestions.serial, item.serial, item.model)
  );
};

/** The request that keeps a label's photo on its item. */
export const keepPhoto = (itemId, photo) => ({
  name: "addDocument",
  input: { itemId, type: "photo", mediaKey: photo.key },
  files: [photo],
});

/** Has a kept photo read when the server is next in reach. */
export const readLater = (client, itemId, { key, name, mime }) =>
  client.putLocal(READINGS, { id: key, itemId, fileKey: key, name, mime });
