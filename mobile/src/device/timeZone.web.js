/** A browser follows its computer's zone by itself. */
export function followTimeZone() {}
