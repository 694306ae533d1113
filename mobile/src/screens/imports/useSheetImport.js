import { invalid } from "@tendbook/domain/errors/refusal.js";
import { MAX_ARCHIVE_MB, MAX_SHEET_MB } from "@tendbook/domain/features/imports/limits.js";
import { useRef, useState } from "react";
import { useClient } from "../../context/RecordsContext";
import { toFormPart } from "../../device/fileStore";
import { pickAnyFile } from "../../device/pickers";

/** The choices that name rows or columns, and so hold for one sheet only. */
const SHEET_CHOICES = {
  titled: undefined,
  headerRow: undefined,
  mapping: {},
  corrections: {},
  include: [],
};

const FIRST_CHOICES = { notes: true, revive: false, ...SHEET_CHOICES };

const FIRST_SELECTION = { skippedRows: new Set(), decisions: {}, update: false };

const toFields = (values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, typeof value === "string" ? value : JSON.stringify(value)]),
  );

const checkFileSize = ({ name, sizeBytes }) => {
  const limit = /\.zip$/i.test(name) ? MAX_ARCHIVE_MB : MAX_SHEET_MB;
  if (sizeBytes > limit * 1024 ** 2) throw invalid(`file_too_large:${limit}`);
};

/**
 * One import, from picking its `file` to the `result` of saving it. The server keeps nothing of a
 * `preview`, so each change of `choices` sends the file again. The `selection` of rows and changes
 * does not affect how the file is read, and is sent only to save. `target` is the kind and place.
 */
export const useSheetImport = (target) => {
  const client = useClient();
  const [shown, setShown] = useState({});
  const [asked, setAsked] = useState(null);
  const latest = useRef(null);

  const send = (url, { file, choices }, otherValues) => {
    const fields = toFields({ ...target, ...choices, ...otherValues });
    return client.online((api) => api.upload(url, toFormPart(file), { fields }));
  };

  const showPreview = (request, preview) =>
    setShown((previous) => {
      const isSameSheet =
        previous.file === request.file && previous.preview.sheet === preview.sheet;
      return { ...request, preview, selection: isSameSheet ? previous.selection : FIRST_SELECTION };
    });

  /** Should it fail, the last preview stays, with the choices that made it. */
  const show = async (request) => {
    latest.current = request;
    setAsked(request);
    try {
      const preview = await send("/imports/preview", request, { cells: true });
      if (latest.current === request) showPreview(request, preview);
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
    chooseSheet: (sheet) => show({ file, choices: { ...choices, ...SHEET_CHOICES, sheet } }),
    select: (changes) =>
      setShown((previous) => ({ ...previous, selection: { ...previous.selection, ...changes } })),
    save: async () => {
      const { skippedRows, ...selection } = shown.selection;
      setShown({ result: await send("/imports", shown, { ...selection, skip: [...skippedRows] }) });
    },
    pick: async () => {
      const picked = await pickAnyFile();
      if (!picked) return;
      checkFileSize(picked);
      await show({ file: picked, choices: FIRST_CHOICES });
    },
  };
};
