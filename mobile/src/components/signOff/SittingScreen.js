import { Stack, useFocusEffect } from "expo-router";
import { useState } from "react";
import { Button, EmptyState, goBack, QueryState, Screen } from "@/components/ui";
import { secureScreen } from "@/device/secureScreen";
import { useSitting } from "@/hooks/useSitting";
import { HandBack } from "./HandBack";
import { SittingForm } from "./SittingForm";

const NO_SWIPE = { gestureEnabled: false };

function Sitting({ ids }) {
  const query = useSitting(ids);
  const [signed, setSigned] = useState(null);
  async function signAgain() {
    await query.refetch();
    setSigned(null);
  }
  if (signed) return <HandBack {...signed} onSignAgain={signAgain} />;
  if (query.data?.records.length > 0) return <SittingForm query={query} onSigned={setSigned} />;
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

/** All that a preceptor sees, from taking the phone to handing it back. Only its buttons lead out. */
export function SittingScreen({ ids }) {
  useFocusEffect(secureScreen);
  return (
    <>
      <Stack.Screen options={NO_SWIPE} />
      <Sitting ids={ids} />
    </>
  );
}
