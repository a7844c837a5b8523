import { useState } from "react";
import { FieldDialog } from "@/components/ui";
import { useDialogChange } from "@/hooks/useApi";
import { call } from "@/services/api";
import { useUser } from "@/store/session.store";

/** Sends one student a message. */
export function MessageDialog({ student, onClose }) {
  const [body, setBody] = useState("");
  const data = { title: `Message from ${useUser().name}`, body, studentId: student.id };
  const send = useDialogChange(() => call("post", "/staff/messages", { data }), "Message sent.", onClose);
  return (
    <FieldDialog
      title={`Message ${student.name}`}
      action="Send"
      mutation={send}
      onClose={onClose}
      field={{
        name: "body",
        as: "textarea",
        rows: 5,
        label: "Your message",
        hint: "It reaches their app at its next sync.",
        value: body,
        onChange: setBody,
      }}
    />
  );
}
