import { readFile } from "node:fs/promises";
import { readPdf } from "../pdfText.js";
import { makePdf } from "../support/files.js";
import { newHousehold } from "../support/household.js";
import { day, expect, test } from "./fixtures.js";

test("a covered repair leads to a claim, which is printed and followed to its outcome", async ({
  server,
  person,
  page,
}) => {
  const { owner, item } = await newHousehold(server);
  const itemId = item.id;
  await owner.create("/warranties", {
    itemId,
    provider: "Carrier",
    startDate: day(-100),
    endDate: day(100),
    policyNumber: "POL-77",
  });
  await owner.create("/documents", {
    itemId,
    type: "receipt",
    mediaKey: await owner.upload(makePdf("Shop receipt")),
  });
  await person.signIn(owner.user.email, `edit/entry?itemId=${itemId}`);
  await person.sees("Still under warranty");

  await person.setOffline(true);
  await person.tap("Make a claim");
  await person.fill({ "What is wrong": "No heat" });
  await person.tap("Save");
  await person.sees("Not sent yet");
  await person.setOffline(false);

  const [download] = await Promise.all([page.waitForEvent("download"), person.tap("Make PDF")]);
  const { text } = await readPdf(await readFile(await download.path()));
  expect(text).toMatch(/No heat.*POL-77.*Shop receipt/);

  await person.tap("Mark as sent");
  await person.tap("Update the claim");
  await person.choose("Repaired");
  await person.tap("Save");
  await person.sees("Log the repair");
  await expect
    .poll(() => owner.list("/claims"))
    .toMatchObject([{ status: "repaired", sentDate: day(0), closedDate: day(0) }]);
});
