import { Select } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { optionsOf } from "@/utils/format";

/** A choice of one of the program's cohorts, or of all. */
export function CohortSelect(props) {
  const { data, error } = useApiQuery("/staff/program");
  return (
    <Select
      label="Cohort"
      blank="All cohorts"
      options={optionsOf(data?.cohorts ?? [])}
      error={error?.message}
      {...props}
    />
  );
}
