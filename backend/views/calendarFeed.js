import { createWording } from "@tendbook/domain/documents/wording.js";
import { watchedIn } from "@tendbook/domain/reminders/schedule.js";
import { placeOf } from "@tendbook/domain/reminders/text.js";
import { plusDays } from "@tendbook/domain/rules/dates.js";
import ical, { ICalEventTransparency } from "ical-generator";

const REFRESH_SECONDS = 6 * 60 * 60;

const wording = createWording({
  en: { warranty: "Warranty ends" },
  ar: { warranty: "انتهاء الضمان" },
});

/** Due dates and warranty ends as all-day events. An event keeps its id when its date moves. */
export const calendarFeed = ({ view, viewer, now, appUrl }) => {
  const { language } = viewer.user;
  const { tasks, warranties } = watchedIn(view, viewer);
  const event = (record, { title, date, path }) => ({
    id: `${record.id}@tendbook`,
    stamp: now,
    allDay: true,
    start: date,
    end: plusDays(date, 1),
    summary: `${title}: ${view.get("items", record.itemId).name}`,
    description: placeOf(record, view, language),
    url: `${appUrl}/${path}`,
    transparency: ICalEventTransparency.TRANSPARENT,
  });
  const ofTask = (task) =>
    event(task, { title: task.title, date: task.nextDueDate, path: `tasks/${task.id}` });
  const ofWarranty = (warranty) =>
    event(warranty, {
      title: wording(language)("warranty"),
      date: warranty.endDate,
      path: `items/${warranty.itemId}`,
    });
  const events = [...tasks.map(ofTask), ...warranties.map(ofWarranty)];
  return ical({
    name: "Tendbook",
    prodId: "//Tendbook//Tendbook//EN",
    ttl: REFRESH_SECONDS,
    events,
  }).toString();
};
