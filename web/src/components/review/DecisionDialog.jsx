import { countOf, DECISIONS, parseOrRefuse, verdictSchema, wasRejected } from "@practicum-logbook/domain";
import { useState } from "react";
import { Field, FormDialog, Notice } from "@/components/ui";
import { useApiChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { useUser } from "@/store/session.store";
import { showToast } from "@/store/toast.store";
import { recordTitle } from "@/utils/records";

const WORDS = {
  approve: { verb: "Approve", label: "Comment (optional)", variant: "primary" },
  reject: { verb: "Reject", label: "What should the student fix?", variant: "danger" },
};

function decide(records, verdict) {
  const items = records.map((record) => ({
    recordType: record.recordType,
    recordId: record.id,
    revision: record.revision,
  }));
  return call("post", "/staff/sign-offs", { data: { items, ...parseOrRefuse(verdictSchema, verdict) } });
}

// One comment goes to every item, so only a lone item starts with the words that a failed PIN left unsent.
function ownComment([record, ...others], signerId, decision) {
  const own = record.unconfirmed.find((said) => said.preceptorId === signerId && said.decision === decision);
  return own && others.length === 0 ? own.comment : "";
}

/**
 * Confirms one decision on some records, as they stood when they were read.
 * `onUndecided` is given those that it was not recorded for, which of them are `corrected`, and the comment.
 */
export function DecisionDialog({ records, decision, onUndecided, onClose }) {
  const { id, name } = useUser();
  const [comment, setComment] = useState(() => ownComment(records, id, decision));
  const rejected = decision === "approve" ? records.filter(wasRejected) : [];
  const finish = ({ results }) => {
    const undecided = records.filter((_, at) => results[at].result !== "accepted");
    const done = records.length - undecided.length;
    if (done > 0) showToast(`${DECISIONS[decision]} ${countOf(done, "item")}.`);
    const corrected = records.filter((_, at) => results[at].error?.code === "corrected");
    onUndecided({ records: undecided, corrected, comment });
    onClose();
  };
  const sign = useApiChange(() => decide(records, { decision, comment }), finish);
  const { verb, label, variant } = WORDS[decision];
  return (
    <FormDialog
      title={`${verb} ${countOf(records.length, "item")} as ${name}`}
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
            <b className="font-semibold">{record.studentName}</b>: {recordTitle(record)}
            {rejected.includes(record) && <b className="font-semibold"> (rejected before)</b>}
          </li>
        ))}
      </ul>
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
