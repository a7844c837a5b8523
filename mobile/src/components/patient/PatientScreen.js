import {
  factLine,
  factsUnderPatient,
  groupBy,
  isContact,
  patientStatus,
  patientTitle,
} from "@practicum-logbook/domain";
import { router, useLocalSearchParams } from "expo-router";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import {
  CountsTowards,
  detailRoute,
  editRoute,
  hasActions,
  NoticeBanner,
  RecordActions,
  RecordBadges,
  RecordFacts,
  SyncProblem,
  UnsavedBanner,
} from "@/components/record";
import { AwaitingBanner } from "@/components/record/ByMail";
import {
  Banner,
  Button,
  Card,
  Divider,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
  SectionLabel,
  Text,
} from "@/components/ui";
import { useHasSkills } from "@/hooks/useOverview";
import { usePatient } from "@/hooks/useRecord";
import { useToday } from "@/hooks/useToday";
import { colors } from "@/theme";

// What befell several entries alike is said once.
const alike = (records, keyOf) => [...groupBy(records.filter(keyOf), keyOf)];

function Problems({ contact, records }) {
  const stuck = alike(records, ({ waiting }) => waiting?.inConflict || waiting?.reason);
  const noticed = alike(records, ({ notice }) => notice && `${notice.kind} ${notice.code}`);
  const rejected = alike(
    records,
    ({ rejection }) => rejection && rejection.preceptorName + rejection.comment,
  );
  return (
    <>
      {stuck.map(([key, [first]]) => (
        <SyncProblem key={key} id={first.id} waiting={first.waiting} />
      ))}
      {noticed.map(([key, some]) => (
        <NoticeBanner key={key} notices={some.map((record) => ({ ...record.notice, record }))} />
      ))}
      {alike(records, ({ awaiting }) => awaiting?.email).map(([email, [first]]) => (
        <AwaitingBanner key={email} record={first} />
      ))}
      <UnsavedBanner record={contact} />
      {rejected.map(([key, some]) => (
        <Banner
          key={key}
          tone="danger"
          icon="chatbubble-ellipses-outline"
          title={`${some[0].rejection.preceptorName} rejected ${some.length < records.length ? some.map(({ title }) => title).join(", ") : "this patient"}`}
          message={some[0].rejection.comment}
        />
      ))}
    </>
  );
}

function EntryLine({ entry, contact, today, isStatusKnown }) {
  const facts = isContact(entry) ? [] : factsUnderPatient(entry, contact, today);
  const rest = facts.filter(({ shape }) => shape !== "line").map(({ words }) => words);
  return (
    <ListRow
      plain
      title={entry.title}
      subtitle={isContact(entry) ? "Its history and sign-offs" : factLine(facts)}
      onPress={() => router.navigate(detailRoute(entry))}
    >
      {rest.length > 0 && (
        <Text variant="caption" color={colors.label} numberOfLines={2}>
          {rest.join(" · ")}
        </Text>
      )}
      <RecordBadges
        isStatusKnown={isStatusKnown}
        record={{ ...entry, sentBack: entry.rejection && entry.status !== "rejected" }}
      />
    </ListRow>
  );
}

function Patient({ contact, records }) {
  const today = useToday();
  const hasSkills = useHasSkills();
  const { isMixed } = patientStatus(records);
  return (
    <>
      <Problems contact={contact} records={records} />
      <Card>
        <RecordBadges records={records} />
        <RecordFacts record={contact} today={today} />
      </Card>
      <View style={styles.listTop}>
        <SectionLabel>Entries</SectionLabel>
        {hasSkills && (
          <Button
            variant="link"
            icon="add"
            title="Add a skill"
            onPress={() => router.navigate(`${editRoute(contact)}&adding=1`)}
          />
        )}
      </View>
      <Card>
        {records.map((entry, at) => (
          <Fragment key={entry.id}>
            {at > 0 && <Divider />}
            <EntryLine entry={entry} contact={contact} today={today} isStatusKnown={!isMixed} />
          </Fragment>
        ))}
      </Card>
      <CountsTowards record={contact} />
    </>
  );
}

const Missing = () => (
  <EmptyState
    icon="people-outline"
    message="This patient is not in your logbook. They were deleted, or have not synced to this phone yet."
  />
);

/** One patient: the contact, each skill with its status, and the next steps, which act on them as one. */
export function PatientScreen() {
  const query = usePatient(useLocalSearchParams().id);
  const patient = query.data;
  const actions = patient?.records.some(hasActions) && (
    <RecordActions record={patient.contact} records={patient.records} />
  );
  return (
    <Screen title={patient ? patientTitle(patient.contact) : "Patient"} footer={actions}>
      <QueryState query={query} missing={<Missing />}>
        {() => <Patient {...patient} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listTop: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 44,
    marginVertical: -8,
  },
});
