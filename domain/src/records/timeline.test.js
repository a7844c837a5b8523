import { expect, test } from "vitest";
import { openRejection, shownSignedAt, timelineOf } from "../index.js";

const at = (time) => `2027-03-02T${time}:00+11:00`;
const change = (status, time, signOffId) => ({ status, at: at(time), signOffId });
const signOff = (id, decision, time, comment) => ({
  id,
  decision,
  comment,
  preceptorName: "Demo Preceptor",
  signedAt: at(time),
});

const REJECTION = signOff("first", "reject", "11:00", "Say which arm.");
const APPROVAL = signOff("second", "approve", "15:00", "Better.");
const TWO_ROUNDS = {
  signOffs: [REJECTION, APPROVAL],
  history: [
    change("submitted", "10:00"),
    change("rejected", "11:05", "first"),
    change("draft", "12:00"),
    change("submitted", "13:00"),
    change("verified", "18:00", "second"),
  ],
};
const after = (changes) => ({ ...TWO_ROUNDS, history: TWO_ROUNDS.history.slice(0, changes) });
const titles = (...story) => timelineOf(...story).map(({ title }) => title);

test("a resubmitted entry keeps its earlier round, newest first", () => {
  expect(timelineOf(TWO_ROUNDS).map(({ title, comment }) => [title, comment])).toEqual([
    ["Verified", ""],
    ["Approved by Demo Preceptor", "Better."],
    ["Submitted", ""],
    ["Draft", ""],
    ["Rejected by Demo Preceptor", "Say which arm."],
    ["Submitted", ""],
  ]);
});

test("feedback takes its place by time, and a sign-off's comment is not told twice", () => {
  const messages = [
    { title: "A tip", body: "Anchor the vein.", sentAt: at("10:30") },
    { title: "Rejected", body: "Say which arm.", sentAt: at("11:05"), signOffId: "first" },
    { title: "A reminder", body: "Resubmit this.", sentAt: at("20:00") },
  ];

  expect(titles(after(2), messages)).toEqual([
    "A reminder",
    "Rejected by Demo Preceptor",
    "A tip",
    "Submitted",
  ]);
});

test("a phone's clock that jumps back doesn't reorder the story", () => {
  const history = [change("draft", "12:00"), change("submitted", "09:00")];

  expect(titles({ history, signOffs: [] })).toEqual(["Submitted", "Draft"]);
});

test("a disowned sign-off stays in the story, and says so", () => {
  const record = { ...after(2), signOffs: [{ ...REJECTION, disownedAt: at("19:00") }] };

  expect(titles(record)[0]).toBe("Rejected by Demo Preceptor (disowned)");
});

test("a rejection stays open through editing, until the entry is submitted again", () => {
  expect([1, 2, 3, 4, 5].map((changes) => openRejection(after(changes)))).toEqual([
    null,
    REJECTION,
    REJECTION,
    null,
    null,
  ]);
});

test("a rejection that was disowned while the student was editing needs no answer", () => {
  expect(openRejection({ ...after(3), signOffs: [{ ...REJECTION, disownedAt: at("19:00") }] })).toBeNull();
});

test.each([
  ["as written, if that was before its check", { checkedAt: at("16:00"), verified: true }, "15:00"],
  ["at its check, if it says later", { checkedAt: at("13:00"), verified: true }, "13:00"],
  ["no later than its record's last change, if the check's time was not kept", { verified: true }, "14:00"],
  ["as written, until it is checked", { verified: null }, "15:00"],
])("a sign-off is shown %s", (_case, fields, time) => {
  expect(shownSignedAt({ ...APPROVAL, ...fields }, { updatedAt: at("14:00") })).toBe(at(time));
});
