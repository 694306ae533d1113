// A destination is anywhere that a row can go outside its own scope: to a reader or into a copy.

/**
 * - `tenant`, `maintainer`: members whose role does not see the whole scope.
 * - `link`: anyone who has a share link. `handbook`: whoever is given the printed handbook.
 * - `addressee`: a person whom the row itself names, such as the invitee of a membership.
 */
export const READERS = ["tenant", "maintainer", "link", "handbook", "addressee"];

/**
 * - `restore`: from an export. `handover`: to a buyer. `move`: from a sold home to another.
 * - `unitCopy`: to other units. `replacement`: to an item's successor.
 * - `delivery`: from a firm's report to its customer's home.
 */
export const COPIES = ["restore", "handover", "move", "unitCopy", "replacement", "delivery"];

export const DESTINATIONS = [...READERS, ...COPIES];

/** The copies that stand for the same physical equipment, and continue its record. */
export const FULL_COPIES = ["restore", "handover", "move"];

const excludeAll = (names) => Object.fromEntries(names.map((name) => [name, false]));

export const NO_READERS = excludeAll(READERS);
export const NO_COPIES = excludeAll(COPIES);
