import { useTranslation } from "react-i18next";
import { getColumnTitle, getFieldLabel } from "./labels";

const LEAVE_OUT = "";

/** Returns a function from a column to the props of the PickerSheet that remaps it. */
export const useColumnPicker = ({ preview, choices, choose }) => {
  const { t } = useTranslation();

  /** Most fields have one column, so choosing such a field here takes it from any other. */
  const remap = (index, field) => {
    const stays = ([, other]) => other !== field || preview.repeatableFields.includes(field);
    const others = Object.fromEntries(Object.entries(choices.mapping).filter(stays));
    return choose({ mapping: { ...others, [index]: field || null } });
  };

  return (column) => ({
    title: t("sheets.whatIs", { title: getColumnTitle(t, column) }),
    options: [
      { value: LEAVE_OUT, label: t("sheets.leaveOut") },
      ...preview.fields.map((value) => ({ value, label: getFieldLabel(t, value) })),
    ],
    value: column.ignored ? LEAVE_OUT : column.field,
    onPick: (field) => remap(column.index, field),
  });
};
