import { z } from "zod";
import { LIMITS } from "../limits.js";
import { stampSchema, textSchema } from "../schemas/fields.js";
import { formatHours, shiftHours } from "../shifts/shift.js";
import { describeShiftTimes, isOvernight } from "../shifts/shiftTimes.js";
import { MINUTE } from "../utils/time.js";
import { alone, placementId } from "./common.js";

const time = (label) => ({
  label,
  schema: stampSchema,
  isPreset: true,
  words: (stamp, _shift, { when }) => when(stamp),
});

const lengthOf = ({ start, end }) => Date.parse(end) - Date.parse(start);

/** @type {import("./index.js").Kind} */
export const shiftKind = {
  fields: {
    start: { format: 1, ...time("Start") },
    end: { format: 1, ...time("End"), unset: null },
    breakMinutes: {
      format: 2,
      schema: z.int32("Breaks are a whole number of minutes, 0 or more.").min(0),
      unset: 0,
      label: "Breaks",
      words: (minutes) => `${minutes} min`,
    },
    placementId,
    absenceReason: {
      format: 1,
      schema: textSchema("The reason", LIMITS.absenceReasonLength),
      unset: null,
      label: "Absence reason",
      shape: "prose",
    },
  },
  together: {
    date: { fields: ["start"], label: "Date", words: (start, _shift, { day }) => day(start), phrase: alone },
    times: {
      fields: ["start", "end"],
      label: "Times",
      words: (_start, shift) => describeShiftTimes(shift) + (isOvernight(shift) ? " the next day" : ""),
      phrase: alone,
    },
    hours: {
      fields: ["end"],
      label: "Hours",
      words: (_end, shift) => formatHours(shiftHours(shift)),
      phrase: alone,
    },
  },
  hashedFirst: ["placementId", "start", "end", "absenceReason"],
  // A shift with no end has no length, and breaks neither rule.
  rules: [
    { path: ["end"], error: "The end must be after the start.", holds: (shift) => !(lengthOf(shift) < 0) },
    {
      path: ["breakMinutes"],
      error: "The breaks must be shorter than the shift.",
      holds: (shift) => !(shift.breakMinutes > 0 && shift.breakMinutes * MINUTE >= lengthOf(shift)),
    },
  ],
};
