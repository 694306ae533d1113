import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { WarrantyRow } from "../../components/Cards";
import { Button, Card, Facts, Headline, Inline, Photos, SyncMark } from "../../components/Common";
import CallButton from "../../components/Contacts/CallButton";
import { describeWarrantyName } from "../../components/Equipment/describeWarrantyName";
import ItemLink from "../../components/Equipment/ItemLink";
import { Screen, withRecord } from "../../components/Page";
import OfflineNotice from "../../components/Sync/OfflineNotice";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { usePdf } from "../../hooks/usePdf";
import { usePermission } from "../../hooks/usePermission";
import ClaimChecklist from "./ClaimChecklist";
import ClaimPill, { CLAIM_ICON, CLAIM_LOOKS } from "./ClaimPill";
import ClaimStatusSheet from "./ClaimStatusSheet";

const selectHasRepair = (view, { itemId, faultDate }) =>
  view
    .find("serviceRecords", { itemId })
    .some(({ kind, date }) => kind === "repair" && date >= faultDate);

/** The claim's next step, if it has one: sending it, or bringing the item's record up to date. */
function NextStepButton({ claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const client = useClient();
  const { id, itemId, status } = claim;
  const item = useRow("items", itemId);
  const hasRepair = useRecords(selectHasRepair, claim);
  const steps = {
    draft: {
      label: t("claim.markSent"),
      onPress: () => client.run("editClaim", { id, status: "sent" }, { seen: { status } }),
    },
    repaired: !hasRepair && {
      label: t("claim.logRepair"),
      onPress: () => navigation.navigate("LogEntry", { itemId }),
    },
    replaced: !item?.retiredDate && {
      label: t("claim.addReplacement"),
      onPress: () => navigation.navigate("Replace", { id: itemId }),
    },
  };
  return steps[status] ? <Button grow kind="tonal" size="small" {...steps[status]} /> : null;
}

function Claim({ row: claim }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const sharePdf = usePdf();
  const [isUpdating, setIsUpdating] = useState(false);
  const { id, itemId, status } = claim;
  const item = useRow("items", itemId);
  const warranty = useRow("warranties", claim.warrantyId);
  const canEdit = usePermission("edit", claim);
  const canDelete = usePermission("delete", claim);
  const remove = useTrashAction("deleteClaim", { id, name: t("claim.one") });
  const edit = {
    icon: "pencil-outline",
    label: t("claim.edit"),
    onPress: () => navigation.navigate("ClaimEditor", { id }),
  };
  const makePdf = () => sharePdf(`/claims/${id}/pdf`, `${t("claim.one")} - ${item.name}.pdf`);
  const footer = (
    <>
      <OfflineNotice />
      <Button
        kind={status === "draft" ? "filled" : "tonal"}
        icon="file-pdf-box"
        label={t("claim.makePdf")}
        onPress={makePdf}
      />
    </>
  );
  const toDateFact = (field) => ({
    label: t(`claim.${field}`),
    value: claim[field] && format.date(claim[field]),
  });
  const callButton = warranty?.phone && (
    <CallButton name={describeWarrantyName(t, warranty)} phone={warranty.phone} />
  );

  return (
    <Screen
      title={t("claim.title")}
      actions={[canEdit && edit, canDelete && remove]}
      footer={footer}
    >
      <Headline
        icon={CLAIM_ICON}
        tone={CLAIM_LOOKS[status].tone}
        title={item?.name}
        subtitle={claim.fault}
      >
        <ClaimPill claim={claim} />
        <SyncMark id={id} />
      </Headline>
      {canEdit && (
        <Inline>
          <NextStepButton claim={claim} />
          <Button
            grow
            kind={status === "sent" ? "filled" : "tonal"}
            size="small"
            label={t("claim.update")}
            onPress={() => setIsUpdating(true)}
          />
        </Inline>
      )}
      <Photos keys={claim.photoKeys} />
      <Facts
        facts={[
          { label: t("claim.reference"), value: claim.reference, code: true },
          ...["faultDate", "sentDate", "closedDate"].map(toDateFact),
          { label: t("common.notes"), value: claim.notes },
        ]}
      />
      {warranty && (
        <Card rows>
          <WarrantyRow row={warranty} {...(callButton && { trailing: callButton })} />
        </Card>
      )}
      <ClaimChecklist claim={claim} />
      <ItemLink id={itemId} />
      {isUpdating && <ClaimStatusSheet claim={claim} onClose={() => setIsUpdating(false)} />}
    </Screen>
  );
}

export default withRecord("claims", Claim);
