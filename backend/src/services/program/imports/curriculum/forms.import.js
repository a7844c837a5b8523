import { FORM_OCCASIONS, nameKey, QUESTION_KINDS } from "@practicum-logbook/domain";
import { isAnswered } from "../../../../db/reports/evaluations.queries.js";
import { choiceCell, codeCell, numberCell, severalCell, textCell, yesNoCell } from "../cells.js";
import { requireShared, spelledAlike } from "./groups.js";
import { openReferences, reportProblems } from "./references.js";

const MOST_LEVELS = 10;

function shapeFaults({ on, skills, categories, kind, options, alertBelow }) {
  const levels = { scale: options.length, yesno: 1, text: 0 }[kind];
  return [
    on !== "skill" &&
      skills.length + categories.length > 0 &&
      "skills and categories narrow only a form that is on skill. Empty them.",
    kind === "scale" &&
      (levels < 2 || levels > MOST_LEVELS) &&
      `A scale needs the words for 2 to ${MOST_LEVELS} levels in options, separated by semicolons.`,
    kind !== "scale" && options.length > 0 && "Only a scale has options. Empty them.",
    kind === "text" && alertBelow !== null && "Text has no levels. Empty alertBelow.",
    levels > 0 && alertBelow > levels && `alertBelow would flag every answer. Make it at most ${levels}.`,
  ].filter(Boolean);
}

// An answer is a bare level, so other levels would change what its signer said.
async function keepAnswersTrue(rows, stored, { trx, program, faults }) {
  for (const { line, question, kind, options } of rows) {
    const was = stored.find((row) => row.question === question);
    const isReshaped = was && (was.kind !== kind || was.options.length !== options.length);
    if (isReshaped && (await isAnswered(trx, program.id, question))) {
      faults.add(
        line,
        `${question} has been answered, so its kind and number of levels can't change. Give it a new code.`,
      );
    }
  }
}

/** @type {import("./plan.js").CurriculumSheet} */
export const FORMS_SHEET = {
  name: "forms",
  readers: {
    form: codeCell,
    title: textCell(200),
    on: choiceCell(FORM_OCCASIONS),
    question: codeCell,
    label: textCell(500),
    kind: choiceCell(QUESTION_KINDS),
    options: severalCell(textCell(200)),
    required: yesNoCell,
    alertBelow: numberCell({ most: MOST_LEVELS }),
    skills: severalCell(textCell(40)),
    categories: severalCell(textCell(120)),
  },
  // Signed answers and entries hold these codes as they were first spelled.
  identify: (row, stored) => ({ question: (stored ?? row).question }),
  async settle(read, curriculum, job) {
    const { faults } = job;
    const spellings = new Map(curriculum.forms.map(({ form }) => [nameKey(form), form]));
    const rows = spelledAlike(read, "form").map((row) => {
      const { spell, problems } = openReferences(curriculum);
      const narrowed = {
        skills: spell("skills", row.skills),
        categories: spell("categories", row.categories),
      };
      reportProblems(faults, row, problems);
      for (const fault of shapeFaults(row)) faults.add(row.line, fault);
      return { ...row, ...narrowed, form: spellings.get(nameKey(row.form)) ?? row.form };
    });
    requireShared(rows, "form", ["title", "on", "skills", "categories"], faults);
    await keepAnswersTrue(rows, curriculum.forms, job);
    return rows;
  },
  wordsFor: ({ form, title, on, skills, categories, label, kind, options, required, alertBelow }) => ({
    Form: `${title} (${form})`,
    Asked: FORM_OCCASIONS[on].toLowerCase(),
    Skills: skills.join("; ") || null,
    Categories: categories.join("; ") || null,
    Question: label,
    Answer: options.join("; ") || QUESTION_KINDS[kind].toLowerCase(),
    Required: required ? "yes" : null,
    "Flags below": alertBelow,
  }),
};
