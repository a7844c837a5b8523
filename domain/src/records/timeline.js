import { answerFacts } from "../signOff/answers.js";
import { readerStamp } from "../utils/time.js";
import { DECISIONS, inWords, STATUSES } from "../vocabulary.js";

/**
 * @typedef {object} TimelineEvent
 * @property {"status" | "signOff" | "feedback"} kind
 * @property {string} title
 * @property {string} at a stamp that is ready to show
 * @property {string | null} status the status that it led to, if any
 * @property {string} comment
 * @property {object} [signOff]
 * @property {ReturnType<typeof answerFacts>} [answers] the sign-off's
 */

/**
 * The time to show for a sign-off. It can't have been made after the server checked it, whatever a phone's clock said.
 * @param {{ signedAt: string, checkedAt?: string, verified?: boolean | null }} signOff
 * @param {{ updatedAt?: string }} [record] its last change stands in where a copy holds no time of checking
 * @returns {string}
 */
export function shownSignedAt({ signedAt, checkedAt, verified }, record) {
  const latest = checkedAt ?? (verified ? record?.updatedAt : null);
  return Date.parse(latest) < Date.parse(signedAt) ? latest : signedAt;
}

/**
 * What a sign-off decided, in a word.
 * @param {{ decision: string, overrules?: string | null }} signOff
 * @returns {string}
 */
export const decisionInWords = ({ decision, overrules }) =>
  overrules ? "Overruled" : inWords(DECISIONS, decision);

function signOffEvent(signOff, questions) {
  const title = `${decisionInWords(signOff)} by ${signOff.preceptorName}`;
  return {
    kind: "signOff",
    title: signOff.disownedAt ? `${title} (disowned)` : title,
    at: signOff.signedAt,
    status: signOff.decision === "reject" ? "rejected" : "signed_pending",
    comment: signOff.comment,
    signOff,
    answers: answerFacts(signOff, questions),
  };
}

const statusEvent = ({ status, at }) => ({
  kind: "status",
  title: inWords(STATUSES, status),
  at,
  status,
  comment: "",
});

const feedbackEvent = ({ title, body, sentAt }) => ({
  kind: "feedback",
  title,
  at: sentAt,
  status: null,
  comment: body,
});

/**
 * One story of a record, newest first: its status changes, sign-offs and feedback.
 * Status changes keep the order in which they were stored, since a phone's clock may be wrong.
 * @param {{ history: object[], signOffs: object[], updatedAt: string, questions?: object[] }} record
 * @param {object[]} [messages] the feedback about it; those that repeat a sign-off's comment are left out
 * @returns {TimelineEvent[]}
 */
export function timelineOf(record, messages = []) {
  const events = record.history.flatMap((change) => {
    const stored = record.signOffs.find(({ id }) => id === change.signOffId);
    if (!stored) return [statusEvent(change)];
    const signOff = { ...stored, signedAt: shownSignedAt(stored, record) };
    const decision = signOffEvent(signOff, record.questions);
    return change.status === "verified"
      ? [decision, statusEvent({ ...change, at: signOff.signedAt })]
      : [decision];
  });
  for (const message of messages.filter(({ signOffId }) => !signOffId)) {
    const later = events.findIndex(({ at }) => Date.parse(at) > Date.parse(message.sentAt));
    events.splice(later === -1 ? events.length : later, 0, feedbackEvent(message));
  }
  return events.map((event) => ({ ...event, at: readerStamp(event.at) })).reverse();
}

/**
 * The rejection that the student has yet to answer by submitting again.
 * @param {{ history: object[], signOffs: object[] }} record
 * @returns {object | null} a sign-off
 */
export function openRejection({ history, signOffs }) {
  const latest = history.filter(({ status }) => status !== "draft").at(-1);
  const signOff = signOffs.find(({ id }) => id === latest?.signOffId);
  return signOff?.decision === "reject" && !signOff.disownedAt ? signOff : null;
}
