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

// Guest signers is listed only while it has someone to show.
function useListedPages() {
  const pages = pagesFor(useUser().role);
  const isGuests = ({ path }) => path === "/guests";
  const { data } = useApiQuery("/staff/guests", {}, { enabled: pages.some(isGuests) });
  const hasGuests = data?.guests.length > 0 || data?.declined.length > 0;
  return pages.filter((page) => hasGuests || !isGuests(page));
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
