import {
  factLine,
  factsOf,
  factsUnderPatient,
  fieldFact,
  fullStamp,
  groupBy,
  inWords,
  patientTitle,
  SIGNATURE_BOX,
  STATUSES,
  timelineOf,
} from "@practicum-logbook/domain";
import { markup } from "./markup.js";

// Shorter text is kept on one page with its signature.
const MAY_BREAK_OVER = 800;
// The room that an entry's heading takes, in characters of text.
const LINE_LENGTH = 150;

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

/** @typedef {(signOff: object) => import("./markup.js").Markup} DrawSignature */

/**
 * One signature covers a whole sitting, so it is drawn at its first record, and the others give its number.
 * @param {Map<string, string>} paths by id
 * @returns {DrawSignature} for one document, to be called in the order of printing
 */
export function drawingEachOnce(paths) {
  const numbers = new Map();
  return ({ signatureId: id, preceptorName }) => {
    if (!paths.get(id)) return markup`<p class="signed missing">Signature not on this phone</p>`;
    if (numbers.has(id)) return markup`<p class="signed muted">Signature ${numbers.get(id)}, above</p>`;
    numbers.set(id, numbers.size + 1);
    return markup`<p class="signed muted"><svg class="signature" role="img" aria-label="Signature of ${preceptorName}"
      viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"><path d="${paths.get(id)}"/></svg>
      Signature ${numbers.get(id)}</p>`;
  };
}

/** @type {DrawSignature} for markup that is only compared or measured */
export const drawNothing = ({ signatureId }) => markup`${signatureId}`;

function howSigned({ channel, verified }) {
  if (channel === "online") return "signed online";
  if (channel !== "device") return "signed";
  return verified ? "signed on a phone, PIN verified" : "signed on a phone, PIN not verified yet";
}

function remarkMarkup({ title, about, at, comment, signOff, answers = [] }, draw) {
  return markup`<div class="remark row"><div>
    <p><b>${title}</b>${about && `: ${about}`}</p>
    <p class="muted">${fullStamp(at)}${signOff && ` · ${howSigned(signOff)}`}</p>
    ${textMarkup(comment)}
    ${answers.map(({ label, words }) => textMarkup(`${label}: ${words}`))}
  </div>${signOff?.signatureId && !signOff.disownedAt && draw(signOff)}</div>`;
}

function statusMarkup({ status, syncState }) {
  if (syncState === "conflict") return markup`<span class="status">NOT VERIFIED · In conflict</span>`;
  return markup`<span class="status ${status}">${status !== "verified" && "NOT VERIFIED · "}${inWords(STATUSES, status)}</span>`;
}

const proseOf = (facts) => facts.flatMap(({ shape, words }) => (shape === "prose" ? words : [])).join("\n\n");

const remarksOn = (record) =>
  timelineOf(record, record.feedback)
    .filter(({ kind }) => kind !== "status")
    .reverse();

function contentMarkup(heading, record, facts) {
  return markup`<div class="heading row">
      <div>${heading}<p class="muted">${captionOf(record, facts)}</p></div>
      ${statusMarkup(record)}
    </div>
    ${textMarkup(proseOf(facts))}`;
}

/**
 * One entry or shift, with its status, sign-offs and feedback.
 * @param {object} record with its `title`, names and `feedback`
 * @param {DrawSignature} draw
 * @returns {import("./markup.js").Markup}
 */
export function recordMarkup(record, draw) {
  const facts = factsOf(record);
  return markup`<article class="${proseOf(facts).length > MAY_BREAK_OVER && "long"}">
    ${contentMarkup(markup`<h3>${record.title}</h3>`, record, facts)}
    ${remarksOn(record).map((remark) => remarkMarkup(remark, draw))}
  </article>`;
}

// A sitting makes the same remark on each entry. It is printed once, and names the entries that it is about.
function sharedRemarks(records) {
  const remarks = records.flatMap((record) => remarksOn(record).map((remark) => ({ ...remark, record })));
  const alike = [...groupBy(remarks, (remark) => remarkMarkup(remark, drawNothing).source).values()];
  return alike
    .map((same) => {
      const subjects = [...new Set(same.map(({ record }) => record))];
      const names = subjects.map((record) => (record === records[0] ? "the patient contact" : record.title));
      return { ...same[0], about: subjects.length < records.length ? names.join(", ") : "every entry above" };
    })
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
}

/**
 * One patient: the contact, a line with its own status for each skill, and the sign-offs and feedback of them all.
 * @param {{ contact: object, records: object[] }} patient its entries as for `recordMarkup`, the contact first
 * @param {DrawSignature} draw
 * @returns {import("./markup.js").Markup}
 */
export function patientMarkup({ contact, records }, draw) {
  const lineOf = (entry) => {
    const heading = markup`<h4>${fieldFact(entry, "skillId")?.words ?? entry.title}</h4>`;
    return markup`<div class="line">${contentMarkup(heading, entry, factsUnderPatient(entry, contact))}</div>`;
  };
  const length = records.reduce((sum, { narrative }) => sum + narrative.length + LINE_LENGTH, 0);
  return markup`<article class="${length > 2 * MAY_BREAK_OVER && "long"}">
    ${contentMarkup(markup`<h3>${patientTitle(contact)}</h3>`, contact, factsOf(contact))}
    ${records.slice(1).map(lineOf)}
    ${sharedRemarks(records).map((remark) => remarkMarkup(remark, draw))}
  </article>`;
}
