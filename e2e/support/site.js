import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { expect } from "vitest";
import { expectAccessible, screenshot } from "./page.js";
import { PHONE_SIZE } from "./phone.js";

const DESK_SIZE = { width: 1280, height: 800 };

/**
 * Opens the staff site at a path, as a link in a mail would, and signs someone in.
 * @param {import("playwright-core").Page} page
 * @param {{ url: string, codeMailedBy: Function }} program
 * @param {{ email: string }} person
 * @param {string} [path]
 */
export async function signInToSite(page, program, person, path = "/site/") {
  const site = siteIn(page);
  await page.goto(program.url + path);
  await site.fill("E-mail address", person.email);
  await site.fill("Code", await program.codeMailedBy(person, () => site.press("Send me a code")));
  await site.press("Sign in");
  await page.getByRole("banner").or(page.getByRole("alert")).first().waitFor();
  return site;
}

/**
 * The staff site in a page, as its user handles it.
 * @param {import("playwright-core").Page} page
 */
export function siteIn(page) {
  // While a dialog is open, only it can be used.
  const front = page.locator("dialog[open], body:not(:has(dialog[open]))");
  const control = (name) =>
    front.getByRole("button", { name, exact: true }).or(front.getByRole("link", { name, exact: true }));

  const site = {
    page,
    control,
    press: (name) => control(name).first().click(),
    goTo: (name) => page.getByRole("navigation").getByRole("link", { name }).click(),
    field: (label) => front.getByLabel(label, { exact: true }),
    fill: (label, value) => site.field(label).fill(value),
    choose: (label, option) => site.field(label).selectOption({ label: option }),
    see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),

    chooseFile: (text) =>
      page
        .getByLabel("Choose an Excel or CSV file")
        .setInputFiles({ name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(text) }),

    /** Presses a button that saves a CSV file, and gives the file's rows. */
    async download(name) {
      const [download] = await Promise.all([page.waitForEvent("download"), site.press(name)]);
      return parse(await readFile(await download.path()), { bom: true });
    },

    /** Checks that what is on screen is accessible and fits, on a phone and on a desk, and saves pictures. */
    async inspect(name) {
      const size = page.viewportSize();
      for (const viewport of [PHONE_SIZE, DESK_SIZE]) {
        await page.setViewportSize(viewport);
        await expectAccessible(page);
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
          viewport.width,
        );
        await screenshot(page, `site-${name}-${viewport.width}`);
      }
      await page.setViewportSize(size);
    },
  };
  return site;
}
