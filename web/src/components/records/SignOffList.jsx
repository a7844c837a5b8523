import { DECISIONS, SIGN_OFF_FAILURES } from "@practicum-logbook/domain";
import { useState } from "react";
import { Badge, Button, Card, EmptyState, Loaded, Notice, ShowMore } from "@/components/ui";
import { useApiPages } from "@/hooks/useApi";
import { recordTitle } from "@/utils/records";
import { SignOffDetails } from "./History";
import { RecordContent, RecordPlace } from "./RecordContent";
import { RecordTools } from "./RecordTools";

/** Who decided what. Only a sign-off whose PIN proved right, or that was confirmed, is known to be its signer's. */
export function verdictLine({ decision, preceptorName, signerEmail, failure }) {
  const by = failure && failure !== "too_late" ? "in the name of" : "by";
  return `${DECISIONS[decision]} ${by} ${preceptorName}${signerEmail ? ` (${signerEmail})` : ""}`;
}

/**
 * Sign-offs, newest first, each with the content that it was made on.
 * @param {object} props
 * @param {string} props.url a paged route with `signOffs`
 * @param {object} props.empty the props of the `EmptyState`
 * @param {(signOff: object) => string} props.leadOf the line above each title
 * @param {(signOff: object) => React.ReactNode} [props.actionOf]
 */
export function SignOffList({ url, empty, leadOf, actionOf }) {
  const query = useApiPages(url);
  return (
    <>
      <Loaded query={query}>
        {({ pages }) =>
          pages[0].signOffs.length === 0 ? (
            <EmptyState {...empty} />
          ) : (
            <Card flush>
              <ul className="divide-y divide-line">
                {pages
                  .flatMap(({ signOffs }) => signOffs)
                  .map((signOff) => (
                    <SignOffRow
                      key={signOff.id}
                      signOff={signOff}
                      lead={leadOf(signOff)}
                      action={actionOf?.(signOff)}
                    />
                  ))}
              </ul>
            </Card>
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </>
  );
}

function Outcome({ failure, disownedAt, decision }) {
  if (failure) return <Badge tone="warning">{SIGN_OFF_FAILURES[failure]}: not counted</Badge>;
  if (disownedAt) return <Badge>Disowned</Badge>;
  return <Badge tone={decision === "approve" ? "success" : "danger"}>{DECISIONS[decision]}</Badge>;
}

function SignOffRow({ signOff, lead, action }) {
  const [isOpen, setOpen] = useState(false);
  const { signed, unanswered = [] } = signOff;
  return (
    <li className="space-y-2 p-4 sm:px-5">
      <div className="flex flex-wrap items-start justify-between gap-3">
        <p className="min-w-0 flex-1 basis-48 wrap-anywhere">
          <span className="block text-sm font-semibold text-primary-ink">{lead}</span>
          <b>{signed ? recordTitle(signed) : "What was signed is no longer on the server"}</b>
          {signed && <RecordPlace record={signed} />}
        </p>
        <Outcome {...signOff} />
      </div>
      <div className="text-sm">
        <SignOffDetails signOff={signOff} questions={signed?.questions} />
      </div>
      {unanswered.length > 0 && (
        <Notice tone="warning">
          Required, but not answered: {unanswered.map(({ label }) => label).join("; ")}
        </Notice>
      )}
      <div className="flex flex-wrap items-center justify-between gap-2">
        {signed && (
          <Button variant="quiet" className="-ml-4" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
            {isOpen ? "Hide" : "Show"} what was signed
          </Button>
        )}
        {action}
      </div>
      {isOpen && <RecordContent record={signed} />}
      {signOff.record && <RecordTools record={signOff.record} />}
    </li>
  );
}
