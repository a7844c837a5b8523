@import "tailwindcss";

/* The colours and radii of LOOK.md. Tailwind's own palette is off, so that no other creeps in. */
@theme {
  --color-*: initial;
  --color-white: #ffffff;
  --color-primary: #4f46e5;
  --color-primary-tint: #eef2ff;
  --color-primary-line: #c7d2fe;
  --color-primary-ink: #3730a3;
  --color-page: #f9fafb;
  --color-line: #e5e7eb;
  --color-ink: #111827;
  --color-label: #374151;
  --color-muted: #6b7280;
  --color-neutral-tint: #f3f4f6;
  --color-warning: #92400e;
  --color-warning-tint: #fef3c7;
  --color-success: #065f46;
  --color-success-tint: #d1fae5;
  --color-danger: #b91c1c;
  --color-danger-tint: #fee2e2;

  --radius-card: 1rem;
  --radius-button: 0.75rem;
  --radius-input: 0.625rem;
  --radius-badge: 0.5rem;
}

@layer base {
  html {
    /* Keeps a focused control clear of the top bar and of a bar at the foot. */
    scroll-padding-block: 5rem 7rem;
  }
  body {
    @apply bg-page text-[0.9375rem] wrap-break-word text-ink antialiased;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }
  button:enabled,
  summary {
    @apply cursor-pointer;
  }
}
