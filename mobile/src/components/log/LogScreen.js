import { router } from "expo-router";
import { useCallback, useState } from "react";
import { EmptyState, FloatingButton } from "@/components/ui";
import { useUnfinishedForms } from "@/hooks/useEntries";
import { useSyncStatus } from "@/hooks/useOverview";
import { Attention } from "./Attention";
import { CameraRecovery } from "./CameraRecovery";
import { EntryList } from "./EntryList";
import { FirstDownload } from "./FirstDownload";
import { LogFilters, NO_FILTER } from "./LogFilters";
import { SubmitDrafts } from "./SubmitDrafts";
import { UnfinishedForms } from "./UnfinishedForms";

function NoMatch({ filter }) {
  const unfinished = useUnfinishedForms(false, filter).data;
  if (unfinished?.length > 0) return null;
  return <EmptyState icon="search" message="No entries match. Try other words, or another filter." />;
}

function EmptyLog() {
  if (!useSyncStatus().data?.downloaded) return null;
  return <EmptyState icon="book-outline" message="No entries yet. Tap + to record your first skill." />;
}

/** The Log: every entry, with filters, and above them whatever the student should act on. */
export function LogScreen() {
  const [filter, setFilter] = useState(NO_FILTER);
  const narrow = useCallback((change) => setFilter((current) => ({ ...current, ...change })), []);
  const filtered = Object.values(filter).some(Boolean);
  const [resets, setResets] = useState(0);

  function startEntry() {
    // A filter could hide the new entry, as if it had not been saved.
    if (filtered) {
      setFilter(NO_FILTER);
      setResets(resets + 1);
    }
    router.navigate("/student/entry/edit");
  }

  return (
    <>
      <CameraRecovery />
      <EntryList
        filter={filter}
        header={
          <>
            <LogFilters key={resets} filter={filter} onChange={narrow} />
            <FirstDownload />
            {filtered ? (
              <UnfinishedForms filter={filter} />
            ) : (
              <Attention onShowRejected={() => narrow({ status: "rejected" })} />
            )}
            {filter.status === "draft" && <SubmitDrafts filter={filter} />}
          </>
        }
        empty={filtered ? <NoMatch filter={filter} /> : <EmptyLog />}
      />
      <FloatingButton label="New entry" onPress={startEntry} />
    </>
  );
}
