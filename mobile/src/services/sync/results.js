import { leaveNotice } from "../../db/sync/notices.js";
import { itemsFor, removeItems, storeItemFailures } from "../../db/sync/queue.js";
import { advanceRevisions, findRecord } from "../../db/logbook/records.js";
import { keepServerCopies } from "../../db/sync/serverCopies.js";
import { noteAccepted, noteCopies } from "../../db/sync/serverVersions.js";
import { markSignatures } from "../../db/signOff/signatures.js";
import { forgetSignOffs } from "../../db/signOff/signOffs.js";
import { audit, skipRefusedSubmission, skipRejectedSubmission } from "../logbook/change.js";
import { settleAnswered } from "./mailRequests.js";
import { reconcile } from "./reconcile.js";
import { takeRedactions } from "./redactions.js";
import { settleRemarks } from "./remarks.js";
import { withoutDoubted } from "./restore.js";
import { afterFailure } from "./retry.js";
import { applyCopies, applyFreedCopies, forgetSpentSignOffs } from "./serverCopy.js";

const PIN_FAILED = {
  message: "The PIN was not accepted, so this is not signed. Have it signed again, here or online.",
};
const REFUSED = { message: "Your program's server did not take this." };

function outcomeOf({ itemType, recordType, action }, { result, error, record }) {
  if (recordType === "remark" && result !== "refused") return "remarkBack";
  if (action === "restore") return result === "refused" ? result : "handedBack";
  if (result !== "refused") return result;
  if (error?.code === "waiting") return "waiting";
  // A restored server may not have the message, and then there is nothing to mark.
  if (itemType === "message" && error?.code === "not_found") return "accepted";
  // A sign-off is sent only after its record was accepted, so that record has since been deleted.
  if (action === "sign" && error?.code === "not_found") return "conflict";
  // Asking again would change nothing, and would hold up a sign-off by someone else.
  if (error?.code === "signer_not_allowed") return "signer_refused";
  // A refusal carries the server's copy when that has moved past the change: it is locked, or decided.
  return record ? "conflict" : "refused";
}

const copyFrom = ({ item: { recordType, recordId }, record }) => ({
  recordType,
  recordId,
  copy: record ?? null,
});

async function settleDone(tx, done) {
  const revisions = done
    .filter(({ item, revision }) => item.itemType !== "message" && Number.isInteger(revision))
    .map(({ item, revision }) => [item.recordId, revision]);
  await removeItems(
    tx,
    done.map(({ item }) => item),
  );
  await advanceRevisions(tx, new Map(revisions));
  const taken = done.filter(({ updatedAt, item }) => updatedAt && item.itemType !== "message");
  await noteAccepted(
    tx,
    taken.map(({ item: { recordId, recordType }, updatedAt }) => ({ recordId, recordType, updatedAt })),
  );
  await noteCopies(tx, done.filter(({ item }) => item.action === "delete").map(copyFrom));
  await keepServerCopies(tx, done.filter(({ record }) => record).map(copyFrom), { inConflict: false });
}

async function settleHandedBack(tx, answers) {
  if (answers.length === 0) return;
  await removeItems(
    tx,
    answers.map(({ item }) => item),
  );
  await applyCopies(tx, await withoutDoubted(tx, answers.map(copyFrom)));
}

// The news may come so late that its record has been decided online, and needs no signing again.
async function tellOfFailedPins(tx, failed) {
  for (const { item, error } of failed) {
    if ((await findRecord(tx, item.recordId))?.status !== "submitted") continue;
    await leaveNotice(tx, { ...item, kind: "pin_failed", ...(error ?? PIN_FAILED) });
  }
}

// The server has taken all that came before an item that it turned down, so only what is still queued is news.
async function carriesNoContent(tx, { recordId }) {
  return (await itemsFor(tx, recordId)).every(({ action }) => ["sign", "withdraw"].includes(action));
}

async function holdRefused(tx, refused, now) {
  const failures = refused.map(({ item, error }) => ({
    seq: item.seq,
    refused: 1,
    ...afterFailure(item, error ?? REFUSED, now),
  }));
  await storeItemFailures(tx, failures);
  const unsigned = refused.filter(({ error }) => error?.code === "signature_missing");
  if (unsigned.length > 0) {
    await markSignatures(
      tx,
      unsigned.map(({ item }) => JSON.parse(item.snapshot).signatureId),
      false,
    );
  }
  const held = [];
  for (const { item, error } of refused) {
    if (await skipRefusedSubmission(tx, item.recordId)) continue;
    if (error?.code === "overlap" && (await skipRejectedSubmission(tx, item.recordId))) continue;
    held.push(item.recordId);
  }
  return held;
}

/**
 * Acts on each item's own result.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 * @param {import("../../db/sync/queue.js").QueueItem[]} batch
 * @param {object[]} results one for each item, in order
 * @returns {Promise<string[]>} the ids of the records whose later items must wait
 */
export async function applyResults(tx, phone, batch, results) {
  const answers = batch.map((item, at) =>
    Object.assign({}, results[at], { item, outcome: outcomeOf(item, results[at]) }),
  );
  const having = (...outcomes) => answers.filter(({ outcome }) => outcomes.includes(outcome));

  await takeRedactions(tx, phone, answers.map(copyFrom));
  await settleHandedBack(tx, having("handedBack"));
  await settleRemarks(
    tx,
    phone,
    having("remarkBack").map(({ item }) => item),
  );
  await settleDone(tx, having("accepted", "pin_failed", "signer_refused"));
  await forgetSignOffs(
    tx,
    having("pin_failed").map(({ item }) => item),
  );
  await forgetSpentSignOffs(tx, answers.filter(({ record }) => record).map(copyFrom));
  const held = await holdRefused(tx, having("refused"), phone.host.clock.now());
  for (const answer of having("conflict")) {
    await reconcile(tx, phone, copyFrom(answer), { hasNoNews: await carriesNoContent(tx, answer.item) });
  }
  await applyFreedCopies(tx);
  await tellOfFailedPins(tx, having("pin_failed"));
  await settleAnswered(tx, having("accepted", "conflict", "signer_refused"));

  await audit(tx, phone, { recordType: "student", recordId: phone.studentId, action: "sync" });
  return held;
}
