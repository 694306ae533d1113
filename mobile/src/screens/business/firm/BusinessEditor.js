import { DEFAULT_PAYMENT_DAYS } from "@tendbook/domain/features/billing/inputRules.js";
import { useTranslation } from "react-i18next";
import { Button, Card, Photos, Section } from "../../../components/Common";
import {
  CountryField,
  CurrencyField,
  Field,
  FieldPair,
  getLocalCountry,
  localCurrency,
  SwitchField,
  TextField,
  useField,
  useRecordForm,
} from "../../../components/Fields";
import { FormScreen, PermissionGate } from "../../../components/Page";
import { useClient, useRow } from "../../../context/RecordsContext";
import { useWorkspace } from "../../../context/WorkspaceContext";
import { pickPhoto } from "../../../device/pickers";
import ContactFields from "../editors/ContactFields";
import TaxFields, { BLANK_TAXES, toTaxInput, toTaxValues } from "./TaxFields";
import WarrantyField from "../editors/WarrantyField";

const BLANK = {
  name: "",
  country: "",
  currency: "",
  ...BLANK_TAXES,
  isLabourTaxed: true,
  logoKey: null,
  newLogo: null,
  address: "",
  phone: "",
  email: "",
  licenseNumber: "",
  taxNumber: "",
  paymentDays: String(DEFAULT_PAYMENT_DAYS),
  nextInvoiceNumber: "",
  invoiceTerms: "",
  workWarrantyMonths: "",
  acceptsRequests: true,
};

/** Returns `edited`, a part of the form's `values`, with the tax fields as commands take them. */
const toInput = (edited, values) => {
  const entries = Object.entries(edited).filter(([name]) => !(name in BLANK_TAXES));
  const hasTaxes = entries.length < Object.keys(edited).length;
  return { ...Object.fromEntries(entries), ...(hasTaxes && toTaxInput(values)) };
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
    "business",
    BLANK,
    business
      ? { ...business, ...toTaxValues(business) }
      : { country: getLocalCountry(), currency: localCurrency() },
  );

  const save = async ({ newLogo, ...values }, { changes, seen }) => {
    const files = newLogo ? [newLogo] : [];
    if (business) {
      return client.run(
        "editBusiness",
        { ...toInput(changes, values), id: business.id },
        { seen: toInput(seen, { ...values, ...seen }), files },
      );
    }
    return switchTo((await client.run("addBusiness", toInput(values, values), { files })).id);
  };

  return (
    <FormScreen form={form} title={t(business ? "firm.edit" : "home.createBusiness")} onSave={save}>
      <Card>
        <TextField name="name" label={t("start.names.business")} autoFocus={!business} />
        <FieldPair>
          <CountryField hint={t("billing.countryHint")} />
          <CurrencyField hint={business && t("firm.pricingHint")} />
        </FieldPair>
        <TaxFields />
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
          <FieldPair>
            <TextField
              name="paymentDays"
              kind="integer"
              label={t("billing.paymentDays")}
              hint={t("billing.paymentDaysHint")}
            />
            <TextField
              name="nextInvoiceNumber"
              kind="integer"
              label={t("billing.nextNumber")}
              hint={t("billing.nextNumberHint")}
            />
          </FieldPair>
          <TextField
            name="invoiceTerms"
            kind="multiline"
            label={t("firm.terms")}
            placeholder={t("firm.termsExample")}
          />
          <WarrantyField
            name="workWarrantyMonths"
            label={t("jobWarranty.work")}
            hint={t("jobWarranty.firmHint")}
          />
        </Card>
      </Section>
      {business && (
        <Card>
          <SwitchField
            name="acceptsRequests"
            label={t("serviceRequest.accepts")}
            hint={t("serviceRequest.acceptsHint")}
          />
        </Card>
      )}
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
