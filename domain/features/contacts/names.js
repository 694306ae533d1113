export const MAX_FORMER_NAMES = 50;

/** The same for "Joe's Plumbing" and "joe’s  plumbing". */
export const getNameKey = (name) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[.,'’]/g, "")
    .replace(/\s+/g, " ")
    .trim();

/** Returns the keys of the names that a `contacts` row has or had, the current one first. */
export const listNameKeys = ({ name, formerNames }) => [name, ...formerNames].map(getNameKey);
