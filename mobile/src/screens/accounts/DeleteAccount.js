import { isLastInRole } from "@tendbook/domain/features/members/members.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "../../components/Cards";
import Points from "../../components/Cards/Points";
import { Button, Notice, Row, Section } from "../../components/Common";
import { Screen } from "../../components/Page";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useClient, useRecords, useViewer } from "../../context/RecordsContext";
import DeletionSheet from "./DeletionSheet";
import LastAdminNotice from "./LastAdminNotice";

const GOES = { records: "delete-forever-outline", access: "link-variant-off" };
const STAYS = { shared: "account-multiple-outline", signed: "file-sign" };

/** The places in which nobody but the viewer has this role. */
const selectHeldAlone = (view, viewer, table, role) =>
  viewer.memberships
    .filter((own) => isLastInRole(own, role, view.find("memberships", { scope: own.scope })))
    .flatMap(({ scopeId }) => view.get(table, scopeId) ?? []);

function DoomedRow({ row: { name, address } }) {
  return <Row icon="home-remove-outline" tone="danger" title={name} subtitle={address} />;
}

export default function DeleteAccount({ navigation }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const viewer = useViewer();
  const properties = useRecords(selectHeldAlone, viewer, "properties", "owner");
  const businesses = useRecords(selectHeldAlone, viewer, "businesses", "admin");
  const [confirming, setConfirming] = useState(false);

  const sendCode = async () => {
    await api.post("/account/deletion-code");
    setConfirming(true);
  };
  const footer = (
    <>
      <OfflineNotice />
      <Button
        kind="danger"
        label={t("deletion.action")}
        disabled={businesses.length > 0}
        onPress={sendCode}
      />
    </>
  );

  return (
    <Screen title={t("deletion.title")} footer={footer}>
      <Notice
        icon="tray-arrow-down"
        title={t("deletion.exportFirst")}
        message={t("deletion.exportHelp")}
        actions={[{ label: t("export.title"), onPress: () => navigation.navigate("Export") }]}
      />
      {businesses.map((business) => (
        <LastAdminNotice key={business.id} business={business} />
      ))}
      <Section title={t("deletion.goes.title")}>
        <RowCard rows={properties} Row={DoomedRow} />
        <Points topic="deletion.goes" icons={GOES} tone="danger" />
      </Section>
      <Section title={t("deletion.stays.title")}>
        <Points topic="deletion.stays" icons={STAYS} />
      </Section>
      {confirming && <DeletionSheet onResend={sendCode} onClose={() => setConfirming(false)} />}
    </Screen>
  );
}
