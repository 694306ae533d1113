import { parse } from "@tendbook/domain/schema/parse.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LABEL_FIELDS } from "../../services/labelReadings";
import { Button, Chips } from "../Common";
import { TextField, useField } from "../Fields";

const LABEL = ENTITIES.items.inputSchema.pick({ brand: true, model: true, serial: true });

export const BLANK_LABEL = { brand: "", model: "", serial: "" };

/** Validates the form's `values`, and returns those that are not blank. */
export const parseLabel = (values) =>
  Object.fromEntries(Object.entries(parse(LABEL, values)).filter(([, value]) => value));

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
 * What was read, beside the item's `currentValues`, in a `form` of `BLANK_LABEL`. `onCorrect` gets
 * all the fields that the user has edited, after each edit.
 */
export default function ReadingFields({ form, suggestions, currentValues, onCorrect }) {
  const { t } = useTranslation();
  const [corrections, setCorrections] = useState(
    () => form.draft.getEdits(form.getValues()).changes,
  );
  const addCorrections = (values) => {
    const newCorrections = { ...corrections, ...values };
    setCorrections(newCorrections);
    onCorrect?.(newCorrections);
  };
  // A live barcode has no caption, so it can be assigned to the wrong field.
  const swapValues = () => {
    const { model, serial } = form.getValues();
    form.setValue("model", serial, { shouldDirty: true });
    form.setValue("serial", model, { shouldDirty: true });
    addCorrections({ model: serial, serial: model });
  };
  return (
    <>
      {LABEL_FIELDS.map((name) => (
        <Reading
          key={name}
          name={name}
          currentValue={currentValues[name]}
          readings={suggestions[name]}
          isEdited={name in corrections}
          onEdit={(value) => addCorrections({ [name]: value })}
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
    </>
  );
}
