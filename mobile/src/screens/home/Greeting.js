import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Common";
import { useRecords, useViewer } from "../../context/RecordsContext";
import { useWorkspace } from "../../context/WorkspaceContext";
import { joinDetails, useFormat } from "../../hooks/useFormat";
import { selectOpenProblems } from "../../selectors/rentals";

/** Counts what the sections below list, and names a task only if none of them does. */
const describeAttention = (t, format, attention) => {
  const { problems, overdue, soon, ageing, next, hasOwnItems, readOnly } = attention;
  const lists = {
    "problem.openCount": problems,
    "home.overdue": overdue,
    "home.dueSoon": soon,
    "home.ageingCount": ageing,
  };
  const [title, ...others] = Object.entries(lists)
    .filter(([, rows]) => rows.length > 0)
    .map(([key, rows]) => t(key, { count: rows.length }));
  if (title) return { title, message: joinDetails(...others) };
  if (!next) {
    const helpKey = hasOwnItems ? "home.noPlanHelp" : "home.nothingDueHelp";
    return { title: t("home.nothingDue"), message: !readOnly && t(helpKey) };
  }
  return {
    title: t("home.caughtUp"),
    message: t("home.next", { title: next.title, date: format.date(next.nextDueDate) }),
  };
};

export default function Greeting({ attention }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName } = useViewer().user;
  const { scopes, sold, readOnly } = useWorkspace().workspace;
  const openProblems = useRecords(selectOpenProblems, scopes);
  const problems = sold ? [] : openProblems;
  return (
    <Banner
      eyebrow={displayName && t("home.hello", { name: displayName })}
      {...describeAttention(t, format, { ...attention, problems, readOnly })}
    />
  );
}
