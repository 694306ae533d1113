import { compareVisitTimes } from "../confirmations.js";
import { isClash, isDueOn, listClashingVisits, listVisits } from "../visits.js";

const at = (day, time = "09:00") => `2027-03-${day}T${time}:00.000Z`;

const createVisit = (scheduledAt, values) => ({
  id: scheduledAt,
  scheduledAt,
  durationMinutes: 60,
  technicianId: "theo",
  ...values,
});

const createJob = ([first, ...others], values) => ({
  id: "job",
  status: "scheduled",
  scheduledAt: at(first),
  technicianId: "theo",
  furtherVisits: others.map((day) => createVisit(at(day))),
  ...values,
});

test("a job that was stored before visits existed has one visit of an hour", () => {
  const job = { id: "job", scheduledAt: at(10), technicianId: "theo" };
  expect(listVisits(job)).toEqual([{ ...job, durationMinutes: 60 }]);
});

test("a completed job has no visit after the day of its signature", () => {
  const job = createJob([10, 11, 12], { completedDate: "2027-03-11", signedAt: at(11, "08:45") });
  expect(listVisits(job).map(({ scheduledAt }) => scheduledAt)).toEqual([at(10), at(11)]);
});

test.each([
  ["starts during it", createVisit(at(10, "09:30")), true],
  ["runs into it", createVisit(at(10, "07:30"), { durationMinutes: 120 }), true],
  ["starts as it ends", createVisit(at(10, "10:00")), false],
  ["has another technician", createVisit(at(10, "09:30"), { technicianId: "sam" }), false],
  ["is the same visit", createVisit(at(10, "09:30"), { id: at(10) }), false],
])("clash of the 9:00 visit with one that %s", (_, other, expected) =>
  expect(isClash(createVisit(at(10)), other)).toBe(expected),
);

test("a long visit clashes with each one that it spans", () => {
  const visits = [
    createVisit(at(10), { durationMinutes: 240 }),
    ...["10:00", "12:00", "13:00"].map((time) => createVisit(at(10, time))),
  ];
  expect(listClashingVisits(visits)).toEqual(visits.slice(0, 3));
});

describe("on the 11th", () => {
  const day = { start: at(11, "00:00"), end: at(12, "00:00") };
  const startedOn = (date) => ({ status: "in_progress", startedAt: at(date) });

  test.each([
    ["has its second visit", createJob([10, 11], startedOn(10)), true],
    ["waits for its second visit", createJob([10, 14], startedOn(10)), false],
    ["is unfinished with no visit left", createJob([10], startedOn(10)), true],
    ["was missed", createJob([10]), true],
    ["was started ahead of its visit", createJob([14], startedOn(11)), true],
    ["is booked for later", createJob([12]), false],
  ])("whether a job is due that %s", (_, job, expected) =>
    expect(isDueOn(job, day)).toBe(expected),
  );

  test.each([
    [[], [at(12)], "booked"],
    [[at(12)], [at(12), at(14)], "booked"],
    [[at(12)], [at(13)], "changed"],
    [[at(10), at(12)], [at(10)], "cancelled"],
    [[at(12)], [at(12)], undefined],
    [[at(10)], [], undefined],
  ])("confirmed times %j that become %j are %s", (confirmedTimes, times, expected) =>
    expect(compareVisitTimes(confirmedTimes, times, day.start)?.change).toBe(expected),
  );
});
