import { createRequire } from "node:module";
import path from "node:path";
import { readFileSync } from "node:fs";
import { expect } from "vitest";

const AXE = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");
const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const SCREENSHOTS = process.env.SCREENSHOT_DIR || path.join(import.meta.dirname, "../screenshots");

// Tests click faster than any finger, which the app would take for double taps. This dates each click a
// second after the last, unless it is the second half of a double click.
function clickAtHumanPace() {
  let time = 0;
  function redate(click) {
    time += click.detail > 1 ? 150 : 1000;
    Object.defineProperty(click, "timeStamp", { value: time });
  }
  window.addEventListener("click", redate, { capture: true });
}

/**
 * Opens a page in a browser profile of its own, and collects its uncaught errors and blocked resources.
 * @param {import("playwright-core").Browser} browser
 * @param {import("playwright-core").BrowserContextOptions} options
 * @param {string[]} errors
 * @returns {Promise<import("playwright-core").Page>}
 */
export async function openWatchedPage(browser, options, errors) {
  const context = await browser.newContext({ locale: "en-GB", reducedMotion: "reduce", ...options });
  context.setDefaultTimeout(15_000);
  context.on("weberror", (event) => errors.push(event.error().stack ?? event.error().message));
  context.on("console", (message) => {
    if (message.text().includes("Content Security Policy")) errors.push(message.text());
  });
  await context.addInitScript(clickAtHumanPace);
  return context.newPage();
}

/**
 * Fails if axe-core finds what is on screen to break WCAG 2.2 AA.
 * @param {import("playwright-core").Page} page
 */
export async function expectAccessible(page) {
  await page.evaluate(AXE);
  const faults = async () => {
    const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), WCAG);
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  };
  // A dialog that is still fading in has too little contrast.
  await expect.poll(faults, { timeout: 5000 }).toEqual([]);
}

/**
 * Saves a picture of the page in e2e/screenshots, or in SCREENSHOT_DIR.
 * @param {import("playwright-core").Page} page
 * @param {string} name
 */
export async function screenshot(page, name) {
  await page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`), animations: "disabled" });
}
