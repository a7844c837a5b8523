import { IMPORT_COLUMNS } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, Card, Dialog, Loaded, Table } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { when } from "@/utils/format";

/** Every version of the skill list, so that an accreditor can see which applied when. */
export function SkillLists({ versions }) {
  const [shown, setShown] = useState(null);
  return (
    <Card flush title="Versions of the skill list">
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
      {shown && <SkillList version={shown} onClose={() => setShown(null)} />}
    </Card>
  );
}

function SkillList({ version, onClose }) {
  const query = useApiQuery(`/staff/skill-lists/${version}`);
  const columns = IMPORT_COLUMNS.skills;
  return (
    <Dialog title={`Skill list, version ${version}`} shape="wide" onClose={onClose}>
      <Loaded query={query}>
        {({ skills }) => (
          <Table label="Skills" headings={columns}>
            {skills.map((skill) => (
              <tr key={skill.code}>
                {columns.map((column) => (
                  <td key={column}>{skill[column]}</td>
                ))}
              </tr>
            ))}
          </Table>
        )}
      </Loaded>
    </Dialog>
  );
}
