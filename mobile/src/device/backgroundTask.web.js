/** A closed tab is never woken. */
export function defineBackgroundTask() {}

/** The preview syncs only while it is open. */
export async function scheduleBackgroundTask() {}
