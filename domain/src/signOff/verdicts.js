import { decisionInWords } from "../records/timeline.js";

/**
 * @typedef {object} Judged an entry or shift, with what has been said of it
 * @property {object[]} signOffs
 * @property {object[]} unconfirmed those that never counted, as after a wrong PIN; see `stillUnconfirmed`
 * @property {Judged} [original] what it is a corrected copy of
 * @property {string | null} [verifiedCopyId] another copy of it that counts already
 */

const isRejection = ({ decision, disownedAt }) => decision === "reject" && !disownedAt;

/**
 * Of one record's verdicts, those that never counted and that their signer has not replaced. Anyone who holds
 * the phone can enter an approval, so one that never counted does not replace a rejection.
 * @template {{ preceptorId?: string, signerEmail?: string, decision: string }} Verdict
 * @param {Verdict[]} verdicts oldest first, without any that were disowned
 * @param {(verdict: Verdict) => boolean} counted
 * @returns {Verdict[]} oldest first
 */
export function stillUnconfirmed(verdicts, counted) {
  const standing = new Map();
  for (const verdict of verdicts) {
    const keyOf = (decision) => `${verdict.preceptorId ?? verdict.signerEmail} ${decision}`;
    standing.delete(keyOf("approve"));
    if (counted(verdict) || verdict.decision === "reject") standing.delete(keyOf("reject"));
    if (!counted(verdict)) standing.set(keyOf(verdict.decision), verdict);
  }
  return [...standing.values()];
}

/**
 * What the next signer of a record must be shown: its original's rejections, its own latest one, and every
 * unconfirmed verdict.
 * @param {Judged} record
 * @returns {object[]} the verdicts, each with a `title`
 */
export function earlierVerdicts({ signOffs, unconfirmed, original }) {
  const titled = (mark) => (verdict) => ({
    ...verdict,
    title: `${decisionInWords(verdict)} by ${verdict.preceptorName}${mark}`,
  });
  const rejections = signOffs.filter(isRejection);
  const inherited = original ? earlierVerdicts(original).filter(isRejection) : [];
  return [
    ...inherited,
    ...rejections.slice(-1).map(titled("")),
    ...unconfirmed.map(titled(" (unconfirmed)")),
  ];
}

/**
 * Tells whether anyone has rejected a record, even if that was never confirmed.
 * @param {Judged} record
 * @returns {boolean}
 */
export const wasRejected = (record) => earlierVerdicts(record).some(isRejection);

/**
 * What a signer's form starts with: their own unconfirmed words, if the record still says what they read.
 * A record that was rejected before, or whose other copy is verified, never starts as approved.
 * @param {Judged} record each of `unconfirmed` has `outdated` set if the record has changed since
 * @param {string | null} preceptorId
 * @returns {{ decision: "approve" | "reject" | null, comment: string, answers?: object }}
 */
export function openingVerdict(record, preceptorId) {
  const own = record.unconfirmed.findLast(
    (verdict) => verdict.preceptorId === preceptorId && !verdict.outdated,
  );
  const { decision = "approve", comment = "", answers } = own ?? {};
  const mustChoose = decision === "approve" && (wasRejected(record) || record.verifiedCopyId);
  return { decision: mustChoose ? null : decision, comment, answers };
}
