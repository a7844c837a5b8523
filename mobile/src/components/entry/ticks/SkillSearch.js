import { groupByCategory, searchSkills } from "@practicum-logbook/domain";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { SectionList, StyleSheet } from "react-native";
import { EmptyState, Option, SearchInput, SectionLabel, Sheet } from "@/components/ui";
import { space } from "@/theme";
import { SkillCount } from "./SkillTick";

const NO_MATCH = "No skill matches. Try its code, its category or fewer words.";

/** A sheet that finds a skill by its code, title or category, and closes once one is chosen. */
export function SkillSearch({ skills, onChoose, onClose }) {
  const [query, setQuery] = useState("");
  const ticks = useWatch({ name: "ticks" });
  const current = skills.filter(({ retired }) => !retired);
  const sections = groupByCategory(searchSkills(current, query)).map((group) => ({
    key: group.category,
    data: group.skills,
  }));
  return (
    <Sheet tall title="Choose a skill" onClose={onClose}>
      <SearchInput label="Search skills" value={query} onChangeText={setQuery} />
      <SectionList
        sections={sections}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={20}
        style={styles.list}
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.category}>{section.key}</SectionLabel>
        )}
        renderItem={({ item: skill }) => (
          <Option
            label={skill.title}
            detail={skill.code}
            aside={<SkillCount skill={skill} />}
            selected={ticks.some(({ skillId }) => skillId === skill.id)}
            onPress={() => {
              onChoose(skill.id);
              onClose();
            }}
          />
        )}
        ListEmptyComponent={<EmptyState icon="search" message={NO_MATCH} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  category: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.md },
});
