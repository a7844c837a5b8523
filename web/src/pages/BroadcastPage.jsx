import { countOf, SITE_TYPES } from "@practicum-logbook/domain";
import { Send } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { Prose } from "@/components/records/RecordContent";
import { Button, Card, Field, Form, FormError, Loaded, Notice, Select } from "@/components/ui";
import { useApiChange, useApiQuery } from "@/hooks/useApi";
import { call } from "@/services/api";
import { optionsOf, when } from "@/utils/format";
import { withoutBlanks } from "@/utils/withoutBlanks";

const BLANK = { title: "", body: "", cohortId: "", siteType: "" };

const broadcast = ({ title, body, ...audience }) =>
  call("post", "/staff/messages", { data: { title, body, ...withoutBlanks(audience) } });

/** Sends a message to students across placements. */
export function BroadcastPage() {
  const program = useApiQuery("/staff/program");
  const sent = useApiQuery("/staff/messages");
  return (
    <Page title="Broadcast" lead="Students get a notification, and read the message in the app.">
      <Loaded query={program}>{({ cohorts }) => <BroadcastForm cohorts={cohorts} />}</Loaded>
      <Loaded query={sent}>{({ messages }) => messages.length > 0 && <Sent messages={messages} />}</Loaded>
    </Page>
  );
}

function BroadcastForm({ cohorts }) {
  const [form, setForm] = useState(BLANK);
  // A message that reached nobody stays in the form, to be sent to someone else.
  const send = useApiChange(broadcast, ({ recipients }) => recipients > 0 && setForm(BLANK));
  const bind = (name) => ({
    value: form[name],
    onChange: (value) => setForm({ ...form, [name]: value }),
    error: send.error?.fields?.[name],
  });
  const recipients = send.data?.recipients;
  return (
    <Card>
      <Form onSubmit={() => send.mutate(form)}>
        <div className="grid gap-3 sm:grid-cols-2">
          <Select label="Cohort" blank="All cohorts" options={optionsOf(cohorts)} {...bind("cohortId")} />
          <Select label="Placed at" blank="Any kind of site" options={SITE_TYPES} {...bind("siteType")} />
        </div>
        <Field label="Title" hint="It shows on lock screens." {...bind("title")} />
        <Field as="textarea" rows={5} label="Message" {...bind("body")} />
        <FormError error={send.error} fields={Object.keys(BLANK)} />
        {recipients > 0 && <Notice tone="success">Sent to {countOf(recipients, "student")}.</Notice>}
        {recipients === 0 && (
          <Notice tone="warning">
            No student matches, so nobody got this. Choose another cohort or kind of site.
          </Notice>
        )}
        <Button type="submit" icon={Send} busy={send.isPending}>
          Send
        </Button>
      </Form>
    </Card>
  );
}

function Sent({ messages }) {
  return (
    <Card flush title="Sent">
      <ul className="divide-y divide-line">
        {messages.map(({ id, title, body, sentAt, authorName, recipients, read }) => (
          <li key={id} className="space-y-1 p-4 sm:px-5">
            <h3 className="font-semibold">{title}</h3>
            <Prose>{body}</Prose>
            <p className="text-sm text-muted">
              {authorName} · {when(sentAt)} · Read by {read} of {recipients}
            </p>
          </li>
        ))}
      </ul>
    </Card>
  );
}
