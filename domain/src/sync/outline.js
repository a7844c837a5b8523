import { fieldFact } from "../records/facts.js";
import { KINDS } from "../kinds/index.js";

// An outline tells what has changed in a record. It holds none of its text or photos, which a redaction must
// be able to remove from a phone.

const compared = (recordType) => Object.entries(KINDS[recordType].fields).filter(([, { isLink }]) => !isLink);

// FNV-1a: it need only tell an edit from none, and is too short to give the text back.
function fingerprint(value) {
  let hash = 0x811c9dc5;
  for (const character of JSON.stringify(value))
    hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return hash;
}

/**
 * A record's fields, with only a fingerprint for each text and for its photos.
 * @param {object} record with its `recordType`
 * @returns {object}
 */
export function outlineOf(record) {
  return Object.fromEntries(
    compared(record.recordType).map(([name, { shape, unset }]) => {
      const value = record[name] ?? unset;
      return [name, shape ? fingerprint(value) : value];
    }),
  );
}

/**
 * What has changed in a record since an outline was made of it: "Role (was Performed)", "Narrative".
 * @param {object} then the outline, with its `recordType` and what `namesOf` gives for it
 * @param {object} record
 * @returns {string[]}
 */
export function changesSince(then, record) {
  const now = outlineOf(record);
  return compared(record.recordType)
    .filter(([name]) => JSON.stringify(then[name]) !== JSON.stringify(now[name]))
    .map(([name, { label, shape, unset }]) => {
      if (shape) return label;
      const unsetWords = typeof unset === "number" ? unset : "not set";
      return `${label} (was ${fieldFact(then, name)?.words ?? unsetWords})`;
    });
}
