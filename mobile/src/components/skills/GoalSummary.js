import { completionWarning, creditReason, goalAmount } from "@practicum-logbook/domain";
import { Banner, Card, Text } from "@/components/ui";
import { useReference, useSkills } from "@/hooks/useOverview";
import { GoalRow } from "./GoalRow";

/** The card at the top of a skill's or requirement's screen: its count, its `rule` in words, and any credit. */
export function GoalSummary({ goal, rule }) {
  const reason = creditReason(goal, useReference().data?.credits ?? []);
  const finished = useSkills().data?.finished;
  return (
    <Card>
      <GoalRow goal={goal} />
      <Text variant="caption">{rule}</Text>
      {goal.credit > 0 && (
        <Text variant="caption">
          {`Your program gave you ${goalAmount(goal, goal.credit)} as credit${reason ? `: ${reason}` : "."}`}
        </Text>
      )}
      {finished && <Text variant="caption">You have finished, so this count no longer changes.</Text>}
      {finished?.noLongerVerified > 0 && <Banner tone="warning" message={completionWarning(finished)} />}
    </Card>
  );
}
