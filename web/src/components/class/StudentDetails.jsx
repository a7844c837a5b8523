import { describePlacementDates, formatDate, SITE_TYPES } from "@practicum-logbook/domain";
import { MapPin } from "lucide-react";
import { Button, Card, EmptyState, useOpenDialog } from "@/components/ui";
import { useUser } from "@/store/session.store";
import { MergeDialog, PlacementDialog } from "./PlacementDialog";
import { RemovePlacement } from "./RemovePlacement";

/** Where a student works, when, and under whom. */
export function StudentPlacements({ student }) {
  const open = useOpenDialog();
  // A finished student's placements are shown as they were frozen.
  const mayEdit = useUser().role === "coordinator" && !student.completion;
  return (
    <>
      {student.placements.length === 0 && (
        <EmptyState icon={MapPin} title="No placement yet">
          {student.name} can't submit anything until a coordinator adds one.
        </EmptyState>
      )}
      {student.placements.map((placement) => (
        <Placement key={placement.id} student={student} placement={placement} mayEdit={mayEdit} />
      ))}
      {mayEdit && (
        <Button variant="secondary" onClick={() => open(PlacementDialog, { student })}>
          Add a placement
        </Button>
      )}
    </>
  );
}

function Placement({ student, placement, mayEdit }) {
  const open = useOpenDialog();
  const { siteName, siteType, startDate, preceptors, tags, simulated } = placement;
  const hint = [SITE_TYPES[siteType], describePlacementDates(placement), ...tags, simulated && "Simulated"];
  const button = (words, Dialog) => (
    <Button
      variant="secondary"
      aria-label={`${words} ${siteName}, from ${formatDate(startDate)}`}
      onClick={() => open(Dialog, { student, placement })}
    >
      {words}
    </Button>
  );
  return (
    <Card title={siteName} hint={hint.filter(Boolean).join(" · ")}>
      <p>Preceptors: {preceptors.map(({ name }) => name).join(", ") || "none yet"}</p>
      {mayEdit && (
        <div className="flex flex-wrap gap-2">
          {button("Edit", PlacementDialog)}
          {student.placements.length > 1 && button("Merge", MergeDialog)}
          <RemovePlacement placement={placement} />
        </div>
      )}
    </Card>
  );
}
