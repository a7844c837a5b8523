import { writtenTime } from "@practicum-logbook/domain";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/ui";
import { useDuplicate } from "@/hooks/useEntries";

/** Warns, without blocking, that a ticked skill is already logged at this time. */
export function DuplicateWarning({ tick: { id, skillId }, style }) {
  const [formId, occurredAt] = useWatch({ name: ["id", "occurredAt"] });
  const twin = useDuplicate({ id, skillId, occurredAt }).data;
  if (!twin || twin.id === formId) return null;
  return (
    <Banner
      tone="warning"
      role="alert"
      message={`You have already logged this skill at ${writtenTime(occurredAt)}. Go on only if you did it twice.`}
      style={style}
    />
  );
}
