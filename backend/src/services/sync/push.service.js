import { RECORD_FORMAT } from "@practicum-logbook/domain";
import { writeTransaction } from "../../db/database.js";
import { newServerId } from "../../utils/crypto.js";
import { announceLocks } from "../signOff/pin.service.js";
import { notFound } from "../../utils/refusal.js";
import { utcStamp } from "../../utils/time.js";
import { readItem } from "./items.js";
import { takePush } from "./takePush.js";
import { keepRemains, saveWaitingRulings } from "../revocations/rulings.js";

/** @typedef {import("../../context.js").Context} Context */
/** @typedef {import("../auth/session.service.js").User} User */

/**
 * Takes a student's changes in order, in one transaction. A phone that had pulled everything gets a new
 * cursor too, so that it need not download what it has just sent.
 * @param {Context} context
 * @param {User} student
 * @param {unknown[]} rawItems
 * @param {{ head?: string, since?: string, format?: number }} [caller] its latest `head`, cursor and format
 * @returns {Promise<{ results: object[], head: string, cursor?: string } | { reset: true, head: string }>}
 */
export async function pushChanges(context, student, rawItems, { head, since, format = RECORD_FORMAT } = {}) {
  const items = rawItems.map((item) =>
    readItem(item, { format, studentId: student.id, secrets: context.secrets }),
  );
  const { reply, lockedIds = [] } = await writeTransaction(context.db, async (trx) => {
    await saveWaitingRulings(context, trx, student);
    const { deleted = [], ...taken } = await takePush(context, trx, student, items, { head, since, format });
    await keepRemains(context, trx, student, deleted);
    return taken;
  });
  if (lockedIds.length > 0) await announceLocks(context, lockedIds);
  return reply;
}

/**
 * Deletes one draft, as a push of that one item would.
 * @param {Context} context
 * @param {User} student
 * @param {{ recordType: string, id: string, changeId?: string, revision?: number, at?: string, head?: string,
 *   format: number }} request
 * @returns {Promise<object>} the item's result with `head`, or a reset
 */
export async function deleteDraft(context, student, { recordType, id, changeId, revision, at, ...caller }) {
  const change = { id: changeId ?? newServerId(), at: at ?? utcStamp(context.clock.now()) };
  const item = { ...change, recordType, action: "delete", revision, record: { id } };
  const { results, ...reply } = await pushChanges(context, student, [item], caller);
  if (results?.[0].error?.code === "not_found") throw notFound(recordType);
  return { ...results?.[0], ...reply };
}
