import { newId } from "@tendbook/domain/utils/ids.js";
import { everythingSyncedTo, newRental } from "../../../test/support/rental.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { viewerOfToken } from "../../services/accounts/sessions.js";
import { synchronize } from "../../sync/synchronize.js";

const buildOperation = (name, input) => ({ id: newId(), name, input, editedAt: 0 });

const PADDING_COUNT = 3;

const buildPadding = (propertyId) =>
  Array.from({ length: PADDING_COUNT }, () =>
    buildOperation("addItem", { propertyId, name: "Padding" }),
  );

const listStatuses = ({ results }) => [...new Set(results.map(({ status }) => status))];

describe.each(STORES)("a batch, on %s", (store) => {
  const server = useServer(store);

  const createHome = async () => {
    const account = await server.signIn();
    return { account, home: await account.create("/properties", { name: "Home" }) };
  };

  test("replies with the same feeds as a later pull", async () => {
    const account = await server.signIn();
    const id = newId();
    const operations = [
      buildOperation("addProperty", { id, name: "Home" }),
      ...buildPadding(id),
      ...buildPadding(id),
    ];
    const { feeds } = await account.create("/sync", { operations });

    expect(feeds[`property:${id}`].rows.items).toHaveLength(2 * PADDING_COUNT);
    expect(feeds).toEqual((await account.create("/sync")).feeds);
  });

  test("replies with only the last version of a row that it adds and edits", async () => {
    const { account, home } = await createHome();
    const { cursor } = (await account.create("/sync")).feeds[home.scope];
    const id = newId();
    const operations = [
      buildOperation("addItem", { id, propertyId: home.id, name: "Pump" }),
      ...buildPadding(home.id),
      buildOperation("editItem", { id, room: "Attic" }),
    ];
    const { feeds } = await account.create("/sync", {
      operations,
      cursors: { [home.scope]: cursor },
    });

    const versions = feeds[home.scope].rows.items.filter((item) => item.id === id);
    expect(versions).toMatchObject([{ name: "Pump", room: "Attic" }]);
  });

  test("purges a row that it added, with its children", async () => {
    const { account, home } = await createHome();
    const id = newId();
    const operations = [
      buildOperation("addItem", { id, propertyId: home.id, name: "Pump" }),
      buildOperation("addTask", { itemId: id, title: "Pump check", intervalDays: 30 }),
      ...buildPadding(home.id),
      buildOperation("trashItem", { id }),
      buildOperation("purgeItem", { id }),
    ];

    expect(listStatuses(await account.create("/sync", { operations }))).toEqual([200]);
    expect(await server.rows("tasks", { itemId: id })).toEqual([]);
    expect(await everythingSyncedTo(account)).not.toContain("Pump");
  });

  test("applies once when one of its operations needs another lock", async () => {
    const { landlord, tenant, building, shared } = await newRental(server);
    const operations = [
      ...buildPadding(building.id),
      buildOperation("editItem", { id: shared.id, room: "Pantry" }),
      ...buildPadding(building.id),
    ];
    await landlord.create("/sync", { operations });

    const padding = await server.rows("items", { propertyId: building.id, name: "Padding" });
    expect(padding).toHaveLength(2 * PADDING_COUNT);
    expect(await everythingSyncedTo(tenant)).toContain("Pantry");
  });

  test("keeps no receipt for a refused operation", async () => {
    const account = await server.signIn();
    const id = newId();
    const operations = buildPadding(id);
    expect(listStatuses(await account.create("/sync", { operations }))).toEqual([404]);

    await account.create("/properties", { id, name: "Home" });
    await account.create("/sync", { operations });
    expect(await server.rows("items", { propertyId: id })).toHaveLength(operations.length);
  });

  test("applies an operation that it holds twice only once", async () => {
    const { account, home } = await createHome();
    const padding = buildPadding(home.id);
    await account.create("/sync", { operations: [...padding, ...padding] });

    expect(await server.rows("items", { propertyId: home.id })).toHaveLength(padding.length);
  });

  test("refuses the operations that follow the end of a membership", async () => {
    const { account, home } = await createHome();
    const coOwner = await server.signIn();
    const invitation = { scopeType: "property", scopeId: home.id, role: "owner" };
    const { id } = await account.admit(coOwner, invitation);
    const operations = [buildOperation("endMembership", { id }), ...buildPadding(home.id)];

    expect(listStatuses(await coOwner.create("/sync", { operations }))).toEqual([200, 403]);
    expect(await server.rows("items", { propertyId: home.id })).toEqual([]);
  });

  test("reports a property that was deleted after authentication as lost, not as a reset", async () => {
    const { account, home } = await createHome();
    const { cursor } = (await account.create("/sync")).feeds[home.scope];
    const staleViewer = await viewerOfToken(server.parts, account.token);
    await account.delete(`/properties/${home.id}`).expect(204);

    const request = {
      operations: buildPadding(home.id),
      cursors: { [home.scope]: cursor },
      sentAt: 0,
    };
    const reply = JSON.parse(await synchronize(server.parts, staleViewer, request));
    expect(reply.lost).toEqual([home.scope]);
  });

  test("changes nothing when it is replayed", async () => {
    const { account, home } = await createHome();
    const operations = [...buildPadding(home.id), ...buildPadding(home.id)];
    const reply = await account.create("/sync", { operations });

    expect(await account.create("/sync", { operations })).toEqual(reply);
  });
});
