import { COUNTABLES, SITE_TYPES, STAFF_ROLES } from "@practicum-logbook/domain";

const listOf = (vocabulary) => Object.keys(vocabulary).join(", ");

/** What the site says about each import, an example of its cells, and the import that a new program needs next. */
export const IMPORTS = {
  skills: {
    title: "Skills",
    about:
      "The whole mandated list. A changed file becomes a new version, and skills that it leaves out are retired. The last two columns are optional: simulated is no, yes or only.",
    example: ["VA-01", "Peripheral IV cannulation", "Vascular access", "5", "no", "no"],
    next: "staff",
  },
  lists: {
    title: "Lists",
    about:
      "Optional: your own choices for a patient, a skill or a placement, one to a row. Pick is one or many. A list whose rows all have an ageBand replaces the app's own ages.",
    example: ["Age", "toddler", "Toddler", "patient", "one", "child"],
    next: "forms",
  },
  forms: {
    title: "Forms",
    about:
      "Optional: what a signer is asked, one question to a row. A form is on shift, skill or interview, and a question's kind is scale, yesno or text.",
    example: ["shift", "End of shift", "shift", "safe", "Safe throughout?", "yesno", "", "yes", "1"],
    next: "requirements",
  },
  requirements: {
    title: "Requirements",
    about: `Optional: what must be done besides the skills. Each counts one of: ${listOf(COUNTABLES)}. Only the first four columns are needed. Separate several values with semicolons.`,
    example: ["HOURS", "Ambulance hours", "hours", "360", "Field", "", "", "", "ambulance"],
    next: "staff",
  },
  staff: {
    title: "Staff",
    about: `Each new person is invited by e-mail. The role is one of: ${listOf(STAFF_ROLES)}.`,
    example: ["Pat Example", "pat@example.org", "preceptor"],
    next: "students",
  },
  students: {
    title: "Students",
    about: "Each new student is invited by e-mail. People are matched by their address.",
    example: ["Sam Example", "sam@example.org", "Autumn 2027"],
    next: "placements",
  },
  placements: {
    title: "Placements",
    about: `Import staff and students first. The site type is one of: ${listOf(SITE_TYPES)}. Separate several preceptors with spaces. The last two columns are optional.`,
    example: [
      "sam@example.org",
      "City Hospital",
      "hospital",
      "2027-03-01",
      "2027-06-30",
      "pat@example.org",
      "",
      "no",
    ],
  },
  credits: {
    title: "Credit",
    about:
      "Optional: work that a student did on paper or elsewhere. The code is a skill's or a requirement's. An amount of 0 removes the credit.",
    example: ["sam@example.org", "VA-01", "3", "Paper logbook, autumn 2026"],
  },
};
