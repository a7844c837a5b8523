import { describePatient } from "./entry.js";
import { factsOf } from "../records/facts.js";
import { groupBy } from "../utils/groupBy.js";
import { countOf } from "../utils/text.js";
import { ENTRY_TYPES, inWords, STATUSES } from "../vocabulary.js";

// A patient is a contact and the entries whose `contactId` names it. Every display shows them as one.

/**
 * @typedef {object} PatientGroup
 * @property {string} id the contact's, or that of a record which stands alone
 * @property {object | null} contact `null` for a record that belongs to no patient
 * @property {object[]} records the contact first, if it was among those grouped
 */

/**
 * Tells whether a record is a patient contact.
 * @param {{ type?: string }} record
 * @returns {boolean}
 */
export const isContact = ({ type }) => type === "patient_contact";

/**
 * Groups records by patient, in the order that each group first appears. A link is ignored unless it names a
 * contact of the same student's, and a contact is never part of another.
 * @param {object[]} records entries and shifts
 * @param {object[]} [others] contacts that are not to be listed, but whose skills may be
 * @returns {PatientGroup[]}
 */
export function groupByPatient(records, others = []) {
  const contacts = new Map([...others, ...records].filter(isContact).map((contact) => [contact.id, contact]));
  const groupIdOf = (record) => {
    const contact = !isContact(record) && contacts.get(record.contactId);
    return contact && contact.studentId === record.studentId ? contact.id : record.id;
  };
  return [...groupBy(records, groupIdOf)].map(([id, members]) => ({
    id,
    contact: contacts.get(id) ?? null,
    records: [...members.filter(isContact), ...members.filter((member) => !isContact(member))],
  }));
}

/**
 * What a patient is called: "Geriatric, female", or "65 and over, female" where a program has no ages of its own.
 * @param {object} contact with what `namesOf` gives
 * @returns {string}
 */
export const patientTitle = (contact) =>
  describePatient(contact, contact.ageLabel) || ENTRY_TYPES.patient_contact;

/**
 * What else is known of a patient: "Cardiac, Respiratory · Simulated". Empty if there is nothing.
 * @param {object} contact with what `namesOf` gives
 * @returns {string}
 */
export function patientDetails({ tagLabels = [], ageLabel, simulated }) {
  const tags = tagLabels.filter((label) => label !== ageLabel).join(", ");
  return [tags, simulated && "Simulated"].filter(Boolean).join(" · ");
}

const isSaidByTheCard = ({ name, value }) =>
  name === "type" ? value === "skill_demonstration" : ["contactId", "skillId"].includes(name);

const TAKEN_FROM_THE_PATIENT = ["occurredAt", "placementId", "patient", "tags", "simulated"];

/**
 * What a skill's line says under its patient: its own facts, and each one in which it differs from the patient.
 * Nobody then signs something that the card's heading hid.
 * @param {object} entry as for `factsOf`
 * @param {object} contact likewise
 * @param {Date | number} [now]
 * @returns {import("../records/facts.js").Fact[]}
 */
export function factsUnderPatient(entry, contact, now) {
  const facts = factsOf(entry, now).filter((fact) => !isSaidByTheCard(fact));
  const heading = factsOf(contact, now).filter(({ name }) => TAKEN_FROM_THE_PATIENT.includes(name));
  const isInHeading = (fact) => heading.some(({ name, words }) => name === fact.name && words === fact.words);
  const lacking = heading
    .filter(({ name }) => !facts.some((fact) => fact.name === name))
    .map((fact) => {
      const words = fact.value === true ? "No" : "None";
      return { ...fact, value: null, words, phrase: `${fact.label}: ${words}` };
    });
  return [...facts.filter((fact) => !isInHeading(fact)), ...lacking];
}

// Furthest on first. The last one present is what the student has to see to.
const STATUS_ORDER = ["verified", "signed_pending", "submitted", "draft", "rejected"];

/**
 * The status of a patient's entries taken together: "Verified", or "3 verified, 1 rejected".
 * @param {{ status: string }[]} entries at least one
 * @returns {{ status: string, words: string, isMixed: boolean }} `status` is the one that most needs attention
 */
export function patientStatus(entries) {
  const groups = [...groupBy(entries, ({ status }) => status)].sort(
    ([one], [other]) => STATUS_ORDER.indexOf(one) - STATUS_ORDER.indexOf(other),
  );
  const [status] = groups.at(-1);
  if (groups.length === 1) return { status, words: inWords(STATUSES, status), isMixed: false };
  const counts = groups.map(([each, { length }]) =>
    each === "draft"
      ? countOf(length, "draft")
      : `${length} ${inWords({ ...STATUSES, signed_pending: "Signed" }, each).toLowerCase()}`,
  );
  return { status, words: counts.join(", "), isMixed: true };
}
