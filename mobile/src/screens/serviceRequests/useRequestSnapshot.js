import { describeEquipment } from "@tendbook/domain/features/serviceRequests/describeEquipment.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecords, useRow, useViewer } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { selectHistory, selectWarranties } from "../../selectors/equipment";

const selectItemRecords = (view, item) => ({
  warranties: item ? selectWarranties(view, item.id) : [],
  entries: item ? selectHistory(view, "itemId", item.id) : [],
});

/** Returns the `snapshot` that the form shows and sends, and the `entries` that it can include. */
export const useRequestSnapshot = ({ control }, parent, problem) => {
  const { i18n } = useTranslation();
  const { user } = useViewer();
  const { item, propertyId } = parent ?? {};
  const { historyIds, preferredTimes, senderName, senderPhone, address } = useWatch({ control });
  const home = useRow("properties", propertyId);
  const unit = useRow("units", problem?.unitId ?? item?.unitId);
  const { warranties, entries } = useRecords(selectItemRecords, item);
  const chosenEntries = entries.filter(({ id }) => historyIds.includes(id));
  const options = { today: useToday(), language: i18n.resolvedLanguage };
  const snapshot = {
    preferredTimes,
    senderName: senderName.trim() || user.email,
    senderEmail: user.email,
    senderPhone,
    address: home?.address ?? address,
    unitLabel: unit?.label ?? null,
    equipment: item
      ? describeEquipment({ item, warranties, entries: chosenEntries }, options)
      : null,
  };
  return { snapshot, entries, hasAddress: Boolean(home?.address) };
};
