import { importSheets, PARAMEDIC_SHEETS } from "../backend/testing/curriculum.js";
import { expect, screenshot, test } from "./support/index.js";
import { doubleText, textPastTheEdge } from "./support/largeText.js";

const VITALS = "Assess vital signs";
const SHIFT = [
  [
    ["Adult", "Male", "Trauma", "Performed"],
    [VITALS, "Tourniquet", "IV access", "Splint long bone", "Cervical collar"],
  ],
  [
    ["Toddler", "Male", "Respiratory", "Assisted"],
    [VITALS, "Oxygen by face mask", "Oral suctioning"],
  ],
  [
    ["Geriatric", "Female", "Cardiac", "Performed"],
    [VITALS, "IV access", "IV bolus medication", "Oxygen by nasal cannula"],
  ],
  [
    ["Adult", "Male", "Cardiac arrest", "Performed"],
    [
      "Chest compressions",
      "Defibrillation",
      "IO access",
      "Insert OPA",
      "Bag-mask ventilation",
      "Supraglottic airway",
    ],
  ],
  [
    ["Adolescent", "Female", "Neurologic", "Performed"],
    [
      VITALS,
      "IM injection",
      "Insert NPA",
      "Comprehensive physical assessment",
      "Lift and transfer to stretcher",
    ],
  ],
  [
    ["Adult", "Other", "Other medical", "Observed"],
    [VITALS, "IV access", "IV infusion medication", "Splint joint"],
  ],
];

async function signInWith(phone, program, sheets) {
  await importSheets(await program.as(program.coordinator), sheets);
  await phone.signIn();
}

async function tapEach(phone, ...names) {
  for (const name of names) await phone.tap(name);
}

// The list draws its rows as they are scrolled to. Scrolling is no tap.
async function tick(phone, ...titles) {
  for (const title of titles) {
    const box = phone.page.getByRole("checkbox", { name: title, exact: true });
    await phone.text("Skills").last().scrollIntoViewIfNeeded();
    await phone.page.mouse.move(150, 400);
    await expect
      .poll(async () => (await box.count()) || phone.page.mouse.wheel(0, 300), { timeout: 15_000 })
      .toBe(1);
    await phone.tap(box);
  }
}

async function syncedEntries(phone, program, count) {
  await phone.goOnline();
  const student = await program.as(program.student);
  await expect.poll(async () => (await student.pull()).entries.length, { timeout: 15_000 }).toBe(count);
  return (await student.pull()).entries;
}

const backInLog = (phone) => phone.seeNo("Save draft");

test("six patients with 27 skills take at most 70 taps, and no typing or signal", async ({
  phone,
  program,
}) => {
  await signInWith(phone, program, PARAMEDIC_SHEETS);
  await phone.goOffline();

  for (const [at, [patient, skills]] of SHIFT.entries()) {
    await tapEach(phone, "New entry", ...(at === 0 ? ["Patient contact"] : []), ...patient);
    await tick(phone, ...skills);
    if (at === 2) await phone.screenshot("patient-form-skills");
    await phone.tap(`Submit with ${skills.length} skills`);
    await backInLog(phone);
  }

  expect(phone.taps).toBe(64);
  const entries = await syncedEntries(phone, program, 33);
  const contacts = entries.filter(({ type }) => type === "patient_contact");
  const skillsOf = ({ id }) => entries.filter(({ contactId }) => contactId === id).length;
  expect(contacts.map(skillsOf)).toEqual(SHIFT.map(([, skills]) => skills.length));
  expect(contacts[1]).toMatchObject({ tags: ["toddler", "respiratory"], patientAgeBand: "child" });
}, 180_000);

test("four lab skills take 8 taps after a patient, one recent skill 4, and the same again 2", async ({
  phone,
  program,
}) => {
  await signInWith(phone, program, PARAMEDIC_SHEETS);
  await phone.goOffline();
  async function tapsFor(job) {
    phone.taps = 0;
    await job();
    await backInLog(phone);
    return phone.taps;
  }
  await tapsFor(() => tapEach(phone, "New entry", "Patient contact", "Adult", "Male", "Submit for sign-off"));

  const lab = async () => {
    await tapEach(phone, "New entry", "Skill", "Performed");
    await tick(phone, "IO access", "Cricothyrotomy", "CPR adult", "Tourniquet");
    await phone.tap("Submit 4 skills");
  };
  expect(await tapsFor(lab)).toBe(8);
  expect(
    await tapsFor(() => tapEach(phone, "New entry", "CPR adult", "Assisted", "Submit for sign-off")),
  ).toBe(4);
  await phone.tap(phone.control(/^CPR adult .*Assisted/).first());
  expect(await tapsFor(() => tapEach(phone, "Log again", "Submit for sign-off"))).toBe(2);

  await syncedEntries(phone, program, 7);
});

test("a missing role is named in sight from far down the list, and a reload keeps the form", async ({
  openPhone,
  program,
}) => {
  const phone = await openPhone({ viewport: { width: 320, height: 640 } });
  await signInWith(phone, program, PARAMEDIC_SHEETS);
  await tapEach(phone, "New entry", "Patient contact", "Infant", "Female");
  await tick(phone, "IV access", "CPR pediatric");

  await phone.tap("Submit with 2 skills");
  await phone.expectInSight("Choose your role.");
  await phone.page.reload();

  await tapEach(phone, "Performed", "Submit with 2 skills");
  expect(await syncedEntries(phone, program, 3)).toMatchObject(Array(3).fill({ tags: ["infant"] }));
});

test("everything at a simulated placement is simulated", async ({ phone, program }) => {
  const { siteName, siteType, startDate, endDate } = (await program.as(program.student)).placements[0];
  const placements = [
    "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails,simulated",
    [
      program.student.email,
      `"${siteName}"`,
      siteType,
      startDate,
      endDate,
      program.preceptor.email,
      "yes",
    ].join(),
  ];
  await signInWith(phone, program, { placements });
  await tapEach(phone, "New entry", "Patient contact", "18 to 64", "Male", "Performed");
  await phone.see("Everything at this placement is logged as simulated.");
  await tick(phone, "Oxygen therapy");

  await phone.tap("Submit with 1 skill");

  expect(await syncedEntries(phone, program, 2)).toMatchObject([{ simulated: true }, { simulated: true }]);
});

test("the form's screens are accessible", async ({ phone, program }) => {
  await signInWith(phone, program, PARAMEDIC_SHEETS);
  await tapEach(phone, "New entry", "Performed");
  await tick(phone, "IV access", "IV bolus medication", "IM injection");
  await phone.tap("Submit 3 skills");
  await backInLog(phone);

  for (const [screen, ...taps] of [
    ["form-lab", "New entry"],
    ["form-interview", "Evaluation"],
    ["form-patient", "Patient contact", "Geriatric", "Female", "Cardiac", "Respiratory", "Performed"],
    ["form-tick", "IV access", "Details of IV access", "2"],
    ["form-ticked", "Done", "IM injection"],
    ["form-add-skills", "Submit with 2 skills", /^Geriatric, female/, "Add a skill"],
  ]) {
    await tapEach(phone, ...taps);
    await phone.expectAccessible();
    await phone.screenshot(screen);
  }
});

test("500 skills and a list of 60 choices fit a narrow phone with its text doubled", async ({
  openPhone,
  program,
}) => {
  const numbered = (count, line) => Array.from({ length: count }, (_, at) => line(at + 1));
  const phone = await openPhone({ viewport: { width: 320, height: 2200 } });
  await signInWith(phone, program, {
    skills: [
      "code,title,category,requiredCount",
      ...numbered(500, (n) => `S-${n},Supervised procedure number ${n},Category ${Math.ceil(n / 20)},25`),
    ],
    lists: [
      "list,code,label,on,pick",
      ...numbered(60, (n) => `Condition,c-${n},Complaint ${n},patient,many`),
    ],
  });
  await tapEach(phone, "New entry", "Patient contact", "All 60");
  await phone.screenshot("form-60-choices");
  await tapEach(phone, "Complaint 60", "Fewer", "Performed", /^Skill: /);
  await phone.fill("Search skills", "S-500");
  await phone.tap(/^Supervised procedure number 500/);

  await phone.see("Complaint 60");
  await phone.seeNo("Complaint 59");
  expect(await phone.page.getByRole("checkbox", { name: /^Supervised/ }).count()).toBeLessThan(500);
  await phone.page.evaluate(doubleText);
  await screenshot(phone.page, "large-text-patient-form");
  expect(await phone.page.evaluate(textPastTheEdge)).toEqual([]);
});
