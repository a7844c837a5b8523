import { columnsOf, CURRICULUM_KEYS, formatCount, IMPORT_SHEETS } from "@practicum-logbook/domain";
import { Download } from "lucide-react";
import { CohortVersions } from "@/components/imports/CohortVersions";
import { ImportForm } from "@/components/imports/ImportForm";
import { SkillLists } from "@/components/imports/SkillLists";
import { Page } from "@/components/layout/Page";
import { Button, Card, Loaded, Table, Tabs } from "@/components/ui";
import { IMPORTS } from "@/config/imports";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { saveFile } from "@/utils/saveFile";

const KINDS = Object.keys(IMPORT_SHEETS);

// The byte-order mark makes Excel save the filled-in template as UTF-8.
const saveTemplate = (kind) =>
  saveFile(
    new Blob([`\uFEFF${columnsOf(IMPORT_SHEETS[kind]).join()}\r\n`], { type: "text/csv" }),
    `${kind}.csv`,
  );

/** Sets up or updates the program from spreadsheets. */
export function ImportsPage() {
  const program = useApiQuery("/staff/program");
  const [filters, setFilters] = useFilters(["kind"]);
  const kind = KINDS.includes(filters.kind) ? filters.kind : KINDS[0];
  const { title, about, example, next } = IMPORTS[kind];
  const columns = columnsOf(IMPORT_SHEETS[kind]);
  return (
    <Page
      title="Imports"
      lead="Choose a spreadsheet, with your own headings or ours. You see what will change before anything does."
    >
      <Loaded query={program}>
        {({ counts, cohorts, skillLists }) => (
          <>
            <Tabs
              label="What to import"
              options={Object.fromEntries(
                KINDS.map((name) => [name, `${IMPORTS[name].title} (${formatCount(counts[name])})`]),
              )}
              value={kind}
              onChange={(name) => setFilters({ kind: name })}
            />
            <Card
              flush
              title={`${title}: the columns`}
              action={
                <Button variant="secondary" icon={Download} onClick={() => saveTemplate(kind)}>
                  Template
                </Button>
              }
            >
              <Table label="An example row" headings={columns}>
                <tr className="whitespace-nowrap">
                  {columns.map((column, at) => (
                    <td key={column}>{example[at]}</td>
                  ))}
                </tr>
              </Table>
              <p className="border-t border-line p-4 text-sm text-muted sm:px-5">{about}</p>
            </Card>
            <ImportForm key={kind} kind={kind} nextKind={next} />
            {kind in CURRICULUM_KEYS && skillLists.length > 0 && (
              <SkillLists sheet={kind} versions={skillLists} />
            )}
            {kind in CURRICULUM_KEYS && skillLists.length > 1 && cohorts.length > 0 && (
              <CohortVersions cohorts={cohorts} versions={skillLists} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
