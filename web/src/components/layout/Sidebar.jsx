import { useMutation } from "@tanstack/react-query";
import { LogOut } from "lucide-react";
import { NavLink } from "react-router";
import { pagesFor } from "@/config/navigation";
import { useApiQuery } from "@/hooks/useApi";
import { signOut } from "@/services/session.service";
import { useUser } from "@/store/session.store";
import { ProgramSwitcher } from "./ProgramSwitcher";

const ROW =
  "flex min-h-11 w-full items-center gap-3 rounded-button px-3 font-medium text-label hover:bg-neutral-tint active:bg-line aria-[current]:bg-primary-tint aria-[current]:font-semibold aria-[current]:text-primary-ink";

// A page that has nothing to show is not listed.
function useListedPages() {
  const pages = pagesFor(useUser().role);
  const forPage = (wanted) => ({ enabled: pages.some(({ path }) => path === wanted) });
  const signers = useApiQuery("/staff/guests", {}, forPage("/guests")).data;
  const program = useApiQuery("/staff/program", {}, forPage("/lab")).data;
  const isOfUse = {
    "/guests": signers?.guests.length > 0 || signers?.declined.length > 0,
    "/lab": program?.countsLabWork === true,
  };
  return pages.filter(({ path }) => isOfUse[path] ?? true);
}

/** The pages of the user's role, and the way out. */
export function Sidebar({ onNavigate }) {
  const pages = useListedPages();
  const leave = useMutation({ mutationFn: signOut });
  return (
    <nav aria-label="Pages" className="space-y-1">
      <ProgramSwitcher />
      {pages.map(({ path, label, icon: Icon }) => (
        <NavLink key={path} to={path} onClick={onNavigate} className={ROW}>
          <Icon className="size-5 shrink-0" aria-hidden />
          {label}
        </NavLink>
      ))}
      <hr className="my-3 border-line" />
      <button type="button" className={ROW} disabled={leave.isPending} onClick={() => leave.mutate()}>
        <LogOut className="size-5 shrink-0" aria-hidden />
        Sign out
      </button>
    </nav>
  );
}
