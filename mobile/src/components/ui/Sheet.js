import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "@/theme";
import { IconButton } from "./Button";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

/**
 * A panel at the foot of the screen, shown for as long as it is rendered. Put long content in a list or a
 * ScrollView. A `tall` one keeps its height while a search narrows its list.
 */
export function Sheet({ title, onClose, tall, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <View style={[styles.sheet, tall && styles.tall, { paddingBottom: Math.max(bottom, space.lg) }]}>
        <View style={styles.top}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    gap: space.md,
    marginTop: space.xl,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  title: { flex: 1 },
});
