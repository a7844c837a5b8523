import { expect, test } from "vitest";
import { allows, nextStatus, STATUSES } from "../index.js";

const STEPS = [
  "edit",
  "submit",
  "delete",
  "sign",
  "approve",
  "reject",
  "takeBack",
  "discardSignOff",
  "disown",
];

const ALLOWED = [
  ["draft", "edit", "draft"],
  ["draft", "submit", "submitted"],
  ["draft", "delete", null],
  ["submitted", "sign", "signed_pending"],
  ["submitted", "approve", "verified"],
  ["submitted", "reject", "rejected"],
  ["submitted", "takeBack", "draft"],
  ["signed_pending", "approve", "verified"],
  ["signed_pending", "reject", "rejected"],
  ["signed_pending", "discardSignOff", "submitted"],
  ["verified", "disown", "submitted"],
  ["rejected", "edit", "draft"],
  ["rejected", "submit", "submitted"],
  ["rejected", "disown", "submitted"],
];

test.each(ALLOWED)("from %s, %s leads to %s", (status, step, next) => {
  expect(nextStatus(status, step)).toBe(next);
});

test("no other step is allowed", () => {
  const allowed = Object.keys(STATUSES).flatMap((status) =>
    STEPS.filter((step) => allows(status, step)).map((step) => [status, step]),
  );

  expect(allowed).toEqual(ALLOWED.map(([status, step]) => [status, step]));
});

test.each([
  ["verified", "edit", "This can't be done to an item that is verified."],
  ["rejected", "delete", "Only a draft can be deleted."],
])("from %s, %s is refused in plain words", (status, step, message) => {
  expect(() => nextStatus(status, step)).toThrow(expect.objectContaining({ code: "locked", message }));
});
