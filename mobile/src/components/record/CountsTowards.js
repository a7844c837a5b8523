import { router } from "expo-router";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { Banner, Card, Divider, ListRow, SectionLabel } from "@/components/ui";
import { useExplanation } from "@/hooks/useOverview";
import { space, TARGET } from "@/theme";
import { goalRoute } from "./routes";

/** The skill and requirements that a record counts towards, or why it counts for nothing. */
export function CountsTowards({ record }) {
  const { skill, requirements = [], whyNot } = useExplanation(record.id).data ?? {};
  const isVerified = record.status === "verified";
  if (whyNot) {
    const title = isVerified ? "This adds to no count" : "This will add to no count";
    return <Banner tone="neutral" title={title} message={whyNot} />;
  }
  // An entry's title already names its skill.
  if (requirements.length === 0) return null;
  const goals = [...(skill ? [{ skill }] : []), ...requirements.map((requirement) => ({ requirement }))];
  return (
    <>
      <SectionLabel>{isVerified ? "Counts towards" : "Can count towards, once verified"}</SectionLabel>
      <Card style={styles.card}>
        {goals.map((goal, at) => (
          <Fragment key={goalRoute(goal)}>
            {at > 0 && <Divider />}
            <ListRow
              plain
              title={(goal.skill ?? goal.requirement).title}
              style={styles.row}
              onPress={() => router.push(goalRoute(goal))}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { minHeight: TARGET, paddingVertical: space.sm },
});
