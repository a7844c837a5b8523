import { useState } from "react";
import { Outlet, ScrollRestoration } from "react-router";
import { Dialog, Toast } from "@/components/ui";
import { useFreshUser, useUnfinishedSignOuts } from "@/hooks/useSession";
import { SignInPage } from "@/pages/SignInPage";
import { useUser } from "@/store/session.store";
import { Brand } from "./Brand";
import { Sidebar } from "./Sidebar";
import { TopBar } from "./TopBar";

/** The frame around every page. Sign-in takes its place at the same address, so that a mailed link survives it. */
export function SiteLayout() {
  const user = useUser();
  useUnfinishedSignOuts();
  return user ? <Frame key={user.id} /> : <SignInPage />;
}

function Frame() {
  useFreshUser();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const closeMenu = () => setMenuOpen(false);
  return (
    <div className="not-print:lg:pl-64">
      <aside className="fixed inset-y-0 left-0 hidden w-64 overflow-y-auto border-r border-line bg-white px-3 not-print:lg:block">
        <div className="mb-3 flex h-16 items-center px-2">
          <Brand />
        </div>
        <Sidebar />
      </aside>
      {isMenuOpen && (
        <Dialog title={<Brand />} onClose={closeMenu} shape="drawer">
          <Sidebar onNavigate={closeMenu} />
        </Dialog>
      )}
      <TopBar onOpenMenu={() => setMenuOpen(true)} />
      <main className="p-4 lg:p-8">
        <Outlet />
      </main>
      <Toast />
      <ScrollRestoration />
    </div>
  );
}
