import AxeBuilder from "@axe-core/playwright";
import { unique } from "@tendbook/domain/rules/lists.js";
import { newEmail } from "../support/account.js";
import { prepareTour, STOPS } from "../support/demoTour.js";
import { expect, test } from "./fixtures.js";

const LOOKS = {
  "on a phone": { viewport: { width: 360, height: 780 } },
  "on a dark desktop, in Arabic": { viewport: { width: 1280, height: 800 }, colorScheme: "dark" },
};

/** A raw id, an ISO date, a missing value or a translation's key. */
const UNFINISHED =
  /[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\d|undefined|NaN|\{\{|^[a-z]+(\.[a-zA-Z_]+)+$/m;

const inspect = async ({ page }, where) => {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await page.waitForFunction(() =>
    document.getAnimations().every(({ playState }) => playState !== "running"),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().exclude("iframe").analyze();
  const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      where,
    )
    .toEqual([]);
  expect.soft(await page.locator("body").innerText(), where).not.toMatch(UNFINISHED);
};

test.describe.configure({ mode: "parallel", timeout: 600_000 });

test("sign-in and getting started are accessible", async ({ person }) => {
  await person.visit();
  await inspect(person, "sign-in");
  await person.signIn(newEmail());
  await inspect(person, "getting started");
});

for (const email of unique(STOPS.map(([login]) => login))) {
  for (const [look, options] of Object.entries(LOOKS)) {
    test(`every screen of ${email} is accessible ${look}`, async ({ server, newPerson }) => {
      const { paths } = await prepareTour(server, email);
      const person = await newPerson(options);
      await person.signIn(email, "settings");
      if (look.includes("Arabic")) await person.choose("العربية");
      for (const [name, path] of paths) {
        await person.visit(path);
        await inspect(person, name);
      }
    });
  }
}
