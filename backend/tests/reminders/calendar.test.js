import { newId } from "@tendbook/domain/utils/ids.js";
import { newFilterPlan } from "../../../test/support/reminders.js";
import { STORES, useServer } from "../../../test/support/server.js";

describe.each(STORES)("the calendar feed on %s", (store) => {
  const server = useServer(store);
  const open = ({ url }) => server.anonymous.get(new URL(url).pathname);
  const linesOf = async (link, start) =>
    (await open(link)).text
      .replaceAll("\r\n ", "")
      .split("\r\n")
      .filter((line) => start.test(line));

  test("lists due dates and warranty ends as whole days", async () => {
    const { owner, item } = await newFilterPlan(server, { timeZone: "Pacific/Auckland" });
    const warranty = { itemId: item.id, startDate: "2024-12-31" };
    await owner.create("/warranties", { ...warranty, endDate: "2029-12-31" });
    await owner.create("/warranties", { ...warranty, lifetime: true });
    await owner.create("/warranties", { ...warranty, endDate: "2025-12-31" });
    const link = await owner.create("/calendar-link");
    expect((await open(link)).type).toBe("text/calendar");
    expect(await linesOf(link, /^(DTSTART|DTEND|SUMMARY)/)).toEqual([
      "DTSTART;VALUE=DATE:20270407",
      "DTEND;VALUE=DATE:20270408",
      "SUMMARY:Replace filter: Furnace · Alder Street",
      "DTSTART;VALUE=DATE:20291231",
      "DTEND;VALUE=DATE:20300101",
      "SUMMARY:Warranty ends: Furnace · Alder Street",
    ]);
  });

  test("moves an event with its task, and drops it with its item", async () => {
    const { owner, item, task } = await newFilterPlan(server);
    const link = await owner.create("/calendar-link");
    const [uid] = await linesOf(link, /^UID/);
    await owner.update(`/tasks/${task.id}`, { nextDueDate: "2027-05-01" });
    expect(await linesOf(link, /^(UID|DTSTART)/)).toEqual([uid, "DTSTART;VALUE=DATE:20270501"]);
    await owner.delete(`/items/${item.id}`);
    expect(await linesOf(link, /^UID/)).toEqual([]);
  });

  test("holds the soonest thousand", async () => {
    const { owner, item } = await newFilterPlan(server);
    const input = { itemId: item.id, title: "Oil", intervalDays: 30, nextDueDate: "2027-04-01" };
    const operations = Array.from({ length: 1000 }, () => ({
      id: newId(),
      name: "addTask",
      input,
      editedAt: 0,
    }));
    await owner.create("/sync", { operations });
    const starts = await linesOf(await owner.create("/calendar-link"), /^DTSTART/);
    expect(starts).toEqual(Array(1000).fill("DTSTART;VALUE=DATE:20270401"));
  });

  test("keeps a title as text", async () => {
    const { owner, task } = await newFilterPlan(server);
    await owner.update(`/tasks/${task.id}`, { title: "Étagère; a, b\r\nEND:VEVENT" });
    expect(await linesOf(await owner.create("/calendar-link"), /^(SUMMARY|END:VEVENT)/)).toEqual([
      "SUMMARY:Étagère\\; a\\, b\\nEND:VEVENT: Furnace · Alder Street",
      "END:VEVENT",
    ]);
  });

  test("shows nothing of a home that its user has left", async () => {
    const { owner, addCoOwner } = await newFilterPlan(server);
    const partner = await addCoOwner();
    const link = await partner.create("/calendar-link");
    expect(await linesOf(link, /^UID/)).toHaveLength(1);
    await owner.delete(`/memberships/${partner.membership.id}`);
    expect(await linesOf(link, /^UID/)).toEqual([]);
  });

  test("ends when replaced or revoked, and its token is kept nowhere", async () => {
    const { owner } = await newFilterPlan(server);
    const first = await owner.create("/calendar-link");
    const second = await owner.create("/calendar-link");
    expect([(await open(first)).status, (await open(second)).status]).toEqual([404, 200]);
    const kept = [await owner.create("/sync"), await server.rows("calendarLinks")];
    expect(JSON.stringify(kept)).not.toContain(second.url.split("/").at(-2));
    await owner.delete("/calendar-link");
    expect((await open(second)).status).toBe(404);
  });
});
