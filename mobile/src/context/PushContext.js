import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { notifications } from "../device/notifications";
import { useStored } from "../hooks/useStored";
import { useSession } from "./SessionContext";

const PushContext = createContext(null);

/** Android lets an app ask twice, so only the app knows that the first answer was no. */
const permissionOf = (system, hasAsked) => {
  if (!system || hasAsked === undefined) return "unknown";
  if (system.allowed) return "allowed";
  return system.canAsk && !hasAsked ? "unasked" : "denied";
};

/** The PushChannel that the app was handed, and whether this device may show notifications. */
export function PushProvider({ channel, children }) {
  const signedIn = Boolean(useSession().session);
  const [system, setSystem] = useState(null);
  const [hasAsked, setHasAsked] = useStored("askedToNotify");

  useEffect(() => {
    const check = () => notifications.permission().then(setSystem);
    check();
    // The user may have been to the system's settings.
    const appState = AppState.addEventListener("change", check);
    return () => appState.remove();
  }, []);

  useEffect(() => {
    if (!signedIn) channel.unregister();
  }, [channel, signedIn]);

  const value = useMemo(() => {
    const ask = async () => {
      await notifications.ask();
      setSystem(await notifications.permission());
      await setHasAsked(true);
    };
    return {
      channel,
      permission: permissionOf(system, hasAsked),
      ask: system?.canAsk ? ask : null,
    };
  }, [channel, system, hasAsked, setHasAsked]);

  return <PushContext value={value}>{children}</PushContext>;
}

/** `permission` is "unknown", "unasked", "allowed" or "denied". `ask` is null once it is futile. */
export const usePush = () => useContext(PushContext);
