import { useState } from "react";
import { Button, EmptyState, goBack, QueryState, Screen } from "@/components/ui";
import { useSitting } from "@/hooks/useSitting";
import { HandBack } from "./HandBack";
import { SittingForm } from "./SittingForm";

/** All that a preceptor sees, from taking the phone to handing it back. */
export function SittingScreen({ ids }) {
  const query = useSitting(ids);
  const [outcome, setOutcome] = useState(null);
  if (outcome) return <HandBack outcome={outcome} />;
  if (query.data?.records.length > 0) return <SittingForm query={query} onSigned={setOutcome} />;
  return (
    <Screen leave="close" title="Sign off">
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="checkmark-done-outline"
            title="Nothing to sign"
            message="These items have been signed already, or are not ready to be."
          >
            <Button compact variant="secondary" title="Back to the logbook" onPress={goBack} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
