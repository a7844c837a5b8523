import { useState } from "react";
import { Button, Checkbox, useOpenDialog } from "@/components/ui";
import { DecisionDialog } from "./DecisionDialog";
import { ReviewCard } from "./ReviewCard";

// A record that changes after it was ticked is no longer ticked, so that nobody signs what they didn't read.
const keyOf = ({ id, revision }) => `${id} ${revision}`;

/** Records to decide, one at a time or many at once. `onUndecided` is the decision dialog's. */
export function ReviewList({ records, onUndecided, children }) {
  const [ticked, setTicked] = useState(new Set());
  const openDialog = useOpenDialog();
  const chosen = records.filter((record) => ticked.has(keyOf(record)));
  const choose = (some) => setTicked(new Set(some.map(keyOf)));
  const decide = (decision, some) => openDialog(DecisionDialog, { decision, records: some, onUndecided });

  return (
    <>
      <ul className="space-y-3">
        {records.map((record) => (
          <ReviewCard
            key={record.id}
            record={record}
            isChosen={ticked.has(keyOf(record))}
            onChoose={(isOn) =>
              choose(isOn ? [...chosen, record] : chosen.filter((other) => other !== record))
            }
            onDecide={(decision) => decide(decision, [record])}
          />
        ))}
      </ul>
      {children}
      <div className="sticky bottom-0 flex flex-wrap items-center gap-2 border border-line bg-white px-4 py-2.5 shadow-lg max-sm:-mx-4 sm:rounded-t-card sm:px-5">
        <Checkbox
          className="grow font-semibold"
          checked={chosen.length === records.length}
          onChange={(isOn) => choose(isOn ? records : [])}
        >
          All {records.length}
        </Checkbox>
        <Button variant="secondary" disabled={chosen.length === 0} onClick={() => decide("reject", chosen)}>
          Reject {chosen.length}
        </Button>
        <Button disabled={chosen.length === 0} onClick={() => decide("approve", chosen)}>
          Approve {chosen.length}
        </Button>
      </div>
    </>
  );
}
