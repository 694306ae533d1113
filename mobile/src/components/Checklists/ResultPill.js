import { useTranslation } from "react-i18next";
import { Pill } from "../Common";

export const RESULT_LOOKS = {
  pass: { icon: "check", tone: "success" },
  fail: { icon: "close", tone: "danger" },
};

export default function ResultPill({ result }) {
  const { t } = useTranslation();
  return result ? <Pill {...RESULT_LOOKS[result]} label={t(`point.results.${result}`)} /> : null;
}
