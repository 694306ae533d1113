import sharp from "sharp";
import { IGNITER, newFirm } from "../support/firm.js";
import { findLinkUrl } from "../support/publicLinks.js";
import { findSeriousViolations } from "./axe.js";
import { expect, test } from "./fixtures.js";
import { drawOnPad, signOnPad } from "./signing.js";

const waitForLink = async (server, { email }) => {
  await expect.poll(() => server.parts.mailer.to(email).length).toBe(1);
  return findLinkUrl(server.parts.mailer.to(email)[0]);
};

const expectAccessible = async ({ page }) => expect(await findSeriousViolations(page)).toEqual([]);

const hasInk = (canvas) =>
  canvas
    .getContext("2d")
    .getImageData(0, 0, canvas.width, canvas.height)
    .data.some((value) => value > 0 && value < 60);

test("a link that was queued offline is signed on the customer's phone, and invoices the job", async ({
  person,
  newPerson,
  server,
}) => {
  const { admin, customer, jobAt } = await newFirm(server);
  const job = await jobAt("in_progress");
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Sign and send");
  await person.page.context().setOffline(true);
  await person.tap("Customer not here");
  await person.tap("Send link");
  await person.sees(`The link goes to ${customer.email}`);
  await person.sees(/^Saved on this device\. It goes to/);
  await person.page.context().setOffline(false);

  const signer = await newPerson({ viewport: { width: 390, height: 844 } });
  await signer.page.goto(await waitForLink(server, customer));
  await expectAccessible(signer);
  await signer.tap("Continue to sign");
  const pad = signer.byRole("img", "Signature pad");
  expect((await pad.boundingBox()).height).toBeGreaterThan(0.7 * 844);
  await signer.tap("Confirm signature");
  await signer.sees("Sign in the white box first.");

  await drawOnPad(signer);
  await signer.page.setViewportSize({ width: 844, height: 390 });
  await signer.page.context().setOffline(true);
  await signer.tap("Confirm signature");
  await signer.sees(/Check your connection/);
  expect(await pad.evaluate(hasInk)).toBe(true);
  await signer.page.context().setOffline(false);
  await signer.tap("Confirm signature");
  await signer.sees("Thank you for signing");

  await person.sees("INV-0001");
  await person.sees(/^Signed by Dana Dvořák · .* · By link$/);
  const { signatureKey } = await admin.read(`/jobs/${job.id}`);
  const { channels } = await sharp(await admin.read(`/media/${signatureKey}`)).stats();
  expect(channels[0].min).toBeLessThan(60);
});

test("a quote is declined by link, and a cheaper one is approved on the device", async ({
  person,
  newPerson,
  server,
}) => {
  const { admin, customer, jobAt } = await newFirm(server);
  const job = await jobAt("requested");
  await admin.create("/job-lines", { jobId: job.id, ...IGNITER });
  await person.signIn(admin.user.email, `jobs/${job.id}`);
  await person.tap("Make a quote");
  await person.tap("Create quote");
  await person.tap("Send quote");

  const reader = await newPerson();
  await reader.page.goto(await waitForLink(server, customer));
  await reader.text("Decline this quote").click();
  await expectAccessible(reader);
  await reader.byRole("textbox", "Your reason, if you like").fill("Too dear");
  await reader.tap("Decline");
  await reader.sees("The quote is declined");

  await person.sees("Too dear");
  await person.tap("Back");
  await person.sees("The customer declined the quote");
  await person.tap("Open quote");
  await person.tap("New quote");
  await person.tap(/^Igniter/);
  await person.fill({ Quantity: "1" });
  await person.tap("Save");
  await person.tap("Create quote");
  await person.sees("Q-0002");
  await person.tap("Approve");
  await person.tap("Continue to sign");
  await signOnPad(person);
  await person.sees("Approved by Dana Dvořák");
  await expect
    .poll(() => admin.list(`/quotes?jobId=${job.id}`))
    .toMatchObject([
      { number: "Q-0001", status: "declined" },
      { status: "approved", answerMethod: "device", content: { totals: { total: "16.50" } } },
    ]);
});
