import { useState } from "react";
import { FieldDialog, FormDialog } from "@/components/ui";
import { useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";

const changePerson = ({ id }, data) => call("patch", `/staff/people/${id}`, { data });

/** Moves a login to another address. */
export function AddressDialog({ person, onClose }) {
  const [email, setEmail] = useState(person.email);
  const save = useDialogChange(() => changePerson(person, { email }), "Address saved.", onClose);
  return (
    <FieldDialog
      title={`Correct the address of ${person.name}`}
      action="Save address"
      mutation={save}
      onClose={onClose}
      field={{
        name: "email",
        label: "E-mail address",
        type: "email",
        hint: "They are signed out, any PIN must be set again, and both addresses are told. Correct it in your spreadsheet too.",
        value: email,
        onChange: setEmail,
      }}
    />
  );
}

/** Switches a login off, or on again. */
export function SwitchDialog({ person, onClose }) {
  const state = person.active ? "off" : "on";
  const save = useDialogChange(
    () => changePerson(person, { active: !person.active }),
    `${person.name} is switched ${state}.`,
    onClose,
  );
  return (
    <FormDialog
      title={`Switch ${state} ${person.name}?`}
      action={`Switch ${state}`}
      variant={person.active ? "danger" : "primary"}
      mutation={save}
      onClose={onClose}
    >
      <p>
        {person.active
          ? "They are signed out at once, and can't sign in or sign anything. Their records stay, and you can switch them on again."
          : "They can sign in again with a mailed code."}
      </p>
    </FormDialog>
  );
}
