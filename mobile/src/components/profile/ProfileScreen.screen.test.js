import { Paths } from "expo-file-system";
import { addPhoto } from "@/services/logbook/photo.service";
import { removeTokens } from "@/services/session/tokens";
import { version } from "../../../package.json";
import {
  fill,
  hardware,
  launchSignedIn,
  newProgram,
  openLogbook,
  saveEntry,
  screen,
  see,
  setNetwork,
  tap,
  waitFor,
} from "../../../testing/screens";

let program;
beforeEach(async () => {
  program = await newProgram();
  await launchSignedIn(program, "/student/profile");
});

const filesUnder = (folder) => folder.list().flatMap((item) => (item.list ? filesUnder(item) : item.name));

async function expectWiped() {
  await see("Send me a code");
  await waitFor(() => expect([...hardware.keychain.keys()]).toEqual(["device-id"]));
  expect(filesUnder(Paths.document)).toEqual([]);
}

test("Profile shows the student, their program, cohort and placement, and the app's version", async () => {
  const { profile, placements } = await program.as(program.student);

  for (const text of [profile.name, profile.program.name, profile.cohortName, placements[0].siteName]) {
    expect(await see(text)).toBeOnTheScreen();
  }
  await see(`Practicum Logbook ${version}`);
});

test("a build that can't use passkeys doesn't offer one", async () => {
  await see("Sign out");

  expect(screen.queryByText("Add a passkey")).toBeNull();
});

test("with everything synced, signing out only asks", async () => {
  await tap("Sign out");
  await see("Sign out?");
  await tap("Sign out");

  await expectWiped();
});

test("the first tap on the sign-out dialog reaches its button while the keyboard is up", async () => {
  await tap("Sign out");

  // A ScrollView takes the first tap on anything rendered inside it, a dialog included, to close the keyboard.
  const settings = [];
  for (let view = await see("Sign out?"); view; view = view.parent) {
    if (view.type === "RCTScrollView") settings.push(view.props.keyboardShouldPersistTaps);
  }

  expect(settings).toEqual(["handled", "handled"]);
});

test("with unsynced work, signing out needs a typed word, and then wipes everything with no signal", async () => {
  await setNetwork("none");
  await saveEntry({
    narrative: "Not sent",
    photoIds: [await addPhoto(openLogbook(), Uint8Array.of(0xff, 0xd8))],
  });
  expect(filesUnder(Paths.document)).toHaveLength(2);

  await tap("Sign out");
  await see(/^1 item has not reached your program/);
  expect(screen.getByRole("button", { name: "Delete and sign out" })).toBeDisabled();
  await fill("Type DELETE to confirm", "DELETE");
  await tap("Delete and sign out");
  await waitFor(() => expect([...hardware.keychain.keys()]).toEqual(["device-id", "owed-sign-outs"]));

  await setNetwork("online");
  await expectWiped();
});

test("if the session ends, even while the dialog is open, signing out needs the typed word", async () => {
  await see("Up to date");
  await tap("Sign out");
  await see(/Your program has all of it/);
  await removeTokens(openLogbook().host, openLogbook().studentId);

  await tap("Sign out");

  await see(/^Your session has ended, so this phone can't tell/);
  expect(screen.queryByText(/has all of it/)).toBeNull();
  expect(screen.getByRole("button", { name: "Delete and sign out" })).toBeDisabled();
});
