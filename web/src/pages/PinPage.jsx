import { assertNoProblems, newPinProblem, PIN_LENGTH } from "@practicum-logbook/domain";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { Button, Card, Field, Form, FormError, Loaded, Notice } from "@/components/ui";
import { useApiChange, useApiQuery } from "@/hooks/useApi";
import { call } from "@/services/api";
import { when } from "@/utils/format";

const BLANK = { pin: "", again: "" };

function savePin({ pin, again }) {
  const problem = newPinProblem(pin);
  if (problem) assertNoProblems("invalid", { pin: problem });
  if (again !== pin) assertNoProblems("invalid", { again: "The two PINs differ. Type them again." });
  return call("put", "/staff/pin", { data: { pin } });
}

/** Sets or changes the PIN that the user types on a student's phone. */
export function PinPage() {
  const me = useApiQuery("/staff/me");
  const [form, setForm] = useState(BLANK);
  const save = useApiChange(savePin, () => setForm(BLANK));
  const lockedUntil = me.data?.lockedUntil;
  const pinField = (name) => ({
    type: "password",
    inputMode: "numeric",
    autoComplete: "off",
    value: form[name],
    onChange: (value) => setForm({ ...form, [name]: value }),
    error: save.error?.fields?.[name],
  });
  return (
    <Page
      title="Sign-off PIN"
      width="form"
      lead="You type it on a student's phone to sign their work. Keep it to yourself."
    >
      {save.isSuccess && (
        <Notice
          tone="success"
          action={
            <Button variant="secondary" to="/review">
              See what waits
            </Button>
          }
        >
          Your PIN is set. {me.isSuccess && !lockedUntil && "You can now sign on your students' phones."}
        </Notice>
      )}
      {lockedUntil && (
        <Notice tone="warning">
          After too many wrong PINs, signing on phones in your name is paused until {when(lockedUntil)}. A new
          PIN does not end the pause. You can still sign here, under Review.
        </Notice>
      )}
      <Loaded query={me}>
        {({ hasPin }) => (
          <Card title={hasPin ? "Change your PIN" : "Choose your PIN"}>
            {hasPin && (
              <p className="text-muted">
                The old PIN stops working at once. Anything signed with it that has not synced yet will wait
                for you under Review.
              </p>
            )}
            <Form onSubmit={() => save.mutate(form)}>
              <Field
                label="New PIN"
                hint={`${PIN_LENGTH} digits, with no runs or repeats.`}
                {...pinField("pin")}
              />
              <Field label="The same PIN again" {...pinField("again")} />
              <FormError error={save.error} fields={Object.keys(BLANK)} />
              <Button type="submit" busy={save.isPending}>
                Save PIN
              </Button>
            </Form>
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
