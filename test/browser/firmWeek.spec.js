import { createSmtpMailer } from "@tendbook/backend/adapters/smtpMailer.js";
import { DAY, plusMonths } from "@tendbook/domain/utils/dates.js";
import { readPdf } from "../pdfText.js";
import { readInvoiceCsv } from "../support/billing.js";
import { newFirm } from "../support/firm.js";
import { findLinkUrl } from "../support/publicLinks.js";
import { startSmtp } from "../support/smtp.js";
import { enterReading, setResult } from "./checklistSteps.js";
import { countTaps } from "./countTaps.js";
import { test as base, day, expect } from "./fixtures.js";
import { signPublicPage } from "./publicSigning.js";
import { signOnPad } from "./signing.js";

const test = base.extend({
  /** Sends the server's mail through SMTP. `receiveMail(address, subject)` waits for one there. */
  receiveMail: async ({ server }, use) => {
    const smtp = await startSmtp();
    const fakeMailer = server.parts.mailer;
    const mailer = createSmtpMailer({ url: smtp.url, from: "tendbook@example.test" });
    server.parts.mailer = mailer;
    await use(async (address, subject) => {
      const listMails = () => smtp.to(address).filter((mail) => subject.test(mail.subject));
      await expect.poll(listMails).toHaveLength(1);
      return listMails()[0];
    });
    await server.parts.worker.runBackgroundJobs();
    server.parts.mailer = fakeMailer;
    mailer.close();
    await smtp.close();
  },
});

const readAttachment = async ({ attachments }) => (await readPdf(attachments[0].content)).text;

test("a firm quotes, visits twice, is signed for by link, is paid, and comes back next year", async ({
  server,
  person: owner,
  newPerson,
  receiveMail,
}) => {
  const firm = await newFirm(server, { business: { workWarrantyMonths: 12 } });
  const { admin, customer, item } = firm;
  await admin.update(`/items/${item.id}`, { type: "furnace" });
  const { user: technicianUser } = await firm.addTechnician();
  const job = await firm.jobAt("requested", { problem: "Yearly tune-up" });
  const technician = await newPerson();
  const dana = await newPerson();

  /** Moves the server's clock, and those of the firm's devices with it. */
  const advanceDays = async (count) => {
    server.parts.clock.advance(count * DAY);
    for (const { page } of [owner, technician])
      await page.clock.setSystemTime(server.parts.clock.now());
  };

  await test.step("the owner quotes, and the customer approves by link", async () => {
    await owner.signIn(admin.user.email, `jobs/${job.id}`);
    await owner.tap("Make a quote");
    await owner.tap("Add labour");
    await owner.fill({ Description: "Tune-up", Quantity: "1:30", "Unit price": "90" });
    await owner.tap("Save");
    await owner.tap("Create quote");
    await owner.tap("Send quote");
    const mail = await receiveMail(customer.email, /Q-0001/);
    expect(await readAttachment(mail)).toContain("$148.50");
    await signPublicPage(dana, findLinkUrl(mail), "Approve and sign");
    await owner.sees("Approved by Dana Dvořák");
    await owner.tap("Back");
  });

  await test.step("the owner books two visits, and the customer gets a confirmation", async () => {
    await owner.tap("Schedule");
    await owner.choose("Today");
    await owner.choose(technicianUser.email);
    await owner.tap("Save");
    await owner.tap("Add visit");
    await owner.choose("Tomorrow");
    await owner.fill({ Time: "10:15" });
    await owner.byRole("switch", "E-mail a confirmation").click();
    await owner.tap("Save");
    expect((await receiveMail(customer.email, /visit/i)).text).toMatch(/10:15\sAM/);
  });

  await test.step("on the first visit, the technician fills in a checklist offline", async () => {
    await technician.signIn(technicianUser.email, `jobs/${job.id}`);
    await technician.sees(/^Tomorrow, 10:15\sAM$/);
    await technician.setOffline(true);
    await technician.tap("Start job");
    await technician.tap("Add checklist");
    await technician.tap(/^Furnace tune-up/);
    await setResult(technician, "Heat exchanger", "Pass");
    await setResult(technician, "Blower", "Fail");
    await enterReading(technician, "Temperature rise", "48");
    await technician.tap("Done");
    await technician.sees("3 of 13 done");
    expect(await admin.list("/job-checklists")).toEqual([]);
    await technician.setOffline(false);
    await owner.sees("3 of 13 done");
  });

  await test.step("on the second visit, the technician gives a discount", async () => {
    await advanceDays(1);
    await technician.visit();
    await technician.sees("Your jobs today");
    await technician.tap(/10:15\sAM/);
    await technician.tap("Add discount");
    await technician.fill({ Amount: "15" });
    await technician.tap("Save");
    await technician.sees("$132.00");
  });

  await test.step("the customer is out, and signs by link", async () => {
    await technician.tap("Sign and send");
    await technician.sees("48 °F");
    await technician.tap("Customer not here");
    await technician.tap("Send link");

    await dana.page.goto(findLinkUrl(await receiveMail(customer.email, /sign/i)));
    for (const text of ["48 °F", "Recommendations", /1 year, until/, "$132.00"])
      await dana.sees(text);
    await dana.tap("Continue to sign");
    await signOnPad(dana);
    await dana.sees(/^Thank you/);
  });

  await test.step("the invoice arrives, with the checklist as it was signed", async () => {
    const mail = await receiveMail(customer.email, /INV-0001/);
    expect(mail.text).toContain("$132.00");
    const report = await readAttachment(mail);
    for (const text of ["$132.00", "48 °F", "Recommendations"]) expect(report).toContain(text);
    expect(report).not.toContain("after signing");
    await owner.sees("INV-0001");
  });

  await test.step("the owner marks it paid, and plans the next service", async () => {
    await owner.tap("Mark paid");
    await owner.tap("Save");
    await owner.tap("Plan the next one");
    await owner.sees("Book the next one");
    await owner.isSynced();
    expect(await readInvoiceCsv(firm)).toMatchObject([
      { number: "INV-0001", subtotal: "120.00", tax: "12.00", total: "132.00", paid: "132.00" },
    ]);
    expect(await admin.list("/warranties")).toMatchObject([{ endDate: plusMonths(day(1), 12) }]);
  });

  await test.step("next year a reminder brings a new request", async () => {
    await advanceDays(350);
    await owner.signIn(admin.user.email, `businesses/${firm.business.id}/due`);
    await owner.tap("Remind customers");
    await owner.tap("Send 1 reminder");
    await dana.page.goto(findLinkUrl(await receiveMail(customer.email, /^Service reminder/)));
    await dana.tap("Request a visit");
    await dana.sees("Your request is sent");
    const where = { customerId: customer.id, status: "requested" };
    expect(await server.rows("jobs", where)).toMatchObject([{ itemIds: [item.id] }]);
  });
});

test("a plain job takes 6 taps to book, 3 to start and charge, and 3 and the signature to close", async ({
  server,
  person,
}) => {
  const { admin, site, addTechnician } = await newFirm(server);
  await admin.create("/items", { propertyId: site.id, name: "Pump" });
  await addTechnician();
  await person.signIn(admin.user.email);

  const booking = await countTaps(person, async () => {
    await person.tap("New job");
    await person.tap(/^Dana Dvořák/);
    await person.byRole("checkbox", "Furnace").click();
    await person.choose("Today");
    await person.choose(admin.user.email);
    await person.tap("Save");
  });
  const working = await countTaps(person, async () => {
    await person.tap("Start job");
    await person.tap("Add labour");
    await person.fill({ Description: "Service call", "Unit price": "90" });
    await person.tap("Save");
  });
  await person.sees("$99.00");
  await person.tap("Back");
  const closing = await countTaps(person, async () => {
    await person.tap(/Dana Dvořák/);
    await person.tap("Sign and send");
    await signOnPad(person);
  });
  await person.sees(/^Report sent/);
  const signatureStrokes = 1;
  expect([booking, working, closing - signatureStrokes]).toEqual([6, 3, 3]);
});
