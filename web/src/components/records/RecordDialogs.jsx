import { assertNoProblems, feedbackSubject, LIMITS, linkTo, scoreSchema } from "@practicum-logbook/domain";
import { useState } from "react";
import { FieldDialog } from "@/components/ui";
import { useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { useUser } from "@/store/session.store";
import { recordTitle } from "@/utils/records";

/** Sends the student a note about a record, without deciding it. It starts as `text`. */
export function FeedbackDialog({ record, text = "", onClose }) {
  const [body, setBody] = useState(text);
  const title = `Feedback from ${useUser().name}: ${feedbackSubject([record])}`.slice(
    0,
    LIMITS.messageTitleLength,
  );
  const data = { title, body, ...linkTo(record.recordType, record.id) };
  const send = useDialogChange(() => call("post", "/staff/messages", { data }), "Feedback sent.", onClose);
  return (
    <FieldDialog
      title={`Feedback for ${record.studentName}`}
      action="Send feedback"
      mutation={send}
      onClose={onClose}
      field={{
        name: "body",
        as: "textarea",
        rows: 5,
        label: "Your feedback",
        hint: `About: ${recordTitle(record)}`,
        value: body,
        onChange: setBody,
      }}
    />
  );
}

function saveScore({ id, revision }, text) {
  const { data: score, error } = scoreSchema.safeParse(/^\s*\d+\s*$/.test(text) ? Number(text) : null);
  if (error) assertNoProblems("invalid", { score: "Enter a whole number from 0 to 100." });
  return call("patch", `/staff/entries/${id}`, { data: { revision, score } });
}

/** Replaces the automatic score with an instructor's own. */
export function ScoreDialog({ record, onClose }) {
  const [score, setScore] = useState(String(record.score ?? record.suggestedScore ?? ""));
  const save = useDialogChange(() => saveScore(record, score), "Score saved.", onClose);
  return (
    <FieldDialog
      title={recordTitle(record)}
      action="Save score"
      mutation={save}
      onClose={onClose}
      field={{
        name: "score",
        label: "Score, from 0 to 100",
        inputMode: "numeric",
        hint: "It replaces the automatic score, which rates only how well the entry was kept.",
        value: score,
        onChange: setScore,
      }}
    />
  );
}
