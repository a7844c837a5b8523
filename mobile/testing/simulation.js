import { DAY, isOverruled, overlapProblems } from "@practicum-logbook/domain";
import { listWaiting, skipFailedPhotos } from "../src/services/sync/status.service.js";
import { EVENTS, giveIn } from "./storyEvents.js";
import { noteShown } from "./storyLedger.js";
import { allRecords, markOf } from "./storyRecords.js";
import { readmitGuests } from "./storyGuests.js";
import { allShifts, pendingCount } from "./student.js";

// Random days in a student's life. Every save writes a narrative or times that are used nowhere else, and the
// ledger follows each such mark: it may go only when somebody who could see it chose to replace or delete it.

/**
 * @typedef {object} Ledger
 * @property {Set<string>} kept marks that must reach the server
 * @property {Set<string>} submitted marks that must not end as drafts
 * @property {Set<string>} signedRight marks approved on a phone with the right PIN
 * @property {Set<string>} approvedOnline
 * @property {Set<string>} overruled marks that were rejected, disowned or withdrawn, so need not end as verified
 * @property {Set<string>} takenBack
 * @property {Set<string>} sentBack shifts rejected on a phone, with any PIN
 * @property {string[]} savedIds the record of each save, in order
 * @property {Map<string, string>} savedAs the record that each mark was saved in
 * @property {Set<string>} deletedIds
 * @property {Map<string, { record: object, saves: number }>} shown by sign-off id: each record that a phone showed as
 *   verified or rejected, and how many saves came before its words were first decided
 * @property {Map<string, string>} redacted names that must stay out, each with its entry's id
 * @property {Map<string, string>} asked the address that a guest gave for each mark
 * @property {Map<string, string>} corrected for each correction's mark, the student's mark that it was made from
 * @property {Set<string>} disturbedIds records where staff edited or undid a rejection, or decided on what an unsent
 *   change replaces
 * @property {boolean} hasDisturbedHours one of those is a shift, or a wrong PIN took back a rejected shift's hours
 * @property {string[]} questions the conflicts and overlaps that only a second phone could excuse
 * @property {boolean} hasStaleApproval staff approved what the student had replaced, whose hours may be in other use
 */

const MARK_SETS = [
  "kept",
  "submitted",
  "signedRight",
  "approvedOnline",
  "overruled",
  "takenBack",
  "sentBack",
  "deletedIds",
  "disturbedIds",
];

/**
 * The shifts that hold their time on the server.
 * @param {object} program
 * @returns {Promise<object[]>}
 */
export async function standingShifts(program) {
  return (await program.serverShifts()).filter(({ status }) => ["submitted", "verified"].includes(status));
}

// A photo that the student removed on the phone which took it is gone for the other phone's copy too.
async function giveUpOnLostPhotos({ phone }) {
  for (const { id, waiting } of (await listWaiting(phone)).items) {
    if (waiting.canSkipPhotos && waiting.reason.includes("missing")) await skipFailedPhotos(phone, id);
  }
}

// Only a shift whose time is really taken is excused. Any other that stays refused fails the story.
async function takeBackOverlaps(world, device) {
  for (const shift of (await allShifts(device.phone)).filter(({ waiting }) => waiting?.canTakeBack)) {
    if (!overlapProblems(shift, await standingShifts(world.program), world.clock.now()).start) continue;
    const { hasStaleApproval, hasDisturbedHours, questions, sentBack, approvedOnline } = world.ledger;
    // A rejection on the phone frees hours that an approval online takes back.
    const wasFreed = [...sentBack].some((mark) => approvedOnline.has(mark));
    if (!hasStaleApproval && !hasDisturbedHours && !wasFreed) questions.push(`${markOf(shift)} overlaps`);
    await giveIn(world, device, shift);
  }
}

// A preceptor's approval stays refused for an overruled record, and for a shift that a restore has put beside a verified one.
async function withdrawHopeless(world, device) {
  for (const record of (await allRecords(device.phone)).filter(({ waiting }) => waiting?.canWithdraw)) {
    const copy = await world.program.serverCopy(record.id);
    if (!copy) continue;
    const verified = (await standingShifts(world.program)).filter(({ status }) => status === "verified");
    const isTaken = copy.start && overlapProblems(copy, verified, world.clock.now()).start;
    if (isOverruled(copy) || isTaken) await giveIn(world, device, record);
  }
}

/**
 * Plays some events, then lets the faults stop and every phone sync until nothing changes.
 * @param {object} start a world from `createWorld`
 * @param {{ twoPhones: boolean, keepMine: boolean,
 *   events: ({ name: string } & import("./storyEvents.js").Dice)[] }} story
 * @returns {Promise<{ ledger: Ledger, phones: object[] }>}
 */
export async function simulate(start, { twoPhones, keepMine, events }) {
  const sets = Object.fromEntries(MARK_SETS.map((name) => [name, new Set()]));
  const ledger = {
    ...sets,
    asked: new Map(),
    savedIds: [],
    savedAs: new Map(),
    shown: new Map(),
    redacted: new Map(),
    corrected: new Map(),
    questions: [],
    hasDisturbedHours: false,
    hasStaleApproval: false,
  };
  const devices = twoPhones ? [start.device, await start.program.addPhone()] : [start.device];
  const world = { ...start, devices, beganAt: start.clock.now(), saves: 0, ledger };
  await EVENTS.backUp(world);

  for (const event of events) {
    await EVENTS[event.name](world, devices[event.phone % devices.length], event);
    await noteShown(world);
  }

  for (const device of devices) await EVENTS.finishEditing(world, device, { flag: false });
  for (let round = 0, quietRounds = 0; round < 12 && quietRounds < 2; round += 1) {
    let busy = false;
    for (const device of devices) {
      device.requests.length = 0;
      await EVENTS.sync(world, device);
      busy ||= device.requests.length > 1 || (await pendingCount(device.phone)) > 0;
      await EVENTS.resolve(world, device, { flag: keepMine });
      // A rejection that waited for its guest may be about to free the hours.
      if (!(await readmitGuests(world, device.phone))) await takeBackOverlaps(world, device);
      await withdrawHopeless(world, device);
      if (twoPhones) await giveUpOnLostPhotos(device);
    }
    quietRounds = busy ? 0 : quietRounds + 1;
    // A lock on a PIN lasts until the next day.
    if (busy && round > 1) world.clock.advance(round % 3 === 0 ? DAY : 0);
  }
  return { ledger, phones: devices.map(({ phone }) => phone) };
}
