import { expect, test } from "vitest";
import { dateReader as readerOf } from "./dates.js";

const dateReader = (texts, order) => readerOf(texts, { order, now: Date.UTC(2027, 0, 6) });
const readAlone = (text, order) => dateReader([text], order)(text);

test.each([
  "2027-03-31",
  "2027/3/31",
  "2027.03.31",
  "20270331",
  "46477",
  "2027-03-31T23:30:00-08:00",
  "2027-03-31 00:00:00",
  "31 March 2027",
  "31-Mar-27",
  "31MAR2027",
  "Wednesday, March 31, 2027",
  "Mar. 31st, 2027",
  "31st of March 2027",
  "31/03/2027",
  "31.3.2027",
  "3/31/2027",
  "3/31/27",
  "3/31/2027 12:00:00 AM",
])("%s is 31 March 2027", (text) => {
  expect(readAlone(text)).toEqual({ value: "2027-03-31" });
});

test("September may have four letters, and a day may equal its month", () => {
  expect(readAlone("9 Sept 2027")).toEqual({ value: "2027-09-09" });
  expect(readAlone("09/09/2027")).toEqual({ value: "2027-09-09" });
});

test.each(["2027-02-29", "31/04/2027", "March 2027", "soon", "1 J 2027", "0207-03-01", "13/13/2027"])(
  "%s is not a date",
  (text) => {
    expect(readAlone(text).problem).toMatch(/not a date/);
  },
);

test("a date that reads two ways is not guessed, and both readings are named", () => {
  expect(readAlone("03/04/2027")).toEqual({
    ambiguous: true,
    problem: expect.stringContaining("3 April 2027 or 4 March 2027"),
  });
});

test("the coordinator's choice settles the order", () => {
  expect(readAlone("03/04/2027", "dmy")).toEqual({ value: "2027-04-03" });
  expect(readAlone("03/04/2027", "mdy")).toEqual({ value: "2027-03-04" });
  expect(readAlone("31/03/2027", "mdy").problem).toMatch(/not a date/);
});

test("the file's other dates settle the order, unless they disagree", () => {
  expect(dateReader(["03/04/2027", "30/06/2027"])("03/04/2027")).toEqual({ value: "2027-04-03" });
  expect(dateReader(["03/04/2027", "06/30/2027"])("03/04/2027")).toEqual({ value: "2027-03-04" });
  expect(dateReader(["03/04/2027", "06/30/2027", "30/06/2027"])("03/04/2027").ambiguous).toBe(true);
  expect(dateReader(["03/04/2027", "2027-06-30"])("03/04/2027").ambiguous).toBe(true);
});

test("27 is never taken for a day unasked if it could be the year", () => {
  expect(dateReader(["27-03-01", "27-03-31"])("27-03-31")).toEqual({ value: "2027-03-31" });
  expect(dateReader(["01/03/27", "31/03/27"])("31/03/27")).toEqual({ value: "2027-03-31" });
  expect(readAlone("27-03-31").problem).toContain("27 March 2031 or 31 March 2027");
  expect(readAlone("27-03-31", "ymd")).toEqual({ value: "2027-03-31" });
});
