import { useMutation } from "@tanstack/react-query";
import { useNavigate } from "react-router";
import { ErrorNotice, Select } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { switchProgram } from "@/services/session.service";

/** For someone who is staff in several programs, the choice of the one to work in. */
export function ProgramSwitcher() {
  const navigate = useNavigate();
  const current = useApiQuery("/staff/me").data?.program;
  const { programs = [] } = useApiQuery("/auth/programs").data ?? {};
  const change = useMutation({ mutationFn: (id) => switchProgram(id).then(() => navigate("/")) });
  if (!current || programs.length < 2) return null;
  return (
    <div className="mb-3 space-y-2">
      <Select
        label="Program"
        options={Object.fromEntries(programs.map(({ id, name }) => [id, name]))}
        value={current.id}
        disabled={change.isPending}
        onChange={(id) => change.mutate(id)}
      />
      <ErrorNotice error={change.error} />
    </div>
  );
}
