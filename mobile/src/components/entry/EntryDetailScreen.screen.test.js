import { openSitting, signSitting } from "@/services/signOff/signOff.service";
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
  visit,
} from "../../../testing/screens";

const STEPS = /^(Edit|Delete|Submit for sign-off|Sign off now)$/;
const stepsOffered = () => screen.queryAllByText(STEPS).map(({ props }) => props.children);

async function launchWith(fields, before = async () => {}) {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [entry] = await student.saveEntries([fields]);
  await before({ program, student, entry });
  await launchSignedIn(program);
  await visit(`/student/entry/${entry.id}`);
  await see("History");
  return { program, student, entry };
}

const decided =
  (decision, comment) =>
  async ({ program, entry }) =>
    (await program.as(program.preceptor)).signOff([entry], decision, comment);

const wrongPin = ({ program }) => (program.preceptor.pin === "902174" ? "902175" : "902174");

async function signOnThePhone({ program, entry }, { pin = program.preceptor.pin, decision, comment = "" }) {
  const { records, preceptors } = await openSitting(openLogbook(), [entry.id]);
  await signSitting(openLogbook(), {
    preceptor: preceptors.find(({ id }) => id === program.preceptor.id),
    pin,
    strokes: [[10, 90, 200].map((x) => ({ x, y: x / 2 }))],
    verdicts: [{ record: records[0], decision, comment }],
  });
}

test.each([
  ["draft", { status: "draft" }, undefined, ["Delete", "Edit", "Submit for sign-off"]],
  ["submitted", {}, undefined, ["Sign off now"]],
  ["rejected", {}, decided("reject", "Too brief."), ["Edit"]],
  ["verified", {}, decided("approve"), []],
])("a %s entry offers just the steps that it may take", async (_status, fields, before, steps) => {
  await launchWith(fields, before);

  expect(stepsOffered()).toEqual(steps);
});

test("a draft is deleted only after the student confirms", async () => {
  const { student } = await launchWith({ status: "draft" });
  await tap("Delete");
  await tap("Cancel");
  await seeNo("Delete this draft?");

  await tap("Delete");
  await see("Delete this draft?");
  await tap("Delete");

  await see(/^No entries yet/);
  await syncNow();
  expect((await student.pull()).entries).toEqual([]);
});

test("changes left unsaved are announced on the entry, and a tap goes back to them", async () => {
  await launchWith({ status: "draft", narrative: "Old words" });
  await tap("Edit");
  await fill("Narrative", "New words");
  await tap("Back");

  await tap(/^You have unsaved changes/);

  expect((await screen.findByLabelText("Narrative")).props.value).toBe("New words");
  await tap("Save draft");
  await see("New words");
  await seeNo(/^You have unsaved changes/);
});

test("submitting an incomplete draft lists all that it lacks", async () => {
  await launchWith({ status: "draft", skillId: null, role: null });

  await tap("Submit for sign-off");

  await see("This can't be submitted yet");
  expect(await see("Choose a skill. Choose your role.")).toBeOnTheScreen();
});

test("a score of 0 is shown", async () => {
  await launchWith({}, async (cast) => {
    await decided("approve")(cast);
    const coordinator = await cast.program.as(cast.program.coordinator);
    await coordinator.editEntry((await cast.student.pull()).entries[0], { score: 0 });
  });

  await see("Score");
  expect(await see("0")).toBeOnTheScreen();
});

test("a rejected entry is edited under its feedback, and keeps that round when it is submitted again", async () => {
  await launchWith({}, decided("reject", "Add the flow rate."));
  await tap("Edit");
  await screen.findByLabelText("Narrative");
  await see(/^Feedback from /);

  await fill("Narrative", "15 litres a minute.");
  await tap("Submit for sign-off");

  await see("Sign off now");
  await seeNo(/^Feedback from /);
  await see(/^Rejected by /);
  expect(await see("Add the flow rate.")).toBeOnTheScreen();
});

test("a rejection made offline shows its comment at once, and offers a corrected copy", async () => {
  const cast = await launchWith({ narrative: "Gave oxygen." });
  await setNetwork("none");
  await signOnThePhone(cast, { decision: "reject", comment: "Which mask?" });
  await screen.findByLabelText(/^Signature of /);

  await tap("Make a corrected copy");

  expect((await screen.findByLabelText("Narrative")).props.value).toBe("Gave oxygen.");
  await see("Corrected copy");
  await see("Which mask?");
  await tap("Submit for sign-off");
  expect(await see("Sign off 1 item")).toBeOnTheScreen();
  expect(screen.getAllByText("Sent back")).toHaveLength(1);
});

test("an entry with a corrected copy leads to it, and the Log stops asking for a fix", async () => {
  const cast = await launchWith({ narrative: "Gave oxygen." });
  await setNetwork("none");
  await signOnThePhone(cast, { decision: "reject", comment: "Which mask?" });
  await tap("Make a corrected copy");
  await fill("Narrative", "Gave oxygen by a Venturi mask.");
  await tap("Submit for sign-off");
  await see("Sign off 1 item");

  await setNetwork("online");
  await syncNow();

  await screen.findAllByText("Rejected");
  await seeNo("Fix 1 rejected entry");
  await see("Has a corrected copy");
  await visit(`/student/entry/${cast.entry.id}`);
  await see(/^Feedback from /);
  await tap(/^You made a corrected copy/);
  expect(await see("Gave oxygen by a Venturi mask.")).toBeOnTheScreen();
});

test("a corrected copy that was left unfinished opens again with the feedback", async () => {
  const cast = await launchWith({ narrative: "Gave oxygen." });
  await setNetwork("none");
  await signOnThePhone(cast, { decision: "reject", comment: "Which mask?" });
  await tap("Make a corrected copy");
  await fill("Narrative", "Gave oxygen by");
  await tap("Back");
  await tap("Back");
  await seeNo("Which mask?");

  await tap(/^Unfinished: /);

  expect(await see("Which mask?")).toBeOnTheScreen();
});

test("if a rejection's PIN was wrong, the corrected copy is ticked for signing and its original is not", async () => {
  const cast = await launchWith({});
  await setNetwork("none");
  await signOnThePhone(cast, { decision: "reject", comment: "Which mask?", pin: wrongPin(cast) });
  await tap("Make a corrected copy");
  await screen.findByLabelText("Narrative");
  await tap("Submit for sign-off");
  await see("Sign off 1 item");
  await setNetwork("online");
  await syncNow();

  await tap("Sign off 2 items");

  await see(/ · Has a corrected copy$/);
  expect(await see("Hand over 1 item")).toBeOnTheScreen();
});

test("a failed sign-off is named in the Log, and one tap puts it before the preceptor again", async () => {
  const cast = await launchWith({});
  await signOnThePhone(cast, { decision: "approve", pin: wrongPin(cast) });
  await syncNow();
  await tap("Back");
  await see("Not signed: Oxygen therapy");

  await tap("Sign again");

  expect(await see("Approve")).toBeOnTheScreen();
});
