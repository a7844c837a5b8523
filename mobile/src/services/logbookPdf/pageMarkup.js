import {
  countOf,
  describePlacementDates,
  formatCount,
  formatHours,
  fullStamp,
  groupByPatient,
} from "@practicum-logbook/domain";
import { markup } from "./markup.js";
import { drawingEachOnce, patientMarkup, recordMarkup } from "./recordMarkup.js";
import { figure, progressMarkup, standingMarkup } from "./standingMarkup.js";
import { STYLESHEET } from "./stylesheet.js";

const conflictsMarkup = (count) =>
  markup`<p><b>This logbook has ${countOf(count, "unsettled conflict")}.</b> Where the phone and the program hold
    different copies of a record, it may be missing here or out of date, and its hours are not counted.</p>`;

function headerMarkup({ profile, onePlacement, madeAt, conflictCount, standing, partName }) {
  const study = [profile.program.name, profile.cohortName, profile.email].filter(Boolean).join(" · ");
  return markup`<header>
    <p class="kicker">Practicum logbook · ${onePlacement?.siteName ?? "All placements"}${partName && ` · ${partName}`}</p>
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

function listMarkup(title, recordType, { records, totals, isFirst }, draw) {
  const listed = records.filter((record) => record.recordType === recordType);
  const total = totals[recordType];
  if (total === 0)
    return isFirst && markup`<h2>${title} (0)</h2><p class="muted">None has been submitted.</p>`;
  if (listed.length === 0) return null;
  const articles = groupByPatient(listed).map((group) =>
    group.contact ? patientMarkup(group, draw) : recordMarkup(group.records[0], draw),
  );
  const ofAll = listed.length < total && ` of ${formatCount(total)}`;
  return markup`<h2>${title} (${formatCount(listed.length)}${ofAll})</h2>${articles}`;
}

/**
 * One part of the logbook as a page that needs no network. The first has the hours and the progress.
 * @param {object} part as `layOutPdfPart` gathers it
 * @returns {string}
 */
export function pageSource(part) {
  const draw = drawingEachOnce(part.signatures);
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Practicum logbook: ${part.profile.name}${part.partName && `, ${part.partName}`}</title>
    <style>${STYLESHEET}</style></head><body>
    ${headerMarkup(part)}${part.isFirst && [hoursMarkup(part), standingMarkup(part)]}
    ${listMarkup("Entries", "entry", part, draw)}${listMarkup("Shifts", "shift", part, draw)}
  </body></html>`.source;
}
