import { listStarters } from "@tendbook/domain/features/checklists/starters/index.js";

const [FURNACE_CHECKLIST] = listStarters({ country: "US" }, [], "en");

const PASS = { result: "pass" };

/** Answers by the label of their point. */
export const FURNACE_ANSWERS = {
  Thermostat: PASS,
  "Air filter": PASS,
  Blower: { result: "fail", note: "The bearing is loud. Replace the motor before winter." },
  "Temperature rise": { value: "58" },
};

/** `[days from today, answers]`. */
const PAST_TUNE_UPS = [
  [-727, { "Temperature rise": { value: "46" }, "Flame signal": { value: "4.8" } }],
  [-362, { "Temperature rise": { value: "53" }, "Flame signal": { value: "3.1" } }],
];

export const fillFurnaceChecklist = async ({ run }, job, answers) => {
  const { name, points } = FURNACE_CHECKLIST;
  const { id } = await run("startChecklist", {
    jobId: job.id,
    itemId: job.itemIds[0],
    name,
    points,
  });
  for (const { label, unit } of points.filter((point) => answers[point.label])) {
    await run("answerPoint", { id, label, unit, ...answers[label] });
  }
};

/** Gives the firm its own furnace checklist, and the furnace at `place` readings of earlier years. */
export const addPastTuneUps = async (owner, { businessId, place, signatureKey }) => {
  await owner.run("addChecklist", { ...FURNACE_CHECKLIST, businessId });
  for (const [offset, answers] of PAST_TUNE_UPS) {
    const run = (name, input) => owner.runOnDay(offset, name, input);
    const job = await run("addJob", { ...place, problem: "Tune-up under the service plan" });
    await run("startJob", { id: job.id });
    await fillFurnaceChecklist({ run }, job, answers);
    await run("signJob", { id: job.id, signatureKey });
    for (const step of ["completeJob", "invoiceJob"]) await run(step, { id: job.id });
  }
};
