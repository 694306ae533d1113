import { watchedIn } from "@tendbook/domain/features/reminders/schedule.js";
import { placeOf } from "@tendbook/domain/features/reminders/text.js";
import { getVisitEnd, listVisits } from "@tendbook/domain/features/visits/visits.js";
import { createWording } from "@tendbook/domain/templates/wording.js";
import { dateIn, plusDays } from "@tendbook/domain/utils/dates.js";
import { sortedBy } from "@tendbook/domain/utils/lists.js";
import ical, { ICalEventTransparency } from "ical-generator";
import { foldLines } from "../utils/foldLines.js";
import { mapInSlices } from "../utils/timeSlices.js";

const MAX_EVENTS = 1000;
const REFRESH_SECONDS = 6 * 60 * 60;
const CALENDAR_END = "END:VCALENDAR";

const wording = createWording({
  en: { warranty: "Warranty ends", workWarranty: "Warranty on work ends" },
  ar: { warranty: "انتهاء الضمان", workWarranty: "انتهاء ضمان العمل" },
});

/** The job's problem is left out, since it may hold a gate code. */
const listVisitEvents = (job, { jobView, viewer, now, appUrl }) =>
  listVisits(job)
    .filter(({ technicianId }) => technicianId === viewer.user.id)
    .map((visit) => ({
      id: `${job.id}.${visit.id}@tendbook`,
      stamp: now,
      start: visit.scheduledAt,
      end: getVisitEnd(visit),
      summary: jobView.get("customers", job.customerId).name,
      location: jobView.get("properties", job.propertyId)?.address,
      url: `${appUrl}/jobs/${job.id}`,
      description: `${appUrl}/jobs/${job.id}`,
    }));

/** Serializing a full calendar in one call would block the event loop. */
const serializeCalendar = async (events) => {
  const calendar = ical({
    name: "Tendbook",
    prodId: "//Tendbook//Tendbook//EN",
    ttl: REFRESH_SECONDS,
  });
  const [header] = calendar.toString().split(CALENDAR_END);
  const texts = await mapInSlices(events, (event) =>
    Buffer.from(foldLines(calendar.createEvent(event).toString())),
  );
  return header + Buffer.concat(texts) + CALENDAR_END;
};

/** The soonest due dates, warranty ends and visits, as events that keep their ids as they move. */
export const calendarFeed = async ({ view, jobView, viewer, now, appUrl }) => {
  const { language, timeZone } = viewer.user;
  const { tasks, warranties } = watchedIn(view, viewer);
  const createEvent = (record, { title, date, path }) => ({
    id: `${record.id}@tendbook`,
    stamp: now,
    allDay: true,
    start: date,
    end: plusDays(date, 1),
    // Calendars list only the summary, so it includes the property and unit.
    summary: `${title}: ${placeOf(record, view, language)}`,
    url: `${appUrl}/${path}`,
    // Google Calendar does not display the URL property.
    description: `${appUrl}/${path}`,
    transparency: ICalEventTransparency.TRANSPARENT,
  });
  const createTaskEvent = (task) =>
    createEvent(task, { title: task.title, date: task.nextDueDate, path: `tasks/${task.id}` });
  const createWarrantyEvent = (warranty) =>
    createEvent(warranty, {
      title: wording(language)(warranty.coversWork ? "workWarranty" : "warranty"),
      date: warranty.endDate,
      path: `items/${warranty.itemId}`,
    });
  const today = dateIn(now, timeZone);
  const activeWarranties = warranties.filter(({ endDate }) => endDate >= today);
  const all = [
    ...(await mapInSlices(tasks, createTaskEvent)),
    ...(await mapInSlices(activeWarranties, createWarrantyEvent)),
    ...jobView
      .find("jobs")
      .flatMap((job) => listVisitEvents(job, { jobView, viewer, now, appUrl })),
  ];
  return serializeCalendar(sortedBy(all, ({ start }) => start).slice(0, MAX_EVENTS));
};
