import { Button, ErrorNotice, Notice } from "@/components/ui";
import { useApiChange, useApiQuery } from "@/hooks/useApi";
import { call } from "@/services/api";

/** Offers to delete each cohort that has no students. */
export function EmptyCohorts() {
  const { cohorts = [], students = [] } = useApiQuery("/staff/program").data ?? {};
  const remove = useApiChange((id) => call("delete", `/staff/cohorts/${id}`));
  const filled = new Set(students.map(({ cohortId }) => cohortId));
  const deleting = ({ id, name }) => (
    <Button variant="secondary" aria-label={`Delete ${name}`} onClick={() => remove.mutate(id)}>
      Delete
    </Button>
  );
  return (
    <>
      {cohorts
        .filter(({ id }) => !filled.has(id))
        .map((cohort) => (
          <Notice key={cohort.id} action={deleting(cohort)}>
            The cohort {cohort.name} has no students.
          </Notice>
        ))}
      <ErrorNotice error={remove.error} />
    </>
  );
}
