import { fill, launchSignedIn, newProgram, see, seeNo, tap } from "../../../testing/screens/index.js";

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
