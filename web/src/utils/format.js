import {
  formatDate,
  formatWhen,
  groupBy,
  nameKey,
  readerStamp,
  writtenDate,
} from "@practicum-logbook/domain";

/**
 * Names a time, whether a phone or the server wrote it: "Today, 09:40".
 * @param {string} stamp
 * @returns {string}
 */
export function when(stamp) {
  return formatWhen(readerStamp(stamp), Date.now());
}

/**
 * Names the day of a time in full, for what is printed: "2 March 2027".
 * @param {string} stamp
 * @returns {string}
 */
export function day(stamp) {
  return formatDate(writtenDate(readerStamp(stamp)));
}

/**
 * Turns a list of things with an `id` and a `name` into a select's options. People who share a name are told
 * apart by their address.
 * @param {{ id: string, name: string, email?: string }[]} things
 * @returns {Record<string, string>}
 */
export function optionsOf(things) {
  const namesakes = groupBy(things, ({ name }) => nameKey(name));
  const wordsFor = ({ name, email }) =>
    email && namesakes.get(nameKey(name)).length > 1 ? `${name} (${email})` : name;
  return Object.fromEntries(things.map((thing) => [thing.id, wordsFor(thing)]));
}
