import { newId } from "@tendbook/domain/utils/ids.js";
import { LOGINS, seedDemo } from "../dev/demo/index.js";
import { openSyncedDevice } from "./support/device.js";
import { newHousehold } from "./support/household.js";
import { useServer } from "./support/server.js";

describe.each(["postgres", "memory"])("the %s store", (storeKind) => {
  const server = useServer(storeKind);
  const write = (work) => server.parts.store.write([], work);
  let audience;
  let entries;

  const findPositions = async (where, options = { order: "position" }) => {
    const rows = await server.parts.store.read((tx) =>
      tx.find("feedEntries", { audience, ...where }, options),
    );
    return rows.map(({ position }) => position);
  };

  beforeEach(async () => {
    audience = newId();
    entries = [
      { position: 2, json: "b" },
      { position: 10, json: null },
      { position: 1, json: "a" },
    ].map((values) => ({ id: newId(), audience, table: "items", rowId: newId(), ...values }));
    await write((tx) => tx.insert("feedEntries", entries));
  });

  test.each([
    [{ json: "b" }, [2]],
    [{ json: null }, [10]],
    [{ json: { not: null } }, [1, 2]],
    [{ position: [1, 10] }, [1, 10]],
    [{ position: [] }, []],
    [{ position: { gt: 1, lte: 10 } }, [2, 10]],
    [{ position: { gte: 1, lt: 10 } }, [1, 2]],
  ])("filters by %j", async (where, expectedPositions) => {
    expect(await findPositions(where)).toEqual(expectedPositions);
  });

  test("applies the limit after a descending order", async () => {
    expect(await findPositions({}, { order: "-position", limit: 2 })).toEqual([10, 2]);
  });

  test("put replaces the row with the same id", async () => {
    await write((tx) => tx.put("feedEntries", [{ ...entries[0], position: 20 }]));
    expect(await findPositions({})).toEqual([1, 10, 20]);
  });

  test("remove deletes only the given ids", async () => {
    await write((tx) => tx.remove("feedEntries", [entries[0].id]));
    expect(await findPositions({})).toEqual([1, 10]);
  });

  test("a duplicate insert rolls its transaction back", async () => {
    const transaction = write(async (tx) => {
      await tx.remove("feedEntries", [entries[0].id]);
      await tx.insert("feedEntries", [entries[1]]);
    });
    await expect(transaction).rejects.toThrow();
    expect(await findPositions({})).toEqual([1, 2, 10]);
  });

  test("syncs a record from the REST API to a device", async () => {
    const { owner, item } = await newHousehold(server);
    const device = await openSyncedDevice(server, owner);
    expect(device.view.find("items")).toMatchObject([{ id: item.id, name: "Furnace" }]);
  });
});

describe("npm run dev:memory", () => {
  const server = useServer("memory");

  test("seeds every demo login", async () => {
    await seedDemo(server.parts);
    const emails = LOGINS.map(({ email }) => email);
    expect(await server.rows("users", { email: emails })).toHaveLength(emails.length);
  });
});
