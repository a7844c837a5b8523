import { STAFF_STATUSES, STATUSES } from "@practicum-logbook/domain";
import { Select } from "@/components/ui";

const OPTIONS = Object.fromEntries(STAFF_STATUSES.map((status) => [status, STATUSES[status]]));

/** A filter by the statuses that staff can see. */
export function StatusSelect(props) {
  return <Select label="Status" blank="Any status" options={OPTIONS} {...props} />;
}
