import { Signature as SignatureIcon } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { SignOffList } from "@/components/records/SignOffList";
import { Button, Dialog, FormDialog, Notice } from "@/components/ui";
import { useApiChange } from "@/hooks/useApi";
import { call } from "@/services/api";

const NOTHING_SIGNED = {
  icon: SignatureIcon,
  title: "Nothing has been signed in your name",
  children: "What you sign online shows here at once, and what you sign on a phone once it syncs.",
};

/** Everything signed as the user, so that they can spot and disown what they did not sign. */
export function SignedPage() {
  const [disowning, setDisowning] = useState(null);
  const disownButton = (signOff) =>
    !signOff.failure &&
    !signOff.disownedAt && (
      <Button variant="secondary" onClick={() => setDisowning(signOff)}>
        I did not sign this
      </Button>
    );
  return (
    <Page title="Signed in my name" lead="If you did not sign something here, disown it and change your PIN.">
      <SignOffList
        url="/staff/sign-offs"
        empty={NOTHING_SIGNED}
        leadOf={({ studentName }) => studentName}
        actionOf={disownButton}
      />
      {disowning && <DisownDialog signOff={disowning} onClose={() => setDisowning(null)} />}
    </Page>
  );
}

function DisownDialog({ signOff, onClose }) {
  const disown = useApiChange(() => call("post", `/staff/sign-offs/${signOff.id}/disown`));
  if (disown.isSuccess) {
    return (
      <Dialog title="Disowned" onClose={onClose}>
        <Notice
          tone="warning"
          action={signOff.channel === "device" && <Button to="/pin">Change my PIN</Button>}
        >
          {signOff.channel === "device"
            ? "Someone may know your PIN, so change it now."
            : "If someone else used your login, tell your coordinator."}
        </Notice>
      </Dialog>
    );
  }
  return (
    <FormDialog
      title="Disown this sign-off?"
      action="Disown"
      variant="danger"
      mutation={disown}
      onClose={onClose}
    >
      <p>
        It stops counting for {signOff.studentName}, whose record waits for a decision again, unless they have
        since changed or replaced it. The audit trail keeps that you disowned it.
      </p>
    </FormDialog>
  );
}
