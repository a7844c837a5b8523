import { DECISIONS } from "@practicum-logbook/domain";
import { Signature as SignatureIcon } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { SignOffDetails } from "@/components/records/History";
import { RecordPlace } from "@/components/records/RecordContent";
import { RecordTools } from "@/components/records/RecordTools";
import {
  Badge,
  Button,
  Card,
  Dialog,
  EmptyState,
  FormDialog,
  Loaded,
  Notice,
  ShowMore,
} from "@/components/ui";
import { useApiChange, useApiPages } from "@/hooks/useApi";
import { call } from "@/services/api";
import { recordTitle } from "@/utils/records";

const FAILURES = { wrong_pin: "Wrong PIN", pin_changed: "Old PIN", sitting_disowned: "Disowned" };

/** Everything signed as the user, so that they can spot and disown what they did not sign. */
export function SignedPage() {
  const query = useApiPages("/staff/sign-offs");
  const [disowning, setDisowning] = useState(null);
  return (
    <Page title="Signed in my name" lead="If you did not sign something here, disown it and change your PIN.">
      <Loaded query={query}>
        {({ pages }) =>
          pages[0].signOffs.length === 0 ? (
            <EmptyState icon={SignatureIcon} title="Nothing has been signed in your name">
              What you sign online shows here at once, and what you sign on a phone once it syncs.
            </EmptyState>
          ) : (
            <Card flush>
              <ul className="divide-y divide-line">
                {pages
                  .flatMap(({ signOffs }) => signOffs)
                  .map((signOff) => (
                    <SignOffRow key={signOff.id} signOff={signOff} onDisown={() => setDisowning(signOff)} />
                  ))}
              </ul>
            </Card>
          )
        }
      </Loaded>
      <ShowMore query={query} />
      {disowning && <DisownDialog signOff={disowning} onClose={() => setDisowning(null)} />}
    </Page>
  );
}

function Outcome({ failure, disownedAt, decision }) {
  if (failure) return <Badge tone="warning">{FAILURES[failure]}: not counted</Badge>;
  if (disownedAt) return <Badge>Disowned</Badge>;
  return <Badge tone={decision === "approve" ? "success" : "danger"}>{DECISIONS[decision]}</Badge>;
}

function SignOffRow({ signOff, onDisown }) {
  const { studentName, record, failure, disownedAt } = signOff;
  return (
    <li className="space-y-2 p-4 sm:px-5">
      <div className="flex items-start justify-between gap-3">
        <p className="min-w-0">
          <span className="block text-sm font-semibold text-primary-ink">{studentName}</span>
          <b>{record ? recordTitle(record) : "A record that you can no longer see"}</b>
          {record && <RecordPlace record={record} />}
        </p>
        <Outcome {...signOff} />
      </div>
      <div className="flex flex-wrap items-end justify-between gap-2">
        <div className="min-w-0 text-sm">
          <SignOffDetails signOff={signOff} />
        </div>
        {!failure && !disownedAt && (
          <Button variant="secondary" onClick={onDisown}>
            I did not sign this
          </Button>
        )}
      </div>
      {record && <RecordTools record={record} />}
    </li>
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
