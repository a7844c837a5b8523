import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "@/theme";

/** The base of all that can be tapped: big enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ role = "button", disabled = false, style, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
