import { defineBackgroundTask } from "@/device/backgroundTask";
import { host } from "@/device/host";
import { finishSignOuts } from "@/services/session/signOuts";
import { sync } from "@/services/sync/sync.service";
import { startSession } from "@/store/session.store";

defineBackgroundTask(async () => {
  const phone = await startSession();
  if (phone) await sync(phone);
  await finishSignOuts(host);
});
