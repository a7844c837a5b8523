// Each map goes from the value in a sheet, and on the wire, to the words that people see.

/** Which work counts towards a skill or a requirement. */
export const SIMULATION_RULES = { no: "live", yes: "live or simulated", only: "simulated" };

export const LIST_TARGETS = { patient: "Patient", skill: "Skill", placement: "Placement" };

export const LIST_PICKS = { one: "One", many: "Any number" };

export const FORM_OCCASIONS = { shift: "Each shift", skill: "Each skill", interview: "An interview" };

export const QUESTION_KINDS = { scale: "Scale", yesno: "Yes or no", text: "Text" };

export const STUDENT_STATES = { current: "Current", finished: "Finished", withdrawn: "Withdrawn" };

/** The sheets that make one version of a curriculum, and the column that identifies a row of each. */
export const CURRICULUM_KEYS = { skills: "code", lists: "code", forms: "question", requirements: "code" };

const SETTING = ["siteTypes", "tags", "simulated"];

/**
 * What a requirement can count: the words for it, the filters that it takes, the kind of record that it is
 * about, and the roles that count unless it names some (`undefined` is no role).
 */
export const COUNTABLES = {
  entries: {
    nouns: ["successful skill entry", "successful skill entries"],
    filters: ["skills", "categories", "ageBands", "roles", "answer", ...SETTING],
    roles: ["performed"],
  },
  patients: {
    nouns: ["patient", "patients"],
    filters: ["ageBands", "roles", ...SETTING],
    kind: "patient_contact",
    roles: ["assisted", "performed", undefined],
  },
  skills: { nouns: ["complete skill", "complete skills"], filters: ["skills", "categories"] },
  hours: { nouns: ["hour", "hours"], filters: SETTING, kind: "shift" },
  journals: { nouns: ["journal", "journals"], filters: SETTING, kind: "journal" },
  evaluations: {
    nouns: ["evaluation", "evaluations"],
    filters: ["forms", "answer", ...SETTING],
    kind: "evaluation",
  },
  placements: {
    nouns: ["placement with an evaluation", "placements with an evaluation each"],
    filters: ["forms", "answer", ...SETTING],
    kind: "evaluation",
  },
};
