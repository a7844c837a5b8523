// A server copy's `editedOn` holds, by device id, when each of the student's phones last edited the record.
// After a restore, it tells a copy that went on from another from one that is only later.

/** @typedef {{ editedOn?: Record<string, string> } | null | undefined} Edited */

/**
 * A copy's `editedOn` after one more edit. A phone's time never falls, even if the server's clock steps back.
 * @param {Edited} copy
 * @param {string} deviceId
 * @param {string} at in UTC
 * @returns {Record<string, string>}
 */
export function withEditOn({ editedOn = {} }, deviceId, at) {
  return { ...editedOn, [deviceId]: editedOn[deviceId] > at ? editedOn[deviceId] : at };
}

/**
 * The phones that made edits which one copy holds and another missed.
 * @param {Edited} copy the one that may have missed some
 * @param {Edited} other
 * @returns {string[]} their device ids
 */
export function missedEdits(copy, other) {
  const known = new Map(Object.entries(copy?.editedOn ?? {}));
  return Object.entries(other?.editedOn ?? {})
    .filter(([deviceId, at]) => at > (known.get(deviceId) ?? ""))
    .map(([deviceId]) => deviceId);
}

/**
 * Tells whether a copy went on from a version of its record: its history has the step that the version ends in.
 * Editing a draft adds no step, so this can't tell which of two drafts is the later.
 * @param {{ history: { status: string, at: string }[] }} copy
 * @param {{ history: { status: string, at: string }[] }} version
 * @returns {boolean}
 */
export function wentOnFrom(copy, version) {
  const last = version.history.at(-1);
  return copy.history.some(({ status, at }) => status === last.status && at === last.at);
}

/**
 * A version without the steps that sign-offs added to its history.
 * @param {{ history: { signOffId?: string }[] }} version
 * @returns {{ history: object[] }}
 */
export const asWritten = ({ history }) => ({ history: history.filter(({ signOffId }) => !signOffId) });
