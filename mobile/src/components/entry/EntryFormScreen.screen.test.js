import { toStamp } from "@practicum-logbook/domain";
import { act } from "@testing-library/react-native";
import { getRecord } from "@/services/logbook/detail.service";
import { listEntries } from "@/services/logbook/entry.service";
import { listUnfinishedForms } from "@/services/logbook/form.service";
import {
  fill,
  fireEvent,
  hardware,
  launchSignedIn,
  newProgram,
  openLogbook,
  pick,
  screen,
  see,
  seeNo,
  setAppState,
  setNetwork,
  tap,
  waitFor,
} from "../../../testing/screens";
import { fillStorage } from "../../../testing/fullStorage.js";

const aJpeg = (mark) => Uint8Array.from([0xff, 0xd8, 0xff, mark]);
const query = (sql) => openLogbook().db.read((tx) => tx.all(sql));
const textIn = async (label) => (await screen.findByLabelText(label)).props.value;

async function onlyEntry() {
  await waitFor(async () => expect((await listEntries(openLogbook())).items).toHaveLength(1));
  return getRecord(openLogbook(), (await listEntries(openLogbook())).items[0].id);
}

async function openNewEntry(type) {
  await launchSignedIn(await newProgram());
  await setNetwork("none");
  await tap("New entry");
  await tap(type);
}

async function chooseOxygenTherapy() {
  await tap(/^Skill: /);
  await fill("Search skills", "ab-01");
  await tap(/^Oxygen therapy/);
}

test("a draft saved offline is counted by the badge and leaves an audit event", async () => {
  await openNewEntry("Skill");
  await chooseOxygenTherapy();

  await tap("Save draft");

  await screen.findByLabelText("Sync status: 1 waiting");
  const { id, status, role } = await onlyEntry();
  expect({ status, role }).toEqual({ status: "draft", role: null });
  expect(await query("SELECT recordId, action FROM audit_events")).toEqual([
    { recordId: id, action: "create" },
  ]);
});

test("each type asks for what it needs, and an error goes once it is put right", async () => {
  await openNewEntry("Skill");
  await tap("Submit for sign-off");
  await see("Choose a skill.");
  await tap("Assisted");
  await seeNo("Choose your role.");

  await tap("Patient contact");
  await seeNo("Choose a skill.");
  await tap("Submit for sign-off");
  await see("Choose an age band.");
  await tap("65 and over");
  await tap("Female");
  await tap("Submit for sign-off");

  expect(await onlyEntry()).toMatchObject({
    status: "submitted",
    type: "patient_contact",
    patientAgeBand: "older_adult",
    patientSex: "female",
  });
});

test("a journal says who can read it, and takes in neither its prompt nor a skill chosen earlier", async () => {
  await openNewEntry("Skill");
  await chooseOxygenTherapy();
  await tap("Performed");
  await tap("Journal");
  await see(/^A draft is private to you.* A preceptor sees it only if you ask them/);
  await tap("How it felt");
  await see(/^What were you thinking and feeling/);

  await fill("Your reflection", "Calmer than last time.");
  await tap("Submit for sign-off");

  expect(await onlyEntry()).toMatchObject({ narrative: "Calmer than last time.", skillId: null, role: null });
});

test("a double tap saves once, and leaves nothing unfinished", async () => {
  await openNewEntry("Skill");
  await tap("Performed");
  await tap("Journal");
  await fill("Your reflection", "Once is enough.");

  const button = await screen.findByRole("button", { name: "Save draft" });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

  await onlyEntry();
  expect(await listUnfinishedForms(openLogbook())).toEqual([]);
});

test("a likely identifier and a likely duplicate each warn, and neither blocks", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [first] = await student.saveEntries([{ occurredAt: toStamp(Date.now()) }]);
  await launchSignedIn(program, `/student/entry/${first.id}`);
  await tap("Another skill, same patient");

  await tap("Oxygen therapy");
  await tap("Observed");
  await fill("Narrative", "MRN 485 777 3456");

  await see(/^You have already logged this skill at/);
  await see(/may identify a patient/);
  await tap("Submit for sign-off");
  expect(await see("Sign off 2 items")).toBeOnTheScreen();
});

test("text is kept when the app goes to the background or the form is left, until it is discarded", async () => {
  await openNewEntry("Journal");
  await fill("Your reflection", "Half a");
  await setAppState("background");
  expect(await listUnfinishedForms(openLogbook())).toMatchObject([{ narrative: "Half a" }]);
  await setAppState("active");

  await fill("Your reflection", "Half a thought");
  await tap("Back");
  await tap("Unfinished: Half a thought");
  expect(await textIn("Your reflection")).toBe("Half a thought");

  await tap("Discard changes");
  await tap("Discard");
  await see(/^No entries yet/);
  expect(await listUnfinishedForms(openLogbook())).toEqual([]);
});

test("a keystroke is on its way to the disk at once, and the last of a burst gets there too", async () => {
  await openNewEntry("Journal");
  await see("Autosaved on this phone");
  const box = await screen.findByLabelText("Your reflection");
  const kept = async () => (await listUnfinishedForms(openLogbook()))[0].narrative;

  await fill("Your reflection", "H");
  expect(await kept()).toBe("H");

  await act(async () => ["Ha", "Hal", "Half"].forEach((text) => fireEvent.changeText(box, text)));
  await waitFor(async () => expect(await kept()).toBe("Half"));
});

test("a form that was only looked at leaves nothing unfinished", async () => {
  await openNewEntry("Journal");
  await see("Autosaved on this phone");

  await tap("Back");

  await waitFor(async () => expect(await listUnfinishedForms(openLogbook())).toEqual([]));
});

test("an entry takes three photos, and one can be removed", async () => {
  await openNewEntry("Journal");
  hardware.photos = [1, 2, 3, 4].map(aJpeg);

  await tap("Photos");
  await screen.findByLabelText("View photo 3");
  await see("An entry holds 3 photos, so 1 photo could not be added.");
  await seeNo("Camera");
  await tap("Remove photo 2");
  await see("Camera");
  await tap("Save draft");

  expect((await onlyEntry()).photoIds).toHaveLength(2);
});

test("a broken file and a repeat are named, and the good photos picked with them are kept", async () => {
  await openNewEntry("Journal");
  hardware.photos = [aJpeg(1), Uint8Array.of(1, 2, 3), aJpeg(2), aJpeg(1)];

  await tap("Photos");

  await see(/^That photo is already here\. 1 file can't be opened as a picture/);
  await tap("Save draft");
  expect((await onlyEntry()).photoIds).toHaveLength(2);
});

test("an untouched form saves no draft, and says why", async () => {
  await openNewEntry("Skill");

  await tap("Save draft");

  await see(/^There is nothing to save yet/);
  expect((await listEntries(openLogbook())).items).toEqual([]);
  await tap("Performed");
  await seeNo(/^There is nothing to save yet/);
  await tap("Save draft");
  expect(await onlyEntry()).toMatchObject({ role: "performed" });
});

test("with the camera denied, the entry shows a hint and saves without photos", async () => {
  await openNewEntry("Journal");
  hardware.cameraAllowed = false;
  await fill("Your reflection", "No picture today.");

  await tap("Camera");

  await see(/^Camera or photo access is off/);
  await tap("Save draft");
  expect(await onlyEntry()).toMatchObject({ narrative: "No picture today.", photoIds: [] });
});

test("a full disk is reported, the text stays, and saving works once there is room", async () => {
  const text = "観察".repeat(1900);
  await openNewEntry("Journal");
  await see("Autosaved on this phone");
  const makeRoom = await fillStorage(query);

  await fill("Your reflection", text);
  await tap("Save draft");

  await see(/^This phone's storage is full/);
  await seeNo("Autosaved on this phone");
  expect(await textIn("Your reflection")).toBe(text);

  await makeRoom();
  await tap("Save draft");
  expect((await onlyEntry()).narrative).toBe(text);
});

test("an unfinished entry keeps the placement that followed its date", async () => {
  const program = await newProgram();
  const coordinator = await program.as(program.coordinator);
  await coordinator.ask(
    "POST /staff/imports/placements",
    `studentEmail,siteName,siteType,startDate,endDate,preceptorEmails\n${program.student.email},Old Clinic,clinic,2020-03-01,2020-03-31,`,
  );
  await launchSignedIn(program);
  await tap("New entry");
  await tap("Journal");
  await fill("Your reflection", "Written late.");

  await tap(/^When/);
  await pick("Date", new Date(2020, 2, 15, 12));

  await see("Old Clinic");
  await setAppState("background");
  expect(await listUnfinishedForms(openLogbook())).toMatchObject([{ siteName: "Old Clinic" }]);
});
