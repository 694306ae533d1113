import { loadSettings } from "@tendbook/domain/features/reminders/settings.js";
import { readSnapshot } from "../database/reader.js";
import { endCalendarLink, renewCalendarLink } from "../services/reminders/calendar.js";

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
