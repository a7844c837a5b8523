import { countOf } from "@practicum-logbook/domain";
import { useQuery } from "@tanstack/react-query";
import { CircleCheck, Flag, Link2Off } from "lucide-react";
import { useCallback, useState } from "react";
import { useLocation } from "react-router";
import { ConfirmForm } from "@/components/confirm/ConfirmForm";
import { Brand } from "@/components/layout/Brand";
import { Page } from "@/components/layout/Page";
import { FileSource } from "@/components/records/Files";
import { Button, EmptyState, Loaded, Notice } from "@/components/ui";
import { callByLink, fetchByLink } from "@/services/link.service";

/** What a mailed link opens. It needs no login, and its token stays after the #, which browsers never send. */
export function ConfirmPage() {
  const token = useLocation().hash.slice(1);
  return (
    <main className="mx-auto max-w-xl space-y-4 p-4">
      <Brand />
      <Confirmation key={token} token={token} />
    </main>
  );
}

function Confirmation({ token }) {
  const [outcome, setOutcome] = useState(null);
  const readFile = useCallback((id) => fetchByLink(token, id), [token]);
  // Read once: what the signer is deciding on must not change under them.
  const query = useQuery({
    queryKey: ["link", token],
    queryFn: () => callByLink("/read", { token }),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.error?.status === 404) return <DeadLink />;
  if (outcome) return <Thanks {...query.data} {...outcome} />;
  return (
    <Loaded query={query}>
      {(confirmation) => (
        <Page title={`Confirm ${confirmation.studentName}'s work`} lead={leadOf(confirmation)}>
          <FileSource value={readFile}>
            <ConfirmForm token={token} confirmation={confirmation} onDone={setOutcome} />
          </FileSource>
        </Page>
      )}
    </Loaded>
  );
}

const leadOf = ({ programName, signer }) =>
  `For ${programName}. You sign as ${signer.name} (${signer.email}), and can change anything that was entered for you.`;

function DeadLink() {
  return (
    <Page title="Confirm a student's work">
      <EmptyState icon={Link2Off} title="This link does not work any more">
        It has been used, has run out or was not copied whole, or its work no longer waits for you. Look for a
        newer mail, or ask the student to send it again.
      </EmptyState>
    </Page>
  );
}

function Thanks({ studentName, signer, denied, results = [] }) {
  const saved = results.filter(({ result }) => result === "accepted").length;
  const faults = new Set(results.flatMap(({ error }) => error?.message ?? []));
  const canSetPin = saved > 0 && !signer.hasPin;
  return (
    <Page title="Thank you">
      {faults.size > 0 && (
        <Notice
          tone="warning"
          action={
            <Button variant="secondary" onClick={() => location.reload()}>
              See what is left
            </Button>
          }
        >
          {countOf(results.length - saved, "decision was", "decisions were")} not recorded.{" "}
          {[...faults].join(" ")}
        </Notice>
      )}
      {denied && (
        <EmptyState icon={Flag} title="Nothing was verified">
          {studentName} and their coordinator have been told.
        </EmptyState>
      )}
      {saved > 0 && (
        <EmptyState
          icon={CircleCheck}
          title={`${countOf(saved, "decision")} recorded`}
          action={canSetPin && <Button to="/pin">Set a PIN</Button>}
        >
          {studentName} will see this at their next sync.
          {canSetPin && " With a PIN, you can sign on their phone next time, with no mail to answer."}
        </EmptyState>
      )}
    </Page>
  );
}
