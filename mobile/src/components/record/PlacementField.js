import { describePlacementDates, listedIdOf, listedPlacements } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Banner, SelectField } from "@/components/ui";
import { useReference } from "@/hooks/useOverview";

/** The `placementId` of the form around it. */
export function PlacementField({ style }) {
  const { field, fieldState } = useController({ name: "placementId" });
  const placements = useReference().data?.placements;
  if (placements?.length === 0) {
    return (
      <Banner
        tone={fieldState.invalid ? "danger" : "warning"}
        role={fieldState.invalid ? "alert" : undefined}
        message="You have no placement yet, so this can't be submitted. Save a draft, and ask your coordinator to add one."
        style={styles.wholeRow}
      />
    );
  }
  return (
    <SelectField
      label="Placement"
      options={listedPlacements(placements ?? []).map(({ id, siteName, ...dates }) => ({
        value: id,
        label: siteName,
        detail: describePlacementDates(dates),
      }))}
      value={listedIdOf(placements ?? [], field.value)}
      onChange={field.onChange}
      error={fieldState.error?.message}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ wholeRow: { width: "100%" } });
