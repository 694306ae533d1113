import { sellHome } from "../../../test/support/handover.js";
import { newHousehold } from "../../../test/support/household.js";
import { STORES, useServer } from "../../../test/support/server.js";

const DETAILS = { phone: "800 555 0134", policyNumber: "POL-77", coverage: "Heat exchanger" };

describe.each(STORES)("warranty claims on %s", (store) => {
  const server = useServer(store);

  const createClaim = async (values) => {
    server.parts.clock.set("2027-01-07T12:00:00Z");
    const household = await newHousehold(server);
    const { owner, item } = household;
    const warranty = await owner.create("/warranties", {
      ...DETAILS,
      itemId: item.id,
      startDate: "2026-01-01",
      lifetime: true,
    });
    const { id } = await owner.create("/claims", {
      itemId: item.id,
      warrantyId: warranty.id,
      fault: "No heat",
      faultDate: "2027-01-02",
      ...values,
    });
    return { ...household, warranty, id, path: `/claims/${id}` };
  };

  test("each step is dated on the day that it is taken", async () => {
    const { owner, path } = await createClaim();
    await owner.update(path, { status: "sent" });
    server.parts.clock.set("2027-01-20T12:00:00Z");
    expect(await owner.update(path, { status: "repaired" })).toMatchObject({
      sentDate: "2027-01-07",
      closedDate: "2027-01-20",
    });
  });

  test("a reopened claim has no closing date", async () => {
    const { owner, path } = await createClaim({ status: "denied", sentDate: "2027-01-03" });
    expect(await owner.update(path, { status: "sent" })).toMatchObject({
      sentDate: "2027-01-03",
      closedDate: null,
    });
  });

  test("an outcome cannot precede the sending", async () => {
    const { owner, path } = await createClaim({ status: "sent" });
    const { body } = await owner
      .patch(path, { status: "denied", closedDate: "2027-01-06" })
      .expect(400);
    expect(Object.keys(body.fields)).toEqual(["closedDate"]);
  });

  test("a claim outlasts its warranty", async () => {
    const { owner, warranty, path } = await createClaim();
    await owner.delete(`/warranties/${warranty.id}`);
    expect(await owner.read(path)).toMatchObject({ fault: "No heat", warrantyId: null });
  });

  test("a deleted claim can be restored", async () => {
    const { owner, warranty, id, path } = await createClaim();
    await owner.delete(path);
    await owner.get(path).expect(404);
    await owner.push("restoreRecord", { id });
    expect(await owner.read(path)).toMatchObject({ warrantyId: warranty.id });
  });

  test("a buyer gets only those of a warranty's details that the seller consented to", async () => {
    const seller = await createClaim();
    const disclosures = [{ id: seller.warranty.id, field: "phone", shown: true }];
    const { buyer } = await sellHome(server, seller, { disclosures });
    expect(await buyer.list("/warranties")).toMatchObject([
      { phone: DETAILS.phone, policyNumber: null, coverage: null },
    ]);
  });
});
