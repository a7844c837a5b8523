import { cutterFor, removedFrom, RuleError, sameContent } from "@practicum-logbook/domain";
import { findOpenItems } from "../../../db/signOff/mailRequests.queries.js";
import { findSignerIds, findUsedSignOffIds } from "../../../db/signOff/signOffs.queries.js";
import { contentHashOf } from "../../../utils/crypto.js";
import { accepted, conflict } from "../../records/results.js";
import { fileSignOff } from "../../signOff/decision.js";
import { blankRecord, ownRecord } from "../recordChanges.js";
import { keepDisplacedText } from "./displacedText.js";
import { beforeApproval, decisionOf, keptBy, mergeCopies, newsIn } from "./mergeCopies.js";
import { hasOwnScore } from "./mergeScores.js";
import { openRemains } from "./remains.js";

// A copy doesn't say which instructor gave its score.
const UNKNOWN_SCORER = "restored";
// Nor what its earlier sign-offs were made on.
const UNKNOWN_CONTENT = "";

/**
 * The refusal of a copy that names something which the backup lacks.
 * @param {string} code
 * @param {string} what
 * @returns {RuleError}
 */
export const waitFor = (code, what) =>
  new RuleError(
    code,
    `Your program's server was restored from a backup that lacks ${what}. This is safe on your phone, and will go once your coordinator has added that again.`,
  );

function assertAllKnown({ placements, skillIds }, staffIds, { placementId, skillId, signOffs }) {
  if (placementId && !placements.has(placementId)) throw waitFor("unknown_placement", "this placement");
  if (skillId && !skillIds.has(skillId)) throw waitFor("unknown_skill", "this skill");
  const stranger = signOffs.find(({ preceptorId }) => !staffIds.has(preceptorId));
  if (stranger) throw waitFor("unknown_preceptor", `${stranger.preceptorName}'s login`);
}

function file(changes, recordType, copy, signOff, failure, signedIn = decisionOf(copy)?.id) {
  const { id, preceptorId, channel, decision, comment, answers, signedAt, signatureId } = signOff;
  const verdict = { id, channel, decision, comment, answers, signedAt, signatureId, sittingPublic: null };
  const signedHash = id === signedIn ? contentHashOf(recordType, copy) : UNKNOWN_CONTENT;
  fileSignOff(
    changes,
    { recordType, copy },
    { ...verdict, preceptor: { id: preceptorId } },
    failure,
    signedHash,
  );
}

/**
 * Loads what is needed to take the sealed copies that a phone hands back after a restore.
 * @param {import("../../../db/database.js").Database} trx
 * @param {import("../loadPush.js").Push} push
 * @param {object[]} copies whose seals have been checked
 */
export async function openHandBacks(trx, push, copies) {
  const { changes, records } = push;
  const signOffs = copies.flatMap((copy) => copy.signOffs);
  const staffIds = new Set(await findSignerIds(trx, new Set(signOffs.map(({ preceptorId }) => preceptorId))));
  const signOffIds = signOffs.map(({ id }) => id);
  const filedIds = new Set(await findUsedSignOffIds(trx, signOffIds));
  const redactDeleted = await openRemains(trx, push, copies);
  const openByMail = await findOpenItems(trx, records.keys());

  // A request by mail is not in a copy, so only one that the server still holds can be waited for. Its signature on
  // a sign-off that was made online shows that it has been confirmed.
  function stillAwaited({ id, awaiting }, newSignOffs) {
    const { signatureId } = openByMail.find(({ recordId }) => recordId === id) ?? {};
    const confirms = (signOff) => signOff.channel === "online" && signOff.signatureId === signatureId;
    if (!signatureId || !newSignOffs.some(confirms)) return awaiting;
    changes.byMail.end(id, "confirmed");
    return null;
  }

  function wouldCountTwice(record, copy) {
    const { recordType } = record;
    const isCounted =
      record.copy.status === "verified" &&
      (recordType === "entry" || sameContent(recordType, record.copy, copy));
    if (copy.status !== "verified" || isCounted) return false;
    const candidate = { ...record, copy: { ...copy, status: "submitted" } };
    const stored = records.get(copy.id);
    records.set(copy.id, candidate);
    const refusal = push.doubles.refusalOf(candidate, "approve");
    if (stored) records.set(copy.id, stored);
    else records.delete(copy.id);
    return Boolean(refusal);
  }

  function flag({ recordType }, copy, { at }) {
    const approval = decisionOf(copy);
    if (filedIds.has(approval.id)) return;
    filedIds.add(approval.id);
    file(changes, recordType, copy, approval, "counts_twice");
    const subject = { studentId: copy.studentId, recordType, recordId: copy.id };
    changes.log.append({ ...subject, action: "sign_late", detail: "counts_twice", at });
    changes.log.resendReference(copy.studentId);
  }

  function fileNews({ recordType, copy: stored }, handed, merged, signedIn) {
    for (const signOff of newsIn(handed, stored, "signOffs")) {
      // It may be on file as one that did not count, having come again to a record that had moved on.
      if (filedIds.has(signOff.id)) changes.unfileSignOff(signOff.id);
      filedIds.add(signOff.id);
      file(changes, recordType, handed, signOff, null, signedIn);
    }
    for (const { id, disownedAt } of merged.signOffs) if (disownedAt) changes.disown(id, disownedAt);
  }

  // Content that was signed and kept, here or before the backup, may hold what a redaction removed.
  function redactSigned({ copy: stored }, handed, merged) {
    const missed = [...newsIn(merged, stored, "redactions"), ...newsIn(merged, handed, "redactions")];
    if (missed.length === 0) return;
    const versions = [stored, handed].filter(({ revision }) => revision > 0);
    const cutter = cutterFor(versions.map((version) => removedFrom(version, merged)));
    const { id: studentId, programId } = push.student;
    const cutSigned = (content) => keptBy(content, merged);
    merged.signOffs = merged.signOffs.map(cutter.verdict);
    changes.cutTraces({ entryId: merged.id, studentId, programId, cutter, cutSigned });
  }

  return {
    /** Takes one copy, and gives its result. It throws a `RuleError` if the copy must wait. */
    take(change) {
      const { recordType } = change;
      const { deleted, signedIn, ...handed } = change.record;
      const stored = ownRecord(push, change);
      if (push.deletedBy.has(handed.id)) {
        if (deleted) redactDeleted(handed);
        return conflict(null);
      }
      let merged = mergeCopies(stored?.copy, handed);
      if (!merged) return conflict(stored.copy);
      assertAllKnown(push.assignments, staffIds, handed);

      const record = stored ?? blankRecord(push.student, recordType, handed.id);
      let counted = handed;
      if (handed.status === "verified" && wouldCountTwice(record, merged)) {
        flag(record, handed, change);
        counted = beforeApproval(handed);
        merged = mergeCopies(stored?.copy, counted);
        redactSigned(record, handed, merged ?? record.copy);
        if (!merged) return conflict(stored.copy);
      }
      if (stored) keepDisplacedText(push, stored, handed, merged);
      fileNews(record, counted, merged, signedIn);
      redactSigned(record, counted, merged);
      record.scoredBy = hasOwnScore(merged) ? (record.scoredBy ?? UNKNOWN_SCORER) : null;
      const awaiting = stillAwaited(record.copy, newsIn(handed, record.copy, "signOffs"));
      const revision = Math.max(record.copy.revision, handed.revision) + 1;
      const event = { action: "restore", changeId: change.id, at: change.at };
      changes.replace(record, { ...merged, awaiting, revision }, event);
      records.set(handed.id, record);
      if (recordType === "shift") push.calendar.follow(record.copy);
      return accepted(revision, record.copy);
    },
  };
}
