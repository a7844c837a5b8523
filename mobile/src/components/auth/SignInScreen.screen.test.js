import {
  fill,
  launchApp,
  launchSignedIn,
  newProgram,
  openLogbook,
  saveEntry,
  screen,
  see,
  seeNo,
  setNetwork,
  signIn,
  syncNow,
  tap,
  waitFor,
} from "../../../testing/screens";
import { removeTokens } from "@/services/session/tokens";

let program;
beforeEach(async () => (program = await newProgram()));

async function askForCode(email) {
  await fill("Program e-mail", email);
  await tap("Send me a code");
}

const codeFor = (person) => program.codeMailedBy(person, () => askForCode(person.email));

test("a student signs in with the mailed code, however the address and the code are spaced", async () => {
  await launchApp();

  const code = await program.codeMailedBy(program.student, () =>
    askForCode(` ${program.student.email.toUpperCase()} `),
  );
  await fill("6-digit code", ` ${code.slice(0, 3)} ${code.slice(3)}`);

  await see("No entries yet. Tap + to record your first skill.");
  expect(screen).toHavePathname("/student");
});

test("a link into the logbook leads to sign-in when nobody is signed in", async () => {
  await launchApp("/student/sync");

  await see("Send me a code");
  expect(screen).toHavePathname("/auth/sign-in");
});

test.each([
  [
    "an address that no program has",
    "online",
    "nobody@example.org",
    "Your program has not created this login",
  ],
  ["half an address", "online", "nobody@", /Enter a whole e-mail address/],
  ["no signal", "none", "nobody@example.org", /Can't reach your program's server/],
  ["a Wi-Fi login page", "login page", "nobody@example.org", /If this Wi-Fi has a login page/],
])("%s is explained, and the address is kept", async (_case, network, email, message) => {
  await launchApp();
  await setNetwork(network);

  await askForCode(email);

  await see(message);
  expect(screen.getByLabelText("Program e-mail")).toHaveDisplayValue(email);
  expect(openLogbook()).toBeNull();
});

test("a wrong code is explained, and a new one can be sent", async () => {
  await launchApp();
  const code = await codeFor(program.student);

  await fill("6-digit code", code === "000000" ? "000001" : "000000");
  expect(await screen.findByRole("alert")).toHaveTextContent(/code/);
  await fill("6-digit code", await program.codeMailedBy(program.student, () => tap("Send again")));

  await see(/^Synced /);
});

test("after a stranger's guesses, the long code is typed to its end and signs in", async () => {
  await program.guessTooOften(program.student);
  await launchApp();
  const code = await codeFor(program.student);

  await fill("20-digit code", code.slice(0, 6));
  await fill("20-digit code", code);

  await see(/^Synced /);
});

test("when too many codes were asked for, one that was sent can still be entered", async () => {
  const { email } = program.student;
  const code = await program.codeMailedBy({ email }, () => program.ask("POST /auth/code", { email }));
  for (let more = 0; more < 4; more += 1) await program.ask("POST /auth/code", { email });
  await launchApp();

  await askForCode(email);
  await see(/Use one that was sent/);
  await fill("Code", code);
  await tap("Sign in");

  await see(/^Synced /);
});

test("a preceptor is sent to the website", async () => {
  await launchApp();

  await fill("6-digit code", await codeFor(program.preceptor));

  await see(/Staff sign in on the program's website/);
  expect(openLogbook()).toBeNull();
});

test("a session that has ended asks for sign-in once, keeps the logbook usable, and syncs afterwards", async () => {
  const { host, studentId } = await signIn(program);
  await removeTokens(host, studentId);
  await launchApp();

  await see("Your logbook is safe on this phone");
  await tap("Close");
  await saveEntry({ narrative: "Written while signed out" });
  await see("Written while signed out");
  await tap(/^Sync status/);
  await tap("Sign in again");
  await fill("6-digit code", await program.codeMailedBy(program.student, () => tap("Send me a code")));

  await see("Up to date");
  const { entries } = await (await program.as(program.student)).pull();
  expect(entries).toMatchObject([{ narrative: "Written while signed out" }]);
});

test("a login that the server has lost is told that its work waits, and what to ask for", async () => {
  await launchSignedIn(program, "/student/sync");
  await removeTokens(openLogbook().host, openLogbook().studentId);
  await syncNow();

  await tap("Sign in again");
  await fill("Program e-mail", "lost.in.a.restore@example.org");
  await tap("Send me a code");

  await see("Your work waits on this phone");
});

test("another student who signs in over an ended session starts on their own Log", async () => {
  await launchSignedIn(program, "/student/sync");
  await removeTokens(openLogbook().host, openLogbook().studentId);
  await saveEntry({ narrative: "The first student's journal" });
  await syncNow();

  await tap("Sign in again");
  await fill("6-digit code", await codeFor(program.students[1]));

  await waitFor(() => expect(screen).toHavePathname("/student"));
  await see("No entries yet. Tap + to record your first skill.");
  await seeNo("The first student's journal");
});
