import { percentOf } from "@tendbook/domain/features/business/invoice.js";
import { useTranslation } from "react-i18next";
import { Button, Card, Photos, Section } from "../../../components/Common";
import {
  Field,
  FieldPair,
  localCurrency,
  TextField,
  useField,
  useRecordForm,
} from "../../../components/Fields";
import { FormScreen, PermissionGate } from "../../../components/Page";
import { useClient, useRow } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { pickPhoto } from "../../../device/pickers";
import ContactFields from "../editors/ContactFields";
import PricingFields, { withTaxRate } from "../editors/PricingFields";

const BLANK = {
  name: "",
  taxRate: "",
  logoKey: null,
  newLogo: null,
  address: "",
  phone: "",
  email: "",
  licenseNumber: "",
  taxNumber: "",
  invoiceTerms: "",
};

function LogoField() {
  const { t } = useTranslation();
  const logo = useField("logoKey");
  const picked = useField("newLogo");
  const change = (file) => {
    logo.change(file?.key ?? null);
    picked.change(file);
  };
  const choose = async () => {
    const file = await pickPhoto();
    if (file) change(file);
  };
  return (
    <Field label={t("firm.logo")} error={logo.error}>
      <Photos
        keys={logo.value && !picked.value ? [logo.value] : []}
        unsaved={picked.value ? [picked.value] : []}
        onRemove={() => change(null)}
      />
      <Button
        kind="tonal"
        size="small"
        icon="image-outline"
        label={t("firm.chooseLogo")}
        onPress={choose}
      />
    </Field>
  );
}

function BusinessForm({ business }) {
  const { t } = useTranslation();
  const client = useClient();
  const { switchTo } = useWorkspace();
  const form = useRecordForm(
    { ...BLANK, currency: localCurrency() },
    business && { ...business, taxRate: percentOf(business.taxRate) },
  );

  const save = async ({ newLogo, ...values }, { changes, seen }) => {
    const files = newLogo ? [newLogo] : [];
    if (business) {
      return client.run(
        "editBusiness",
        { ...withTaxRate(changes), id: business.id },
        { seen: withTaxRate(seen), files },
      );
    }
    return switchTo((await client.run("addBusiness", withTaxRate(values), { files })).id);
  };

  return (
    <FormScreen form={form} title={t(business ? "firm.edit" : "home.createBusiness")} onSave={save}>
      <Card>
        <TextField name="name" label={t("start.names.business")} autoFocus={!business} />
        <PricingFields hint={business && t("firm.pricingHint")} />
      </Card>
      <Section title={t("firm.onInvoices")}>
        <Card>
          <LogoField />
          <TextField name="address" label={t("property.address")} autoComplete="street-address" />
          <ContactFields />
          <FieldPair>
            <TextField name="licenseNumber" kind="code" label={t("firm.licenseNumber")} />
            <TextField name="taxNumber" kind="code" label={t("firm.taxNumber")} />
          </FieldPair>
          <TextField
            name="invoiceTerms"
            kind="multiline"
            label={t("firm.terms")}
            placeholder={t("firm.termsExample")}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

/** Creates a business or, with `id`, edits its profile. */
export default function BusinessEditor({ route: { params = {} } }) {
  const business = useRow("businesses", params.id);
  if (!params.id) return <BusinessForm />;
  return (
    <PermissionGate capability="administer" row={business}>
      <BusinessForm business={business} />
    </PermissionGate>
  );
}
