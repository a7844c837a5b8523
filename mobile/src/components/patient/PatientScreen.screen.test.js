import { HOUR, toStamp } from "@practicum-logbook/domain";
import { signAsGuest } from "../../../testing/guests";
import {
  fill,
  launchSignedIn,
  newProgram,
  openLogbook,
  screen,
  see,
  seeNo,
  setNetwork,
  syncNow,
  tap,
} from "../../../testing/screens";

const PATIENT = { patientAgeBand: "older_adult", patientSex: "female", narrative: "" };
const TITLE = "65 and over, female";

const runningFor = (hours) => ({ start: toStamp(Date.now() - hours * HOUR), end: null, status: "draft" });

async function withPatient(status) {
  const program = await newProgram();
  const student = await program.as(program.student);
  const shared = { ...PATIENT, status, occurredAt: toStamp(Date.now() - HOUR) };
  const [contact] = await student.saveEntries([{ ...shared, type: "patient_contact", skillId: null }]);
  const skills = await student.saveEntries(
    student.skills.slice(0, 2).map(({ id }) => ({ ...shared, contactId: contact.id, skillId: id })),
  );
  return { program, student, contact, skills };
}

test("a patient is submitted, taken back and deleted as one", async () => {
  await launchSignedIn((await withPatient("draft")).program);
  await tap(new RegExp(`^${TITLE}`));

  await tap("Submit for sign-off");
  await seeNo("Draft");
  await tap("Take back");
  await see("Take back 3 entries?");
  await tap("Take back");
  await seeNo("Submitted");
  await tap("Delete");
  await see("Delete this patient and 2 skills?");
  await tap("Delete");

  expect(await see(/^No entries yet/)).toBeOnTheScreen();
});

test("a half-decided patient says so, and a step leaves alone what its status does not allow", async () => {
  const { program, skills } = await withPatient("submitted");
  await (await program.as(program.preceptor)).signOff([skills[0]], "reject", "You assisted with this.");
  await launchSignedIn(program);
  await see("Sign off 1 patient");
  await see("2 submitted, 1 rejected");

  await tap(new RegExp(`^${TITLE}`));
  await see("You assisted with this.");
  await tap("Take back");
  await see(/1 other entry of this patient will not change\.$/);
  await tap("Take back");

  expect(await see("2 drafts, 1 rejected")).toBeOnTheScreen();
});

test("a rejected patient returns to draft as one, and can then be deleted", async () => {
  const { program, student, contact, skills } = await withPatient("submitted");
  await (await program.as(program.preceptor)).signOff([contact, ...skills], "reject", "Logged twice.");
  await launchSignedIn(program);
  await tap(new RegExp(`^${TITLE}`));
  await see("Logged twice.");

  await tap("Return to draft");
  await tap("Delete");
  await see(/Its rejection stays in your record/);
  await tap("Delete");

  await see(/^No entries yet/);
  await syncNow();
  expect((await student.pull()).entries).toEqual([]);
});

test("adding a skill submits only that skill, and not a rejected one", async () => {
  const { program, student, skills } = await withPatient("submitted");
  await (await program.as(program.preceptor)).signOff([skills[0]], "reject", "You assisted with this.");
  await launchSignedIn(program);
  await tap(new RegExp(`^${TITLE}`));

  await tap("Add a skill");
  await tap(/^Skill: /);
  await fill("Search skills", student.skills[2].title);
  await tap(new RegExp(`^${student.skills[2].title}`));
  await tap("Submit 1 skill");

  expect(await see("3 submitted, 1 rejected")).toBeOnTheScreen();
});

test("the running shift ends in a sitting, once its breaks fit", async () => {
  const { program, student } = await withPatient("submitted");
  await student.saveShifts([runningFor(2)]);
  await launchSignedIn(program);
  await see("1 patient, 2 skills");

  await tap("End and sign off");
  await fill("Another length, in minutes", "600");
  await tap("End with 600 min of breaks");
  await see("The breaks must be shorter than the shift.");
  await tap("30 min");

  expect(await see(/^Shift, 1\.5 h/)).toBeOnTheScreen();
  expect(screen).toHavePathname("/student/sign-off");
});

test("a card says who it waits for", async () => {
  const { program, contact, skills } = await withPatient("submitted");
  await launchSignedIn(program);
  await see("Sign off 1 patient");
  await setNetwork("none");

  const ids = [contact, ...skills].map(({ id }) => id);
  await signAsGuest(openLogbook(), ids, { name: "Jo Demo", email: "jo@example.org" });

  expect(await see("Waiting for Jo Demo")).toBeOnTheScreen();
  await seeNo("Sign off 1 patient");
});

test("a shift's patients are numbered on their form", async () => {
  const { program, student } = await withPatient("submitted");
  await student.saveShifts([runningFor(2)]);
  await launchSignedIn(program);
  await see("1 patient, 2 skills");

  await tap("New entry");
  await tap("Patient contact");

  expect(await see("Patient 2")).toBeOnTheScreen();
});

test("a shift of over 16 hours is ended from the Log once it is confirmed, with its breaks", async () => {
  const { program, student } = await withPatient("submitted");
  await student.saveShifts([runningFor(18)]);
  await launchSignedIn(program);

  await tap("End and sign off");
  await tap("60 min");
  await see("Over 16 hours?");
  await tap("Yes, that is right");

  expect(await see(/^Shift, 17 h/)).toBeOnTheScreen();
});

test("a shift that overlaps another can't be ended from the Log, which leads to both", async () => {
  const { program, student } = await withPatient("submitted");
  await student.saveShifts([
    { ...runningFor(3), end: toStamp(Date.now() - HOUR), status: "submitted" },
    runningFor(2),
  ]);
  await launchSignedIn(program);

  await see("This overlaps another shift");
  expect(screen.getByRole("button", { name: "End and sign off" })).toBeDisabled();
  await tap("Open the other shift");

  expect(await see("Take back")).toBeOnTheScreen();
});
