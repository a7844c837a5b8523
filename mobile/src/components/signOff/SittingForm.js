import { countOf } from "@practicum-logbook/domain";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useDeferredValue, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, Button, ConfirmDialog, ErrorBanner, Screen, Text } from "@/components/ui";
import { useSittingForm } from "@/hooks/useSitting";
import { space } from "@/theme";
import { PinField } from "./PinField";
import { OtherWays, PreceptorField } from "./PreceptorField";
import { SignaturePad } from "./SignaturePad";
import { VerdictCard } from "./VerdictCard";
import { tallyOf } from "./wording";

const VERBS = { approve: "Approve", reject: "Reject" };
// With more, the PIN is below the fold.
const ITEMS_IN_SIGHT = 2;
const ITEMS_DRAWN_FIRST = 6;

function actionOf(verdicts, preceptor) {
  const undecided = verdicts.filter(({ decision }) => !decision).length;
  if (undecided > 0) return `Decide ${undecided} more to sign`;
  return tallyOf(verdicts, VERBS) + (preceptor ? ` as ${preceptor.name}` : "");
}

// The button is always in sight, but in a long sitting the field at fault may not be.
function useScrollToField() {
  const scroll = useRef(null);
  const body = useRef(null);
  const fields = useRef({});
  const room = useRef(Infinity);
  const onLayout = ({ nativeEvent }) => (room.current = nativeEvent.layout.height - 2 * space.md);
  const anchor = (field) => ({ collapsable: false, ref: (view) => void (fields.current[field] = view) });
  // The wait lets the messages take their room first. Each is at its field's foot, which must be in sight.
  const scrollTo = (field) =>
    setTimeout(() =>
      fields.current[field === "repeat" ? "pin" : field]?.measureLayout(
        body.current,
        (_x, y, _width, height) => scroll.current?.scrollTo({ y: y + Math.max(0, height - room.current) }),
      ),
    );
  return { scrollProps: { ref: scroll, onLayout }, body, anchor, scrollTo };
}

function LeaveGuard({ active }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  usePreventRemove(active, ({ data }) => setExit(data.action));
  if (!exit) return null;
  return (
    <ConfirmDialog
      destructive
      title="Leave without signing?"
      message="Your decisions and signature will not be kept. The items stay submitted."
      cancelTitle="Keep signing"
      confirmTitle="Leave"
      onCancel={() => setExit(null)}
      onConfirm={() => navigation.dispatch(exit)}
    />
  );
}

/** The preceptor's screen: the items, who they are, their PIN and their signature. */
export function SittingForm({ query, onSigned }) {
  const { studentName, placement } = query.data;
  const { scrollProps, body, anchor, scrollTo } = useScrollToField();
  const form = useSittingForm(query, { onProblem: scrollTo, onSigned });
  const { verdicts, preceptor, problems, signing } = form;
  // A long sitting opens at once, and the rest of its items follow the first frame.
  const drawn = useDeferredValue(Infinity, ITEMS_DRAWN_FIRST);

  return (
    <Screen
      leave="close"
      title={`Sign off ${countOf(verdicts.length, "item")}`}
      subtitle={`${studentName} · ${placement.siteName}`}
      scrollProps={scrollProps}
      footer={
        <>
          <ErrorBanner error={signing.error} />
          <Button
            title={signing.pending ? "Signing…" : actionOf(verdicts, preceptor)}
            busy={signing.pending}
            onPress={() => signing.run()}
          />
        </>
      }
    >
      <View ref={body} collapsable={false} style={[styles.body, signing.pending && styles.frozen]}>
        {problems.records ? (
          <View {...anchor("records")}>
            <Banner tone="warning" role="alert" message={problems.records} />
          </View>
        ) : null}
        {verdicts.length > ITEMS_IN_SIGHT && (
          <Text variant="caption">Check each item, then sign once at the end.</Text>
        )}
        {verdicts.slice(0, drawn).map((verdict) => {
          const field = `verdict.${verdict.record.id}`;
          return (
            <View key={field} {...anchor(field)}>
              <VerdictCard {...verdict} error={problems[field]} onDecide={form.decide} />
            </View>
          );
        })}
        <View {...anchor("preceptor")}>
          <PreceptorField
            preceptors={form.preceptors}
            chosen={preceptor}
            onChoose={form.choosePreceptor}
            error={problems.preceptor}
          />
        </View>
        <View {...anchor("pin")} style={styles.body}>
          <PinField
            label="Your 6-digit PIN"
            value={form.pin}
            onChange={form.typePin}
            error={preceptor?.lockedUntil ? undefined : problems.pin}
          />
          {form.asksTwice && (
            <PinField
              autoFocus
              label="Your PIN again"
              hint="It can't be checked now, so this catches a slip."
              value={form.repeat}
              onChange={form.typeRepeat}
              error={problems.repeat}
            />
          )}
        </View>
        <View {...anchor("signature")}>
          <SignaturePad
            strokes={form.strokes}
            onStroke={form.addStroke}
            onClear={form.clearStrokes}
            error={problems.signature}
          />
        </View>
        <OtherWays />
      </View>
      <LeaveGuard active={form.begun && !signing.pending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  frozen: { pointerEvents: "none" },
});
