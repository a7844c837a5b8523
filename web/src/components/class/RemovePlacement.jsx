import { formatDate } from "@practicum-logbook/domain";
import { useState } from "react";
import { Button, FormDialog } from "@/components/ui";
import { useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";

/** Lets a coordinator undo the import of a placement. */
export function RemovePlacement({ placement }) {
  const [isAsking, setAsking] = useState(false);
  const name = `${placement.siteName}, from ${formatDate(placement.startDate)}`;
  return (
    <>
      <Button variant="secondary" aria-label={`Remove ${name}`} onClick={() => setAsking(true)}>
        Remove
      </Button>
      {isAsking && <RemoveDialog id={placement.id} name={name} onClose={() => setAsking(false)} />}
    </>
  );
}

function RemoveDialog({ id, name, onClose }) {
  const remove = useDialogChange(
    () => call("delete", `/staff/placements/${id}`),
    "Placement removed.",
    onClose,
  );
  return (
    <FormDialog
      title={`Remove ${name}?`}
      action="Remove"
      variant="danger"
      mutation={remove}
      onClose={onClose}
    >
      <p>
        This is for a placement that was imported by mistake, and has no entries or shifts. Take it out of
        your spreadsheet too, since importing it again brings it back.
      </p>
      <p>
        Work that the student hasn't synced yet stays on their phone, and can be moved to another placement.
      </p>
    </FormDialog>
  );
}
