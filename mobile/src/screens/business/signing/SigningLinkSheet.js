import { SIGNING_LINK_DAYS } from "@tendbook/domain/features/business/signingLinks.js";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/Common";
import { FormSheet, SwitchField, useRecordForm } from "../../../components/Fields";
import { useClient, useRow } from "../../../context/RecordsContext";
import { useFeedback } from "../../../hooks/useFeedback";
import { useFormat } from "../../../hooks/useFormat";

/** Sends the customer a link to sign `job` on their own phone. */
export default function SigningLinkSheet({ job, sendsInvoice = true, onSent, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { toast } = useFeedback();
  const email = useRow("customers", job.customerId)?.email;
  const total = useFormat().money(job.total, job.currency);
  const form = useRecordForm("signingLink", { sendsInvoice });
  const send = async (values) => {
    await client.run("sendSigningLink", { ...values, jobId: job.id });
    // The link's card is at the top of the job, which may be scrolled out of view.
    toast(email ? t("signingLink.queued", { email }) : t("signingLink.created"));
    onSent?.();
  };

  return (
    <FormSheet
      form={form}
      title={t("signingLink.title")}
      saveLabel={t(email ? "signingLink.send" : "signingLink.create")}
      onSave={send}
      onClose={onClose}
    >
      <Text>{t("signingLink.help", { total, days: SIGNING_LINK_DAYS })}</Text>
      <Text variant="strong">
        {email ? t("publicLink.to", { email }) : t("publicLink.noEmail")}
      </Text>
      <SwitchField
        name="sendsInvoice"
        label={t(email ? "signingLink.sendsInvoice" : "signingLink.issuesInvoice")}
        hint={t("signingLink.sendsInvoiceHint")}
      />
    </FormSheet>
  );
}
