import { Compass, TriangleAlert } from "lucide-react";
import { matchPath, Navigate, Outlet, useLocation } from "react-router";
import { Button, EmptyState } from "@/components/ui";
import { pagesFor } from "@/config/navigation";
import { useApiQuery } from "@/hooks/useApi";
import { useUser } from "@/store/session.store";
import { Page } from "./Page";

/** Opens the first page of the user's role, which may have changed since they signed in. */
export function Home() {
  const user = useUser();
  const { data: me = user, isPending } = useApiQuery("/staff/me");
  return isPending ? null : <Navigate to={pagesFor(me.role)[0].path} replace />;
}

/** Shows a page only to the roles that it is for. The server checks again. */
export function Gate() {
  const { pathname } = useLocation();
  const isTheirs = pagesFor(useUser().role).some(({ path }) => matchPath({ path, end: false }, pathname));
  return isTheirs ? <Outlet /> : <PageNotFound />;
}

/** A page that doesn't exist, or is not for this role. */
export function PageNotFound() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={Compass}
        title="There is nothing here for your login"
        action={<Button to="/">Go to your first page</Button>}
      >
        The link may be mistyped, or meant for another role.
      </EmptyState>
    </Page>
  );
}

/** What is left if drawing a page fails. */
export function PageFailure() {
  return (
    <main className="p-4">
      <EmptyState
        icon={TriangleAlert}
        title="This page could not be shown"
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      >
        Everything that you had already saved is safe.
      </EmptyState>
    </main>
  );
}
