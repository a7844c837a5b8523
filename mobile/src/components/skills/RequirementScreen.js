import {
  coversSkill,
  describeRequirement,
  formatDay,
  isContact,
  patientDetails,
  patientTitle,
  requirementGoal,
  skillGoal,
} from "@practicum-logbook/domain";
import { router } from "expo-router";
import { detailRoute, RecordBadges } from "@/components/record";
import { EmptyState, List, ListRow, QueryState, Screen } from "@/components/ui";
import { useCountedRecords, useReference, useSkills } from "@/hooks/useOverview";
import { useToday } from "@/hooks/useToday";
import { GoalList } from "./GoalList";
import { GoalSummary } from "./GoalSummary";

function CountedRecords({ requirement, header }) {
  const today = useToday();
  const renderRow = (record) => (
    <ListRow
      title={isContact(record) ? patientTitle(record) : record.title}
      subtitle={[formatDay(record.occurredAt ?? record.start, today), patientDetails(record), record.siteName]
        .filter(Boolean)
        .join(" · ")}
      onPress={() => router.push(detailRoute(record))}
    >
      <RecordBadges record={record} />
    </ListRow>
  );
  return (
    <List
      pages={useCountedRecords(requirement)}
      header={header}
      renderRow={renderRow}
      empty={
        <EmptyState icon="flag-outline" message="Work that meets this will be here once you submit it." />
      }
    />
  );
}

function Requirement({ requirement, skills }) {
  const { lists = [], forms = [] } = useReference().data ?? {};
  const rule = `Required: ${describeRequirement(requirement, { skills, lists, forms })}`;
  const header = <GoalSummary goal={requirementGoal(requirement)} rule={rule} />;
  if (requirement.counts !== "skills") return <CountedRecords requirement={requirement} header={header} />;
  const covered = skills.filter((skill) => !skill.retired && coversSkill(requirement, skill));
  return <GoalList goals={covered.map(skillGoal)} header={header} />;
}

/** One requirement: its rule as a sentence, and the records or skills that count towards it. */
export function RequirementScreen({ code }) {
  const query = useSkills();
  const requirement = query.data?.requirements.find((candidate) => candidate.code === code);
  return (
    <Screen title={requirement?.group ?? "Requirement"} scroll={false}>
      <QueryState query={query}>
        {({ skills }) =>
          requirement ? (
            <Requirement requirement={requirement} skills={skills} />
          ) : (
            <EmptyState icon="ribbon-outline" message="Your program no longer asks for this." />
          )
        }
      </QueryState>
    </Screen>
  );
}
