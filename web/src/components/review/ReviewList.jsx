import { countOf, DECISIONS } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, Checkbox } from "@/components/ui";
import { showToast } from "@/store/toast.store";
import { DecisionDialog } from "./DecisionDialog";
import { ReviewCard } from "./ReviewCard";

// A record that changes after it was ticked is no longer ticked, so that nobody signs what they didn't read.
const keyOf = ({ id, revision }) => `${id} ${revision}`;

/** Records to decide, one at a time or many at once. `onUndecided` is given the results that were not accepted. */
export function ReviewList({ records, onUndecided, children }) {
  const [ticked, setTicked] = useState(new Set());
  const [deciding, setDeciding] = useState(null);
  const chosen = records.filter((record) => ticked.has(keyOf(record)));
  const choose = (some) => setTicked(new Set(some.map(keyOf)));

  const finish = (results) => {
    const undecided = results.filter(({ result }) => result !== "accepted");
    const done = results.length - undecided.length;
    if (done > 0) showToast(`${DECISIONS[deciding.decision]} ${countOf(done, "item")}.`);
    onUndecided(undecided);
    setDeciding(null);
  };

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
            onDecide={(decision) => setDeciding({ decision, records: [record] })}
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
        <Button
          variant="secondary"
          disabled={chosen.length === 0}
          onClick={() => setDeciding({ decision: "reject", records: chosen })}
        >
          Reject {chosen.length}
        </Button>
        <Button
          disabled={chosen.length === 0}
          onClick={() => setDeciding({ decision: "approve", records: chosen })}
        >
          Approve {chosen.length}
        </Button>
      </div>
      {deciding && <DecisionDialog {...deciding} onDecided={finish} onClose={() => setDeciding(null)} />}
    </>
  );
}
