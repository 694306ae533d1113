import { newEmail } from "../support/account.js";
import { newHousehold } from "../support/household.js";
import { findLinkUrl } from "../support/publicLinks.js";
import { newFirmWithFiledReport } from "../support/serviceRequests.js";
import { findSeriousViolations } from "./axe.js";
import { countTaps } from "./countTaps.js";
import { expect, photoFile, test } from "./fixtures.js";

test("the last firm is asked back in 3 taps, books the visit, and its report files itself", async ({
  person,
  newPerson,
  server,
}) => {
  const { owner, admin, step, finishJob } = await newFirmWithFiledReport(server);
  await person.signIn(owner.user.email);
  const tapCount = await countTaps(person, async () => {
    await person.tap(/^Ask Harbor Heating to come back/);
    await person.field("What do you need?").click();
    await person.fill({ "What do you need?": "It rattles", "Times that suit": "Mornings" });
    await person.tap("Send request");
  });
  expect(tapCount).toBeLessThanOrEqual(3);
  await person.sees("You will be told when they book a time.");

  const [job] = (await admin.list("/jobs")).filter(({ request }) => request);
  const office = await newPerson();
  await office.signIn(admin.user.email, `jobs/${job.id}`);
  await office.sees("Times that suit: Mornings");
  await office.sees("From the customer's request");

  await step(job, "schedule", { scheduledAt: "2099-03-04T12:00:00Z" });
  await person.sees(/^Booked: Mar \d, 2099/);
  await finishJob(job);
  await person.tap(/^It rattles.*From a firm's signed report/);
  await person.sees("Book again");
});

test("a request made offline is mailed, and the contractor's entry completes the task once approved", async ({
  person,
  newPerson,
  server,
}) => {
  const { owner, item } = await newHousehold(server);
  const itemId = item.id;
  const task = await owner.create("/tasks", { itemId, title: "Tune-up", intervalDays: 365 });
  for (const summary of ["New blower", "Not for them"]) {
    await owner.create("/service-records", { itemId, summary, date: "2026-01-05", cost: "987" });
  }
  const email = newEmail();
  await person.signIn(owner.user.email, `tasks/${task.id}`);
  await person.tap("Ask for service");
  await person.page.context().setOffline(true);
  await person.fill({ "Their e-mail address": email, Address: "5 Alder Street" });
  await person.pickFile("Choose photo", await photoFile());
  await person.byRole("checkbox", /^New blower/).click();
  await person.sees("Jan 5, 2026 · New blower");
  await person.tap("Send request");
  await person.sees("Not sent yet");
  await owner.update(`/items/${itemId}`, { serial: "ADDED-LATER" });
  await person.page.context().setOffline(false);

  await expect.poll(() => server.parts.mailer.to(email).length).toBe(1);
  const contractor = await newPerson();
  const { page } = contractor;
  await page.goto(findLinkUrl(server.parts.mailer.to(email)[0]));
  await expect(page.getByRole("main")).toContainText(/5 Alder Street.*New blower/s);
  await expect(page.getByRole("main")).not.toContainText(/Not for them|987\.00|ADDED-LATER/);
  await expect(page.getByAltText("Photo 1")).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
  await page.getByLabel("Your name or firm").fill("Rosa Delgado");
  await page.getByLabel("What was done").fill("Cleaned the burners");
  await page.getByLabel("Cost (USD)").fill("120");
  await page.getByLabel("Your bill").setInputFiles(await photoFile());
  await contractor.tap("Send for approval");
  await contractor.sees("Thank you");

  await person.sees("$120.00");
  await person.tap("Approve and add to history");
  await person.sees("Submitted by a contractor");
  await expect
    .poll(() => owner.list(`/service-records?taskId=${task.id}`))
    .toMatchObject([{ origin: "contractor", billKey: expect.any(String) }]);
});
