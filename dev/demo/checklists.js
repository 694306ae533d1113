import { listStarters } from "@tendbook/domain/features/checklists/starters/index.js";

const FINDINGS = {
  Blower: { result: "fail", note: "The bearing is loud. Replace the motor before winter." },
  "Temperature rise": { value: "58" },
  "Flame signal": { value: "3.4" },
  "Static pressure": { value: "0.62" },
};

/** Gives the firm its own copy of the furnace starter. */
export const addFurnaceChecklist = ({ run }, business) =>
  run("addChecklist", { ...listStarters(business, [], "en")[0], businessId: business.id });

export const fillFurnaceChecklist = async ({ run }, job, { name, points }) => {
  const { id } = await run("startChecklist", {
    jobId: job.id,
    itemId: job.itemIds[0],
    name,
    points,
  });
  for (const [index, { label, unit }] of points.entries()) {
    const answer = FINDINGS[label] ?? (index < 3 && { result: "pass" });
    if (answer) await run("answerPoint", { id, label, unit, ...answer });
  }
};
