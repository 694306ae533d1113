import { newEmail } from "../support/account.js";
import { makePdf } from "../support/files.js";
import { newFirm } from "../support/firm.js";
import { newHousehold } from "../support/household.js";
import { day, expect, photoFile, test } from "./fixtures.js";

const pdfFile = (name, buffer = makePdf("Receipt")) => ({
  name,
  mimeType: "application/pdf",
  buffer,
});

test("a new owner's first day, partly offline, is all there in a second browser", async ({
  person,
  newPerson,
}) => {
  const email = newEmail();
  await person.signInWithCode(email);
  await person.fill({ "Your name": "Maya" });
  await person.tap("Save");
  await person.tap("Add item");
  await person.tap(/^Type: /);
  await person.fill({ Search: "tank water" });
  await person.tap(/^Tank water heater/);
  await person.tap("Save");
  await person.openTab("Documents");
  await person.pickFile("Choose file", pdfFile("Гарантия.pdf"));
  await person.tap("Receipt");
  await person.openTab("Maintenance");
  await person.tap("Build a plan");
  await person.tap("Accept: Flush the tank");
  await person.tap("Done");
  await person.isSynced();

  await person.setOffline(true);
  await person.tap("Mark done: Flush the tank");
  await person.pickFile("Choose photo", await photoFile());
  await expect(person.byRole("button", "Remove photo 1")).toBeVisible();
  await person.fill({ Cost: "19,99" });
  await person.tap("Save");
  await person.openTab("History");
  await person.page.reload();
  await person.sees("Saved on this device");
  await person.tap(/^Offline/);
  await person.sees("Log work");
  await person.setOffline(false);
  await person.sees("Everything is sent");

  const elsewhere = await newPerson();
  await elsewhere.signInWithCode(email, "records");
  await elsewhere.sees("Гарантия.pdf");
  await elsewhere.tap(/^Flush the tank/);
  await elsewhere.sees("$19.99");
  await elsewhere.tap("Photo 1");
  await expect(elsewhere.byRole("button", "Zoom in")).toBeVisible();
  await elsewhere.setOffline(true);
  await elsewhere.page.reload();
  await expect(elsewhere.byRole("button", "Zoom in")).toBeVisible();
});

test("a wrong code keeps the field open", async ({ server, person }) => {
  const email = newEmail();
  await person.visit();
  await person.fill({ "E-mail address": email });
  await person.page.keyboard.press("Enter");
  await person.fill({ Code: "12" });
  await person.tap("Sign in");
  await person.sees(/^That code is wrong/);
  await person.fill({ Code: server.parts.mailer.codeFor(email) });
  await person.tap("Sign in");
  await person.sees("Welcome to Tendbook");
});

test("a co-owner is invited, sees changes as they happen, and is removed", async ({
  server,
  person,
  newPerson,
}) => {
  const { owner, item } = await newHousehold(server);
  const email = newEmail();
  await person.signIn(owner.user.email, "more");
  await person.tap(/^People/);
  await person.tap("Invite");
  await person.fill({ "E-mail address": email });
  await person.tap("Send invitation");
  await person.sees("Invited");

  const partner = await newPerson();
  await partner.signIn(email);
  await partner.fill({ "Your name": "Sam" });
  await partner.tap("Save");
  await partner.tap("Accept");
  await partner.openTab("Equipment");
  await owner.update(`/items/${item.id}`, { name: "Attic furnace" });
  await partner.sees("Attic furnace");

  await person.tap("Remove Sam");
  await person.tap("Remove");
  await partner.sees("Add your first home");
});

test("the item editor explains errors, warns of a twin serial and guards what was typed", async ({
  server,
  person,
}) => {
  const { owner, item } = await newHousehold(server);
  await owner.update(`/items/${item.id}`, { serial: "AB-123" });
  await person.signIn(owner.user.email);
  await person.tap("Add item");
  await person.fill({ "Serial number": "ab123", Price: "a lot" });
  await person.sees(/^“Furnace” has the same serial/);
  await person.tap("Save");
  await person.sees("Fill this in.");
  await person.sees("Enter an amount, like 19.99.");

  await person.tap("Back");
  await person.tap("Keep editing");
  await person.fill({ Name: "<b>x</b>", Price: "1.000,45" });
  await person.byRole("button", "Save").dblclick();
  await person.sees("$1,000.45");
  await person.sees("<b>x</b>");
  await person.isSynced();
  expect(await owner.list("/items")).toHaveLength(2);

  await person.openTab("Documents");
  await person.pickFile("Choose file", pdfFile("manual.pdf", Buffer.from("<html></html>")));
  await person.sees(/^That file is not a PDF or a photo/);
});

test("a deleted item waits in the trash and comes back", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email, "equipment");
  await person.tap(/^Furnace/);
  await person.tap(/^Delete/);
  await person.sees("No equipment yet – scan a label");
  await person.openTab("More");
  await person.tap(/^Trash/);
  await person.tap("Restore Furnace");
  await person.sees("The trash is empty");
  await person.page.goBack();
  await person.openTab("Equipment");
  await person.sees("Furnace");
});

test("a calendar task is made, rescheduled and skipped", async ({ server, person }) => {
  const { owner, item } = await newHousehold(server);
  await person.signIn(owner.user.email, `edit/task?itemId=${item.id}`);
  await person.choose("On the calendar");
  await person.fill({ Title: "Sweep flue", "First due date": day(-2) });
  await person.tap("Save");
  await person.sees("1 task overdue");
  await person.tap(/^Sweep flue/);
  await person.tap("Reschedule");
  await person.fill({ "Next due date": "2090-10-01" });
  await person.tap("Save");
  await person.tap("Skip");
  await person.sees("Skip it this time?");
  await person.tap("Skip");
  await person.sees("Due Oct 1, 2091");
});

test("two offline tabs lose nothing, even across a sign-out", async ({ server, person, watch }) => {
  const { owner, home } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.isSynced();
  await person.setOffline(true);
  const otherTab = watch(await person.page.context().newPage());
  for (const [tab, name] of [
    [person, "Left"],
    [otherTab, "Right"],
  ]) {
    await tab.visit(`edit/item?propertyId=${home.id}`);
    await tab.fill({ Name: name });
    await tab.tap("Save");
    await tab.sees("Saved on this device");
  }

  await person.visit("more");
  await person.tap("Sign out");
  await person.sees(/^2 changes are not sent yet/);
  await person.tap("Sign out");
  await otherTab.sees("Send code");
  await person.setOffline(false);
  await person.signIn(owner.user.email);
  await expect.poll(() => owner.list("/items")).toHaveLength(3);
  await expect.poll(() => server.rows("sessions", { userId: owner.user.id })).toHaveLength(2);
});

for (const timezoneId of ["Pacific/Honolulu", "Europe/Berlin", "Pacific/Auckland"]) {
  test(`a date saved three times in ${timezoneId} stays that date`, async ({
    server,
    newPerson,
  }) => {
    const { owner, item } = await newHousehold(server);
    const person = await newPerson({ timezoneId });
    await person.signIn(owner.user.email, `items/${item.id}`);
    for (const edit of [{ "Install date": "2020-10-07" }, { Room: "Attic" }, { Room: "Cellar" }]) {
      await person.tap("Edit item");
      await person.fill(edit);
      await expect(person.field("Install date")).toHaveValue("2020-10-07");
      await person.tap("Save");
      await person.sees("Oct 7, 2020");
    }
    await expect
      .poll(() => owner.read(`/items/${item.id}`))
      .toMatchObject({ room: "Cellar", installDate: "2020-10-07" });
  });
}

const openHistoryEntry = async (server, person) => {
  const { owner, item } = await newHousehold(server);
  const fields = { itemId: item.id, date: day(-1), summary: "Replaced the belt", cost: "20" };
  const entry = await owner.create("/service-records", fields);
  await person.signIn(owner.user.email, `items/${item.id}?tab=history`);
  await person.tap(/^Replaced the belt/);
  return { owner, entry };
};

test("a history entry is edited", async ({ server, person }) => {
  await openHistoryEntry(server, person);
  await person.tap("Edit entry");
  await person.fill({ Cost: "١٩٫٩٩" });
  await person.tap("Save");
  await person.sees("$19.99");
});

test("a history entry is deleted, and Undo restores it", async ({ server, person }) => {
  await openHistoryEntry(server, person);
  await person.tap("Delete");
  await person.sees("No history yet");
  await person.tap("Undo");
  await person.sees("Replaced the belt");
});

test("a refused offline edit keeps its text in the Outbox", async ({ server, person }) => {
  const { owner, entry } = await openHistoryEntry(server, person);
  await person.setOffline(true);
  await person.tap("Edit entry");
  await person.fill({ Notes: "Size 4L380" });
  await person.tap("Save");
  await person.sees("Saved on this device");
  await owner.delete(`/service-records/${entry.id}`);
  await person.setOffline(false);
  await person.tap("Sync needs your attention");
  await person.sees("Could not be sent");
  await person.tap(/^Edit/);
  await person.sees("Size 4L380");
});

/** Saves an item with the serial "AB123" while its label is being read. Returns a reply function. */
const saveUnreadLabel = async (server, person) => {
  let reply;
  const reading = new Promise((resolve) => (reply = resolve));
  await person.page
    .context()
    .route("**/labels/read", async (route) => route.fulfill({ json: await reading }));
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.tap("Add item");
  await person.tap("Scan label");
  await person.pickFile("Choose photo", await photoFile());
  await person.sees("Reading the printed text…");
  await person.fill({ "Serial number": "AB123" });
  await person.tap("Confirm");
  await person.tap("Save");
  await person.sees("Warranties");
  await person.sees("Reading the printed text…");
  return reply;
};

test("a late label reading that adds nothing is dropped", async ({ server, person }) => {
  const reply = await saveUnreadLabel(server, person);
  reply({ brand: [], model: [], serial: ["AB123"] });
  await person.seesNo("Reading the printed text…");
  await person.seesNo("Check the values");
});

test("a late label reading that adds a model is offered for review", async ({ server, person }) => {
  const reply = await saveUnreadLabel(server, person);
  reply({ brand: [], model: ["RG240"], serial: ["AB123"] });
  await person.sees("Check the values");
});

for (const language of ["English", "العربية"]) {
  test(`the chosen chip is scrolled into view in ${language}`, async ({ server, person }) => {
    const { admin } = await newFirm(server);
    await person.signIn(admin.user.email, "settings");
    await person.choose(language);
    await person.visit("jobs?list=toInvoice");
    await expect(person.page.getByRole("radio", { checked: true })).toBeInViewport({ ratio: 1 });
    await expect(person.page.getByRole("radio").first()).not.toBeInViewport();
  });
}
