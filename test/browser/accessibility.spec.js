import { unique } from "@tendbook/domain/utils/lists.js";
import { newEmail } from "../support/account.js";
import { prepareTour, STOPS } from "../support/demoTour.js";
import { newHousehold } from "../support/household.js";
import { findSeriousViolations } from "./axe.js";
import { expect, test } from "./fixtures.js";
import { navigateInApp, waitUntilRendered } from "./navigation.js";

const DEVICES = [
  { description: "on a phone", options: { viewport: { width: 360, height: 780 } } },
  {
    description: "on a dark desktop, in Arabic",
    options: { viewport: { width: 1280, height: 800 }, colorScheme: "dark" },
    language: "العربية",
  },
];

/** A raw id, an ISO date, a missing value or a translation key. */
const UNFORMATTED_TEXT =
  /[0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d-\d\d|undefined|NaN|\{\{|^[a-z]+(\.[a-zA-Z_]+)+$/m;

const checkScreen = async ({ page }, screenName) => {
  await waitUntilRendered(page);
  expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
  expect.soft(await page.locator("body").innerText(), screenName).not.toMatch(UNFORMATTED_TEXT);
};

test.describe.configure({ mode: "parallel", timeout: 600_000 });

test("sign-in and getting started are accessible", async ({ person }) => {
  await person.visit();
  await checkScreen(person, "sign-in");
  await person.signInWithCode(newEmail());
  await checkScreen(person, "getting started");
});

test("form errors, a picker and a confirmation are accessible", async ({ server, person }) => {
  const { owner } = await newHousehold(server);
  await person.signIn(owner.user.email);
  await person.tap("Add item");
  await person.tap("Save");
  await checkScreen(person, "form errors");
  await person.tap(/^Type: /);
  await checkScreen(person, "picker");
  await person.tap(/^Dryer/);
  await person.tap("Back");
  await checkScreen(person, "confirmation");
});

test("the check reports a button without a name", async ({ page }) => {
  await page.setContent("<button></button>");
  expect(await findSeriousViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
});

for (const { description, options, language } of DEVICES) {
  test.describe(description, () => {
    // Each worker has its own server, so a device's tours share one to seed the demo once.
    test.describe.configure({ mode: "default" });

    for (const email of unique(STOPS.map(([login]) => login))) {
      test(`every screen of ${email} is accessible`, async ({ server, newPerson }) => {
        const { paths } = await prepareTour(server, email);
        const person = await newPerson(options);
        await person.signIn(email, "settings");
        await person.isSynced();
        if (language) await person.choose(language);
        for (const [screenName, path] of paths) {
          await test.step(screenName || "Home", async () => {
            await navigateInApp(person.page, path);
            await checkScreen(person, screenName);
          });
        }
      });
    }
  });
}
