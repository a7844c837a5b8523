import { Check, Hourglass } from "lucide-react";
import { Button, Card, EmptyState, TONES } from "@/components/ui";
import { useUser } from "@/store/session.store";

const STEPS = {
  skills:
    "The mandated list, with how often each skill must be performed. A program that counts no skills imports requirements instead.",
  staff: "Preceptors and instructors. Their invitation leads to setting a PIN.",
  students: "Each one is invited to sign in to the app.",
  placements: "Where each student works, when, and who may sign for them.",
};

/** What is left to do before students can use the app. */
export function FirstDay({ counts }) {
  if (useUser().role !== "coordinator") {
    return (
      <EmptyState icon={Hourglass} title="The program is still being set up">
        Progress shows here once your coordinator has imported the curriculum, students and placements.
      </EmptyState>
    );
  }
  const kinds = Object.keys(STEPS);
  // The coordinator is on the staff from the start.
  const added = { ...counts, staff: counts.staff - 1, skills: counts.skills + counts.requirements };
  const isDone = (kind) => added[kind] > 0;
  const next = kinds.find((kind) => !isDone(kind));
  return (
    <Card
      flush
      className="max-w-3xl"
      title="Set up your program"
      hint="Four spreadsheets, in this order. Each has a template."
    >
      <ol className="divide-y divide-line">
        {kinds.map((kind, at) => (
          <li key={kind} className="flex flex-wrap items-center gap-3 p-4 sm:px-5">
            <span
              className={`grid size-8 shrink-0 place-items-center rounded-full font-bold ${isDone(kind) ? TONES.success : TONES.info}`}
            >
              {isDone(kind) ? <Check className="size-4" role="img" aria-label="Done" /> : at + 1}
            </span>
            <p className="flex-1 basis-48">
              <b className="block first-letter:uppercase">
                {kind === "skills" ? "skills or requirements" : kind}
              </b>
              <span className="text-sm text-muted">{STEPS[kind]}</span>
            </p>
            {kind === next && <Button to={`/imports?kind=${kind}`}>Import {kind}</Button>}
            {kind === next && kind === "skills" && (
              <Button variant="secondary" to="/imports?kind=requirements">
                Import requirements
              </Button>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
