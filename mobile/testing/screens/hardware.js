import { EventEmitter } from "node:events";

const fresh = () => ({
  /** "online", "none" or "login page". Change it with `setNetwork`. */
  network: "online",
  expoGo: false,
  /** The minutes east of UTC of a zone that the phone has moved to, unknown to JavaScript. */
  movedToOffset: null,
  keychain: new Map(),
  cameraAllowed: true,
  /** The JPEGs, as bytes, that the camera or the library gives next. With none, the student backs out. */
  photos: [],
  /** The JPEGs that were being picked when Android destroyed the activity, but not the process. */
  pendingPhotos: [],
  /** The Date that Android's date or time dialog gives next, read in UTC. With none, the student cancels. */
  pickedMoment: null,
  /** What the student answers when asked about notifications. */
  notificationsAllowed: true,
  pushToken: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
  /** The opened notification that the app has not yet cleared. */
  lastNotificationResponse: null,
  backgroundTaskScheduled: false,
  ticks: 0,
  /** Screenshots and recordings come out blank. */
  windowIsSecure: false,
  /** The HTML of each page printed or made into a PDF, and the URI of each file shared. */
  printed: [],
  shared: [],
});

/** The state of the faked phone, which tests read and set. It is new for each test. */
export const hardware = fresh();

/** What the system tells the app. */
export const systemEvents = new EventEmitter();

/** Subscribes as Expo's modules do. */
export function subscribe(event, listener) {
  systemEvents.on(event, listener);
  return { remove: () => systemEvents.off(event, listener) };
}

/** Makes it a new phone. */
export function resetHardware() {
  Object.assign(hardware, fresh());
}
