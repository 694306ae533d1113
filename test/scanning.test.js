import { findScannedItems } from "@tendbook/domain/features/labels/scannedItems.js";
import { parseShareUrl } from "@tendbook/domain/features/sharing/shareUrl.js";
import request from "supertest";
import { openSyncedDevice } from "./support/device.js";
import { newHousehold } from "./support/household.js";
import { useServer } from "./support/server.js";

const server = useServer();
let household;
let boiler;
let link;
let device;

const scan = ({ view }, text, format = "qr") =>
  findScannedItems(view, { text, format }).map(({ name }) => name);

const getPage = (url) => request(server.url).get(new URL(url).pathname);

beforeAll(async () => {
  household = await newHousehold(server);
  const { owner, home } = household;
  const addItem = (values) =>
    owner.create("/items", { propertyId: home.id, category: "hvac", ...values });
  boiler = await addItem({ name: "Boiler", serial: "ab-1234567" });
  await addItem({ name: "Fan", serial: "N/A" });
  link = await owner.create("/share-links", { itemIds: [boiler.id] });
  device = await openSyncedDevice(server, owner);
});

test("the owner's device finds a link's item in its cache", () =>
  expect(scan(device, link.url)).toEqual(["Boiler"]));

test("the device does not store the link's token", () =>
  expect([...device.disk.texts.values()].join()).not.toContain(link.url.split("/").at(-1)));

test("the token's hash opens no page", () =>
  getPage(`${server.url}/public/share/${parseShareUrl(link.url).tokenHash}`).expect(404));

test("a stranger's device finds nothing", async () => {
  const { owner: stranger } = await newHousehold(server);
  expect(scan(await openSyncedDevice(server, stranger), link.url)).toEqual([]);
});

test("the page opens at the path that the app does not claim", async () =>
  expect((await getPage(parseShareUrl(link.url).pageUrl)).text).toContain("Boiler"));

test.each([
  ["AB1234567", "code128", ["Boiler"]],
  ["MODEL: GX400 SERIAL: AB1234567", "qr", ["Boiler"]],
  ["AB123456", "code128", []],
  ["N/A", "code128", []],
])("the code %j (%s) finds %j", (text, format, expected) =>
  expect(scan(device, text, format)).toEqual(expected),
);
