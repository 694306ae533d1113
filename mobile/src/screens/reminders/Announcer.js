import { KINDS } from "@tendbook/domain/features/reminders/kinds.js";
import { MINUTE } from "@tendbook/domain/utils/dates.js";
import { useEffect, useEffectEvent } from "react";
import { useLook } from "../../context/LookContext";
import { usePush } from "../../context/PushContext";
import { useClient, useSyncStatus } from "../../context/RecordsContext";
import { notifications } from "../../device/notifications";
import { useToday } from "../../hooks/useToday";
import { LOOKS } from "./looks";

// None of this is the user's work, and the bell shows the same, so a failure is let pass.
const ignore = () => {};

const openTapped = (client, navigation, { key, kind, recordId }) => {
  const record = KINDS[kind] && client.view.get(KINDS[kind].table, recordId);
  if (!record) return navigation.navigate("Notices");
  navigation.navigate(...LOOKS[kind].route(record));
  const [notice] = client.view.find("notices", { key, readAt: null });
  if (notice) client.run("readNotice", { id: notice.id }).catch(ignore);
};

const isAddingTask = ({ outbox }) => outbox.some(({ name }) => name === "addTask");

/** The moment to ask is when the user has just set up something to be reminded of. */
const useAskWithFirstTask = () => {
  const { permission, ask } = usePush();
  const isTime = useSyncStatus(isAddingTask) && permission === "unasked";
  const askNow = useEffectEvent(() => ask().catch(ignore));
  useEffect(() => {
    if (isTime) askNow();
  }, [isTime]);
};

/** A tab in the background stops syncing, and a browser has no schedule of its own to go by. */
const useListeningWhileHidden = (client, isAllowed) =>
  useEffect(() => {
    if (!isAllowed || notifications.capacity) return;
    const timer = setInterval(client.sync, MINUTE);
    return () => clearInterval(timer);
  }, [client, isAllowed]);

/** Keeps this device's notifications in step with the records, and opens the one that is tapped. */
export default function Announcer({ navigation }) {
  const client = useClient();
  const { channel, permission } = usePush();
  const { locale } = useLook();
  const today = useToday();
  const revision = useSyncStatus((status) => status.revision);
  useAskWithFirstTask();
  useListeningWhileHidden(client, permission === "allowed");

  useEffect(() => {
    channel.register(client);
    return channel.onReceive(notifications.show);
  }, [channel, client]);

  useEffect(() => {
    channel.refresh(locale).catch(ignore);
  }, [channel, locale, permission, revision, today]);

  useEffect(
    () => notifications.onTap((about) => openTapped(client, navigation, about)),
    [client, navigation],
  );

  return null;
}
