import { plusDays } from "@tendbook/domain/utils/dates.js";
import { createPushLog, digestsTo, newFilterPlan, tick } from "../../../test/support/reminders.js";
import { STORES, useServer } from "../../../test/support/server.js";
import { createMediaFolder } from "../../adapters/mediaFolder.js";
import { openPostgresStore } from "../../database/postgresStore.js";
import { assembleParts, closeParts } from "../../parts.js";

const FILTER = "Replace filter (Due Apr 7, 2027 · Furnace · Alder Street)";

const pushes = createPushLog();

describe.each(STORES)("reminders on %s", (store) => {
  const server = useServer(store, pushes.given);
  const countAt = async (account, instant) => {
    await tick(server, instant);
    return pushes.to(account).length;
  };

  test.each([
    ["Pacific/Honolulu", "2027-03-31T18:59Z", "2027-03-31T19:00Z"],
    ["Europe/Berlin", "2027-03-31T06:59Z", "2027-03-31T07:00Z"],
    ["Pacific/Auckland", "2027-03-30T19:59Z", "2027-03-30T20:00Z"],
  ])("come at nine in %s", async (timeZone, before, nine) => {
    const { owner } = await newFilterPlan(server, { timeZone });
    expect(await countAt(owner, before)).toBe(0);
    await tick(server, nine);
    expect(pushes.to(owner)).toEqual([FILTER]);
  });

  test("follow a change of hour on the same day", async () => {
    const { owner } = await newFilterPlan(server);
    await tick(server, "2027-03-31T05:00Z");
    await owner.update("/reminder-settings", { hour: 6 });
    expect(await countAt(owner, "2027-03-31T05:01Z")).toBe(0);
    expect(await countAt(owner, "2027-03-31T06:00Z")).toBe(1);
    expect((await owner.patch("/reminder-settings", { hour: 24 })).status).toBe(400);
  });

  test("one missed while the server was down all day goes out the next morning", async () => {
    const { owner } = await newFilterPlan(server);
    expect(await countAt(owner, "2027-03-30T09:00Z")).toBe(0);
    expect(await countAt(owner, "2027-04-01T02:00Z")).toBe(0);
    expect(await countAt(owner, "2027-04-01T09:00Z")).toBe(1);
  });

  test("after a longer outage only the latest goes out", async () => {
    const { owner } = await newFilterPlan(server);
    await tick(server, "2027-04-09T09:00Z");
    expect(await owner.list("/notices")).toMatchObject([{ kind: "taskDue" }]);
  });

  test("a task done the day before is not reminded of on its old date", async () => {
    const { owner, task, item } = await newFilterPlan(server);
    await owner.update(`/tasks/${task.id}`, { nextDueDate: "2027-04-01" });
    expect(await countAt(owner, "2027-03-31T09:00Z")).toBe(1);
    const work = { itemId: item.id, taskId: task.id, date: "2027-03-31", summary: "New filter" };
    await owner.create("/service-records", work);
    expect(await countAt(owner, "2027-04-01T09:00Z")).toBe(1);
    await tick(server, "2027-06-22T09:00Z");
    expect(pushes.to(owner)[1]).toContain("Due Jun 29, 2027");
  });

  test("stop while an item is in the trash, and return with it", async () => {
    const { owner, item } = await newFilterPlan(server);
    server.parts.clock.set("2027-03-30T12:00Z");
    await owner.delete(`/items/${item.id}`);
    expect(await countAt(owner, "2027-03-31T09:00Z")).toBe(0);
    await owner.create(`/items/${item.id}/restore`);
    expect(await countAt(owner, "2027-03-31T09:01Z")).toBe(1);
  });

  test("a warranty is announced once, 30 days before it ends", async () => {
    const { owner, item } = await newFilterPlan(server);
    await owner.create("/warranties", {
      itemId: item.id,
      startDate: "2024-04-15",
      endDate: "2027-04-15",
    });
    expect(await countAt(owner, "2027-03-15T09:00Z")).toBe(0);
    expect(await countAt(owner, "2027-03-16T09:00Z")).toBe(1);
    await tick(server, "2027-03-17T09:00Z");
    expect(pushes.to(owner)).toEqual([
      "Warranty ending (Ends Apr 15, 2027 · Furnace · Alder Street)",
    ]);
  });

  test("a co-owner is reminded until they leave, and keeps no word of the task", async () => {
    const { owner, addCoOwner } = await newFilterPlan(server);
    const partner = await addCoOwner();
    await tick(server, "2027-03-31T09:00Z");
    await owner.delete(`/memberships/${partner.membership.id}`);
    expect(JSON.stringify(await partner.create("/sync"))).not.toMatch(/filter|Furnace/);
    await tick(server, "2027-04-07T09:00Z");
    expect(pushes.to(partner).filter((line) => line === FILTER)).toHaveLength(1);
    expect(pushes.to(owner)).toEqual([FILTER, FILTER]);
  });

  test("reading the list leaves a later notice unread", async () => {
    const { owner } = await newFilterPlan(server);
    await tick(server, "2027-03-31T09:00Z");
    const [first] = await owner.list("/notices");
    await tick(server, "2027-04-07T09:00Z");
    await owner.post("/notices/read", { until: first.createdAt });
    const unread = (await owner.list("/notices")).filter(({ readAt }) => !readAt);
    expect(unread).toMatchObject([{ kind: "taskDue", dueDate: "2027-04-07" }]);
  });

  test("old notices are swept, and not sent again", async () => {
    const { owner, task } = await newFilterPlan(server);
    await owner.update(`/tasks/${task.id}`, { nextDueDate: "2027-05-01", leadDays: 60 });
    for (const date of ["03-02", "04-29", "04-30", "05-01", "08-01", "08-02"]) {
      await tick(server, `2027-${date}T09:00Z`);
    }
    expect(pushes.to(owner)).toHaveLength(2);
    expect(await owner.list("/notices")).toEqual([]);
  });

  test("a quiet minute reads no task", async () => {
    await newFilterPlan(server);
    await tick(server, "2028-01-05T09:00Z");
    const tables = [];
    const noting = (tx) => ({
      find: (table, ...query) => tables.push(table) && tx.find(table, ...query),
    });
    const { store, clock, logger } = server.parts;
    const read = (work) => store.read((tx) => work(noting(tx)));
    await tick(
      { parts: assembleParts({ store: { ...store, read }, clock, logger }) },
      "2028-01-05T09:05Z",
    );
    expect(tables).toContain("users");
    expect(tables).not.toContain("tasks");
  });
});

describe("several server processes", () => {
  const server = useServer("postgres", pushes.given);
  const startProcess = async () => {
    const { clock, mailer, logger, publicUrl } = server.parts;
    const store = await openPostgresStore(server.database.url, logger);
    const media = createMediaFolder(server.parts.media.root);
    return assembleParts({ ...pushes.given, store, media, clock, mailer, logger, publicUrl });
  };

  test("two of them and a restart send one reminder on 03-31 and one on 04-07", async () => {
    const { owner } = await newFilterPlan(server, { timeZone: "America/Chicago" });
    const sentAt = [];
    for (let date = "2027-03-29"; date < "2027-04-10"; date = plusDays(date, 1)) {
      for (const time of ["13:59", "14:00", "14:01"]) {
        const other = await startProcess();
        await Promise.all([server, { parts: other }].map((one) => tick(one, `${date}T${time}Z`)));
        await closeParts(other);
        while (sentAt.length < pushes.to(owner).length) sentAt.push(`${date} ${time}`);
      }
    }
    expect(sentAt).toEqual(["2027-03-31 14:00", "2027-04-07 14:00"]);
    expect(digestsTo(server, owner)).toHaveLength(2);
  });

  test("a round whose process died is taken over", async () => {
    const { owner } = await newFilterPlan(server);
    const [user] = await server.rows("users", { id: owner.user.id });
    const claimed = { ...user, roundClaimedUntil: "2027-03-31T09:10:00.000Z" };
    await server.parts.store.write([], (tx) => tx.put("users", [claimed]));
    await tick(server, "2027-03-31T09:01Z");
    expect(pushes.to(owner)).toEqual([]);
    await tick(server, "2027-03-31T09:11Z");
    expect(pushes.to(owner)).toEqual([FILTER]);
  });
});
