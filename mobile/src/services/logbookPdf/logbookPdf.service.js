import {
  foldText,
  idsOfPlacement,
  listedIdOf,
  RuleError,
  toStamp,
  writtenDate,
} from "@practicum-logbook/domain";
import { feedbackAbout } from "../../db/program/messages.js";
import { readMeta } from "../../db/meta.js";
import { printableIds, signaturesAmong } from "../../db/logbook/printable.js";
import { findRecords, RECORD_TYPES } from "../../db/logbook/records.js";
import { conflictIds } from "../../db/sync/serverCopies.js";
import { withTitles } from "../logbook/describe.js";
import { hoursAt } from "../logbook/hours.js";
import { readReference } from "../program/reference.service.js";
import { readStanding, readStandingAt } from "../program/standing.service.js";
import { pageSource } from "./pageMarkup.js";
import { cutIntoParts } from "./parts.js";
import { drawNothing, recordMarkup } from "./recordMarkup.js";
import { openSignatureBook, signatureIdsOf } from "./signatureBook.js";

const RECORDS_PER_READ = 250;
const NAME_LENGTH = 60;

async function readRecords(tx, ids) {
  // One may have gone back to draft since its id was listed.
  const found = (await findRecords(tx, ids)).filter(({ status }) => status !== "draft");
  const records = new Map(
    (await withTitles(tx, found)).map((record) => [record.id, { ...record, feedback: [] }]),
  );
  for (const message of await feedbackAbout(tx, [...records.keys()])) {
    records.get(message.recordId).feedback.push(message);
  }
  return [...records.values()];
}

const outlineOf = (record) => ({
  id: record.id,
  recordType: record.recordType,
  type: record.type,
  contactId: record.contactId,
  at: record.occurredAt ?? record.start,
  length: recordMarkup(record, drawNothing).source.length,
  signatureIds: signatureIdsOf(record),
});

// Each page is a read of its own, so that a long logbook doesn't hold up the screens or a sync.
async function planParts(phone, placementIds, onProgress) {
  const signatureBook = openSignatureBook(phone);
  const outlines = [];
  let ids = [];
  for (const recordType of RECORD_TYPES)
    ids = ids.concat(await phone.db.read((tx) => printableIds(tx, recordType, placementIds)));
  for (let at = 0; at < ids.length; at += RECORDS_PER_READ) {
    onProgress(at / ids.length);
    const records = await phone.db.read((tx) => readRecords(tx, ids.slice(at, at + RECORDS_PER_READ)));
    await signatureBook.collect(records);
    outlines.push(...records.map(outlineOf));
  }
  const totalOf = (type) => [type, outlines.filter(({ recordType }) => recordType === type).length];
  return {
    parts: cutIntoParts(outlines, signatureBook.lengths),
    totals: Object.fromEntries(RECORD_TYPES.map(totalOf)),
  };
}

async function readCounts(tx, placements, onePlacement) {
  const hours = await hoursAt(tx, placements);
  return {
    hours: hours.filter(({ placement }) => !onePlacement || placement.id === onePlacement.id),
    standing: await readStanding(tx),
    standingHere: onePlacement && (await readStandingAt(tx, onePlacement.id)),
  };
}

function fileNameOf({ profile, onePlacement, madeAt, partName }) {
  const slug = (text) =>
    foldText(text)
      .match(/[a-z0-9]+/g)
      .join("-");
  const name = slug(`logbook ${profile.name} ${onePlacement?.siteName ?? ""}`).slice(0, NAME_LENGTH);
  return `${name}-${slug(`${writtenDate(madeAt)} ${partName}`)}.pdf`;
}

/**
 * Plans the printed logbook: hours, requirements, skills, credit, and every entry and shift but drafts.
 * It settles which part each record is in, so that none is missed or doubled if a sync comes between two parts.
 * It works with no signal.
 * @param {import("../phone.js").Phone} phone
 * @param {string | null} placementId `null` for every placement
 * @param {(fraction: number) => void} [onProgress]
 * @returns {Promise<{ parts: import("./parts.js").Outline[][] }>} a plan for `layOutPdfPart`
 * @throws {RuleError} until the first download has ended, since part of a logbook would pass for the whole
 */
export async function planLogbookPdf(phone, placementId, onProgress = () => {}) {
  const { db, clock } = phone;
  if (!(await db.read(readMeta)).downloaded) {
    throw new RuleError(
      "still_downloading",
      "Your logbook is still downloading to this phone. Sync until it has finished, then make the PDF.",
    );
  }
  const { profile, placements, credits } = await db.read((tx) => readReference(tx, clock.now()));
  const onePlacement = placements.find(({ id }) => id === listedIdOf(placements, placementId)) ?? null;
  return {
    profile,
    onePlacement,
    madeAt: toStamp(clock.now()),
    credits,
    ...(await db.read((tx) => readCounts(tx, placements, onePlacement))),
    conflictCount: (await db.read(conflictIds)).length,
    ...(await planParts(phone, onePlacement && idsOfPlacement(placements, onePlacement.id), onProgress)),
  };
}

/**
 * Lays out one part of a planned logbook. Only its records are read.
 * @param {import("../phone.js").Phone} phone
 * @param {Awaited<ReturnType<typeof planLogbookPdf>>} plan
 * @param {number} index
 * @returns {Promise<{ html: string, fileName: string, missingSignatures: number }>} `missingSignatures` were
 *   drawn on another phone and could not be fetched; the page says so in their place
 */
export async function layOutPdfPart({ db }, { parts, ...logbook }, index) {
  const ids = parts[index].map(({ id }) => id);
  const records = await db.read((tx) => readRecords(tx, ids));
  const signatureIds = [...new Set(records.flatMap(signatureIdsOf))];
  const drawn = (await db.read((tx) => signaturesAmong(tx, signatureIds))).filter(({ path }) => path);
  const part = {
    ...logbook,
    records,
    signatures: new Map(drawn.map(({ id, path }) => [id, path])),
    isFirst: index === 0,
    partName: parts.length > 1 ? `Part ${index + 1} of ${parts.length}` : "",
  };
  const missingSignatures = signatureIds.length - drawn.length;
  return { html: pageSource(part), fileName: fileNameOf(part), missingSignatures };
}
