import { expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { decideOnline, entryOf, store } from "../../testing/work.js";

const server = useServer();
const idsOf = (records) => records.map(({ id }) => id);

function aPatient(student, skills) {
  const contact = entryOf(student, {
    type: "patient_contact",
    skillId: null,
    patientAgeBand: "adult",
    patientSex: "male",
  });
  return [contact, ...skills.map((fields) => entryOf(student, { contactId: contact.id, ...fields }))];
}

test("a status filter on a student's records brings the rest of each patient, but no draft", async () => {
  const { student, preceptor, coordinator } = await aClass(server);
  const [contact, rejected, waiting] = await store(
    student,
    ...aPatient(student, [{}, {}, { status: "draft" }]),
  );
  await store(student, ...aPatient(student, [{}]));
  await decideOnline(preceptor, [rejected], "reject", "You assisted.");

  const page = await coordinator.ask(
    `GET /staff/students/${student.id}/records?recordType=entry&status=rejected`,
  );

  expect(idsOf(page.records)).toEqual([rejected.id]);
  expect(idsOf(page.restOfPatients)).toEqual([contact.id, waiting.id]);
});

test("a page of Review that ends inside a patient comes with the rest of them", async () => {
  const { student, preceptor } = await aClass(server);
  const ids = idsOf(await store(student, ...aPatient(student, [{}, {}, {}])));

  const first = await preceptor.ask("GET /staff/review?limit=2");
  const second = await preceptor.ask(`GET /staff/review?limit=2&after=${encodeURIComponent(first.next)}`);

  expect([first.entries, first.restOfPatients].map(idsOf)).toEqual([ids.slice(0, 2), ids.slice(2)]);
  expect([second.entries, second.restOfPatients].map(idsOf)).toEqual([ids.slice(2), ids.slice(0, 2)]);
  expect(first.restOfPatients[0]).toMatchObject({ asked: [], feedback: [], unconfirmed: [] });
});

test("a link to another student's contact brings nothing of theirs", async () => {
  const { students, coordinator } = await aClass(server, 2);
  const [contact] = await store(students[0], ...aPatient(students[0], []));
  await store(students[1], entryOf(students[1], { contactId: contact.id }));

  for (const { id } of students) {
    const page = await coordinator.ask(`GET /staff/students/${id}/records?recordType=entry`);
    expect([page.records.length, page.restOfPatients]).toEqual([1, []]);
  }
});
