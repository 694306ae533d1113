import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { expect, test } from "./fixtures.js";

test("a part on a deleted job is shown from Home, edited and sent to another job", async ({
  server,
  person,
}) => {
  const { admin, jobAt } = await newFirm(server);
  const deletedJob = await jobAt("scheduled");
  const otherJob = await jobAt("requested", { problem: "Noisy fan" });
  await person.signIn(admin.user.email, `jobs/${deletedJob.id}`);
  await person.sees("Start job");
  await person.setOffline(true);
  await admin.delete(`/jobs/${deletedJob.id}`);
  await person.tap("Start job");
  await person.tap("Add part");
  await person.fill({ Description: "Trap", "Unit price": "1040.5" });
  await person.tap("Save");
  await person.sees("Sign and send");
  await person.tap("Back");
  await person.setOffline(false);

  await person.sees("2 changes could not be sent");
  await person.tap("Review");
  await person.tap(/^Add part/);
  await person.sees("Dana Dvořák");
  await person.sees("$1,040.50");
  await person.tap("Edit");
  await person.fill({ Quantity: "2" });
  await person.tap("Save and try again");
  await person.tap(/^Send to another record/);
  await person.tap(/^Noisy fan/);
  await person.tap("Send");

  await expect
    .poll(() => admin.list("/job-lines"))
    .toMatchObject([{ jobId: otherJob.id, quantity: "2", unitPrice: "1040.50" }]);
  await person.sees("Everything is sent");
});

test("a missing record does not blame the connection for a server error", async ({
  server,
  person,
}) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.isSynced();
  await person.page.context().route(/\/sync/, (route) => route.fulfill({ status: 500 }));
  await person.visit(`items/${crypto.randomUUID()}`);
  await person.sees(/^Sync is not working/);
});
