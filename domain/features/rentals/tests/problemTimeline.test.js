import { buildTimeline, findCurrentVisit, sortProblems } from "../problemTimeline.js";
import { describeStep } from "../templates/problemSteps.js";

const getInstant = (day) => `2027-01-0${day}T09:00:00.000Z`;

const problem = { id: "p", status: "open", reporterName: "Tomás", createdAt: getInstant(1) };

const buildSteps = (...steps) =>
  steps.map((step, index) => ({ id: `s${index}`, createdAt: getInstant(index + 2), ...step }));

test("open problems are sorted by urgency, then newest first, and before resolved ones", () => {
  const problems = [
    { id: "emergency", urgency: "emergency" },
    { id: "urgent", urgency: "urgent" },
    { id: "cached without urgency" },
    { id: "normal", urgency: "normal" },
    { id: "resolved", urgency: "emergency", status: "resolved" },
  ].map((values, index) => ({ ...problem, createdAt: getInstant(index + 1), ...values }));
  expect(sortProblems(problems).map(({ id }) => id)).toEqual([
    "emergency",
    "urgent",
    "normal",
    "cached without urgency",
    "resolved",
  ]);
});

test("a problem with no stored step gets a timeline from its own fields", () => {
  const earlierRepairs = [{ date: "2027-01-02", summary: "Patched" }];
  const stored = { ...problem, earlierRepairs, resolvedDate: "2027-01-05", resolution: "Painted" };
  expect(buildTimeline(stored, [])).toMatchObject([
    { kind: "reported", authorName: "Tomás", createdAt: problem.createdAt },
    { kind: "resolved", date: "2027-01-02", text: "Patched" },
    { kind: "reopened" },
    { kind: "resolved", date: "2027-01-05", text: "Painted" },
  ]);
});

test("an earlier repair whose reopening is stored is listed once", () => {
  const earlierRepairs = [{ date: "2027-01-02", summary: "Patched" }];
  const steps = buildSteps({ kind: "reply" }, { kind: "reopened", resolvedDate: "2027-01-02" });
  const timeline = buildTimeline({ ...problem, earlierRepairs }, steps.toReversed());
  expect(timeline.map(({ kind }) => kind)).toEqual(["reported", "reply", "resolved", "reopened"]);
});

test.each([
  ["its cancellation", { kind: "visitCancelled", visitorName: "Hal" }, undefined],
  ["a reopening", { kind: "reopened" }, undefined],
  ["another visit", { kind: "visit", visitorName: "Rosa" }, "Rosa"],
  ["another visitor's cancellation", { kind: "visitCancelled", visitorName: "Rosa" }, "Hal"],
])("the current visitor after Hal's visit and %s", (_, step, expectedName) => {
  const steps = buildSteps({ kind: "visit", visitorName: "Hal" }, step);
  expect(findCurrentVisit(problem, steps)?.visitorName).toBe(expectedName);
});

test("a visit is worded in the reader's time zone", () => {
  const step = { kind: "visit", visitorName: "Hal", scheduledAt: "2027-01-12T02:00:00Z" };
  expect(describeStep(step, { locale: "en", timeZone: "America/Los_Angeles" })).toMatch(
    /^Hal is coming Mon, Jan 11, 6:00\sPM$/,
  );
});
