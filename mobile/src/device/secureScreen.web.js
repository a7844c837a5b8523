/** A page can't keep itself out of a recording, or hold the browser's Back. */
export const secureScreen = () => undefined;
