import { expect } from "@playwright/test";
import { deferServiceWorker, storeSession } from "./initScripts.js";

const DOUBLE_TAP_GAP_MS = 150;

const exactly = (name) => ({ name, exact: typeof name === "string" });

/** Someone using the app in a page: what they see, tap and type, by the names on the screen. */
export const toPerson = (page, server) => {
  // Screens behind the one in view stay in the page, hidden; a dialog comes last in it.
  const inView = (locator) => locator.filter({ visible: true });
  const byRole = (role, name) => inView(page.getByRole(role, exactly(name))).last();

  const person = {
    page,
    byRole,
    text: (words) => inView(page.getByText(words, { exact: typeof words === "string" })),
    field: (label) =>
      inView(page.locator("input, textarea").and(page.getByLabel(label, { exact: true }))).last(),

    sees: (words) => expect(person.text(words).first()).toBeVisible(),
    seesNo: (words) => expect(person.text(words)).toHaveCount(0),
    isSynced: () => expect(byRole("button", "Everything is synced")).toBeVisible(),

    visit: (path = "") => page.goto(`${server.url}/app/${path}`),
    tap: (name) => byRole("button", name).click(),
    /** Two separate taps on one spot, as a phone reports them. The second hits whatever is there. */
    doubleTap: async (name) => {
      await byRole("button", name).click();
      await page.waitForTimeout(DOUBLE_TAP_GAP_MS);
      await page.mouse.down();
      await page.mouse.up();
    },
    openTab: (name) => byRole("tab", name).click(),
    choose: (name) => byRole("radio", name).click(),
    fill: async (values) => {
      for (const [label, value] of Object.entries(values)) await person.field(label).fill(value);
    },
    /** Opens a select field, and picks the option that starts with these words. */
    select: async (label, option) => {
      await person.tap(new RegExp(`^${label}: `));
      await page
        .getByRole("dialog")
        .last()
        .getByRole("button", { name: new RegExp(`^${option}`) })
        .first()
        .click();
    },
    /** Taps a button that opens a picker, and picks `{ name, mimeType, buffer }`. */
    pickFile: async (button, file) => {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), person.tap(button)]);
      await chooser.setFiles(file);
    },
    /** Waits until the app itself is kept on the device, so that it can be reloaded offline. */
    setOffline: async (offline) => {
      await page.evaluate(async () => void (await navigator.serviceWorker.ready));
      await page.context().setOffline(offline);
    },

    /** Opens `path` with a new session of `email` already stored. */
    signIn: async (email, path) => {
      const timeZone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
      const { token, user } = await server.signIn({ email, timeZone });
      const initScripts = [
        await page.addInitScript(storeSession, { token, user }),
        await page.addInitScript(deferServiceWorker),
      ];
      await person.visit(path);
      await page.getByRole("heading").first().waitFor();
      // Otherwise a reload would undo a sign-out.
      await Promise.all(initScripts.map((script) => script.dispose()));
    },
    /** Signs in through the screen, for the tests that are about sign-in. */
    signInWithCode: async (email, path) => {
      await person.visit(path);
      await person.fill({ "E-mail address": email });
      await person.tap("Send code");
      await person.sees("Check your e-mail");
      await person.fill({ Code: server.parts.mailer.codeFor(email) });
      await person.tap("Sign in");
      await person.seesNo("Check your e-mail");
    },
  };
  return person;
};
