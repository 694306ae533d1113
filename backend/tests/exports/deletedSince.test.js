import { DAY } from "@tendbook/domain/utils/dates.js";
import { download, exportOf, restoreTo, zip } from "../../../test/support/exports.js";
import { newFurnishedHome } from "../../../test/support/furnished.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("restoring into the account that has the home, on %s", (store) => {
  const server = useServer(store);

  const exportHome = async () => {
    const home = await newFurnishedHome(server);
    return { ...home, exported: await exportOf(home.owner) };
  };

  const deleteForGood = async (account, path) => {
    await account.delete(path);
    server.parts.clock.advance(31 * DAY);
    await server.parts.worker.runPeriodicJobs();
  };

  const restore = async (account, bytes) =>
    (await restoreTo(account, bytes).expect(200)).body.offeredIds;

  test("offers a deleted item in the trash, from where it returns with its records", async () => {
    const { owner, item, exported } = await exportHome();
    await deleteForGood(owner, `/items/${item.id}`);

    const offeredIds = await restore(owner, exported.bytes);

    expect(await owner.list("/items?trashed=true")).toMatchObject([
      { id: offeredIds[0], name: "Furnace" },
    ]);
    expect(offeredIds).toHaveLength(1);
    await owner.push("restoreItem", { id: offeredIds[0] });
    const [task] = await owner.list("/tasks");
    expect(await owner.list("/service-records")).toMatchObject([{ taskId: task.id }]);
  });

  test("offers a deleted document, which returns to its item with its file", async () => {
    const { owner, item, manual, exported } = await exportHome();
    const expectedBytes = await download(owner, `/media/${manual.mediaKey}`);
    await deleteForGood(owner, `/documents/${manual.id}`);

    const [id] = await restore(owner, exported.bytes);

    await owner.get(`/documents/${id}`).expect(404);
    await owner.push("restoreRecord", { id });
    const document = await owner.read(`/documents/${id}`);
    expect(document).toMatchObject({ itemId: item.id, name: manual.name });
    expect(await download(owner, `/media/${document.mediaKey}`)).toEqual(expectedBytes);
  });

  test("an offered entry moves no due date until it is restored", async () => {
    const { owner, entry, exported } = await exportHome();
    await deleteForGood(owner, `/service-records/${entry.id}`);
    const expectedTasks = await owner.list("/tasks");

    expect(await restore(owner, exported.bytes)).toHaveLength(1);

    expect(await owner.list("/tasks")).toEqual(expectedTasks);
  });

  test("offers a record once, and again after it is deleted again", async () => {
    const { owner, manual, exported } = await exportHome();
    await deleteForGood(owner, `/documents/${manual.id}`);
    const [id] = await restore(owner, exported.bytes);
    expect(await restore(owner, exported.bytes)).toEqual([]);

    await owner.push("purgeRecord", { id });
    await server.parts.worker.runBackgroundJobs();

    expect(await restore(owner, exported.bytes)).toHaveLength(1);
  });

  test("offers what was deleted from a restored copy", async () => {
    const { exported } = await exportHome();
    const heir = await server.signIn();
    await restore(heir, exported.bytes);
    await deleteForGood(heir, `/tasks/${(await heir.list("/tasks"))[0].id}`);
    expect(await restore(heir, exported.bytes)).toHaveLength(1);
  });

  test("does not offer an item that moved to another home", async () => {
    const { owner, item, exported } = await exportHome();
    const cabin = await owner.create("/properties", { name: "Cabin" });
    await owner.create(`/items/${item.id}/move`, { propertyId: cabin.id });
    expect(await restore(owner, exported.bytes)).toEqual([]);
  });

  test("offers nothing to a member who is not an owner", async () => {
    const { owner, home, manual, exported } = await exportHome();
    const viewer = await server.signIn();
    await owner.admit(viewer, { scopeType: "property", scopeId: home.id, role: "viewer" });
    await deleteForGood(owner, `/documents/${manual.id}`);
    expect(await restore(viewer, exported.bytes)).toEqual([]);
  });

  test("attaches nothing to another account's item that a tampered export names", async () => {
    const { owner, item, manual, exported } = await exportHome();
    const victim = await newFurnishedHome(server);
    await deleteForGood(owner, `/documents/${manual.id}`);
    const entries = Object.entries(exported.entries).map(([name, bytes]) => [
      name,
      name.endsWith(".json") ? String(bytes).replaceAll(item.id, victim.item.id) : bytes,
    ]);
    expect(await restore(owner, await zip(Object.fromEntries(entries)))).toEqual([]);
  });

  test("a record in the export's own trash is in the trash of a restored copy", async () => {
    const { owner, manual } = await newFurnishedHome(server);
    await owner.delete(`/documents/${manual.id}`);
    const heir = await server.signIn();
    await restore(heir, (await exportOf(owner)).bytes);
    expect((await exportOf(heir)).rows("trashedRecords")).toMatchObject([
      { values: { name: manual.name } },
    ]);
  });
});
