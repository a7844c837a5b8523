import { DAY } from "@practicum-logbook/domain";
import { host } from "@/device/host";
import { addPhoto, photoFileName } from "@/services/logbook/photo.service";
import {
  hardware,
  launchSignedIn,
  newProgram,
  openLogbook,
  saveEntry,
  screen,
  see,
  seeNo,
  setAppState,
  setNetwork,
  signIn,
  syncNow,
  tap,
  waitFor,
  wakeInBackground,
} from "../../../testing/screens";
import "@/backgroundSync";

const realNow = host.clock.now;

let program;
beforeEach(async () => (program = await newProgram()));
afterEach(() => (host.clock.now = realNow));

const onServer = async () => (await (await program.as(program.student)).pull()).entries;

test("with no signal work waits without an error, and goes when the signal is back", async () => {
  await launchSignedIn(program, "/student/sync");
  await see("Up to date");
  await setNetwork("none");
  await saveEntry({ narrative: "Night shift" });

  await tap("Sync now");
  await see("No connection");
  await see("Night shift");
  expect(screen.queryByText(/^Tried/)).toBeNull();
  await setNetwork("online");

  await see("Nothing is waiting");
  expect(await onServer()).toMatchObject([{ narrative: "Night shift" }]);
});

test("a change is sent a moment after it is saved, with no tap", async () => {
  await launchSignedIn(program, "/student/sync");

  await saveEntry({ narrative: "Sent by itself" });

  await waitFor(async () => expect(await onServer()).toHaveLength(1));
});

test("coming back to the app fetches what is new", async () => {
  await launchSignedIn(program);
  await setAppState("background");
  await (
    await program.as(program.student)
  ).saveEntries([{ type: "journal", skillId: null, role: null, narrative: "From my tablet" }]);

  await setAppState("active");

  await see("From my tablet");
});

test("the system can wake the app to sync with no screen", async () => {
  await signIn(program);
  await saveEntry({ narrative: "Sent from a pocket" });

  expect(await wakeInBackground()).toBe("success");

  expect(await onServer()).toMatchObject([{ narrative: "Sent from a pocket" }]);
});

test("the app asks the system to wake it", async () => {
  await launchSignedIn(program);

  expect(hardware.backgroundTaskScheduled).toBe(true);
});

test("a failing item shows why, its tries and its next try, and the error badge after ten", async () => {
  await launchSignedIn(program, "/student/sync");
  await setNetwork("login page");
  await syncNow();
  await saveEntry({ narrative: "Stuck" });

  await see(/^Tried once\. Next try at \d\d:\d\d\.$/);
  await see(/If this Wi-Fi has a login page/);
  for (let tries = 1; tries < 9; tries += 1) await syncNow();
  await see(/^Tried 9 times/);
  expect(screen.queryByText("Sync error")).toBeNull();
  await tap("Sync now");
  await see("Sync error");

  await setNetwork("online");
  await tap("Sync now");
  await see("Up to date");
});

test("a wrong clock is pointed out, and the submission that it spoiled can be taken back", async () => {
  await launchSignedIn(program, "/student/sync");
  host.clock.now = () => realNow() + 3 * DAY;
  await saveEntry({ narrative: "From the future", status: "submitted" });
  await syncNow();
  await see("This phone's clock is 3 days fast");

  await tap("Take back to draft");
  await tap("Take back to draft");

  await see("Nothing is waiting");
  expect(await onServer()).toMatchObject([{ narrative: "From the future", status: "draft" }]);
});

test("a photo goes up from the phone's own folder after its entry", async () => {
  await launchSignedIn(program, "/student/sync");
  const photoId = await addPhoto(openLogbook(), Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));

  await saveEntry({ narrative: "With a photo", photoIds: [photoId] });
  await syncNow();

  const student = await program.as(program.student);
  expect(await student.ask("POST /files/missing", { ids: [photoId] })).toEqual({ missing: [] });
});

test("a photo that has gone missing holds nothing else up, and can be given up", async () => {
  await launchSignedIn(program, "/student/sync");
  const photoId = await addPhoto(openLogbook(), Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  await openLogbook().files.remove(photoFileName(photoId));
  await saveEntry({ narrative: "With a lost photo", photoIds: [photoId] });
  await syncNow();
  expect(await onServer()).toHaveLength(1);

  await tap("Stop sending the photos");
  await tap("Stop sending the photos");

  await see("Nothing is waiting");
  await seeNo("With a lost photo");
});
