import {
  getInspectionLinkObstacle,
  getObstacleToInspectionLink,
} from "@tendbook/domain/features/rentals/inspectionLinks.js";
import { useState } from "react";
import { Button, Card, Notice, Text } from "../../../components/Common";
import OpenLinkCard from "../../../components/Links/OpenLinkCard";
import { useRecords } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { useFormat } from "../../../hooks/useFormat";
import { selectPendingLink } from "../../../selectors/links";
import SendLinkSheet from "./SendLinkSheet";
import { useInspectionWording } from "./useInspectionWording";

const selectInspectionLink = (view, inspectionId) => selectPendingLink(view, { inspectionId });

function PendingLink({ inspection, link, onSend }) {
  const t = useInspectionWording(inspection);
  const confirmedRun = useConfirmedRun();
  const format = useFormat();
  const status = getInspectionLinkObstacle({ link, inspection }) ? "outdated" : link.status;
  if (status !== "open") {
    return (
      <Notice
        tone="warning"
        title={t("signingLink.ended")}
        message={t(`inspectionLink.endings.${status}`)}
        actions={[{ label: t("publicLink.sendNew"), onPress: onSend }]}
      />
    );
  }

  const question = {
    title: t("signingLink.withdrawQuestion"),
    message: t("inspectionLink.withdrawHelp"),
    action: t("signingLink.withdraw"),
  };
  const withdraw = () => confirmedRun("revokePublicLink", { id: link.id }, question);
  return (
    <OpenLinkCard
      link={link}
      email={link.params.email}
      title={t("inspectionLink.waiting")}
      message={t("inspectionLink.until", { date: format.day(link.expiresAt) })}
      shareHelp={t("inspectionLink.shareHelp")}
      actions={[
        { label: t("inspectionLink.again"), onPress: onSend },
        { label: t("signingLink.withdraw"), onPress: withdraw },
      ]}
      onResend={onSend}
      onEditAddress={onSend}
    />
  );
}

function CloseButton({ inspection }) {
  const t = useInspectionWording(inspection);
  const confirmedRun = useConfirmedRun();
  const question = {
    title: t("inspection.close.question"),
    message: t("inspection.close.help"),
    action: t("inspection.close.confirm"),
  };
  return (
    <Button
      kind="plain"
      icon="lock-outline"
      label={t("inspection.close.action")}
      onPress={() => confirmedRun("closeInspection", { id: inspection.id }, question)}
    />
  );
}

/** What the party who recorded and signed `inspection` can do while the other has not signed. */
export default function AbsentParty({ inspection }) {
  const t = useInspectionWording(inspection);
  const link = useRecords(selectInspectionLink, inspection.id);
  const [isSending, setIsSending] = useState(false);
  if (getObstacleToInspectionLink(inspection)) return null;

  const openSheet = () => setIsSending(true);
  return (
    <>
      {link ? (
        <PendingLink inspection={inspection} link={link} onSend={openSheet} />
      ) : (
        <Card>
          <Text variant="strong">{t("inspectionLink.offer")}</Text>
          <Button icon="email-outline" label={t("inspectionLink.open")} onPress={openSheet} />
        </Card>
      )}
      {!inspection.lockedAt && <CloseButton inspection={inspection} />}
      {isSending && (
        <SendLinkSheet inspection={inspection} link={link} onClose={() => setIsSending(false)} />
      )}
    </>
  );
}
