import { createDraft } from "../../../store/draft.js";
import { createRowSet } from "../../../store/rowSet.js";
import { chargeMail, DAILY_BUDGET } from "../limits.js";

let ctx;
beforeEach(() => {
  ctx = { db: createDraft(createRowSet()), accountId: "ana", now: "2027-03-01T09:00:00.000Z" };
});

/** Charges `count` mails, and returns how many were within the limits. */
const countAllowed = async (count, kind, getAddress) => {
  let allowedCount = 0;
  for (let index = 0; index < count; index += 1) {
    if (!(await chargeMail(ctx, { kind, to: getAddress(index) }))) allowedCount += 1;
  }
  return allowedCount;
};
const getSameAddress = () => "jo@example.test";
const getDistinctAddress = (index) => `${index}@example.test`;

test.each([
  [300, "invitation", getDistinctAddress],
  [5000, "serviceReminder", getDistinctAddress],
  [40, "report", getSameAddress],
])("real use is allowed: %i of %s", async (count, kind, getAddress) => {
  expect(await countAllowed(count, kind, getAddress)).toBe(count);
});

test("25 of 301 invitations to one address are allowed", async () => {
  expect(await countAllowed(301, "invitation", getSameAddress)).toBe(25);
});

test("a device's clock does not refill a bucket", async () => {
  ctx = { ...ctx, receivedAt: ctx.now, now: "2027-02-01T09:00:00.000Z" };
  await countAllowed(25, "invitation", getSameAddress);
  ctx.now = "2027-02-15T09:00:00.000Z";
  expect(await countAllowed(1, "invitation", getSameAddress)).toBe(0);
});

test("the daily budget covers every kind of one account's mail, until the next day", async () => {
  const mail = { kind: "report", to: "jo@example.test" };
  await countAllowed(DAILY_BUDGET, "invitation", getDistinctAddress);
  expect(await chargeMail(ctx, mail)).toBe("mail_budget");
  expect(await chargeMail({ ...ctx, accountId: "ben" }, mail)).toBeNull();
  expect(await chargeMail({ ...ctx, now: "2027-03-02T00:00:00.000Z" }, mail)).toBeNull();
});
