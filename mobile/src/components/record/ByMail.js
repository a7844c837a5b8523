import { describeAwaiting } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { Banner, Button, ErrorBanner, grow } from "@/components/ui";
import { useConfirmByMail } from "@/hooks/useMailSignOff";

/** The failures of a PIN that its owner can answer from a mailed link. */
export const PIN_SETBACKS = ["wrong_pin", "pin_changed"];

/** Where the student asks for these records to be signed by e-mail. */
export const askRoute = (ids) => `/student/ask?ids=${ids.join(",")}`;

/** Leads to the address of a record's request. */
export function CorrectAddressButton({ id, ...button }) {
  return (
    <Button
      compact
      title="Correct the address"
      onPress={() => router.navigate(`/student/ask?correct=${id}`)}
      style={grow}
      {...button}
    />
  );
}

/** Sends the sittings of some records, whose PIN did not count, to be confirmed from a link. */
export function ConfirmByMailButton({ ids, ...button }) {
  const confirm = useConfirmByMail();
  return (
    <>
      <Button
        compact
        variant="secondary"
        title="Confirm by e-mail"
        busy={confirm.pending}
        onPress={() => confirm.run(ids)}
        style={grow}
        {...button}
      />
      <ErrorBanner error={confirm.error} />
    </>
  );
}

/** Whom a record waits for, and why. It shows nothing for a record in no request. */
export function AwaitingBanner({ record: { id, awaiting } }) {
  if (!awaiting) return null;
  const { title, reason, isStuck } = describeAwaiting(awaiting);
  return (
    <Banner
      tone={isStuck ? "danger" : "warning"}
      icon="mail-outline"
      title={title}
      message={`${awaiting.email}\n${reason}`}
    >
      <CorrectAddressButton id={id} variant={isStuck ? "primary" : "secondary"} />
    </Banner>
  );
}
