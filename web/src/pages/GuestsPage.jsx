import { countOf } from "@practicum-logbook/domain";
import { UserCheck } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { Button, Card, Checkbox, EmptyState, FormDialog, Loaded, useOpenDialog } from "@/components/ui";
import { useApiQuery, useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";

const APPROVING = {
  verb: "Approve",
  done: "Approved",
  variant: "primary",
  effect:
    "Each becomes a preceptor, and is mailed a link to read and confirm what students sent them. Approve only work addresses that you know or have checked.",
};
const DECLINING = {
  verb: "Decline",
  done: "Declined",
  variant: "danger",
  effect: "They get no mail. Their students are told, and can't use these addresses again.",
};

/** The addresses that students gave for signers who are not staff. */
export function GuestsPage() {
  const query = useApiQuery("/staff/guests");
  return (
    <Page
      title="Guest signers"
      lead="They signed, or were asked to, but are not on your staff list. Check that each address is really theirs."
    >
      <Loaded query={query}>
        {({ guests, declined }) => (
          <>
            {guests.length > 0 ? (
              <Waiting guests={guests} />
            ) : (
              <EmptyState icon={UserCheck} title="Nobody is waiting">
                You are mailed when a student names someone new.
              </EmptyState>
            )}
            {declined.length > 0 && <Declined guests={declined} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}

function Address({ guest: { name, email } }) {
  return (
    <span className="block min-w-0 wrap-anywhere">
      <b className="font-semibold">{email}</b> <span className="text-muted">{name}</span>
    </span>
  );
}

// There is no "All": each address is someone who could verify work, so each gets a look.
function Waiting({ guests }) {
  const [ticked, setTicked] = useState([]);
  const open = useOpenDialog();
  const chosen = guests.filter(({ email }) => ticked.includes(email));
  const tick = (email) => (isOn) =>
    setTicked(isOn ? [...ticked, email] : ticked.filter((other) => other !== email));
  const settle = (approve) => ({
    disabled: chosen.length === 0,
    onClick: () => open(SettleDialog, { guests: chosen, approve }),
  });
  return (
    <Card flush>
      <ul className="divide-y divide-line">
        {guests.map((guest) => (
          <li key={guest.email}>
            <Checkbox className="p-4 sm:px-5" checked={chosen.includes(guest)} onChange={tick(guest.email)}>
              <span className="min-w-0">
                <Address guest={guest} />
                <span className="block text-sm text-muted">
                  {countOf(guest.waiting, "item")} from {guest.students.map(({ name }) => name).join(", ")} ·{" "}
                  {guest.siteNames.join(", ")}
                </span>
              </span>
            </Checkbox>
          </li>
        ))}
      </ul>
      <div className="flex justify-end gap-2 border-t border-line px-4 py-2.5 sm:px-5">
        <Button variant="secondary" {...settle(false)}>
          Decline {chosen.length}
        </Button>
        <Button {...settle(true)}>Approve {chosen.length}</Button>
      </div>
    </Card>
  );
}

function Declined({ guests }) {
  const open = useOpenDialog();
  return (
    <Card flush title="Declined" hint="If you approve one after all, its students must ask again.">
      <ul className="divide-y divide-line">
        {guests.map((guest) => (
          <li key={guest.email} className="flex items-center justify-between gap-3 px-4 py-2 sm:px-5">
            <Address guest={guest} />
            <Button
              variant="quiet"
              aria-label={`Approve ${guest.email}`}
              onClick={() => open(SettleDialog, { guests: [guest], approve: true })}
            >
              Approve
            </Button>
          </li>
        ))}
      </ul>
    </Card>
  );
}

function SettleDialog({ guests, approve, onClose }) {
  const { verb, done, variant, effect } = approve ? APPROVING : DECLINING;
  const count = countOf(guests.length, "address", "addresses");
  const data = { emails: guests.map(({ email }) => email), approve };
  const settle = useDialogChange(
    () => call("post", "/staff/guests/decisions", { data }),
    `${done} ${count}.`,
    onClose,
  );
  return (
    <FormDialog
      title={`${verb} ${count}`}
      action={verb}
      variant={variant}
      mutation={settle}
      onClose={onClose}
    >
      {guests.map((guest) => (
        <Address key={guest.email} guest={guest} />
      ))}
      <p>{effect}</p>
    </FormDialog>
  );
}
