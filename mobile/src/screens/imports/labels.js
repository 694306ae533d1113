export const getFieldLabel = (t, field) =>
  t([`sheets.fields.${field}`, `item.${field}`, `common.${field}`]);

export const getColumnTitle = (t, { title, index }) =>
  title || t("sheets.untitled", { n: index + 1 });
