import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";

const SCREENS = {
  equipment: "EquipmentImport",
  history: "HistoryImport",
  customers: "CustomerImport",
};

function ImportLink({ kind, id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="file-table-outline"
      title={t(`sheets.${kind}.title`)}
      subtitle={t(`sheets.${kind}.source`)}
      onPress={() => navigation.navigate(SCREENS[kind], { id })}
    />
  );
}

export function PropertyImportLink({ property }) {
  return (
    <>
      <ImportLink kind="equipment" id={property.id} />
      <ImportLink kind="history" id={property.id} />
    </>
  );
}

export function WorkspaceImportLink({ workspace: { kind, id, readOnly } }) {
  if (readOnly) return null;
  if (kind === "business") return <ImportLink kind="customers" id={id} />;
  return <PropertyImportLink property={{ id }} />;
}
