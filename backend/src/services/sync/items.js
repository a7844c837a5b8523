import {
  FORMAT_HEADER,
  formatOf,
  parseOrRefuse,
  pushItemSchemaFor,
  REMARK_TYPES,
  RuleError,
  subjectOf,
} from "@practicum-logbook/domain";
import { openSealed } from "./restores/seals.js";

/**
 * @typedef {object} PushItem
 * @property {string} id as the client gave it, for its result
 * @property {string | null} recordId the entry or shift that it is about, as far as can be told
 * @property {object} [change] the parsed item
 * @property {RuleError} [fault] why it could not be parsed
 */

const ID = /^[\w-]{1,64}$/;

const idOrNull = (value) => (typeof value === "string" && ID.test(value) ? value : null);

/**
 * Tells whether an item hands back a remark, which changes no entry or shift.
 * @param {{ action?: string, recordType?: string } | undefined} item
 * @returns {boolean}
 */
export const bringsRemark = (item) => item?.action === "restore" && REMARK_TYPES.includes(item.recordType);

function recordIdOf(item) {
  const record = item?.record ?? {};
  if (item?.recordType === "message" || bringsRemark(item)) return null;
  return idOrNull(
    ["signOff", "mailSignOff"].includes(item?.recordType) ? subjectOf(record)?.recordId : record.id,
  );
}

function openCopy({ secrets, studentId }, { recordType, record }) {
  const copy = openSealed(secrets, recordType, record);
  if (copy?.studentId === studentId) return copy;
  throw new RuleError("wrong_seal", "This is not a copy that the server gave you, exactly as it came.");
}

function parseItem(item, { format, ...caller }) {
  const change = parseOrRefuse(pushItemSchemaFor(item), item);
  if (change.action === "restore") change.record = openCopy(caller, item);
  const needed = formatOf(change.recordType, change.record);
  if (needed <= format) return change;
  throw new RuleError("invalid", `This item needs the header ${FORMAT_HEADER}: ${needed}.`);
}

/**
 * Parses one item of a push. A malformed one fails alone, and still holds back its record's later items.
 * @param {any} item
 * @param {{ format: number, studentId: string, secrets: import("../../config/secrets.js").Secrets }} caller
 * @returns {PushItem}
 */
export function readItem(item, caller) {
  const id = idOrNull(item?.id) ?? "";
  const recordId = recordIdOf(item);
  try {
    return { id, recordId, change: parseItem(item, caller) };
  } catch (fault) {
    if (!(fault instanceof RuleError)) throw fault;
    return { id, recordId, fault };
  }
}
