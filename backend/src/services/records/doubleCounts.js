import { groupBy, overlappedShift } from "@practicum-logbook/domain";
import { listStandingShifts } from "../../db/records/records.queries.js";
import { CORRECTED, openCorrectedCopies } from "./correctedCopies.js";

/** @typedef {import("../../db/records/records.queries.js").StoredRecord} StoredRecord */

// Submitting keeps shifts apart, but a restore can bring one back beside another.
const OVERLAP = {
  code: "overlap",
  message:
    "A shift for some of the same hours is verified already, and they can count only once. This one can be rejected, or taken back by the student.",
};

async function listShiftsNear(trx, shifts) {
  const near = [];
  for (const [studentId, own] of groupBy(shifts, (shift) => shift.studentId)) {
    const start = Math.min(...own.map((shift) => Date.parse(shift.start)));
    const end = Math.max(...own.map((shift) => Date.parse(shift.end)));
    near.push(...(await listStandingShifts(trx, studentId, { start, end })));
  }
  return near;
}

/**
 * Loads what tells whether an approval would count the same work or hours twice.
 * @param {import("../../db/database.js").Database} trx
 * @param {Map<string, StoredRecord>} inHand records that the caller is changing, which are newer than those stored
 * @param {object[]} [coming] what some records will say, each with its `studentId`
 */
export async function openDoubleCounts(trx, inHand, coming = []) {
  const all = [...Array.from(inHand.values(), ({ copy }) => copy), ...coming];
  const studentIds = new Set(all.map(({ studentId }) => studentId));
  const copies = await openCorrectedCopies(trx, studentIds, inHand, coming);
  const shifts = all.filter(({ start, end }) => start && end);
  const stored = await listShiftsNear(trx, shifts);

  function overlapsVerified(shift) {
    const current = [...inHand.values()].map(({ copy }) => copy);
    const rivals = [...stored.filter(({ id }) => !inHand.has(id)), ...current].filter(
      ({ status, start, studentId }) => status === "verified" && start && studentId === shift.studentId,
    );
    return overlappedShift(shift, rivals, Date.parse(shift.end));
  }

  return {
    /** Why a decision on a record can't be taken, or `null` if it can. */
    refusalOf(record, decision) {
      if (record.recordType === "entry") return copies.wouldCountTwice(record, decision) ? CORRECTED : null;
      return decision === "approve" && overlapsVerified(record.copy) ? OVERLAP : null;
    },
  };
}
