import { automaticScore, missedEdits, sameContent } from "@practicum-logbook/domain";
import { scoreIn } from "../../signOff/decision.js";

// A copy's `scoredAt` outlasts an edit that clears the score, so only a restore can make an earlier copy's the later.

/**
 * Tells whether a copy's score is an instructor's own, and not the rubric's.
 * @param {object} copy
 * @returns {boolean}
 */
export const hasOwnScore = (copy) =>
  (copy.score ?? null) !== null && (copy.status !== "verified" || copy.score !== automaticScore(copy));

const isSameWriting = (copy, other) =>
  sameContent("entry", copy, other) ||
  missedEdits(copy, other).length + missedEdits(other, copy).length === 0;

/**
 * Tells whether a copy has a later score than another, for the work that the other still submits.
 * @param {object} copy
 * @param {object} other
 * @returns {boolean}
 */
export const hasLaterScore = (copy, other) =>
  (copy.scoredAt ?? "") > (other.scoredAt ?? "") && other.status !== "draft" && isSameWriting(copy, other);

/**
 * The fields that give one copy the later score of another.
 * @param {object} leader
 * @param {object} other
 * @returns {{ score?: number | null, scoredAt?: string }} none if the other has no later score
 */
export function laterScore(leader, other) {
  if (!hasLaterScore(other, leader)) return {};
  const { score, scoredAt } = other;
  const scored = { recordType: "entry", scoredBy: hasOwnScore(other), copy: { ...leader, score } };
  return { ...scoreIn(scored, leader.status), scoredAt };
}
