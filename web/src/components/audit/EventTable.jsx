import { DECISIONS } from "@practicum-logbook/domain";
import { Card, Loaded, ShowMore, Table } from "@/components/ui";
import { useApiPages } from "@/hooks/useApi";
import { when } from "@/utils/format";

const HEADINGS = ["No.", "What", "By", "Received", "Record"];

const THINGS = {
  entry: "an entry",
  shift: "a shift",
  message: "a message",
  file: "a file",
};
const VERBS = {
  create: "Drafted",
  edit: "Changed",
  submit: "Submitted",
  withdraw: "Took back",
  delete: "Deleted",
  pin_failed: "Failed a PIN check on",
  sign_late: "Sent a late sign-off on",
  request: "Asked by e-mail for a sign-off on",
  request_moved: "Updated the request on",
  request_ended: "Ended the request on",
  disown: "Disowned a sign-off on",
  overrule: "Overruled the approval of",
  redact: "Redacted",
  restore: "Brought back",
  restore_uncounted: "Brought back an uncounted sign-off on",
  upload: "Uploaded",
  send: "Sent",
  read: "Read",
};

// The detail of a decision, a request or a disowning holds the sign-off's id, which is left to the report.
function wordsFor({ action, recordType, detail }) {
  if (recordType === "reference") return { what: detail[0].toUpperCase() + detail.slice(1) };
  const thing = THINGS[recordType];
  if (action === "sign") return { what: `${DECISIONS[detail?.split(" ")[0]] ?? "Signed"} ${thing}` };
  if (action === "request" && detail) {
    const [decision, , email] = detail.split(" ");
    const signed = decision in DECISIONS ? `. ${DECISIONS[decision]} on the phone` : "";
    return { what: `${VERBS.request} ${thing}`, note: `To ${email}${signed}` };
  }
  return {
    what: `${VERBS[action] ?? action} ${thing}`,
    note: !["disown", "overrule"].includes(action) && detail?.replaceAll("_", " "),
  };
}

/** One student's events, latest first. */
export function EventTable({ studentId }) {
  const query = useApiPages(`/staff/students/${encodeURIComponent(studentId)}/events`);
  return (
    <>
      <Loaded query={query}>
        {({ pages }) => (
          <Card flush>
            <Table label="Events" headings={HEADINGS}>
              {pages
                .flatMap(({ events }) => events)
                .map((event) => (
                  <EventRow key={event.seq} {...event} />
                ))}
            </Table>
          </Card>
        )}
      </Loaded>
      <ShowMore query={query} />
    </>
  );
}

function EventRow({ seq, serverAt, at, actorName, recordId, ...event }) {
  const { what, note } = wordsFor(event);
  return (
    <tr className="align-baseline whitespace-nowrap">
      <td className="text-muted tabular-nums">{seq}</td>
      <td className="min-w-40 whitespace-normal">
        {what}
        {note && <span className="block text-xs text-muted">{note}</span>}
      </td>
      <td>{actorName ?? "The server"}</td>
      <td>
        {when(serverAt)}
        {when(at) !== when(serverAt) && <span className="block text-xs text-muted">Made: {when(at)}</span>}
      </td>
      <td className="max-w-44 truncate font-mono text-xs text-muted">{recordId}</td>
    </tr>
  );
}
