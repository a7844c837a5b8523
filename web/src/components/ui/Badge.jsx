import { STATUSES } from "@practicum-logbook/domain";
import { TONES } from "./tones";

const STATUS_TONES = { submitted: "info", verified: "success", rejected: "danger" };

/** A word or two on a coloured ground. */
export function Badge({ tone = "neutral", children }) {
  return (
    <span
      className={`inline-block rounded-badge px-2 py-1 text-xs font-bold whitespace-nowrap ${TONES[tone]}`}
    >
      {children}
    </span>
  );
}

/** The status of an entry or shift, or that of a patient in its own `words`. */
export function StatusBadge({ status, words = STATUSES[status] }) {
  return <Badge tone={STATUS_TONES[status]}>{words}</Badge>;
}
