import { ENTRY_ROLES, skillProgress } from "@practicum-logbook/domain";
import { use } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { RecordBadges, RejectionBanner } from "@/components/record";
import { Icon, IconButton, Text, Touchable } from "@/components/ui";
import { useRejection } from "@/hooks/useRecord";
import { colors, space } from "@/theme";
import { DuplicateWarning } from "../DuplicateWarning";
import { Ticking } from "./Ticking";

/** How far the student is with a skill: "3/5". */
export function SkillCount({ skill }) {
  const { complete, label } = skillProgress(skill);
  return (
    <Text variant="caption" color={complete ? colors.success : colors.label}>
      {skill.retired ? "retired" : label}
    </Text>
  );
}

function describeTick({ role, attempts, unsuccessful }) {
  const words = [ENTRY_ROLES[role], attempts > 1 && `${attempts} attempts`, unsuccessful && "Unsuccessful"];
  return words.filter(Boolean).join(" · ");
}

function Line({ skill, checked, onPress, after, children }) {
  const Box = onPress ? Touchable : View;
  const asCheckbox = { role: "checkbox", "aria-checked": checked, "aria-label": skill.title, onPress };
  return (
    <View style={styles.line}>
      <Box style={styles.box} {...(onPress && asCheckbox)}>
        <Icon
          name={checked ? "checkbox" : "square-outline"}
          size={24}
          color={checked && onPress ? colors.primary : colors.muted}
        />
        <View style={styles.words}>
          <Text variant="strong">{skill.title}</Text>
          {children}
        </View>
      </Box>
      {after ?? (
        <View style={styles.count}>
          <SkillCount skill={skill} />
        </View>
      )}
    </View>
  );
}

function Feedback({ id }) {
  const rejection = useRejection({ id }).data;
  if (!rejection) return null;
  return (
    <View style={styles.note}>
      <RejectionBanner rejection={rejection} />
    </View>
  );
}

function TickWords({ tick }) {
  const formRole = useWatch({ name: "role" });
  const words = describeTick({ ...tick, role: tick.role ?? formRole });
  if (!words) return null;
  return (
    <Text variant="caption" color={colors.primary}>
      {words}
    </Text>
  );
}

function TickNotes({ tick }) {
  const [formId, type] = useWatch({ name: ["id", "type"] });
  if (type === "skill_demonstration") return <DuplicateWarning tick={tick} style={styles.note} />;
  return tick.id === formId ? null : <Feedback id={tick.id} />;
}

function TickLine({ skill, tick }) {
  const ticking = use(Ticking);
  const toggle = () => (tick ? ticking.untick(tick.id) : ticking.tick(skill.id));
  const detailsButton = tick && (
    <IconButton
      plain
      icon="options-outline"
      color={colors.primary}
      label={`Details of ${skill.title}`}
      onPress={() => ticking.openDetails({ id: tick.id, title: skill.title })}
    />
  );
  return (
    <>
      <Line skill={skill} checked={Boolean(tick)} onPress={toggle} after={detailsButton}>
        {tick && <TickWords tick={tick} />}
      </Line>
      {tick && <TickNotes tick={tick} />}
    </>
  );
}

/** One skill of the list: a box to tick, or a line for each entry that it has on this form. */
export function SkillTick({ skill }) {
  const { heldEntries } = use(Ticking);
  const isOfSkill = ({ skillId }) => skillId === skill.id;
  const ticks = useWatch({ name: "ticks", compute: (all) => all.filter(isOfSkill) });
  const held = heldEntries.filter(isOfSkill);
  const lines = ticks.length + held.length > 0 ? ticks : [null];
  return (
    <>
      {held.map((entry) => (
        <Line key={entry.id} checked skill={skill}>
          <Text variant="caption">{describeTick(entry)}</Text>
          <RecordBadges record={entry} />
        </Line>
      ))}
      {lines.map((tick, at) => (
        // By position, so that a screen reader stays on the box as it is ticked.
        <TickLine key={at} skill={skill} tick={tick} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  count: { paddingRight: 10 },
  // Tall enough for a second line of text, so that ticking moves nothing.
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 52,
    paddingVertical: 6,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
  note: { marginHorizontal: space.md, marginBottom: space.md },
});
