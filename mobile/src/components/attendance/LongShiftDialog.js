import { ConfirmDialog } from "@/components/ui";

/** Asks before a shift of over 16 hours is saved, since that is more often a slip than a double shift. */
export function LongShiftDialog(props) {
  return (
    <ConfirmDialog
      title="Over 16 hours?"
      message="This shift is over 16 hours long. Check its times before you go on."
      cancelTitle="Change the times"
      confirmTitle="Yes, that is right"
      {...props}
    />
  );
}
