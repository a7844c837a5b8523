import { filledIn } from "../records/content.js";

// One form writes several entries: a patient contact with an entry for each skill, or the skills of a lab.

/**
 * @typedef {object} Tick a skill that is ticked on a form
 * @property {string} id of the entry that it is, or will be
 * @property {string} skillId
 * @property {string | null} role `null` takes the form's
 * @property {number} attempts
 * @property {boolean} unsuccessful
 * @property {string[]} tags its own, besides the form's
 */

const TAKEN_FROM_CONTACT = ["occurredAt", "placementId", "patientAgeBand", "patientSex", "tags", "simulated"];
const NO_SKILL = { skillId: null, attempts: 1, unsuccessful: false };

/**
 * A skill just ticked: one successful attempt, in the form's role.
 * @param {string} id
 * @param {string} skillId
 * @returns {Tick}
 */
export const newTick = (id, skillId) => ({ ...NO_SKILL, id, skillId, role: null, tags: [] });

/**
 * An entry as a tick on the form of its patient.
 * @param {object} entry
 * @param {{ role: string | null, tags: string[] }} contact
 * @returns {Tick}
 */
export function tickOf({ id, skillId, role, attempts, unsuccessful, tags }, contact) {
  return {
    id,
    skillId,
    role: role === contact.role ? null : role,
    attempts,
    unsuccessful,
    tags: tags.filter((tag) => !contact.tags.includes(tag)),
  };
}

/**
 * A form's values with the entry's own skill as the first of its ticks, so that all are shown alike.
 * @param {object} values
 * @param {string} id for that tick. The form's own id keeps the skill on this entry, whatever its type.
 * @returns {object}
 */
export function withOwnSkillTicked(values, id) {
  const own = values.skillId ? [{ ...tickOf(values, values), id }] : [];
  return { ...values, ...(values.skillId && NO_SKILL), ticks: [...own, ...(values.ticks ?? [])] };
}

const ticked = (entry, { role, tags, ...tick }) => ({
  ...entry,
  ...tick,
  role: role ?? entry.role,
  tags: [...new Set([...entry.tags, ...tags])],
});

function ownTick({ id, type, skillId, ticks = [] }) {
  const standsIn = type === "skill_demonstration" && !skillId;
  return ticks.find((tick) => tick.id === id) ?? (standsIn ? ticks[0] : undefined);
}

/**
 * The entry that has a form's id.
 * @param {object} values
 * @returns {object}
 */
export function mainEntryOf(values) {
  const { ticks: _ticks, ...entry } = values;
  const own = ownTick(values);
  return own ? { ...ticked(entry, own), id: entry.id } : entry;
}

/**
 * The entries that a form's other ticks stand for. A patient's take its time, placement, age, sex, tags and
 * simulation. A lab's each take all that the form says.
 * @param {object} values
 * @param {object[]} [earlier] the patient's entries as they were opened, which keep what a tick does not say
 * @param {object} [contact] the patient as it is stored, if not as the form has it
 * @returns {object[]}
 */
export function skillEntriesOf(values, earlier = [], contact = values) {
  const { ticks = [], ...entry } = values;
  const own = ownTick(values);
  const others = ticks.filter((tick) => tick !== own);
  if (entry.type !== "patient_contact") {
    return others.map((tick) => ticked({ ...entry, correctsId: null }, tick));
  }
  const shared = {
    ...Object.fromEntries(TAKEN_FROM_CONTACT.map((name) => [name, contact[name]])),
    type: "skill_demonstration",
    contactId: contact.id,
    role: entry.role,
  };
  const before = (tick) => earlier.find(({ id }) => id === tick.id);
  return others.map((tick) => ticked(filledIn("entry", { ...before(tick), ...shared }), tick));
}
