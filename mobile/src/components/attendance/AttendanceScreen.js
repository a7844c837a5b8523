import { describeShiftTimes, formatDay, formatHours } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { Fragment, memo } from "react";
import { StyleSheet, View } from "react-native";
import { detailRoute, RecordBadges } from "@/components/record";
import {
  Button,
  Card,
  Divider,
  EmptyState,
  List,
  ListRow,
  QueryState,
  SectionLabel,
  Text,
} from "@/components/ui";
import { useReference } from "@/hooks/useOverview";
import { useAttendance, useShifts } from "@/hooks/useShifts";
import { useToday } from "@/hooks/useToday";
import { space } from "@/theme";
import { ShiftClock } from "./ShiftClock";

function Totals({ totals }) {
  if (totals.length === 0) return null;
  return (
    <>
      <SectionLabel>Hours</SectionLabel>
      <Card>
        {totals.map(({ placement, hours, verifiedHours }, at) => (
          <Fragment key={placement.id}>
            {at > 0 && <Divider />}
            <ListRow
              plain
              accessible
              title={placement.siteName}
              subtitle={`${formatHours(verifiedHours)} verified`}
              trailing={<Text variant="heading">{formatHours(hours)}</Text>}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const ShiftRow = memo(function ShiftRow({ shift, siteName, today }) {
  return (
    <ListRow
      title={formatDay(shift.start, today)}
      subtitle={[shift.absenceReason && "Absence", describeShiftTimes(shift), siteName]
        .filter(Boolean)
        .join(" · ")}
      trailing={<Text variant="button">{shift.end ? formatHours(shift.hours) : "Open"}</Text>}
      onPress={() => router.push(detailRoute({ ...shift, recordType: "shift" }))}
    >
      <RecordBadges record={shift} />
    </ListRow>
  );
});

function Attendance({ openShift, inTheWay, totals, refetch }) {
  const today = useToday();
  const placements = useReference().data?.placements;
  const siteOf = (shift) => placements?.find(({ id }) => id === shift?.placementId)?.siteName;
  const header = (
    <View style={styles.header}>
      <ShiftClock
        openShift={openShift}
        inTheWay={inTheWay}
        onOverlap={refetch}
        siteName={siteOf(openShift)}
      />
      <Totals totals={totals} />
      <View style={styles.listTop}>
        <SectionLabel>Shifts</SectionLabel>
        <Button
          variant="link"
          icon="add"
          title="Add shift or absence"
          onPress={() => router.push("/student/shift/edit")}
          style={styles.add}
        />
      </View>
    </View>
  );
  return (
    <List
      pages={useShifts()}
      header={header}
      renderRow={(shift) => <ShiftRow shift={shift} siteName={siteOf(shift)} today={today} />}
      empty={<EmptyState icon="calendar-outline" message="No shifts yet. Tap Start shift when you arrive." />}
    />
  );
}

/** The shift clock, the hours at each placement, and every shift. */
export function AttendanceScreen() {
  const query = useAttendance();
  return (
    <QueryState query={query}>
      {(attendance) => <Attendance {...attendance} refetch={query.refetch} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  listTop: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: -space.sm,
  },
  add: { flexShrink: 1 },
});
