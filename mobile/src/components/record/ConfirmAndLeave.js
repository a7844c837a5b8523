import { ConfirmDialog, goBack } from "@/components/ui";

/**
 * Asks before throwing away what a screen shows, and then leaves the screen. Other props are `ConfirmDialog`'s.
 * @param {{ action: object, id?: string, onClose: () => void }} props the logbook action is run with `id`
 */
export function ConfirmAndLeave({ action, id, onClose, ...wording }) {
  async function confirm() {
    if (!(await action.run(id)).ok) return;
    onClose();
    goBack();
  }

  return (
    <ConfirmDialog
      destructive
      busy={action.pending}
      error={action.error}
      onConfirm={confirm}
      onCancel={onClose}
      {...wording}
    />
  );
}
