import { useTranslation } from "react-i18next";
import { Pill } from "../../components/Common";
import PickerRow from "./PickerRow";

const LEAVE_OUT = "";

const fieldLabel = (t, field) => t([`sheets.fields.${field}`, `item.${field}`, `common.${field}`]);

const pillOf = (t, { field, ignored }, choices) => {
  if (field) return { icon: "check", tone: "success", label: fieldLabel(t, field) };
  if (choices.notes && !ignored) return { icon: "note-text-outline", label: t("sheets.inNotes") };
  return { icon: "cancel", tone: "neutral", label: t("sheets.leftOut") };
};

/** A field has one column, so choosing it here takes it from any other. Notes can have many. */
const remapped = (mapping, index, field) => {
  const stays = ([, other]) => other !== field || field === "notes";
  return { ...Object.fromEntries(Object.entries(mapping).filter(stays)), [index]: field || null };
};

export default function ColumnRow({ row: column, flow: { preview, choices, choose } }) {
  const { t } = useTranslation();
  const title = column.title || t("sheets.untitled", { n: column.index + 1 });
  const fields = preview.fields.map((value) => ({ value, label: fieldLabel(t, value) }));
  return (
    <PickerRow
      title={title}
      subtitle={column.example || t("sheets.emptyColumn")}
      picker={{
        title: t("sheets.whatIs", { title }),
        options: [{ value: LEAVE_OUT, label: t("sheets.leaveOut") }, ...fields],
        value: column.ignored ? LEAVE_OUT : column.field,
        onPick: (field) => choose({ mapping: remapped(choices.mapping, column.index, field) }),
      }}
    >
      <Pill {...pillOf(t, column, choices)} />
    </PickerRow>
  );
}
