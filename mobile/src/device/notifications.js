import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/**
 * This phone's Expo push token, asking for permission if the system still lets it.
 * @returns {Promise<string | null>} null if the student said no, or this build can't receive pushes
 * @throws if Expo's service can't be reached
 */
export async function getPushToken() {
  const projectId = Constants.expoConfig.extra.eas?.projectId;
  if (!projectId || isRunningInExpoGo()) return null;
  if (Platform.OS === "android") {
    // Android 13 shows its question only once there is a channel.
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync("messages", { name: "Messages", importance });
  }
  let permission = await Notifications.getPermissionsAsync();
  // Not by `status`: Android 13 and later say "denied" before the student has ever been asked.
  if (!permission.granted && permission.canAskAgain)
    permission = await Notifications.requestPermissionsAsync();
  return permission.granted ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
}

/**
 * Hands over the data of each notification that the student opens, starting with the one that launched the app.
 * @param {(data: object) => void} listener
 * @returns {() => void} stops listening
 */
export function onNotificationOpened(listener) {
  const open = (response) => {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  };
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) open(launchedBy);
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

/**
 * Calls back when a notification arrives while the app is open.
 * @param {() => void} listener
 * @returns {() => void} stops listening
 */
export function onNotificationReceived(listener) {
  const subscription = Notifications.addNotificationReceivedListener(() => listener());
  return () => subscription.remove();
}

/** Takes the app's notifications out of the tray. */
export function dismissNotifications() {
  return Notifications.dismissAllNotificationsAsync();
}
