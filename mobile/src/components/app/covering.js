// A phone keeps a covered screen laid out and out of reach by itself. See the web twin.

export const PRESENTATION = "card";

/** A navigator's `screenLayout`. */
export const hideWhenCovered = undefined;
