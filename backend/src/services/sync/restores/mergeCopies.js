import { asWritten, REMOVED, signableHashes, wentOnFrom } from "@practicum-logbook/domain";
import { contentHashOf } from "../../../utils/crypto.js";
import { hasLaterScore, hasOwnScore, laterScore } from "./mergeScores.js";

// What becomes of a sealed copy that a phone hands back. The table is in docs/sync.md.

/** The lists on a copy that only ever grow. Each item has an `id`, and a restore merges them by it. */
const NEWS = ["signOffs", "redactions"];

/**
 * The items of one copy's list that another copy lacks.
 * @param {object} copy
 * @param {object | undefined} other
 * @param {string} list
 * @returns {object[]}
 */
export function newsIn(copy, other, list) {
  const known = new Set(other?.[list]?.map(({ id }) => id));
  return (copy[list] ?? []).filter(({ id }) => !known.has(id));
}

const disownedIn = ({ signOffs }, id) => signOffs.find((signOff) => signOff.id === id)?.disownedAt ?? null;

const hasNews = (copy, other) =>
  hasLaterScore(copy, other) ||
  NEWS.some((list) => newsIn(copy, other, list).length > 0) ||
  copy.signOffs.some(({ id, disownedAt }) => disownedAt && !disownedIn(other, id));

/**
 * The sign-off that gave a copy its status, if one did.
 * @param {object} copy
 * @returns {object | undefined}
 */
export const decisionOf = ({ history, signOffs }) =>
  signOffs.find(({ id }) => id === history.at(-1).signOffId);

const timeOf = ({ checkedAt, signedAt }) => Date.parse(checkedAt ?? signedAt);
const isLater = (copy, other) => Date.parse(copy.updatedAt) > Date.parse(other.updatedAt);

// A decision has fallen if either side disowned it, or if the other side knew of it and went on.
function standingDecision(copy, other) {
  const decision = decisionOf(copy);
  if (!decision || decision.disownedAt || disownedIn(other, decision.id)) return null;
  const isKnown = other.signOffs.some(({ id }) => id === decision.id);
  return !isKnown || decisionOf(other)?.id === decision.id ? decision : null;
}

function leaderFirst(one, other) {
  const [later, earlier] = isLater(other, one) ? [other, one] : [one, other];
  const decidedAt = (...sides) => {
    const decision = standingDecision(...sides);
    return decision ? timeOf(decision) : -Infinity;
  };
  return decidedAt(earlier, later) > decidedAt(later, earlier) ? [earlier, later] : [later, earlier];
}

// Faculty often take a comma or a full stop with a name, and the word beside it is still the same word.
const withoutPunctuation = (word) => /[^\p{P}](.*[^\p{P}])?/u.exec(word)?.[0] ?? word;

/**
 * Cuts an entry's content down to the words and photos that a redacted copy still has.
 * @param {{ narrative: string, photoIds: string[] }} content
 * @param {{ narrative: string, photoIds: string[] }} redacted
 * @returns {{ narrative: string, photoIds: string[] }}
 */
export function keptBy(content, redacted) {
  const words = new Set(redacted.narrative.split(/\s+/).map(withoutPunctuation));
  return {
    narrative: content.narrative.replace(/\S+/g, (word) =>
      words.has(withoutPunctuation(word)) ? word : REMOVED,
    ),
    photoIds: content.photoIds.filter((id) => redacted.photoIds.includes(id)),
  };
}

// A copy that missed a redaction may hold what was removed. If each missed one, only what both kept is safe.
// An approval never passes to the words of another version.
function safeContent(leader, other) {
  const missed = newsIn(other, leader, "redactions");
  if (missed.length === 0) return {};
  // Faculty read only another of the patient's entries. This version loses what they removed, like any late arrival.
  const isCarried = missed.every(({ patientMarks }) => !patientMarks);
  if (isCarried && leader.status === "verified" && !wentOnFrom(other, asWritten(leader))) return {};
  const kept = keptBy(leader, other);
  const isSameVersion = signableHashes(other, contentHashOf("entry", other)).includes(
    contentHashOf("entry", leader),
  );
  const keepsOwnWords =
    newsIn(leader, other, "redactions").length > 0 || (leader.status === "verified" && !isSameVersion);
  return keepsOwnWords ? kept : { ...kept, narrative: other.narrative };
}

// A decision that no longer counts leaves its record waiting for another.
function reopened(copy, history) {
  const score = "score" in copy && !hasOwnScore(copy) ? { score: null } : {};
  return { ...copy, ...score, status: "submitted", history };
}

/**
 * A verified copy as it was before its approval.
 * @param {object} copy
 * @returns {object}
 */
export function beforeApproval(copy) {
  const approval = decisionOf(copy);
  const signOffs = copy.signOffs.filter((signOff) => signOff !== approval);
  return { ...reopened(copy, copy.history.slice(0, -1)), signOffs };
}

function merge(leader, other) {
  const updatedAt = new Date(Math.max(...[leader, other].map((copy) => Date.parse(copy.updatedAt))) + 1);
  const merged = {
    ...leader,
    ...safeContent(leader, other),
    ...laterScore(leader, other),
    updatedAt: updatedAt.toISOString(),
  };
  for (const list of NEWS.filter((name) => other[name]))
    merged[list] = [...newsIn(other, leader, list), ...(leader[list] ?? [])];
  merged.signOffs = merged.signOffs
    .map((signOff) => ({ ...signOff, disownedAt: signOff.disownedAt ?? disownedIn(other, signOff.id) }))
    .sort((one, next) => timeOf(one) - timeOf(next));

  // The first step is when the record was logged, and the last is what gave it its status.
  const gained = new Set(newsIn(other, leader, "signOffs").map(({ id }) => id));
  const steps = other.history.filter(({ signOffId }) => gained.has(signOffId));
  const { history } = leader;
  if (steps.length > 0) merged.history = [history[0], ...history.slice(1, -1), ...steps, history.at(-1)];

  if (!decisionOf(leader) || standingDecision(leader, other)) return merged;
  const { actorName } = history.at(-1);
  return reopened(merged, [...merged.history, { status: "submitted", at: merged.updatedAt, actorName }]);
}

/**
 * What a record says once a sealed copy of it has been handed back. A copy that is taken whole keeps its
 * `updatedAt`, so that another phone's later one is still seen to be later.
 * @param {object | undefined} stored the server's copy
 * @param {object} handed
 * @returns {object | null} `null` if the handed copy has nothing to add
 */
export function mergeCopies(stored, handed) {
  if (!stored) return handed;
  if (!isLater(handed, stored) && !hasNews(handed, stored)) return null;
  if (isLater(handed, stored) && !hasNews(stored, handed)) return handed;
  return merge(...leaderFirst(stored, handed));
}
