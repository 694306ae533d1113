import { digestsTo, newFilterPlan, tick } from "../../../test/support/reminders.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("the digest on %s", (store) => {
  const server = useServer(store);
  const subjectsTo = (account) => digestsTo(server, account).map(({ subject }) => subject);

  test("is one mail a day at most, and none on a day with nothing new", async () => {
    const { owner, addTask } = await newFilterPlan(server);
    await addTask({ title: "<b>Flush</b>", nextDueDate: "2027-03-31" });
    await tick(server, "2027-03-31T09:00Z");
    await addTask({ title: "Oil the fan" });
    for (const instant of ["03-31T09:01", "03-31T20:00"]) await tick(server, `2027-${instant}Z`);
    expect(subjectsTo(owner)).toEqual(["Reminders: <b>Flush</b> and 1 more"]);
    const [mail] = digestsTo(server, owner);
    expect(mail.text).toContain("Replace filter\nDue Apr 7, 2027 · Furnace · Alder Street");
    expect(mail.html).toContain("&lt;b&gt;Flush");

    for (const instant of ["04-01T09:00", "04-02T09:00"]) await tick(server, `2027-${instant}Z`);
    expect(subjectsTo(owner).slice(1)).toEqual(["Reminder: Oil the fan"]);
  });

  test("a task repeated many times does not displace a later reminder", async () => {
    const { owner, addTask } = await newFilterPlan(server);
    for (let index = 1; index < 31; index += 1) await addTask();
    await addTask({ title: "Oil the fan", nextDueDate: "2027-04-08", leadDays: 8 });
    await tick(server, "2027-03-31T09:00Z");
    expect(digestsTo(server, owner)[0].text).toMatch(/Oil the fan.*And 26 more/s);
  });

  test("is tried again when the mail server refuses, less what was settled meanwhile", async () => {
    const { owner, addTask } = await newFilterPlan(server);
    const paused = await addTask({ title: "Oil the fan" });
    const seen = await addTask({ title: "Clean the burner" });
    server.parts.mailer.refusal = "451 Try again later";
    await tick(server, "2027-03-31T09:00Z");
    await owner.update(`/tasks/${paused.id}`, { active: false });
    const [notice] = await owner.list(`/notices?recordId=${seen.id}`);
    await owner.create(`/notices/${notice.id}/read`);
    server.parts.mailer.refusal = null;
    await tick(server, "2027-03-31T09:06Z");
    await tick(server, "2027-03-31T12:00Z");
    expect(subjectsTo(owner)).toEqual(["Reminder: Replace filter"]);
  });

  test("is in the user's language", async () => {
    const { owner } = await newFilterPlan(server, { language: "ar" });
    await tick(server, "2027-03-31T09:00Z");
    expect(subjectsTo(owner)).toEqual(["تذكير: Replace filter"]);
    expect(digestsTo(server, owner)[0].text).toContain("الموعد");
  });

  test("its link asks when opened, and unsubscribes when posted to", async () => {
    const { owner } = await newFilterPlan(server);
    await tick(server, "2027-03-31T09:00Z");
    const [{ headers, text }] = digestsTo(server, owner);
    const link = new URL(headers["List-Unsubscribe"].slice(1, -1));
    expect(text).toContain(link.href);
    expect(JSON.stringify(await owner.create("/sync"))).not.toContain(link.href.split("/").at(-1));

    expect((await server.anonymous.get(link.pathname)).text).toContain('<form method="post">');
    expect(await owner.read("/reminder-settings")).toMatchObject({ byEmail: true });
    const reply = await server.anonymous.post(link.pathname).send(headers["List-Unsubscribe-Post"]);
    expect(reply.text).toContain("You are unsubscribed");
    expect(await owner.read("/reminder-settings")).toEqual({
      onDevice: true,
      byEmail: false,
      hour: 9,
    });

    await tick(server, "2027-04-07T09:00Z");
    expect(subjectsTo(owner)).toHaveLength(1);
    expect(await owner.list("/notices")).toHaveLength(2);
  });

  test.each(["unknown", "%00"])("the link %s unsubscribes nobody", async (token) => {
    const reply = await server.anonymous.post(`/public/unsubscribe/${token}`);
    expect(reply.status).toBe(404);
    expect(reply.text).toContain("This link is no longer available");
  });
});
