import { create } from "zustand";

/**
 * @typedef {object} Pick a request for photos, which can outlast the screen that made it
 * @property {boolean} [pending]
 * @property {boolean} [denied] the camera is not allowed
 * @property {string} [problem] why something that was picked was not added
 * @property {string[]} [photoIds] what it brought
 * @property {(photoIds: string[]) => Promise<boolean>} [receive] gives them to the form as it was last opened
 */

/** The latest pick of each form, by the form's id. */
export const usePicksStore = create(() => ({}));

/**
 * A form's latest pick.
 * @param {string} formId
 * @returns {Pick | undefined}
 */
export const pickOf = (formId) => usePicksStore.getState()[formId];

/**
 * Replaces a form's pick, or forgets it.
 * @param {string} formId
 * @param {Pick | undefined} pick
 */
export const setPick = (formId, pick) => usePicksStore.setState({ [formId]: pick });
