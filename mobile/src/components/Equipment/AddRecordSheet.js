import { useNavigation } from "@react-navigation/native";
import { isPermitted } from "@tendbook/domain/access/permissions.js";
import { useTranslation } from "react-i18next";
import { useViewer } from "../../context/RecordsContext";
import { PickerSheet } from "../Common";

const RECORD_FORMS = [
  { screen: "Papers", key: "papers", icon: "file-document-multiple-outline", capability: "edit" },
  { screen: "NewDocument", key: "document", icon: "file-document-outline", capability: "edit" },
  { screen: "LogEntry", key: "entry", icon: "wrench-outline", capability: "logWork" },
  { screen: "TaskEditor", key: "task", icon: "calendar-check-outline", capability: "edit" },
];

/** Returns the forms with which the user may add a record to `row`: a property or a business. */
export const useRecordForms = (row) => {
  const viewer = useViewer();
  return RECORD_FORMS.filter(({ capability }) => row && isPermitted(viewer, capability, row));
};

/** Asks which of `forms` to open. It starts with `propertyId` as the record's parent. */
export default function AddRecordSheet({ forms, propertyId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const options = forms.map(({ screen, key, icon }) => ({
    value: screen,
    label: t(`${key}.add`),
    detail: t(`${key}.addHint`),
    icon,
  }));
  return (
    <PickerSheet
      title={t("records.add")}
      options={options}
      onPick={(screen) => navigation.navigate(screen, { propertyId })}
      onClose={onClose}
    />
  );
}
