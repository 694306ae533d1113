// Between a visit and its form, which splits `scheduledAt` into a local `date` and `time`.
import { DEFAULT_DURATION_MINUTES } from "@tendbook/domain/features/visits/visits.js";
import { date } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { fromLocalDate, MINUTE } from "@tendbook/domain/utils/dates.js";
import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";

export const BLANK_VISIT = {
  date: "",
  time: "09:00",
  durationMinutes: DEFAULT_DURATION_MINUTES,
  technicianId: "",
  confirmsVisits: false,
};

/** Returns `time` ("HH:mm"), or the next half hour if `day` is today and `time` has passed. */
export const suggestTime = (day, time, now) => {
  if (day !== fromLocalDate(now) || time >= lightFormat(now, "HH:mm")) return time;
  const nextHalfHour = new Date(now.getTime() + (30 - (now.getMinutes() % 30)) * MINUTE);
  return fromLocalDate(nextHalfHour) === day ? lightFormat(nextHalfHour, "HH:mm") : "23:59";
};

const localTime = z
  .object({ date, time: z.iso.time({ precision: -1 }) })
  .transform((values) => new Date(`${values.date}T${values.time}:00`).toISOString());

/** Returns the form's `scheduledAt`, or undefined while its date or time is incomplete. */
export const readScheduledAt = (values) => localTime.safeParse(values).data;

export const parseScheduledAt = (values) => (values.date ? parse(localTime, values) : null);

/** Returns a job or a visit with its `date` and `time`. */
export const toVisitValues = (visit) => {
  if (!visit.scheduledAt) return visit;
  const start = new Date(visit.scheduledAt);
  return { ...visit, date: fromLocalDate(start), time: lightFormat(start, "HH:mm") };
};

export const toVisitInput = (values) => {
  const { durationMinutes, technicianId, confirmsVisits } = values;
  return { scheduledAt: parseScheduledAt(values), durationMinutes, technicianId, confirmsVisits };
};

/** Returns the edited fields, with `scheduledAt` in the place of an edited `date` or `time`. */
export const toVisitChanges = (values, { date: day, time, ...changes }) =>
  day === undefined && time === undefined
    ? changes
    : { ...changes, scheduledAt: parseScheduledAt(values) };
