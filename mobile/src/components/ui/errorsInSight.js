import { createContext, useContext } from "react";
import { KeyboardController } from "react-native-keyboard-controller";
import { space } from "@/theme";

// Enough to show the control above an error too.
const ROOM_ABOVE = 100;

const measure = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

async function scrollToFirst(scrollView, views) {
  const [error] = (await Promise.all(views.map(measure))).sort((a, b) => a.top - b.top);
  if (!error || !scrollView.current) return;
  const [frame, content] = await Promise.all(
    [scrollView.current.getNativeScrollRef(), scrollView.current.getInnerViewRef()].map(measure),
  );
  // The footer rides on the keyboard, so the keyboard takes its whole height from the frame.
  const keyboard = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
  const hiddenBelow = error.bottom + space.lg - (frame.bottom - keyboard);
  const hiddenAbove = frame.top - (error.top - ROOM_ABOVE);
  const distance = Math.max(hiddenBelow, Math.min(0, -hiddenAbove));
  if (distance !== 0) scrollView.current?.scrollTo({ y: Math.max(0, frame.top - content.top + distance) });
}

/**
 * Keeps track of a form's errors, and scrolls no further than it takes to show the first that is new.
 * @returns {{ scrollView: object, add: (view: object) => () => void, showFirst: () => void }} `scrollView` is a
 *   ref for the form's; `add` gives its own undoing; `showFirst` treats every error as new
 */
export function watchErrors() {
  const scrollView = { current: null };
  const shown = new Set();
  const unseen = new Set();

  // Errors that appear together are judged together, once they are laid out.
  function reveal(views) {
    for (const view of views) unseen.add(view);
    requestAnimationFrame(() => {
      const stillThere = [...unseen].filter((view) => shown.has(view));
      unseen.clear();
      scrollToFirst(scrollView, stillThere);
    });
  }

  return {
    scrollView,
    add(view) {
      shown.add(view);
      reveal([view]);
      return () => void shown.delete(view);
    },
    showFirst: () => reveal(shown),
  };
}

export const FormErrors = createContext(null);

/** What `watchErrors` gave the `FormScreen` around this component, or `null`. */
export const useFormErrors = () => useContext(FormErrors);
