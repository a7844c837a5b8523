import { createHash, randomBytes } from "node:crypto";
import { newId, toStamp } from "../src/index.js";

/** SHA-256 and random bytes for tests. */
export const testCrypto = {
  sha256: (bytes) => createHash("sha256").update(bytes).digest(),
  randomBytes,
};

/**
 * The content of a complete skill demonstration that happened just now.
 * @param {object} [fields]
 * @returns {object}
 */
export function anEntry(fields) {
  return {
    id: newId(testCrypto),
    placementId: "placement-1",
    type: "skill_demonstration",
    skillId: "skill-1",
    occurredAt: toStamp(Date.now()),
    role: "performed",
    patientAgeBand: "adult",
    patientSex: "female",
    narrative: "20G in the left forearm, first attempt, flushed.",
    photoIds: [],
    ...fields,
  };
}

/** The strokes of a believable signature. */
export const SIGNATURE_STROKES = [
  Array.from({ length: 40 }, (_, at) => ({ x: 60 + at * 12, y: 120 + Math.round(50 * Math.sin(at)) })),
];
