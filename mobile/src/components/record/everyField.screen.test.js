import { CONTENT_FIELDS, factsOf, fieldFact, patientTitle } from "@practicum-logbook/domain";
import { factsMissingFrom } from "@practicum-logbook/domain/testing";
import { getRecord } from "@/services/logbook/detail.service";
import { openEntryForm } from "@/services/logbook/entry.service";
import { saveForm } from "@/services/logbook/form.service";
import { saveEveryField } from "../../../../e2e/support/everyField.js";
import {
  launchSignedIn,
  newProgram,
  openLogbook,
  screen,
  see,
  setNetwork,
  syncNow,
  tap,
  visit,
} from "../../../testing/screens";
import { typedIn } from "../../../testing/student.js";

// A preceptor must never sign, nor a student choose between, what they were not shown.

const textIn = (node) => (typeof node === "string" ? node : (node?.children ?? []).map(textIn).join(" "));
const missingFromScreen = (facts) =>
  factsMissingFrom([screen.toJSON()].flat().map(textIn).join(" ").replace(/ +/g, " "), facts);

async function launchWithEveryField(status) {
  const program = await newProgram();
  const saved = await saveEveryField(program, status);
  await launchSignedIn(program);
  await syncNow();
  const [entry, shift] = await Promise.all(saved.map(({ id }) => getRecord(openLogbook(), id)));
  return { program, entry, shift };
}

test("an entry's and a shift's own screens show every field", async () => {
  const { entry, shift } = await launchWithEveryField();

  for (const record of [entry, shift]) {
    await visit(`/student/${record.recordType}/${record.id}`);
    await see(record.narrative ?? record.absenceReason);
    expect(missingFromScreen(factsOf(record, Date.now()))).toEqual([]);
  }
  expect(entry.tagLabels).toEqual(["Injury", "Small child"]);
});

test("a sitting shows every field, the patient and the hours in a title", async () => {
  const { entry, shift } = await launchWithEveryField();
  await visit("/student/sign-off");
  await tap(/Hand over/);
  await see(entry.narrative);

  expect(missingFromScreen(factsOf(entry, Date.now()))).toEqual(["type", "patient"]);
  expect(missingFromScreen(factsOf(shift, Date.now()))).toEqual(["hours"]);
  await see(patientTitle(entry));
  await see(shift.title);
});

test("a conflict shows every field", async () => {
  const { program, entry } = await launchWithEveryField("draft");
  await setNetwork("none");
  const form = await openEntryForm(openLogbook(), { id: entry.id });
  await saveForm(openLogbook(), typedIn(form, { attempts: 1 }), "draft");
  await (await program.as(program.student)).saveEntries([{ ...entry, simulated: false }]);
  await setNetwork("online");
  await syncNow();
  await visit(`/student/conflict/${entry.id}`);
  await see("Your copy");

  const facts = CONTENT_FIELDS.entry.flatMap((name) => fieldFact(entry, name, Date.now()) ?? []);
  expect(missingFromScreen(facts)).toEqual([]);
  expect(missingFromScreen([{ name: "unset", label: "Attempts", words: "1", phrase: "1 attempt" }])).toEqual(
    [],
  );
});
