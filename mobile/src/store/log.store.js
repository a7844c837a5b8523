import { create } from "zustand";

const NONE = [];

/** `justSavedIds` name a form's new entries, from when they are saved until the student leaves the list that shows them. */
export const useLogStore = create(() => ({ justSavedIds: NONE }));

/**
 * Has lists of entries show these first.
 * @param {string[]} justSavedIds
 */
export const noteJustSaved = (justSavedIds) => useLogStore.setState({ justSavedIds });

/** Lets the entries that were just saved go back to their day. */
export const forgetJustSaved = () => noteJustSaved(NONE);
