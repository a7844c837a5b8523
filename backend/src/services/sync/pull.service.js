import { readTransaction } from "../../db/database.js";
import { findEventHash, findHead } from "../../db/audit/log.queries.js";
import { noteSync } from "./lastSync.js";
import { locateMark, markOf } from "../audit/trail.service.js";
import { readPage } from "./pages.js";
import { loadReference } from "./reference.service.js";
import { listUncounted } from "./restores/uncounted.js";
import { utcStamp } from "../../utils/time.js";

async function pullPage(context, trx, student, { since: cursor, head: knownHead, ...paging }) {
  const head = await findHead(trx, student.id);
  const cursorSeq = await locateMark(trx, head, cursor);
  const reset = cursorSeq === null || (await locateMark(trx, head, knownHead)) === null;
  const since = reset ? 0 : cursorSeq;

  const { changes, ends } = await readPage(context, trx, student.id, since, paging);
  const marks = [];
  for (const logSeq of ends)
    marks.push(markOf({ logSeq, logHash: await findEventHash(trx, student.id, logSeq) }));
  const [next = markOf(head), ...ahead] = marks;
  const [logSeq = head.logSeq] = ends;
  const needsReference = reset || !cursor || (since < head.referenceSeq && head.referenceSeq <= logSeq);
  const reference = needsReference ? await loadReference(context, trx, student.id) : null;
  const page = { changes, cursor: next, head: markOf(head), more: ends.length > 0, reset, reference };
  if (reference) page.uncounted = await listUncounted(context.secrets, trx, student.id);
  return ahead.length > 0 ? { ...page, ahead } : page;
}

/**
 * What has changed for a student since a cursor, a page at a time.
 * @param {import("../../context.js").Context} context
 * @param {import("../auth/session.service.js").User} student with the end of their log as it was a moment ago
 * @param {{ since?: string, head?: string, limit: number, ahead: number, format: number }} request
 * @returns {Promise<string[]>} the pieces of the reply's JSON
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
  for (const { list, json } of changes) lists[list].push(lists[list].length > 0 ? `,${json}` : json);
  const { skillListVersion } = page.reference ?? student;
  const fields = JSON.stringify({ ...page, serverTime: utcStamp(now), skillListVersion }).slice(1, -1);
  return [
    "{",
    fields,
    ...Object.entries(lists).flatMap(([name, items]) => [`,"${name}":[`, ...items, "]"]),
    "}",
  ];
}
