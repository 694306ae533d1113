import { useNavigation } from "@react-navigation/native";
import {
  deriveJobChecklistId,
  listItemChecklists,
} from "@tendbook/domain/features/checklists/jobChecklists.js";
import { suitsItem } from "@tendbook/domain/features/checklists/suitability.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, PickerSheet } from "../../../components/Common";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { selectJobItems } from "../../../selectors/business";
import { iconOfItem } from "../../../styles/equipmentIcons";
import { CHECKLIST_ICON, selectChecklists } from "../selectChecklists";

/** An item with no type may be anything, so it is also offered the checklists that do not suit it. */
const selectOffers = (view, job, language) => {
  const { own, starters } = selectChecklists(view, job.businessId, language);
  const started = view.find("jobChecklists", { jobId: job.id });
  const offers = selectJobItems(view, job).flatMap((item) => {
    const startedNames = listItemChecklists(started, item.id).map(({ name }) => name);
    return [...own, ...starters]
      .filter(({ name }) => !startedNames.includes(name))
      .map((checklist) => ({ item, checklist, isSuitable: suitsItem(checklist, item) }))
      .filter(({ isSuitable }) => isSuitable || !item.type);
  });
  return sortedBy(offers, ({ isSuitable }) => (isSuitable ? 0 : 1));
};

export default function AddChecklistButton({ job, size }) {
  const { t, i18n } = useTranslation();
  const client = useClient();
  const navigation = useNavigation();
  const offers = useRecords(selectOffers, job, i18n.language);
  const [isPicking, setIsPicking] = useState(false);
  if (!offers.length) return null;

  const start = async ({ item, checklist: { name, points } }) => {
    const input = { jobId: job.id, itemId: item.id, name, points };
    const { id } = await client.run("startChecklist", {
      ...input,
      id: deriveJobChecklistId(input),
    });
    // The office may add one ahead of the visit.
    if (job.startedAt) navigation.navigate("JobChecklist", { id });
  };
  const options = offers.map(({ item, checklist, isSuitable }, index) => ({
    value: index,
    icon: isSuitable ? iconOfItem(item) : CHECKLIST_ICON,
    label: checklist.name,
    detail: joinDetails(item.name, t("checklist.pointCount", { count: checklist.points.length })),
  }));

  return (
    <>
      <Button
        grow
        kind="tonal"
        icon="plus"
        size={size}
        label={t("checklist.one")}
        aria-label={t("checklist.start")}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t("checklist.start")}
          options={options}
          onPick={(index) => start(offers[index])}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
