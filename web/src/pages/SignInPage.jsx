import { emailSchema, parseOrRefuse } from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { Brand } from "@/components/layout/Brand";
import { Button, Card, Checkbox, Field, Form } from "@/components/ui";
import { requestCode, signIn } from "@/services/session.service";

/** Signs staff in with a mailed code. */
export function SignInPage() {
  const [email, setEmail] = useState("");
  // A mail app's own browser has to be closed to read the code, so people come back with one.
  const send = useMutation({
    mutationFn: ({ hasCode }) => (hasCode ? parseOrRefuse(emailSchema, email) : requestCode(email)),
  });
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col gap-6 p-4 pt-[12vh]">
      <title>Sign in · Practicum Logbook</title>
      <Brand />
      <div>
        <h1 className="text-2xl font-bold tracking-tight">Sign in</h1>
        <p className="mt-1 text-muted">For preceptors, instructors and coordinators. There is no password.</p>
      </div>
      <Card>
        {send.isSuccess ? (
          <CodeForm email={email} onBack={send.reset} />
        ) : (
          <Form onSubmit={() => send.mutate({ hasCode: false })}>
            <Field
              label="E-mail address"
              type="email"
              autoComplete="email"
              autoFocus
              hint="The one that your program has for you."
              value={email}
              onChange={setEmail}
              error={send.error?.message}
            />
            <Button type="submit" className="w-full" busy={send.isPending}>
              Send me a code
            </Button>
            <Button variant="quiet" className="w-full" onClick={() => send.mutate({ hasCode: true })}>
              I already have a code
            </Button>
          </Form>
        )}
      </Card>
    </main>
  );
}

function CodeForm({ email, onBack }) {
  const [code, setCode] = useState("");
  const [remember, setRemember] = useState(false);
  const enter = useMutation({ mutationFn: signIn });
  return (
    <Form onSubmit={() => enter.mutate({ email, code, remember })}>
      <Field
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        hint={`We sent it to ${email.trim()}.`}
        value={code}
        onChange={setCode}
        error={enter.error?.message}
      />
      <Checkbox checked={remember} onChange={setRemember}>
        Keep me signed in: only I use this device
      </Checkbox>
      <Button type="submit" className="w-full" busy={enter.isPending}>
        Sign in
      </Button>
      <Button variant="quiet" className="w-full" onClick={onBack}>
        Get a new code, or change the address
      </Button>
    </Form>
  );
}
