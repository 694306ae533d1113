import { MAX_BATCH_OPERATIONS } from "@tendbook/domain/features/sync/protocol.js";
import { openSyncedDevice } from "../support/device.js";
import { newHousehold } from "../support/household.js";
import { useServer } from "../support/server.js";

const server = useServer("postgres");

/** Returns a device that has sent a full batch, whose entries take over 600,000 characters. */
const sendFullBatch = async () => {
  const { owner, home } = await newHousehold(server);
  const device = await openSyncedDevice(server, owner);
  const input = { propertyId: home.id, name: "Dishwasher ".repeat(7) };
  await device.runAll(Array(MAX_BATCH_OPERATIONS).fill({ name: "addItem", input }));
  device.link.requests = 0;
  await device.sync();
  return device;
};

test("1,000 new items go in one request", async () => {
  const device = await sendFullBatch();
  expect(device.unsent()).toEqual([]);
  expect(device.link.requests).toBe(1);
});

test("a large acknowledged batch is stored whole, in parts that Android can read", async () => {
  const { disk } = await sendFullBatch();
  const parts = [...disk.texts].filter(([key]) => key.includes("/sent/")).map(([, json]) => json);
  expect(parts.length).toBeGreaterThan(1);
  expect(Math.max(...parts.map((json) => json.length))).toBeLessThan(2_000_000 / 3);
  expect(parts.flatMap((json) => JSON.parse(json))).toHaveLength(MAX_BATCH_OPERATIONS);
});
