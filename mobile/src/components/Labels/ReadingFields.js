import { parse } from "@tendbook/domain/schema/parse.js";
import { ENTITIES } from "@tendbook/domain/schema/registry.js";
import { unique } from "@tendbook/domain/utils/lists.js";
import { useEffect, useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LABEL_FIELDS, TEXT_FIELDS } from "../../services/labelReadings";
import { Button, Chips } from "../Common";
import { TextField, useField } from "../Fields";
import LabelPhoto from "./LabelPhoto";
import PrintedFactField from "./PrintedFactField";
import WordPicker from "./WordPicker";

const fillFields = (value) => Object.fromEntries(LABEL_FIELDS.map((name) => [name, value]));

const LABEL = ENTITIES.items.inputSchema.pick(fillFields(true));

export const BLANK_LABEL = fillFields("");

/** Validates the form's `values`, and returns those that are not blank. */
export const parseLabel = (values) =>
  Object.fromEntries(Object.entries(parse(LABEL, values)).filter(([, value]) => value));

function TextReading({ name, currentValue, readings, onEdit }) {
  const { t } = useTranslation();
  const { value, change } = useField(name, onEdit);
  const isReplacing = Boolean(currentValue && value) && value !== currentValue;
  const options = unique([currentValue, ...readings].filter(Boolean)).map((option) => ({
    value: option,
    label: option === currentValue ? t("scan.keep", { value: option }) : option,
  }));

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

/** Follows the best reading as better ones arrive, until the user has made their own choice. */
function Reading({ isEdited, ...props }) {
  const { name, currentValue, readings } = props;
  const { setValue } = useFormContext();
  // A plate's "air conditioner" must not replace the more exact type that the user chose.
  const [best = ""] = name === "type" && currentValue ? [currentValue] : readings;

  useEffect(() => {
    if (!isEdited) setValue(name, best);
  }, [name, best, isEdited, setValue]);

  return TEXT_FIELDS.includes(name) ? <TextReading {...props} /> : <PrintedFactField {...props} />;
}

function Photo({ uri, suggestions: { words, imageSize }, onPick }) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  if (isPicking) return <WordPicker {...{ uri, words, imageSize, onPick }} />;
  return (
    <>
      <LabelPhoto uri={uri} />
      {words?.length > 0 && (
        <Button
          kind="plain"
          size="small"
          icon="gesture-tap"
          label={t("scan.pickWords")}
          onPress={() => setIsPicking(true)}
        />
      )}
    </>
  );
}

/**
 * The photo at `uri`, its `status`, and what was read beside the item's `currentValues`, in a `form`
 * of `BLANK_LABEL`. `onCorrect` gets all the fields that the user has edited, after each edit.
 */
export default function ReadingFields({
  form,
  uri,
  status,
  suggestions,
  currentValues,
  onCorrect,
}) {
  const { t } = useTranslation();
  const [corrections, setCorrections] = useState(
    () => form.draft.getEdits(form.getValues()).changes,
  );
  const addCorrections = (values) => {
    const newCorrections = { ...corrections, ...values };
    setCorrections(newCorrections);
    onCorrect?.(newCorrections);
  };
  const setValues = (values) => {
    for (const [name, value] of Object.entries(values))
      form.setValue(name, value, { shouldDirty: true });
    addCorrections(values);
  };
  // A live barcode has no caption, so it can be assigned to the wrong field.
  const swapValues = () => {
    const { model, serial } = form.getValues();
    setValues({ model: serial, serial: model });
  };
  const pickValue = (name, value) => setValues({ [name]: value });
  return (
    <>
      {uri && <Photo uri={uri} suggestions={suggestions} onPick={pickValue} />}
      {status}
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
