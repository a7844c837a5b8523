import { textLength } from "../utils/text.js";
import { DAY } from "../utils/time.js";

const POINTS = { verified: 50, narrative: 15, patient: 10, sameDay: 15, sameWeek: 8, firstTime: 10 };
const FULL_NARRATIVE_LENGTH = 40;

function promptnessPoints(delay) {
  if (delay <= DAY) return POINTS.sameDay;
  return delay <= 7 * DAY ? POINTS.sameWeek : 0;
}

/**
 * Scores how well an entry was kept, from 50 to 100. It is no judgement of clinical skill.
 * @param {object} entry with the `history` and `signOffs` of its server copy
 * @returns {number | null} `null` for a journal or an evaluation, which only an instructor scores
 */
export function automaticScore(entry) {
  if (["journal", "evaluation"].includes(entry.type)) return null;
  // The student's own time of logging counts, so that days with no signal cost nothing.
  const loggedAt = entry.history[0].at;
  const wasRejected = entry.signOffs.some(({ decision, disownedAt }) => decision === "reject" && !disownedAt);
  return (
    POINTS.verified +
    (textLength(entry.narrative.trim()) >= FULL_NARRATIVE_LENGTH ? POINTS.narrative : 0) +
    (entry.patientAgeBand && entry.patientSex ? POINTS.patient : 0) +
    promptnessPoints(Date.parse(loggedAt) - Date.parse(entry.occurredAt)) +
    (wasRejected ? 0 : POINTS.firstTime)
  );
}
