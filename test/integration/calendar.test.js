import { writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { newFilterPlan } from "../support/reminders.js";
import { useServer } from "../support/server.js";
import { runProgram, useTemporaryDirectory } from "./support/programs.js";

// The calendar feed, as Python's icalendar reads it.

const PARSER = fileURLToPath(new URL("fixtures/parse_calendar.py", import.meta.url));

const server = useServer();
const resolvePath = useTemporaryDirectory();

const readEvents = async (account) => {
  const { url } = await account.create("/calendar-link");
  const feed = await server.anonymous.get(new URL(url).pathname).expect(200);
  await writeFile(resolvePath("feed.ics"), feed.text);
  // Debian's own Python, which is the one that sees Debian's packages.
  return JSON.parse(await runProgram("/usr/bin/python3", [PARSER, resolvePath("feed.ics")]));
};

test.each(["Pacific/Auckland", "America/Los_Angeles"])(
  "a task is an all-day event on its due date in %s",
  async (timeZone) => {
    const { owner, task } = await newFilterPlan(server, { timeZone });
    expect(await readEvents(owner)).toEqual([
      {
        uid: `${task.id}@tendbook`,
        summary: "Replace filter: Furnace · Alder Street",
        start: "2027-04-07",
        end: "2027-04-08",
        stampOffset: "+0000",
        url: `${server.url}/app/tasks/${task.id}`,
        errors: [],
      },
    ]);
  },
);

test.each([
  ["reserved characters", 'Drain, rinse; refill: 50\\50 "mix"'],
  ["folded Arabic", "تنظيف مرشح الهواء وفحص الوصلات والتأكد من عدم وجود تسرب في الأنابيب"],
  ["folded emoji", `x${"🔧".repeat(30)}`],
])("a title with %s is read back unchanged", async (_, title) => {
  const { owner, task } = await newFilterPlan(server);
  await owner.update(`/tasks/${task.id}`, { title });
  expect(await readEvents(owner)).toMatchObject([
    { summary: `${title}: Furnace · Alder Street`, errors: [] },
  ]);
});
