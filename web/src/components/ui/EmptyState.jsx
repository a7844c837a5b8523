import { Card } from "./Card";

/** What a page shows when it has nothing to list, and what to do next. */
export function EmptyState({ icon: Icon, title, action, children }) {
  return (
    <Card>
      <div className="mx-auto flex max-w-md flex-col items-center gap-2 py-10 text-center">
        <span className="mb-1 grid size-14 place-items-center rounded-full bg-primary-tint text-primary">
          <Icon className="size-7" aria-hidden />
        </span>
        <h2 className="text-lg font-bold">{title}</h2>
        <p className="mb-2 text-muted">{children}</p>
        {action}
      </div>
    </Card>
  );
}
