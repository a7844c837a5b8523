// Stand-ins for the native side of each Expo module, shaped after its source. They read and write `hardware`.
import { Buffer } from "node:buffer";
import { createHash, randomFillSync, randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import UPNG from "upng-js";
import { hardware, subscribe, systemEvents } from "../hardware.js";

function cacheFile(folder, bytes) {
  const file = new File(Paths.cache, folder, randomUUID());
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

function pick(photos) {
  const assets = photos.splice(0).map((bytes) => ({ uri: cacheFile("ImagePicker", bytes) }));
  return assets.length ? { canceled: false, assets } : { canceled: true, assets: null };
}

function checkedKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
  return key;
}

export const expo = { isRunningInExpoGo: () => hardware.expoGo };

export const secureStore = {
  getItemAsync: async (key) => hardware.keychain.get(checkedKey(key)) ?? null,
  setItemAsync: async (key, text) => void hardware.keychain.set(checkedKey(key), text),
  deleteItemAsync: async (key) => void hardware.keychain.delete(checkedKey(key)),
};

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: async (_algorithm, bytes) => Uint8Array.from(createHash("sha256").update(bytes).digest()).buffer,
  getRandomValues: (bytes) => randomFillSync(bytes),
};

export const network = { addNetworkStateListener: (listener) => subscribe("network", listener) };

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: hardware.cameraAllowed }),
  launchCameraAsync: async () => pick(hardware.photos),
  launchImageLibraryAsync: async () => pick(hardware.photos),
  getPendingResultAsync: async () => (hardware.pendingPhotos.length ? pick(hardware.pendingPhotos) : null),
};

const SOLID_PNG = new Uint8Array(UPNG.encode([new Uint8Array(4 * 20 * 20).fill(255).buffer], 20, 20, 0));
const FORMAT_BY_FIRST_BYTE = { 0xff: "jpeg", 0x89: "png", 0x42: "bmp" };

// It passes a picture's bytes through, but for the PNG of one that is none. The browser tests cover real encoding.
export const imageManipulator = {
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  ImageManipulator: {
    manipulate: (uri) => ({
      release() {},
      resize() {},
      async renderAsync() {
        const bytes = await new File(uri).bytes();
        const source = FORMAT_BY_FIRST_BYTE[bytes[0]];
        if (!source) throw new Error("Could not load the image");
        async function saveAsync({ format }) {
          const saved = format === "png" && source !== "png" ? SOLID_PNG : bytes;
          return { uri: cacheFile("ImageManipulator", saved), base64: Buffer.from(saved).toString("base64") };
        }
        return { width: 800, height: 600, release() {}, saveAsync };
      },
    }),
  },
};

export const haptics = {
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: async () => void (hardware.ticks += 1),
};

export const screenCapture = {
  preventScreenCaptureAsync: async () => void (hardware.windowIsSecure = true),
  allowScreenCaptureAsync: async () => void (hardware.windowIsSecure = false),
};

export const print = {
  printAsync: async ({ html }) => void hardware.printed.push(html),
  async printToFileAsync({ html }) {
    hardware.printed.push(html);
    return { uri: cacheFile("Print", html) };
  },
};

export const sharing = { shareAsync: async (uri) => void hardware.shared.push(uri) };

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  // Android 13 and later say "denied" before the student has ever been asked.
  getPermissionsAsync: async () => ({
    status: Platform.OS === "android" ? "denied" : "undetermined",
    granted: false,
    canAskAgain: true,
  }),
  requestPermissionsAsync: async () => ({ granted: hardware.notificationsAllowed }),
  async getExpoPushTokenAsync() {
    if (hardware.network !== "online") throw new Error("Error encountered while fetching Expo token");
    return { type: "expo", data: hardware.pushToken };
  },
  getLastNotificationResponse: () => hardware.lastNotificationResponse,
  clearLastNotificationResponse: () => void (hardware.lastNotificationResponse = null),
  addNotificationResponseReceivedListener: (listener) => subscribe("notification opened", listener),
  addNotificationReceivedListener: (listener) => subscribe("notification received", listener),
  dismissAllNotificationsAsync: async () => {},
};

export const backgroundTask = {
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => (hardware.expoGo ? 1 : 2),
  registerTaskAsync: async () => void (hardware.backgroundTaskScheduled = true),
};

export const taskManager = {
  defineTask: (_name, run) => systemEvents.on("woken", (done) => done(run())),
};
