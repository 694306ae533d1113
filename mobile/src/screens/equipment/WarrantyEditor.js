import { date } from "@tendbook/domain/schema/fieldRules.js";
import { plusMonths } from "@tendbook/domain/utils/dates.js";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Common";
import { describeWarrantyName } from "../../components/Equipment/describeWarrantyName";
import {
  ChoiceField,
  DateField,
  FieldPair,
  SelectField,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { FormScreen, PermissionGate } from "../../components/Page";
import { useFormDisclosures } from "../../components/Sharing/useFormDisclosures";
import { useClient, useRecords, useRow } from "../../context/RecordsContext";
import { useToday } from "../../hooks/useToday";
import { useTrash } from "../../hooks/useTrash";
import { selectDocuments } from "../../selectors/equipment";

/** An approximate date would become an exact one as a warranty's start. */
const findExactStart = (item) =>
  item[["purchaseDate", "installDate"].find((field) => item[field] && !item.precision?.[field])];

const YEARS = [1, 2, 3, 5, 6, 10];
const LIFETIME = "lifetime";

const BLANK = {
  provider: "",
  endDate: "",
  preset: null,
  documentId: "",
  phone: "",
  policyNumber: "",
  coverage: "",
};

const endAfter = (startDate, years) => plusMonths(startDate, years * 12);

const lengthOf = ({ lifetime, startDate, endDate }) =>
  lifetime ? LIFETIME : YEARS.find((years) => endAfter(startDate, years) === endDate);

function Term() {
  const { t } = useTranslation();
  const { getValues, setValue, clearErrors } = useFormContext();
  const lifetime = useWatch({ name: "preset" }) === LIFETIME;
  const lengths = [
    ...YEARS.map((count) => ({ value: count, label: t("common.years", { count }) })),
    { value: LIFETIME, label: t("warranty.lifetime") },
  ];

  const followLength = () => {
    const { startDate, preset } = getValues();
    if (!YEARS.includes(preset) || !date.safeParse(startDate).success) return;
    setValue("endDate", endAfter(startDate, preset));
    clearErrors();
  };

  return (
    <>
      <DateField name="startDate" label={t("warranty.start")} onChange={followLength} />
      <ChoiceField
        name="preset"
        label={t("warranty.length")}
        options={lengths}
        onChange={followLength}
      />
      {!lifetime && (
        <DateField
          name="endDate"
          label={t("warranty.end")}
          onChange={() => setValue("preset", null)}
        />
      )}
    </>
  );
}

/** The three fields of a term are one decision, so an edit sends them together. */
const termOf = ({ startDate, endDate, preset }) => ({
  startDate,
  endDate,
  lifetime: preset === LIFETIME,
});

function WarrantyForm({ item, warranty }) {
  const { t } = useTranslation();
  const client = useClient();
  const trash = useTrash("deleteWarranty", {
    id: warranty?.id,
    name: describeWarrantyName(t, warranty),
  });
  const today = useToday();
  const documents = useRecords(selectDocuments, item.id).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const start = warranty
    ? { ...warranty, preset: lengthOf(warranty) }
    : { provider: item.brand, startDate: findExactStart(item) };
  const form = useRecordForm("warranty", { ...BLANK, startDate: today }, start);

  const row = warranty ?? { itemId: item.id, scope: item.scope };
  const { notice, listDecisions } = useFormDisclosures(form, { table: "warranties", row });

  const save = (values, { changes, seen }) => {
    const disclosures = listDecisions();
    if (!warranty)
      return client.run("addWarranty", {
        ...values,
        ...termOf(values),
        itemId: item.id,
        disclosures,
      });
    const term =
      ["startDate", "endDate", "preset"].some((field) => field in changes) && termOf(values);
    return client.run(
      "editWarranty",
      { ...changes, ...term, id: warranty.id, disclosures },
      { seen },
    );
  };
  const remove = () => trash().then(() => true);

  return (
    <FormScreen
      form={form}
      title={t(warranty ? "warranty.edit" : "warranty.add")}
      onSave={save}
      onDelete={warranty && remove}
    >
      <Card>
        <TextField name="provider" label={t("warranty.provider")} />
        {notice}
        <Term />
        {documents.length > 0 && (
          <SelectField
            name="documentId"
            label={t("warranty.document")}
            options={[{ value: "", label: t("item.none") }, ...documents]}
          />
        )}
      </Card>
      <Card>
        <FieldPair>
          <TextField name="phone" kind="phone" label={t("warranty.phone")} />
          <TextField name="policyNumber" kind="code" label={t("warranty.policyNumber")} />
        </FieldPair>
        <TextField
          name="coverage"
          kind="multiline"
          label={t("warranty.coverage")}
          placeholder={t("warranty.coverageExample")}
        />
      </Card>
    </FormScreen>
  );
}

/** Edits the warranty `id`, or adds one to `itemId`. */
export default function WarrantyEditor({ route: { params = {} } }) {
  const warranty = useRow("warranties", params.id);
  const item = useRow("items", warranty?.itemId ?? params.itemId);
  return (
    <PermissionGate capability="edit" row={item}>
      <WarrantyForm item={item} warranty={warranty} />
    </PermissionGate>
  );
}
