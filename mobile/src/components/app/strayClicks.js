/** A phone slides its screens in, so nothing new is under the finger yet for a second tap. See the web twin. */
export function ignoreStrayClicks() {}
