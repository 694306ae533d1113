import { TYPES } from "@tendbook/domain/features/equipment/catalog/equipment.js";
import { toCompactKey } from "@tendbook/domain/features/search/search.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { buildPrecision } from "@tendbook/domain/utils/precision.js";

export const TEXT_FIELDS = ["brand", "model", "serial"];

export const LABEL_FIELDS = [...TEXT_FIELDS, "type", "manufactureDate"];

const mapFields = (getValue) =>
  Object.fromEntries(LABEL_FIELDS.map((field) => [field, getValue(field)]));

export const NOTHING_READ = mapFields(() => []);

/** A reading that an earlier version stored, or that an older server sent, lacks some fields. */
const listReadings = (suggestions, field) => suggestions[field] ?? [];

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/**
 * Local rows: `{ id, itemId, fileKey, name, mime }`, with `suggestions` once the server has read it,
 * and `failure: { code, count, retryAt }` while it cannot.
 */
export const READINGS = "labelReadings";

/** The server sees which caption a code stands by, so it wins, unless the photo missed the code. */
export const combine = (live, read) => {
  const known = [...read.model, ...read.serial];
  const ranked = (field) => {
    const liveValues = listReadings(live, field);
    const missed = liveValues.slice(0, 1).filter((value) => !known.includes(value));
    return unique([...missed, ...listReadings(read, field), ...liveValues]);
  };
  return { ...read, ...mapFields(ranked) };
};

/** Ranks the `values` that the user has typed before the `suggestions`. */
export const prependValues = (values, suggestions) => ({
  ...suggestions,
  ...mapFields((field) =>
    unique([values[field], ...listReadings(suggestions, field)]).filter(Boolean),
  ),
});

/** Whether `item` has a model or serial, and the best `suggestions` add nothing to it. */
export const isRedundant = (suggestions, item) => {
  const isSaved = ([best], ...values) =>
    !best || values.some((value) => value && toCompactKey(value) === toCompactKey(best));
  const fillsBlank = (field) => !item[field] && listReadings(suggestions, field).length > 0;
  return (
    Boolean(item?.model || item?.serial) &&
    !["type", "manufactureDate"].some(fillsBlank) &&
    isSaved(suggestions.brand, item.brand) &&
    isSaved(suggestions.model, item.model) &&
    // A lone barcode is offered as the serial, but the user may have saved it as the model.
    isSaved(suggestions.serial, item.serial, item.model)
  );
};

/**
 * The changes that a confirmed label makes to the values of an item's form. Its photo joins the
 * earlier ones, and the name follows the label unless the user has typed one.
 */
export const applyLabel = (current, { values, photo, isUnread }, t) => {
  const { name, type, brand, model, serial, labelPhotos } = { ...current, ...values };
  const automaticName = type
    ? t(`types.${type}`)
    : [brand, model || serial].filter(Boolean).join(" ");
  const isNameAutomatic = !name.trim() || name === current.automaticName;
  return {
    ...values,
    ...(values.type && { category: TYPES[values.type].category }),
    ...(isNameAutomatic && { name: automaticName, automaticName }),
    ...(photo && { labelPhotos: [...labelPhotos, { ...photo, isUnread }] }),
  };
};

/** The reader gives a year or a month as its first day. */
const inferPrecision = (date) => {
  if (date.endsWith("-01-01")) return "year";
  return date.endsWith("-01") ? "month" : null;
};

/** Adds the precision of a label's manufacture date to the `values` that are saved on `item`. */
export const addDatePrecision = (values, item) => {
  if (!values.manufactureDate) return values;
  const manufactureDate = inferPrecision(values.manufactureDate);
  return { ...values, precision: buildPrecision({ ...item?.precision, manufactureDate }) };
};

/** The request that keeps a label's photo on its item. */
export const keepPhoto = (itemId, { isUnread, ...photo }) => ({
  name: "addDocument",
  input: { itemId, type: "photo", mediaKey: photo.key },
  files: [photo],
});

/** Has a kept photo read when the server is next in reach. */
export const readLater = (client, itemId, { key, name, mime }) =>
  client.putLocal(READINGS, { id: key, itemId, fileKey: key, name, mime });

/** Whether the reader refused the photo itself, so that another attempt would fail too. */
export const isUnusablePhoto = (error) => error?.status === 400;

const addFailure = (row, code, now) => {
  const count = (row.failure?.count ?? 0) + 1;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (count - 1), MAX_RETRY_DELAY_MS);
  return { ...row, failure: { code, count, retryAt: now() + delayMs } };
};

const readLabel = async (client, row, now) => {
  const part = await client.fileStore.formPart({ ...row, key: row.fileKey });
  try {
    return { ...row, suggestions: await client.api.upload("/labels/read", part) };
  } catch (error) {
    return isUnusablePhoto(error)
      ? { ...row, suggestions: NOTHING_READ }
      : addFailure(row, error.code, now);
  }
};

/**
 * Uploads each unread label, with exponential backoff after a failure. Resolves to the milliseconds
 * until the next retry is due, or Infinity.
 */
export const readWaitingLabels = async (client, now = Date.now) => {
  for (const row of client.view.find(READINGS, { suggestions: null })) {
    if (row.failure?.retryAt > now()) continue;
    const updated = await readLabel(client, row, now);
    if (!client.view.get(READINGS, row.id)) continue;
    const item = client.view.get("items", row.itemId);
    if (updated.suggestions && isRedundant(updated.suggestions, item))
      await client.removeLocal(READINGS, row.id);
    else await client.putLocal(READINGS, updated);
  }
  const unread = client.view.find(READINGS, { suggestions: null });
  return Math.min(...unread.map(({ failure }) => failure?.retryAt ?? Infinity)) - now();
};
