import { useTranslation } from "react-i18next";
import {
  DateField,
  FormSheet,
  SwitchField,
  TextField,
  useRecordForm,
} from "../../components/Fields";
import { useClient } from "../../context/RecordsContext";
import { listInputFields } from "../../offline/inputFields";
import { useEntryText } from "./useEntryText";

const MAX_SINGLE_LINE_LENGTH = 40;

const isLong = (text) => text?.length > MAX_SINGLE_LINE_LENGTH || text?.includes("\n");

const INPUTS = {
  text: ({ name, label, value }) => (
    <TextField name={name} label={label} kind={isLong(value) ? "multiline" : "text"} />
  ),
  number: ({ name, label }) => <TextField name={name} label={label} kind="decimal" />,
  amount: ({ name, label, currency }) => (
    <TextField name={name} label={label} kind="decimal" unit={currency} />
  ),
  date: DateField,
  boolean: SwitchField,
};

/** What was signed cannot be edited. A tax rate is typed as a percentage, in its own form. */
export const listEditableFields = (entry) =>
  entry.input.signatureKey
    ? []
    : listInputFields(entry).filter(({ name, kind }) => INPUTS[kind] && name !== "taxRate");

export default function EditEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const client = useClient();
  const { title, getFieldLabel } = useEntryText(entry);
  const fields = listEditableFields(entry);
  const blank = fields.map(({ name, kind }) => [name, kind === "boolean" ? false : ""]);
  const form = useRecordForm("outboxEntry", Object.fromEntries(blank), entry.input);
  return (
    <FormSheet
      form={form}
      title={title}
      saveLabel={t("outbox.saveAndSend")}
      onSave={(values, { changes }) => client.editEntry(entry, changes)}
      onClose={onClose}
    >
      {fields.map(({ kind, name, value }) => {
        const Input = INPUTS[kind];
        const label = getFieldLabel(name);
        return <Input key={name} {...{ name, label, value }} currency={entry.context.currency} />;
      })}
    </FormSheet>
  );
}
