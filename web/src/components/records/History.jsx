import { answerFacts, shownSignedAt, timelineOf } from "@practicum-logbook/domain";
import { when } from "@/utils/format";
import { Signature } from "./Files";
import { FactList, Prose } from "./RecordContent";

const CHANNELS = { device: "on the student's phone", online: "online" };

/** When and where a sign-off was made, with its comment, answers and signature. `questions` are its record's. */
export function SignOffDetails({ signOff, questions }) {
  const { channel, comment, signatureId } = signOff;
  return (
    <>
      <p className="text-muted">
        Signed {CHANNELS[channel]}: {when(shownSignedAt(signOff))}
      </p>
      {comment && <Prose>{comment}</Prose>}
      <FactList facts={answerFacts(signOff, questions)} />
      {signatureId && <Signature id={signatureId} />}
    </>
  );
}

/** A record's status changes, sign-offs and feedback, newest first. */
export function History({ record }) {
  return (
    <ol aria-label="History" className="space-y-3 border-l-2 border-primary-line pl-4 text-sm">
      {timelineOf(record, record.feedback).map(({ title, at, comment, signOff }, place) => (
        <li key={place}>
          <b className="font-semibold">{title}</b>
          {signOff ? (
            <SignOffDetails signOff={signOff} questions={record.questions} />
          ) : (
            <p className="text-muted">{when(at)}</p>
          )}
          {!signOff && comment && <Prose>{comment}</Prose>}
        </li>
      ))}
    </ol>
  );
}
