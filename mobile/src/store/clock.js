import { host } from "@/device/host";
import { useSessionStore } from "./session.store";

/**
 * The time for screens: the open logbook's corrected clock, so that "Today" is the day that its records get.
 * @returns {number}
 */
export const currentTime = () => (useSessionStore.getState().phone ?? host).clock.now();
