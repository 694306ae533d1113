import { later } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { Notice, Text } from "../../../components/Common";
import { DateField, FormSheet, useRecordForm } from "../../../components/Fields";
import { useClient, useRecords } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { isCheckedOut } from "../../../selectors/rentals";

export function TenancyDatesSheet({ tenancy, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm({ startDate: "", endDate: "" }, tenancy);
  const save = (values, { changes, seen }) =>
    client.run("editTenancy", { ...changes, id: tenancy.id }, { seen });
  return (
    <FormSheet form={form} title={t("tenancy.dates")} onSave={save} onClose={onClose}>
      <DateField name="startDate" label={t("tenancy.startDate")} />
      {tenancy.endDate && <DateField name="endDate" label={t("tenancy.endDate")} />}
    </FormSheet>
  );
}

export function EndTenancySheet({ tenancy, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const checkedOut = useRecords(isCheckedOut, tenancy.id);
  const form = useRecordForm({ endDate: later(useToday(), tenancy.startDate) });
  const save = (values) => client.run("endTenancy", { ...values, id: tenancy.id });
  return (
    <FormSheet
      form={form}
      title={t("tenancy.endQuestion")}
      saveLabel={t("tenancy.end")}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">{t("tenancy.endHelp")}</Text>
      {!checkedOut && <Notice tone="warning" message={t("tenancy.noCheckOut")} />}
      <DateField name="endDate" label={t("tenancy.endDate")} />
    </FormSheet>
  );
}
