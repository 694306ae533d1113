export const HEAT_EXCHANGER = { label: "Heat exchanger" };
export const TEMPERATURE_RISE = { label: "Temperature rise", unit: "°F" };
export const BURNERS = { label: "Burners" };

export const TUNE_UP = {
  name: "Tune-up",
  points: [
    { ...HEAT_EXCHANGER, kind: "check" },
    { ...TEMPERATURE_RISE, kind: "reading", min: "35", max: "65" },
    { ...BURNERS, kind: "photo" },
  ],
};

/** Starts `TUNE_UP` on the first item of `job`, gives it each of `answers`, and returns it. */
export const fillTuneUp = async (account, job, answers = []) => {
  const input = { ...TUNE_UP, jobId: job.id, itemId: job.itemIds[0] };
  const checklist = await account.create("/job-checklists", input);
  for (const answer of answers) {
    await account.create(`/job-checklists/${checklist.id}/answer`, answer);
  }
  return checklist;
};
