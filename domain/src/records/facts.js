import { isSet } from "./content.js";
import { forEachKind, KINDS } from "../kinds/index.js";
import { formatDate, formatDay, formatWhen, readerStamp, writtenTime } from "../utils/time.js";

// What every display of a record shows. A display lays these out, and so can't forget a field.

/**
 * @typedef {object} Fact
 * @property {string} name that of its field, or of the fields that it says together
 * @property {string} label
 * @property {string} words to stand beside the label
 * @property {string} phrase to stand among others, with no label
 * @property {"line" | "prose" | "photos"} shape
 * @property {unknown} value
 */

/**
 * Writes a stamp in full, as a record that is read years later needs it.
 * @param {string} stamp
 * @returns {string}
 */
export const fullStamp = (stamp) => `${formatDate(stamp)}, ${writtenTime(stamp)}`;

const wordingAt = (now) =>
  now
    ? { day: (stamp) => formatDay(stamp, now), when: (stamp) => formatWhen(stamp, now) }
    : { day: formatDate, when: fullStamp };

function factOf(name, { label, words: say = String, phrase, shape = "line" }, value, record, wording) {
  const words = say(value, record, wording);
  return { name, label, words, phrase: phrase?.(words, record) ?? `${label}: ${words}`, shape, value };
}

// Fields that are said together stand where the first of them would.
const SHOWN = forEachKind(({ fields, together }) =>
  Object.entries(fields).flatMap(([name, field]) => {
    const joint = Object.entries(together).filter(([, fact]) => fact.fields.includes(name));
    if (joint.length === 0) return [[name, { ...field, fields: [name] }]];
    return joint.filter(([, fact]) => fact.fields[0] === name);
  }),
);

// The latest is enough to tell a reader that these are not all the words that were written.
function redactionFacts({ redactions }, wording) {
  const words = ({ byName, at }) => `${byName}, ${wording.when(readerStamp(at))}`;
  const field = { label: "Redacted", words, phrase: (said) => `Redacted by ${said}` };
  return (redactions ?? []).slice(-1).map((latest) => factOf("redactions", field, latest));
}

/**
 * All that a record says, in words, and whether it was redacted.
 * @param {object} record with its `recordType`, and what `namesOf` gives
 * @param {Date | number} [now] days are then named from it, such as "Today"; without it they are written in full
 * @returns {Fact[]} none for what is unset
 */
export function factsOf(record, now) {
  const { fields } = KINDS[record.recordType];
  const wording = wordingAt(now);
  return SHOWN[record.recordType]
    .filter(([, fact]) => fact.fields.some((name) => isSet(fields[name], record[name])))
    .map(([name, fact]) => factOf(name, fact, record[fact.fields[0]], record, wording))
    .concat(redactionFacts(record, wording));
}

/**
 * One field in words, for a display that compares fields or has a column for each.
 * @param {object} record as for `factsOf`
 * @param {string} name
 * @param {Date | number} [now]
 * @returns {Fact | null} `null` if it is unset
 */
export function fieldFact(record, name, now) {
  const field = KINDS[record.recordType].fields[name];
  return isSet(field, record[name]) ? factOf(name, field, record[name], record, wordingAt(now)) : null;
}

/**
 * One field as a spreadsheet wants it: a number as a number, a link as its id, and anything else in words.
 * @param {object} record as for `factsOf`
 * @param {string} name
 * @returns {string | number | null}
 */
export function fieldCell(record, name) {
  const field = KINDS[record.recordType].fields[name];
  const value = record[name] ?? field.unset;
  if (value === null || typeof value === "number" || field.isLink) return value;
  return (field.words ?? String)(value, record, wordingAt()) || null;
}

/**
 * The facts that fit on a line, joined: "Performed · 2 attempts · Today, 09:40".
 * @param {Fact[]} facts
 * @returns {string}
 */
export function factLine(facts) {
  return facts
    .filter(({ shape }) => shape === "line")
    .map(({ phrase }) => phrase)
    .join(" · ");
}
