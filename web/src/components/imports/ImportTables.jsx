import { countOf, formatCount } from "@practicum-logbook/domain";
import { Badge, Card, Notice, Table } from "@/components/ui";

const ACTIONS = {
  add: { words: "New", tone: "success" },
  update: { words: "Changed", tone: "info" },
  retire: { words: "Retired", tone: "warning" },
};

/**
 * An import in one line: "3 new, 1 changed, 3 invitations".
 * @param {object} plan the reply to an import
 * @returns {string}
 */
export function summaryOf({ added, updated, retired, unchanged, invited }) {
  const counts = Object.entries({ new: added, changed: updated, retired, unchanged });
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${formatCount(count)} ${word}`);
  if (invited > 0) parts.push(`${countOf(invited, "invitation")} by e-mail`);
  return parts.join(", ");
}

/** What an import adds, changes and retires. */
export function Changes({ changes }) {
  return (
    <Table label="Changes" headings={["Line", "Change", "What"]} className="max-h-[28rem]">
      {changes.map(({ line, action, subject, details }) => (
        <tr key={line ?? subject} className="align-baseline">
          <td className="w-12 text-muted tabular-nums">{line}</td>
          <td className="w-24">
            <Badge tone={ACTIONS[action].tone}>{ACTIONS[action].words}</Badge>
          </td>
          <td className="wrap-anywhere">
            <span className="font-semibold">{subject}</span>
            <span className="block text-muted">{details.join(" · ")}</span>
          </td>
        </tr>
      ))}
    </Table>
  );
}

/** The lines that stopped an import. */
export function BadRows({ rows }) {
  return (
    <>
      <Notice tone="danger">
        {countOf(rows.length, "line needs", "lines need")} mending, so nothing was imported. Mend the file and
        choose it again.
      </Notice>
      <Card flush>
        <Table label="Lines to mend" headings={["Line", "What to mend"]} className="max-h-[28rem]">
          {rows.map(({ line, message }) => (
            <tr key={line} className="align-baseline">
              <td className="w-12 font-semibold tabular-nums">{line}</td>
              <td className="wrap-anywhere">{message}</td>
            </tr>
          ))}
        </Table>
      </Card>
    </>
  );
}
