import { writtenTime } from "@practicum-logbook/domain";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/ui";
import { useDuplicate } from "@/hooks/useEntries";

/** Warns, without blocking, that this skill is already logged at this time. */
export function DuplicateWarning() {
  const [id, skillId, occurredAt] = useWatch({ name: ["id", "skillId", "occurredAt"] });
  if (!useDuplicate({ id, skillId, occurredAt }).data) return null;
  return (
    <Banner
      tone="warning"
      role="alert"
      message={`You have already logged this skill at ${writtenTime(occurredAt)}. Go on only if you did it twice.`}
    />
  );
}
