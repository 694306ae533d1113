import { offerHome, sellHome } from "../support/handover.js";
import { newHousehold } from "../support/household.js";
import { deleteAccount, signInAgain } from "./steps.js";

const listAgain = async (server, account, path) => (await signInAgain(server, account)).list(path);

/** Makes `account` a co-owner of another new household's home. */
const joinNewHousehold = async (server, account) => {
  const household = await newHousehold(server);
  const { id } = await household.owner.create("/memberships", {
    scopeType: "property",
    scopeId: household.home.id,
    role: "owner",
    inviteEmail: account.user.email,
  });
  await account.create(`/memberships/${id}/accept`);
  return household;
};

const logWork = ({ owner, item }, summary) =>
  owner.create("/service-records", { itemId: item.id, date: "2024-05-01", summary });

/** Records leave a home after the backup, and the home or its owner's account is then deleted. */
export const TRANSFER_SCENARIOS = {
  async *"an item that was moved out of a home outlasts that home's deletion"(server) {
    const { owner, home, item } = await newHousehold(server);
    yield;
    const cabin = await owner.create("/properties", { name: "Cabin" });
    await owner.create(`/items/${item.id}/move`, { propertyId: cabin.id });
    await owner.delete(`/properties/${home.id}`).expect(204);
    yield;
    expect(await (await signInAgain(server, owner)).list("/items")).toMatchObject([
      { id: item.id },
    ]);
  },

  async *"a buyer can accept again, although the seller has deleted their copy"(server) {
    const household = await newHousehold(server);
    const { buyer, path } = await offerHome(server, household);
    yield;
    await buyer.create(`${path}/accept`);
    await household.owner.delete(`/properties/${household.home.id}/copy`).expect(204);
    yield;
    const account = await signInAgain(server, buyer);
    await account.create(`${path}/accept`);
    expect(await account.list("/items")).toHaveLength(1);
  },

  async *"a buyer keeps the home of a seller who has deleted their account"(server) {
    const household = await newHousehold(server);
    const { buyer, path } = await offerHome(server, household);
    yield;
    const { id: propertyId } = await buyer.create(`${path}/accept`);
    await deleteAccount(server, household.owner);
    yield;
    expect(await (await signInAgain(server, buyer)).list("/items")).toMatchObject([{ propertyId }]);
  },

  async *"a buyer keeps a home whose offer the backup lacks, with only the ticked text"(server) {
    const household = await newHousehold(server);
    const ticked = await logWork(household, "New 40 A relay");
    await logWork(household, "Gate code 4821");
    yield;
    const disclosures = [{ id: ticked.id, field: "summary", shown: true }];
    const { buyer } = await sellHome(server, household, { disclosures });
    await deleteAccount(server, household.owner);
    yield;
    const entries = await listAgain(server, buyer, "/service-records");
    expect(entries.map(({ summary }) => summary).sort()).toEqual(["New 40 A relay", "Repair"]);
  },

  async *"an item that a deleted account moved to a shared home is in that home"(server) {
    const { owner, item } = await newHousehold(server);
    const shared = await joinNewHousehold(server, owner);
    yield;
    await owner.create(`/items/${item.id}/move`, { propertyId: shared.home.id });
    await deleteAccount(server, owner);
    yield;
    expect(await server.rows("items", { id: item.id })).toMatchObject([
      { propertyId: shared.home.id },
    ]);
  },

  async *"an item that a deleted account moved to a newer home stays with its owner"(server) {
    const { owner, item } = await newHousehold(server);
    yield;
    const shared = await joinNewHousehold(server, owner);
    await owner.create(`/items/${item.id}/move`, { propertyId: shared.home.id });
    await deleteAccount(server, owner);
    yield;
    expect(await listAgain(server, shared.owner, "/items")).toMatchObject([{ id: item.id }]);
  },

  async *"an entry that a deleted account moved to a shared home is on its new item"(server) {
    const household = await newHousehold(server);
    const shared = await joinNewHousehold(server, household.owner);
    const { id } = await logWork(household, "New belt");
    yield;
    await household.owner.create(`/service-records/${id}/move`, { itemId: shared.item.id });
    await deleteAccount(server, household.owner);
    yield;
    expect(await listAgain(server, shared.owner, "/service-records")).toMatchObject([
      { id, itemId: shared.item.id },
    ]);
  },
};
