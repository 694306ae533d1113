import { fromLocalDate, MINUTE } from "@tendbook/domain/utils/dates.js";
import { useSyncExternalStore } from "react";

const everyMinute = (listener) => {
  const timer = setInterval(listener, MINUTE);
  return () => clearInterval(timer);
};

const today = () => fromLocalDate(new Date());

/** Today's date where the user is. It turns over at midnight. */
export const useToday = () => useSyncExternalStore(everyMinute, today);
