import { Button, ErrorNotice, Notice } from "@/components/ui";
import { useApiChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { showToast } from "@/store/toast.store";
import { day } from "@/utils/format";

/** Why mail didn't reach someone, with a way to send their invitation again. */
export function BouncedMail({ person: { id, name, bounce } }) {
  const send = useApiChange(
    () => call("post", `/staff/people/${id}/invitation`),
    () => showToast(`An invitation to ${name} will be sent. If it bounces, that shows here.`),
  );
  const action = (
    <Button
      variant="secondary"
      aria-label={`Send again to ${name}`}
      busy={send.isPending}
      onClick={() => send.mutate()}
    >
      Send again
    </Button>
  );
  return (
    <div className="mt-2 basis-full space-y-2 text-sm">
      <Notice tone="warning" action={action}>
        <p className="font-semibold">Mail bounced on {day(bounce.at)}.</p>
        <p>Correct the address, or if it is right, send their invitation again.</p>
        <p className="wrap-anywhere">Reason: {bounce.reason}</p>
      </Notice>
      <ErrorNotice error={send.error} />
    </div>
  );
}
