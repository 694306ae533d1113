import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/Common";
import { FormSheet, TextField, useRecordForm } from "../../components/Fields";
import OpenLinkCard from "../../components/Links/OpenLinkCard";
import { useClient, useRecords } from "../../context/RecordsContext";
import { useFormat } from "../../hooks/useFormat";
import { selectPendingLink } from "../../selectors/links";

const selectRequestLink = (view, serviceRequestId) => selectPendingLink(view, { serviceRequestId });

function AddressSheet({ request, onSave, onClose }) {
  const { t } = useTranslation();
  const form = useRecordForm("requestLink", { email: "" }, request);
  return (
    <FormSheet
      form={form}
      title={t("mail.correctAddress")}
      saveLabel={t("mail.send")}
      onSave={onSave}
      onClose={onClose}
    >
      <TextField name="email" kind="email" autoFocus label={t("serviceRequest.email")} />
    </FormSheet>
  );
}

/** The link of a mailed request that has had no answer: how its mail stands, or a way to a new one. */
export default function RequestLink({ request }) {
  const { t } = useTranslation();
  const client = useClient();
  const format = useFormat();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const link = useRecords(selectRequestLink, request.id);
  const resend = (values) =>
    client.run("resendRequest", { ...values, serviceRequestId: request.id });
  const correct = { label: t("mail.correctAddress"), onPress: () => setIsCorrecting(true) };

  if (link?.status !== "open") {
    const sendNew = { label: t("publicLink.sendNew"), onPress: () => resend() };
    return <Notice tone="warning" message={t("serviceRequest.linkEnded")} actions={[sendNew]} />;
  }
  return (
    <>
      <OpenLinkCard
        link={link}
        title={t("serviceRequest.linkOpen")}
        message={t("serviceRequest.linkHelp", { date: format.day(link.expiresAt) })}
        shareHelp={t("serviceRequest.shareHelp")}
        email={request.email}
        actions={[correct]}
        onResend={() => resend()}
        onEditAddress={correct.onPress}
      />
      {isCorrecting && (
        <AddressSheet request={request} onSave={resend} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}
