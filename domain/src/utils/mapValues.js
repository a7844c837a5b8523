/**
 * An object with the same keys and other values.
 * @template Value, Mapped
 * @param {Record<string, Value>} object
 * @param {(value: Value, key: string) => Mapped} map
 * @returns {Record<string, Mapped>}
 */
export function mapValues(object, map) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));
}
