import { HOUR, toStamp } from "@practicum-logbook/domain";
import { importSheets, PARAMEDIC_SHEETS } from "../backend/testing/curriculum.js";
import { expect, screenshot, test } from "./support/index.js";
import { doubleText, textPastTheEdge } from "./support/largeText.js";
import { signInToSite } from "./support/site.js";

const GERIATRIC = {
  patientAgeBand: "older_adult",
  patientSex: "female",
  tags: ["geriatric", "cardiac", "respiratory"],
};
const TODDLER = { patientAgeBand: "child", patientSex: "male", tags: ["toddler", "trauma"] };

async function aParamedic(program) {
  await importSheets(await program.as(program.coordinator), PARAMEDIC_SHEETS);
  const student = await program.as(program.student);
  const skills = (await student.pull()).reference.skills.filter(({ retired }) => !retired);

  async function savePatient(patient, hoursAgo, skillCount) {
    const shared = { ...patient, occurredAt: toStamp(Date.now() - hoursAgo * HOUR) };
    const [contact] = await student.saveEntries([{ ...shared, type: "patient_contact", skillId: null }]);
    const skillOf = ({ id }, at) => ({
      ...shared,
      contactId: contact.id,
      skillId: id,
      attempts: at === 1 ? 2 : 1,
    });
    return [contact, ...(await student.saveEntries(skills.slice(0, skillCount).map(skillOf)))];
  }

  async function saveHalfRejected(hoursAgo) {
    const [contact, rejected, ...rest] = await savePatient(GERIATRIC, hoursAgo, 3);
    const preceptor = await program.as(program.preceptor);
    await preceptor.signOff([rejected], "reject", "You assisted with this.");
    await preceptor.signOff([contact, ...rest]);
  }

  const startShift = () =>
    student.saveShifts([{ start: toStamp(Date.now() - 8 * HOUR), end: null, status: "draft" }]);
  return { student, skills, savePatient, saveHalfRejected, startShift };
}

test("two taps lead from a running shift to the preceptor's screen, with no signal", async ({
  phone,
  program,
}) => {
  const { student, savePatient, startShift } = await aParamedic(program);
  await startShift();
  await savePatient(GERIATRIC, 30, 1);
  await savePatient(TODDLER, 2, 4);
  await phone.signIn();
  await phone.goOffline();
  await phone.see("1 patient, 4 skills");

  await phone.tap("End and sign off");
  await phone.tap("30 min");

  await phone.see(/^Shift, 7\.5 h/);
  expect(phone.taps).toBe(2);
  expect(new URL(phone.page.url()).searchParams.get("ids").split(",")).toHaveLength(6);
  await phone.sync();
  await expect
    .poll(async () => (await student.pull()).shifts)
    .toMatchObject([{ status: "submitted", breakMinutes: 30 }]);
});

test("a slip is put right and a forgotten skill added, with no signal", async ({ phone, program }) => {
  const { student, skills, savePatient } = await aParamedic(program);
  await savePatient(TODDLER, 2, 2);
  await phone.signIn();
  await phone.goOffline();

  for (const name of [/^Toddler, male/, "Take back", "Take back", "Edit", "Female", "Submit with 2 skills"])
    await phone.tap(name);
  await phone.see("Toddler, female");
  for (const name of ["Add a skill", skills[2].title, "Submit 1 skill"]) await phone.tap(name);
  await phone.control(new RegExp(`^${skills[2].title}.*Performed`)).waitFor();
  await phone.screenshot("patient-put-right");

  await phone.goOnline();
  await expect
    .poll(async () => (await student.pull()).entries)
    .toMatchObject(Array(4).fill({ status: "submitted", patientSex: "female" }));
});

test("search and a status filter find a patient by any of its entries", async ({ phone, program }) => {
  const { skills, savePatient, saveHalfRejected } = await aParamedic(program);
  await saveHalfRejected(30);
  await savePatient(TODDLER, 2, 4);
  await phone.signIn();

  await phone.tap("Rejected");
  await phone.seeNo("Toddler, male");
  await phone.see("3 verified, 1 rejected");
  await phone.screenshot("patients-rejected");
  await phone.tap("All");
  await phone.fill("Search your log", `trauma ${skills[3].title}`);

  await phone.seeNo("Geriatric, female");
  await expect.poll(() => phone.text("Toddler, male").count()).toBe(1);
});

test.for([
  ["patients-log", []],
  ["patient-submitted", [/^Toddler, male/]],
  ["patient-mixed", [/^Geriatric, female/]],
  ["patients-end-shift", ["End and sign off"]],
])(
  "%s is accessible, and fits a narrow phone with its text doubled",
  async ([name, taps], { phone, program }) => {
    const { savePatient, saveHalfRejected, startShift } = await aParamedic(program);
    await startShift();
    await saveHalfRejected(30);
    await savePatient(TODDLER, 2, 4);
    await phone.signIn();
    for (const target of taps) await phone.tap(target);
    await phone.see(/^(Entries|Any breaks\?|Sign off 1 patient)$/);

    await phone.expectAccessible();
    await phone.screenshot(name);
    await phone.page.setViewportSize({ width: 320, height: 1400 });
    await phone.page.evaluate(doubleText);
    await screenshot(phone.page, `large-text-${name}`);
    // The status filters scroll sideways.
    const filters = ["Draft", "Submitted", "Signed", "Verified", "Rejected"];
    expect((await phone.page.evaluate(textPastTheEdge)).filter((text) => !filters.includes(text))).toEqual(
      [],
    );
  },
);

test("Review shows a patient whole though a page ends inside it, and one line can be rejected", async ({
  openPage,
  program,
}) => {
  const { student, skills, savePatient } = await aParamedic(program);
  await savePatient(GERIATRIC, 3, 3);
  const page = await openPage();
  await page.route("**/staff/review?*", (route) =>
    route.continue({ url: `${route.request().url()}&limit=2` }),
  );
  await page.route("**/staff/review", (route) => route.continue({ url: `${route.request().url()}?limit=2` }));
  const site = await signInToSite(page, program, program.coordinator, "/site/review");
  await site.control("Approve all 4").waitFor();

  await site.press(`Reject this: ${skills[1].title}`);
  await site.fill("What should the student fix?", "You assisted with this.");
  await site.press("Reject");
  await site.control("Approve all 3").waitFor();
  await site.inspect("review-patient");
  await site.press("Approve all 3");
  await site.press("Approve");
  await site.see("Nothing is waiting");

  const rejected = (await student.pull()).entries.filter(({ status }) => status !== "verified");
  expect(rejected).toMatchObject([{ status: "rejected", skillId: skills[1].id }]);
  await page.goto(`${program.url}/site/class/${program.student.id}`);
  await site.press(/^Geriatric, female.*3 verified, 1 rejected$/);
  await site.see("You assisted with this.");
  await site.inspect("student-patient");
});
