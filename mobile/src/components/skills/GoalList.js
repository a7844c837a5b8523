import { groupBy, requirementGoal, skillGoal } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { memo, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { goalRoute } from "@/components/record/routes";
import { Card, Divider, SectionLabel, Touchable } from "@/components/ui";
import { space } from "@/theme";
import { GoalRow } from "./GoalRow";

// One row for each goal, so that even a long group is virtualised.
function rowsOf(goals) {
  return [...groupBy(goals, ({ group }) => group).values()].flatMap((alike) =>
    alike.map(({ skill, requirement }, at) => ({
      skill,
      requirement,
      first: at === 0,
      last: at === alike.length - 1,
    })),
  );
}

/** A slice of its group's card, clipped so that the slices' shadows join up. It renders only if its count changes. */
const Slice = memo(function Slice({ skill, requirement, first, last }) {
  const goal = skill ? skillGoal(skill) : requirementGoal(requirement);
  return (
    <>
      {first && <SectionLabel style={styles.group}>{goal.group ?? "General"}</SectionLabel>}
      <View style={[styles.clip, first && styles.clipFirst, last && styles.clipLast]}>
        <Card style={[styles.card, !first && styles.joinedAbove, !last && styles.joinedBelow]}>
          {!first && <Divider />}
          <Touchable style={styles.target} onPress={() => router.push(goalRoute(goal))}>
            <GoalRow goal={goal} />
          </Touchable>
        </Card>
      </View>
    </>
  );
});

/**
 * Skills or requirements, with a card for each group. Each opens its own screen.
 * @param {{ goals: object[], header: React.ReactNode, empty?: React.ReactElement }} props
 */
export function GoalList({ goals, header, empty }) {
  const rows = useMemo(() => rowsOf(goals), [goals]);
  return (
    <FlatList
      data={rows}
      keyExtractor={({ skill, requirement }) => skill?.id ?? requirement.code}
      renderItem={({ item }) => <Slice {...item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.md },
  header: { gap: space.md },
  group: { paddingTop: space.md, paddingBottom: space.xs },
  clip: { overflow: "hidden", marginHorizontal: -space.sm, paddingHorizontal: space.sm },
  clipFirst: { paddingTop: space.xs },
  clipLast: { paddingBottom: 6, marginBottom: -space.xs },
  card: { gap: 0, paddingVertical: 0 },
  joinedAbove: { marginTop: -space.xl, paddingTop: space.xl },
  joinedBelow: { marginBottom: -space.xl, paddingBottom: space.xl },
  target: { paddingVertical: 11 },
});
