import { groupByPatient } from "@practicum-logbook/domain";

// A web view takes memory for all that it lays out, and a phone ends one that takes too much.
// So a long logbook is made in parts, each weighed in characters of HTML.
export const PART_WEIGHT = 3_000_000;
// Laying out a record's boxes costs as much as this much text.
const BOXES_WEIGHT = 1500;

/**
 * @typedef {object} Outline what is kept of a record while the parts are planned
 * @property {string} id
 * @property {"entry" | "shift"} recordType
 * @property {string} [type]
 * @property {string | null} [contactId]
 * @property {string} at
 * @property {number} length of its HTML, without signatures
 * @property {string[]} signatureIds
 */

/**
 * Cuts a logbook into parts that a phone can lay out. A patient stays in one.
 * @param {Outline[]} outlines in the order of printing
 * @param {Map<string, number>} signatureLengths
 * @returns {Outline[][]} at least one
 */
export function cutIntoParts(outlines, signatureLengths) {
  const newPart = () => ({ outlines: [], drawn: new Set(), weight: 0 });
  const parts = [newPart()];

  function weightIn({ drawn }, records) {
    const toDraw = new Set(
      records.flatMap(({ signatureIds }) => signatureIds.filter((id) => !drawn.has(id))),
    );
    const weights = [
      ...records.map(({ length }) => length + BOXES_WEIGHT),
      ...[...toDraw].map((id) => signatureLengths.get(id) ?? 0),
    ];
    return weights.reduce((sum, weight) => sum + weight);
  }

  for (const { records } of groupByPatient(outlines)) {
    const last = parts.at(-1);
    if (last.weight > 0 && last.weight + weightIn(last, records) > PART_WEIGHT) parts.push(newPart());
    const part = parts.at(-1);
    part.weight += weightIn(part, records);
    part.outlines.push(...records);
    for (const id of records.flatMap(({ signatureIds }) => signatureIds)) part.drawn.add(id);
  }
  return parts.map((part) => part.outlines);
}
