import { factLine, factsOf, factsUnderPatient } from "@practicum-logbook/domain";
import { Photo } from "./Files";

// `RecordPlace` and the title above it say these, and `RecordContent` all the rest.
const IN_PLACE = ["occurredAt", "date", "times", "placementId"];
const IN_HEADING = [...IN_PLACE, "hours"];

/** When and where a record happened, in one line. */
export function RecordPlace({ record }) {
  const facts = factsOf(record, Date.now()).filter(({ name }) => IN_PLACE.includes(name));
  return <span className="block text-sm font-normal text-muted">{factLine(facts)}</span>;
}

function scoreFacts({ score, suggestedScore }) {
  const [label, words] = Number.isInteger(score) ? ["Score", score] : ["Suggested score", suggestedScore];
  return Number.isInteger(words) ? [{ name: "score", label, words }] : [];
}

/** Labels, each over its words. */
export function FactList({ facts }) {
  if (facts.length === 0) return null;
  return (
    <dl className="flex flex-wrap gap-x-6 gap-y-2">
      {facts.map(({ name, label, words }) => (
        <div key={name} className="min-w-0 wrap-anywhere">
          <dt className="text-xs text-muted">{label}</dt>
          <dd className="font-medium whitespace-pre-wrap">{words}</dd>
        </div>
      ))}
    </dl>
  );
}

/** All that a preceptor reads before signing. Under its patient's `contact`, a skill leaves out what they share. */
export function RecordContent({ record, contact = record }) {
  const facts =
    contact === record
      ? factsOf(record, Date.now()).filter(({ name }) => !IN_HEADING.includes(name))
      : factsUnderPatient(record, contact, Date.now());
  const shaped = (wanted) => facts.filter(({ shape }) => shape === wanted);
  return (
    <>
      <FactList facts={[...shaped("line"), ...scoreFacts(record)]} />
      {shaped("prose").map(({ name, words }) => (
        <Prose key={name}>{words}</Prose>
      ))}
      {shaped("photos").map(({ name, value }) => (
        <div key={name} className="flex flex-wrap gap-2">
          {value.map((id, at) => (
            <Photo key={at} id={id} label={`Photo ${at + 1}`} />
          ))}
        </div>
      ))}
    </>
  );
}

/** Text that someone typed, with its line breaks. */
export function Prose({ children }) {
  return (
    <p dir="auto" className="wrap-anywhere whitespace-pre-wrap text-label">
      {children}
    </p>
  );
}
