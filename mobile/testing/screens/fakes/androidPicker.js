import { hardware } from "../hardware.js";

/** The native side of Android's date and time dialogs. */
export const androidPicker = {
  async open() {
    if (!hardware.pickedMoment) return { action: "dismissedAction" };
    return { action: "dateSetAction", timestamp: hardware.pickedMoment.getTime(), utcOffset: 0 };
  },
  dismiss: async () => true,
};
