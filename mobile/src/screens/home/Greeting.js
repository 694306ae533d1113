import { useTranslation } from "react-i18next";
import { Banner } from "../../components/Common";
import { useViewer } from "../../context/RecordsContext";
import { dotted, useFormat } from "../../hooks/useFormat";

/** Counts what the sections below list, and names a task only if none of them does. */
const describeAttention = (t, format, { overdue, soon, ageing, next, hasOwnItems }) => {
  const counts = { overdue: overdue.length, dueSoon: soon.length, ageingCount: ageing.length };
  const [title, ...others] = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`home.${key}`, { count }));
  if (title) return { title, message: dotted(...others) };
  if (!next)
    return {
      title: t("home.nothingDue"),
      message: t(hasOwnItems ? "home.noPlanHelp" : "home.nothingDueHelp"),
    };
  return {
    title: t("home.caughtUp"),
    message: t("home.next", { title: next.title, date: format.date(next.nextDueDate) }),
  };
};

export default function Greeting({ attention }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { displayName } = useViewer().user;
  return (
    <Banner
      eyebrow={displayName && t("home.hello", { name: displayName })}
      {...describeAttention(t, format, attention)}
    />
  );
}
