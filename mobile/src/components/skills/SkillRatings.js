import { formatDay } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { Card, ErrorBanner, Text } from "@/components/ui";
import { useRatings } from "@/hooks/useRatings";
import { useToday } from "@/hooks/useToday";
import { BAR_TEXT_SCALE, colors, space } from "@/theme";

const BAR_HEIGHT = 48;

function Scale({ question: { label, options }, ratings, today }) {
  const latest = ratings.at(-1);
  const days = new Set([ratings[0], latest].map(({ at }) => formatDay(at, today)));
  return (
    <Card>
      <View>
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{`Latest: ${options[latest.level - 1]} (${latest.level} of ${options.length})`}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Ratings, oldest first: ${ratings.map(({ level }) => level).join(", ")}`}
        style={styles.chart}
      >
        {ratings.map(({ id, level }) => (
          <View key={id} style={styles.column}>
            <Text variant="badge" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {level}
            </Text>
            <View
              style={[
                styles.bar,
                id === latest.id && styles.latest,
                { height: (BAR_HEIGHT * level) / options.length },
              ]}
            />
          </View>
        ))}
      </View>
      <Text variant="caption">{[...days].join(" to ")}</Text>
    </Card>
  );
}

/** A chart for each scale on which a skill has been rated. */
export function SkillRatings({ skillId }) {
  const { data = [], error } = useRatings(skillId);
  const today = useToday();
  if (error) return <ErrorBanner error={error} />;
  return data.map((scale) => <Scale key={scale.question.question} {...scale} today={today} />);
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  column: { flex: 1, maxWidth: 32, alignItems: "center", gap: 2 },
  bar: { alignSelf: "stretch", borderRadius: space.xs, backgroundColor: colors.primaryBorder },
  latest: { backgroundColor: colors.primary },
});
