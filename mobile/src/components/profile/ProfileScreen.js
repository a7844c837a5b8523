import { describePlacementDates, listedPlacements, SITE_TYPES } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { Fragment } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { PrivacyLink } from "@/components/app/PrivacyLink";
import { LogbookPdfCard } from "@/components/pdf/LogbookPdfCard";
import { FieldRows } from "@/components/record";
import { SyncButton, SyncSummary } from "@/components/sync/SyncSummary";
import { describeLastSync } from "@/components/sync/syncWords";
import {
  Badge,
  Card,
  Divider,
  IconTile,
  ListRow,
  QueryState,
  SectionLabel,
  Text,
  bodyStyle,
} from "@/components/ui";
import { passkeysAvailable } from "@/device/passkeys";
import { settings } from "@/device/settings";
import { useReference } from "@/hooks/useOverview";
import { useSyncReport } from "@/hooks/useSync";
import { currentTime } from "@/store/clock";
import { colors } from "@/theme";
import { PasskeyCard } from "./PasskeyCard";
import { SignOutButton } from "./SignOutButton";

function Student({ profile: { name, email, program, cohortName } }) {
  return (
    <Card>
      <ListRow plain leading={<IconTile name="person" size={48} />} title={name} subtitle={email} />
      <Divider />
      <FieldRows rows={{ Program: program.name, Cohort: cohortName }} />
    </Card>
  );
}

function Placements({ placements, currentPlacement }) {
  return (
    <Card>
      {placements.length === 0 && (
        <Text color={colors.muted}>No placement yet. It appears here once your coordinator adds it.</Text>
      )}
      {placements.map(({ id, siteName, siteType, ...dates }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <ListRow
            plain
            icon="business-outline"
            title={siteName}
            subtitle={`${SITE_TYPES[siteType]}\n${describePlacementDates(dates)}`}
          >
            {placements.length > 1 && id === currentPlacement?.id && <Badge tone="primary" label="Current" />}
          </ListRow>
        </Fragment>
      ))}
    </Card>
  );
}

function Sync() {
  const status = useSyncReport();
  return (
    <Card>
      <SyncSummary status={status} />
      <ListRow
        plain
        title="See what is waiting"
        subtitle={describeLastSync(status.lastSyncAt, currentTime())}
        onPress={() => router.push("/student/sync")}
      />
      <SyncButton status={status} />
    </Card>
  );
}

/** Who the student is and where they are placed, with syncing, the PDF, passkeys and signing out. */
export function ProfileScreen() {
  return (
    // Without "handled", the first tap on the sign-out dialog would only close the keyboard.
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={bodyStyle}>
      <QueryState query={useReference()}>
        {(reference) => (
          <>
            <Student profile={reference.profile} />
            <SectionLabel>Sync</SectionLabel>
            <Sync />
            <SectionLabel>Placements</SectionLabel>
            <Placements
              placements={listedPlacements(reference.placements)}
              currentPlacement={reference.currentPlacement}
            />
            <SectionLabel>Export</SectionLabel>
            <LogbookPdfCard />
            <SectionLabel>Your login</SectionLabel>
            {passkeysAvailable() && <PasskeyCard />}
          </>
        )}
      </QueryState>
      <SignOutButton />
      <PrivacyLink />
      <Text variant="caption" style={styles.version}>
        Practicum Logbook {settings.version}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
