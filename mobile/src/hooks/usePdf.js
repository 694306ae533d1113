import { PDF } from "@tendbook/domain/features/media/files.js";
import { useTranslation } from "react-i18next";
import { useClient } from "../context/RecordsContext";
import { shareFile } from "../device/sharing";

/**
 * Returns `sharePdf(path, name, params, data)`, which fetches a PDF with the app's `?language=`, then
 * opens the share sheet or, in a browser, downloads it. `name` ends in ".pdf". `data` is posted.
 */
export const usePdf = () => {
  const client = useClient();
  const { language } = useTranslation().i18n;
  return async (path, name, params, data) => {
    const { bytes } = await client.online((api) =>
      api.download(path, { language, ...params }, data),
    );
    await shareFile({ bytes, name, mime: PDF });
  };
};
