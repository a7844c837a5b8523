import { formatWhen } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { SyncRemedies, detailRoute } from "@/components/record";
import { Badge, Card, Divider, EmptyState, List, ListRow, Screen, Text } from "@/components/ui";
import { useSyncReport, useWaitingList } from "@/hooks/useSync";
import { currentTime } from "@/store/clock";
import { colors } from "@/theme";
import { SyncButton, SyncSummary } from "./SyncSummary";
import { describeAttempts, describeLastSync } from "./syncWords";

function WaitingRow({ id, record, waiting }) {
  const { what, inConflict, failing, reason } = waiting;
  const stamp = record?.occurredAt ?? record?.start;
  const calmTone = reason ? "warning" : "primary";
  return (
    <Card>
      <ListRow
        plain
        icon={inConflict ? "git-compare-outline" : "cloud-upload-outline"}
        tone={inConflict || failing ? "danger" : calmTone}
        title={record?.title ?? "A deleted draft"}
        subtitle={[what, stamp && formatWhen(stamp, currentTime())].filter(Boolean).join(" · ")}
        onPress={record ? () => router.push(detailRoute(record)) : undefined}
      >
        {inConflict && <Badge tone="danger" label="Conflict: choose a copy" />}
        {failing && <Badge tone="danger" label="Sync error" />}
      </ListRow>
      {reason ? (
        <>
          <Divider />
          <Text color={failing ? colors.danger : colors.label}>{reason}</Text>
          {waiting.attempts > 0 && <Text variant="caption">{describeAttempts(waiting, Date.now())}</Text>}
          <SyncRemedies id={id} waiting={waiting} />
        </>
      ) : null}
    </Card>
  );
}

/** What has yet to reach the program, and why. */
export function SyncScreen() {
  const status = useSyncReport();
  return (
    <Screen
      title="Waiting to sync"
      subtitle={describeLastSync(status.lastSyncAt, currentTime())}
      scroll={false}
      footer={<SyncButton status={status} />}
    >
      <List
        pages={useWaitingList()}
        renderRow={(item) => <WaitingRow {...item} />}
        header={<SyncSummary status={status} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="neutral"
            title="Nothing is waiting"
            message="Whatever you save with no signal is listed here until your program has it."
          />
        }
      />
    </Screen>
  );
}
