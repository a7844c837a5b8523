import {
  countOf,
  describePatient,
  describeShiftTimes,
  ENTRY_ROLES,
  ENTRY_TYPES,
  formatDate,
  SIGNATURE_BOX,
  STATUSES,
  timelineOf,
  writtenTime,
} from "@practicum-logbook/domain";
import { markup } from "./markup.js";

// Shorter text is kept on one page with its signature.
const MAY_BREAK_OVER = 800;

/**
 * Writes a stamp in full, as a record that is read years later needs it.
 * @param {string} stamp
 * @returns {string}
 */
export const fullStamp = (stamp) => `${formatDate(stamp)}, ${writtenTime(stamp)}`;

function factsOf(record, siteName) {
  if (record.recordType === "shift") return [formatDate(record.start), describeShiftTimes(record), siteName];
  return [
    fullStamp(record.occurredAt),
    siteName,
    ENTRY_TYPES[record.type],
    record.skill?.code,
    ENTRY_ROLES[record.role],
    describePatient(record) && `Patient: ${describePatient(record)}`,
    record.photoIds.length > 0 && `${countOf(record.photoIds.length, "photo")}, not printed`,
    record.score !== null && `Score ${record.score}`,
  ];
}

// Runs of empty lines would print as empty pages.
function textMarkup(text) {
  const lines = text
    .trimEnd()
    .split("\n")
    .map((line) => line.trimEnd());
  return text && markup`<p class="text">${lines.join("\n").replace(/\n{3,}/g, "\n\n")}</p>`;
}

function signatureMarkup({ signatureId, preceptorName }, signatures) {
  if (!signatures.get(signatureId)) return markup`<p class="missing">Signature not on this phone</p>`;
  return markup`<svg class="signature" role="img" aria-label="Signature of ${preceptorName}"
    viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"><use href="#s${signatureId}"/></svg>`;
}

function howSigned({ channel, verified }) {
  if (channel === "online") return "signed online";
  return verified ? "signed on a phone, PIN verified" : "signed on a phone, PIN not verified yet";
}

function remarkMarkup({ title, at, comment, signOff }, signatures) {
  return markup`<div class="remark row"><div>
    <p><b>${title}</b></p>
    <p class="muted">${fullStamp(at)}${signOff && ` · ${howSigned(signOff)}`}</p>
    ${textMarkup(comment)}
  </div>${signOff?.signatureId && !signOff.disownedAt && signatureMarkup(signOff, signatures)}</div>`;
}

function statusMarkup({ status, syncState }) {
  if (syncState === "conflict") return markup`<span class="status">NOT VERIFIED · In conflict</span>`;
  return markup`<span class="status ${status}">${status !== "verified" && "NOT VERIFIED · "}${STATUSES[status]}</span>`;
}

/**
 * One entry or shift, with its status, sign-offs and feedback.
 * @param {object} record with its `title`, `skill` and `feedback`
 * @param {string | undefined} siteName
 * @param {Map<string, string | null>} signatures paths by id
 * @returns {import("./markup.js").Markup}
 */
export function recordMarkup(record, siteName, signatures) {
  const text = record.narrative ?? record.absenceReason ?? "";
  const remarks = timelineOf(record, record.feedback).filter(({ kind }) => kind !== "status");
  return markup`<article class="${text.length > MAY_BREAK_OVER && "long"}">
    <div class="heading row">
      <div><h3>${record.title}</h3><p class="muted">${factsOf(record, siteName).filter(Boolean).join(" · ")}</p></div>
      ${statusMarkup(record)}
    </div>
    ${textMarkup(text)}
    ${remarks.reverse().map((remark) => remarkMarkup(remark, signatures))}
  </article>`;
}
