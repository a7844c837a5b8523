import {
  describePatient,
  describeShiftTimes,
  ENTRY_ROLES,
  ENTRY_TYPES,
  formatDay,
  formatWhen,
  recordTypeOf,
} from "@practicum-logbook/domain";
import { Photo } from "./Files";

/** When and where a record happened, in one line. */
export function RecordPlace({ record }) {
  const time =
    recordTypeOf(record) === "shift"
      ? `${formatDay(record.start, Date.now())}, ${describeShiftTimes(record)}`
      : formatWhen(record.occurredAt, Date.now());
  return (
    <span className="block text-sm font-normal text-muted">
      {[time, record.siteName].filter(Boolean).join(" · ")}
    </span>
  );
}

function factsOf(entry) {
  return {
    Type: ENTRY_TYPES[entry.type],
    Skill: entry.type === "journal" ? entry.skillTitle : entry.skillCode,
    Role: ENTRY_ROLES[entry.role],
    Patient: describePatient(entry),
    Score: entry.score,
    "Suggested score": entry.score === null ? entry.suggestedScore : null,
  };
}

/** All that a preceptor reads before signing. */
export function RecordContent({ record }) {
  if (recordTypeOf(record) === "shift") return record.absenceReason && <Prose>{record.absenceReason}</Prose>;
  const facts = Object.entries(factsOf(record)).filter(([, value]) => (value ?? "") !== "");
  return (
    <>
      <dl className="flex flex-wrap gap-x-6 gap-y-2">
        {facts.map(([name, value]) => (
          <div key={name}>
            <dt className="text-xs text-muted">{name}</dt>
            <dd className="font-medium">{value}</dd>
          </div>
        ))}
      </dl>
      {record.narrative && <Prose>{record.narrative}</Prose>}
      {record.photoIds.length > 0 && (
        <div className="flex flex-wrap gap-2">
          {record.photoIds.map((id, at) => (
            <Photo key={at} id={id} label={`Photo ${at + 1}`} />
          ))}
        </div>
      )}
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
