import { foldText, formatWhen, readerStamp, searchWords } from "@practicum-logbook/domain";

/**
 * Names a time, whether a phone or the server wrote it: "Today, 09:40".
 * @param {string} stamp
 * @returns {string}
 */
export function when(stamp) {
  return formatWhen(readerStamp(stamp), Date.now());
}

/**
 * Turns a list of things with an `id` and a `name` into a select's options.
 * @param {{ id: string, name: string }[]} things
 * @returns {Record<string, string>}
 */
export function optionsOf(things) {
  return Object.fromEntries(things.map(({ id, name }) => [id, name]));
}

/**
 * Keeps the people whose name, address or cohort hold every word of a search.
 * @template {{ name: string, email: string, cohortName?: string | null }} Person
 * @param {Person[]} people
 * @param {string} query
 * @returns {Person[]}
 */
export function searchPeople(people, query) {
  const words = searchWords(query);
  return people.filter(({ name, email, cohortName }) => {
    const text = foldText(`${name} ${email} ${cohortName ?? ""}`);
    return words.every((word) => text.includes(word));
  });
}
