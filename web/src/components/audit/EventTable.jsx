import { Card, Loaded, ShowMore, Table } from "@/components/ui";
import { useApiPages } from "@/hooks/useApi";
import { when } from "@/utils/format";

const HEADINGS = ["No.", "Received", "By", "What", "Record"];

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

function EventRow({ seq, serverAt, at, actorName, action, recordType, recordId, detail }) {
  return (
    <tr className="align-baseline whitespace-nowrap">
      <td className="text-muted tabular-nums">{seq}</td>
      <td>
        {when(serverAt)}
        {when(at) !== when(serverAt) && <span className="block text-xs text-muted">Made: {when(at)}</span>}
      </td>
      <td>{actorName ?? "The server"}</td>
      <td className="first-letter:uppercase">
        {action} {recordType}
        {detail && <span className="block text-xs text-muted">{detail}</span>}
      </td>
      <td className="max-w-44 truncate font-mono text-xs text-muted">{recordId}</td>
    </tr>
  );
}
