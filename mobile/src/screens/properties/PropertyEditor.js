import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import {
  ChoiceField,
  CurrencyField,
  localCurrency,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { FormScreen, Missing } from "../../components/Page";
import { tenureOf, TENURES } from "../../components/Properties/tenures";
import { useClient, useRow } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { usePermission } from "../../hooks/usePermission";

/** Adds a property, or with `customerId` a customer's site. With `id`, edits one. */
export default function PropertyEditor({ route: { params = {} } }) {
  const { t } = useTranslation();
  const client = useClient();
  const { switchTo } = useWorkspace();
  const { id, customerId, tenure = "own" } = params;
  const property = useRow("properties", id);
  const form = useRecordForm(
    "property",
    { name: "", address: "", tenure, currency: localCurrency() },
    property && { ...property, tenure: tenureOf(property) },
  );
  const canEdit = usePermission("edit", property);
  if (id && !canEdit) return <Missing isForbidden={Boolean(property)} />;

  const save = async (values, { changes, seen }) => {
    if (id)
      return client.run("editProperty", { id, ...changes, ...TENURES[changes.tenure] }, { seen });
    const added = await client.run("addProperty", {
      ...values,
      ...TENURES[values.tenure],
      customerId,
    });
    if (!customerId) await switchTo(added.id);
  };
  const tenures = Object.keys(TENURES).map((value) => ({
    value,
    label: t(`start.roles.${value}`),
  }));

  return (
    <FormScreen form={form} title={t(id ? "property.edit" : "property.add")} onSave={save}>
      <Card>
        <TextField
          name="name"
          label={t("common.name")}
          placeholder={t("property.nameExample")}
          autoFocus={!id}
        />
        <TextField name="address" label={t("property.address")} autoComplete="street-address" />
        {!customerId && !property?.businessId && (
          <>
            <ChoiceField name="tenure" label={t("property.tenure")} options={tenures} />
            <CurrencyField hint={id && t("property.currencyHint")} />
          </>
        )}
      </Card>
    </FormScreen>
  );
}
