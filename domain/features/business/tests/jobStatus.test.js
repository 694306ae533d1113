import { afterStep, obstacleTo, queueOf } from "../jobStatus.js";

const STATUSES = ["requested", "scheduled", "in_progress", "completed", "invoiced", "cancelled"];

const UNSIGNED = { contentDigest: "now", signatureKey: null, signedDigest: null };
const SIGNED = { contentDigest: "now", signatureKey: "ink", signedDigest: "now" };
const OUTDATED = { ...SIGNED, signedDigest: "before" };

const outcome = (step, job) => obstacleTo(step, job) ?? afterStep(step, job).status;

test.each([
  ["start", "in_progress in_progress in_progress job_completed job_invoiced job_cancelled"],
  ["change", "requested scheduled in_progress completed job_invoiced job_cancelled"],
  ["sign", "job_not_started job_not_started in_progress completed job_invoiced job_cancelled"],
  ["complete", "job_not_started job_not_started completed completed invoiced job_cancelled"],
  [
    "invoice",
    "job_not_completed job_not_completed job_not_completed invoiced invoiced job_cancelled",
  ],
  ["cancel", "cancelled cancelled cancelled cancelled cancelled cancelled"],
])("%s, from each status in turn", (step, outcomes) => {
  expect(STATUSES.map((status) => outcome(step, { ...SIGNED, status }))).toEqual(
    outcomes.split(" "),
  );
});

test.each([
  ["complete", "in_progress"],
  ["invoice", "completed"],
])("to %s a job, its signature must count", (step, status) => {
  expect(outcome(step, { ...UNSIGNED, status })).toBe("signature_needed");
  expect(outcome(step, { ...OUTDATED, status })).toBe("signature_outdated");
});

test.each([
  [{}, "requested"],
  [{ scheduledAt: "2027-01-07T09:00:00.000Z" }, "scheduled"],
  [{ startedAt: "2027-01-07T09:00:00.000Z" }, "in_progress"],
  [{ completedDate: "2027-01-07" }, "completed"],
])("a job cancelled after %j reopens as %s", (progress, status) => {
  expect(outcome("reissue", { ...progress, status: "cancelled" })).toBe(status);
});

test("a changed job goes back to wait for a signature", () => {
  expect(queueOf({ ...SIGNED, status: "completed" })).toBe("toInvoice");
  expect(queueOf({ ...OUTDATED, status: "completed" })).toBe("awaitingSignature");
});
