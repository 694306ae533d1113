import { unique } from "@tendbook/domain/utils/lists.js";
import { useTranslation } from "react-i18next";
import { dotted } from "./useFormat";

/** Returns a function that words the result of `compareWork`, with one change to a line. */
export const useDescribeChanges = () => {
  const { t } = useTranslation();
  const describeAll = (change, statements) =>
    statements.map(({ kind, name, text }) =>
      t(`workChanges.${change}`, { what: text ? dotted(name, text) : t(`workChanges.${kind}`) }),
    );
  return ({ added, removed }) =>
    unique([...describeAll("added", added), ...describeAll("removed", removed)]).join("\n");
};
