import { Pressable, StyleSheet } from "react-native";
import { TARGET } from "@/theme";

const DOUBLE_TAP_MS = 500;
const FINGER_RADIUS = TARGET / 2;

// Shared by every control, since the first tap often puts another one under the finger.
let lastTap = {};

// A press from a keyboard or a screen reader has no position, and so is never a second tap.
function isSecondTap(event) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  const tap = pageX ? { x: pageX, y: pageY, at: event.timeStamp } : {};
  const nearby = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < FINGER_RADIUS;
  if (nearby && Math.abs(tap.at - lastTap.at) < DOUBLE_TAP_MS) return true;
  lastTap = tap;
  return false;
}

/**
 * The base of all that can be tapped: big enough for a thumb, dimmed while pressed or disabled, and
 * deaf to the second half of a double tap.
 */
export function Touchable({ role = "button", disabled = false, onPress, style, ...rest }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && ((event) => isSecondTap(event) || onPress(event))}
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
