import AxeBuilder from "@axe-core/playwright";
import { newHousehold } from "../support/household.js";
import { readQrCodes } from "../support/qrCodes.js";
import { day, expect, test } from "./fixtures.js";

const GONE = "This link is no longer available";

test("check 7: a 7-day link shows the last service and no costs, until it is revoked", async ({
  server,
  person,
  newPerson,
}) => {
  const { owner, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, { price: "4350" });
  await owner.create("/service-records", {
    itemId: item.id,
    date: day(-30),
    summary: "New igniter for $185",
    cost: "185",
  });
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.tap("Share");
  await person.choose("7 days");
  await expect(person.byRole("checkbox", /^New igniter for/)).not.toBeChecked();
  await person.tap("Reword: New igniter for $185");
  await person.fill({ "What they read instead": "New igniter" });
  await person.tap("Preview");
  await expect(person.page.getByRole("dialog").last()).toContainText("New igniter");
  await person.tap("Close");
  await person.tap("Create link");
  const [url] = await readQrCodes(await person.byRole("img", "QR code of the link").screenshot());
  await person.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await person.tap("Copy");
  await person.sees("Copied");
  expect(await person.page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  expect((await owner.list("/share-links"))[0].expiresAt).toContain(day(7));

  const contractor = await newPerson({ javaScriptEnabled: false });
  await contractor.page.goto(url);
  await contractor.sees("Furnace");
  await contractor.sees("New igniter");
  await contractor.seesNo(/\$|185|4,?350/);

  await person.visit("more");
  await person.tap(/^Share links/);
  await person.tap("Revoke the link to Furnace");
  await person.tap("Revoke");
  await person.sees("Revoked");
  await contractor.page.reload();
  await contractor.sees(GONE);
  await contractor.seesNo("Furnace");
});

test("a link revoked offline says that it is open until the device syncs", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  const { url } = await owner.create("/share-links", { itemIds: [item.id] });
  await person.signIn(owner.user.email, "links");
  await person.sees("No expiry");
  await person.setOffline(true);
  await person.tap("Revoke the link to Furnace");
  await person.tap("Revoke");
  await person.sees("Open until this device syncs");
  await person.setOffline(false);
  await person.sees("Revoked");
  await person.page.goto(url);
  await person.sees(GONE);
});

test("the public page reads the same in every time zone, and passes axe", async ({
  server,
  newPerson,
}) => {
  const readers = {
    "Pacific/Honolulu": "light",
    "Europe/Berlin": "dark",
    "Pacific/Auckland": "light",
  };
  for (const [timeZone, colorScheme] of Object.entries(readers)) {
    const { owner, item } = await newHousehold(server, { timeZone });
    await owner.update(`/items/${item.id}`, { name: "<b>x</b>", installDate: "2020-10-07" });
    const { url } = await owner.create("/share-links", { itemIds: [item.id] });
    const { page, sees } = await newPerson({ timezoneId: timeZone, colorScheme });
    await page.goto(url);
    await sees("<b>x</b>");
    await sees("Oct 7, 2020");
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
});

test("a sticker sheet downloads, and each sticker can be revoked", async ({ server, person }) => {
  const { owner, home } = await newHousehold(server);
  await owner.create("/items", { propertyId: home.id, name: "Dryer" });
  await person.signIn(owner.user.email, `properties/${home.id}`);
  await person.tap(/^QR stickers/);
  await person.tap("Select all");
  const download = person.page.waitForEvent("download");
  await person.tap("Make sticker sheet");
  expect((await download).suggestedFilename()).toBe("QR stickers.pdf");
  await person.tap("Revoke the link to Dryer");
  await person.tap("Revoke");
  await person.sees("Revoked");
  await expect(person.byRole("button", "Revoke the link to Furnace")).toBeVisible();
});
