import { shownStatus } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import {
  Banner,
  Card,
  EmptyState,
  QueryState,
  Screen,
  SectionLabel,
  StatusChip,
  Text,
} from "@/components/ui";
import { useRecord } from "@/hooks/useRecord";
import { useToday } from "@/hooks/useToday";
import { space } from "@/theme";
import { CountsTowards } from "./CountsTowards";
import { AwaitingBanner } from "./ByMail";
import { RecordFacts } from "./FieldRows";
import { NoticeBanner, RejectionBanner, UnsavedBanner } from "./Notices";
import { hasActions, RecordActions } from "./RecordActions";
import { detailRoute } from "./routes";
import { SyncProblem } from "./SyncProblem";
import { Timeline } from "./Timeline";

function Score({ score }) {
  if (typeof score !== "number") return null;
  return (
    <View accessible style={styles.row}>
      <Text variant="caption">Score</Text>
      <Text variant="title">{score}</Text>
    </View>
  );
}

function CopyBanner({ record: { correctedCopyId, verifiedCopyId, status } }) {
  const open = (id) => () => router.push(detailRoute({ recordType: "entry", id }));
  if (verifiedCopyId) {
    return (
      <Banner
        icon="copy-outline"
        title="Another copy of this is verified"
        message="Only one can count, so this one can't be approved. Tap to open the one that counts."
        onPress={open(verifiedCopyId)}
      />
    );
  }
  if (!correctedCopyId) return null;
  // It is undecided if the PIN behind its rejection turned out wrong, or the copy came from a conflict.
  const message = ["draft", "submitted"].includes(status)
    ? "Only one of the two can be approved."
    : "Tap to open it. This one stays as a record.";
  return (
    <Banner
      icon="copy-outline"
      title="You made a corrected copy"
      message={message}
      onPress={open(correctedCopyId)}
    />
  );
}

function Body({ record, extras, today }) {
  return (
    <>
      <SyncProblem id={record.id} waiting={record.waiting} />
      {record.notice && <NoticeBanner notices={[{ ...record.notice, record }]} />}
      <AwaitingBanner record={record} />
      <UnsavedBanner record={record} />
      <CopyBanner record={record} />
      <RejectionBanner rejection={record.rejection} />
      <Card>
        <View style={[styles.row, styles.apart]}>
          <View style={styles.status}>
            <StatusChip status={shownStatus(record)} />
          </View>
          <Score score={record.score} />
        </View>
        <RecordFacts record={record} today={today} />
      </Card>
      {extras}
      <CountsTowards record={record} />
      <SectionLabel>History</SectionLabel>
      <Timeline events={record.timeline} today={today} />
    </>
  );
}

const Missing = () => (
  <EmptyState
    icon="document-outline"
    message="This is not in your logbook. It was deleted, or has not synced to this phone yet."
  />
);

/**
 * The screen of one entry or shift: what needs attention, its fields, its history and its next step.
 * @param {object} props
 * @param {string} props.id
 * @param {(record: object) => React.ReactNode} [props.renderExtras] further buttons, which take the footer
 *   when the status leaves it free
 */
export function RecordScreen({ id, renderExtras }) {
  const query = useRecord(id);
  const today = useToday();
  const record = query.data;
  const extras = record && renderExtras?.(record);
  const actions = record && hasActions(record) && <RecordActions record={record} />;
  return (
    <Screen title={record?.title ?? "Logbook"} footer={actions || extras}>
      <QueryState query={query} missing={<Missing />}>
        {() => <Body record={record} extras={actions && extras} today={today} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  apart: { justifyContent: "space-between" },
  status: { flexShrink: 1 },
});
