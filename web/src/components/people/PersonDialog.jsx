import { STAFF_ROLES } from "@practicum-logbook/domain";
import { useId, useState } from "react";
import { Field, FieldDialog, FormDialog, Notice, Select } from "@/components/ui";
import { useApiQuery, useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";

const NEW_ROLES = { student: "Student", ...STAFF_ROLES };

/** Adds a person, or changes the name, role or cohort of `person`. */
export function PersonDialog({ person, role: usualRole, onClose }) {
  const [form, setForm] = useState({ role: usualRole, name: "", email: "", ...person });
  const { name, familyName, email, role, cohortName } = form;
  const isStudent = role === "student";
  const data = {
    name,
    familyName: familyName || null,
    ...(isStudent ? { cohortName: cohortName || null } : { role }),
  };
  const save = useDialogChange(
    () =>
      person
        ? call("patch", `/staff/people/${person.id}`, { data })
        : call("post", "/staff/people", { data: { ...data, email, role } }),
    person ? "Saved." : `${name} is added, and invited by e-mail.`,
    onClose,
  );
  const bind = (field) => ({
    value: form[field] ?? "",
    onChange: (value) => setForm({ ...form, [field]: value }),
    error: save.error?.fields?.[field],
  });
  return (
    <FormDialog
      title={person ? `Edit ${person.name}` : "Add a person"}
      action={person ? "Save" : "Add and invite"}
      fields={["name", "familyName", "email", "cohortName"]}
      mutation={save}
      onClose={onClose}
    >
      <Field label="Full name" {...bind("name")} />
      <Field label="Family name (optional)" hint="Lists are sorted by it." {...bind("familyName")} />
      {!person && <Field label="E-mail address" type="email" {...bind("email")} />}
      {!(person && isStudent) && (
        <Select label="Role" options={person ? STAFF_ROLES : NEW_ROLES} {...bind("role")} />
      )}
      {isStudent && <CohortField {...bind("cohortName")} />}
    </FormDialog>
  );
}

function CohortField(props) {
  const listId = useId();
  const cohorts = useApiQuery("/staff/program").data?.cohorts ?? [];
  return (
    <>
      <Field label="Cohort" hint="Choose one, or type a new one's name." list={listId} {...props} />
      <datalist id={listId}>
        {cohorts.map(({ id, name }) => (
          <option key={id} value={name} />
        ))}
      </datalist>
    </>
  );
}

/** Deletes a person who was added by mistake. */
export function DeletePersonDialog({ person, onClose }) {
  const remove = useDialogChange(
    () => call("delete", `/staff/people/${person.id}`),
    `${person.name} is deleted.`,
    onClose,
  );
  return (
    <FormDialog
      title={`Delete ${person.name}?`}
      action="Delete"
      variant="danger"
      mutation={remove}
      onClose={onClose}
    >
      <p>
        This is for someone who was added by mistake, and is refused if they have any records. Take{" "}
        {person.email} out of your spreadsheet too, since importing it again brings them back.
      </p>
      {(person.lastSyncAt || person.hasPin) && (
        <Notice tone="warning">
          {person.hasPin
            ? "They have a PIN. Whatever they have signed on a phone that hasn't synced will be refused."
            : "They have used the app. Whatever is still only on their phone can never be sent."}{" "}
          If in doubt, switch them off instead.
        </Notice>
      )}
    </FormDialog>
  );
}

/** Lists a member of staff on every placement at a site. */
export function SiteDialog({ person, onClose }) {
  const [siteName, setSiteName] = useState("");
  const siteNames = useApiQuery("/staff/program").data?.siteNames ?? [];
  const data = { siteName, preceptorId: person.id };
  const add = useDialogChange(
    () => call("post", "/staff/site-preceptors", { data }),
    `${person.name} can sign at ${siteName}.`,
    onClose,
  );
  return (
    <FieldDialog
      title={`Add ${person.name} to a site`}
      action="Add to its placements"
      mutation={add}
      onClose={onClose}
      control={Select}
      field={{
        name: "siteName",
        label: "Site",
        blank: "Choose one",
        hint: "They can then see and sign the work of every placement that is there now.",
        options: Object.fromEntries(siteNames.map((name) => [name, name])),
        value: siteName,
        onChange: setSiteName,
      }}
    />
  );
}
