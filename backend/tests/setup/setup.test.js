import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

beforeEach(() => server.parts.clock.set("2027-01-09T12:00:00Z"));

const createItem = async (values) => {
  const { owner, home } = await newHousehold(server);
  const item = await owner.create("/items", { propertyId: home.id, ...values });
  const accept = (suggestionKey, input) =>
    owner.create("/tasks/accept-suggestion", { itemId: item.id, suggestionKey, ...input });
  return { owner, item, accept };
};

test.each([
  [{ name: "Water heater" }, { category: "water_heater", type: "tank_heater" }],
  [{ name: "Kettle" }, { category: "appliance", type: null }],
  [
    { name: "Water heater", type: null },
    { category: "other", type: null },
  ],
  [
    { name: "Boiler", category: "water_heater" },
    { category: "water_heater", type: null },
  ],
])("an item made with %j has %j", async (values, expected) => {
  expect((await createItem(values)).item).toMatchObject(expected);
});

describe("a 12-year-old heater's anode check", () => {
  const createHeater = () => createItem({ name: "Water heater", installDate: "2015-01-09" });

  test("is due within a month", async () => {
    const { accept } = await createHeater();
    expect(await accept("inspectAnode")).toMatchObject({ nextDueDate: "2027-01-27" });
  });

  test("counts from the date when it was last done", async () => {
    const { accept } = await createHeater();
    expect(await accept("inspectAnode", { lastDoneDate: "2024-06-01" })).toMatchObject({
      lastDoneDate: "2024-06-01",
      nextDueDate: "2027-06-01",
    });
  });

  test("logs its last-done date once, if accepted twice", async () => {
    const { owner, accept } = await createHeater();
    await accept("inspectAnode", { lastDoneDate: "2024-06-01" });
    await accept("inspectAnode", { lastDoneDate: "2024-06-01" });
    expect(await owner.list("/service-records")).toMatchObject([
      { date: "2024-06-01", summary: "Inspect the anode", kind: "maintenance" },
    ]);
  });
});

test("an old furnace's check-up returns to autumn after the first one", async () => {
  const { owner, item, accept } = await createItem({ name: "Furnace", installDate: "1999-01-01" });
  const task = await accept("checkUp");
  expect(task.nextDueDate).toBe("2027-01-27");

  const entry = { itemId: item.id, taskId: task.id, date: "2027-01-09", summary: task.title };
  await owner.create("/service-records", entry);
  expect(await owner.list("/tasks")).toMatchObject([{ nextDueDate: "2027-09-01" }]);
});

test("a seasonal task's last-done entry does not complete its coming turn", async () => {
  const { accept } = await createItem({ name: "Roof" });
  expect(await accept("inspectRoof", { lastDoneDate: "2026-11-01" })).toMatchObject({
    intervalMonths: 12,
    nextDueDate: "2027-05-01",
  });
});
