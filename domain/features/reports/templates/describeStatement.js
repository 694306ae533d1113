import { describeAnswer } from "../../checklists/templates/describePoint.js";

export const describeMonths = (months, t) =>
  months % 12
    ? t("givenWarranty.months", { count: months })
    : t("givenWarranty.years", { count: months / 12 });

/** Returns the text of a statement from `compareWork`. Photos and removed notes have none. */
export const describeStatement = ({ kind, text, value, answer }, press) => {
  if (kind === "answer") return describeAnswer(answer, press);
  if (kind !== "warranty") return text;
  return press.t("givenWarranty.statement", { length: describeMonths(value, press.t) });
};
