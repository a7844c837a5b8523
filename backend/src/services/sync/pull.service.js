import { LIMITS } from "@practicum-logbook/domain";
import { readTransaction } from "../../db/database.js";
import { findEventHash, findHead } from "../../db/log.queries.js";
import { listMessagesSince } from "../../db/messages.queries.js";
import { listDeletionsSince, listRecordsSince } from "../../db/records.queries.js";
import { noteSync } from "./lastSync.js";
import { locateMark, markOf } from "../audit/trail.service.js";
import { loadReference } from "./reference.service.js";
import { utcStamp } from "../../utils/time.js";

// Server copies are stored as JSON, so a page is joined from text and nothing is parsed.

/** @typedef {{ seq: number, list: string, json: string }} Change `list` is where it goes in the reply */

const RECORDS_PER_READ = 500;
const LIST_OF = { entry: "entries", shift: "shifts" };

// Reading in steps keeps a page of long narratives from loading several times what it can send.
async function readRecords(trx, studentId, since, limit) {
  const changes = [];
  let characters = 0;
  while (changes.length < limit && characters <= LIMITS.pullBytes) {
    const wanted = Math.min(RECORDS_PER_READ, limit - changes.length);
    const rows = await listRecordsSince(trx, studentId, changes.at(-1)?.seq ?? since, wanted);
    for (const { seq, recordType, copy } of rows) {
      changes.push({ seq, list: LIST_OF[recordType], json: copy });
      characters += copy.length;
    }
    if (rows.length < wanted) break;
  }
  return changes;
}

/** Each source gives more than a page if it has more, so what is left over shows that there is another. */
async function readPage(trx, studentId, since, limit) {
  const into = (list, rows) => rows.map(({ seq, ...row }) => ({ seq, list, json: JSON.stringify(row) }));
  const changes = [
    ...(await readRecords(trx, studentId, since, limit + 1)),
    ...into("messages", await listMessagesSince(trx, studentId, since, limit + 1)),
    ...into("deleted", await listDeletionsSince(trx, studentId, since, limit + 1)),
  ].sort((one, other) => one.seq - other.seq);
  let characters = 0;
  const end = changes.findIndex(
    ({ json }, at) => at === limit || (characters += json.length) > LIMITS.pullBytes,
  );
  return end === -1 ? { changes, more: false } : { changes: changes.slice(0, Math.max(end, 1)), more: true };
}

async function pullPage(context, trx, student, { since: cursor, head: knownHead, limit }) {
  const head = await findHead(trx, student.id);
  const cursorSeq = await locateMark(trx, head, cursor);
  const reset = cursorSeq === null || (await locateMark(trx, head, knownHead)) === null;
  const since = reset ? 0 : cursorSeq;

  const { changes, more } = await readPage(trx, student.id, since, limit);
  const logSeq = more ? changes.at(-1).seq : head.logSeq;
  const logHash = more ? await findEventHash(trx, student.id, logSeq) : head.logHash;
  const needsReference = reset || !cursor || (since < head.referenceSeq && head.referenceSeq <= logSeq);
  const reference = needsReference ? await loadReference(context, trx, student.id) : null;
  return { changes, cursor: markOf({ logSeq, logHash }), head: markOf(head), more, reset, reference };
}

/**
 * What has changed for a student since a cursor, a page at a time.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} student with the end of their log as it was a moment ago
 * @param {{ since?: string, head?: string, limit: number }} request
 * @returns {Promise<string>} the reply, as JSON
 */
export async function pullChanges(context, student, request) {
  const now = context.clock.now();
  const head = markOf(student);
  const isIdle = request.since === head && (request.head || head) === head;
  const { changes, ...page } = isIdle
    ? { changes: [], cursor: head, head, more: false, reset: false, reference: null }
    : await readTransaction(context.db, (trx) => pullPage(context, trx, student, request));
  await noteSync(context.db, student, now);

  const lists = { entries: [], shifts: [], messages: [], deleted: [] };
  for (const { list, json } of changes) lists[list].push(json);
  const { skillListVersion } = page.reference ?? student;
  const fields = JSON.stringify({ ...page, serverTime: utcStamp(now), skillListVersion }).slice(1, -1);
  return `{${fields},${Object.entries(lists).map(([name, items]) => `"${name}":[${items.join()}]`)}}`;
}
