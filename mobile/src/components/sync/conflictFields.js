import { AGE_BANDS, ENTRY_ROLES, ENTRY_TYPES, SEXES, formatWhen } from "@practicum-logbook/domain";
import { diffWordsWithSpace } from "diff";

const when = (stamp) => stamp && formatWhen(stamp, Date.now());

/** How each field of an entry or shift is named and read. A `wide` one stands under its label, and its words are compared. */
export const CONFLICT_FIELDS = {
  placementId: { label: "Placement", read: ({ placement }) => placement?.siteName },
  type: { label: "Type", read: ({ type }) => ENTRY_TYPES[type] },
  skillId: { label: "Skill", read: ({ skill }) => skill?.title },
  occurredAt: { label: "When", read: ({ occurredAt }) => when(occurredAt) },
  role: { label: "Role", read: ({ role }) => ENTRY_ROLES[role] },
  patientAgeBand: { label: "Patient's age", read: ({ patientAgeBand }) => AGE_BANDS[patientAgeBand] },
  patientSex: { label: "Patient's sex", read: ({ patientSex }) => SEXES[patientSex] },
  narrative: { label: "Narrative", read: ({ narrative }) => narrative, wide: true },
  photoIds: { label: "Photos", read: ({ photoIds }) => photoIds.length > 0, wide: true },
  start: { label: "Start", read: ({ start }) => when(start) },
  end: { label: "End", read: ({ end }) => when(end) },
  absenceReason: { label: "Absence reason", read: ({ absenceReason }) => absenceReason, wide: true },
};

// The comparison is quadratic in the number of changes. Past this many, the texts have little in common anyway.
const MOST_CHANGES = 400;

/**
 * Splits a text into the runs that another text shares, and those that it lacks.
 * @param {string} text
 * @param {string} other
 * @returns {{ value: string, marked: boolean }[]} joined, they are `text`
 */
export function markWords(text, other) {
  const changes = diffWordsWithSpace(other, text, { maxEditLength: MOST_CHANGES });
  if (!changes) return [{ value: text, marked: true }];
  return changes.filter(({ removed }) => !removed).map(({ value, added }) => ({ value, marked: added }));
}
