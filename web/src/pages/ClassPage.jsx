import { searchPeople } from "@practicum-logbook/domain";
import { SearchX } from "lucide-react";
import { ClassGrid } from "@/components/class/ClassGrid";
import { FirstDay } from "@/components/class/FirstDay";
import { Page } from "@/components/layout/Page";
import { EmptyState, Field, Loaded, Select } from "@/components/ui";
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

/** The class at a glance. */
export function ClassPage() {
  const program = useApiQuery("/staff/program");
  return (
    <Page
      title="Class"
      width="full"
      lead="Skills completed in each category, and the verified entries that count towards them."
    >
      <Loaded query={program}>
        {({ counts, cohorts }) => (
          <>
            {(counts.skills === 0 || counts.placements === 0) && <FirstDay counts={counts} />}
            {counts.students > 0 && <Students cohorts={cohorts} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Students({ cohorts }) {
  const [{ search, cohortId, order }, setFilters] = useFilters(["search", "cohortId", "order"]);
  const progress = useApiQuery("/staff/progress", { cohortId });
  const arrange = (students) => {
    const found = searchPeople(students, search);
    return ORDERS[order]?.compare ? found.sort(ORDERS[order].compare) : found;
  };
  return (
    <>
      <div className="grid max-w-3xl grid-cols-2 gap-3 sm:grid-cols-3">
        <Field
          label="Find a student"
          type="search"
          className="max-sm:col-span-2"
          defaultValue={search}
          onChange={(value) => setFilters({ search: value })}
        />
        <Select
          label="Cohort"
          blank="All cohorts"
          options={optionsOf(cohorts)}
          value={cohortId}
          onChange={(value) => setFilters({ cohortId: value })}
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
        {({ categories, students }) => {
          const shown = arrange(students);
          return shown.length > 0 ? (
            <ClassGrid categories={categories} students={shown} />
          ) : (
            <EmptyState icon={SearchX} title="No student matches">
              Try another spelling, or another cohort.
            </EmptyState>
          );
        }}
      </Loaded>
    </>
  );
}
