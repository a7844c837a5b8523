import { router } from "expo-router";
import { EntryList } from "@/components/log/EntryList";
import { Button, Card, EmptyState, QueryState, Screen, Text } from "@/components/ui";
import { useSkills } from "@/hooks/useOverview";
import { SkillRow } from "./SkillRow";

function SkillEntries({ skill }) {
  const summary = (
    <Card>
      <SkillRow skill={skill} />
      <Text variant="caption">
        {skill.retired
          ? "Your program no longer asks for this skill. Your entries for it are kept."
          : "An entry counts once it is verified, if you performed the skill yourself."}
      </Text>
    </Card>
  );
  return (
    <EntryList
      filter={{ skillId: skill.id }}
      header={summary}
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
