import { formatDate, REPORTS } from "@practicum-logbook/domain";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { DownloadReport } from "@/components/records/DownloadReport";
import { StatusSelect } from "@/components/records/StatusSelect";
import { Button, Card, Checkbox, DateRange, Loaded, Notice, Select, Tabs } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { isSoundRange } from "@/utils/dates";
import { optionsOf } from "@/utils/format";

const ABOUT = {
  entries: "One row for each entry, with who signed it. Drafts are never included.",
  progress: "One row for each student and skill. Dates and placement limit which entries are counted.",
  requirements:
    "One row for each student and each requirement or skill, with any shortfall and success rate.",
  attendance: "One row for each shift or absence, with its hours.",
  evaluations: "One row for each answer that a signer gave, and each required one that is missing.",
  audit: "One row for each change: who made it, when, and on which device.",
};
const FILTERS = [...new Set(Object.values(REPORTS).flatMap(({ filters }) => filters))];

/** Builds a CSV report. The filters live in the address, so that a report can be bookmarked. */
export function ReportsPage() {
  const program = useApiQuery("/staff/program");
  const [values, setValues] = useFilters(["report", ...FILTERS]);
  const [leftOutOf, setLeftOutOf] = useState({});
  const name = Object.hasOwn(REPORTS, values.report) ? values.report : "entries";
  const { columns, filters } = REPORTS[name];
  const leftOut = leftOutOf[name] ?? [];
  const setLeftOut = (some) => setLeftOutOf({ ...leftOutOf, [name]: some });
  const chosen = Object.keys(columns).filter((column) => !leftOut.includes(column));
  const params = {
    ...Object.fromEntries(filters.map((filter) => [filter, values[filter]])),
    columns: chosen.join(),
  };
  const hasDates = !filters.includes("from") || isSoundRange(values);
  const isOfUse = {
    progress: program.data?.counts.skills !== 0,
    requirements: program.data?.hasHadRequirements,
    evaluations: program.data?.hasHadForms,
  };
  const offered = Object.entries(REPORTS)
    .filter(([report]) => report === name || isOfUse[report] !== false)
    .map(([report, { title }]) => [report, title]);
  const hasAll = chosen.length === Object.keys(columns).length;
  return (
    <Page
      title="Reports"
      lead="CSV files for a spreadsheet, or for an accreditor."
      action={
        <Button variant="secondary" to="accreditation">
          Table for an accreditor
        </Button>
      }
    >
      <Tabs
        label="Report"
        options={Object.fromEntries(offered)}
        value={name}
        onChange={(report) => setValues({ report })}
      />
      <Loaded query={program}>
        {(choices) => (
          <Card title="Rows" hint={ABOUT[name]}>
            <Filters offered={filters} choices={choices} values={values} onChange={setValues} />
          </Card>
        )}
      </Loaded>
      <Card
        title="Columns"
        action={
          <Button variant="quiet" onClick={() => setLeftOut(hasAll ? chosen : [])}>
            {hasAll ? "Choose none" : "Choose all"}
          </Button>
        }
      >
        <div className="grid grid-cols-2 gap-x-3 sm:grid-cols-4">
          {Object.entries(columns).map(([column, heading]) => (
            <Checkbox
              key={column}
              checked={chosen.includes(column)}
              onChange={(isOn) =>
                setLeftOut(isOn ? leftOut.filter((other) => other !== column) : [...leftOut, column])
              }
            >
              {heading}
            </Checkbox>
          ))}
        </div>
      </Card>
      {!hasDates && <Notice tone="warning">Correct the dates above to download this report.</Notice>}
      <DownloadReport name={name} params={params} disabled={chosen.length === 0 || !hasDates} />
    </Page>
  );
}

function Filters({ offered, choices, values, onChange }) {
  const { cohortId, studentId } = values;
  const bind = (filter, cleared) => ({
    value: values[filter],
    onChange: (value) => onChange({ [filter]: value, ...cleared }),
  });
  const students = choices.students.filter((student) => !cohortId || student.cohortId === cohortId);
  const everywhere = { placementId: "", siteName: "" };
  return (
    <div className="grid gap-3 sm:grid-cols-2">
      <Select
        label="Cohort"
        blank="All cohorts"
        options={optionsOf(choices.cohorts)}
        {...bind("cohortId", { studentId: "", placementId: "" })}
      />
      <Select
        label="Student"
        blank="All students"
        options={optionsOf(students)}
        {...bind("studentId", everywhere)}
      />
      {offered.includes("from") && <DateRange range={values} onChange={onChange} />}
      {offered.includes("placementId") &&
        (studentId ? (
          <PlacementSelect studentId={studentId} {...bind("placementId")} />
        ) : (
          <Select
            label="Placement"
            blank="All sites"
            options={Object.fromEntries(choices.siteNames.map((site) => [site, site]))}
            {...bind("siteName")}
          />
        ))}
      {offered.includes("status") && <StatusSelect {...bind("status")} />}
    </div>
  );
}

function PlacementSelect({ studentId, ...rest }) {
  const { data, error } = useApiQuery(`/staff/students/${encodeURIComponent(studentId)}`);
  const options = Object.fromEntries(
    (data?.placements ?? []).map(({ id, siteName, startDate }) => [
      id,
      `${siteName}, from ${formatDate(startDate)}`,
    ]),
  );
  return (
    <Select label="Placement" blank="All placements" options={options} error={error?.message} {...rest} />
  );
}
