/** The translated name of an item's type, or of its category if it has none. */
export const describeKind = (t, { type, category }) =>
  t(type ? `types.${type}` : `categories.${category}`);
