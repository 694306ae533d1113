import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { useRow } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { useFormat } from "../../hooks/useFormat";

/** Tells a seller who has no other place why Home is empty, and what to do next. */
export default function SoldPlaceNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { workspace, workspaces } = useWorkspace();
  const property = useRow("properties", workspace.id);
  if (!property?.soldAt || workspaces.some(({ sold }) => !sold)) return null;
  const addHome = {
    label: t("renter.nextHome"),
    onPress: () => navigation.navigate("PropertyEditor"),
  };
  return (
    <Notice
      icon="home-export-outline"
      title={t("handover.soldOn", { date: format.day(property.soldAt) })}
      message={t("handover.soldHelp")}
      actions={[addHome]}
    />
  );
}
