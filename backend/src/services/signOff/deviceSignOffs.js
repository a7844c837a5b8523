import { LATE_SIGN_OFFS, parsePinProof, RuleError } from "@practicum-logbook/domain";
import { findStoredFileIds, SIGNATURE } from "../../db/records/files.queries.js";
import { lockPins, updatePinFailures } from "../../db/signOff/pins.queries.js";
import { listPreceptorAssignments } from "../../db/sync/reference.queries.js";
import { findSpoiledSittings, findUsedSignOffIds } from "../../db/signOff/signOffs.queries.js";
import { decide, fileSignOff, signerRefusal } from "./decision.js";
import { countFailure, lockedUntil, predatesPin } from "./pinLock.js";
import { accepted, pinFailed, refused } from "../records/results.js";
import { findProvedSigners } from "../revocations/provedSignOffs.js";
import { proofReader } from "./proofs.js";
import { conflictWith, hasMovedOn, ownRecord, signatureMissing } from "./signedRecord.js";

async function loadFacts(trx, studentId, signOffs) {
  const each = (pick) => signOffs.map(pick);
  const assignments = await listPreceptorAssignments(trx, studentId);
  const named = new Set(each(({ preceptorId }) => preceptorId));
  // Holding the PINs' locks is what keeps parallel requests within the day's five failures.
  const pins = await lockPins(
    trx,
    assignments.map(({ id }) => id).filter((id) => named.has(id)),
  );
  const sittings = each(({ pinProof }) => parsePinProof(pinProof).sittingPublic);
  const spoiled = await findSpoiledSittings(trx, studentId, sittings);
  const signatureIds = each(({ signatureId }) => signatureId);
  const ids = each(({ id }) => id);
  return {
    assignments,
    pins: new Map(pins.map((pin) => [pin.preceptorId, pin])),
    spoiled: new Map(
      spoiled.map(({ sittingPublic, failure }) => [sittingPublic, failure ?? "sitting_disowned"]),
    ),
    signatures: await findStoredFileIds(trx, studentId, signatureIds, SIGNATURE),
    usedIds: new Set(await findUsedSignOffIds(trx, ids)),
  };
}

/** Finds a sign-off's preceptor and PIN, or throws the reason to refuse it. */
function signerOf(signOff, record, isLate, { assignments, pins, provedSigners }) {
  const proved = provedSigners.get(signOff);
  if (proved) return { preceptor: proved, wasProved: true };
  // A record that has moved on may since have been given another placement.
  const preceptor = assignments.find(
    ({ id, placementId }) =>
      id === signOff.preceptorId && (isLate || placementId === record.copy.placementId),
  );
  if (!preceptor) throw new RuleError("unknown_preceptor", "That preceptor is not listed on this placement.");
  const pin = pins.get(preceptor.id);
  if (!pin?.verifier) throw new RuleError("no_pin", `${preceptor.name} has not set a sign-off PIN yet.`);
  return { preceptor, pin };
}

const pinLocked = ({ name }) =>
  new RuleError(
    "pin_locked",
    `${name}'s PIN is locked for today after five wrong tries. This sign-off will be checked tomorrow.`,
  );

/**
 * Loads what is needed to check a push's sign-offs, by the steps in docs/sign-off.md.
 * @param {import("../../context.js").Context} context
 * @param {import("../../db/database.js").Database} trx
 * @param {import("../sync/loadPush.js").Push} push
 * @param {object[]} signOffs
 */
export async function openDeviceSignOffs({ secrets }, trx, push, signOffs) {
  const { student, changes } = push;
  const { now } = changes.log;
  const facts = await loadFacts(trx, student.id, signOffs);
  const withEndedPin = signOffs.filter(({ preceptorId, signedAt }) => {
    const pin = facts.pins.get(preceptorId);
    return !pin?.verifier || predatesPin(pin, signedAt);
  });
  facts.provedSigners = await findProvedSigners(secrets, trx, withEndedPin);
  const readProof = proofReader(secrets.pinKeys());
  const failedPins = new Set();

  async function findFailure(signOff, { pin, wasProved }, sittingPublic, isProvedBy) {
    if (facts.spoiled.has(sittingPublic)) return facts.spoiled.get(sittingPublic);
    if (wasProved) return null;
    if (predatesPin(pin, signOff.signedAt)) return "pin_changed";
    if (lockedUntil(pin, now)) return "unchecked";
    if (await isProvedBy(secrets.unseal(pin.verifier), signOff)) return null;
    countFailure(pin, now, student.timeZone);
    failedPins.add(pin);
    return "wrong_pin";
  }

  // A sign-off that didn't count reaches the student's phones with their reference data.
  const passOn = () => changes.log.resendReference(student.id);

  // The answer is the same whatever the PIN was. The event has no change id, so a repeat is not taken for a replay.
  function fileLate(record, verdict, failure, { at, signedHash }) {
    const subject = { studentId: student.id, recordType: record.recordType, recordId: record.copy.id };
    fileSignOff(changes, record, verdict, failure, signedHash);
    changes.log.append({ ...subject, action: "sign_late", detail: failure, at });
    passOn();
    return conflictWith(record);
  }

  async function check({ id: changeId, at, record: signOff }, record) {
    const isLate = hasMovedOn(record, signOff);
    const signer = signerOf(signOff, record, isLate, facts);
    if (!facts.signatures.has(signOff.signatureId)) throw signatureMissing();
    const proof = parsePinProof(signOff.pinProof);
    const isProvedBy = await readProof(proof);
    if (facts.usedIds.has(signOff.id)) return conflictWith(record);
    const refusal =
      !isLate &&
      (signerRefusal(record, signOff.decision, signer.preceptor) ??
        push.doubles.refusalOf(record, signOff.decision));
    if (refusal) return refused(refusal);

    const { sittingPublic } = proof;
    const failure = await findFailure(signOff, signer, sittingPublic, isProvedBy);
    if (failure === "unchecked" && !isLate) throw pinLocked(signer.preceptor);
    const { id, decision, comment, answers, signedAt, signatureId } = signOff;
    const verdict = {
      id,
      preceptor: signer.preceptor,
      channel: "device",
      decision,
      comment,
      answers,
      signedAt,
      signatureId,
      sittingPublic,
    };
    facts.usedIds.add(id);
    if (failure && !(failure in LATE_SIGN_OFFS)) facts.spoiled.set(sittingPublic, failure);
    if (isLate)
      return fileLate(record, verdict, failure ?? "too_late", { at, signedHash: signOff.contentHash });
    if (failure) {
      fileSignOff(changes, record, verdict, failure);
      changes.note(record, { action: "pin_failed", detail: failure, changeId, at });
      passOn();
      return pinFailed(failure, record.copy.revision, record.copy);
    }
    decide(changes, record, verdict, changeId);
    if (decision === "reject") push.calendar.release(record.copy.id);
    return accepted(record.copy.revision, record.copy);
  }

  return {
    /** Checks one sign-off, and gives its result. It throws a `RuleError` if the record isn't the student's. */
    async take(change) {
      const record = ownRecord(push, change.record);
      try {
        return await check(change, record);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        if (record.isDeleted) return conflictWith(record);
        // Some refusals never end. The copy lets the phone stop waiting once the record is decided online.
        return refused(error, record.copy.status === "submitted" ? undefined : record.copy);
      }
    },

    /** Stores the failures, and gives the ids of the preceptors whom they locked. */
    async save() {
      await updatePinFailures(trx, [...failedPins]);
      return [...failedPins].filter((pin) => lockedUntil(pin, now)).map(({ preceptorId }) => preceptorId);
    },
  };
}
