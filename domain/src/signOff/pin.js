export const PIN_LENGTH = 6;

const RUNS = ["01234567890", "09876543210"];
const KEYPAD_FAVOURITES = ["123321", "654456", "147258", "258369", "159753", "159357", "789456", "102030"];

/**
 * Says why a typed PIN can't be one, if it can't.
 * @param {string} pin
 * @returns {string | null}
 */
export function pinProblem(pin) {
  return /^\d{6}$/.test(pin) ? null : `Enter all ${PIN_LENGTH} digits of your PIN.`;
}

/**
 * Says why a PIN may not be chosen: it is malformed, or among the first that anyone would guess.
 * @param {string} pin
 * @returns {string | null}
 */
export function newPinProblem(pin) {
  if (pinProblem(pin)) return `A PIN is exactly ${PIN_LENGTH} digits.`;
  const repeats = /^(\d{1,3})\1+$|^(\d)\2(\d)\3(\d)\4$|^(\d)\5\5(\d)\6\6$/.test(pin);
  const obvious = repeats || RUNS.some((run) => run.includes(pin)) || KEYPAD_FAVOURITES.includes(pin);
  return obvious ? "That PIN is too easy to guess. Avoid runs and repeats such as 123456 or 121212." : null;
}
