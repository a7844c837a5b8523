import { expect, test } from "vitest";
import { aClass, useServer } from "../testing/fixture.js";
import { decideOnline, entryOf, store } from "../testing/work.js";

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

test("a link to another student's contact brings nothing of theirs", async () => {
  const { students, coordinator } = await aClass(server, 2);
  const [contact] = await store(students[0], ...aPatient(students[0], []));
  await store(students[1], entryOf(students[1], { contactId: contact.id }));

  for (const { id } of students) {
    const page = await coordinator.ask(`GET /staff/students/${id}/records?recordType=entry`);
    expect([page.records.length, page.restOfPatients]).toEqual([1, []]);
  }
});
