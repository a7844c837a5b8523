import fc from "fast-check";

const SEED = 20270302;

/**
 * Checks a property on the same generated cases every time.
 * @param {...any} generatorsAndCheck fast-check generators, then a function that asserts on their values
 */
export function forAll(...generatorsAndCheck) {
  fc.assert(fc.property(...generatorsAndCheck), { seed: SEED });
}
