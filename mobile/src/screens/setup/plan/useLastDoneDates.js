import { useLayoutEffect, useMemo } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useRecordForm } from "../../../components/Fields";
import DraftNotice from "../../../components/Fields/DraftNotice";
import { useDraft } from "../../../components/Fields/useDraft";
import { joinDetails, useFormat } from "../../../hooks/useFormat";

/** Holds when each proposed task was last done, by proposal id, in a `form` that keeps a draft. */
export const useLastDoneDates = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useRecordForm("lastDoneDates", { answers: [] });
  const { field } = useController({ control: form.control, name: "answers" });
  const { hasFailed } = useDraft(form, { title: t("housePlan.title"), opensWithRoute: true });
  const { value: answers, onChange: setAnswers } = field;

  useLayoutEffect(() =>
    form.draft.describeField("answers", {
      label: t("suggestion.lastDone"),
      format: (list) =>
        list.map(({ title, date }) => joinDetails(title, format.date(date))).join("\n"),
    }),
  );

  const setLastDoneDate = ({ id, item, suggestion }, date) => {
    const others = answers.filter((answer) => answer.id !== id);
    const title = joinDetails(item.name, t(`suggestions.${suggestion.key}`));
    setAnswers(date ? [...others, { id, title, date }] : others);
  };

  return {
    form,
    draftNotice: <DraftNotice form={form} hasFailed={hasFailed} />,
    lastDoneDates: useMemo(
      () => Object.fromEntries(answers.map(({ id, date }) => [id, date])),
      [answers],
    ),
    setLastDoneDate,
  };
};
