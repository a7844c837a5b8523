import { CircleCheck } from "lucide-react";
import { useToastStore } from "@/store/toast.store";

/** Where confirmations appear. It is always in the page, so that screen readers announce them. */
export function Toast() {
  const text = useToastStore((state) => state.text);
  return (
    <div role="status" className="pointer-events-none fixed inset-x-4 top-2.5 z-40 flex justify-center">
      {text && (
        <p className="flex items-center gap-2 rounded-button bg-ink px-4 py-2.5 font-medium text-white shadow-lg">
          <CircleCheck className="size-5 shrink-0" aria-hidden />
          {text}
        </p>
      )}
    </div>
  );
}
