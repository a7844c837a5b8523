import { countOf, messageTextSchema, parseOrRefuse, SITE_TYPES } from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { Send } from "lucide-react";
import { useState } from "react";
import { Page } from "@/components/layout/Page";
import { Prose } from "@/components/records/RecordContent";
import { Button, Card, Field, Form, FormDialog, Loaded, Notice, Select } from "@/components/ui";
import { useApiChange, useApiQuery } from "@/hooks/useApi";
import { call } from "@/services/api";
import { optionsOf, when } from "@/utils/format";
import { withoutBlanks } from "@/utils/withoutBlanks";

const BLANK = { title: "", body: "", cohortId: "", siteType: "" };

const broadcast = ({ title, body, ...audience }) =>
  call("post", "/staff/messages", { data: { title, body, ...withoutBlanks(audience) } });

function describeAudience({ cohortName, siteType }) {
  const students = cohortName ? `students in ${cohortName}` : "all students";
  return siteType ? `${students} on ${SITE_TYPES[siteType].toLowerCase()} placements` : students;
}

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
  const [recipients, setRecipients] = useState(null);
  const check = useMutation({
    mutationFn: () => parseOrRefuse(messageTextSchema, form),
    onMutate: () => setRecipients(null),
  });
  const finish = (reply) => {
    setRecipients(reply.recipients);
    // A message that reached nobody stays in the form, to be sent to someone else.
    if (reply.recipients > 0) setForm(BLANK);
    check.reset();
  };
  const bind = (name) => ({
    value: form[name],
    onChange: (value) => setForm({ ...form, [name]: value }),
    error: check.error?.fields?.[name],
  });
  return (
    <Card>
      <Form onSubmit={check.mutate}>
        <div className="grid gap-3 sm:grid-cols-2">
          <Select
            label="Cohort"
            blank="All cohorts"
            hint="Finished students get it only if you choose theirs."
            options={optionsOf(cohorts)}
            {...bind("cohortId")}
          />
          <Select
            label="Placed at"
            blank="Any kind of site"
            hint="Only placements that run today count."
            options={SITE_TYPES}
            {...bind("siteType")}
          />
        </div>
        <Field label="Title" hint="It shows on lock screens." {...bind("title")} />
        <Field as="textarea" rows={5} label="Message" {...bind("body")} />
        {recipients > 0 && <Notice tone="success">Sent to {countOf(recipients, "student")}.</Notice>}
        {recipients === 0 && (
          <Notice tone="warning">
            No student matches, so nobody got this. Choose another cohort or kind of site.
          </Notice>
        )}
        <Button type="submit" icon={Send}>
          Send
        </Button>
      </Form>
      {check.isSuccess && (
        <ConfirmDialog
          form={form}
          cohortName={optionsOf(cohorts)[form.cohortId]}
          onSent={finish}
          onClose={check.reset}
        />
      )}
    </Card>
  );
}

function ConfirmDialog({ form, cohortName, onSent, onClose }) {
  const send = useApiChange(() => broadcast(form), onSent);
  return (
    <FormDialog
      title={`Send to ${describeAudience({ cohortName, siteType: form.siteType })}?`}
      action="Send broadcast"
      mutation={send}
      onClose={onClose}
    >
      <p className="font-semibold">{form.title}</p>
      <Prose>{form.body}</Prose>
      <p className="text-sm text-muted">A broadcast can't be taken back.</p>
    </FormDialog>
  );
}

function Sent({ messages }) {
  return (
    <Card flush title="Sent">
      <ul className="divide-y divide-line">
        {messages.map(({ id, title, body, sentAt, audience, authorName, recipients, read }) => (
          <li key={id} className="space-y-1 p-4 sm:px-5">
            <h3 className="font-semibold">{title}</h3>
            <Prose>{body}</Prose>
            {audience && <p className="text-sm text-label">To {describeAudience(audience)}</p>}
            <p className="text-sm text-muted">
              {authorName} · {when(sentAt)} · Read by {read} of {recipients}
            </p>
          </li>
        ))}
      </ul>
    </Card>
  );
}
