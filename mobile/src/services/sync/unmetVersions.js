import {
  asWritten,
  contentOf,
  followRedaction,
  hashContent,
  newId,
  sameContent,
  toStamp,
  wentOnFrom,
} from "@practicum-logbook/domain";
import { findScratch, putScratch } from "../../db/logbook/scratch.js";
import { leaveNotice } from "../../db/sync/notices.js";
import { itemsFor } from "../../db/sync/queue.js";
import { findConflict } from "../../db/sync/serverCopies.js";
import { findVersions } from "../../db/sync/serverVersions.js";
import { findDoubts } from "../../db/sync/unconfirmed.js";

// A restore can leave a redaction and a version of its entry that never met. That version gives way, but it may
// hold a patient's details and be the only copy of the student's words, so it is kept where nothing sends it.

const recordType = "entry";
const KEPT =
  "Faculty removed a patient's details from this entry after your program's server lost your later version. That version is on this phone only, under Unfinished. Check it for the same details before you save it.";

const isAfter = (time, { at }) => Date.parse(time) > Date.parse(at);

// An entry as it was before its unsent changes.
async function lastAccepted(tx, mine) {
  const unsent = (await itemsFor(tx, mine.id)).filter(({ action }) => action !== "restore");
  if (unsent.length === 0) return mine;
  const history = mine.history.filter(({ at }, step) => step === 0 || isAfter(unsent[0].at, { at }));
  const replaced = JSON.parse(unsent.find((item) => item.replaced)?.replaced ?? null);
  return { ...mine, ...replaced, history, status: history.at(-1).status };
}

// Editing a draft adds no step to its history, so only its revision tells.
function hasWritingOf(copy, version) {
  const hasStep = wentOnFrom(copy, asWritten(version));
  return hasStep && (version.status !== "draft" || copy.revision > version.revision);
}

// Gives a test of whether the redacted text was made from a version, or from one that followed it.
function meetingTest(phone, { copy, redactions, doubt, builtOn }) {
  return async (version) => {
    const hash = await hashContent(phone.crypto, recordType, phone.studentId, version);
    if (redactions.some(({ before }) => before === hash)) return true;
    const isTooLate = (one) => isAfter(builtOn, one) && isAfter(asWritten(version).history.at(-1).at, one);
    if (redactions.some(isTooLate)) return false;
    return !doubt || hasWritingOf(doubt.copy ?? copy, version);
  };
}

async function keepAsForm(tx, phone, recordId, content) {
  const id = newId(phone.crypto);
  // As a corrected copy, it can't make the same work count twice.
  const values = { ...contentOf(recordType, content), id, correctsId: recordId };
  await putScratch(tx, { recordType, recordId: id, savedAt: toStamp(phone.clock.now()), values, base: null });
  await leaveNotice(tx, { recordType, recordId: id, kind: "kept_unfinished", message: KEPT });
}

/**
 * Keeps the student's writing as an unfinished form, if a redaction never met the version that it rests on.
 * It loses what the phone knows to have been removed.
 * @param {import("../../db/connection.js").Sql} tx
 * @param {import("../phone.js").Phone} phone
 * @param {{ mine: object, copy: object, redactions: object[] }} sides the phone's entry, the redacted copy, and
 *   those of its redactions that are news
 */
export async function keepUnmetVersion(tx, phone, { mine, copy, redactions }) {
  // A conflict keeps the student's side already.
  if (await findConflict(tx, mine.id)) return;
  const { updatedAt: builtOn, sealed } = (await findVersions(tx, [mine.id])).get(mine.id) ?? {};
  const doubt = (await findDoubts(tx, [mine.id])).get(mine.id);
  const wasMet = meetingTest(phone, { copy, redactions, doubt, builtOn });
  if (await wasMet(await lastAccepted(tx, mine))) return;

  const met = [doubt?.copy, sealed && (await wasMet(sealed)) && sealed].filter(Boolean);
  const { cut } = followRedaction(met, copy);
  const typed = (await findScratch(tx, mine.id))?.values;
  const versions = typed && typed.narrative !== mine.narrative ? [mine, { ...mine, ...typed }] : [mine];
  const differs = (content) => !sameContent(recordType, content, copy);
  for (const content of versions.map(cut).filter(differs)) await keepAsForm(tx, phone, mine.id, content);
}
