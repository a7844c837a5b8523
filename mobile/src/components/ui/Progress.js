import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { colors, tones } from "@/theme";
import { Text } from "./Text";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZE = 54;
const RING_WIDTH = 6;
const CENTRE = RING_SIZE / 2;
const RING = { cx: CENTRE, cy: CENTRE, r: CENTRE - RING_WIDTH / 2, strokeWidth: RING_WIDTH, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

// It starts at its value and moves only on a change, so that a list doesn't animate as it scrolls.
function useEased(fraction) {
  const eased = useSharedValue(fraction);
  useEffect(() => {
    eased.set(withTiming(fraction, { duration: 500 }));
  }, [eased, fraction]);
  return eased;
}

const progressRole = (label, percent) => ({
  accessible: true,
  role: "progressbar",
  "aria-label": label,
  "aria-valuemin": 0,
  "aria-valuemax": 100,
  "aria-valuenow": percent,
});

/** A ring around a whole percentage. */
export function ProgressRing({ percent, label }) {
  const eased = useEased(percent / 100);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - eased.get()) }));
  return (
    <View style={styles.ring} {...progressRole(label, percent)}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
        <Circle {...RING} stroke={colors.primaryTrack} />
        {percent > 0 && (
          <AnimatedCircle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arc}
          />
        )}
      </Svg>
      <Text variant="badge" color={colors.text} allowFontScaling={false} style={styles.percent}>
        {percent}%
      </Text>
    </View>
  );
}

/** A bar filled to `fraction`, from 0 to 1. */
export function ProgressBar({ fraction, label, tone = "primary" }) {
  const eased = useEased(fraction);
  const filled = useAnimatedStyle(() => ({ width: `${eased.get() * 100}%` }));
  return (
    <View style={styles.track} {...progressRole(label, Math.floor(fraction * 100))}>
      <Animated.View style={[styles.bar, { backgroundColor: tones[tone].accent }, filled]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  percent: { fontSize: 13 },
  track: { height: 6, overflow: "hidden", borderRadius: 3, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: 3 },
});
