import { formatWhen, readerStamp } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { detailRoute } from "@/components/record";
import { summaryOf } from "@/components/signOff/wording";
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorBanner,
  ListRow,
  LoadingState,
  QueryState,
  Screen,
  StatusChip,
  Text,
} from "@/components/ui";
import { useOpenedMessage } from "@/hooks/useMessages";
import { useSyncNow, useSyncReport } from "@/hooks/useSync";
import { currentTime } from "@/store/clock";
import { looksOf } from "./messageLooks";

function NotHereYet() {
  const { running, problem } = useSyncReport();
  const syncNow = useSyncNow();
  if (running) return <LoadingState label="Fetching the message" />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="This message is not on your phone yet"
      message={problem?.message ?? "It will show here after the next sync."}
    >
      <Button compact variant="secondary" title="Sync now" onPress={() => syncNow.run()} />
    </EmptyState>
  );
}

function Letter({ message }) {
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {message.title}
      </Text>
      {message.authorName && <Text variant="caption">From {message.authorName}</Text>}
      <Text variant="caption">{formatWhen(readerStamp(message.sentAt), currentTime())}</Text>
      <Divider />
      <Text selectable>{message.body}</Text>
    </Card>
  );
}

/** One message in full, with a way to each entry or shift that it is about. Opening it marks it read. */
export function MessageScreen({ id }) {
  const { query, markError } = useOpenedMessage(id);
  const message = query.data;
  const records = message?.records ?? [];
  const open = (record) => router.push(detailRoute(record));
  const link = records.length === 1 && (
    <Button title={`Open the ${records[0].recordType}`} onPress={() => open(records[0])} />
  );
  return (
    <Screen title={looksOf(message?.kind).name} footer={link}>
      <ErrorBanner error={markError} />
      <QueryState query={query} missing={<NotHereYet />}>
        {() => <Letter message={message} />}
      </QueryState>
      {records.map((record) => (
        <ListRow
          key={record.id}
          title={record.title}
          subtitle={summaryOf(record)}
          onPress={() => open(record)}
        >
          <StatusChip status={record.status} />
        </ListRow>
      ))}
    </Screen>
  );
}
