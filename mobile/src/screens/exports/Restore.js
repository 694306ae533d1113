import { useNavigation } from "@react-navigation/native";
import { checkExportSize } from "@tendbook/domain/features/exports/exportFile.js";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import Points from "../../components/Cards/Points";
import { Card, Notice, Row, Section, Text } from "../../components/Common";
import { Screen } from "../../components/Page";
import { useClient } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { WORKSPACE_ICONS } from "../../context/workspaces";
import { pickAnyFile } from "../../device/pickers";
import { openTab } from "../../navigation/tabs";
import { unwrapSlowReply } from "../../services/api";
import TransferFooter from "./TransferFooter";
import { useTransfer } from "./useTransfer";

const RULES = { whole: "home-import-outline", once: "shield-check-outline", alone: "lock-outline" };

export function RestoreHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useWorkspace().workspaces.length) return null;
  return (
    <Card rows>
      <Row
        icon="backup-restore"
        title={t("restore.title")}
        subtitle={t("restore.hint")}
        onPress={() => navigation.navigate("Restore")}
      />
    </Card>
  );
}

function RestoredRow({ row: { id, kind, name, address } }) {
  const navigation = useNavigation();
  const { switchTo } = useWorkspace();
  const open = () => {
    if (kind === "business") openTab(navigation, "Home");
    else navigation.replace("Property", { id });
    return switchTo(id);
  };
  return <Row icon={WORKSPACE_ICONS[kind]} title={name} subtitle={address} onPress={open} />;
}

function OfferNotice({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="delete-restore"
      title={t("restore.offered.title", { number: count })}
      message={t("restore.offered.help")}
      actions={[
        { label: t("restore.offered.action"), onPress: () => navigation.navigate("Trash") },
      ]}
    />
  );
}

const describeOutcome = (t, result) => {
  const { propertyIds, businessIds, alreadyHere, offeredIds, reinstatedIds } = result;
  if (businessIds.length) return t("restore.doneWithBusiness");
  if (propertyIds.length) return t("restore.done", { count: propertyIds.length });
  if (reinstatedIds.length) return t("restore.reinstated");
  if (offeredIds.length) return t("restore.unchanged");
  return t(alreadyHere ? "restore.alreadyHere" : "restore.noProperties");
};

export default function Restore() {
  const { t } = useTranslation();
  const client = useClient();
  const transfer = useTransfer();
  const { fraction, result } = transfer;
  const restoredIds = result ? [...result.propertyIds, ...result.businessIds] : [];
  const restored = useWorkspace().workspaces.filter(({ id }) => restoredIds.includes(id));

  const choose = async () => {
    const file = await pickAnyFile();
    if (!file) return;
    await transfer.start(async ({ uploadFile }, control) => {
      checkExportSize(file.sizeBytes);
      return unwrapSlowReply(await client.online(() => uploadFile("/restore", file, control)));
    });
  };

  const footer = (
    <TransferFooter
      transfer={transfer}
      action={{ icon: "folder-zip-outline", label: t("restore.action"), onPress: choose }}
      status={fraction < 1 ? t("restore.sending", { fraction }) : t("restore.working")}
      success={result && describeOutcome(t, result)}
      final={fraction === 1}
    />
  );
  return (
    <Screen title={t("restore.title")} footer={footer}>
      {restored.length > 0 ? (
        <Section title={t("restore.restored")}>
          <RowCard rows={restored} Row={RestoredRow} />
        </Section>
      ) : (
        <Text tone="muted">{t("restore.help")}</Text>
      )}
      {result?.offeredIds.length > 0 && <OfferNotice count={result.offeredIds.length} />}
      <Points topic="restore.rules" icons={RULES} />
    </Screen>
  );
}
