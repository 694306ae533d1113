import { getI18n } from "react-i18next";
import { AppState } from "react-native";
import { resolveLook } from "../context/LookContext";
import { scheduleBackgroundTask } from "../device/backgroundTask";
import { notifications } from "../device/notifications";
import { deviceShelf } from "../hooks/useStored";
import { createApi } from "./api";
import { readApiUrl } from "./chosenServer";
import { errorLog } from "./errorLog";
import { acquireClient } from "./sharedClient";

const syncAndAnnounce = async (client, pushChannel) => {
  // Before the sync, so that a sign-out during it leaves the channel unregistered.
  await pushChannel.register(client);
  pushChannel.onReceive(notifications.show);
  await client.load();
  await client.sync();

  const [storedLook] = await deviceShelf.read(["look"]);
  const { language, locale } = resolveLook(storedLook ?? {});
  await getI18n().changeLanguage(language);
  await pushChannel.refresh(locale);
};

const syncInBackground = async ({ defaultUrl, pushChannel }) => {
  const baseUrl = await readApiUrl(defaultUrl);
  const [session] = await deviceShelf.read(["session"]);
  if (!baseUrl || !session || AppState.currentState === "active") return;

  const api = createApi({ baseUrl, token: session.token });
  const { client, opening, release } = acquireClient(session, api);
  try {
    await opening;
    await syncAndAnnounce(client, pushChannel);
  } finally {
    release();
  }
};

/** Has the system send queued work, fetch changes and refill reminders while the app is closed. */
export const startBackgroundSync = (dependencies) =>
  scheduleBackgroundTask(
    "sync",
    () => syncInBackground(dependencies),
    (error) => errorLog.record("sync", error),
  );
