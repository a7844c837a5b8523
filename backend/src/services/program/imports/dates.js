import { formatDate } from "@practicum-logbook/domain";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

// Patterns for the three parts of a date, once its punctuation has become spaces.
const CLEAR_PATTERNS = ["yyyy M d", "yyyy MMMM d", "d MMMM yyyy", "MMMM d yyyy", "d MMMM yy", "MMMM d yy"];
const ORDERED_PATTERNS = { dmy: ["d M yyyy", "d M yy"], mdy: ["M d yyyy", "M d yy"] };
const YEARS = { first: 2000, last: 2099 };
const MID_CENTURY = new Date(2050, 0, 1);
const LONGEST_DATE = 60;

const partsOf = (text) =>
  text
    .slice(0, LONGEST_DATE)
    .toLowerCase()
    .replace(/[t ]\d{1,2}:\d\d.*$/, "")
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b|(?<=\bsep)t\b/g, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3")
    .match(/\d+|\p{L}{3,}/gu)
    ?.join(" ") ?? "";

function firstReading(parts, patterns) {
  for (const pattern of patterns) {
    const date = parse(parts, pattern, MID_CENTURY);
    const year = date.getFullYear();
    if (isValid(date) && year >= YEARS.first && year <= YEARS.last) return format(date, "yyyy-MM-dd");
  }
  return null;
}

/** The date that the text means if the day comes first, and if the month does. */
function readingsOf(text) {
  const parts = partsOf(text);
  const clear = firstReading(parts, CLEAR_PATTERNS);
  return {
    dmy: clear ?? firstReading(parts, ORDERED_PATTERNS.dmy),
    mdy: clear ?? firstReading(parts, ORDERED_PATTERNS.mdy),
  };
}

/** A file that holds 31/03/2027, and nothing like 03/31/2027, puts the day first throughout. */
function orderShownBy(readings) {
  const shown = Object.keys(ORDERED_PATTERNS).filter((order) =>
    readings.some((reading) => reading[order] && !(reading.dmy && reading.mdy)),
  );
  return shown.length === 1 ? shown[0] : undefined;
}

/**
 * Makes a reader for the dates of one file. It never guesses between day and month.
 * @param {string[]} texts every date in the file
 * @param {"dmy" | "mdy"} [chosenOrder] the order that the coordinator says the file uses
 * @returns {(text: string) => { value: string } | { problem: string, ambiguous?: true }}
 */
export function dateReader(texts, chosenOrder) {
  const readings = new Map([...new Set(texts)].map((text) => [text, readingsOf(text)]));
  const order = chosenOrder ?? orderShownBy([...readings.values()]);
  return (text) => {
    const reading = readings.get(text);
    const { dmy, mdy } = reading;
    if (!order && dmy && mdy && dmy !== mdy) {
      const problem = `could be ${formatDate(dmy)} or ${formatDate(mdy)}. Write it as ${dmy} or ${mdy}, or say whether the day or the month comes first.`;
      return { problem, ambiguous: true };
    }
    const date = order ? reading[order] : (dmy ?? mdy);
    if (/^\d{5}([.,]\d+)?$/.test(text)) {
      return {
        problem: "is a spreadsheet's day number, not a date. Format the column as dates and save again.",
      };
    }
    return date
      ? { value: date }
      : { problem: "is not a date. Write it as year-month-day, such as 2027-03-31." };
  };
}
