import { invalid } from "@tendbook/domain/errors/refusal.js";
import { MAX_SHEET_BYTES, MAX_SHEET_MB } from "@tendbook/domain/features/imports/limits.js";
import { useRef, useState } from "react";
import { useClient } from "../../context/RecordsContext";
import { toFormPart } from "../../device/fileStore";
import { pickAnyFile } from "../../device/pickers";

const FIRST_CHOICES = { notes: true, titled: true, revive: false, mapping: {} };

const toFields = (values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === "string" ? value : JSON.stringify(value),
    ]),
  );

/**
 * One import, from picking its `file` to the `counts` of what was saved. The server keeps nothing
 * of a `preview`, so each change of `choices` sends the file again. `target` is the kind and place.
 */
export const useSheetImport = (target) => {
  const client = useClient();
  const [shown, setShown] = useState({});
  const [asked, setAsked] = useState(null);
  const latest = useRef(null);

  const send = (url, { file, choices }) => {
    const fields = toFields({ ...target, ...choices });
    return client.online((api) => api.upload(url, toFormPart(file), { fields }));
  };

  /** Should it fail, the last preview stays, with the choices that made it. */
  const show = async (request) => {
    latest.current = request;
    setAsked(request);
    try {
      const preview = await send("/imports/preview", request);
      if (latest.current === request) setShown({ ...request, preview });
    } finally {
      if (latest.current === request) setAsked(null);
    }
  };

  const { file, choices } = asked ?? shown;
  return {
    ...shown,
    choices,
    reading: Boolean(asked),
    choose: (changes) => show({ file, choices: { ...choices, ...changes } }),
    save: async () => setShown(await send("/imports", shown)),
    pick: async () => {
      const picked = await pickAnyFile();
      if (picked?.sizeBytes > MAX_SHEET_BYTES) throw invalid(`file_too_large:${MAX_SHEET_MB}`);
      if (picked) await show({ file: picked, choices: FIRST_CHOICES });
    },
  };
};
