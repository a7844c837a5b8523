import { expect, test } from "vitest";
import { earlierVerdicts, openingVerdict, stillUnconfirmed } from "./verdicts.js";

const said = (decision, fields) => ({
  preceptorId: "ann",
  preceptorName: "Ann",
  decision,
  comment: "Why",
  ...fields,
});

test.each([
  ["nothing said", [], [], "approve", ""],
  ["her unconfirmed rejection", [], [said("reject")], "reject", "Why"],
  ["her unconfirmed approval", [], [said("approve")], "approve", "Why"],
  ["her rejection of other words", [], [said("reject", { outdated: true })], null, ""],
  ["a colleague's unconfirmed rejection", [], [said("reject", { preceptorId: "bo" })], null, ""],
  ["a colleague's unconfirmed approval", [], [said("approve", { preceptorId: "bo" })], "approve", ""],
  ["her unconfirmed rejection, then approval", [], [said("reject"), said("approve")], null, "Why"],
  ["a rejection", [said("reject")], [], null, ""],
  ["a rejection, then her unconfirmed approval", [said("reject")], [said("approve")], null, "Why"],
  ["a disowned rejection", [said("reject", { disownedAt: "2026-01-01T00:00:00Z" })], [], "approve", ""],
])("Ann's opening verdict after %s", (_case, signOffs, unconfirmed, decision, comment) => {
  expect(openingVerdict({ signOffs, unconfirmed }, "ann")).toEqual({ decision, comment });
});

test("a signer is shown the latest rejection, and what was never confirmed is marked", () => {
  const signOffs = [said("reject"), said("reject", { comment: "Still no" })];

  expect(earlierVerdicts({ signOffs, unconfirmed: [said("approve")] })).toMatchObject([
    { title: "Rejected by Ann", comment: "Still no" },
    { title: "Approved by Ann (unconfirmed)" },
  ]);
});

test.each([
  ["approve reject", "reject"],
  ["reject approve", "reject approve"],
  ["reject approve reject", "reject"],
  ["reject approve APPROVE", ""],
  ["REJECT approve", "approve"],
])("of one signer's %s, where capitals counted, %j is still unconfirmed", (history, left) => {
  const verdicts = history.split(" ").map((word) => said(word.toLowerCase(), { word }));

  const unconfirmed = stillUnconfirmed(verdicts, ({ word, decision }) => word !== decision);

  expect(unconfirmed.map(({ word }) => word).join(" ")).toBe(left);
});
