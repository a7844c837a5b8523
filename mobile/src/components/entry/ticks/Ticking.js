import { createContext } from "react";

/**
 * What the parts of the skill list share: all that `useTicks` gives, the patient's `heldEntries`, which the form
 * can't change, and `openSearch` and `openDetails`.
 */
export const Ticking = createContext(null);
