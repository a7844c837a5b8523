import { DialogHost } from "@/components/ui";

const WIDTHS = { form: "max-w-xl", list: "max-w-3xl", full: "max-w-7xl" };

/** A page's heading and body. */
export function Page({ title, lead, action, width = "list", children }) {
  return (
    <DialogHost>
      <div className={`space-y-4 ${WIDTHS[width]}`}>
        <title>{`${title} · Practicum Logbook`}</title>
        <div className="flex flex-wrap items-end justify-between gap-3">
          <div className="min-w-0">
            <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
            {lead && <p className="mt-1 text-muted">{lead}</p>}
          </div>
          {action}
        </div>
        {children}
      </div>
    </DialogHost>
  );
}
