import {
  COUNTED_ENTRY,
  foldText,
  openRejection,
  RuleError,
  shiftHours,
  toStamp,
  writtenDate,
} from "@practicum-logbook/domain";
import { feedbackAbout } from "../../db/messages.js";
import { readMeta } from "../../db/meta.js";
import { printableIds } from "../../db/printable.js";
import { findRecords, RECORD_TYPES } from "../../db/records.js";
import { conflictIds } from "../../db/serverCopies.js";
import { countedSkills } from "../../db/skills.js";
import { withTitles } from "../describe.js";
import { readReference } from "../reference.service.js";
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
async function forEachPage(db, placementId, take) {
  for (const recordType of RECORD_TYPES) {
    const ids = await db.read((tx) => printableIds(tx, recordType, placementId));
    while (ids.length > 0)
      await take(await db.read((tx) => readRecords(tx, ids.splice(0, RECORDS_PER_READ))));
  }
}

function tally({ hours, verifiedBySkill }, record) {
  const { recordType, status, role, skillId, placementId } = record;
  if (record.syncState === "conflict") return;
  if (recordType === "shift" && status !== "rejected" && !openRejection(record)) {
    const total = hours.get(placementId) ?? { verified: 0, awaiting: 0 };
    total[status === "verified" ? "verified" : "awaiting"] += shiftHours(record);
    hours.set(placementId, total);
  } else if (status === COUNTED_ENTRY.status && role === COUNTED_ENTRY.role) {
    verifiedBySkill.set(skillId, (verifiedBySkill.get(skillId) ?? 0) + 1);
  }
}

function fileNameOf({ profile, onePlacement, madeAt }) {
  const words = foldText(`logbook ${profile.name} ${onePlacement?.siteName ?? ""}`).match(/[a-z0-9]+/g);
  return `${words.join("-").slice(0, NAME_LENGTH)}-${writtenDate(madeAt)}.pdf`;
}

/**
 * Lays out the logbook for printing: hours, progress by skill, and every entry and shift but drafts.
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
  const { profile, placements } = await db.read((tx) => readReference(tx, clock.now()));
  const onePlacement = placements.find(({ id }) => id === placementId) ?? null;
  const signatureBook = openSignatureBook(phone);
  const logbook = {
    profile,
    onePlacement,
    placements: onePlacement ? [onePlacement] : placements,
    madeAt: toStamp(clock.now()),
    skills: await db.read(countedSkills),
    conflictCount: (await db.read(conflictIds)).length,
    signatures: signatureBook.paths,
    hours: new Map(),
    verifiedBySkill: new Map(),
    records: { entry: [], shift: [] },
  };

  await forEachPage(db, onePlacement?.id ?? null, async (records) => {
    await signatureBook.collect(records);
    for (const record of records) {
      tally(logbook, record);
      logbook.records[record.recordType].push(record);
    }
  });

  const missingSignatures = [...logbook.signatures.values()].filter((path) => !path).length;
  return { html: pageSource(logbook), fileName: fileNameOf(logbook), missingSignatures };
}
