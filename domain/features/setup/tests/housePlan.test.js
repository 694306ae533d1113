import { daysBetween } from "../../../utils/dates.js";
import { TYPES } from "../../equipment/catalog/equipment.js";
import { firstDueFrom } from "../../maintenance/dueDates.js";
import { buildHousePlan } from "../housePlan.js";

const TODAY = "2027-01-09";

const createItem = (type, values) => ({
  id: type,
  type,
  category: TYPES[type].category,
  ...values,
});

const HOUSE_TYPES = `refrigerator range dishwasher microwave range_hood waste_disposer washer dryer
  furnace central_air chimney tank_heater water_softener sump_pump toilet shower smoke_alarm
  co_alarm fire_extinguisher electrical_panel roof gutters windows garage_door deck`.split(/\s+/);

const buildPlan = (items, options) =>
  buildHousePlan({ items, tasks: [], today: TODAY, timeZone: "UTC", ...options });

const getPeakWeeklyMinutes = (plan) => {
  const minutesByWeek = Array(53).fill(0);
  for (const { suggestion, dueDate } of plan) {
    for (let date = dueDate; date <= "2028-01-09"; date = firstDueFrom(suggestion, date))
      minutesByWeek[Math.floor(daysBetween(TODAY, date) / 7)] += suggestion.minutes;
  }
  return Math.max(...minutesByWeek);
};

test("no week of a 25-item house takes more than two and a half hours", () => {
  const plan = buildPlan(HOUSE_TYPES.map((type) => createItem(type)));
  expect(getPeakWeeklyMinutes(plan)).toBeLessThanOrEqual(150);
});

test("no week takes more than three and a half hours when all 25 items are old", () => {
  const plan = buildPlan(
    HOUSE_TYPES.map((type) => createItem(type, { installDate: "2005-01-01" })),
  );
  expect(getPeakWeeklyMinutes(plan)).toBeLessThanOrEqual(210);
});

test("spreading keeps each task within its window", () => {
  const plan = buildPlan(HOUSE_TYPES.map((type) => createItem(type)));
  const isOutside = ({ dueDate, dueWindow }) =>
    dueDate < dueWindow.earliest || dueDate > dueWindow.latest;
  expect(plan.filter(isOutside)).toEqual([]);
});

test("a week with an existing task is avoided", () => {
  const items = [createItem("dryer")];
  const [{ dueDate }] = buildPlan(items);
  const task = { itemId: "other", title: "Paint", active: true, intervalDays: 365 };
  const [proposal] = buildPlan(items, { tasks: [{ ...task, nextDueDate: dueDate }] });
  expect(daysBetween(dueDate, proposal.dueDate)).toBe(7);
});

test("a task counts from its last-done date", () => {
  const lastDoneDates = { "dryer/cleanVent": "2026-11-02" };
  expect(buildPlan([createItem("dryer")], { lastDoneDates })).toMatchObject([
    { dueDate: "2027-11-02" },
  ]);
});

test("an item that has a recurring task, even a paused one, is left out", () => {
  const tasks = [{ itemId: "dryer", title: "Wipe", intervalDays: 30, active: false }];
  expect(buildPlan([createItem("dryer")], { tasks })).toEqual([]);
});

test("an item that has only a one-off task is planned", () => {
  const tasks = [{ itemId: "dryer", title: "Fix the door", active: true, nextDueDate: TODAY }];
  expect(buildPlan([createItem("dryer")], { tasks })).toHaveLength(1);
});

test.each([
  ["retired", createItem("dryer", { retiredDate: TODAY })],
  ["deleted", createItem("dryer", { deletedAt: `${TODAY}T00:00:00.000Z` })],
  ["typeless", { id: "sofa", category: "other", type: null }],
])("a %s item is left out", (_label, item) => expect(buildPlan([item])).toEqual([]));
