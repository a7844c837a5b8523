import { foldText, idsOfPlacement, RuleError, toStamp, writtenDate } from "@practicum-logbook/domain";
import { feedbackAbout } from "../../db/messages.js";
import { readMeta } from "../../db/meta.js";
import { printableIds } from "../../db/printable.js";
import { findRecords, RECORD_TYPES } from "../../db/records.js";
import { conflictIds } from "../../db/serverCopies.js";
import { withTitles } from "../describe.js";
import { hoursAt } from "../hours.js";
import { readReference } from "../reference.service.js";
import { readStanding, readStandingAt } from "../standing.service.js";
import { pageSource } from "./pageMarkup.js";
import { openSignatureBook } from "./signatureBook.js";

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

// Each page is a read of its own, so that a long logbook doesn't hold up the screens or a sync.
async function forEachPage(db, placementIds, take) {
  for (const recordType of RECORD_TYPES) {
    const ids = await db.read((tx) => printableIds(tx, recordType, placementIds));
    while (ids.length > 0)
      await take(await db.read((tx) => readRecords(tx, ids.splice(0, RECORDS_PER_READ))));
  }
}

async function readCounts(tx, placements, onePlacement) {
  const hours = await hoursAt(tx, placements);
  return {
    hours: hours.filter(({ placement }) => !onePlacement || placement.id === onePlacement.id),
    standing: await readStanding(tx),
    standingHere: onePlacement && (await readStandingAt(tx, onePlacement.id)),
  };
}

function fileNameOf({ profile, onePlacement, madeAt }) {
  const words = foldText(`logbook ${profile.name} ${onePlacement?.siteName ?? ""}`).match(/[a-z0-9]+/g);
  return `${words.join("-").slice(0, NAME_LENGTH)}-${writtenDate(madeAt)}.pdf`;
}

/**
 * Lays out the logbook for printing: hours, requirements, skills, credit, and every entry and shift but drafts.
 * It works with no signal.
 * @param {import("../phone.js").Phone} phone
 * @param {string | null} placementId `null` for every placement
 * @returns {Promise<{ html: string, fileName: string, missingSignatures: number }>} `missingSignatures` were
 *   drawn on another phone and could not be fetched; the page says so in their place
 * @throws {RuleError} until the first download has ended, since part of a logbook would pass for the whole
 */
export async function makeLogbookPdf(phone, placementId) {
  const { db, clock } = phone;
  if (!(await db.read(readMeta)).downloaded) {
    throw new RuleError(
      "still_downloading",
      "Your logbook is still downloading to this phone. Sync until it has finished, then make the PDF.",
    );
  }
  const { profile, placements, credits } = await db.read((tx) => readReference(tx, clock.now()));
  const onePlacement = placements.find(({ id }) => id === placementId) ?? null;
  const signatureBook = openSignatureBook(phone);
  const logbook = {
    profile,
    onePlacement,
    madeAt: toStamp(clock.now()),
    credits,
    ...(await db.read((tx) => readCounts(tx, placements, onePlacement))),
    conflictCount: (await db.read(conflictIds)).length,
    signatures: signatureBook.paths,
    records: { entry: [], shift: [] },
  };

  await forEachPage(db, onePlacement && idsOfPlacement(placements, onePlacement.id), async (records) => {
    await signatureBook.collect(records);
    for (const record of records) logbook.records[record.recordType].push(record);
  });

  const missingSignatures = [...logbook.signatures.values()].filter((path) => !path).length;
  return { html: pageSource(logbook), fileName: fileNameOf(logbook), missingSignatures };
}
