import { describe, expect, test } from "vitest";
import { answersTo, isAlarming, questionsFor, unansweredQuestions } from "./questions.js";

const row = (question, on, more) => ({ form: on, question, on, skills: [], categories: [], ...more });
const FORMS = [
  row("SAFE", "shift", { required: true }),
  row("NOTE", "shift", { required: true }),
  row("OLD", "shift", { retired: true }),
  row("ANY", "skill"),
  row("AIRWAY", "skill", { categories: ["Airway"] }),
  row("MID", "interview", { form: "MIDPOINT" }),
  row("LATER", "occasion of a later server"),
];
const codes = (questions) => questions.map(({ question }) => question);
const OF_SHIFT = FORMS.slice(0, 2);

describe("a record's questions", () => {
  test.each([
    [{ recordType: "shift" }, null, ["SAFE", "NOTE"]],
    [{ recordType: "entry" }, { code: "A1", category: "Airway" }, ["ANY", "AIRWAY"]],
    [{ recordType: "entry" }, { code: "V1", category: "Access" }, ["ANY"]],
    [{ recordType: "entry", type: "journal" }, null, []],
    [{ recordType: "entry", type: "evaluation", formCode: "midpoint" }, null, ["MID"]],
    [{ recordType: "entry", type: "evaluation", formCode: null }, null, []],
  ])("of %j with the skill %j are %j", (record, skill, asked) => {
    expect(codes(questionsFor(record, { forms: FORMS, skill }))).toEqual(asked);
  });

  test("need an answer only for an approval, where a no is one and a blank is not", () => {
    const answers = { safe: false, NOTE: "  ", OTHER: 2 };
    expect(codes(unansweredQuestions(OF_SHIFT, { decision: "approve", answers }))).toEqual(["NOTE"]);
    expect(unansweredQuestions(OF_SHIFT, { decision: "reject" })).toEqual([]);
    expect(answersTo(OF_SHIFT, answers)).toEqual({ SAFE: false });
  });

  test.each([
    [3, 2, true],
    [3, 3, false],
    [1, false, true],
    [2, true, false],
    [3, "1", false],
    [null, false, false],
  ])("that alert below %j, given %j, flag the student: %j", (alertBelow, answer, flags) => {
    expect(isAlarming({ alertBelow }, answer)).toBe(flags);
  });
});
