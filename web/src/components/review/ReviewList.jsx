import { groupByPatient, wasRejected } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, Checkbox, useOpenDialog } from "@/components/ui";
import { DecisionDialog } from "./DecisionDialog";
import { PatientReviewCard } from "./PatientReviewCard";
import { ReviewCard } from "./ReviewCard";

// A record that changes after it was ticked is no longer ticked, so that nobody signs what they didn't read.
const keyOf = ({ id, revision }) => `${id} ${revision}`;

/**
 * Records to decide, a card at a time or many at once. `context` is the entries of their patients that are not
 * to be decided here. `onUndecided` is the decision dialog's.
 */
export function ReviewList({ records, context, onUndecided, children }) {
  const [ticked, setTicked] = useState(new Set());
  const openDialog = useOpenDialog();
  const chosen = records.filter((record) => ticked.has(keyOf(record)));
  const choose = (some) => setTicked(new Set(some.map(keyOf)));
  const decide = (decision, some) => openDialog(DecisionDialog, { decision, records: some, onUndecided });

  const cards = groupByPatient([...records, ...context])
    .map((group) => ({ group, waiting: group.records.filter((record) => !context.includes(record)) }))
    .filter(({ waiting }) => waiting.length > 0);
  // A card with something that was rejected before is ticked only by hand.
  const routine = cards.flatMap(({ waiting }) => (waiting.some(wasRejected) ? [] : waiting));

  function cardFor({ group, waiting }) {
    const others = () => chosen.filter((record) => !waiting.includes(record));
    const choice = {
      isChosen: waiting.every((record) => ticked.has(keyOf(record))),
      onChoose: (isOn) => choose([...others(), ...(isOn ? waiting : [])]),
    };
    return group.contact ? (
      <PatientReviewCard key={group.id} patient={group} waiting={waiting} onDecide={decide} {...choice} />
    ) : (
      <ReviewCard
        key={group.id}
        record={waiting[0]}
        onDecide={(decision) => decide(decision, waiting)}
        {...choice}
      />
    );
  }

  return (
    <>
      <ul className="space-y-3">{cards.map(cardFor)}</ul>
      {children}
      <div className="sticky bottom-0 flex flex-wrap items-center gap-2 border border-line bg-white px-4 py-2.5 shadow-lg max-sm:-mx-4 sm:rounded-t-card sm:px-5">
        <Checkbox
          className="grow font-semibold"
          checked={routine.length > 0 && routine.every((record) => ticked.has(keyOf(record)))}
          disabled={routine.length === 0}
          onChange={(isOn) => choose(isOn ? [...chosen, ...routine] : [])}
        >
          All {routine.length}
          {routine.length < records.length && " not rejected before"}
        </Checkbox>
        <div className="flex flex-wrap gap-2">
          <Button variant="secondary" disabled={chosen.length === 0} onClick={() => decide("reject", chosen)}>
            Reject {chosen.length}
          </Button>
          <Button disabled={chosen.length === 0} onClick={() => decide("approve", chosen)}>
            Approve {chosen.length}
          </Button>
        </div>
      </div>
    </>
  );
}
