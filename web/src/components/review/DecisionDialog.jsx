import {
  answersTo,
  countOf,
  DECISIONS,
  parseOrRefuse,
  verdictSchema,
  wasRejected,
} from "@practicum-logbook/domain";
import { useState } from "react";
import { Field, FormDialog, Notice } from "@/components/ui";
import { useApiChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { useUser } from "@/store/session.store";
import { showToast } from "@/store/toast.store";
import { recordTitle } from "@/utils/records";
import { answerProblems, assertAnswered } from "@/utils/verdicts";
import { Evaluations } from "./Evaluations";
import { StudentName } from "./StudentName";

const WORDS = {
  approve: { verb: "Approve", label: "Comment (optional)", variant: "primary" },
  reject: { verb: "Reject", label: "What should the student fix?", variant: "danger" },
};

function decide(records, verdict, answers) {
  const items = records.map((record, at) => ({
    recordType: record.recordType,
    recordId: record.id,
    revision: record.revision,
    answers: answersTo(record.asked, answers[at]),
  }));
  return call("post", "/staff/sign-offs", { data: { items, ...parseOrRefuse(verdictSchema, verdict) } });
}

// What the user said of a record on its student's phone, in a sign-off that has not counted.
const ownWords = ({ unconfirmed }, { id, email }, decision) =>
  unconfirmed.findLast(
    (said) => (said.preceptorId === id || said.signerEmail === email) && said.decision === decision,
  );

/**
 * Confirms one decision on some records, as they stood when they were read.
 * `onUndecided` is given those that it was not recorded for, which of them are `corrected`, and the comment.
 */
export function DecisionDialog({ records, decision, onUndecided, onClose }) {
  const user = useUser();
  const said = records.map((record) => ownWords(record, user, decision));
  // One comment goes to every item, so only a lone item starts with its own.
  const [comment, setComment] = useState((records.length === 1 && said[0]?.comment) || "");
  const [answers, setAnswers] = useState(said.map((words) => words?.answers ?? {}));
  const problems = records.map((record, at) => answerProblems(record, { decision, answers: answers[at] }));
  const rejected = decision === "approve" ? records.filter(wasRejected) : [];
  const finish = ({ results }) => {
    const undecided = records.filter((_, at) => results[at].result !== "accepted");
    const done = records.length - undecided.length;
    if (done > 0) showToast(`${DECISIONS[decision]} ${countOf(done, "item")}.`);
    const corrected = records.filter((_, at) => results[at].error?.code === "corrected");
    onUndecided({ records: undecided, corrected, comment });
    onClose();
  };
  const sign = useApiChange(() => {
    assertAnswered(problems);
    return decide(records, { decision, comment }, answers);
  }, finish);
  const { verb, label, variant } = WORDS[decision];
  return (
    <FormDialog
      title={`${verb} ${countOf(records.length, "item")} as ${user.name}`}
      action={verb}
      fields={["comment"]}
      variant={variant}
      mutation={sign}
      onClose={onClose}
    >
      {rejected.length > 0 && (
        <Notice tone="warning">{countOf(rejected.length, "item was", "items were")} rejected before.</Notice>
      )}
      <ul
        tabIndex={0}
        aria-label="Items"
        className="max-h-36 overflow-y-auto rounded-input bg-page p-3 text-sm"
      >
        {records.map((record) => (
          <li key={record.id}>
            <b className="font-semibold">
              <StudentName record={record} />
            </b>
            : {recordTitle(record)}
            {rejected.includes(record) && <b className="font-semibold"> (rejected before)</b>}
          </li>
        ))}
      </ul>
      <Evaluations
        records={records}
        answers={answers}
        errors={problems}
        failure={sign.error}
        onChange={setAnswers}
      />
      <Field
        as="textarea"
        rows={3}
        label={label}
        hint={
          records.length > 1 ? "It is sent with each of these items." : "The student gets it as feedback."
        }
        value={comment}
        onChange={setComment}
        error={sign.error?.fields?.comment}
      />
    </FormDialog>
  );
}
