import { unique } from "@tendbook/domain/utils/lists.js";

// Apple's limit for `contextualStrings`.
const MAX_HINTS = 100;

/** The names that a job's notes are likely to hold: its equipment, then its parts. */
export const selectSpeechHints = (view, job) => {
  const equipment = view
    .find("items", { id: job.itemIds })
    .flatMap(({ name, brand, model }) => [name, brand, model]);
  const parts = view
    .find("jobLines", { jobId: job.id, kind: "part" })
    .map(({ description }) => description);
  return unique([...equipment, ...parts].filter(Boolean)).slice(0, MAX_HINTS);
};
