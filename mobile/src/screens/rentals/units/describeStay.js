export const describeStay = (t, format, { startDate, endDate }) => {
  const from = format.date(startDate);
  return endDate
    ? t("tenancy.span", { from, to: format.date(endDate) })
    : t("tenancy.since", { from });
};
