import { version } from "../mobile/package.json";
import { expect, test } from "./support/index.js";

test("an app that is too old for the logbook says to update, and goes on logging and sending", async ({
  phone,
  program,
}) => {
  await phone.signIn();
  await phone.see(/^Synced /);
  // A server of a later format answers so once the logbook holds one of its records.
  const json = { success: false, error: { code: "app_too_old", message: "Update the app." } };
  await phone.page.route("**/sync/pull?*", (route) => route.fulfill({ status: 426, json }));
  const tablet = await program.as(program.student);
  await tablet.saveEntries([{}]);

  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "Written on an old app");
  await phone.tap("Submit for sign-off");
  await phone.tap("Sync status: 0 waiting, update the app");

  await phone.see("Update the app");
  await phone.expectAccessible();
  await phone.screenshot("update-the-app");
  expect((await tablet.pull()).entries).toHaveLength(2);
});

test("Profile names this release", async ({ phone }) => {
  await phone.signIn();
  await phone.openTab("Profile");
  await phone.see(`Practicum Logbook ${version}`);
});
