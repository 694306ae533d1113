import { newId } from "@tendbook/domain/utils/ids.js";
import { editJsonEntries, exportOf, restoreTo } from "../../../test/support/exports.js";
import { STORES, useServer } from "../../../test/support/server.js";

const ITEM_COUNT = 120;
const NOTES = 'Say "}],[{" twice, in C:\\ — Гарантия 🔥\\';

describe.each(STORES)("restoring an export of several batches, on %s", (store) => {
  const server = useServer(store);

  afterEach(() => jest.restoreAllMocks());

  const push = (account, commands) => {
    const operations = commands.map((command) => ({ ...command, id: newId(), editedAt: 0 }));
    return account.create("/sync", { operations });
  };

  /** Each item has a task and an entry of it, and all three have the item's number as their name. */
  const exportLargeHome = async () => {
    const owner = await server.signIn();
    const { id: propertyId } = await owner.create("/properties", { name: "Home" });
    const itemIds = Array.from({ length: ITEM_COUNT }, () => newId());
    const buildCommands = (itemId, index) => {
      const [name, taskId] = [`No. ${index}`, newId()];
      const entry = { id: newId(), itemId, taskId, date: "2025-10-01", summary: name };
      return [
        { name: "addItem", input: { id: itemId, propertyId, name, notes: NOTES } },
        { name: "addTask", input: { id: taskId, itemId, title: name, intervalDays: 90 } },
        { name: "logService", input: entry },
      ];
    };
    await push(owner, itemIds.flatMap(buildCommands));
    return { owner, itemIds, ...(await exportOf(owner)) };
  };

  const restoreToNewAccount = async (bytes) => {
    const heir = await server.signIn();
    const { body } = await restoreTo(heir, bytes).expect(200);
    const { scope } = await heir.read(`/properties/${body.propertyIds[0]}`);
    return (table) =>
      server.rows(table, { [table === "feedEntries" ? "audience" : "scope"]: scope });
  };

  /** Calls `onInsert(table, rows)` before each insert of a write. */
  const watchInserts = (onInsert) => {
    const { write } = server.parts.store;
    const watchTx = (tx) => ({
      ...tx,
      insert: async (table, rows) => {
        onInsert(table, rows);
        return tx.insert(table, rows);
      },
    });
    jest
      .spyOn(server.parts.store, "write")
      .mockImplementation((lockKeys, work) => write(lockKeys, (tx) => work(watchTx(tx))));
  };

  test("keeps each entry with its own item and task", async () => {
    const listRows = await restoreToNewAccount((await exportLargeHome()).bytes);
    const names = new Map(
      [...(await listRows("items")), ...(await listRows("tasks"))].map((row) => [
        row.id,
        row.name ?? row.title,
      ]),
    );
    const matchingEntries = (await listRows("serviceRecords")).filter(
      ({ itemId, taskId, summary }) =>
        names.get(itemId) === summary && names.get(taskId) === summary,
    );
    expect(matchingEntries).toHaveLength(ITEM_COUNT);
  });

  test("gives every row a position of its own in the feed", async () => {
    const listRows = await restoreToNewAccount((await exportLargeHome()).bytes);
    const positions = new Set((await listRows("feedEntries")).map(({ position }) => position));
    // The property and its membership have one each too.
    expect(positions.size).toBe(3 * ITEM_COUNT + 2);
  });

  test("writes one batch of rows at a time", async () => {
    const { bytes } = await exportLargeHome();
    const batchSizes = [];
    watchInserts((table, rows) => table === "items" && batchSizes.push(rows.length));
    await restoreToNewAccount(bytes);
    expect(batchSizes).toEqual([50, 50, 20]);
  });

  test("keeps no earlier batch when a later one fails", async () => {
    const { bytes } = await exportLargeHome();
    const heir = await server.signIn();
    const countItems = async () => (await server.rows("items")).length;
    const countBefore = await countItems();
    watchInserts((table) => {
      if (table === "tasks") throw new Error("The connection was lost.");
    });
    await restoreTo(heir, bytes).expect(500);
    expect(await countItems()).toBe(countBefore);
  });

  test.each([0, 2])("reads JSON that was rewritten with an indent of %i", async (indent) => {
    const reformat = (text) => JSON.stringify(JSON.parse(text), null, indent);
    const bytes = await editJsonEntries(await exportLargeHome(), reformat);
    const items = await (await restoreToNewAccount(bytes))("items");
    expect(items.map(({ notes }) => notes)).toEqual(Array(ITEM_COUNT).fill(NOTES));
  });

  test("offers each purged item in the trash, and not its records", async () => {
    const { owner, itemIds, bytes } = await exportLargeHome();
    const buildCommands = (id) =>
      ["trashItem", "purgeItem"].map((name) => ({ name, input: { id } }));
    await push(owner, itemIds.slice(10).flatMap(buildCommands));
    const { offeredIds } = (await restoreTo(owner, bytes).expect(200)).body;
    expect(offeredIds).toHaveLength(ITEM_COUNT - 10);
    expect(await server.rows("tasks", { itemId: offeredIds })).toHaveLength(ITEM_COUNT - 10);
  });
});
