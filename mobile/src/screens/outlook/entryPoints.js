import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/Common";
import { getTenureContext } from "../../components/Properties/tenures";
import { useRow } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { usePermission } from "../../hooks/usePermission";

export function PropertyOutlookLinks({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPrint = usePermission("printHandbook", property);
  const seesCosts = usePermission("readAll", property);
  const { id } = property;
  return (
    <>
      <Row
        icon="chart-bar"
        title={t("outlook.title")}
        subtitle={t(seesCosts ? "outlook.hint" : "outlook.lifespansHint")}
        onPress={() => navigation.navigate("Outlook", { id })}
      />
      {canPrint && (
        <Row
          icon="book-open-page-variant-outline"
          title={t("handbook.title")}
          subtitle={t("handbook.hint", getTenureContext(property))}
          onPress={() => navigation.navigate("Handbook", { id })}
        />
      )}
    </>
  );
}

/** A landlord's workspace spans buildings, so there each property has its own links. */
export function MoreOutlookLinks({ workspace }) {
  const property = useRow("properties", workspace.id);
  return property && workspace.kind === "home" ? (
    <PropertyOutlookLinks property={property} />
  ) : null;
}

export function ReplaceLink({ item: { id, retiredDate } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmedRun = useConfirmedRun();
  const question = {
    title: t("replace.reinstateQuestion"),
    message: t("replace.reinstateHelp"),
    action: t("replace.reinstate"),
    danger: false,
  };
  return retiredDate ? (
    <Row
      icon="restore"
      title={t("replace.reinstate")}
      trailing={null}
      onPress={() => confirmedRun("reinstateItem", { id }, question)}
    />
  ) : (
    <Row
      icon="swap-horizontal"
      title={t("replace.action")}
      subtitle={t("replace.hint")}
      onPress={() => navigation.navigate("Replace", { id })}
    />
  );
}
