import { searchPeople, STUDENT_STATES } from "@practicum-logbook/domain";
import { SearchX } from "lucide-react";
import { ClassGrid } from "@/components/class/ClassGrid";
import { CohortSelect } from "@/components/class/CohortSelect";
import { FirstDay } from "@/components/class/FirstDay";
import { gridColumns, requirementGroups } from "@/components/class/gridColumns";
import { Page } from "@/components/layout/Page";
import { EmptyState, Field, Loaded, Select, Tabs } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useFilters } from "@/hooks/useFilters";
import { optionsOf } from "@/utils/format";

const ORDERS = {
  progress: { words: "Least progress", compare: (a, b) => a.percent - b.percent },
  hours: { words: "Fewest hours", compare: (a, b) => a.hours - b.hours },
  waiting: { words: "Most waiting", compare: (a, b) => b.waiting - a.waiting },
  sync: {
    words: "Longest since a sync",
    compare: (a, b) => (a.lastSyncAt ?? "").localeCompare(b.lastSyncAt ?? ""),
  },
};
const ORDER_OPTIONS = Object.fromEntries(Object.entries(ORDERS).map(([order, { words }]) => [order, words]));
const FILTERS = ["search", "cohortId", "state", "order", "group"];

/** The class at a glance. */
export function ClassPage() {
  const program = useApiQuery("/staff/program");
  return (
    <Page title="Class" width="full" lead="What each student has completed. Only verified work counts.">
      <Loaded query={program}>
        {({ counts }) => (
          <>
            {(counts.skills + counts.requirements === 0 || counts.placements === 0) && (
              <FirstDay counts={counts} />
            )}
            {counts.students > 0 && <Students />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Students() {
  const [{ search, cohortId, state, order, group }, setFilters] = useFilters(FILTERS);
  const progress = useApiQuery("/staff/progress", { cohortId, state });
  const arrange = (students) => {
    const names = optionsOf(students);
    const found = searchPeople(students, search).map((student) => ({ ...student, name: names[student.id] }));
    return ORDERS[order]?.compare ? found.sort(ORDERS[order].compare) : found;
  };
  return (
    <>
      <div className="grid max-w-4xl grid-cols-2 gap-3 sm:grid-cols-4">
        <Field
          label="Find a student"
          type="search"
          defaultValue={search}
          onChange={(value) => setFilters({ search: value })}
        />
        <CohortSelect value={cohortId} onChange={(value) => setFilters({ cohortId: value })} />
        <Select
          label="Students"
          options={STUDENT_STATES}
          value={state || "current"}
          onChange={(value) => setFilters({ state: value })}
        />
        <Select
          label="Sort by"
          blank="Name"
          options={ORDER_OPTIONS}
          value={order}
          onChange={(value) => setFilters({ order: value })}
        />
      </div>
      <Loaded query={progress}>
        {({ students, ...columns }) => {
          const groups = [...requirementGroups(columns.requirements).keys()];
          const shown = arrange(students);
          return shown.length > 0 ? (
            <>
              {groups.length > 0 && (
                <Tabs
                  label="Columns"
                  options={{ "": "Overview", ...Object.fromEntries(groups.map((name) => [name, name])) }}
                  value={groups.includes(group) ? group : ""}
                  onChange={(value) => setFilters({ group: value })}
                />
              )}
              <ClassGrid columns={gridColumns(columns, group)} students={shown} />
            </>
          ) : (
            <EmptyState icon={SearchX} title="No student matches">
              Try another spelling or cohort, or look among those who have finished or withdrawn.
            </EmptyState>
          );
        }}
      </Loaded>
    </>
  );
}
