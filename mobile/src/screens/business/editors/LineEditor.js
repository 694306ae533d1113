import { splitDiscount } from "@tendbook/domain/features/billing/discounts.js";
import { isTaxedByDefault } from "@tendbook/domain/features/billing/taxes.js";
import { isDiscount } from "@tendbook/domain/features/business/invoice.js";
import { isSigned } from "@tendbook/domain/features/business/jobStatus.js";
import { splitSign } from "@tendbook/domain/utils/money.js";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import KindField from "../../../components/Billing/KindField";
import { Card, Notice } from "../../../components/Common";
import {
  FieldPair,
  SelectField,
  SwitchField,
  TextField,
  useRecordForm,
} from "../../../components/Fields";
import { FormScreen } from "../../../components/Page";
import { useClient, useRecords, useRow } from "../../../context/RecordsContext";
import { useConfirmedRun } from "../../../hooks/useConfirmedRun";
import { selectJobLines } from "../../../selectors/billing";
import { selectJobItems } from "../../../selectors/business";
import DiscountFields from "./DiscountFields";
import PriceSuggestions from "./PriceSuggestions";
import { withJobPart } from "./withJobPart";

const BLANK = {
  kind: "part",
  description: "",
  quantity: "1",
  unitPrice: "",
  percent: "",
  taxable: true,
  itemId: "",
};

/** Hours can be typed as 1:30, and a decimal keypad has no colon. */
const HOURS_KEYPAD = { inputMode: undefined, keyboardType: "numbers-and-punctuation" };

function ChargeFields({ job, business, isBlank }) {
  const { t } = useTranslation();
  const isLabour = useWatch({ name: "kind" }) === "labour";
  return (
    <>
      <KindField business={business} />
      <TextField name="description" label={t("line.description")} autoFocus={isBlank} />
      {isBlank && <PriceSuggestions job={job} />}
      <FieldPair minWidth={120}>
        <TextField
          name="quantity"
          kind="decimal"
          label={t("line.quantity")}
          selectTextOnFocus
          {...(isLabour && { ...HOURS_KEYPAD, hint: t("line.hoursHint") })}
        />
        <TextField
          name="unitPrice"
          kind="decimal"
          label={t("line.unitPrice")}
          unit={job.currency}
        />
      </FieldPair>
    </>
  );
}

/** A discount's form holds its price with no sign. */
const toLineInput = ({ percent, ...values }, isDiscountForm) =>
  isDiscountForm && values.unitPrice
    ? { ...values, unitPrice: `-${splitSign(values.unitPrice).magnitude}` }
    : values;

/** A percentage that comes off before tax becomes two lines on a job that is only partly taxed. */
const listNewLines = (values, lines) =>
  values.percent && values.taxable && Number(values.unitPrice) > 0
    ? splitDiscount(values.unitPrice, lines).map((part) => ({ ...values, ...part }))
    : [values];

/** Edits `line`, or adds one: the listed price `priceId`, or a blank one of `kind` or a "discount". */
function LineEditor({ job, row: line, params: { kind, priceId } }) {
  const { t } = useTranslation();
  const client = useClient();
  const confirmedRun = useConfirmedRun();
  const business = useRow("businesses", job.businessId);
  const price = useRow("linePrices", priceId);
  const items = useRecords(selectJobItems, job);
  const lines = useRecords(selectJobLines, job.id);
  const isDiscountForm = line ? isDiscount(line) && line.quantity === "1" : kind === "discount";
  const discount = line
    ? { ...line, unitPrice: splitSign(line.unitPrice).magnitude }
    : { description: t("line.kinds.discount") };
  const charge = line ?? price ?? { kind, taxable: isTaxedByDefault(business, kind) };
  const form = useRecordForm("line", BLANK, isDiscountForm ? discount : charge);
  const toInput = (values) => toLineInput(values, isDiscountForm);
  const editing = {
    title: t(isDiscountForm ? "discount.edit" : "line.edit"),
    onSave: (values, { changes, seen }) =>
      client.run("editJobLine", { ...toInput(changes), id: line.id }, { seen: toInput(seen) }),
    onDelete: () =>
      confirmedRun(
        "deleteJobLine",
        { id: line.id },
        { title: t("common.deleteThis", { name: line.description }) },
      ),
  };
  const adding = {
    title: t(isDiscountForm ? "discount.add" : "line.add"),
    onSave: (values) =>
      client.runAll(
        listNewLines(values, lines).map((newLine) => ({
          name: "addJobLine",
          input: { ...toInput(newLine), jobId: job.id },
        })),
      ),
  };
  const owners = [
    { value: "", label: t("line.wholeJob") },
    ...items.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormScreen form={form} {...(line ? editing : adding)}>
      {isSigned(job) && <Notice tone="warning" message={t("line.signedWarning")} />}
      <Card>
        {isDiscountForm ? (
          <DiscountFields job={job} lines={lines} isNew={!line} />
        ) : (
          <ChargeFields job={job} business={business} isBlank={!line && !price} />
        )}
        {Number(job.taxRate) > 0 && (
          <SwitchField
            name="taxable"
            label={t(isDiscountForm ? "discount.beforeTax" : "billing.taxed")}
          />
        )}
        {items.length > 1 && (
          <SelectField
            name="itemId"
            label={t("line.item")}
            hint={t("line.itemHint")}
            options={owners}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export default withJobPart("jobLines", LineEditor);
