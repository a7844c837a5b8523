import { answerFacts, earlierVerdicts, SIGN_OFF_FAILURES } from "@practicum-logbook/domain";
import { FactList, Prose } from "@/components/records/RecordContent";
import { Notice } from "@/components/ui";
import { when } from "@/utils/format";

/** What a waiting record's history lacks: sign-offs that did not count, and its original's rejection. */
export function EarlierVerdicts({ record }) {
  return earlierVerdicts(record)
    .filter(({ id }) => !record.signOffs.some((own) => own.id === id))
    .map(({ id, title, decision, comment, answers, failure, checkedAt }) => (
      <Notice key={id} tone={decision === "reject" ? "warning" : "info"}>
        <b className="font-semibold">{title}</b>
        <p className="text-sm">
          {failure
            ? `Entered on the student's phone. ${SIGN_OFF_FAILURES[failure]}`
            : "On the entry that this corrects"}
          : {when(checkedAt)}
        </p>
        {comment && <Prose>{comment}</Prose>}
        <FactList facts={answerFacts({ answers }, record.asked)} />
      </Notice>
    ));
}
