import { Fragment, memo, use } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Divider, Field, FieldError, Icon, PickerBox, SectionLabel, Text } from "@/components/ui";
import { colors, radius, space } from "@/theme";
import { SkillTick } from "./SkillTick";
import { Ticking } from "./Ticking";

/** The head of the list of ticks: a search, and the skills that the student is likeliest to want. */
export function SkillsField() {
  const { first, rest, openSearch } = use(Ticking);
  const error = useFormState({ name: "skillId" }).errors.skillId?.message;
  if (first.length + rest.length === 0) return null;
  return (
    <Field label="Skills">
      <PickerBox
        label="Skill"
        placeholder="Search skills"
        invalid={Boolean(error)}
        before={<Icon name="search" size={18} />}
        onPress={openSearch}
      />
      <FieldError message={error} />
      {first.length > 0 && (
        <View style={[styles.sides, styles.top, styles.bottom]}>
          {first.map((skill, at) => (
            <Fragment key={skill.id}>
              {at > 0 && <Divider />}
              <SkillTick skill={skill} />
            </Fragment>
          ))}
        </View>
      )}
      {rest.length > 0 && (
        <Text variant="caption">
          {first.length > 0 ? "The other skills are" : "Or tick them"} at the foot of this form, by category.
        </Text>
      )}
    </Field>
  );
}

/** One of the other skills, which follow the form's fields. */
export const CategoryRow = memo(function CategoryRow({ skill, heading, isLast }) {
  return (
    <>
      {heading ? <SectionLabel style={styles.heading}>{heading}</SectionLabel> : null}
      <View style={[styles.sides, heading && styles.top, isLast && styles.bottom]}>
        {heading ? null : <Divider />}
        <SkillTick skill={skill} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: 6 },
  sides: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
