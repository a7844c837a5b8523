import { isLongShift } from "@practicum-logbook/domain";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { DiscardButton, RejectionBanner, SaveButtons, UnopenedForm } from "@/components/record";
import { FormScreen, goBack } from "@/components/ui";
import { useRejection } from "@/hooks/useRecord";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useOpenedShiftForm } from "@/hooks/useShifts";
import { useShiftTimes } from "@/hooks/useShiftTimes";
import { LongShiftDialog } from "./LongShiftDialog";
import { ShiftFields } from "./ShiftFields";

const RULES = {
  isBlank: ({ end, absenceReason }) => !end && !absenceReason?.trim(),
  tidy: (values) => ({ ...values, absenceReason: values.absenceReason?.trim() || null }),
  bearsOnOthers: ["start", "end", "placementId"],
};

const titleOf = (editing) => (editing ? "Edit shift" : "Add a shift");

function ShiftForm({ form }) {
  const { fields, autosave, save, error } = useRecordForm(form, RULES);
  const times = useShiftTimes(form, fields);
  const rejection = useRejection(form.values).data;
  const [unconfirmed, setUnconfirmed] = useState(null);

  async function saveAndLeave(status) {
    setUnconfirmed(null);
    if ((await save(status)).record) goBack();
  }

  async function check(status) {
    const shift = RULES.tidy(fields.getValues());
    // Only the shift that the student is on may be without an end.
    const staysOpen = form.base?.end === null && !shift.absenceReason;
    if (!shift.end && !staysOpen) fields.setError("end", { message: "Choose the end time." });
    else if (times.typed.wholeDay && !shift.absenceReason) {
      fields.setError("absenceReason", { message: "Say why you are absent." });
    } else if (isLongShift(shift)) setUnconfirmed(status);
    else await saveAndLeave(status);
  }

  return (
    <FormScreen
      title={titleOf(form.base)}
      action={<DiscardButton autosave={autosave} />}
      footer={<SaveButtons error={error} onSave={check} />}
    >
      <RejectionBanner rejection={rejection} />
      <FormProvider {...fields}>
        <ShiftFields {...times} />
      </FormProvider>
      {unconfirmed && (
        <LongShiftDialog onConfirm={() => saveAndLeave(unconfirmed)} onCancel={() => setUnconfirmed(null)} />
      )}
    </FormScreen>
  );
}

/** Adds a shift or an absence by hand, or edits the one that `id` names. */
export function ShiftFormScreen({ id }) {
  const query = useOpenedShiftForm(id);
  if (query.data) return <ShiftForm form={query.data} />;
  return <UnopenedForm title={titleOf(id)} query={query} recordType="shift" id={id} />;
}
