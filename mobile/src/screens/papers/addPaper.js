import { derivedId } from "@tendbook/domain/utils/ids.js";

/** Adds a picked `file` to the inbox. Repeated with the same file, it adds one paper. */
export const addPaper = (client, file) =>
  client.run(
    "addPaper",
    { id: derivedId("paper", file.key), mediaKey: file.key },
    { files: [file] },
  );
