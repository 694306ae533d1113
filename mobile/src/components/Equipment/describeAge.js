export const describeAge = (t, age) => {
  if (!age) return { value: t("item.unknown") };
  const { years, months, estimated } = age;
  const inMonths = months ? t("common.months", { count: months }) : t("item.new");
  const main = years ? t("common.years", { count: years }) : inMonths;
  if (estimated)
    return { value: t("item.about", { age: main }), detail: t("item.fromApproximateDate") };
  return {
    value: main,
    detail: years > 0 && months > 0 && t("item.andMonths", { months: inMonths }),
  };
};
