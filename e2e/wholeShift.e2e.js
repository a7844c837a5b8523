import { HOUR, MINUTE, toStamp } from "@practicum-logbook/domain";
import { aGuest, settleGuest, tokensOf } from "../backend/testing/byMail.js";
import { importSheets, PARAMEDIC_SHEETS } from "../backend/testing/curriculum.js";
import { expect, screenshot, test } from "./support/index.js";
import { doubleText, textPastTheEdge } from "./support/largeText.js";
import { PHONE_SIZE, phoneIn } from "./support/phone.js";
import { AWAITING, drawSignature, HAND_BACK, handOver, PIN_FIELD, preceptorOf } from "./support/signing.js";

const SMALL = { viewport: { width: 360, height: 640 } };
const SKILLS_BY_PATIENT = [5, 4, 5, 4, 5, 4];
const ANSWERS = { assessment: 4, decisions: 3, communication: 5, safe: true };
const PIN = "739158";

async function paramedic(program) {
  await importSheets(await program.as(program.coordinator), PARAMEDIC_SHEETS);
  const student = await program.as(program.student);
  const { skills } = (await student.pull()).reference;
  return { student, skills: skills.filter(({ retired }) => !retired) };
}

async function savePatients(student, skills) {
  const patients = SKILLS_BY_PATIENT.map((_, at) => ({
    occurredAt: toStamp(Date.now() - 6 * HOUR + at * 50 * MINUTE),
    patientAgeBand: "adult",
    patientSex: at % 2 ? "female" : "male",
    tags: ["adult", at % 2 ? "cardiac" : "trauma"],
  }));
  const contacts = await student.saveEntries(
    patients.map((patient) => ({ ...patient, type: "patient_contact", skillId: null })),
  );
  await student.saveEntries(
    contacts.flatMap(({ id }, at) =>
      skills
        .slice(at, at + SKILLS_BY_PATIENT[at])
        .map((skill) => ({ ...patients[at], contactId: id, skillId: skill.id })),
    ),
  );
}

const choice = (phone, question, name) =>
  phone.page.getByRole("radiogroup", { name: question }).getByRole("radio", { name });

async function evaluate(phone) {
  await phone.tap(choice(phone, "Patient assessment", /^4/));
  await phone.tap(choice(phone, "Clinical decisions", /^3/));
  await phone.tap(choice(phone, "Communication", /^5/));
  await phone.tap("Yes");
}

async function inspect(phone, name) {
  await phone.expectAccessible();
  await phone.screenshot(name);
}

async function expectNoScrolling({ page }) {
  const pad = await page.getByRole("img", { name: /^Signature pad/ }).boundingBox();
  const button = await page.getByRole("button", { name: /^Sign as / }).boundingBox();
  const who = await page.getByText("Who are you?").boundingBox();
  expect(button.y - 12 - (pad.y + pad.height), "room under the pad").toBeGreaterThanOrEqual(0);
  expect(who.y, "the top is in sight too").toBeGreaterThan(68);
}

test("a listed preceptor signs 6 patients and 27 skills, and answers 4 questions, in 8 taps", async ({
  openPhone,
  program,
}) => {
  const phone = await openPhone(SMALL);
  const { student, skills } = await paramedic(program);
  await student.saveShifts([{ breakMinutes: 30 }]);
  await savePatients(student, skills);
  const preceptor = await preceptorOf(program);
  await phone.signIn();
  await phone.goOffline();
  await handOver(phone);
  await inspect(phone, "shift-check");
  phone.taps = 0;

  await phone.tap("Approve 34");
  await evaluate(phone);
  await inspect(phone, "shift-evaluate");
  await phone.tap("Next: sign");
  await phone.tap(preceptor.name);
  await phone.fill(PIN_FIELD, preceptor.pin);
  await phone.fill("Your PIN again", preceptor.pin);
  await expectNoScrolling(phone);
  await drawSignature(phone);
  await inspect(phone, "shift-sign");
  await phone.tap(`Sign as ${preceptor.name}`);

  await phone.see(HAND_BACK);
  expect(phone.taps).toBeLessThanOrEqual(8);
  await phone.goOnline();
  await phone.see("PIN verified");
  const { entries, shifts } = await student.pull();
  expect(entries.filter(({ status }) => status === "verified")).toHaveLength(33);
  expect(shifts[0].signOffs[0].answers).toEqual(ANSWERS);
});

test("a guest signs with no signal, is approved, confirms, and signs the next shift by PIN", async ({
  openPhone,
  openPage,
  program,
}) => {
  const phone = await openPhone(SMALL);
  const { student } = await paramedic(program);
  const [first, next] = await student.saveShifts([{}, { status: "draft" }]);
  const guest = aGuest();
  await phone.signIn();
  await phone.goOffline();
  await handOver(phone);
  await phone.tap("Approve 1");
  await phone.tap("Next: sign");
  await phone.expectInSight("An approval needs an answer to this.");
  await inspect(phone, "guest-unanswered");
  await evaluate(phone);
  await phone.tap("Next: sign");
  await phone.tap("Someone else");
  await phone.fill("Your name", guest.name);
  await phone.fill("Your work e-mail", guest.email);
  await expectNoScrolling(phone);
  await drawSignature(phone);
  await inspect(phone, "guest-sign");
  await phone.tap(`Sign as ${guest.name}`);
  await phone.see(AWAITING);
  await inspect(phone, "guest-hand-back");

  await phone.goOnline();
  await phone.see(/^The coordinator has yet to approve/);
  await phone.open(`/student/shift/${first.id}`);
  await phone.see(`Waiting for ${guest.name}`);
  await inspect(phone, "guest-waiting");
  await settleGuest(await program.as(program.coordinator), guest);

  await expect.poll(() => tokensOf(program, guest)).toHaveLength(1);
  const link = phoneIn(await openPage({ viewport: PHONE_SIZE }), program);
  await link.page.goto(`${program.url}/site/confirm#${(await tokensOf(program, guest))[0]}`);
  await link.page.getByRole("textbox", { name: /name/i }).fill(guest.name);
  await link.tap("Confirm 1 item");
  await expect
    .poll(async () => (await student.pull()).shifts.map(({ status }) => status))
    .toContain("verified");
  await (await program.as(guest)).ask("PUT /staff/pin", { pin: PIN });
  await student.saveShifts([{ ...next, status: "submitted" }]);
  await phone.sync();
  await phone.see("Needed little prompting (4 of 5)");
  await inspect(phone, "guest-verified");

  await phone.open("/student");
  await handOver(phone);
  await phone.tap("Approve 1");
  await evaluate(phone);
  await phone.tap("Next: sign");
  await phone.tap(guest.name);
  await phone.fill(PIN_FIELD, PIN);
  await drawSignature(phone);
  await phone.tap(`Sign as ${guest.name}`);
  await phone.see("PIN verified");
  const signOffs = (await student.pull()).shifts.flatMap((shift) => shift.signOffs);
  expect(signOffs.map(({ channel }) => channel).sort()).toEqual(["device", "online"]);
});

test("each step fits a narrow phone with its text doubled", async ({ openPhone, program }) => {
  const phone = await openPhone({ viewport: { width: 320, height: 1300 } });
  const { student, skills } = await paramedic(program);
  await student.saveShifts([{}]);
  await savePatients(student, skills);
  await phone.signIn();
  await handOver(phone);
  async function expectFit(name) {
    await phone.page.evaluate(doubleText);
    await screenshot(phone.page, `large-text-${name}`);
    expect(await phone.page.evaluate(textPastTheEdge)).toEqual([]);
  }

  await expectFit("check");
  await phone.tap("Approve 34");
  await evaluate(phone);
  await expectFit("evaluate");
  await phone.tap("Next: sign");
  await phone.tap((await preceptorOf(program)).name);
  await expectFit("sign");
});
