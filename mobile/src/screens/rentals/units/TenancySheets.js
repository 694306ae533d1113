import { isCheckedOut } from "@tendbook/domain/features/rentals/tenancies.js";
import { later } from "@tendbook/domain/utils/dates.js";
import { useTranslation } from "react-i18next";
import { Notice, Text } from "../../../components/Common";
import { DateField, FormSheet, TextField, useRecordForm } from "../../../components/Fields";
import { useClient } from "../../../context/RecordsContext";
import { useToday } from "../../../hooks/useToday";
import { describeTenancy } from "../../../selectors/rentals";

export function EditTenancySheet({ tenancy, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm("editTenancy", { name: "", startDate: "", endDate: "" }, tenancy);
  const save = (values, { changes, seen }) =>
    client.run("editTenancy", { ...changes, id: tenancy.id }, { seen });
  return (
    <FormSheet form={form} title={t("tenancy.one")} onSave={save} onClose={onClose}>
      <TextField
        name="name"
        autoCapitalize="words"
        label={t("tenancy.name")}
        hint={t("tenancy.nameHint")}
        placeholder={describeTenancy(tenancy)}
      />
      <DateField name="startDate" label={t("tenancy.startDate")} />
      {tenancy.endDate && <DateField name="endDate" label={t("tenancy.endDate")} />}
    </FormSheet>
  );
}

export function EndTenancySheet({ tenancy, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const form = useRecordForm(
    "endTenancy",
    { endDate: later(useToday(), tenancy.startDate) },
    tenancy,
  );
  const save = (values) => client.run("endTenancy", { ...values, id: tenancy.id });
  return (
    <FormSheet
      form={form}
      title={t("tenancy.endQuestion")}
      saveLabel={t("tenancy.end")}
      onSave={save}
      onClose={onClose}
    >
      <Text variant="strong">{describeTenancy(tenancy)}</Text>
      <Text tone="muted">{t("tenancy.endHelp")}</Text>
      {!isCheckedOut(tenancy) && <Notice tone="warning" message={t("tenancy.noCheckOut")} />}
      <DateField name="endDate" label={t("tenancy.endDate")} />
    </FormSheet>
  );
}
