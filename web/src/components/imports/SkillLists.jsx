import { CURRICULUM_KEYS, describeRequirement, IMPORT_SHEETS } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, Card, Dialog, Loaded, Table } from "@/components/ui";
import { IMPORTS } from "@/config/imports";
import { useApiQuery } from "@/hooks/useApi";
import { when } from "@/utils/format";

/** Every version of one of the curriculum's sheets, so that an accreditor can see which applied when. */
export function SkillLists({ sheet, versions }) {
  const [shown, setShown] = useState(null);
  return (
    <Card flush title="Versions of the curriculum">
      <ul className="divide-y divide-line">
        {versions.map(({ version, createdAt }) => (
          <li key={version} className="flex items-center justify-between py-1 pr-4 sm:pr-5 sm:pl-1">
            <Button variant="quiet" onClick={() => setShown(version)}>
              Version {version}
            </Button>
            <span className="text-sm text-muted">{when(createdAt)}</span>
          </li>
        ))}
      </ul>
      {shown && <SkillList sheet={sheet} version={shown} onClose={() => setShown(null)} />}
    </Card>
  );
}

function SkillList({ sheet, version, onClose }) {
  const query = useApiQuery(`/staff/skill-lists/${version}`);
  const { title } = IMPORTS[sheet];
  const columns = sheet === "requirements" ? ["code", "title", "needs"] : IMPORT_SHEETS[sheet].needs;
  return (
    <Dialog title={`${title}, version ${version}`} shape="wide" onClose={onClose}>
      <Loaded query={query}>
        {(curriculum) => (
          <Table label={title} headings={columns}>
            {curriculum[sheet].map((row) => (
              <tr key={row[CURRICULUM_KEYS[sheet]]}>
                {columns.map((column) => (
                  <td key={column}>
                    {column === "needs" ? describeRequirement(row, curriculum) : row[column]}
                  </td>
                ))}
              </tr>
            ))}
          </Table>
        )}
      </Loaded>
    </Dialog>
  );
}
