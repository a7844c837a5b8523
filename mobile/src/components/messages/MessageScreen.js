import { formatWhen, readerStamp, subjectOf } from "@practicum-logbook/domain";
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
import { useRecord } from "@/hooks/useRecord";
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

/** One message in full, with a way to the entry or shift that it is about. Opening it marks it read. */
export function MessageScreen({ id }) {
  const { query, markError } = useOpenedMessage(id);
  const message = query.data;
  const subject = useRecord(message && subjectOf(message)?.recordId).data;
  const link = subject && (
    <Button title={`Open the ${subject.recordType}`} onPress={() => router.push(detailRoute(subject))} />
  );
  return (
    <Screen title={looksOf(message?.kind).name} footer={link}>
      <ErrorBanner error={markError} />
      <QueryState query={query}>{() => (message ? <Letter message={message} /> : <NotHereYet />)}</QueryState>
      {subject && (
        <ListRow title={subject.title} subtitle={summaryOf(subject)}>
          <StatusChip status={subject.status} />
        </ListRow>
      )}
    </Screen>
  );
}
