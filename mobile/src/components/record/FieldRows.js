import { factsOf } from "@practicum-logbook/domain";
import { StyleSheet, View } from "react-native";
import { half, Text } from "@/components/ui";
import { space } from "@/theme";
import { PhotoStrip } from "./PhotoStrip";

/** Labels, each with its words. */
function FactRows({ facts }) {
  return facts.map(({ name, label, words }) => (
    <View key={name} accessible style={styles.row}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text style={half}>{words}</Text>
    </View>
  ));
}

/** The same, where `rows` maps one to the other. Empty ones are left out. */
export function FieldRows({ rows }) {
  const facts = Object.entries(rows).map(([label, words]) => ({ name: label, label, words }));
  return <FactRows facts={facts.filter(({ words }) => words)} />;
}

/** All that an entry or shift says. */
export function RecordFacts({ record, today }) {
  const facts = factsOf(record, today);
  const shaped = (wanted) => facts.filter(({ shape }) => shape === wanted);
  return (
    <>
      <FactRows facts={shaped("line")} />
      {shaped("prose").map(({ name, words }) => (
        <Text key={name} selectable style={styles.prose}>
          {words}
        </Text>
      ))}
      {shaped("photos").map(({ name, value }) => (
        <PhotoStrip key={name} photoIds={value} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  label: { minWidth: 84, maxWidth: "100%" },
  prose: { marginTop: space.xs },
});
