import { X } from "lucide-react";
import { useEffect, useId, useRef } from "react";
import { Button, IconButton } from "./Button";
import { Field, Form } from "./Field";
import { FormError } from "./Notice";

const CENTRED = "m-auto max-h-[calc(100dvh-2rem)] w-[calc(100%-2rem)] rounded-card";
const SHAPES = { form: `${CENTRED} max-w-lg`, wide: `${CENTRED} max-w-4xl`, drawer: "h-dvh max-h-none w-72" };

/** A modal panel, open for as long as it is rendered. The browser holds the focus in it and gives it back. */
export function Dialog({ title, onClose, shape = "form", children }) {
  const dialog = useRef(null);
  const titleId = useId();
  useEffect(() => {
    if (!dialog.current.open) dialog.current.showModal();
  }, []);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={titleId}
      onClose={onClose}
      className={`bg-white text-ink shadow-xl backdrop:bg-ink/50 ${SHAPES[shape]}`}
    >
      <div className="flex items-center justify-between gap-2 py-2 pr-2 pl-5">
        <h2 id={titleId} className="min-w-0 text-lg font-bold">
          {title}
        </h2>
        <IconButton icon={X} label="Close" onClick={() => dialog.current.close()} />
      </div>
      <div className="px-5 pb-5">{children}</div>
    </dialog>
  );
}

/** A dialog whose form runs one mutation. A failure keeps it open, with what was typed. */
export function FormDialog({ title, action, variant, mutation, fields, onClose, children }) {
  return (
    <Dialog title={title} onClose={onClose}>
      <Form onSubmit={mutation.mutate}>
        {children}
        <FormError error={mutation.error} fields={fields} />
        <div className="flex flex-wrap justify-end gap-2">
          <Button variant="secondary" onClick={(event) => event.currentTarget.closest("dialog").close()}>
            Cancel
          </Button>
          <Button type="submit" variant={variant} busy={mutation.isPending}>
            {action}
          </Button>
        </div>
      </Form>
    </Dialog>
  );
}

/** A `FormDialog` that asks for one value, which the server knows as `field.name`. */
export function FieldDialog({ field: { name, ...field }, control: Control = Field, children, ...dialog }) {
  return (
    <FormDialog {...dialog} fields={[name]}>
      <Control {...field} error={dialog.mutation.error?.fields?.[name]} />
      {children}
    </FormDialog>
  );
}
