import {
  completionWarning,
  describeCompletion,
  goalAmount,
  lookOutFor,
  requirementGoal,
  searchSkills,
  skillGoal,
} from "@practicum-logbook/domain";
import { useMemo, useState } from "react";
import { Banner, EmptyState, optionsOf, QueryState, SearchInput, Segmented } from "@/components/ui";
import { useReference, useSkills } from "@/hooks/useOverview";
import { GoalList } from "./GoalList";

const VIEWS = optionsOf({ skills: "Skills", requirements: "Requirements" });

function LookOut({ standing }) {
  const { currentPlacement, lists } = useReference().data ?? {};
  const goals = currentPlacement ? lookOutFor(standing, lists, currentPlacement) : [];
  if (goals.length === 0) return null;
  const lines = goals.map((goal) => `${goal.title}: ${goalAmount(goal, goal.left)} more`);
  return <Banner icon="flag-outline" title="Look out for" message={lines.join("\n")} />;
}

function Goals({ standing }) {
  const { skills, requirements, finished } = standing;
  const [chosen, setChosen] = useState("skills");
  const [search, setSearch] = useState("");
  const hasBoth = skills.length > 0 && requirements.length > 0;
  const showsSkills = hasBoth ? chosen === "skills" : skills.length > 0;
  const goals = useMemo(
    () =>
      showsSkills
        ? searchSkills(skills, search)
            .map(skillGoal)
            .sort((one, other) => one.skill.retired - other.skill.retired)
        : requirements.map(requirementGoal),
    [showsSkills, skills, requirements, search],
  );

  if (skills.length + requirements.length === 0) {
    return (
      <EmptyState
        icon="ribbon-outline"
        message="Your program has not set a skill list yet. Ask your coordinator."
      />
    );
  }
  return (
    <GoalList
      goals={goals}
      header={
        <>
          {hasBoth && <Segmented label="Show" options={VIEWS} value={chosen} onChange={setChosen} />}
          {finished && <Banner tone="success" icon="school-outline" message={describeCompletion(finished)} />}
          {finished?.noLongerVerified > 0 && <Banner tone="warning" message={completionWarning(finished)} />}
          {showsSkills && <SearchInput label="Search skills" value={search} onChangeText={setSearch} />}
          {!showsSkills && !finished && <LookOut standing={standing} />}
        </>
      }
      empty={<EmptyState icon="search" message="No skill matches. Try a code, a title or a category." />}
    />
  );
}

/** The program's skills by category and its requirements by group, with the student's count for each. */
export function SkillsScreen() {
  return <QueryState query={useSkills()}>{(standing) => <Goals standing={standing} />}</QueryState>;
}
