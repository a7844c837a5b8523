import { formatDate } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { SelectField } from "@/components/ui";

/** The `placementId` of the form around it. */
export function PlacementField({ placements, style }) {
  const { field, fieldState } = useController({ name: "placementId" });
  return (
    <SelectField
      label="Placement"
      options={placements.map(({ id, siteName, startDate, endDate }) => ({
        value: id,
        label: siteName,
        detail: `${formatDate(startDate)} to ${formatDate(endDate)}`,
      }))}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      style={style}
    />
  );
}
