import { notFound } from "@tendbook/domain/errors/refusal.js";
import { loadSettings } from "@tendbook/domain/features/reminders/settings.js";
import { readSnapshot } from "../database/reader.js";
import {
  calendarOfToken,
  endCalendarLink,
  renewCalendarLink,
} from "../services/reminders/calendar.js";
import { subscriberOf, unsubscribe } from "../services/reminders/digest.js";
import { unsubscribePage } from "../views/unsubscribePage.js";

export const showReminderSettings = async ({ parts, viewer }, res) => {
  const settings = await readSnapshot(parts.store, (db) => loadSettings(db, viewer.user));
  const { onDevice, byEmail, hour } = settings;
  res.json({ onDevice, byEmail, hour });
};

export const makeCalendarLink = async (req, res) =>
  res.status(201).json(await renewCalendarLink(req.parts, req.viewer.user));

export const revokeCalendarLink = async (req, res) => {
  await endCalendarLink(req.parts, req.viewer.user);
  res.status(204).end();
};

export const showCalendar = async (req, res) => {
  const calendar = await calendarOfToken(req.parts, req.params.token);
  if (!calendar) throw notFound();
  res.set("X-Robots-Tag", "noindex").type("text/calendar").send(calendar);
};

const unsubscribeStep = (step, act) => async (req, res) => {
  const { token } = req.params;
  const user = /^[\w-]+$/.test(token) && (await subscriberOf(req.parts, token));
  if (!user) return res.status(404).send(unsubscribePage("unknown"));
  await act?.(req.parts, user);
  res.send(unsubscribePage(step, user.language));
};

/** Mail scanners open every link, so opening this one only asks. */
export const offerUnsubscribe = unsubscribeStep("asking");

export const confirmUnsubscribe = unsubscribeStep("done", unsubscribe);
