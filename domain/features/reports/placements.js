import { findSameSerial } from "../equipment/serials.js";

/**
 * Which of a home's `items` a report's piece of equipment is, if any: the one with its serial, or
 * else the one that it was placed on in an `earlier` delivery.
 */
export const findMatch = (piece, items, earlier) => {
  const placed = earlier.map(({ placements }) => placements?.[piece.itemId]);
  return (
    findSameSerial(items, piece) ??
    items.find(
      ({ id, deletedAt, retiredDate }) => !deletedAt && !retiredDate && placed.includes(id),
    )
  );
};
