import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

// The browser's navigator takes a covered screen out of the layout, so going back lays all of it out again,
// and it paints every tab, one over another. Here a covered screen keeps its layout and is not painted.

export const PRESENTATION = "transparentModal";

function HiddenWhenCovered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

/** A navigator's `screenLayout`. */
export const hideWhenCovered = ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>;

const styles = StyleSheet.create({
  screen: { flex: 1, contain: "strict" },
  covered: { contentVisibility: "hidden" },
});
