import { SIGNATURE_BOX, signaturePath } from "@practicum-logbook/domain";
import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Button, Field, Signature, Text } from "@/components/ui";
import { colors, inputBox, space } from "@/theme";

const INK_WIDTH = 4;

// Only the stroke under the finger is redrawn as it moves, and the form hears of it when the finger lifts.
function useDrawing(onStroke) {
  const [livePath, setLivePath] = useState("");
  const pen = useRef({ scale: 1, points: [] });

  const gesture = useMemo(() => {
    const extend = ({ x, y }) => {
      const { scale, points } = pen.current;
      points.push({ x: x * scale, y: y * scale });
      setLivePath(signaturePath([points]));
    };
    const lift = () => {
      onStroke(pen.current.points.splice(0));
      setLivePath("");
    };
    // With no distance to travel first, the pad takes the touch before the page can scroll.
    return Gesture.Pan()
      .withTestId("signature")
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(extend)
      .onUpdate(extend)
      .onFinalize(lift);
  }, [onStroke]);

  const measure = ({ nativeEvent }) => {
    pen.current.scale = SIGNATURE_BOX.width / nativeEvent.layout.width;
  };
  return { gesture, livePath, measure };
}

const Ink = ({ path }) => (
  <View aria-hidden style={styles.ink}>
    {path ? <Signature path={path} width="100%" strokeWidth={INK_WIDTH} /> : null}
  </View>
);

/**
 * A box to sign in with a finger.
 * @param {{ strokes: object[][], onStroke: (stroke: object[]) => void, onClear: () => void,
 *   error?: string }} props `onStroke` must keep its identity between renders
 */
export function SignaturePad({ strokes, onStroke, onClear, error }) {
  const { gesture, livePath, measure } = useDrawing(onStroke);
  const path = useMemo(() => signaturePath(strokes), [strokes]);
  const clear = (
    <Button
      variant="link"
      title="Clear"
      aria-label="Clear signature"
      style={styles.clear}
      onPress={onClear}
    />
  );
  return (
    <Field label="Signature" aside={clear} error={error}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={path ? "Signature pad, signed" : "Signature pad, empty"}
          onLayout={measure}
          style={[styles.pad, error && styles.invalid]}
        >
          {!path && !livePath && (
            <View style={styles.line}>
              <Text variant="caption">Sign here with your finger</Text>
            </View>
          )}
          <Ink path={path} />
          <Ink path={livePath} />
        </View>
      </GestureDetector>
    </Field>
  );
}

const styles = StyleSheet.create({
  pad: {
    ...inputBox,
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  invalid: { borderColor: colors.danger },
  line: {
    margin: space.md,
    paddingTop: space.xs,
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    pointerEvents: "none",
  },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  // The button keeps its full height for the thumb, and takes only the label's in the layout.
  clear: { marginVertical: -13 },
});
