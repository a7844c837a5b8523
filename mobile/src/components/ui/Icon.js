import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, tones } from "@/theme";

/** An Ionicons glyph. Screen readers skip it, so its control carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = colors.muted }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});

/** An icon on a tinted square, to lead a row. */
export const IconTile = memo(function IconTile({ name, tone = "primary", size = 40 }) {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={name} size={size / 2} color={tones[tone].accent} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.input },
});
