import { fileURLToPath } from "node:url";
import { test as base, expect } from "@playwright/test";
import { dateIn, plusDays } from "@tendbook/domain/utils/dates.js";
import { makePhoto } from "../support/files.js";
import { startServer } from "../support/server.js";
import { toPerson } from "./person.js";

export { expect };

const WEB_ROOT = fileURLToPath(new URL("../../mobile/dist/web", import.meta.url));

const LOCAL = /^(blob:|data:|http:\/\/127\.0\.0\.1[:/])/;

/** The date so many days from today, in the browser's time zone. */
export const day = (offset) => plusDays(dateIn(Date.now(), "UTC"), offset);

export const photoFile = async (name = "photo.jpg") => ({
  name,
  mimeType: "image/jpeg",
  buffer: await makePhoto(640, 480),
});

/**
 * `server` is the real server, on PostgreSQL, serving the built app. `person` uses it in a page,
 * and `newPerson()` in another browser. A test fails on any uncaught error in a page, and on any
 * request that leaves loopback.
 */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, use) => {
      const server = await startServer("postgres", { webRoot: WEB_ROOT });
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  watch: async ({ server }, use) => {
    const faults = [];
    await use((page) => {
      const context = page.context();
      context.on(
        "request",
        (request) => LOCAL.test(request.url()) || faults.push(`Left loopback: ${request.url()}`),
      );
      context.on("weberror", (failure) => faults.push(failure.error().stack));
      // The page's policy stops such a request before it is made, and says so here.
      context.on(
        "console",
        (line) => /Content Security Policy/.test(line.text()) && faults.push(line.text()),
      );
      return toPerson(page, server);
    });
    server.parts.clock.reset();
    server.parts.mailer.refusal = null;
    expect(faults).toEqual([]);
  },

  person: ({ page, watch }, use) => use(watch(page)),

  newPerson: async ({ browser, watch }, use) => {
    const contexts = [];
    await use(async (options) => {
      contexts.push(await browser.newContext(options));
      return watch(await contexts.at(-1).newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
