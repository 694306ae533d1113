import { groupBy } from "@tendbook/domain/utils/lists.js";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { alphabetical } from "../../selectors/equipment";

/**
 * Narrows the `entries` of one `kind` to one of its types, such as documents to receipts. Returns
 * the `shownEntries`, and the props of the `typeChips` if there are several types.
 */
export const useTypeFilter = (entries, kind) => {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState(null);
  const groups = useMemo(
    () => groupBy(kind?.getTypeLabelKey ? entries : [], ({ row }) => kind.getTypeLabelKey(row)),
    [entries, kind],
  );
  if (chosenKey && !groups.has(chosenKey)) setChosenKey(null);
  const types = [...groups.keys()].map((value) => ({ value, label: t(value) }));
  return {
    shownEntries: groups.get(chosenKey) ?? entries,
    typeChips: groups.size > 1 && {
      label: t("item.type"),
      options: [
        { value: null, label: t("records.anyType") },
        ...alphabetical(types, ({ label }) => label),
      ],
      value: chosenKey,
      onChange: setChosenKey,
    },
  };
};
