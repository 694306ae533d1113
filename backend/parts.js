import { EventEmitter } from "node:events";
import { createPrinter } from "./adapters/chromiumPrinter.js";
import { createPdfMerger } from "./adapters/pdfMerger.js";
import { createPictures } from "./adapters/pictures.js";
import { createTranscriber } from "./adapters/speech/transcriber.js";
import { createSheetReader } from "./adapters/spreadsheets/sheetReader.js";
import { createTextReader } from "./adapters/text/textReader.js";
import { createWorkerProcess } from "./adapters/workerProcess.js";
import { createWorker } from "./background/worker.js";
import { createFairStore } from "./database/fairStore.js";
import { createRestoreQueue } from "./services/exports/restore/restoreAccount.js";
import { createHealthChecker } from "./services/health/healthChecker.js";
import { createTransmissionQueue } from "./services/mail/transmitOnce.js";
import { createPushChannel } from "./services/reminders/pushChannel.js";
import { createSubscriptions } from "./sync/subscriptions.js";

/**
 * Everything that the server works with. An entry point hands in the `store`, `mailer`, `media`,
 * `logger` and `publicUrl`, and may replace any of the rest, which start only when first used.
 * The PushChannel needs the other parts, so it is replaced as `createPush(parts)`.
 */
export const assembleParts = (given) => {
  const workerProcess = createWorkerProcess();
  const parts = {
    clock: { now: () => new Date().toISOString() },
    signals: new EventEmitter(),
    workerProcess,
    pictures: createPictures({ workerProcess }),
    pdfMerger: createPdfMerger({ workerProcess }),
    printer: createPrinter({ ...given, workerProcess }),
    transcriber: createTranscriber({ speechCommand: given.speechCommand, workerProcess }),
    textReader: createTextReader({ workerProcess }),
    sheetReader: createSheetReader({ workerProcess }),
    enqueueTransmission: createTransmissionQueue(),
    enqueueRestore: createRestoreQueue(),
    createPush: createPushChannel,
    ...given,
    store: createFairStore(given.store),
  };
  parts.healthChecker = createHealthChecker(parts);
  parts.subscriptions = createSubscriptions(parts);
  parts.push = parts.createPush(parts);
  parts.worker = createWorker(parts);
  return parts;
};

export const closeParts = async (parts) => {
  await parts.worker.stop();
  await parts.healthChecker.idle();
  await Promise.all(Object.values(parts).map((part) => part?.close?.()));
};
