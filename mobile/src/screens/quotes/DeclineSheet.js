import { useTranslation } from "react-i18next";
import { FormSheet, TextField, useRecordForm } from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";

export default function DeclineSheet({ quote, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("declineQuote", { declineReason: "" });
  return (
    <FormSheet
      danger
      form={form}
      title={t("quote.declineTitle")}
      saveLabel={t("quote.recordDecline")}
      onSave={(values) => client.run("declineQuote", { ...values, id: quote.id })}
      onClose={onClose}
    >
      <TextField name="declineReason" label={t("quote.declineReason")} multiline />
    </FormSheet>
  );
}
