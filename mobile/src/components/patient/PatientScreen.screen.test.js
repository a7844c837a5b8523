import { HOUR, toStamp } from "@practicum-logbook/domain";
import { fill, launchSignedIn, newProgram, screen, see, seeNo, tap } from "../../../testing/screens";

const PATIENT = { patientAgeBand: "older_adult", patientSex: "female", narrative: "" };
const TITLE = "65 and over, female";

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

test("the running shift ends in a sitting, once its breaks fit", async () => {
  const { program, student } = await withPatient("submitted");
  await student.saveShifts([{ start: toStamp(Date.now() - 2 * HOUR), end: null, status: "draft" }]);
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
