import { formatFor } from "../../../templates/format.js";
import { html } from "../../../templates/html.js";
import { typed } from "../../../templates/page.js";
import { createWording } from "../../../templates/wording.js";
import { sortedBy } from "../../../utils/lists.js";

const wording = createWording({
  en: {
    title: "Maintenance plan",
    nextDue: "Next due",
    task: "Task",
    subject: "For",
    interval: "How often",
    property: "The property",
    overdue: "Overdue",
    once: "Once",
    days_one: "Every day",
    days_other: "Every {{count}} days",
    months_one: "Every month",
    months_other: "Every {{count}} months",
  },
  ar: {
    title: "خطة الصيانة",
    nextDue: "الموعد القادم",
    task: "المهمة",
    subject: "تخص",
    interval: "التكرار",
    property: "العقار",
    overdue: "متأخرة",
    once: "مرة واحدة",
    days_one: "كل يوم",
    days_two: "كل يومين",
    days_few: "كل {{count}} أيام",
    days_many: "كل {{count}} يومًا",
    days_other: "كل {{count}} يوم",
    months_one: "كل شهر",
    months_two: "كل شهرين",
    months_few: "كل {{count}} أشهر",
    months_many: "كل {{count}} شهرًا",
    months_other: "كل {{count}} شهر",
  },
});

const describeInterval = (t, { intervalDays, intervalMonths }) => {
  if (intervalDays) return t("days", { count: intervalDays });
  return intervalMonths ? t("months", { count: intervalMonths }) : t("once");
};

/** The handbook's table of `tasks`, soonest first. Each of `items` has its `place`. */
export const renderPlan = async ({ tasks, items }, { language, today, mapInSlices }) => {
  const t = wording(language);
  const format = formatFor(language);
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const renderTask = (task) => {
    const item = itemsById.get(task.itemId);
    return html`<tr>
      <td class="narrow">
        ${format.date(task.nextDueDate)}
        <p class="muted">${task.nextDueDate < today && t("overdue")}</p>
      </td>
      <td>
        ${typed(task.title)}
        <p class="muted">${typed(task.supplies)}</p>
      </td>
      <td>
        ${typed(item?.name ?? t("property"))}
        <p class="muted">${typed(item?.place)}</p>
      </td>
      <td class="narrow">${describeInterval(t, task)}</td>
    </tr>`;
  };
  const sortedTasks = sortedBy(tasks, ({ nextDueDate, id }) => nextDueDate + id);
  return (
    tasks.length > 0 &&
    html`<h2>${t("title")}</h2>
      <table>
        <thead>
          <tr>
            ${["nextDue", "task", "subject", "interval"].map((key) => html`<th>${t(key)}</th>`)}
          </tr>
        </thead>
        <tbody>
          ${await mapInSlices(sortedTasks, renderTask)}
        </tbody>
      </table>`
  );
};
