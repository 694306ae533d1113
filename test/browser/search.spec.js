import { TUNE_UP } from "../support/checklists.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { addManual } from "../support/manual.js";
import { buildTextPdf } from "../support/textFiles.js";
import { expect, test } from "./fixtures.js";

const seedManual = async (server) => {
  const { owner, item } = await newHousehold(server);
  await addManual(owner, item);
  await server.parts.worker.extractTexts();
  return { owner, item };
};

/** Returns a function that resolves to the number of taps since this call. */
const countTaps = async ({ page }) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener("pointerdown", () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
};

const getMarks = (person, pageNumber) =>
  person.byRole("group", `Page ${pageNumber}`).locator("mark");

test("an error code opens its page in two taps, with find and page jump", async ({
  server,
  person,
}) => {
  const { owner } = await seedManual(server);
  await person.signIn(owner.user.email);
  const getTapCount = await countTaps(person);
  await person.tap("Search");
  await person.page.keyboard.type("E24");
  await person.tap(/^Furnace · Page 10.*E:24 is lit/);

  await expect(getMarks(person, 10)).toHaveText(["E:24"]);
  await expect(getMarks(person, 10)).toBeInViewport();
  expect(await getTapCount()).toBe(2);

  await person.fill({ "Find in document": "sieve" });
  await person.sees("Matching page 2 of 2");
  await person.tap("Previous match");
  await expect(getMarks(person, 9)).toBeInViewport();
  await person.fill({ "Page number": "2" });
  await expect(person.byRole("group", "Page 2")).toBeInViewport();
});

test("a filter's size shows after one tap", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await owner.create("/tasks", {
    itemId: item.id,
    title: "Replace filter",
    intervalDays: 90,
    supplies: "16x25x1",
  });
  await person.signIn(owner.user.email);
  const getTapCount = await countTaps(person);
  await person.tap("Search");
  await person.page.keyboard.type("furnace filter size");

  await person.sees("16x25x1");
  expect(await getTapCount()).toBe(1);
});

test("offline, Something wrong? finds a repair and the text of an unopened manual", async ({
  server,
  person,
}) => {
  const { owner, item } = await seedManual(server);
  await owner.create("/service-records", {
    itemId: item.id,
    date: "2026-03-01",
    summary: "Cleared the drain",
  });
  await person.signIn(owner.user.email, `items/${item.id}`);
  await person.tap(/^Something wrong\?/);
  await person.sees("Page 10");
  await person.setOffline(true);
  await person.page.reload();
  await person.fill({ "Error code or what is wrong": "not draining" });

  await person.sees("Cleared the drain");
  await person.tap(/^Page 10.*does not drain/);
  await person.sees(/^Only the text of this file is on this device/);
  await person.sees(/Clean the sieve/);
});

test("a locked PDF says why it is not searched, and opens with its password", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  const mediaKey = await owner.upload(
    await buildTextPdf(["Cover", "Deposit"], { userPassword: "open" }),
    "Lease.pdf",
  );
  const { id } = await owner.create("/documents", { itemId: item.id, type: "manual", mediaKey });
  await server.parts.worker.extractTexts();
  await person.signIn(owner.user.email, `documents/${id}`);
  await person.sees("Search finds it by name only: it is locked with a password.");

  await person.fill({ Password: "open" });
  await person.tap("Open PDF");
  await person.fill({ "Find in document": "deposit" });
  await expect(getMarks(person, 2)).toBeInViewport();
});

test("only a firm's admin finds its checklists and prices", async ({
  server,
  person,
  newPerson,
}) => {
  const { admin, business, jobAt, addTechnician } = await newFirm(server);
  const businessId = business.id;
  await admin.create("/checklists", { ...TUNE_UP, businessId, name: "Boiler checklist" });
  await admin.create("/prices", {
    businessId,
    kind: "part",
    description: "Boiler valve",
    unitPrice: "9",
  });
  await jobAt("requested", { problem: "Boiler leaks" });
  const search = async (searcher, { user }) => {
    await searcher.signIn(user.email, "search");
    await searcher.byRole("searchbox").fill("boiler");
    await searcher.sees("Boiler leaks");
    await expect(searcher.page.getByRole("progressbar")).toHaveCount(0);
  };

  await search(person, admin);
  await expect(person.text(/^Boiler (checklist|valve)$/)).toHaveCount(2);
  const technician = await newPerson();
  await search(technician, await addTechnician());
  await technician.seesNo(/^Boiler (checklist|valve)$/);
});
