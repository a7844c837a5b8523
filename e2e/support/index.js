/* eslint-disable no-empty-pattern -- Vitest reads what a fixture needs from its first parameter. */
import { test as base, expect } from "vitest";
import { movableClock, removeData, startTestServer } from "../../backend/testing/server.js";
import { launchChromium } from "./chromium.js";
import { openWatchedPage } from "./page.js";
import { PHONE_SIZE, phoneIn } from "./phone.js";
import { createProgram } from "./program.js";

export { expect } from "vitest";
export { expectAccessible, screenshot } from "./page.js";

/**
 * Vitest's `test`, with these to ask for: `test("…", async ({ phone, program }) => …)`.
 *
 * - `server`: the demo server, one for each file. `server.clock.advance(ms)` holds until the test ends.
 * - `program`: a new program; see program.js.
 * - `openPage(options?)`: a page in a new profile. An uncaught error in it fails the test.
 * - `phone`, `openPhone(options?)`: the app's page, not yet opened or signed in; see phone.js.
 */
export const test = base.extend({
  server: [
    async ({}, use) => {
      const clock = movableClock();
      const server = await startTestServer({ clock });
      // A passkey can belong to a name, but not to an IP address.
      await use({ ...server, clock, url: server.url.replace("127.0.0.1", "localhost") });
      await server.close();
      await removeData(server.dataDir);
    },
    { scope: "file" },
  ],

  browser: [
    async ({}, use) => {
      const browser = await launchChromium();
      await use(browser);
      await browser.close();
    },
    { scope: "file" },
  ],

  async program({ server }, use) {
    await use(await createProgram(server.url));
    server.clock.set(Date.now());
  },

  async openPage({ browser, task }, use) {
    const errors = [];
    await use((options) => openWatchedPage(browser, options, errors));
    for (const context of browser.contexts()) {
      const [page] = context.pages();
      if (page && task.result?.state === "fail") console.error(await page.locator("body").ariaSnapshot());
      await context.close();
    }
    expect(errors, "uncaught errors in the page").toEqual([]);
  },

  openPhone: ({ openPage, program }, use) =>
    use(async (options) => phoneIn(await openPage({ viewport: PHONE_SIZE, ...options }), program)),

  phone: async ({ openPhone }, use) => use(await openPhone()),
});
