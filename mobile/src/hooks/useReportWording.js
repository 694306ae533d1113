import { reportWording } from "@tendbook/domain/features/reports/templates/wording.js";
import { useTranslation } from "react-i18next";
import { useFormat } from "./useFormat";

/** The `{ t, format }` that the report's own describers take, so a screen says what the PDF does. */
export const useReportWording = () => ({
  t: reportWording(useTranslation().i18n.language),
  format: useFormat(),
});
