import { retryDelay, serverIdSchema } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { useEffect } from "react";
import { getPushToken, onNotificationOpened } from "@/device/notifications";
import { registerPushToken } from "@/services/session/session.service";
import { sync } from "@/services/sync/sync.service";
import { useLogbookQuery } from "./useLogbook";
import { useAccess } from "./useSession";

async function register(phone) {
  const pushToken = await getPushToken();
  if (pushToken) await registerPushToken(phone, pushToken);
  return pushToken;
}

/**
 * Registers this phone for notifications, and opens the message behind each one that is tapped.
 * @param {import("@/services/phone").Phone} phone
 */
export function useNotifications(phone) {
  const { expired } = useAccess();

  // Nothing waits for this. It runs once for each start and each sign-in, and keeps trying until it gets through.
  useLogbookQuery(["pushToken", expired], register, {
    readOnce: true,
    enabled: !expired,
    retry: true,
    retryDelay: (failures) => retryDelay(failures + 1),
  });

  useEffect(
    () =>
      onNotificationOpened(({ messageId }) => {
        if (!serverIdSchema.safeParse(messageId).success) return;
        router.navigate(`/student/message/${messageId}`);
        // A push carries only the id. The sync store shows a failure, so there is nothing more to do with one.
        Promise.allSettled([sync(phone)]);
      }),
    [phone],
  );
}
