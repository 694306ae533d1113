import { readFile } from "node:fs/promises";
import { plusMonths } from "@tendbook/domain/utils/dates.js";
import { readPdf } from "../pdfText.js";
import { newHousehold } from "../support/household.js";
import { newStaffedRental } from "../support/rental.js";
import { day, expect, test } from "./fixtures.js";

test("the outlook charts spending by year and category, one currency at a time", async ({
  server,
  person,
}) => {
  const { owner, home, item } = await newHousehold(server);
  const year = day(0).slice(0, 4);
  const repair = (cost) =>
    owner.create("/service-records", { itemId: item.id, date: day(0), summary: "Belt", cost });
  await owner.update(`/items/${item.id}`, { price: "4000", installDate: `${year - 7}-06-01` });
  await repair("185");
  await owner.update(`/properties/${home.id}`, { currency: "EUR" });
  await repair("70");

  await person.signIn(owner.user.email, "more");
  await person.tap(/^Outlook/);
  await person.sees("$4,185.00");
  await person.sees(`$4,000.00 before ${year - 4}`);
  await person.byRole("checkbox", `${year}: $185.00, Heating and cooling $185.00`).click();
  await person.sees(`In ${year}`);
  await person.seesNo("$4,185.00");
  await person.tap("Earlier years");
  await person.sees("4,000");
  await person.choose("EUR");
  await person.sees("€70.00");
  await person.seesNo(/\$/);
});

test("a worn-out furnace is replaced offline, and its successor takes its plan", async ({
  server,
  person,
}) => {
  const { owner, home, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, {
    type: "furnace",
    installDate: plusMonths(day(0), -27 * 12),
  });
  await owner.create("/tasks", { itemId: item.id, title: "Replace filter", intervalDays: 90 });
  await person.signIn(owner.user.email, `properties/${home.id}/outlook`);
  await person.sees("27 years");
  await person.sees("Typically 15–25 years");
  await person.sees(/^An estimate/);

  await person.setOffline(true);
  await person.tap("Replace Furnace");
  await person.fill({ Name: "New furnace" });
  await person.tap("Replace");
  await person.sees("New furnace");
  await person.openTab("Maintenance");
  await person.sees("Replace filter");
  await person.tap("Back");
  await person.sees(/^May last until/);
  await person.seesNo("27 years");

  await person.setOffline(false);
  await person.isSynced();
  await person.visit(`items/${item.id}`);
  await person.sees("Retired");
  expect(await owner.read(`/items/${item.id}`)).toMatchObject({ retiredDate: day(0) });
});

test("the handbook downloads without costs, or with them", async ({ server, person }) => {
  const { owner, home, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, { price: "4350" });
  const download = async () => {
    const [file] = await Promise.all([
      person.page.waitForEvent("download"),
      person.tap("Make PDF"),
    ]);
    return (await readPdf(await readFile(await file.path()))).text;
  };
  await person.signIn(owner.user.email, `properties/${home.id}`);
  await person.tap(/^Home handbook/);
  expect(await download()).toMatch(/^[^$]*Furnace[^$]*$/);
  await person.byRole("switch", "Include costs").click();
  expect(await download()).toContain("$4,350.00");
});

test("a maintainer's outlook has no spending", async ({ server, person }) => {
  const { maintainer, building } = await newStaffedRental(server);
  await person.signIn(maintainer.user.email, `properties/${building.id}/outlook`);
  await person.sees("No estimate of life");
  await person.seesNo(/^(Spending|No costs yet)$/);
});
