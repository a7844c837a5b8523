import { replaceSkills } from "@/db/program/skills";
import {
  launchSignedIn,
  newProgram,
  openLogbook,
  see,
  seeNo,
  syncNow,
  tap,
  visit,
} from "../../../testing/screens/index.js";

async function programWith(sheets) {
  const program = await newProgram();
  const coordinator = await program.as(program.coordinator);
  for (const [kind, lines] of Object.entries(sheets(program.student))) {
    await coordinator.ask(`POST /staff/imports/${kind}`, lines.join("\n"));
  }
  return { program, coordinator, student: await program.as(program.student) };
}

const radiography = () => ({
  skills: [
    "code,title,category,requiredCount,elective",
    "CH,Chest,Mandatory,2,no",
    "SK,Skull,Elective,1,yes",
  ],
  requirements: ["code,title,counts,minimum,categories", "E/1?,Elective procedures,skills,1,Elective"],
});

test("a requirement shows what waits and its credit, and opens to its sentence and records", async () => {
  const { program, coordinator, student } = await programWith(({ email }) => ({
    requirements: ["code,title,group,counts,minimum", "H,Practice hours,Practice,hours,2300"],
    credits: ["studentEmail,code,amount,reason", `${email},H,100,Paper logbook`],
  }));
  const [verified] = await student.saveShifts([{}, {}]);
  await coordinator.signOff([verified]);
  await launchSignedIn(program, "/student/skills");
  await see("0 of 37 requirements met");

  await tap("Requirements");
  await see("Look out for");
  await see("8 h awaiting sign-off · 100 h as credit");
  await tap(/108\/2,300 h/);

  await see("Required: 2,300 hours, live only.");
  await see("Your program gave you 100 h as credit: Paper logbook");
  await see("Submitted");
  await tap(/Verified/);
  await see("Counts towards");
});

test("electives and success rates show on Skills, and a count of skills opens to those skills", async () => {
  const { program, coordinator, student } = await programWith(radiography);
  const chest = student.skills.find(({ code }) => code === "CH");
  await coordinator.signOff(await student.saveEntries([{ skillId: chest.id, attempts: 2 }]));
  await launchSignedIn(program, "/student/skills");
  await see("CH · 50% success");
  await see("elective");

  await tap("Requirements");
  await seeNo("Chest");
  await tap(/0\/1/);

  await see("Required: 1 complete skill, in the category Elective.");
  await see("Skull");
});

test("an entry that counts for nothing says why", async () => {
  const { program, coordinator, student } = await programWith(() => ({}));
  const [entry] = await student.saveEntries([{ simulated: true }]);
  await coordinator.signOff([entry]);
  await launchSignedIn(program, "/student/skills");
  await see("0 of 36 skills complete");
  await seeNo("Requirements");

  await visit(`/student/entry/${entry.id}`);

  await see("It was simulated, and only live work counts for this.");
});

test("a finished student is told that their counts are frozen", async () => {
  const { program, coordinator, student } = await programWith(radiography);
  await launchSignedIn(program, "/student/skills");
  await see("0 of 2 requirements met");

  await coordinator.ask(`POST /staff/students/${student.user.id}/completion`, { reason: "Moved away." });
  await syncNow();

  await see("Finished · 0 of 2 requirements met");
  await see(/^Finished on .+, as attested by Demo Coordinator 1\./);
});

test("a finished student is warned of overruled work wherever the attested counts are", async () => {
  const { program, coordinator, student } = await programWith(radiography);
  const chest = student.skills.find(({ code }) => code === "CH");
  const [entry] = await student.saveEntries([{ skillId: chest.id }]);
  await (await program.as(program.preceptor)).signOff([entry]);
  await coordinator.ask(`POST /staff/students/${student.user.id}/completion`, { reason: "Moved away." });
  const overruling = { recordType: "entry", recordId: entry.id, revision: 2, comment: "Logged twice." };
  await coordinator.ask("POST /staff/overrulings", overruling);
  const warning = /1 verified record has been overruled or disowned/;

  await launchSignedIn(program, "/student/skills");
  await see(warning);
  await tap(/Chest/);

  await see("You have finished, so this count no longer changes.");
  expect(await see(warning)).toBeOnTheScreen();
});

test("a program with no skills shows its requirements alone, and offers no skills", async () => {
  const { program } = await programWith(radiography);
  await launchSignedIn(program, "/student/skills");
  await see("Chest");

  await openLogbook().db.transaction((tx) => replaceSkills(tx, []));

  await see("Elective procedures");
  await seeNo("Requirements");
  await see("Progress");
  await tap("Log");
  await tap(/^Type/);
  await see("All types");
  await seeNo("Skill");
});

test("a program of hours and interviews begins with an interview, and lists its requirements once", async () => {
  const { program } = await programWith(() => ({
    forms: ["form,title,on,question,label,kind", "final,Final interview,interview,passed,Passed?,yesno"],
    requirements: [
      "code,title,counts,minimum",
      "H,Practice hours,hours,40",
      "P,Placements passed,placements,2",
    ],
  }));
  await launchSignedIn(program, "/student/skills");
  await see("Requirements");
  await openLogbook().db.transaction((tx) => replaceSkills(tx, []));

  await see("Placements passed");
  await seeNo("Look out for");
  await tap("Log");
  await see(/Your hours go in Attendance/);
  await tap("New entry");
  await see("Final interview");
});
