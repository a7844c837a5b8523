import { create } from "zustand";

const SHOWN_MS = 6000;
let timer;

/** The confirmation on screen, if any. */
export const useToastStore = create(() => ({ text: "" }));

/**
 * Confirms that something was done. Failures stay beside their form instead.
 * @param {string} text
 */
export function showToast(text) {
  clearTimeout(timer);
  useToastStore.setState({ text });
  timer = setTimeout(() => useToastStore.setState({ text: "" }), SHOWN_MS);
}
