import { formatDate } from "@practicum-logbook/domain";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

// Patterns for the three parts of a date, once its punctuation has become spaces.
const CLEAR_PATTERNS = ["yyyy M d", "yyyy MMMM d", "d MMMM yyyy", "MMMM d yyyy", "d MMMM yy", "MMMM d yy"];
const ORDERED_PATTERNS = { dmy: ["d M yyyy", "d M yy"], mdy: ["M d yyyy", "M d yy"], ymd: ["yy M d"] };
const YEARS = { first: 2000, last: 2099 };
const MID_CENTURY = new Date(2050, 0, 1);
const LONGEST_DATE = 60;
// Day 0 of the numbers that Excel, LibreOffice and Google Sheets give to dates.
const SPREADSHEET_DAY_ZERO = new Date(1899, 11, 30);
const LIKELY_YEARS_AWAY = 10;
const ORDERS = Object.keys(ORDERED_PATTERNS);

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

function written(date) {
  const year = date.getFullYear();
  return isValid(date) && year >= YEARS.first && year <= YEARS.last ? format(date, "yyyy-MM-dd") : null;
}

function firstReading(parts, patterns) {
  for (const pattern of patterns) {
    const date = written(parse(parts, pattern, MID_CENTURY));
    if (date) return date;
  }
  return null;
}

/** The date that the text means in each order of day, month and year. */
function readingsOf(text) {
  const parts = partsOf(text);
  const clear = /^\d{5}([.,]\d+)?$/.test(text)
    ? written(addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10)))
    : firstReading(parts, CLEAR_PATTERNS);
  return Object.fromEntries(
    ORDERS.map((order) => [order, clear ?? firstReading(parts, ORDERED_PATTERNS[order])]),
  );
}

/** The orders in which all of a file reads. One with 31/03/2027 puts the day first, and 27-03-01 is not of 2001. */
function possibleOrders(readings, thisYear) {
  const isLikely = (date) => date && Math.abs(parseInt(date, 10) - thisYear) <= LIKELY_YEARS_AWAY;
  const fits = (order) => (reading) =>
    ORDERS.some((other) => isLikely(reading[other])) ? isLikely(reading[order]) : reading[order];
  const dates = readings.filter((reading) => ORDERS.some((order) => reading[order]));
  const orders = ORDERS.filter((order) => dates.every(fits(order)));
  return orders.length > 0 ? orders : ORDERS;
}

/**
 * Makes a reader for the dates of one file. It never guesses between day, month and year.
 * @param {string[]} texts every date in the file
 * @param {{ order?: "dmy" | "mdy" | "ymd", now: number }} known the order that the coordinator says the file uses
 * @returns {(text: string) => { value: string } | { problem: string, ambiguous?: true }}
 */
export function dateReader(texts, { order, now }) {
  const readings = new Map([...new Set(texts)].map((text) => [text, readingsOf(text)]));
  const orders = order ? [order] : possibleOrders([...readings.values()], new Date(now).getFullYear());
  return (text) => {
    const dates = [...new Set(orders.flatMap((one) => readings.get(text)[one] ?? []))];
    if (dates.length === 1) return { value: dates[0] };
    if (dates.length === 0)
      return { problem: "is not a date. Write it as year-month-day, such as 2027-03-31." };
    const problem = `could be ${dates.map(formatDate).join(" or ")}. Write it as ${dates.join(" or ")}, or say which part comes first.`;
    return { problem, ambiguous: true };
  };
}
