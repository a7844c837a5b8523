import { AGE_BANDS, LIST_PICKS, LIST_TARGETS } from "@practicum-logbook/domain";
import { choiceCell, codeCell, textCell } from "../cells.js";
import { requireShared, spelledAlike } from "./groups.js";

/** @type {import("./plan.js").CurriculumSheet} */
export const LISTS_SHEET = {
  name: "lists",
  readers: {
    list: textCell(60),
    code: codeCell,
    label: textCell(120),
    on: choiceCell(LIST_TARGETS),
    pick: choiceCell(LIST_PICKS),
    ageBand: choiceCell(AGE_BANDS),
  },
  // Signed entries hold the code as it was first spelled.
  identify: (row, stored) => ({ code: (stored ?? row).code }),
  settle(read, _curriculum, { faults }) {
    const rows = spelledAlike(read, "list");
    requireShared(rows, "list", ["on", "pick"], faults);
    for (const { line, ageBand, on, pick } of rows) {
      if (ageBand && (on !== "patient" || pick !== "one")) {
        faults.add(line, "A patient has one age. Empty ageBand, or set on to patient and pick to one.");
      }
    }
    return rows;
  },
  wordsFor: ({ list, label, on, pick, ageBand }) => ({
    List: list,
    Label: label,
    On: on,
    Pick: pick,
    "Age band": AGE_BANDS[ageBand] ?? null,
  }),
};
