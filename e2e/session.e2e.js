import { DAY } from "@practicum-logbook/domain";
import { expect, expectAccessible, test } from "./support/index.js";

const EMPTY_LOG = "No entries yet. Tap + to record your first skill.";

/** All that the app keeps in the browser: its secrets' names, its photo folders, and the bytes of its databases. */
const storedIn = (page) =>
  page.evaluate(async () => {
    async function textsIn(folder) {
      const texts = [];
      for await (const item of folder.values()) {
        texts.push(item.kind === "file" ? await (await item.getFile()).text() : await textsIn(item));
      }
      return texts.join("");
    }
    const databases = await textsIn(await navigator.storage.getDirectory());
    return { secrets: Object.keys(localStorage), folders: await caches.keys(), databases };
  });

async function saveDraft(phone, narrative) {
  await phone.tap("New entry");
  await phone.fill("Narrative", narrative);
  await phone.tap("Save draft");
  await phone.control("New entry").waitFor();
}

async function signOut(phone) {
  await phone.openTab("Profile");
  await phone.tap("Sign out");
  await phone.see("Sign out?");
  await phone.tap("Sign out");
  await phone.see("Send me a code");
}

async function letSessionRunOut(phone, server) {
  server.clock.advance(31 * DAY);
  await phone.open();
  await phone.see("Your logbook is safe on this phone");
}

test("check 1: an address that no program issued gets the message, and no data", async ({ phone }) => {
  await phone.open();
  await phone.see("Send me a code");
  await phone.expectAccessible();
  await phone.screenshot("sign-in");

  await phone.fill("Program e-mail", "nobody@example.org");
  await phone.tap("Send me a code");

  await phone.see("Your program has not created this login");
  await phone.expectAccessible();
  await phone.screenshot("sign-in-unknown");
  await phone.open("/student");
  await phone.see("Send me a code");
  expect(await storedIn(phone.page)).toEqual({ secrets: [], folders: [], databases: "" });
});

test("a server that is down, and then a wrong code, are each explained", async ({ phone, program }) => {
  await phone.open();
  await phone.fill("Program e-mail", program.student.email);
  await program.ask("POST /demo/faults", { path: "/auth/code", fault: "503", times: 1 });
  await phone.tap("Send me a code");
  await phone.see(/unavailable/);

  const code = await program.codeMailedBy(program.student, () => phone.tap("Send me a code"));
  await phone.fill("6-digit code", code === "123456" ? "654321" : "123456");
  await phone.page.getByRole("alert").getByText(/code/).waitFor();
  await phone.expectAccessible();
  await phone.screenshot("sign-in-wrong-code");

  await phone.fill("6-digit code", code);
  await phone.see(EMPTY_LOG);
});

test("a passkey added in Profile signs the student in with no code", async ({ phone, program }) => {
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await phone.open();
  await phone.fill("Program e-mail", program.student.email);
  await phone.tap("Use a passkey");
  await phone.see(/^There is no passkey for this login/);
  await phone.signIn();
  await phone.openTab("Profile");
  await phone.see("Up to date");
  await phone.expectAccessible();
  await phone.screenshot("profile");

  await phone.tap("Add a passkey");
  await phone.see(/^Passkey added/);
  await phone.control("Sign out").scrollIntoViewIfNeeded();
  await phone.screenshot("profile-foot");
  await signOut(phone);
  const mails = await program.mailsTo(program.student);
  await phone.fill("Program e-mail", program.student.email);
  await phone.tap("Use a passkey");

  await phone.see(EMPTY_LOG);
  expect(await program.mailsTo(program.student)).toEqual(mails);
});

test("signing out with unsynced work needs a typed word, and leaves nothing behind", async ({ phone }) => {
  await phone.signIn();
  const picture = await phone.page.screenshot();
  await phone.goOffline();
  await phone.tap("New entry");
  await phone.fill("Narrative", "A private thought");
  const [chooser] = await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Photos")]);
  await chooser.setFiles({ name: "wound.png", mimeType: "image/png", buffer: picture });
  await phone.control("View photo 1").waitFor();
  await phone.tap("Save draft");
  await phone.openTab("Profile");
  const before = await storedIn(phone.page);
  expect([before.folders.length, before.databases.includes("A private thought")]).toEqual([1, true]);

  await phone.tap("Sign out");
  await phone.see(/^1 item has not reached your program/);
  expect(await phone.control("Delete and sign out").isDisabled()).toBe(true);
  await phone.expectAccessible();
  await phone.screenshot("sign-out");
  await phone.fill("Type DELETE to confirm", "DELETE");
  await phone.tap("Delete and sign out");

  await phone.see("Send me a code");
  const secrets = async () => (await storedIn(phone.page)).secrets.sort();
  await expect.poll(secrets).toEqual(["phone.device-id", "phone.owed-sign-outs"]);
  const after = await storedIn(phone.page);
  expect([
    after.folders,
    after.databases.includes("SQLite format"),
    after.databases.includes("private"),
  ]).toEqual([[], false, false]);
  await phone.goOnline();
  await expect.poll(secrets).toEqual(["phone.device-id"]);
});

test("a long code fits its field, and an ended session makes signing out need the typed word", async ({
  phone,
  program,
  server,
}) => {
  await program.guessTooOften(program.student);
  await phone.open();
  await phone.fill("Program e-mail", program.student.email);
  const code = await program.codeMailedBy(program.student, () => phone.tap("Send me a code"));
  await phone.fill("20-digit code", code.slice(0, -1));
  await phone.screenshot("sign-in-long-code");
  await phone.fill("20-digit code", code);
  await phone.see(/^Synced /);
  await letSessionRunOut(phone, server);
  await phone.tap("Close");

  await phone.openTab("Profile");
  await phone.tap("Sign out");

  await phone.see("This may be your only copy");
  await phone.screenshot("sign-out-ended");
  expect(await phone.control("Delete and sign out").isDisabled()).toBe(true);
});

test("after 30 days away the logbook still works, and syncs once the student signs in again", async ({
  phone,
  program,
  server,
}) => {
  await phone.signIn();
  await letSessionRunOut(phone, server);
  await phone.expectAccessible();
  await phone.screenshot("sign-in-again");

  await phone.tap("Close");
  await saveDraft(phone, "Logged while signed out");
  await phone.tap(/^Sync status: 1 waiting, sign in to sync/);
  await phone.see(/^Draft · Today/);
  await phone.screenshot("sync-expired");
  await phone.tap("Sign in again");
  await phone.enterCode(program.student);

  await phone.see("Up to date");
  const { entries } = await (await program.as(program.student)).pull();
  expect(entries).toMatchObject([{ narrative: "Logged while signed out" }]);
});

test("a second student on the phone never sees, sends or wipes the first one's work", async ({
  phone,
  program,
  server,
}) => {
  const [first, second] = program.students;
  const entriesOf = async (student) => (await (await program.as(student)).pull()).entries;
  await phone.signIn(first);
  await letSessionRunOut(phone, server);
  await phone.tap("Close");
  await saveDraft(phone, "The first student's draft");
  await phone.open();

  await phone.enterCode(second);
  await phone.see(EMPTY_LOG);
  await phone.see(/^Synced /);
  await signOut(phone);
  expect([await entriesOf(first), await entriesOf(second)]).toEqual([[], []]);

  await phone.enterCode(first);
  await expect.poll(() => entriesOf(first)).toMatchObject([{ narrative: "The first student's draft" }]);
});

test("a second tab says that the logbook is open elsewhere, and takes over when the first closes", async ({
  phone,
  program,
}) => {
  await phone.signIn();
  const tab = await phone.page.context().newPage();

  await tab.goto(`${program.url}/app`);
  await tab.getByText("Open in another tab").waitFor();
  await expectAccessible(tab);
  await phone.page.close();

  await tab.getByText(EMPTY_LOG).waitFor();
});

test("once loaded, the preview needs no network for its screens, icons or fonts", async ({ phone }) => {
  await phone.signIn();
  const wanted = [];
  phone.page.on("request", (request) => request.resourceType() === "xhr" || wanted.push(request.url()));
  await phone.goOffline();

  for (const tab of ["Skills", "Attendance", "Messages", "Profile", "Log"]) await phone.openTab(tab);
  await saveDraft(phone, "Written in a lift");
  await phone.tap(/^Sync status: 1 waiting/);
  await phone.see(/^Draft · Today/);

  expect(wanted).toEqual([]);
});

test("left idle, the preview looks up its files, so that a private window keeps them", async ({ phone }) => {
  await phone.page.clock.install();
  await phone.open();
  await phone.see("Send me a code");
  const lookUps = await phone.page.evaluateHandle(() => {
    const made = [];
    const { keys } = FileSystemDirectoryHandle.prototype;
    FileSystemDirectoryHandle.prototype.keys = function () {
      made.push(this.name);
      return keys.call(this);
    };
    return made;
  });

  await phone.page.clock.fastForward("05:00");

  await expect.poll(() => lookUps.jsonValue()).not.toEqual([]);
});
