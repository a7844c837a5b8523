import { countOf } from "@practicum-logbook/domain";
import { ProgressRing, TopBar, TopBarTitle } from "@/components/ui";
import { useReference, useSkills } from "@/hooks/useOverview";
import { SyncBadge } from "./SyncBadge";

const placeOf = ({ currentPlacement, placements }) =>
  currentPlacement?.siteName ?? (placements.length > 0 ? "No placement today" : "No placement yet");

/** The header that all five tabs share: overall progress, the current placement and the sync badge. */
export function HomeHeader() {
  const reference = useReference().data;
  const progress = useSkills().data?.progress;
  return (
    <TopBar>
      <ProgressRing label="Skills complete" percent={progress?.percent ?? 0} />
      <TopBarTitle
        variant="heading"
        title={reference ? placeOf(reference) : "Logbook"}
        subtitle={progress && `${progress.completed} of ${countOf(progress.total, "skill")} complete`}
      />
      <SyncBadge />
    </TopBar>
  );
}
