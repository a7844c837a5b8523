import {
  factLine,
  factsOf,
  fullStamp,
  inWords,
  SIGNATURE_BOX,
  STATUSES,
  timelineOf,
} from "@practicum-logbook/domain";
import { markup } from "./markup.js";

// Shorter text is kept on one page with its signature.
const MAY_BREAK_OVER = 800;

function captionOf({ score }, facts) {
  const photos = facts.filter(({ shape }) => shape === "photos").map(({ words }) => `${words}, not printed`);
  // The title gives the hours.
  const line = factLine(facts.filter(({ name }) => name !== "hours"));
  return [line, ...photos, Number.isInteger(score) && `Score ${score}`].filter(Boolean).join(" · ");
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
  if (channel !== "device") return "signed";
  return verified ? "signed on a phone, PIN verified" : "signed on a phone, PIN not verified yet";
}

function remarkMarkup({ title, at, comment, signOff, answers = [] }, signatures) {
  return markup`<div class="remark row"><div>
    <p><b>${title}</b></p>
    <p class="muted">${fullStamp(at)}${signOff && ` · ${howSigned(signOff)}`}</p>
    ${textMarkup(comment)}
    ${answers.map(({ label, words }) => textMarkup(`${label}: ${words}`))}
  </div>${signOff?.signatureId && !signOff.disownedAt && signatureMarkup(signOff, signatures)}</div>`;
}

function statusMarkup({ status, syncState }) {
  if (syncState === "conflict") return markup`<span class="status">NOT VERIFIED · In conflict</span>`;
  return markup`<span class="status ${status}">${status !== "verified" && "NOT VERIFIED · "}${inWords(STATUSES, status)}</span>`;
}

/**
 * One entry or shift, with its status, sign-offs and feedback.
 * @param {object} record with its `title`, names and `feedback`
 * @param {Map<string, string | null>} signatures paths by id
 * @returns {import("./markup.js").Markup}
 */
export function recordMarkup(record, signatures) {
  const facts = factsOf(record);
  const text = facts.flatMap(({ shape, words }) => (shape === "prose" ? words : [])).join("\n\n");
  const remarks = timelineOf(record, record.feedback).filter(({ kind }) => kind !== "status");
  return markup`<article class="${text.length > MAY_BREAK_OVER && "long"}">
    <div class="heading row">
      <div><h3>${record.title}</h3><p class="muted">${captionOf(record, facts)}</p></div>
      ${statusMarkup(record)}
    </div>
    ${textMarkup(text)}
    ${remarks.reverse().map((remark) => remarkMarkup(remark, signatures))}
  </article>`;
}
