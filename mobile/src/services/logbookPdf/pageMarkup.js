import {
  countOf,
  describePlacementDates,
  formatCount,
  formatHours,
  fullStamp,
  groupByPatient,
} from "@practicum-logbook/domain";
import { markup } from "./markup.js";
import { patientMarkup, recordMarkup } from "./recordMarkup.js";
import { figure, progressMarkup, standingMarkup } from "./standingMarkup.js";
import { STYLESHEET } from "./stylesheet.js";

const conflictsMarkup = (count) =>
  markup`<p><b>This logbook has ${countOf(count, "unsettled conflict")}.</b> Where the phone and the program hold
    different copies of a record, it may be missing here or out of date, and its hours are not counted.</p>`;

function headerMarkup({ profile, onePlacement, madeAt, conflictCount, standing }) {
  const study = [profile.program.name, profile.cohortName, profile.email].filter(Boolean).join(" · ");
  return markup`<header>
    <p class="kicker">Practicum logbook · ${onePlacement?.siteName ?? "All placements"}</p>
    <h1>${profile.name}</h1>
    <p>${study}</p>${progressMarkup(standing)}
    <p class="muted">Made on the student's phone on ${fullStamp(madeAt)}. Drafts are left out, and only verified
      items count. The program's website holds the official record.</p>
    ${conflictCount > 0 && conflictsMarkup(conflictCount)}
  </header>`;
}

function hoursMarkup({ hours }) {
  const rows = hours.map(
    ({ placement, awaitingHours, verifiedHours }) =>
      markup`<tr><td>${placement.siteName}</td><td class="dates">${describePlacementDates(placement)}</td>
      ${[awaitingHours, verifiedHours].map(formatHours).map(figure)}</tr>`,
  );
  return markup`<h2>Hours</h2><table>
    <thead><tr><th>Placement</th><th>Dates</th><th class="figure">Awaiting</th><th class="figure">Verified</th></tr></thead>
    <tbody>${rows}</tbody></table>`;
}

function listMarkup(title, records, { signatures }) {
  const articles = groupByPatient(records).map((group) =>
    group.contact ? patientMarkup(group, signatures) : recordMarkup(group.records[0], signatures),
  );
  return markup`<h2>${title} (${formatCount(records.length)})</h2>
    ${articles.length > 0 ? articles : markup`<p class="muted">None has been submitted.</p>`}`;
}

// One signature covers a whole sitting, so each is drawn once and used by its records.
function drawingsMarkup(signatures) {
  const paths = [...signatures].map(([id, path]) => path && markup`<path id="s${id}" d="${path}"/>`);
  return markup`<svg class="drawings" aria-hidden="true"><defs>${paths}</defs></svg>`;
}

/**
 * The whole logbook as one page that needs no network.
 * @param {object} logbook as `makeLogbookPdf` gathers it
 * @returns {string}
 */
export function pageSource(logbook) {
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Practicum logbook: ${logbook.profile.name}</title><style>${STYLESHEET}</style></head><body>
    ${drawingsMarkup(logbook.signatures)}${headerMarkup(logbook)}${hoursMarkup(logbook)}${standingMarkup(logbook)}
    ${listMarkup("Entries", logbook.records.entry, logbook)}${listMarkup("Shifts", logbook.records.shift, logbook)}
  </body></html>`.source;
}
