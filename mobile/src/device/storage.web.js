import { inTurn } from "@tendbook/domain/utils/turns.js";
import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

const store = createStore("tendbook-records", "texts");
const otherTabs = new BroadcastChannel("tendbook-records");

// Asks the browser not to evict unsent work when it runs short of space.
navigator.storage?.persist?.();

export const storage = {
  keys: () => keys(store),
  getMany: (wanted) => getMany(wanted, store),
  setMany: async (entries) => {
    await setMany(entries, store);
    otherTabs.postMessage(entries.map(([key]) => key));
  },
  removeMany: async (unwanted) => {
    await delMany(unwanted, store);
    otherTabs.postMessage(unwanted);
  },
  isFullError: (error) => error?.name === "QuotaExceededError",
  // Locks across tabs exist on HTTPS and loopback, which is everywhere but a developer's network.
  exclusive: navigator.locks
    ? (work) => navigator.locks.request("tendbook-records", work)
    : inTurn(),
  onChange: (listener) => {
    const onMessage = ({ data }) => listener(data);
    otherTabs.addEventListener("message", onMessage);
    return () => otherTabs.removeEventListener("message", onMessage);
  },
};
