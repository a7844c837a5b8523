import { ENTRY_TYPES } from "@practicum-logbook/domain";

/** The types' names where room is short. */
export const SHORT_TYPES = { ...ENTRY_TYPES, skill_demonstration: "Skill" };

export const TYPE_ICONS = {
  skill_demonstration: "medkit-outline",
  patient_contact: "people-outline",
  journal: "journal-outline",
  evaluation: "clipboard-outline",
};
