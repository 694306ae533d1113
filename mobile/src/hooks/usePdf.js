import { PDF } from "@tendbook/domain/rules/files.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../context/RecordsContext";
import { shareFile } from "../device/sharing";

/**
 * Returns `sharePdf(path, name, params)`, which fetches a PDF with the app's `?language=`, then
 * opens the share sheet or, in a browser, downloads it. `name` ends in ".pdf".
 */
export const usePdf = () => {
  const client = useClient();
  const { language } = useTranslation().i18n;
  return async (path, name, params) => {
    const { bytes } = await client.online((api) => api.download(path, { language, ...params }));
    await shareFile({ bytes, name, mime: PDF });
  };
};
