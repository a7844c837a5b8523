import { LoaderCircle } from "lucide-react";
import { Button } from "./Button";
import { Notice } from "./Notice";

/** Shows a query's data through `children`, or that it is loading, or why it failed. */
export function Loaded({ query, children }) {
  const retry = (
    <Button variant="secondary" busy={query.isFetching} onClick={() => query.refetch()}>
      Try again
    </Button>
  );
  return (
    <>
      {query.error && (
        <Notice tone="danger" action={retry}>
          {query.error.message}
        </Notice>
      )}
      {query.isPending && (
        <p role="status" className="flex items-center justify-center gap-2 py-16 text-muted">
          <LoaderCircle className="size-5 animate-spin" aria-hidden />
          Loading…
        </p>
      )}
      {query.data && children(query.data)}
    </>
  );
}

/** Loads the next page of a paged query, if there is one. */
export function ShowMore({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      className="w-full"
      busy={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      Show more
    </Button>
  );
}
