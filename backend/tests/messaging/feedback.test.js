import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  decideOnline,
  entryOf,
  pull,
  push,
  signEach,
  sitWith,
  store,
  submitEntries,
} from "../../testing/work.js";

const server = useServer();

test("one comment on many items is one message for each student, which names them", async () => {
  const { student, classmate, preceptor } = await aClass(server);
  const patient = { type: "patient_contact", skillId: null, patientAgeBand: "adult", patientSex: "female" };
  const [first, second] = student.skills;
  const own = await store(
    student,
    entryOf(student, patient),
    entryOf(student),
    entryOf(student, { skillId: second.id }),
  );
  const others = await submitEntries(classmate, 1);

  await decideOnline(preceptor, [...own, ...others], "approve", "Calm and tidy.");

  expect((await pull(student)).messages).toMatchObject([
    {
      title: `Approved by ${preceptor.name}: Patient (18 to 64, female), ${first.title} and 1 more`,
      body: "Calm and tidy.",
      entryId: own[0].id,
      recordIds: own.map(({ id }) => id),
    },
  ]);
  expect((await pull(classmate)).messages).toMatchObject([
    { title: `Approved by ${preceptor.name}: ${first.title}`, entryId: others[0].id },
  ]);
});

test("feedback on an interview names the interview", async () => {
  const { student, preceptor, coordinator } = await aClass(server, 1);
  const forms = [
    "form,title,on,question,label,kind",
    "mid,Midway interview,interview,well,Going well?,yesno",
  ];
  await coordinator.ask("POST /staff/imports/forms", forms.join("\n"));
  const asked = await store(
    student,
    entryOf(student, { type: "evaluation", skillId: null, role: null, formCode: "mid" }),
  );

  await decideOnline(preceptor, asked, "reject", "Next week.");

  expect((await pull(student)).messages).toMatchObject([
    { title: `Rejected by ${preceptor.name}: Midway interview` },
  ]);
});

test("in a sitting, another comment or decision is another message", async () => {
  const { student, preceptor } = await aClass(server, 1);
  const [one, two, three, four] = await submitEntries(student, 4);
  const sign = await sitWith(student, preceptor);

  await push(
    student,
    ...(await signEach(sign, [one, two], { comment: "See me." })),
    ...(await signEach(sign, [three], { comment: "See me.", decision: "reject" })),
    ...(await signEach(sign, [four], { comment: "Good." })),
  );

  expect((await pull(student)).messages).toMatchObject([
    { recordIds: [one.id, two.id] },
    { entryId: three.id },
    { entryId: four.id },
  ]);
});

test("the audit trail names the signer as the sender of a comment that was made on a phone", async () => {
  const { student, preceptor, coordinator } = await aClass(server, 1);
  const entries = await submitEntries(student, 2);
  const sign = await sitWith(student, preceptor);

  await push(student, ...(await signEach(sign, entries, { comment: "Calm and tidy." })));

  const { events } = await coordinator.ask(`GET /staff/students/${student.id}/events`);
  expect(events.filter(({ action }) => action === "send")).toMatchObject([{ actorName: preceptor.name }]);
});
