import { CircleAlert, CircleCheck, Info, TriangleAlert } from "lucide-react";
import { TONES } from "./tones";

const ICONS = { info: Info, warning: TriangleAlert, success: CircleCheck, danger: CircleAlert };

/** Something to read before going on, with an optional button. */
export function Notice({ tone = "info", action, children }) {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={`flex flex-wrap items-center gap-3 rounded-button px-4 py-3 ${TONES[tone]}`}
    >
      <div className="flex min-w-0 flex-1 basis-56 gap-3">
        <Icon className="mt-0.5 size-5 shrink-0" aria-hidden />
        <div className="min-w-0">{children}</div>
      </div>
      {action}
    </div>
  );
}

/** Why something failed, if it did. */
export function ErrorNotice({ error }) {
  return error && <Notice tone="danger">{error.message}</Notice>;
}

/** Why a form failed, unless that is shown beside one of the `fields` that it names. */
export function FormError({ error, fields = [] }) {
  return !fields.some((field) => error?.fields?.[field]) && <ErrorNotice error={error} />;
}
