import { create } from "zustand";

/** `justSavedId` names a new entry, from when it is saved until the student leaves the list that shows it. */
export const useLogStore = create(() => ({ justSavedId: null }));

/**
 * Has lists of entries show this one first.
 * @param {string | null} justSavedId `null` lets it go back to its day
 */
export const noteJustSaved = (justSavedId) => useLogStore.setState({ justSavedId });
