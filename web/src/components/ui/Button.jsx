import { LoaderCircle } from "lucide-react";
import { Link } from "react-router";

const BASE =
  "inline-flex min-h-11 shrink-0 items-center justify-center gap-2 rounded-button px-4 py-2 font-semibold transition active:scale-[0.98] disabled:opacity-50";

const VARIANTS = {
  primary: "bg-primary text-white hover:bg-primary-ink",
  secondary: "border border-line bg-white text-label shadow-xs hover:bg-neutral-tint",
  danger: "bg-danger text-white hover:opacity-90",
  quiet: "text-primary hover:bg-primary-tint",
};

// The second half of a double click must not repeat the first, or press whatever the first one opened.
function ignoreSecondClick(event) {
  if (event.detail < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

/** A button, or with `to` a link that looks like one. While `busy` it can't be pressed again. */
export function Button({ variant = "primary", icon, busy, disabled, to, className = "", children, ...rest }) {
  const Icon = busy ? LoaderCircle : icon;
  const Tag = to ? Link : "button";
  const own = to ? { to } : { type: "button", disabled: disabled || busy };
  return (
    <Tag
      className={`${BASE} ${VARIANTS[variant]} ${className}`}
      onClickCapture={ignoreSecondClick}
      {...own}
      {...rest}
    >
      {Icon && <Icon className={`size-[1.125rem] shrink-0 ${busy ? "animate-spin" : ""}`} aria-hidden />}
      {children}
    </Tag>
  );
}

/** A button that shows only its icon. */
export function IconButton({ icon: Icon, label, ...rest }) {
  return (
    <button
      type="button"
      aria-label={label}
      onClickCapture={ignoreSecondClick}
      className="grid size-11 shrink-0 place-items-center rounded-button text-label hover:bg-neutral-tint active:bg-line"
      {...rest}
    >
      <Icon className="size-5" aria-hidden />
    </button>
  );
}
