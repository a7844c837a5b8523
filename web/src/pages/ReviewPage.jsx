import { countOf, ENTRY_TYPES } from "@practicum-logbook/domain";
import { CheckCheck } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { ReviewList } from "@/components/review/ReviewList";
import { Button, EmptyState, Loaded, Notice, Revealed, Select, ShowMore } from "@/components/ui";
import { useApiPages, useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";

const TYPES = { ...ENTRY_TYPES, shift: "Attendance" };

const recordsIn = (data) =>
  (data?.pages ?? [])
    .flatMap(({ entries, shifts }) => [...entries, ...shifts])
    .sort((a, b) => a.submittedAt.localeCompare(b.submittedAt));

/** What waits for the user's decision, oldest first. */
export function ReviewPage() {
  const [filters, setFilters] = useFilters(["studentId", "type"]);
  const query = useApiPages("/staff/review", filters);
  const unfiltered = useApiPages("/staff/review", { studentId: "", type: "" });
  const [undecided, setUndecided] = useState([]);
  const records = recordsIn(query.data);
  const students = [...recordsIn(unfiltered.data), ...records].sort((a, b) =>
    a.studentName.localeCompare(b.studentName),
  );
  const isFiltered = Boolean(filters.studentId || filters.type);
  const showAll = (
    <Button variant="secondary" onClick={() => setFilters({ studentId: "", type: "" })}>
      Show everything
    </Button>
  );
  return (
    <Page title="Review" lead="Submitted work that waits for you, oldest first.">
      <PinReminder />
      {records.length > 0 && (
        <div className="grid grid-cols-2 gap-3">
          <Select
            label="Student"
            blank="All students"
            options={Object.fromEntries(
              students.map(({ studentId, studentName }) => [studentId, studentName]),
            )}
            value={filters.studentId}
            onChange={(studentId) => setFilters({ studentId })}
          />
          <Select
            label="Type"
            blank="All types"
            options={TYPES}
            value={filters.type}
            onChange={(type) => setFilters({ type })}
          />
        </div>
      )}
      {undecided.length > 0 && (
        <Revealed>
          <Notice tone="warning">
            {countOf(undecided.length, "item")} changed or had been decided since you read the list, so your
            decision was not recorded for {undecided.length === 1 ? "it" : "them"}. What is below is up to
            date.
          </Notice>
        </Revealed>
      )}
      <Loaded query={query}>
        {() =>
          records.length > 0 ? (
            <ReviewList records={records} onUndecided={setUndecided}>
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
    </Page>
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
