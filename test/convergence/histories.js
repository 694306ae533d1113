// A history is the edits and network faults that three devices with wrong clocks go through.
import { DAY } from "@tendbook/domain/utils/dates.js";
import { sortedBy, unique } from "@tendbook/domain/utils/lists.js";
import fc from "fast-check";
import { openDevice } from "../support/device.js";

const syncWith = (link) => (device) => {
  Object.assign(device.link, link);
  return device.sync();
};

const reconnect = syncWith({ online: true, losesReplies: false });

const DEVICE_EVENTS = {
  sync: syncWith({}),
  loseSignal: syncWith({ online: false }),
  loseReplies: syncWith({ online: true, losesReplies: true }),
  reconnect,
  restart: async (device) => Object.assign(device, await device.reopen()),
};

export const listEdits = (editsByTable) => unique(Object.values(editsByTable).flat());

/**
 * Returns an arbitrary history. Each of the edits is made at least once by one of the first two
 * devices, and `extraEditCount` more by any device.
 */
export const createHistoryArbitrary = (editsByTable, extraEditCount) => {
  const edits = listEdits(editsByTable);
  const step = (fields) =>
    fc.record({ order: fc.nat(), deviceIndex: fc.nat(2), n: fc.nat(99), ...fields });
  const requiredSteps = edits.map((_, index) =>
    step({ editIndex: fc.constant(index), deviceIndex: fc.nat(1) }),
  );
  const extraSteps = Array(extraEditCount).fill([
    step({ editIndex: fc.nat(edits.length - 1) }),
    step({ event: fc.constantFrom(...Object.keys(DEVICE_EVENTS)) }),
  ]);
  const skewDays = fc.integer({ min: -4000, max: 4000 });
  return fc.noBias(
    fc.record({
      skews: fc.tuple(skewDays, skewDays, skewDays),
      steps: fc
        .tuple(...requiredSteps, ...extraSteps.flat())
        .map((steps) => sortedBy(steps, ({ order }) => order)),
    }),
  );
};

const openSkewedDevice = async (server, account, skewDays) => {
  const now = () => Date.now() + skewDays * DAY;
  const device = await openDevice(server, account, { now });
  await device.sync();
  return { ...device, reopen: () => openDevice(server, account, { now, disk: device.disk }) };
};

/** Picks by name and date, not by id: ids are random, and a seed must replay the same history. */
const pickNthRow = (rows, n) =>
  sortedBy(rows, ({ name, title, summary, date }) => `${name ?? title ?? summary}${date}`)[
    n % rows.length
  ];

/** Makes one edit, and returns the ids of the rows and files that it creates. */
export const makeEdit = async (device, edit, world, n) => {
  const pickRow = (table) => pickNthRow(device.view.find(table, { scope: world.home.scope }), n);
  const requests = await edit({ ...world, pickRow }, n);
  try {
    await device.runAll(requests.map(({ createdId, ...request }) => request));
  } catch (error) {
    // The partner's device does not hold what is the account's alone, such as its notices.
    if (error.code === "not_found" && device.user.id === world.partner.user.id) return [];
    throw error;
  }
  return requests.flatMap(({ createdId }) => createdId ?? []);
};

/** Plays `history` on two devices of `world.account` and one of `world.partner`, then syncs all. */
export const playHistory = async (server, { world, editsByTable, history }) => {
  const devices = await Promise.all(
    [world.account, world.account, world.partner].map((account, index) =>
      openSkewedDevice(server, account, history.skews[index]),
    ),
  );
  const edits = listEdits(editsByTable);
  const createdIds = [];
  for (const { deviceIndex, event, editIndex, n } of history.steps) {
    const device = devices[deviceIndex];
    if (event) await DEVICE_EVENTS[event](device);
    else createdIds.push(...(await makeEdit(device, edits[editIndex], world, n)));
  }
  for (const device of devices) await reconnect(device);
  await server.parts.worker.runBackgroundJobs();
  for (const device of devices) await device.sync();
  return { devices: [...devices, await devices[0].reopen()], createdIds };
};
