import { DAY } from "@tendbook/domain/utils/dates.js";
import { fillTuneUp, TEMPERATURE_RISE } from "../support/checklists.js";
import { newFirm } from "../support/firm.js";
import { newFirmWithHomeowner } from "../support/reports.js";
import { enterReading, getPoint, setResult } from "./checklistSteps.js";
import { expect, photoFile, test } from "./fixtures.js";

test("a firm adapts a starter, fills it in, and quotes the failed points", async ({
  server,
  person,
}) => {
  const firm = await newFirm(server);
  const job = await firm.jobAt("in_progress");
  await person.signIn(firm.admin.user.email);
  await person.openTab("More");
  await person.tap("Checklists");
  await person.tap(/^Furnace tune-up/);
  await person.tap("Add point");
  await person.fill({ "What to check": "Draft" });
  await person.choose("Reading");
  await person.fill({ Unit: "Pa", "Lowest normal": "-2", "Highest normal": "-10" });
  await person.tap("Done");
  await person.sees("The highest normal value cannot be below the lowest.");
  await person.fill({ "Lowest normal": "-10", "Highest normal": "-2" });
  await person.tap("Done");
  await person.tap("Save");
  await person.sees("Your checklists");

  await person.visit(`jobs/${job.id}`);
  await person.tap("Add checklist");
  await person.tap(/^Furnace tune-up Furnace · 14 points/);
  await setResult(person, "Blower", "Fail");
  await person.tap("Say what you recommend");
  await person.fill({ Recommendation: "Replace the motor" });
  await person.pickFile("Choose photo", await photoFile());
  await person.tap("Save");
  await enterReading(person, "Draft", "-0,5");
  await expect(getPoint(person, "Draft")).toContainText("-0.5 Pa");
  await person.tap("Done");

  await person.sees("2 of 14 done");
  await person.tap("Quote all");
  await expect(person.page).toHaveURL(/\/quote$/);
  await person.isSynced();
  const quoteJob = (await firm.admin.list("/jobs")).find(({ id }) => id !== job.id);
  expect(quoteJob).toMatchObject({
    status: "requested",
    itemIds: [firm.item.id],
    problem: "Blower: Replace the motor\nDraft: Above the normal range",
    photoKeys: [expect.any(String)],
  });
  await person.tap("Back");
  await expect(person.text("Open quote")).toHaveCount(2);
});

test("a customer's own item charts its readings, and has the firm's warranty", async ({
  server,
  person,
}) => {
  const firm = await newFirmWithHomeowner(server, { business: { workWarrantyMonths: 12 } });
  for (const value of ["48", "72"]) {
    const job = await firm.jobAt("in_progress");
    await fillTuneUp(firm.admin, job, [{ ...TEMPERATURE_RISE, value }]);
    await firm.closeJob(job);
    await firm.claimReport(job, { choices: { [firm.item.id]: firm.ownItem.id } });
    server.parts.clock.advance(DAY);
  }
  await person.signIn(firm.owner.user.email, `items/${firm.ownItem.id}`);
  await expect(person.byRole("img", /^Chart of Temperature rise.*72 °F.*48 °F$/)).toBeVisible();
  await person.sees("High");
  await person.sees("Warranty on work by Harbor Heating");
});
