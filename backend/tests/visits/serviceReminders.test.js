import { newEmail } from "../../../test/support/account.js";
import { newFirm, verdictOf } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";
import { findReminderPaths, TUNE_UP, UNTIL } from "../../../test/support/serviceReminders.js";

const server = useServer();

/** A firm whose customer has a tune-up due. `remind` resolves to the paths of the mail's links. */
const planTuneUp = async () => {
  const firm = await newFirm(server);
  const { admin, customer, item } = firm;
  const addTask = (values) => admin.create("/tasks", { ...TUNE_UP, itemId: item.id, ...values });
  const readMails = () => server.parts.mailer.to(customer.email);
  const post = (sender = admin) =>
    sender.post("/service-reminders", { customerId: customer.id, until: UNTIL });
  const remind = async (sender) => {
    await post(sender).expect(201);
    await server.parts.worker.runBackgroundJobs();
    return readMails().map(findReminderPaths).at(-1);
  };
  return { ...firm, task: await addTask(), addTask, readMails, post, remind };
};

describe("a reminder", () => {
  test("is one mail with the services that are due by the date", async () => {
    const { addTask, remind, readMails } = await planTuneUp();
    await addTask({ title: "Flue check", nextDueDate: UNTIL });
    await addTask({ title: "Duct cleaning", nextDueDate: "2040-07-01" });
    await remind();
    expect(readMails().map(({ text }) => text.match(/Tune-up|Flue|Duct/g))).toEqual([
      ["Tune-up", "Flue"],
    ]);
  });

  test("goes once for one due date", async () => {
    const { remind, readMails } = await planTuneUp();
    await remind();
    await remind();
    expect(readMails()).toHaveLength(1);
  });

  test("goes again for the next due date, and replaces the last", async () => {
    const { admin, task, remind, readMails } = await planTuneUp();
    await remind();
    await admin.update(`/tasks/${task.id}`, { nextDueDate: UNTIL });
    await remind();
    expect(readMails()).toHaveLength(2);
    expect(await admin.list("/service-reminders")).toMatchObject([{ status: "sent" }]);
  });

  test("that the mail server refused can be sent again", async () => {
    const { admin, remind, readMails } = await planTuneUp();
    server.parts.mailer.refusal = "550 No such user";
    await remind();
    expect(await admin.list("/service-reminders")).toMatchObject([{ status: "failed" }]);
    server.parts.mailer.refusal = null;
    await remind();
    expect(readMails()).toHaveLength(1);
  });
});

describe("a reminder's button", () => {
  test("changes nothing when its page is opened", async () => {
    const { admin, remind } = await planTuneUp();
    for (const path of Object.values(await remind())) await server.anonymous.get(path).expect(200);
    expect([...(await admin.list("/jobs")), ...(await admin.list("/reminder-opt-outs"))]).toEqual(
      [],
    );
  });

  test("makes one requested job with the task ticked, however often it is pressed", async () => {
    const { admin, customer, site, item, task, remind } = await planTuneUp();
    const { request } = await remind();
    await Promise.all([1, 2, 3].map(() => server.anonymous.post(request)));
    const jobs = await admin.list("/jobs");
    expect(jobs).toMatchObject([
      { status: "requested", customerId: customer.id, propertyId: site.id, itemIds: [item.id] },
    ]);
    const { jobWork } = await admin.read(`/jobs/${jobs[0].id}/file`);
    expect(jobWork).toMatchObject([{ taskIds: [task.id] }]);
  });

  test("makes a job for each site", async () => {
    const { admin, customer, item, addTask, remind } = await planTuneUp();
    const cabin = await admin.create("/properties", { customerId: customer.id, name: "Cabin" });
    const stove = await admin.create("/items", { propertyId: cabin.id, name: "Stove" });
    await addTask({ itemId: stove.id });
    await server.anonymous.post((await remind()).request);
    const itemIds = (await admin.list("/jobs")).map((job) => job.itemIds);
    expect(itemIds.sort()).toEqual([[item.id], [stove.id]].sort());
  });

  test("tells the admins, also after its sender has left", async () => {
    const { admin, addTechnician, remind } = await planTuneUp();
    const technician = await addTechnician();
    const { request } = await remind(technician);
    await admin.delete(`/memberships/${technician.membership.id}`);
    await server.anonymous.post(request);
    await server.parts.worker.runBackgroundJobs();
    expect(await admin.list("/notices")).toMatchObject([{ kind: "reminderAnswered" }]);
  });

  test("makes no job for a service that the office has booked since", async () => {
    const { admin, item, task, jobAt, step, remind } = await planTuneUp();
    const { request } = await remind();
    await step(await jobAt("scheduled"), "work", { itemId: item.id, taskIds: [task.id] });
    await server.anonymous.post(request).expect(410);
    expect(await admin.list("/jobs")).toHaveLength(1);
  });

  test("ends when the customer's address is corrected", async () => {
    const { admin, customer, remind } = await planTuneUp();
    const { request } = await remind();
    await admin.update(`/customers/${customer.id}`, { email: newEmail() });
    await server.anonymous.post(request).expect(404);
  });
});

describe("unsubscribing", () => {
  test("works by a mail program's one click, and refuses later reminders", async () => {
    const { remind, readMails, post } = await planTuneUp();
    await remind();
    const { pathname } = new URL(readMails()[0].headers["List-Unsubscribe"].slice(1, -1));
    await server.anonymous.post(pathname).send("List-Unsubscribe=One-Click").expect(200);
    expect(await verdictOf(post())).toBe("409 customer_unsubscribed");
  });

  test("holds for another customer with that address", async () => {
    const { admin, business, customer, remind } = await planTuneUp();
    await server.anonymous.post((await remind()).unsubscribe);
    const values = { businessId: business.id, name: "Dana", email: customer.email };
    const { id: customerId } = await admin.create("/customers", values);
    expect(await verdictOf(admin.post("/service-reminders", { customerId, until: UNTIL }))).toBe(
      "409 customer_unsubscribed",
    );
  });
});
