import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Card, Row, Section, SyncMark, Text } from "../../../components/Common";
import { Screen, withRecord } from "../../../components/Page";
import { useRecords, useRow } from "../../../context/RecordsContext";
import { joinDetails } from "../../../hooks/useFormat";
import { usePermission } from "../../../hooks/usePermission";
import { iconOfItem } from "../../../styles/equipmentIcons";
import { CHECKLIST_ICON, selectChecklists } from "../selectChecklists";

/** A starter has no `id`, and is edited as a new checklist of the firm `businessId`. */
export function ChecklistRow({ row: checklist, businessId, excerpt }) {
  const { id, starterKey, name, types, points } = checklist;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = usePermission(
    "administer",
    useRow("businesses", businessId ?? checklist.businessId),
  );
  const openEditor = () =>
    navigation.navigate("ChecklistEditor", id ? { id } : { businessId, starterKey });
  const typeNames = types.length
    ? types.map((type) => t(`types.${type}`))
    : [t("checklist.anyType")];
  return (
    <Row
      icon={types.length ? iconOfItem({ type: types[0] }) : CHECKLIST_ICON}
      title={name}
      subtitle={joinDetails(t("checklist.pointCount", { count: points.length }), ...typeNames)}
      excerpt={excerpt}
      onPress={canEdit && openEditor}
    >
      {id ? <SyncMark id={id} /> : null}
    </Row>
  );
}

function ChecklistSection({ title, help, checklists, businessId }) {
  if (!checklists.length) return null;
  return (
    <Section title={title}>
      {help ? <Text tone="muted">{help}</Text> : null}
      <Card rows>
        {checklists.map((checklist) => (
          <ChecklistRow
            key={checklist.id ?? checklist.starterKey}
            row={checklist}
            businessId={businessId}
          />
        ))}
      </Card>
    </Section>
  );
}

function Checklists({ row: { id: businessId } }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { own, starters } = useRecords(selectChecklists, businessId, i18n.language);
  const add = {
    label: t("checklist.new"),
    onPress: () => navigation.navigate("ChecklistEditor", { businessId }),
  };
  return (
    <Screen title={t("checklist.many")} fab={add}>
      <Text tone="muted">{t("checklist.help")}</Text>
      <ChecklistSection title={t("checklist.yours")} checklists={own} businessId={businessId} />
      <ChecklistSection
        title={t("checklist.starters")}
        help={t("checklist.startersHelp")}
        checklists={starters}
        businessId={businessId}
      />
    </Screen>
  );
}

export function ChecklistsLink({ workspace: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!usePermission("administer", useRow("businesses", id))) return null;
  return (
    <Row
      icon={CHECKLIST_ICON}
      title={t("checklist.many")}
      onPress={() => navigation.navigate("Checklists", { id })}
    />
  );
}

export default withRecord("businesses", Checklists, { capability: "administer" });
