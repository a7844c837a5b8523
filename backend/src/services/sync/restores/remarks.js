import { cutsMissedBy, cutterFor, groupBy, mapValues, textsOf } from "@practicum-logbook/domain";
import { findRecords } from "../../../db/records/records.queries.js";
import { findSignerIds } from "../../../db/signOff/signOffs.queries.js";
import { cutterAbout } from "../../records/removedWords.js";
import { accepted, conflict } from "../../records/results.js";
import { waitFor } from "./handBacks.js";
import { REMARKS } from "./remarkKinds.js";

// A remark is a message, or a sign-off that will never count. One that is handed back is stored if it is missing,
// and nobody is told of it again. Otherwise its text can only lose the words that a redaction has cut.

async function loadFacts(trx, studentId, handed) {
  const each = (pick) => handed.flatMap(({ recordType, record }) => REMARKS[recordType][pick](record));
  const stored = new Map();
  for (const [type, some] of groupBy(handed, ({ recordType }) => recordType)) {
    const ids = some.map(({ record }) => record.id);
    for (const remark of await REMARKS[type].find(trx, studentId, ids)) stored.set(remark.id, remark);
  }
  const records = await findRecords(trx, new Set(each("recordIdsOf")));
  const own = records.filter(({ copy }) => copy.studentId === studentId);
  return {
    stored,
    authorIds: new Set(await findSignerIds(trx, new Set(each("authorIdsOf")))),
    subjects: new Map(own.map((record) => [record.copy.id, record])),
  };
}

/**
 * Loads what is needed to take the remarks that a phone hands back after a restore.
 * @param {import("../../../context.js").Context} context
 * @param {import("../../../db/database.js").Database} trx
 * @param {import("../loadPush.js").Push} push
 * @param {{ recordType: string, record: object }[]} handed whose seals have been checked
 */
export async function openRemarks(context, trx, { student, changes, records }, handed) {
  const { id: studentId, programId } = student;
  const { stored, authorIds, subjects } = await loadFacts(trx, studentId, handed);
  const taken = mapValues(REMARKS, () => []);

  // This push may have brought the record back too.
  function recordOf(id) {
    const pushed = records.get(id);
    return pushed?.copy.studentId === studentId ? pushed : (subjects.get(id) ?? { copy: { id, studentId } });
  }

  function takeCuts(held, remark, [entryId]) {
    const passages = cutsMissedBy(held, remark);
    if (passages.length === 0) return;
    const cutter = cutterFor([{ passages, photoIds: [] }]);
    changes.log.append({ studentId, action: "redact", recordType: "entry", recordId: entryId });
    changes.cutTraces({ entryId, studentId, programId, cutter, cutSigned: () => ({}) });
  }

  return {
    /** Takes one remark, and gives its result. It throws a `RuleError` if the remark must wait. */
    take({ recordType: type, record: remark }) {
      const kind = REMARKS[type];
      const recordIds = kind.recordIdsOf(remark);
      const about = recordIds.map(recordOf);
      const held = stored.get(remark.id);
      if (held) {
        // A phone chooses a sign-off's id, and could give it to another after the restore.
        if (held[kind.time] === remark[kind.time]) {
          takeCuts(held, remark, recordIds);
          kind.takeNews?.(changes, held, remark, about);
        }
        return conflict(null);
      }
      if (!kind.authorIdsOf(remark).every((id) => authorIds.has(id)))
        throw waitFor("unknown_preceptor", "its author's login");

      const removals = about.map(({ copy }) =>
        cutterAbout(context, changes.redactions, copy, textsOf(remark)),
      );
      const said = kind.cut(remark, cutterFor(removals));
      const { seq } = kind.note(changes, said, about);
      stored.set(said.id, said);
      taken[type].push({ ...said, programId, seq });
      return accepted(null);
    },

    /** Stores them, after the change set. */
    async save() {
      for (const [type, remarks] of Object.entries(taken))
        await REMARKS[type].store(trx, remarks, context.secrets);
    },
  };
}
