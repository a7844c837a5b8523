import { replaceSkills } from "@/db/program/skills";
import {
  fill,
  launchSignedIn,
  newProgram,
  openLogbook,
  see,
  seeNo,
  tap,
} from "../../../testing/screens/index.js";

test("a skill is found by its code, and opens its count and entries", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [first, skill] = [student.skills[0], student.skills.at(-1)];
  await (await program.as(program.preceptor)).signOff(await student.saveEntries([{ skillId: skill.id }]));
  await launchSignedIn(program, "/student/skills");
  await see(first.title);

  await fill("Search skills", skill.code.toLowerCase());
  await seeNo(first.title);
  await tap(new RegExp(skill.code));

  await see("Log this skill");
  await see(`1/${skill.requiredCount}`);
  await see("Verified");
});

test("a retired skill is listed only if the student has logged it", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [logged, neverLogged, current] = student.skills;
  await student.saveEntries([{ skillId: logged.id, status: "draft" }]);
  await launchSignedIn(program, "/student/skills");
  await see(neverLogged.title);

  await openLogbook().db.transaction((tx) => replaceSkills(tx, [current]));

  await seeNo(neverLogged.title);
  await see(logged.title);
  await see(current.title);
});
