import {
  getObstacleToWithdrawal,
  isRequestOpen,
} from "@tendbook/domain/features/serviceRequests/status.js";
import { useTranslation } from "react-i18next";
import { Button, Headline, Inline, Photos, Section, SyncMark } from "../../components/Common";
import ItemLink from "../../components/Equipment/ItemLink";
import { Screen, withRecord } from "../../components/Page";
import { useTrashAction } from "../../components/Trash/useTrashAction";
import { useRecords } from "../../context/RecordsContext";
import { useConfirmedRun } from "../../hooks/useConfirmedRun";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { usePermission } from "../../hooks/usePermission";
import { callPhone } from "../../services/contactLinks";
import RequestPill, { REQUEST_ICON, REQUEST_LOOKS, useIsUnsent } from "./RequestPill";
import RequestProgress from "./RequestProgress";
import { getRecipientName } from "./selectors";
import SnapshotFacts from "./SnapshotFacts";

const selectRecipientPhone = (view, { businessId, email }) => {
  if (!businessId && !email) return null;
  const contacts = view.find("contacts", businessId ? { firmId: businessId } : { email });
  return contacts.find(({ phone }) => phone)?.phone;
};

function RequestButtons({ request }) {
  const { t } = useTranslation();
  const confirmedRun = useConfirmedRun();
  const phone = useRecords(selectRecipientPhone, request);
  const canWithdraw = usePermission("share", request) && !getObstacleToWithdrawal(request);
  const question = {
    title: t("serviceRequest.withdrawQuestion"),
    message: t("serviceRequest.withdrawHelp", { name: getRecipientName(request) }),
    action: t("serviceRequest.withdraw"),
  };
  const withdraw = () => confirmedRun("withdrawRequest", { id: request.id }, question);
  if (!phone && !canWithdraw) return null;
  return (
    <Inline>
      {phone && (
        <Button
          grow
          kind="tonal"
          size="small"
          icon="phone-outline"
          label={t("contact.call")}
          onPress={() => callPhone(phone)}
        />
      )}
      {canWithdraw && (
        <Button
          grow
          kind="tonal"
          size="small"
          icon="undo"
          label={question.action}
          onPress={withdraw}
        />
      )}
    </Inline>
  );
}

function ServiceRequest({ row: request }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, description, status } = request;
  const isUnsent = useIsUnsent(request);
  const canDelete = usePermission("delete", request) && !isRequestOpen(request);
  const remove = useTrashAction("deleteRequest", { id, name: t("serviceRequest.one") });
  const recipient = t("serviceRequest.to", { name: getRecipientName(request) });
  return (
    <Screen title={t("serviceRequest.title")} actions={[canDelete && remove]}>
      <Headline
        icon={REQUEST_ICON}
        tone={REQUEST_LOOKS[status].tone}
        title={description}
        subtitle={joinDetails(recipient, format.day(request.createdAt))}
      >
        <RequestPill request={request} />
        {!isUnsent && <SyncMark id={id} />}
      </Headline>
      <RequestProgress request={request} />
      <RequestButtons request={request} />
      <Section title={t("serviceRequest.sentDetails")}>
        <Photos keys={request.photoKeys} />
        <SnapshotFacts snapshot={request} />
      </Section>
      <ItemLink id={request.itemId} />
    </Screen>
  );
}

export default withRecord("serviceRequests", ServiceRequest);
