import { findRecords } from "@/db/logbook/records";
import { logPatient } from "../../../testing/patients";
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
  signIn,
  syncNow,
  tap,
  waitFor,
} from "../../../testing/screens";

const LISTS = [
  "list,code,label,on,pick,ageBand",
  "Age,toddler,Toddler,patient,one,child",
  "Age,geriatric,Geriatric,patient,one,older_adult",
  "Condition,cardiac,Cardiac,patient,many,",
  "Condition,trauma,Trauma,patient,many,",
  "Side,left,Left,skill,one,",
  "Side,right,Right,skill,one,",
];
const FORMS = ["form,title,on,question,label,kind", "mid,Midway interview,interview,well,Going well?,yesno"];

async function programWith(sheets, program) {
  program ??= await newProgram();
  const coordinator = await program.as(program.coordinator);
  for (const [kind, lines] of Object.entries(sheets)) {
    await coordinator.ask(`POST /staff/imports/${kind}`, lines.join("\n"));
  }
  return program;
}

async function savedEntries(count) {
  const read = () =>
    openLogbook().db.read(async (tx) => {
      const rows = await tx.all("SELECT id FROM entries ORDER BY rowid");
      return findRecords(
        tx,
        rows.map(({ id }) => id),
      );
    });
  await waitFor(async () => expect(await read()).toHaveLength(count));
  return read();
}

async function tapEach(...names) {
  for (const name of names) await tap(name);
}

async function tickBySearch(title) {
  await tap(/^Skill: /);
  await fill("Search skills", title);
  await tap(new RegExp(`^${title}`));
}

const isChecked = (name) => screen.getByRole(/radio|checkbox/, { name }).props.accessibilityState.checked;

test("a patient is logged from the program's lists, and each skill has its own details", async () => {
  await launchSignedIn(await programWith({ lists: LISTS }));
  await tapEach("New entry", "Patient contact", "Toddler", "Geriatric", "Female", "Cardiac", "Trauma");
  await tickBySearch("Oxygen therapy");
  await tickBySearch("IV cannulation");
  await tapEach("Details of IV cannulation", "Assisted", "2", "Unsuccessful", "Left", "Done");
  await see("Assisted · 2 attempts · Unsuccessful");

  await tap("Submit with 2 skills");
  await see("Choose your role.");
  await tapEach("Performed", "Submit with 2 skills");

  const [contact, ...skills] = await savedEntries(3);
  const tags = ["geriatric", "cardiac", "trauma"];
  expect(contact).toMatchObject({ patientAgeBand: "older_adult", tags, skillId: null, status: "submitted" });
  expect(skills).toMatchObject([
    { contactId: contact.id, tags, role: "performed", attempts: 1 },
    { contactId: contact.id, tags: [...tags, "left"], role: "assisted", attempts: 2, unsuccessful: true },
  ]);
  await tap("New entry");
  await see("New patient");
  expect(isChecked("Performed")).toBe(false);
});

test("a patient that is turned into a skill or a journal keeps only what fits", async () => {
  await launchSignedIn(await programWith({ lists: LISTS }));
  await tapEach("New entry", "Patient contact", "Cardiac", "Skill", "Left", "Performed");
  await tickBySearch("Oxygen therapy");
  await tapEach(/^Simulated/, "Submit for sign-off");
  expect(await savedEntries(1)).toMatchObject([{ tags: ["left"], simulated: true, contactId: null }]);

  await tapEach("New entry", "Left", "Oxygen therapy", /^Simulated/, "Journal");
  await fill("Your reflection", "Only words.");
  await tap("Save draft");
  expect((await savedEntries(2))[1]).toMatchObject({ tags: [], simulated: false, skillId: null });
});

test("a retired tag is readable and removable, and an unknown one is named beside its chip", async () => {
  const program = await programWith({ lists: LISTS });
  await signIn(program);
  const { id } = await saveEntry({ type: "patient_contact", tags: ["trauma", "zebra"], narrative: "Kept." });
  await programWith({ lists: LISTS.filter((line) => !line.includes("trauma")) }, program);
  await syncNow();
  await launchApp(`/student/entry/edit?id=${id}`);

  await tapEach("Trauma (retired)", "Cardiac", "Save draft");
  await see(/^"zebra" is not on your program's lists/);
  await tapEach("zebra", "Save draft");

  await waitFor(async () =>
    expect(await savedEntries(1)).toMatchObject([{ tags: ["cardiac"], narrative: "Kept." }]),
  );
});

test("a forgotten skill is added to a submitted patient, whose other skills can't be touched", async () => {
  const phone = await signIn(await newProgram());
  const { id } = await logPatient(phone, [0]);
  await launchApp(`/student/entry/edit?id=${id}`);
  await see(/^This patient has been submitted/);
  await see("Oxygen therapy");
  expect(screen.queryByRole("checkbox", { name: "Oxygen therapy" })).toBeNull();

  await tickBySearch("IV cannulation");
  await tap("Submit 1 skill");

  expect((await savedEntries(3))[2]).toMatchObject({
    contactId: id,
    status: "submitted",
    patientSex: "female",
  });
});

test("an interview can be asked for only where the program has one", async () => {
  const program = await newProgram();
  await launchSignedIn(program);
  await tapEach("New entry", "Journal");
  await seeNo("Evaluation");

  await programWith({ forms: FORMS }, program);
  await syncNow();
  await tap("Evaluation");
  await see("Midway interview");
  await fill("Your own view", "Steadier each week.");
  await tap("Submit for sign-off");

  expect(await savedEntries(1)).toMatchObject([
    { type: "evaluation", formCode: "mid", narrative: "Steadier each week.", status: "submitted" },
  ]);

  await saveEntry({ type: "journal", narrative: "A quiet night." });
  await see("A quiet night.");
  await fill("Search your log", "midway");
  await seeNo("A quiet night.");
  await see("Midway interview");
});

test("all the skills of a lab stand under Just saved, above the Log's prompts", async () => {
  await launchSignedIn(await newProgram());
  await tapEach("New entry", "Skill");
  await tickBySearch("Oxygen therapy");
  await tickBySearch("IV cannulation");
  await tapEach("Performed", "Submit 2 skills");
  await see("Sign off 2 items");

  const inOrder = screen.getAllByText(/Today$|^Oxygen therapy$|^IV cannulation$|^Sign off/);
  expect(inOrder.map(({ props }) => props.children)).toEqual([
    "Just saved · Today",
    "IV cannulation",
    "Oxygen therapy",
    "Sign off 2 items",
  ]);
});
