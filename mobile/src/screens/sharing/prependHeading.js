/** Returns `rows` under a list's `heading`, or nothing if there are none. */
export const prependHeading = (heading, rows) => (rows.length ? [{ heading }, ...rows] : []);
