/** A phone runs one copy of the app, so there is nobody to wait for. */
export async function becomeSoleWindow() {}
