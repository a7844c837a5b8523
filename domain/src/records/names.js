import { nameKey } from "../utils/text.js";

// A record holds ids and codes. These are the names that are shown in their place.

/**
 * Tells whether two of a program's codes are one, by the rule that its imports go by.
 * @param {string} one
 * @param {string} other
 * @returns {boolean}
 */
export const sameCode = (one, other) => nameKey(one) === nameKey(other);

// A report names the tags of every record, and nearly all are spelled as their list spells them.
const choiceOf = (lists, tag) =>
  lists.find(({ code }) => code === tag) ?? lists.find(({ code }) => sameCode(code, tag)) ?? { label: tag };

/**
 * The title of the interview that an entry asks for.
 * @param {{ formCode: string | null }} entry
 * @param {{ form: string, title: string }[]} forms all the program's
 * @returns {string | null}
 */
export const formTitleOf = ({ formCode }, forms) =>
  formCode && (forms.find(({ form }) => sameCode(form, formCode))?.title ?? formCode);

/**
 * The names that a record's displays need, to be put beside its fields. An unknown code is its own name.
 * @param {object} record with its `recordType`
 * @param {object} known
 * @param {{ siteName: string } | null} [known.placement] the record's
 * @param {{ code: string, title: string, retired?: boolean } | null} [known.skill] the record's
 * @param {{ code: string, label: string, ageBand?: string | null }[]} [known.lists] all the program's
 * @param {{ form: string, title: string, question: string }[]} [known.forms] all the program's
 * @returns {object} `siteName`; for an entry `skillCode`, `skillTitle` and `skillRetired`; and where they apply
 *   `tagLabels`, `ageLabel` (the tag that stands for its age band), `formTitle` and the `questions` that its sign-offs answer
 */
export function namesOf(record, { placement, skill, lists = [], forms = [] }) {
  const { recordType, tags, formCode, signOffs = [] } = record;
  const names = { siteName: placement?.siteName ?? null };
  if (recordType === "entry") {
    names.skillCode = skill?.code ?? null;
    names.skillTitle = skill?.title ?? null;
    names.skillRetired = Boolean(skill?.retired);
  }
  if (tags?.length > 0) {
    const choices = tags.map((tag) => choiceOf(lists, tag));
    names.tagLabels = choices.map(({ label }) => label);
    const age = choices.find(({ ageBand }) => ageBand && ageBand === record.patientAgeBand);
    if (age) names.ageLabel = age.label;
  }
  if (formCode) names.formTitle = formTitleOf(record, forms);
  const answered = signOffs.flatMap(({ answers }) => Object.keys(answers ?? {}));
  if (answered.length > 0) {
    names.questions = forms.filter(({ question }) => answered.some((code) => sameCode(code, question)));
  }
  return names;
}
