import { defineBackgroundTask } from "@/device/backgroundTask";
import { sync } from "@/services/sync/sync.service";
import { startSession } from "@/store/session.store";

defineBackgroundTask(async () => {
  const phone = await startSession();
  if (phone) await sync(phone);
});
