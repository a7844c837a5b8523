import { describeSkillRule, skillGoal } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { EntryList } from "@/components/log/EntryList";
import { Button, EmptyState, QueryState, Screen } from "@/components/ui";
import { useSkills } from "@/hooks/useOverview";
import { GoalSummary } from "./GoalSummary";
import { SkillRatings } from "./SkillRatings";

function SkillEntries({ skill }) {
  return (
    <EntryList
      filter={{ skillId: skill.id }}
      header={
        <>
          <GoalSummary goal={skillGoal(skill)} rule={describeSkillRule(skill)} />
          <SkillRatings skillId={skill.id} />
        </>
      }
      empty={<EmptyState icon="medkit-outline" message="You have not logged this skill yet." />}
    />
  );
}

/** One skill's progress and the entries linked to it. */
export function SkillScreen({ id }) {
  const query = useSkills();
  const skill = query.data?.skills.find((candidate) => candidate.id === id);
  const logIt = skill && !skill.retired && (
    <Button
      icon="add"
      title="Log this skill"
      onPress={() => router.push(`/student/entry/edit?skillId=${id}`)}
    />
  );
  return (
    <Screen title={skill?.category ?? "Skill"} scroll={false} footer={logIt}>
      <QueryState query={query}>
        {() =>
          skill ? (
            <SkillEntries skill={skill} />
          ) : (
            <EmptyState icon="ribbon-outline" message="This skill is not on your program's list." />
          )
        }
      </QueryState>
    </Screen>
  );
}
