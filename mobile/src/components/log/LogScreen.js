import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { EmptyState, FloatingButton } from "@/components/ui";
import { useUnfinishedForms } from "@/hooks/useEntries";
import { useHasSkills, useSyncStatus } from "@/hooks/useOverview";
import { forgetJustSaved, useLogStore } from "@/store/log.store";
import { Attention } from "./Attention";
import { CameraRecovery } from "./CameraRecovery";
import { EntryList } from "./EntryList";
import { FirstDownload } from "./FirstDownload";
import { LogFilters, NO_FILTER } from "./LogFilters";
import { RunningShift } from "./RunningShift";
import { SubmitDrafts } from "./SubmitDrafts";
import { UnfinishedForms } from "./UnfinishedForms";

function NoMatch({ filter }) {
  const unfinished = useUnfinishedForms(false, filter).data;
  if (unfinished?.length > 0) return null;
  return <EmptyState icon="search" message="No entries match. Try other words, or another filter." />;
}

function EmptyLog() {
  const first = useHasSkills() ? "record your first skill" : "write your first. Your hours go in Attendance";
  if (!useSyncStatus().data?.downloaded) return null;
  return <EmptyState icon="book-outline" message={`No entries yet. Tap + to ${first}.`} />;
}

/** The Log: every entry, with filters, and above them whatever the student should act on. */
export function LogScreen() {
  const [filter, setFilter] = useState(NO_FILTER);
  const filtered = Object.values(filter).some(Boolean);
  const [resets, setResets] = useState(0);

  const narrow = useCallback((change) => {
    // The entry that was just saved is pinned above the list, where it would look like a match.
    if (Object.values(change).some(Boolean)) forgetJustSaved();
    setFilter((current) => ({ ...current, ...change }));
  }, []);

  // A new entry is shown with the whole Log, not above the results of an earlier search.
  useEffect(() => {
    if (!filtered) return undefined;
    return useLogStore.subscribe(({ justSavedIds }) => {
      if (justSavedIds.length === 0) return;
      setFilter(NO_FILTER);
      setResets((count) => count + 1);
    });
  }, [filtered]);

  return (
    <>
      <CameraRecovery />
      <EntryList
        byPatient
        filter={filter}
        header={
          <>
            <RunningShift />
            <LogFilters key={resets} filter={filter} onChange={narrow} />
          </>
        }
        prompts={
          <>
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
      <FloatingButton label="New entry" onPress={() => router.navigate("/student/entry/edit")} />
    </>
  );
}
