import { answerFacts, earlierVerdicts, SIGN_OFF_FAILURES } from "@practicum-logbook/domain";
import { FactList, Prose } from "@/components/records/RecordContent";
import { Notice } from "@/components/ui";
import { when } from "@/utils/format";

/** What was said of a waiting record on the student's phone, in sign-offs that did not count. */
export function Unconfirmed({ record }) {
  return earlierVerdicts(record)
    .filter(({ failure }) => failure)
    .map(({ id, title, decision, comment, answers, failure, checkedAt }) => (
      <Notice key={id} tone={decision === "reject" ? "warning" : "info"}>
        <b className="font-semibold">{title}</b>
        <p className="text-sm">
          Entered on the student's phone. {SIGN_OFF_FAILURES[failure]}: {when(checkedAt)}
        </p>
        {comment && <Prose>{comment}</Prose>}
        <FactList facts={answerFacts({ answers }, record.asked)} />
      </Notice>
    ));
}
