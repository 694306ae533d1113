import { isAnswered, isFailed } from "@tendbook/domain/features/checklists/points.js";
import { useTranslation } from "react-i18next";
import { RESULT_LOOKS } from "../../../components/Checklists/ResultPill";
import { Pill } from "../../../components/Common";

export default function ProgressPills({ points }) {
  const { t } = useTranslation();
  const done = points.filter(isAnswered).length;
  const failed = points.filter(isFailed).length;
  return (
    <>
      <Pill
        {...(done === points.length && RESULT_LOOKS.pass)}
        label={t("checklist.progress", { done, total: points.length })}
      />
      {failed > 0 && (
        <Pill {...RESULT_LOOKS.fail} label={t("checklist.failedCount", { count: failed })} />
      )}
    </>
  );
}
