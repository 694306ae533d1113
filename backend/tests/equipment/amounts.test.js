import { price as readPrice } from "@tendbook/domain/features/imports/prices.js";
import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("memory");

const QUESTION = expect.stringMatching(/thousands or decimals/);

const createHome = async (currency) => {
  const household = await newHousehold(server);
  await household.owner.update(`/properties/${household.home.id}`, { currency });
  return household;
};

test.each([
  ["USD", "45,500", "45500.00"],
  ["KWD", "45,500.00", "45500.00"],
  ["KWD", "45,5", "45.50"],
])("in a %s home the price %s is %s", async (currency, typed, price) => {
  const { owner, item } = await createHome(currency);
  expect(await owner.update(`/items/${item.id}`, { price: typed })).toMatchObject({ price });
});

test("in a dinar home the price 45,500 gets a question", async () => {
  const { owner, item } = await createHome("KWD");
  const { body } = await owner.patch(`/items/${item.id}`, { price: "45,500", serial: "45,500" });
  expect(body.fields).toEqual({ price: QUESTION });
});

test("in a dinar firm the unit price 45,500 gets a question", async () => {
  const { admin, business, customer } = await newFirm(server);
  await admin.update(`/businesses/${business.id}`, { currency: "JOD" });
  const job = await admin.create("/jobs", { customerId: customer.id });
  const line = { jobId: job.id, kind: "part", description: "Valve", quantity: 1 };
  const { body } = await admin.post("/job-lines", { ...line, unitPrice: "45,500" });
  expect(body.fields).toEqual({ unitPrice: QUESTION });
});

test("a spreadsheet's price of 45,500 for a dinar home gets a question", () =>
  expect(readPrice("45,500", { currency: "TND" })).toMatchObject({
    question: "decimalMark",
    readings: { point: { value: "45500.00" }, comma: { value: "45.50" } },
  }));
