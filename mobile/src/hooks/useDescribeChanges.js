import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";

/** Returns a function that words the result of `compareWork`, with one change to a line. */
export const useDescribeChanges = () => {
  const { t } = useTranslation();
  const describeStatement = ({ kind, name, text }) =>
    name ? t("workChanges.onItem", { name, text }) : (text ?? t(`workChanges.${kind}`));
  const describeAll = (change, statements) =>
    statements.map(describeStatement).map((what) => t(`workChanges.${change}`, { what }));
  return ({ added, removed }) =>
    unique([...describeAll("added", added), ...describeAll("removed", removed)]).join("\n");
};
