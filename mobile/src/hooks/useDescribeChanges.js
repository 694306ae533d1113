import { describeStatement } from "@tendbook/domain/features/reports/templates/describeStatement.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { useReportWording } from "./useReportWording";

/** Returns a function that words the result of `compareWork`, with one change to a line. */
export const useDescribeChanges = () => {
  const { t } = useTranslation();
  const wording = useReportWording();
  const describeWithItem = (statement) => {
    const { kind, name } = statement;
    const text = describeStatement(statement, wording);
    return name ? t("workChanges.onItem", { name, text }) : (text ?? t(`workChanges.${kind}`));
  };
  const describeAll = (change, statements) =>
    statements.map(describeWithItem).map((what) => t(`workChanges.${change}`, { what }));
  return ({ added, removed }) =>
    unique([...describeAll("added", added), ...describeAll("removed", removed)]).join("\n");
};
