import { describePlacementDates, SITE_TYPES } from "@practicum-logbook/domain";
import { MapPin } from "lucide-react";
import { Card, EmptyState } from "@/components/ui";
import { useUser } from "@/store/session.store";
import { RemovePlacement } from "./RemovePlacement";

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
