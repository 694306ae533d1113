import { makePdf, makePhoto } from "../../../test/support/files.js";
import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("postgres");

const logWork = (account, item, values) =>
  account.create("/service-records", {
    itemId: item.id,
    date: "2026-10-20",
    summary: "New igniter",
    ...values,
  });

const logWithBill = async (account, item) =>
  logWork(account, item, { billKey: await account.upload(await makePdf("Bill"), "Bill.pdf") });

const admitMaintainer = async ({ owner, home }) => {
  const maintainer = await server.signIn();
  await owner.admit(maintainer, { scopeType: "property", scopeId: home.id, role: "maintainer" });
  return maintainer;
};

describe("an entry's bill", () => {
  test("opens for the owner and the maintainer who attached it, and for no other maintainer", async () => {
    const household = await newHousehold(server);
    const author = await admitMaintainer(household);
    const colleague = await admitMaintainer(household);
    const { billKey } = await logWithBill(author, household.item);
    await household.owner.get(`/media/${billKey}`).expect(200);
    await author.get(`/media/${billKey}`).expect(200);
    await colleague.get(`/media/${billKey}`).expect(404);
  });

  test("that an owner attaches does not open for the entry's author", async () => {
    const household = await newHousehold(server);
    const { owner, item } = household;
    const author = await admitMaintainer(household);
    const { id } = await logWithBill(author, item);
    const billKey = await owner.upload(await makePdf("Parts"), "Parts.pdf");
    await owner.update(`/service-records/${id}`, { billKey });
    await author.update(`/service-records/${id}`, { summary: "New igniter and wire" });
    await author.get(`/media/${billKey}`).expect(404);
  });

  test.each([
    [["costs"], null],
    [["receipts"], expect.any(String)],
  ])("goes to a buyer only with receipts: %j", async (extras, billKey) => {
    const household = await newHousehold(server);
    await logWithBill(household.owner, household.item);
    const { buyer } = await sellHome(server, household, { extras });
    expect(await buyer.list("/service-records")).toMatchObject([{ billKey, doneBy: null }]);
  });

  test("must be a PDF", async () => {
    const { owner, item } = await newHousehold(server);
    const billKey = await owner.upload(await makePhoto(), "Bill.jpg");
    await expect(logWork(owner, item, { billKey })).rejects.toThrow(/400.*billKey/);
  });

  test("cannot be added as a photo too", async () => {
    const { owner, item } = await newHousehold(server);
    const { id, billKey } = await logWithBill(owner, item);
    const adding = owner.create(`/service-records/${id}/add-photo`, { mediaKey: billKey });
    await expect(adding).rejects.toThrow("photo_needed");
  });
});

test.each([
  ["whoever logs it", {}, "Maya"],
  ["the member that it names", { doneBy: "Sam" }, "Sam"],
  ["no member if it has a provider", { provider: "Harbor Heating" }, null],
])("work was done by %s", async (_, values, doneBy) => {
  const { owner, item } = await newHousehold(server);
  await owner.push("editProfile", { displayName: "Maya" });
  expect(await logWork(owner, item, values)).toMatchObject({ doneBy });
});
