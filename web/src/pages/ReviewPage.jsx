import { CheckCheck } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { ReviewFilters } from "@/components/review/ReviewFilters";
import { ReviewList } from "@/components/review/ReviewList";
import { Undecided } from "@/components/review/Undecided";
import { Button, EmptyState, Loaded, Notice, ShowMore } from "@/components/ui";
import { useApiPages, useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { isSoundRange } from "@/utils/dates";
import { copiesTogether, restOfPatients } from "@/utils/records";

const NO_FILTERS = { studentId: "", type: "", siteName: "", skillId: "", from: "", to: "" };

const recordsIn = (data) =>
  (data?.pages ?? [])
    .flatMap(({ entries, shifts }) => [...entries, ...shifts])
    .sort((a, b) => a.submittedAt.localeCompare(b.submittedAt));

/** What waits for the user's decision, oldest first. */
export function ReviewPage() {
  const [filters, setFilters] = useFilters(Object.keys(NO_FILTERS));
  const [undecided, setUndecided] = useState({ records: [] });
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <Page title="Review" lead="Submitted work that waits for you, oldest first.">
      <PinReminder />
      <ReviewFilters filters={filters} isFiltered={isFiltered} onChange={setFilters} />
      {undecided.records.length > 0 && <Undecided {...undecided} />}
      {isSoundRange(filters) && (
        <Waiting
          filters={filters}
          isFiltered={isFiltered}
          onShowAll={() => setFilters(NO_FILTERS)}
          onUndecided={setUndecided}
        />
      )}
    </Page>
  );
}

function Waiting({ filters, isFiltered, onShowAll, onUndecided }) {
  const query = useApiPages("/staff/review", filters);
  const listed = recordsIn(query.data);
  const rest = restOfPatients(query.data?.pages ?? [], listed);
  // What waits on a later page is decided with its patient. What a filter leaves out is only shown.
  const isNarrowed = Boolean(filters.type || filters.skillId);
  const isWaiting = ({ status }) => status === "submitted" && !isNarrowed;
  const records = copiesTogether([...listed, ...rest.filter(isWaiting)]);
  const showAll = (
    <Button variant="secondary" onClick={onShowAll}>
      Show everything
    </Button>
  );
  return (
    <Loaded query={query}>
      {() =>
        records.length > 0 ? (
          <ReviewList
            records={records}
            context={rest.filter((record) => !isWaiting(record))}
            onUndecided={onUndecided}
          >
            <ShowMore query={query} />
          </ReviewList>
        ) : (
          <EmptyState
            icon={CheckCheck}
            title={isFiltered ? "Nothing like that is waiting" : "Nothing is waiting"}
            action={isFiltered && showAll}
          >
            Work appears here when a student submits it and their phone syncs.
          </EmptyState>
        )
      }
    </Loaded>
  );
}

function PinReminder() {
  const me = useApiQuery("/staff/me").data;
  if (me?.role !== "preceptor" || me.hasPin) return null;
  return (
    <Notice
      action={
        <Button variant="secondary" to="/pin">
          Set a PIN
        </Button>
      }
    >
      You need a PIN to sign on a student's phone. You can sign here without one.
    </Notice>
  );
}
