import { groupByCategory, searchSkills, skillProgress } from "@practicum-logbook/domain";
import { useState } from "react";
import { useController } from "react-hook-form";
import { SectionList, StyleSheet } from "react-native";
import {
  Chip,
  ChipGroup,
  EmptyState,
  Field,
  Icon,
  Option,
  PickerBox,
  SearchInput,
  SectionLabel,
  Sheet,
  Text,
} from "@/components/ui";
import { useSkills } from "@/hooks/useOverview";
import { colors, space } from "@/theme";

const NO_MATCH = "No skill matches. Try its code, its category or fewer words.";
const NO_SKILLS = "Your program has not listed its skills yet. Save a draft, and ask your coordinator.";

const tallyOf = (skill) => (skill.retired ? "retired" : skillProgress(skill).label);

function SkillCount({ skill }) {
  return (
    <Text variant="label" color={skillProgress(skill).complete ? colors.success : colors.label}>
      {tallyOf(skill)}
    </Text>
  );
}

function SkillSheet({ skills, value, optional, onChoose, onClose }) {
  const [query, setQuery] = useState("");
  const sections = groupByCategory(searchSkills(skills, query)).map((group) => ({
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
        ListHeaderComponent={
          optional && value ? (
            <Option label="No skill" selected={false} onPress={() => onChoose(null)} />
          ) : null
        }
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.category}>{section.key}</SectionLabel>
        )}
        renderItem={({ item: skill }) => (
          <Option
            label={skill.title}
            detail={skill.code}
            aside={<SkillCount skill={skill} />}
            selected={skill.id === value}
            onPress={() => onChoose(skill.id)}
          />
        )}
        ListEmptyComponent={<EmptyState icon="search" message={skills.length > 0 ? NO_MATCH : NO_SKILLS} />}
      />
    </Sheet>
  );
}

/** The entry's skill: a searchable list, with the recent ones a tap away. */
export function SkillField({ optional }) {
  const { skills = [], recent: recentSkills = [] } = useSkills().data ?? {};
  const { field, fieldState } = useController({ name: "skillId" });
  const [open, setOpen] = useState(false);
  const chosen = skills.find(({ id }) => id === field.value);
  return (
    <Field label={optional ? "Skill (optional)" : "Skill"} error={fieldState.error?.message}>
      <PickerBox
        label="Skill"
        text={chosen?.title}
        placeholder="Search skills"
        invalid={fieldState.invalid}
        before={<Icon name="search" size={18} />}
        note={chosen && tallyOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {recentSkills.length > 0 && (
        <ChipGroup scroll label="Recent skills">
          {recentSkills.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              selected={id === field.value}
              onPress={() => field.onChange(optional && id === field.value ? null : id)}
            />
          ))}
        </ChipGroup>
      )}
      {open && (
        <SkillSheet
          skills={skills.filter(({ id, retired }) => !retired || id === field.value)}
          value={field.value}
          optional={optional}
          onChoose={(id) => {
            field.onChange(id);
            setOpen(false);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  category: { paddingTop: space.md, paddingBottom: space.xs, paddingHorizontal: space.md },
});
