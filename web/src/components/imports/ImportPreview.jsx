import { countOf } from "@practicum-logbook/domain";
import { Button, Card, Notice } from "@/components/ui";
import { Changes, summaryOf } from "./ImportTables";

/** What a file would change, with all that the coordinator should know before importing it. */
export function ImportPreview({ plan, busy, onApply }) {
  if (plan.changes.length === 0)
    return <Notice>The program already matches this file. There is nothing to import.</Notice>;
  return (
    <>
      {plan.retired > 0 && (
        <Notice tone="warning">
          This file retires {countOf(plan.retired, "row")}, which will no longer be offered or counted.
          Records that name {plan.retired === 1 ? "it" : "them"} are kept.
        </Notice>
      )}
      {plan.warnings.length > 0 && <Warnings warnings={plan.warnings} />}
      {plan.losing?.students > 0 && (
        <Losses {...plan.losing} busy={busy} onKeep={() => onApply({ keepCohorts: true })} />
      )}
      <Card
        flush
        title="What will change"
        hint={summaryOf(plan)}
        action={
          <Button busy={busy} onClick={() => onApply({})}>
            Import
          </Button>
        }
      >
        <Changes changes={plan.changes} />
      </Card>
    </>
  );
}

function Warnings({ warnings }) {
  return (
    <Notice tone="warning">
      <ul aria-label="Warnings" tabIndex={0} className="max-h-60 space-y-1 overflow-y-auto">
        {warnings.map(({ line, message }) => (
          <li key={`${line} ${message}`}>
            {line && <b>Line {line}: </b>}
            {message}
          </li>
        ))}
      </ul>
    </Notice>
  );
}

function Losses({ students, cohorts, busy, onKeep }) {
  const action = (
    <Button variant="secondary" busy={busy} onClick={onKeep}>
      Import for the others only
    </Button>
  );
  return (
    <Notice tone="warning" action={action}>
      {countOf(students, "student")} would lose something that they had completed. You can keep{" "}
      {cohorts.map(({ name }) => name).join(", ")} on today's version.
    </Notice>
  );
}
