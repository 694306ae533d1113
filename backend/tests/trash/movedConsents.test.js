import { newHousehold } from "../../../test/support/household.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer("postgres");

test("an entry that was in the trash while its item moved waits for consent in the new home", async () => {
  const { owner, home, item } = await newHousehold(server);
  const cabin = await owner.create("/properties", { name: "Cabin" });
  const [homeMaintainer, cabinMaintainer] = [await server.signIn(), await server.signIn()];
  const invitation = { scopeType: "property", role: "maintainer" };
  await owner.admit(homeMaintainer, { ...invitation, scopeId: home.id });
  await owner.admit(cabinMaintainer, { ...invitation, scopeId: cabin.id });
  const work = { itemId: item.id, date: "2024-05-01", summary: "Key under the mat" };
  const { id } = await owner.create("/service-records", work);

  await owner.delete(`/service-records/${id}`);
  await owner.create(`/items/${item.id}/move`, { propertyId: cabin.id });
  await owner.create(`/trashed-records/${id}/restore`);

  expect(await cabinMaintainer.list("/service-records")).toMatchObject([{ summary: "Repair" }]);
});
