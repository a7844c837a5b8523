import { DAY, toStamp, writtenDate } from "@practicum-logbook/domain";
import { signIn } from "../../backend/testing/client.js";
import { importSheets } from "../../backend/testing/curriculum.js";
import { signedInStudent } from "./world.js";

const dateIn = (days) => writtenDate(toStamp(Date.now() + days * DAY));

/**
 * The lines of a placements sheet, for one student over the last two years.
 * @param {{ email: string }} student
 * @param {{ siteName: string, siteType: string, tags?: string[], simulated?: boolean }[]} sites
 * @returns {string[]}
 */
export function placementLines({ email }, sites) {
  const dates = [dateIn(-730), dateIn(30)];
  return [
    "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails,tags,simulated",
    ...sites.map(({ siteName, siteType, tags = [], simulated }) =>
      [email, siteName, siteType, ...dates, "", tags.join(";"), simulated ? "yes" : "no"].join(),
    ),
  ];
}

/**
 * A world whose program has imported some sheets, which its phone has yet to pull.
 * @param {(student: object) => Record<string, string[]>} sheetsFor
 * @returns {Promise<object>} with the `coordinator` and the `student` signed in to the API
 */
export async function studentUnder(sheetsFor) {
  const world = await signedInStudent();
  const [person] = world.program.students;
  const coordinator = await signIn(world.server, world.program.coordinator.email);
  await importSheets(coordinator, sheetsFor(person));
  return { ...world, coordinator, student: await signIn(world.server, person.email) };
}

/**
 * A page's text, with one space wherever there was a tag.
 * @param {string} html
 * @returns {string}
 */
export const wordsIn = (html) => html.replace(/<[^>]+>/g, " ").replace(/\s+/g, " ");
