// Expo's push service doesn't reach browsers. The page around the preview can play its part: it gives a token
// in `window.previewPushToken`, and dispatches the two events below with a push's `data` as their `detail`.

function listenFor(eventName, listener) {
  const handle = ({ detail }) => listener(detail ?? {});
  window.addEventListener(eventName, handle);
  return () => window.removeEventListener(eventName, handle);
}

/** The token that the page gave, if any. */
export const getPushToken = async () => window.previewPushToken ?? null;

/** Hands over the data of each notification that the page opens. */
export const onNotificationOpened = (listener) => listenFor("notification-opened", listener);

/** Calls back when the page says that a notification has arrived. */
export const onNotificationReceived = (listener) => listenFor("notification-received", listener);

/** The preview has no tray. */
export async function dismissNotifications() {}
