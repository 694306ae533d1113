import { derivedId } from "../../utils/ids.js";

export const DEFAULT_SETTINGS = { onDevice: true, byEmail: true, hour: 9 };

/** A user has one row of settings, whichever device first changes them. */
export const settingsId = (user) => derivedId("reminderSettings", user.id);

export const selectSettings = (view, user) =>
  view.get("reminderSettings", settingsId(user)) ?? DEFAULT_SETTINGS;

export const loadSettings = async (db, user) =>
  (await db.get("reminderSettings", settingsId(user))) ?? DEFAULT_SETTINGS;
