import { expect } from "vitest";
import { expectAccessible, screenshot } from "./page.js";

export const PHONE_SIZE = { width: 390, height: 844 };

const TAPPABLE = ["button", "radio", "checkbox", "tab", "link"];

/**
 * The phone app in a page, as a student handles it. A name or text is matched whole, unless it is a RegExp.
 * Screens further down the stack stay in the page, so all of these look only at what is visible.
 * @param {import("playwright-core").Page} page
 * @param {Awaited<ReturnType<typeof import("./program.js").createProgram>>} program
 */
export function phoneIn(page, program) {
  const visible = (locator) => locator.filter({ visible: true });

  const phone = {
    page,
    /** How many taps `tap` has made. Set it to 0 to start a count. */
    taps: 0,

    text: (text) => visible(page.getByText(text, { exact: true })),
    field: (label) => visible(page.getByLabel(label, { exact: true })).and(page.locator("input, textarea")),
    control: (name) =>
      visible(TAPPABLE.map((role) => page.getByRole(role, { name, exact: true })).reduce((a, b) => a.or(b))),

    /** Taps a control by its name, or a locator. Of several the last wins, as a dialog's button does. */
    async tap(target) {
      await (target.click ? target : phone.control(target).last()).click();
      phone.taps += 1;
    },
    fill: (label, value) => phone.field(label).fill(value),
    see: (text) => phone.text(text).first().waitFor(),
    seeNo: (text) => phone.text(text).first().waitFor({ state: "detached" }),

    /** Starts the app afresh, at a route such as `/student/sync`. What it stored is kept. */
    open: (route = "") => page.goto(`${program.url}/app${route}`),
    openTab: (name) => phone.tap(visible(page.getByRole("tab", { name }))),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /** Fills in the sign-in form that is on screen. */
    async enterCode(person) {
      await phone.fill("Program e-mail", person.email);
      await phone.fill("6-digit code", await program.codeMailedBy(person, () => phone.tap("Send me a code")));
    },

    /** Opens the app, signs in, and waits for the first sync to end. */
    async signIn(student = program.student) {
      await phone.open();
      await phone.enterCode(student);
      await phone.see(/^Synced /);
      phone.taps = 0;
    },

    /** Syncs as the app does when the signal returns, without leaving the screen. */
    async sync() {
      await phone.goOffline();
      const pulled = page.waitForResponse(
        async (reply) =>
          reply.url().includes("/sync/") && reply.ok() && "cursor" in (await reply.json()).data,
      );
      await page.waitForFunction(() => !navigator.onLine);
      await phone.goOnline();
      await pulled;
    },

    /** Waits for a text to be on screen, neither scrolled away nor under the footer. */
    async expectInSight(text) {
      const anyOnTop = (elements) =>
        elements.some((element) => {
          const { x, bottom } = element.getBoundingClientRect();
          return document.elementFromPoint(x + 2, bottom - 2) === element;
        });
      await expect.poll(() => phone.text(text).evaluateAll(anyOnTop)).toBe(true);
    },

    expectAccessible: () => expectAccessible(page),

    /** Saves a picture at this phone's width, and one at the narrowest that the app supports. */
    async screenshot(name) {
      const size = page.viewportSize();
      await screenshot(page, name);
      await page.setViewportSize({ width: 320, height: 640 });
      await screenshot(page, `${name}-320`);
      await page.setViewportSize(size);
    },
  };
  return phone;
}
