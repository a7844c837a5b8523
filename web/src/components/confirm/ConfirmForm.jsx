import {
  answersTo,
  countOf,
  groupByPatient,
  openingVerdict,
  parseOrRefuse,
  signerNameSchema,
  verdictSchema,
} from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Signature } from "@/components/records/Files";
import { Button, Card, ErrorNotice, Field, Form, FormDialog, Notice } from "@/components/ui";
import { useFirstFault } from "@/hooks/useFirstFault";
import { callByLink } from "@/services/link.service";
import { answerProblems, assertAnswered, isAnswered } from "@/utils/verdicts";
import { ConfirmItem } from "./ConfirmItem";

const NAME_NEEDED = "Type your full name.";

// Whoever held the phone could have entered the approval, so one that follows a rejection is chosen afresh.
const startingVerdict = ({ record, decision, comment, answers }) => ({
  decision: decision === "reject" ? decision : openingVerdict(record, null).decision,
  comment,
  answers,
});

function verdictProblems(verdict) {
  if (!verdict.decision) return { decision: "Choose Approve or Reject." };
  const issues = verdictSchema.safeParse(verdict).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

const nameProblems = (name) => (signerNameSchema.safeParse(name).success ? {} : { name: NAME_NEEDED });

// It is never filled in for the reader: typing it is what tells a person from a mail scanner.
function NameField({ name, error, onChange }) {
  return <Field label="Your full name" autoComplete="off" value={name} error={error} onChange={onChange} />;
}

function DenyDialog({ token, studentName, onDenied, onClose }) {
  const [name, setName] = useState("");
  const deny = useMutation({
    mutationFn() {
      assertAnswered([nameProblems(name)]);
      return callByLink("/deny", { token, name });
    },
    onSuccess: onDenied,
  });
  return (
    <FormDialog title="This was not me" action="Report it" variant="danger" mutation={deny} onClose={onClose}>
      <p>Nothing is verified and this link ends. We tell {studentName} and their program's coordinator.</p>
      <NameField name={name} error={deny.error ? nameProblems(name).name : undefined} onChange={setName} />
    </FormDialog>
  );
}

/** A link's items, and the one step that confirms or denies them. `onDone` is given `{ results }` or `{ denied }`. */
export function ConfirmForm({ token, confirmation: { studentName, items, changed }, onDone }) {
  const [verdicts, setVerdicts] = useState(() => items.map(startingVerdict));
  const [name, setName] = useState("");
  const [isDenying, setDenying] = useState(false);
  const ofVerdicts = verdicts.map(verdictProblems);
  const ofAnswers = items.map(({ record }, at) => answerProblems(record, verdicts[at]));
  const problems = [...ofVerdicts, ...ofAnswers, nameProblems(name)];
  const send = useMutation({
    mutationFn() {
      assertAnswered(problems);
      const decided = items.map(({ id, record }, at) => ({
        id,
        ...parseOrRefuse(verdictSchema, verdicts[at]),
        answers: answersTo(record.asked, verdicts[at].answers),
      }));
      return callByLink("", { token, name, items: decided });
    },
    onSuccess: onDone,
  });
  const ref = useFirstFault(send.error);
  const isMended = send.error?.code === "unanswered" && isAnswered(problems);
  const hasTried = !send.isIdle;
  const records = items.map(({ record }) => record);
  const signatureIds = new Set(items.flatMap(({ signatureId }) => signatureId ?? []));

  return (
    <div ref={ref}>
      <Form onSubmit={send.mutate}>
        {changed.length > 0 && (
          <Notice>
            {countOf(changed.length, "item has", "items have")} changed or been settled since the mail, and{" "}
            {changed.length === 1 ? "is" : "are"} left out.
          </Notice>
        )}
        {groupByPatient(records).map((group) => (
          <Card key={group.id}>
            {group.records.map((record) => {
              const at = records.indexOf(record);
              return (
                <ConfirmItem
                  key={record.id}
                  record={record}
                  contact={group.contact ?? record}
                  verdict={verdicts[at]}
                  errors={hasTried ? { ...ofVerdicts[at], answers: ofAnswers[at] } : undefined}
                  onChange={(verdict) => setVerdicts(verdicts.with(at, verdict))}
                />
              );
            })}
          </Card>
        ))}
        <Card>
          {Array.from(signatureIds, (id) => (
            <div key={id} className="text-sm font-semibold text-label">
              Signed on the student's phone
              <Signature id={id} />
            </div>
          ))}
          <NameField name={name} error={hasTried ? nameProblems(name).name : undefined} onChange={setName} />
          <ErrorNotice error={isMended ? null : send.error} />
          <Button type="submit" className="w-full" busy={send.isPending}>
            Confirm {countOf(items.length, "item")}
          </Button>
          <Button variant="quiet" className="w-full" onClick={() => setDenying(true)}>
            This was not me
          </Button>
        </Card>
      </Form>
      {isDenying && (
        <DenyDialog
          token={token}
          studentName={studentName}
          onDenied={() => onDone({ denied: true })}
          onClose={() => setDenying(false)}
        />
      )}
    </div>
  );
}
