import { newFirm } from "../../../test/support/firm.js";
import { newHousehold } from "../../../test/support/household.js";
import { everythingSyncedTo } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("other members' links, on %s", (store) => {
  const server = useServer(store);

  const createLink = (account, ...items) =>
    account.create("/share-links", { itemIds: items.map(({ id }) => id) });

  test("an owner who joins later lists and revokes a link", async () => {
    const { owner, item, addCoOwner } = await newHousehold(server);
    const { id, url } = await createLink(owner, item);
    const coOwner = await addCoOwner();
    expect(await coOwner.list("/share-links")).toMatchObject([{ id, itemIds: [item.id] }]);
    await coOwner.delete(`/share-links/${id}`).expect(200);
    expect((await fetch(url)).status).toBe(404);
  });

  test("a co-owner sees only their own home's items on a link", async () => {
    const { owner, item, addCoOwner } = await newHousehold(server);
    const coOwner = await addCoOwner();
    const cabin = await owner.create("/properties", { name: "Cabin" });
    await createLink(
      owner,
      item,
      await owner.create("/items", { propertyId: cabin.id, name: "Stove" }),
    );
    expect(await coOwner.list("/share-links")).toMatchObject([{ itemIds: [item.id] }]);
  });

  test("an admin lists and revokes a technician's link", async () => {
    const { admin, item, addTechnician } = await newFirm(server);
    const { id } = await createLink(await addTechnician(), item);
    expect(await admin.list("/share-links")).toMatchObject([{ id }]);
    await admin.delete(`/share-links/${id}`).expect(200);
  });

  test("a technician neither lists nor revokes an admin's link", async () => {
    const { admin, item, addTechnician } = await newFirm(server);
    const technician = await addTechnician();
    const { id } = await createLink(admin, item);
    expect(await technician.list("/share-links")).toEqual([]);
    await technician.delete(`/share-links/${id}`).expect(404);
  });

  test("a link leaves the feed of an admin who is made a technician", async () => {
    const { admin, item, addTechnician } = await newFirm(server);
    const colleague = await addTechnician();
    const { id } = await createLink(admin, item);
    await admin.update(`/memberships/${colleague.membership.id}`, { role: "admin" });
    expect(await everythingSyncedTo(colleague)).toContain(`"id":"${id}"`);
    await admin.update(`/memberships/${colleague.membership.id}`, { role: "technician" });
    expect(await everythingSyncedTo(colleague)).not.toContain(`"id":"${id}"`);
  });
});
