import {
  describePlacementDates,
  groupByCategory,
  SITE_TYPES,
  skillProgress,
  skillsOnRecord,
} from "@practicum-logbook/domain";
import { MapPin } from "lucide-react";
import { Badge, Card, EmptyState } from "@/components/ui";
import { useUser } from "@/store/session.store";
import { RemovePlacement } from "./RemovePlacement";

/** A student's count for each skill.  */
export function StudentSkills({ student }) {
  return groupByCategory(skillsOnRecord(student.skills)).map(({ category, skills }) => (
    <Card key={category} flush title={category}>
      <ul className="divide-y divide-line">
        {skills.map((skill) => {
          const { complete, label } = skillProgress(skill);
          return (
            <li key={skill.id} className="flex items-center gap-3 px-4 py-2.5 sm:px-5">
              <span className="min-w-0 flex-1">
                <span className="text-muted">{skill.code}</span> {skill.title}
              </span>
              {skill.retired && <Badge>Retired</Badge>}
              {complete && <Badge tone="success">Complete</Badge>}
              <b className="tabular-nums">{label}</b>
            </li>
          );
        })}
      </ul>
    </Card>
  ));
}

/** Where a student works, when, and under whom. */
export function StudentPlacements({ student }) {
  const isCoordinator = useUser().role === "coordinator";
  if (student.placements.length === 0) {
    return (
      <EmptyState icon={MapPin} title="No placement yet">
        {student.name} can't submit anything until a coordinator imports one.
      </EmptyState>
    );
  }
  return student.placements.map(({ id, siteName, siteType, preceptors, ...dates }) => (
    <Card key={id} title={siteName} hint={`${SITE_TYPES[siteType]} · ${describePlacementDates(dates)}`}>
      <div className="flex items-center justify-between gap-3">
        <p>Preceptors: {preceptors.map(({ name }) => name).join(", ") || "none yet"}</p>
        {isCoordinator && <RemovePlacement placement={{ id, siteName, ...dates }} />}
      </div>
    </Card>
  ));
}
