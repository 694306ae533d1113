import { item } from "@tendbook/domain/records/household.js";
import { parse } from "@tendbook/domain/records/parse.js";
import { useEffect, useRef } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import { Button, Chips } from "../../components/Common";
import { Form, FormError, TextField, useField, useRecordForm } from "../../components/Fields";
import { RADIUS } from "../../styles/theme";
import { LABEL_FIELDS } from "./readings";

const LABEL = item.pick({ brand: true, model: true, serial: true });

/** Follows the best reading as better ones arrive, until the user has made their own choice. */
function Reading({ name, readings }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const chosen = useRef(false);
  const choose = () => {
    chosen.current = true;
  };
  const { value, change } = useField(name, choose);
  const [best = ""] = readings;

  useEffect(() => {
    if (!chosen.current) setValue(name, best);
  }, [name, best, setValue]);

  return (
    <>
      <TextField
        name={name}
        kind={name === "brand" ? "text" : "code"}
        label={t(`item.${name}`)}
        onChange={choose}
      />
      {readings.length > 1 && (
        <Chips
          scroll
          label={t("scan.otherReadings")}
          options={readings.map((label) => ({ value: label, label }))}
          value={value}
          onChange={change}
        />
      )}
    </>
  );
}

/** What was read, beside the photo. `onConfirm` gets the fields that are not blank. */
export default function LabelReview({ uri, suggestions, status, onConfirm }) {
  const { t } = useTranslation();
  const form = useRecordForm({ brand: "", model: "", serial: "" });
  const filledIn = (values) =>
    Object.fromEntries(Object.entries(parse(LABEL, values)).filter(([, value]) => value));
  const confirm = () => form.attempt((values) => onConfirm(filledIn(values)));
  return (
    <Form form={form} onSubmit={confirm}>
      {uri && (
        <Image
          source={{ uri }}
          aria-label={t("scan.photoName")}
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      {status}
      {LABEL_FIELDS.map((name) => (
        <Reading key={name} name={name} readings={suggestions[name]} />
      ))}
      <FormError />
      <Button icon="check" label={t("scan.confirm")} onPress={confirm} />
    </Form>
  );
}

const styles = StyleSheet.create({
  photo: { height: 170, borderRadius: RADIUS.control, backgroundColor: "black" },
});
