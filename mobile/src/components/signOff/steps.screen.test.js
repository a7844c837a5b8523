import { factsOf, factsUnderPatient } from "@practicum-logbook/domain";
import { factsMissingFrom } from "@practicum-logbook/domain/testing";
import { getRecord } from "@/services/logbook/detail.service";
import { submitRecord } from "@/services/logbook/record.service";
import { PIN_FIELD, preceptorOf } from "../../../../e2e/support/signing.js";
import {
  fill,
  launchSignedIn,
  newProgram,
  openLogbook,
  screen,
  see,
  setNetwork,
  syncNow,
  tap,
  visit,
} from "../../../testing/screens/index.js";
import { drawSignature, openSitting } from "../../../testing/screens/sitting.js";

const FORMS = [
  "form,title,on,question,label,kind,options,required",
  "epa,Entrustment,skill,trust,Trust,scale,Watched;Helped;Alone,yes",
  "epa,Entrustment,skill,next,Next step,text,,no",
];
const GUEST = { name: "Gwen Guest", email: "gwen.steps@example.org" };

const isChosen = (name) => screen.queryByRole("radio", { name, checked: true }) !== null;

async function openRated(network = "online") {
  const program = await newProgram();
  await (
    await program.as(program.coordinator)
  ).ask("POST /staff/imports/forms", Buffer.from(FORMS.join("\n")));
  const [entry] = await (await program.as(program.student)).saveEntries([{}]);
  await launchSignedIn(program);
  await setNetwork(network);
  await visit(`/student/sign-off?ids=${entry.id}`);
  await tap("Approve 1");
  return { program, entry, preceptor: await preceptorOf(program) };
}

async function signWith({ name }, pin) {
  await tap("Next: sign");
  await tap(name);
  await fill(PIN_FIELD, pin);
  await drawSignature();
  await tap(`Sign as ${name}`);
}

test("a missing answer is told, nothing typed is lost, and the rating shows on its skill", async () => {
  const { entry, preceptor } = await openRated();
  await fill("Next step (optional)", "Anchor the vein.");
  await tap("Next: sign");
  await see("An approval needs an answer to this.");
  await tap("Back");
  await tap("Approve 1");
  await tap("2, Helped");

  await signWith(preceptor, preceptor.pin);

  await see("PIN verified");
  await tap("Done");
  await visit(`/student/entry/${entry.id}`);
  await see("Anchor the vein.");
  await visit(`/student/skill/${entry.skillId}`);
  await see("Latest: Helped (2 of 3)");
});

test("Sign again opens with the answers, which another signer does not inherit", async () => {
  const { program, preceptor } = await openRated("none");
  await tap("3, Alone");
  await signWith(preceptor, preceptor.wrongPin);
  await see("Hand the phone back");
  await setNetwork("online");

  await tap("Sign again");
  await tap("Approve 1");

  expect(isChosen("3, Alone")).toBe(true);
  await tap("Next: sign");
  await tap((await preceptorOf(program, 1)).name);
  await see(/^Earlier decisions and answers go with the name/);
  await tap("Approve 1");
  expect(isChosen("3, Alone")).toBe(false);
});

test("a forgotten PIN keeps the signature, and goes by e-mail", async () => {
  const { student, preceptor } = await openSitting([{}]);
  await fill(PIN_FIELD, preceptor.wrongPin);
  await drawSignature();
  await tap(/Approve 1 as/);
  await see(/^That PIN was not accepted/);

  await tap("Forgot your PIN?");
  await tap(/Approve 1 as/);

  await see(/^A link to confirm has been mailed/);
  expect((await student.pull()).entries[0].awaiting).toMatchObject({ email: preceptor.email });
});

test("after a PIN fails at a later sync, the student sends it by e-mail in one tap", async () => {
  const { preceptor } = await openSitting([{}], "none");
  await fill(PIN_FIELD, preceptor.wrongPin);
  await drawSignature();
  await tap(/Approve 1 as/);
  await tap("Done");
  await setNetwork("online");

  await tap("Confirm by e-mail");

  await see(`Waiting for ${preceptor.name}`);
});

test("a guest's address that is refused is told beside it, and only that is typed again", async () => {
  const { program } = await openSitting([{}]);
  await tap("Someone else");
  await fill("Your name", GUEST.name);
  await fill("Your work e-mail", program.students[1].email);
  await drawSignature();
  await tap(/Approve 1 as/);
  await see(/can't sign for you/);

  await fill("Your work e-mail", GUEST.email);
  await tap(/Approve 1 as/);

  await see(/^The coordinator has yet to approve/);
});

test("where nobody is listed a signer is asked for no PIN, and taking it back warns of their signature", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [{ id, placementId }] = await student.saveEntries([{}]);
  const coordinator = await program.as(program.coordinator);
  await coordinator.ask(`PATCH /staff/placements/${placementId}`, { preceptorIds: [] });
  await launchSignedIn(program, `/student/entry/${id}`);
  await tap("Sign off now");

  await fill("Your name", GUEST.name);
  expect(screen.queryByText(PIN_FIELD)).toBeNull();
  expect(screen.queryByText("Someone else")).toBeNull();
  await fill("Your work e-mail", GUEST.email);
  await drawSignature();
  await tap(/Approve 1 as/);
  await tap("Done");

  await see(`Waiting for ${GUEST.name}`);
  await tap("Take back");
  await see(/^The signature by Gwen Guest won't count/);
});

test("a student asks by e-mail with no signal, and corrects the address", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [{ id }] = await student.saveEntries([{}]);
  await launchSignedIn(program, `/student/entry/${id}`);
  await setNetwork("none");
  await tap("Ask by e-mail");
  await fill("Their name", GUEST.name);
  await fill("Their work e-mail", "gwen@example.orh");
  await tap("Send the request");

  await tap("Correct the address");
  await fill("Their work e-mail", GUEST.email);
  await see(/^The whole request goes to this address/);
  await tap("Send to this address");
  await see(/^gwen.steps@example.org/);
  await setNetwork("online");
  await syncNow();

  expect((await student.pull()).entries[0].awaiting).toMatchObject(GUEST);
});

test("a patient's card shows every field of the contact and of its skill, and one tap rejects a line", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const patient = {
    patientAgeBand: "child",
    patientSex: "male",
    simulated: true,
    narrative: "Fell off a wall.",
  };
  const [contact] = await student.saveEntries([
    { ...patient, type: "patient_contact", skillId: student.skills[1].id },
  ]);
  const [skill] = await student.saveEntries([
    {
      contactId: contact.id,
      patientSex: "female",
      role: "assisted",
      attempts: 3,
      unsuccessful: true,
      narrative: "Tried.",
    },
  ]);
  await launchSignedIn(program, `/student/sign-off?ids=${contact.id},${skill.id}`);
  const [head, line] = await Promise.all([contact, skill].map(({ id }) => getRecord(openLogbook(), id)));

  await tap(new RegExp(`^${line.skillTitle}`));

  await see("Why are you rejecting this?");
  await see("Approve 1, reject 1");
  const textIn = (node) => (typeof node === "string" ? node : (node?.children ?? []).map(textIn).join(" "));
  const shown = [screen.toJSON()].flat().map(textIn).join(" ");
  const facts = [...factsOf(head, Date.now()), ...factsUnderPatient(line, head, Date.now())];
  const saidByHeadings = ["type", "placementId", "patient"];
  expect(factsMissingFrom(shown, facts).filter((name) => !saidByHeadings.includes(name))).toEqual([]);
  await see(/, male$/);
  await see(/Patient: Female/i);
});

test("a copy whose twin is verified can be rejected or left out, but not approved", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [original] = await student.saveEntries([{}]);
  const [copy] = await student.saveEntries([{ correctsId: original.id }]);
  await (await program.as(program.preceptor)).signOff([original]);

  await launchSignedIn(program, `/student/sign-off?ids=${copy.id}`);

  await see("Nothing to sign");
  expect(screen.queryByText("Approve")).toBeNull();
  await tap(/Left out$/);
  await see(/^Reject 1/);
});

test("a signer is told that only faculty can approve what faculty overruled", async () => {
  const program = await newProgram();
  const [entry] = await (await program.as(program.student)).saveEntries([{}]);
  await (await program.as(program.preceptor)).signOff([entry]);
  const overruling = { recordType: "entry", recordId: entry.id, revision: 2, comment: "Logged twice." };
  await (await program.as(program.coordinator)).ask("POST /staff/overrulings", overruling);
  await launchSignedIn(program);
  await submitRecord(openLogbook(), entry.id);

  await visit(`/student/sign-off?ids=${entry.id}`);

  await see(`Overruled by ${program.coordinator.name}`);
  await see(/only an instructor or coordinator can approve it/);
});
