import { STAFF_ROLES } from "@practicum-logbook/domain";
import { Menu } from "lucide-react";
import { IconButton } from "@/components/ui";
import { useApiQuery } from "@/hooks/useApi";
import { useUser } from "@/store/session.store";

/** The program and who is signed in, with the menu button on a narrow screen. */
export function TopBar({ onOpenMenu }) {
  const user = useUser();
  const program = useApiQuery("/staff/me").data?.program;
  return (
    <header className="sticky top-0 z-30 flex h-16 items-center gap-2 border-b border-line bg-white pr-4 pl-2 lg:px-8 print:hidden">
      <span className="lg:hidden">
        <IconButton icon={Menu} label="Menu" onClick={onOpenMenu} />
      </span>
      <p className="min-w-0 flex-1 truncate font-semibold">{program?.name}</p>
      <p className="max-w-[45%] text-right text-sm leading-tight">
        <span className="block truncate font-semibold">{user.name}</span>
        <span className="text-muted">{STAFF_ROLES[user.role]}</span>
      </p>
    </header>
  );
}
