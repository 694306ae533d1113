import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Common";
import { getColumnTitle, getFieldLabel } from "./labels";
import PickerRow from "./PickerRow";
import { useColumnPicker } from "./useColumnPicker";

const pillOf = (t, { field, ignored }, { choices, preview }) => {
  if (field) return { icon: "check", tone: "success", label: getFieldLabel(t, field) };
  const isNoted = choices.notes && !ignored && preview.fields.includes("notes");
  if (isNoted) return { icon: "note-text-outline", label: t("sheets.inNotes") };
  return { icon: "cancel", tone: "neutral", label: t("sheets.leftOut") };
};

export default function ColumnRow({ row: column, flow }) {
  const { t } = useTranslation();
  const getPicker = useColumnPicker(flow);
  return (
    <PickerRow
      title={getColumnTitle(t, column)}
      subtitle={column.example || t("sheets.emptyColumn")}
      picker={getPicker(column)}
    >
      <Pill {...pillOf(t, column, flow)} />
    </PickerRow>
  );
}
