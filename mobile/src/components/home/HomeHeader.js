import { describeProgress } from "@practicum-logbook/domain";
import { ProgressRing, TopBar, TopBarTitle } from "@/components/ui";
import { useReference, useSkills } from "@/hooks/useOverview";
import { SyncBadge } from "./SyncBadge";

const placeOf = ({ currentPlacement, placements }) =>
  currentPlacement?.siteName ?? (placements.length > 0 ? "No placement today" : "No placement yet");

/** The header that all five tabs share: overall progress, the current placement and the sync badge. */
export function HomeHeader() {
  const reference = useReference().data;
  const standing = useSkills().data;
  return (
    <TopBar>
      <ProgressRing
        label={standing?.requirements.length > 0 ? "Requirements met" : "Skills complete"}
        percent={standing?.percent ?? 0}
      />
      <TopBarTitle
        variant="heading"
        title={reference ? placeOf(reference) : "Logbook"}
        subtitle={standing && `${standing.finished ? "Finished · " : ""}${describeProgress(standing)}`}
      />
      <SyncBadge />
    </TopBar>
  );
}
