import { DAY } from "@practicum-logbook/domain";
import { expect, test } from "./support/index.js";

test("check 10: a broadcast arrives as a notification, and opening it marks the message read", async ({
  phone,
  program,
}) => {
  const token = `ExponentPushToken[${program.student.email.replace(/\W/g, "")}]`;
  await phone.page.addInitScript((value) => (window.previewPushToken = value), token);
  await Promise.all([phone.page.waitForResponse(/\/devices$/, { timeout: 60_000 }), phone.signIn()]);

  await (
    await program.as(program.coordinator)
  ).sendMessage({ title: "Road closed", body: "Use the north gate." });
  await expect.poll(() => program.pushesTo(token)).toHaveLength(1);
  const [{ data }] = await program.pushesTo(token);
  await phone.page.evaluate(
    (detail) => dispatchEvent(new CustomEvent("notification-opened", { detail })),
    data,
  );

  await phone.see("Use the north gate.");
  const student = await program.as(program.student);
  await expect
    .poll(async () => (await student.pull()).messages)
    .toMatchObject([{ id: data.messageId, readAt: expect.any(String) }]);
});

test("check 11: an entry edited on the server and offline shows a conflict with both choices", async ({
  phone,
  program,
}) => {
  const tablet = await program.as(program.student);
  const [entry] = await tablet.saveEntries([
    { status: "draft", narrative: "20G in the left forearm, first attempt." },
  ]);
  await phone.signIn();
  await phone.open(`/student/entry/edit?id=${entry.id}`);
  await phone.field("Narrative").waitFor();
  await phone.goOffline();
  await phone.fill("Narrative", "20G in the left forearm, second attempt. Flushed well.");
  await phone.tap("Save draft");
  await tablet.saveEntries([
    { ...entry, role: "assisted", narrative: "18G in the left forearm, first attempt." },
  ]);

  await phone.goOnline();
  await phone.tap(/^Sync status: 1 waiting, needs attention/);
  await phone.see("1 item needs your choice");
  await phone.screenshot("sync-conflict");
  await phone.tap(/Conflict: choose a copy/);

  const textOf = (name) => phone.page.getByRole("group", { name }).innerText();
  expect(await textOf("Your copy")).toMatch(/Performed.*second attempt/s);
  expect(await textOf("Server copy")).toMatch(/Assisted.*18G/s);
  expect(await phone.control("Keep server copy").isEnabled()).toBe(true);
  await phone.expectAccessible();
  await phone.screenshot("conflict");
  await phone.tap("Resubmit mine");
  await phone.see("Up to date");
  await phone.screenshot("sync-empty");
  expect((await tablet.pull()).entries).toMatchObject([
    { role: "performed", narrative: expect.stringContaining("second attempt") },
  ]);
});

test("the waiting list says why an item has not gone, and shows the error badge after ten tries", async ({
  phone,
  program,
}) => {
  const failPushes = (times) => program.ask("POST /demo/faults", { path: "/sync/push", fault: "503", times });
  await phone.signIn();
  await phone.goOffline();
  await phone.tap("New entry");
  await phone.fill("Narrative", "Waiting for a signal");
  await phone.tap("Save draft");
  await phone.tap(/^Sync status: 1 waiting/);
  await phone.tap("Sync now");
  await phone.see("No connection");
  await phone.expectAccessible();
  await phone.screenshot("sync-offline");

  await failPushes(100);
  await phone.goOnline();
  await phone.see(/^Tried once\. Next try at \d\d:\d\d\.$/);
  for (let tries = 2; tries <= 10; tries += 1) {
    await phone.tap(phone.control("Sync now").and(phone.page.locator("[aria-busy=false]")));
    await phone.see(new RegExp(`^Tried ${tries} times`));
  }
  await phone.see("Sync error");
  await phone.expectAccessible();
  await phone.screenshot("sync-failing");

  await failPushes(0);
  await phone.tap("Sync now");
  await phone.see("Nothing is waiting");
});

test("a phone whose clock is wrong says so, and can take back the submission that was refused", async ({
  phone,
  program,
  server,
}) => {
  await phone.signIn();
  server.clock.advance(-3 * DAY);
  await phone.tap("New entry");
  await phone.tap("Journal");
  await phone.fill("Your reflection", "Dated by a wrong clock");
  await phone.tap("Submit for sign-off");
  await phone.tap(/^Sync status: 1 waiting/);

  await phone.see("This phone's clock is 3 days fast");
  await phone.see("Take back to draft");
  await phone.screenshot("sync-refused");
  await phone.tap("Take back to draft");
  await phone.tap("Take back to draft");

  await phone.see("Nothing is waiting");
  expect((await (await program.as(program.student)).pull()).entries).toMatchObject([{ status: "draft" }]);
});

test("a long first download shows its progress, and carries on after a restart", async ({
  phone,
  program,
}) => {
  await (await program.as(program.student)).saveEntries(Array.from({ length: 60 }, () => ({})));
  const cursors = [];
  await phone.page.route("**/sync/pull?*", (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set("limit", "25");
    // The third page never arrives.
    if (cursors.push(url.searchParams.get("since")) !== 3) route.continue({ url: url.href });
  });
  await phone.open();
  await phone.enterCode(program.student);

  await phone.tap(/^Sync status/);
  await phone.see(/^\d+ records so far/);
  await phone.see("Nothing is waiting");
  await phone.screenshot("sync-downloading");
  await phone.open("/student/sync");

  await phone.see("Up to date");
  expect(cursors.filter((cursor) => !cursor)).toHaveLength(1);
});
