import { countOf, groupBy, isForgottenShift } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { conflictRoute, editRoute, NoticeBanner } from "@/components/record";
import { describeRefusals } from "@/components/sync/syncWords";
import { Banner, ErrorBanner } from "@/components/ui";
import { useAttention } from "@/hooks/useEntries";
import { useNow } from "@/hooks/useNow";
import { useSyncStatus } from "@/hooks/useOverview";
import { UnfinishedForms } from "./UnfinishedForms";

function ForgottenShift({ shift }) {
  if (!isForgottenShift(shift, useNow())) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title="Enter when your last shift ended"
      onPress={() => router.navigate(editRoute({ recordType: "shift", id: shift.id }))}
    />
  );
}

function Refusals() {
  const count = useSyncStatus().data?.refusedCount;
  if (!count) return null;
  return (
    <Banner tone="danger" title={describeRefusals(count)} onPress={() => router.navigate("/student/sync")} />
  );
}

function describeSignable({ patients, others: rest, isOver, limit }) {
  if (isOver) return `over ${limit} items`;
  if (patients === 0) return countOf(rest, "item");
  return countOf(patients, "patient") + (rest > 0 ? ` and ${countOf(rest, "other item")}` : "");
}

/** What the student should act on, the most urgent first. */
export function Attention({ onShowRejected }) {
  const { data, error } = useAttention();
  if (!data) return <ErrorBanner error={error} />;
  const { notices, contacts, conflictIds, rejected, signable, openShift } = data;
  return (
    <>
      {[...groupBy(notices, ({ kind, code }) => `${kind} ${code}`)].map(([reason, alike]) => (
        <NoticeBanner key={reason} notices={alike} contacts={contacts} />
      ))}
      <Refusals />
      {conflictIds.length > 0 && (
        <Banner
          tone="danger"
          icon="git-compare-outline"
          title={`Settle ${countOf(conflictIds.length, "conflict")}`}
          onPress={() =>
            router.navigate(conflictIds.length === 1 ? conflictRoute(conflictIds[0]) : "/student/sync")
          }
        />
      )}
      {rejected.entries > 0 && (
        <Banner
          tone="danger"
          title={`Fix ${countOf(rejected.entries, "rejected entry", "rejected entries")}`}
          onPress={onShowRejected}
        />
      )}
      {rejected.shifts > 0 && (
        <Banner
          tone="danger"
          title={`Fix ${countOf(rejected.shifts, "rejected shift")}`}
          onPress={() => router.navigate("/student/attendance")}
        />
      )}
      {openShift && <ForgottenShift shift={openShift} />}
      <UnfinishedForms />
      {signable.patients + signable.others > 0 && (
        <Banner
          icon="create-outline"
          title={`Sign off ${describeSignable(signable)}`}
          onPress={() => router.navigate("/student/sign-off")}
        />
      )}
    </>
  );
}
