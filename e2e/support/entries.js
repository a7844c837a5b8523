import { toStamp, writtenDate, writtenTime } from "@practicum-logbook/domain";
import { expect } from "vitest";

/** The skill that `startDemonstration` picks, and that a seeded entry has. */
export const SKILL = "Oxygen therapy";

/** Another skill on the demo list. */
export const OTHER_SKILL = "IV cannulation";

/** The name of a row of the Log, whatever its status. */
export const row = (title) => new RegExp(`^${title} .*(Draft|Submitted|Verified|Rejected)`);

/** Opens a new entry, and fills in enough to submit it. */
export async function startDemonstration(phone) {
  await phone.tap("New entry");
  await phone.tap(/^Skill: /);
  await phone.fill("Search skills", "OXYGEN");
  await phone.tap(new RegExp(`^${SKILL}`));
  await phone.tap("Performed");
}

/** Sets the open form's date and time. */
export async function chooseTime(phone, moment) {
  await phone.tap(/^When: /);
  await phone.fill("Date", writtenDate(toStamp(moment)));
  await phone.fill("Time", writtenTime(toStamp(moment)));
  await phone.tap("Done");
}

/** Waits until the server holds `count` of the student's entries, and gives them. */
export async function onServer(program, count) {
  const student = await program.as(program.student);
  await expect.poll(async () => (await student.pull()).entries.length).toBe(count);
  return (await student.pull()).entries;
}
