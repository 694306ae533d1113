import { derivedId } from "../../utils/ids.js";
import { findSameSerial, normalizeSerial } from "../equipment/serials.js";
import { toCompactKey } from "../search/search.js";

/** The id of a row that `delivery` files for a piece of equipment. Each filing has its own ids. */
export const deriveFiledId = ({ filingIds }, pieceId, ...segments) =>
  filingIds?.[pieceId] ? derivedId(...segments, filingIds[pieceId]) : derivedId(...segments);

/** The id of a placed piece's service record at `index`. The first one tells of the visit. */
export const deriveRecordId = (delivery, pieceId, index) => {
  const { jobId, placements } = delivery;
  const segments = ["deliveredRecord", jobId, pieceId, placements[pieceId], index];
  return deriveFiledId(delivery, pieceId, ...segments);
};

/** The items that `deliveries` put the piece on, or that its entry has been moved to since. */
const listEarlierItemIds = ({ itemId: pieceId }, { deliveries, serviceRecords }) =>
  deliveries
    .filter(({ placements }) => placements?.[pieceId])
    .map((delivery) => {
      const visitId = deriveRecordId(delivery, pieceId, 0);
      const visit = serviceRecords.find(({ id }) => id === visitId);
      return visit?.itemId ?? delivery.placements[pieceId];
    });

const isConflict = (a, b) => Boolean(a && b && a !== b);

/** The only item with the piece's model and name or, failing that, with its model. */
const findSameModel = (items, piece) => {
  const model = normalizeSerial(piece.model);
  const candidates = items.filter(
    (item) =>
      normalizeSerial(item.model) === model &&
      !isConflict(normalizeSerial(item.serial), normalizeSerial(piece.serial)) &&
      !isConflict(toCompactKey(item.brand ?? ""), toCompactKey(piece.brand ?? "")),
  );
  const namesakes = candidates.filter(
    ({ name }) => toCompactKey(name) === toCompactKey(piece.name),
  );
  const matches = namesakes.length || !model ? namesakes : candidates;
  return matches.length === 1 ? matches[0] : undefined;
};

/**
 * Suggests which of a home's `items` each of a report's pieces of `equipment` is, given the home's
 * `deliveries` and their `serviceRecords`. Returns `{ itemId, reason }` by the piece's `itemId`.
 */
export const matchEquipment = (equipment, { items, ...history }) => {
  const matches = {};
  const itemsInUse = items.filter(({ deletedAt, retiredDate }) => !deletedAt && !retiredDate);
  const isUnmatched = ({ id }) => !Object.values(matches).some(({ itemId }) => itemId === id);
  const finders = {
    sameSerial: (piece) => findSameSerial(items, piece),
    chosenBefore: (piece) => {
      const earlierItemIds = listEarlierItemIds(piece, history);
      return itemsInUse.find(({ id }) => earlierItemIds.includes(id));
    },
    sameModel: (piece) => findSameModel(itemsInUse.filter(isUnmatched), piece),
  };
  for (const [reason, findItem] of Object.entries(finders)) {
    for (const piece of equipment) {
      const item = !matches[piece.itemId] && findItem(piece);
      if (item) matches[piece.itemId] = { itemId: item.id, reason };
    }
  }
  return matches;
};
