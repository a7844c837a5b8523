import { entryTitle, groupBy, isContact, patientTitle, shiftTitle } from "@practicum-logbook/domain";

/**
 * What a record is called in a list.
 * @param {object} record a server copy, with its `skillTitle`
 * @returns {string}
 */
export function recordTitle(record) {
  if (record.recordType === "shift") return shiftTitle(record);
  return isContact(record) ? patientTitle(record) : entryTitle(record, record.skillTitle);
}

const loggedAt = ({ history }) => Date.parse(history[0].at);

/**
 * Moves an entry's copies up beside it, the latest first, since that is the one that "Approve all" should count.
 * @param {object[]} records waiting ones, with their `copies`
 * @returns {object[]}
 */
export function copiesTogether(records) {
  const groups = groupBy(records, ({ id, copies = [] }) => [id, ...copies.map((copy) => copy.id)].sort()[0]);
  return [...groups.values()].flatMap((group) => group.reverse().sort((a, b) => loggedAt(b) - loggedAt(a)));
}

/**
 * The entries that complete the patients on some pages, each once.
 * @param {{ restOfPatients: object[] }[]} pages
 * @param {object[]} listed the pages' own records
 * @returns {object[]}
 */
export function restOfPatients(pages, listed) {
  const rest = new Map(pages.flatMap((page) => page.restOfPatients).map((record) => [record.id, record]));
  for (const { id } of listed) rest.delete(id);
  return [...rest.values()];
}
