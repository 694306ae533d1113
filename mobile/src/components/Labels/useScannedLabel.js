import { useState } from "react";
import { useClient } from "../../context/RecordsContext";
import { keepPhoto, readLater } from "../../services/labelReadings";
import { Photos } from "../Common";
import ScanButton from "./ScanButton";

/** Puts a confirmed label into the form, and names a nameless item after it. */
const fillFromLabel = (form, values) => {
  const { brand, model, serial } = values;
  const name = form.getValues("name").trim() || [brand, model ?? serial].filter(Boolean).join(" ");
  for (const [field, value] of Object.entries({ ...values, name }))
    form.setValue(field, value, { shouldDirty: true });
};

/** Scanning for the form of the item `id`: show `scanner`, and run its command through `save`. */
export const useScannedLabel = (form, id, { atOnce } = {}) => {
  const client = useClient();
  const [{ photo, unread }, setLabel] = useState({});

  const takeLabel = (label) => {
    setLabel(label);
    fillFromLabel(form, label.values);
    // Not an input of the command: it makes the form dirty even if the label has no values yet.
    form.setValue("hasLabel", true, { shouldDirty: true });
  };
  const save = async (request) => {
    const [saved] = await client.runAll(photo ? [request, keepPhoto(id, photo)] : [request]);
    if (photo && unread) await readLater(client, id, photo);
    return saved;
  };
  const scanner = (
    <>
      <ScanButton atOnce={atOnce} onConfirm={takeLabel} />
      {photo && <Photos keys={[]} unsaved={[photo]} onRemove={() => setLabel({})} />}
    </>
  );
  return { scanner, save };
};
