import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { useRecords } from "../../context/RecordsContext";
import { selectUnplannedItems } from "../../selectors/setup";

function SetupLinks({ propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnplannedItems = useRecords(selectUnplannedItems, propertyId).length > 0;
  const openScreen = (name) => navigation.navigate(name, { id: propertyId });
  return (
    <>
      <Row
        icon="view-grid-plus-outline"
        title={t("setup.title")}
        subtitle={t("setup.linkHelp")}
        onPress={() => openScreen("SetupGrid")}
      />
      <Row
        icon="camera-burst"
        title={t("walk.title")}
        subtitle={t("walk.linkHelp")}
        onPress={() => openScreen("LabelWalk")}
      />
      {hasUnplannedItems && (
        <Row
          icon="calendar-star"
          title={t("housePlan.title")}
          subtitle={t("housePlan.linkHelp")}
          onPress={() => openScreen("HousePlan")}
        />
      )}
    </>
  );
}

export function PropertySetupLinks({ property }) {
  return <SetupLinks propertyId={property.id} />;
}

export function WorkspaceSetupLinks({ workspace: { id, kind, readOnly } }) {
  return kind === "home" && !readOnly ? <SetupLinks propertyId={id} /> : null;
}
