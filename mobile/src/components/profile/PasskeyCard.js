import { useState } from "react";
import { Banner, Button, Card, ErrorBanner, ListRow } from "@/components/ui";
import { useEnrolPasskey } from "@/hooks/useSession";

/** Adds a passkey, so that the next sign-in needs no code. */
export function PasskeyCard() {
  const enrol = useEnrolPasskey();
  const [added, setAdded] = useState(false);
  return (
    <Card>
      <ListRow
        plain
        icon="key-outline"
        title="Passkey"
        subtitle="Sign in with your face, fingerprint or screen lock instead of a code."
      />
      <ErrorBanner error={enrol.error} />
      {added ? (
        <Banner tone="success" role="alert" message="Passkey added. Use it the next time you sign in." />
      ) : (
        <Button
          compact
          variant="secondary"
          title="Add a passkey"
          busy={enrol.pending}
          onPress={async () => setAdded((await enrol.run()).value)}
        />
      )}
    </Card>
  );
}
