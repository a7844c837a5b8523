import { describeShiftTimes, formatDay } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { detailRoute } from "@/components/record";
import { Banner, Button, ButtonRow, grow } from "@/components/ui";
import { useToday } from "@/hooks/useToday";

function wordsFor(other, openShift) {
  if (!openShift) {
    return { title: "Another shift covers this time", advice: "Change or delete it, or start once it ends." };
  }
  return {
    title: other.end ? "This overlaps another shift" : "Two shifts are running",
    advice: "Change the times of one, or delete it.",
  };
}

const open = (shift) => () => router.push(detailRoute({ ...shift, recordType: "shift" }));

/** Names the shift that stops one from being started or ended, and leads to where that is put right. */
export function ShiftInTheWay({ other, openShift }) {
  const today = useToday();
  if (!other) return null;
  const { title, advice } = wordsFor(other, openShift);
  const message = `The other: ${formatDay(other.start, today)} · ${describeShiftTimes(other)}. ${advice}`;
  return (
    <Banner tone="warning" title={title} message={message}>
      <ButtonRow>
        <Button compact variant="secondary" title="Open the other shift" onPress={open(other)} style={grow} />
        {openShift && (
          <Button
            compact
            variant="secondary"
            title="Open this shift"
            onPress={open(openShift)}
            style={grow}
          />
        )}
      </ButtonRow>
    </Banner>
  );
}
