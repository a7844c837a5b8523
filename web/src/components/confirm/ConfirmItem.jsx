import { earlierVerdicts } from "@practicum-logbook/domain";
import { useState } from "react";
import { Questions } from "@/components/records/Questions";
import { Prose, RecordContent, RecordPlace } from "@/components/records/RecordContent";
import { Button, Choices, Field, Notice } from "@/components/ui";
import { recordTitle } from "@/utils/records";

const DECISIONS = [
  { value: "approve", words: "Approve" },
  { value: "reject", words: "Reject" },
];

/** One record on a link's page, with the signer's verdict on it. A skill stands under its patient's `contact`. */
export function ConfirmItem({ record, contact, verdict, errors = {}, onChange }) {
  const { decision, comment, answers } = verdict;
  const [wantsComment, setWantsComment] = useState(comment !== "");
  const change = (field) => (value) => onChange({ ...verdict, [field]: value });
  return (
    <div className="space-y-4 border-line not-first:border-t not-first:pt-4">
      {contact === record ? (
        <h2 className="text-base font-bold">
          {recordTitle(record)}
          <RecordPlace record={record} />
        </h2>
      ) : (
        <h3 className="font-semibold wrap-anywhere">{recordTitle(record)}</h3>
      )}
      <RecordContent record={record} contact={contact} />
      {earlierVerdicts(record).map((earlier) => (
        <Notice key={earlier.id} tone={earlier.decision === "reject" ? "warning" : "info"}>
          <b className="font-semibold">{earlier.title}</b>
          {earlier.comment && <Prose>{earlier.comment}</Prose>}
        </Notice>
      ))}
      <Choices
        label="Your decision"
        choices={DECISIONS}
        value={decision}
        error={errors.decision}
        onChange={change("decision")}
      />
      {wantsComment || comment || decision === "reject" ? (
        <Field
          as="textarea"
          rows={2}
          label={decision === "reject" ? "What should the student fix?" : "Comment (optional)"}
          value={comment}
          error={errors.comment}
          onFocus={() => setWantsComment(true)}
          onChange={change("comment")}
        />
      ) : (
        <Button variant="quiet" className="-my-2 -ml-4" onClick={() => setWantsComment(true)}>
          Add a comment
        </Button>
      )}
      <Questions
        questions={record.asked}
        answers={answers}
        errors={errors.answers}
        onChange={change("answers")}
      />
    </div>
  );
}
