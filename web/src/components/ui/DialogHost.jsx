import { createContext, use, useState } from "react";

const Opener = createContext(null);

/** Holds a page's dialog, so that what is typed in it outlives the row that opened it. */
export function DialogHost({ children }) {
  const [dialog, setDialog] = useState(null);
  return (
    <Opener value={setDialog}>
      {children}
      {dialog && <dialog.Component {...dialog.props} onClose={() => setDialog(null)} />}
    </Opener>
  );
}

/**
 * Gives a function that opens a dialog over the page. Its props stay as they were, and it is given `onClose`.
 * @returns {(Component: import("react").ComponentType, props: object) => void}
 */
export function useOpenDialog() {
  const setDialog = use(Opener);
  return (Component, props) => setDialog({ Component, props });
}
