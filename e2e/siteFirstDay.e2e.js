import { DAY, formatDate, toStamp } from "@practicum-logbook/domain";
import { onTestFinished } from "vitest";
import { anInstallation, runCommand, startCommand } from "../backend/testing/cli.js";
import { startSmtpServer } from "../backend/testing/smtp.js";
import { expect, test } from "./support/index.js";
import { PHONE_SIZE, phoneIn } from "./support/phone.js";
import { signInToSite } from "./support/site.js";

const PUBLIC_URL = "https://logbook.example.org";
const [coordinator, preceptor, student] = ["cora", "pat", "zoe"].map((name) => ({
  email: `${name}@example.org`,
}));
const inDays = (days) => formatDate(toStamp(Date.now() + days * DAY));

// As spreadsheets save them: a title, semicolons, tabs, other headings, dates in words.
const FILES = {
  skills:
    "\uFEFFMandated skills\r\n\r\nCode;Title;Category;Required count\r\nAW-1;Oxygen therapy;Airway;1\r\nTR-1;Splinting;Trauma;2\r\n",
  staff: `Full name\tE-mail\tRole\nPat Example\t${preceptor.email}\tPreceptor\n`,
  students: `Student no.,Email,Name,Cohort\n1001,${student.email},Zoë Example,Year 1\n,,,\n`,
  placements:
    "Student email,Site name,Site type,Start date,End date,Preceptor emails\n" +
    `${student.email},City Hospital,Hospital,${inDays(-7)},${inDays(60)},${preceptor.email}\n`,
};

/** An empty production server, set up and started by the real commands, whose mail goes to a real SMTP server. */
async function startProduction() {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const settings = await anInstallation({ PUBLIC_URL, SMTP_URL: smtp.url, MAIL_FROM: "logbook@example.org" });
  const init = await runCommand(
    settings,
    ...["init", "--program", "Example Paramedicine", "--discipline", "Paramedicine", "--time-zone", "UTC"],
    ...["--name", "Cora Example", "--email", coordinator.email],
  );
  expect(init).toMatchObject({ status: 0 });
  // The preview stands in for the student's phone.
  const { url } = await startCommand({ ...settings, WEB_PREVIEW: "on" }, "serve");

  async function mailed({ email }, pattern) {
    const find = () => smtp.mails.find(({ to, text }) => to === email && pattern.test(text));
    await expect.poll(find).toBeDefined();
    return pattern.exec(find().text)[1];
  }
  return {
    url,
    codeMailedBy: (person, step) => step().then(() => mailed(person, /\b(\d{6})\b/)),
    /** The path of the first link in someone's invitation. */
    invitationOf: (person) => mailed(person, new RegExp(`${PUBLIC_URL}(\\S+)`)),
  };
}

test("a program's first day: from an empty database to an approved entry in the grid and in a report", async ({
  openPage,
}) => {
  const program = await startProduction();
  expect((await fetch(`${program.url}/demo/accounts`)).status).toBe(404);

  const office = await signInToSite(
    await openPage(),
    program,
    coordinator,
    await program.invitationOf(coordinator),
  );
  await office.see("Set up your program");
  await office.inspect("first-day");
  await office.press("Import skills");
  for (const [kind, next] of Object.entries({
    skills: "Next: staff",
    staff: "Next: students",
    students: "Next: placements",
    placements: "See the class",
  })) {
    await office.page.getByRole("heading", { name: `${kind}: the columns` }).waitFor();
    await office.chooseFile(FILES[kind]);
    await office.press("Import");
    await office.press(next);
  }

  const ward = await signInToSite(
    await openPage({ viewport: PHONE_SIZE }),
    program,
    preceptor,
    await program.invitationOf(preceptor),
  );
  await ward.fill("New PIN", "583920");
  await ward.fill("The same PIN again", "583920");
  await ward.press("Save PIN");
  await ward.press("See what waits");
  await ward.see("Nothing is waiting");
  await ward.inspect("review-empty");

  const phone = phoneIn(await openPage({ viewport: PHONE_SIZE }), program);
  await phone.signIn(student);
  await phone.tap("New entry");
  await phone.tap(/^Skill: /);
  await phone.tap(/^Oxygen therapy/);
  await phone.tap("Performed");
  await phone.fill("Narrative", "=15 L/min by mask");
  const pushed = phone.page.waitForResponse(/sync\/push/);
  await phone.tap("Submit for sign-off");
  await pushed;

  await ward.page.reload();
  await ward.press("Approve");
  await ward.press("Approve");
  await ward.see("Approved 1 item.");
  await phone.sync();
  await phone.control(/^Oxygen therapy .*Verified/).waitFor();

  await office.page.reload();
  await office.page
    .getByRole("row", { name: /Zoë Example Year 1 50% 1\/1 1 entry 0\/1 0 entries/ })
    .waitFor();
  await office.goTo("Reports");
  const [, row] = await office.download("Download CSV");
  expect(row).toEqual(
    expect.arrayContaining([
      "Zoë Example",
      "Oxygen therapy",
      "'=15 L/min by mask",
      "Verified",
      "Pat Example",
    ]),
  );
  for (const name of ["Requirements", "Evaluations", "Lab sheet"]) {
    await expect.poll(() => office.control(name).count(), { message: name }).toBe(0);
  }
});

const NURSING = {
  forms:
    "form,title,on,question,label,kind,required\nfinal,Final interview,interview,passed,Passed?,yesno,yes",
  requirements:
    'code,title,counts,minimum,forms,answer,maxSimulated\nHOURS,Practice hours,hours,"2,300",,,600\nFINALS,Placements passed,placements,1,final,passed>=1,',
  staff: FILES.staff,
  students: FILES.students,
  credits: `studentEmail,code,amount,reason\n${student.email},hours,2300,Transfer from another school`,
};

test("a program that counts only hours and interviews meets no skills, from its first day to a transcript", async ({
  openPage,
}) => {
  const program = await startProduction();
  const office = await signInToSite(await openPage(), program, coordinator);
  await office.press("Import requirements");
  await office.see("Requirements: the columns");
  for (const [kind, file] of Object.entries(NURSING)) {
    await office.page.goto(`${program.url}/site/imports?kind=${kind}`);
    await office.chooseFile(file);
    await office.control("Import").waitFor();
    if (kind === "requirements") await office.inspect("nursing-requirements");
    await office.press("Import");
    await office.see("Imported:");
  }
  await office.goTo("Class");
  await office.control("Import placements").waitFor();
  await office.inspect("nursing-class");
  expect(await office.control("Lab sheet").count()).toBe(0);

  await office.press("Zoë Example");
  await office.press("Placements");
  expect(await office.control("Skills").count()).toBe(0);
  await office.press("Add a placement");
  await office.fill("Site", "City Hospital");
  await office.press("Save");
  await office.see("Enter the first day.");
  await office.inspect("placement-no-dates");
  await office.fill("From", "2020-01-01");
  await office.fill("To", "2099-01-01");
  await office.press("Save");
  await office.see("Placement saved.");
  await office.inspect("nursing-student");

  await office.press("Transcript");
  await office.press("Record as finished");
  await office.press("Attest and freeze");
  await office.see(/1 of 2 .* unmet/);
  await office.fill("Why may they finish with something unmet?", "Interviewed on paper.");
  await office.press("Attest and freeze");
  await office.see("Attested by Cora Example");
  await office.inspect("nursing-transcript");

  await office.goTo("Reports");
  await office.press("Table for an accreditor");
  await office.see("Met by");
  expect(await office.page.getByRole("columnheader", { name: "Success" }).count()).toBe(0);
});
