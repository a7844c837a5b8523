import { groupByCategory, searchSkills } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { memo, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Card, Divider, EmptyState, QueryState, SearchInput, SectionLabel, Touchable } from "@/components/ui";
import { useSkills } from "@/hooks/useOverview";
import { space } from "@/theme";
import { SkillRow } from "./SkillRow";

// One row for each skill, retired ones last in their category, so that even a long category is virtualised.
function rowsOf(skills, search) {
  const listed = skills.filter(({ retired, logged }) => !retired || logged);
  const found = searchSkills(listed, search).sort((a, b) => a.retired - b.retired);
  return groupByCategory(found).flatMap((group) =>
    group.skills.map((skill, at) => ({ skill, first: at === 0, last: at === group.skills.length - 1 })),
  );
}

/** A slice of its category's card, clipped so that the slices' shadows join up. */
const Slice = memo(function Slice({ skill, first, last }) {
  return (
    <>
      {first && <SectionLabel style={styles.category}>{skill.category}</SectionLabel>}
      <View style={[styles.clip, first && styles.clipFirst, last && styles.clipLast]}>
        <Card style={[styles.card, !first && styles.joinedAbove, !last && styles.joinedBelow]}>
          {!first && <Divider />}
          <Touchable style={styles.target} onPress={() => router.push(`/student/skill/${skill.id}`)}>
            <SkillRow skill={skill} />
          </Touchable>
        </Card>
      </View>
    </>
  );
});

function SkillList({ skills }) {
  const [search, setSearch] = useState("");
  const rows = useMemo(() => rowsOf(skills, search), [skills, search]);
  if (skills.length === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        message="Your program has not set a skill list yet. Ask your coordinator."
      />
    );
  }
  return (
    <FlatList
      data={rows}
      keyExtractor={({ skill }) => skill.id}
      renderItem={({ item }) => <Slice {...item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<SearchInput label="Search skills" value={search} onChangeText={setSearch} />}
      ListEmptyComponent={
        <EmptyState icon="search" message="No skill matches. Try a code, a title or a category." />
      }
    />
  );
}

/** The program's skill list by category, with the student's count for each. A retired skill stays if they logged it. */
export function SkillsScreen() {
  return <QueryState query={useSkills()}>{({ skills }) => <SkillList skills={skills} />}</QueryState>;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.md },
  category: { paddingTop: space.md, paddingBottom: space.xs },
  clip: { overflow: "hidden", marginHorizontal: -space.sm, paddingHorizontal: space.sm },
  clipFirst: { paddingTop: space.xs },
  clipLast: { paddingBottom: 6, marginBottom: -space.xs },
  card: { gap: 0, paddingVertical: 0 },
  joinedAbove: { marginTop: -space.xl, paddingTop: space.xl },
  joinedBelow: { marginBottom: -space.xl, paddingBottom: space.xl },
  target: { paddingVertical: 11 },
});
