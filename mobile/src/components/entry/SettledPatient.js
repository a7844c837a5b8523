import { formatWhen, namesOf, patientDetails, patientTitle } from "@practicum-logbook/domain";
import { useFormState, useWatch } from "react-hook-form";
import { Field, ListRow } from "@/components/ui";
import { useReference } from "@/hooks/useOverview";
import { useToday } from "@/hooks/useToday";
import { TYPE_ICONS } from "./entryLooks";

/** The patient that skills are being added to, once the contact itself can't be changed. */
export function SettledPatient() {
  const contact = useWatch();
  const { errors } = useFormState();
  const today = useToday();
  const { placements, lists } = useReference().data;
  const placement = placements.find(({ id }) => id === contact.placementId);
  const named = { ...contact, ...namesOf(contact, { placement, lists }) };
  const details = [formatWhen(contact.occurredAt, today), named.siteName, patientDetails(named)];
  return (
    <Field
      error={(errors.occurredAt ?? errors.placementId ?? errors.tags)?.message}
      hint="This patient has been submitted, so their own details can't be changed here."
    >
      <ListRow
        icon={TYPE_ICONS.patient_contact}
        title={patientTitle(named)}
        subtitle={details.filter(Boolean).join(" · ")}
      />
    </Field>
  );
}
