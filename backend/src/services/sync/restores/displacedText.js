import { contentOf, missedEdits, sameContent, wentOnFrom } from "@practicum-logbook/domain";
import { newServerId } from "../../../utils/crypto.js";
import { blankRecord } from "../recordChanges.js";
import { newsIn } from "./mergeCopies.js";

const KEPT_AS_DRAFT =
  "Your program's server was restored from a backup, and two of your phones had different versions of this. This version is now a draft. Submit it if it is the right one, or delete it.";

// The student wrote the server's text on another phone, and the copy that replaces it did not come from it.
function isDisplaced(student, { recordType, copy: stored }, handed, merged) {
  if (sameContent(recordType, stored, merged) || newsIn(merged, stored, "redactions").length > 0)
    return false;
  const last = stored.history.at(-1);
  if (last.signOffId || last.actorName !== student.name) return false;
  if (missedEdits(handed, stored).length > 0) return true;
  return !wentOnFrom(handed, stored) || (stored.status === "draft" && stored.updatedAt > handed.updatedAt);
}

/**
 * Saves as a new draft any unsigned text that a restored copy is about to replace, and that would then be on no phone,
 * and tells the student.
 * @param {import("../loadPush.js").Push} push
 * @param {import("../../../db/records/records.queries.js").StoredRecord} record as the server has it
 * @param {object} handed
 * @param {object} merged
 */
export function keepDisplacedText({ student, changes }, record, handed, merged) {
  if (!isDisplaced(student, record, handed, merged)) return;
  const { recordType, copy } = record;
  const content = contentOf(recordType, { ...copy, id: newServerId(), correctsId: copy.id });
  const fields = { ...content, status: "draft", ...(recordType === "entry" && { score: null }) };
  const event = { action: "create", actorName: student.name, at: copy.history[0].at };
  changes.revise(blankRecord(student, recordType, content.id), fields, event);
  changes.addMessage({
    kind: "feedback",
    author: student,
    studentIds: [student.id],
    title: "Kept as a draft",
    body: KEPT_AS_DRAFT,
    about: { recordType, recordId: content.id },
  });
}
