import { countOf } from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { ShieldCheck } from "lucide-react";
import { Button, Card, ErrorNotice, Notice } from "@/components/ui";
import { call } from "@/services/api";
import { withoutBlanks } from "@/utils/withoutBlanks";

const PROBLEMS = {
  altered: "was altered",
  removed: "was removed",
  truncated: "and any after it were removed",
  mismatched: "does not match its entry or shift",
};

async function checkChains(studentId) {
  const total = { students: 0, events: 0, broken: [] };
  let after = null;
  do {
    const page = await call("get", "/staff/audit/check", { params: withoutBlanks({ studentId, after }) });
    total.students += page.students;
    total.events += page.events;
    total.broken.push(...page.broken);
    after = page.next;
  } while (after);
  return total;
}

/** Checks that no event in one student's trail, or in anyone's, was altered or removed. */
export function ChainCheck({ studentId }) {
  const check = useMutation({ mutationFn: checkChains });
  const { students, events, broken } = check.data ?? {};
  return (
    <Card
      title="Chain check"
      hint="Shows whether any event, entry or shift was altered or removed in the database."
    >
      <ErrorNotice error={check.error} />
      {broken?.length === 0 && (
        <Notice tone="success">
          Intact: {countOf(events, "event")} of {countOf(students, "student")}.
        </Notice>
      )}
      {broken?.length > 0 && (
        <Notice tone="danger">
          <b>{countOf(broken.length, "trail is", "trails are")} broken.</b> Tell whoever runs the server, and
          keep its backups.
          <ul className="mt-1 list-disc pl-5">
            {broken.map(({ studentId: id, studentName, seq, problem }) => (
              <li key={id}>
                {studentName}: event {seq} {PROBLEMS[problem]}.
              </li>
            ))}
          </ul>
        </Notice>
      )}
      <Button icon={ShieldCheck} busy={check.isPending} onClick={() => check.mutate(studentId)}>
        Check the chain
      </Button>
    </Card>
  );
}
