import { toViewer } from "@tendbook/domain/access/viewer.js";
import { dateIn, plusDays } from "@tendbook/domain/utils/dates.js";
import { selectWorkspaces } from "@tendbook/mobile/src/context/workspaces.js";
import { NotLoadedError } from "@tendbook/mobile/src/offline/notLoadedError.js";
import { MIN_CACHE_ROWS } from "@tendbook/mobile/src/offline/startupSnapshot.js";
import { selectStartupJobLists } from "@tendbook/mobile/src/selectors/business.js";
import { selectWeek } from "@tendbook/mobile/src/selectors/visits.js";
import { createDisk, getStoredText, openDevice, openSyncedDevice } from "../support/device.js";
import { newFirm } from "../support/firm.js";
import { useServer } from "../support/server.js";

const server = useServer();
const today = dateIn(Date.now(), "UTC");

let firm;
let texts;

beforeAll(async () => {
  firm = await newFirm(server);
  await firm.jobAt("invoiced");
  await firm.jobAt("scheduled", { scheduledAt: `${plusDays(today, 8)}T12:00:00Z` });
  const device = await openSyncedDevice(server, firm.admin);
  const addMany = (length, name, input) =>
    device.runAll(Array.from({ length }, () => ({ name, input })));
  await addMany(MIN_CACHE_ROWS, "addCustomer", { businessId: firm.business.id, name: "Lee" });
  await addMany(250, "addProperty", { customerId: firm.customer.id, name: "Shop" });
  await addMany(250, "addJob", { customerId: firm.customer.id });
  await device.sync();
  ({ texts } = device.disk);
});

const copyDisk = () => {
  const disk = createDisk();
  for (const [key, text] of texts) disk.texts.set(key, text);
  return disk;
};

const startApp = (disk = copyDisk()) =>
  openDevice(server, firm.admin, { disk, online: false, loadsAllRows: false });

const selectFirstScreen = ({ view, user }, date = today) => {
  const viewer = toViewer(
    view.get("users", user.id),
    view.find("memberships", { userId: user.id }),
  );
  const lists = Object.entries(selectStartupJobLists(view, firm.business.scope, user.id, date));
  const describeJobs = (jobs) =>
    jobs.map(({ id, customerId }) => id + view.get("customers", customerId).name).sort();
  return [selectWorkspaces(view, viewer), lists.map(([name, jobs]) => [name, describeJobs(jobs)])];
};

test.each([0, 3])(
  "the first screen is right before the cache loads, %i days later",
  async (days) => {
    const device = await startApp();
    const shown = selectFirstScreen(device, plusDays(today, days));
    expect(device.status.get().isLoaded).toBe(false);
    await device.load();
    expect(shown).toEqual(selectFirstScreen(device, plusDays(today, days)));
  },
);

test("the week has its addresses before the cache loads, 3 days later", async () => {
  const { view, user } = await startApp();
  const date = plusDays(today, 3);
  const [{ entries }] = selectWeek(view, firm.business.scope, user.id, date, date);
  const sites = entries.map(({ job }) => view.get("properties", job.propertyId));
  expect(sites).toMatchObject([{ address: firm.site.address }]);
});

test("a query gets no partial answer", async () => {
  const { view } = await startApp();
  expect(() => view.find("customers")).toThrow(NotLoadedError);
  expect(() => view.find("jobs", { status: ["requested", "invoiced"] })).toThrow(NotLoadedError);
});

test("a command waits for the whole cache", async () => {
  const device = await startApp();
  await device.run("addCustomer", { businessId: firm.business.id, name: "Kim" });
  expect(device.view.find("customers")).toHaveLength(MIN_CACHE_ROWS + 2);
});

test("unsent work is on the first screen", async () => {
  const first = await startApp();
  await first.run("addJob", { customerId: firm.customer.id });
  await first.sync();

  const restarted = await startApp(first.disk);
  expect(restarted.status.get().isLoaded).toBe(false);
  expect(selectFirstScreen(restarted)).toEqual(selectFirstScreen(first));
});

test("a snapshot that is behind the outbox is not shown", async () => {
  const first = await startApp();
  await first.run("addJob", { customerId: firm.customer.id });
  expect(selectFirstScreen(await startApp(first.disk))).toEqual(selectFirstScreen(first));
});

test("sign-out erases the snapshot", async () => {
  const device = await startApp();
  await device.forget();
  expect(getStoredText(device)).not.toContain(firm.customer.name);
});
