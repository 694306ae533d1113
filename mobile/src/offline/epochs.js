// An epoch, `{ outboxId, number, oldestNumber }`, is a period of this device's work. Each outbox entry
// keeps the one that it was made in. When it began, the device held no entry from before epoch
// `oldestNumber`, so the server may sweep those receipts. No clock takes part in that.
import { newId } from "@tendbook/domain/utils/ids.js";

const KEY = "current";

export const isSameEpoch = (first, second) =>
  first?.outboxId === second?.outboxId && first?.number === second?.number;

/** The epoch is read from `storage` each time, because another tab may have advanced it. */
export const createEpochStore = (storage) => {
  const getCurrent = async () => {
    const [storedEpoch] = await storage.read([KEY]);
    if (storedEpoch) return storedEpoch;
    const epoch = { outboxId: newId(), number: 1, oldestNumber: 1 };
    await storage.write([[KEY, epoch]]);
    return epoch;
  };

  return {
    getCurrent,
    /** Starts the next epoch. `heldEntries` are all that the device may still send. */
    advance: async (heldEntries) => {
      const current = await getCurrent();
      const number = current.number + 1;
      const oldestNumber = heldEntries
        .filter(({ epoch }) => epoch?.outboxId === current.outboxId)
        .reduce((oldest, { epoch }) => Math.min(oldest, epoch.number), number);
      await storage.write([[KEY, { ...current, number, oldestNumber }]]);
    },
    /** Gives later work a new `outboxId`: at sign-out, or if this storage may be an old copy. */
    reset: () => storage.remove([KEY]),
  };
};
