import { ScrollView, StyleSheet } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import { colors } from "@/theme";

/** Fills the screen with the reason why the app can't go on. It needs no provider around it. */
export function Interruption({ onRetry, ...state }) {
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.centre}>
      <EmptyState {...state}>{onRetry && <Button title="Try again" onPress={onRetry} />}</EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  centre: { flexGrow: 1, justifyContent: "center" },
});
