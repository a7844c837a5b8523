import { DAY, HOUR, MINUTE, REMOVED, toStamp } from "@practicum-logbook/domain";
import { openEntryForm } from "../src/services/logbook/entry.service.js";
import { addPhoto } from "../src/services/logbook/photo.service.js";
import { openShiftForm } from "../src/services/logbook/shift.service.js";
import { addShift, allShifts, logEntry, wholeLog } from "./student.js";
import { aPhoto } from "./world.js";

// What a story needs to know about entries and shifts, so that the same events can happen to both.

const SLOT = 6 * HOUR;
const SLOTS = 7;

/** What comes before the name that each narrative ends with, for a redaction to remove. */
export const NAMING = ", ";

/** For each type of record: how to list, add and open one, and content that no other save has used. */
export const KINDS = {
  entry: {
    onPhone: wholeLog,
    onServer: (program) => program.serverEntries(),
    add: logEntry,
    open: (phone, id) => openEntryForm(phone, { id }),
    async newContent(world, phone, pick) {
      const photoIds = pick % 4 === 0 ? [await addPhoto(phone, aPhoto())] : [];
      return { narrative: `text ${(world.saves += 1)}${NAMING}Patient${world.saves}x`, photoIds };
    },
  },
  shift: {
    onPhone: allShifts,
    onServer: (program) => program.serverShifts(),
    add: addShift,
    open: openShiftForm,
    // Shifts share a few slots of last week, and some run into the next, so that they often overlap.
    newContent(world, _phone, pick) {
      const start = world.beganAt - 7 * DAY + (pick % SLOTS) * SLOT;
      const end = start + (pick % 5 === 0 ? SLOT : HOUR) + (world.saves += 1) * MINUTE;
      return { start: toStamp(start), end: toStamp(end), absenceReason: pick % 9 === 0 ? "Unwell" : null };
    },
  },
};

/**
 * The part of a record's content that is new with every save, by which the ledger follows it.
 * @param {object} record an entry or shift
 * @returns {string}
 */
export const markOf = ({ narrative, start, end }) => narrative?.split(NAMING)[0] ?? `${start} to ${end}`;

/**
 * Every entry and shift on a phone, whole.
 * @param {import("../src/services/phone.js").Phone} phone
 * @returns {Promise<object[]>}
 */
export const allRecords = async (phone) => [...(await wholeLog(phone)), ...(await allShifts(phone))];

/**
 * Tells whether a record's mark went to a redaction of another of its versions.
 * @param {object} record
 * @returns {boolean}
 */
export const isCut = (record) => markOf(record).includes(REMOVED);
