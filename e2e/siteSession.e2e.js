import { expect, test } from "./support/index.js";
import { signInToSite, siteIn } from "./support/site.js";

const linksOf = ({ page }) => page.getByRole("navigation").getByRole("link").allInnerTexts();

async function giveRole(program, { name, email }, role) {
  const coordinator = await program.as(program.coordinator);
  await coordinator.ask("POST /staff/imports/staff", `name,email,role\n"${name}",${email},${role}`);
}

test("a changed role reaches an open session at its next page, and after a reload", async ({
  openPage,
  program,
}) => {
  const site = await signInToSite(await openPage(), program, program.preceptor);
  await site.see("Nothing is waiting");

  await giveRole(program, program.preceptor, "coordinator");
  await site.goTo("Sign-off PIN");
  await expect.poll(() => linksOf(site)).toContain("People");

  await giveRole(program, program.preceptor, "preceptor");
  await site.page.goto(`${program.url}/site/`);
  await site.page.waitForURL(/\/review$/);
  await expect.poll(() => linksOf(site)).not.toContain("People");
});

test("signing out with no connection ends the session when it returns", async ({ openPage, program }) => {
  const site = await signInToSite(await openPage(), program, program.preceptor);
  const { refreshToken } = await site.page.evaluate(() =>
    JSON.parse(Object.values(sessionStorage).find((text) => text.includes("refreshToken"))),
  );
  await site.page.context().setOffline(true);
  await site.press("Sign out");
  await site.field("E-mail address").waitFor();

  await site.page.context().setOffline(false);

  await expect.poll(() => site.page.evaluate(() => localStorage.length)).toBe(0);
  await expect(program.ask("POST /auth/refresh", { refreshToken })).rejects.toThrow("401");
});

test("after a stranger's guesses the long code signs in, though its first reply is lost", async ({
  openPage,
  program,
}) => {
  const { email } = program.preceptor;
  await program.guessTooOften(program.preceptor);
  const site = siteIn(await openPage());
  await site.page.goto(`${program.url}/site/pin`);
  await site.fill("E-mail address", email);
  const code = await program.codeMailedBy({ email }, () => site.press("Send me a code"));
  await site.fill("Code", code.replace(/\d{4}/g, "$& "));
  await site.page.route("**/auth/verify", (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await site.press("Sign in");
  await site.see("The server can't be reached");
  await site.press("Sign in");

  await site.see("Change your PIN");
  expect(code).toHaveLength(20);
});
