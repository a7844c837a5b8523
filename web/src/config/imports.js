import { SITE_TYPES, STAFF_ROLES } from "@practicum-logbook/domain";

const listOf = (vocabulary) => Object.keys(vocabulary).join(", ");

/** What the site says about each import, and an example of its cells. */
export const IMPORTS = {
  skills: {
    title: "Skills",
    about:
      "The whole mandated list. A changed file becomes a new version, and skills that it leaves out are retired.",
    example: ["VA-01", "Peripheral IV cannulation", "Vascular access", "5"],
  },
  staff: {
    title: "Staff",
    about: `Each new person is invited by e-mail. The role is one of: ${listOf(STAFF_ROLES)}.`,
    example: ["Pat Example", "pat@example.org", "preceptor"],
  },
  students: {
    title: "Students",
    about: "Each new student is invited by e-mail. People are matched by their address.",
    example: ["Sam Example", "sam@example.org", "Autumn 2027"],
  },
  placements: {
    title: "Placements",
    about: `Import staff and students first. The site type is one of: ${listOf(SITE_TYPES)}. Separate several preceptors with spaces.`,
    example: ["sam@example.org", "City Hospital", "hospital", "2027-03-01", "2027-06-30", "pat@example.org"],
  },
};
