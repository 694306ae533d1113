import { parse } from "@tendbook/domain/schema/parse.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LABEL_FIELDS } from "../../services/labelReadings";
import { Button, Chips } from "../Common";
import { Form, FormError, TextField, useField, useRecordForm } from "../Fields";
import LabelPhoto from "./LabelPhoto";

const LABEL = ENTITIES.items.inputSchema.pick({ brand: true, model: true, serial: true });

/** Follows the best reading as better ones arrive, until the user has made their own choice. */
function Reading({ name, currentValue, readings, isEdited, onEdit }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { value, change } = useField(name, onEdit);
  const [best = ""] = readings;
  const isReplacing = Boolean(currentValue && value) && value !== currentValue;
  const options = unique([currentValue, ...readings].filter(Boolean)).map((option) => ({
    value: option,
    label: option === currentValue ? t("scan.keep", { value: option }) : option,
  }));

  useEffect(() => {
    if (!isEdited) setValue(name, best);
  }, [name, best, isEdited, setValue]);

  return (
    <>
      <TextField
        name={name}
        kind={name === "brand" ? "text" : "code"}
        label={t(`item.${name}`)}
        hint={isReplacing && t("scan.replaces", { value: currentValue })}
        onChange={onEdit}
      />
      {options.length > 1 && (
        <Chips
          scroll
          label={t("scan.otherReadings")}
          options={options}
          value={value}
          onChange={change}
        />
      )}
    </>
  );
}

/**
 * What was read, beside the photo and the item's `currentValues`. `onConfirm` gets the fields that
 * are not blank.
 */
export default function LabelReview({ uri, suggestions, currentValues, status, onConfirm }) {
  const { t } = useTranslation();
  const form = useRecordForm({ brand: "", model: "", serial: "" });
  const [editedFields, setEditedFields] = useState({});
  const markEdited = (name) => setEditedFields((previous) => ({ ...previous, [name]: true }));
  // A live barcode has no caption, so it can be assigned to the wrong field.
  const swapValues = () => {
    const { model, serial } = form.getValues();
    for (const [name, value] of Object.entries({ model: serial, serial: model })) {
      markEdited(name);
      form.setValue(name, value);
    }
  };
  const filledIn = (values) =>
    Object.fromEntries(Object.entries(parse(LABEL, values)).filter(([, value]) => value));
  const confirm = () => form.attempt((values) => onConfirm(filledIn(values)));
  return (
    <Form form={form} onSubmit={confirm}>
      {uri && <LabelPhoto uri={uri} />}
      {status}
      {LABEL_FIELDS.map((name) => (
        <Reading
          key={name}
          name={name}
          currentValue={currentValues[name]}
          readings={suggestions[name]}
          isEdited={editedFields[name]}
          onEdit={() => markEdited(name)}
        />
      ))}
      {suggestions.model.length + suggestions.serial.length === 1 && (
        <Button
          kind="plain"
          size="small"
          icon="swap-vertical"
          label={t("scan.swap")}
          onPress={swapValues}
        />
      )}
      <FormError />
      <Button icon="check" label={t("scan.confirm")} onPress={confirm} />
    </Form>
  );
}
