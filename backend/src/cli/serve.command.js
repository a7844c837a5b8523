import { countOf, MINUTE, RuleError } from "@practicum-logbook/domain";
import { findDataKind } from "../db/installation.queries.js";
import { startServer } from "../server.js";
import { queueDailyMail } from "../services/messaging/dailyMail.service.js";
import { startMailDelivery, startPushDelivery } from "../services/messaging/delivery/index.js";
import { startLoop } from "../services/messaging/delivery/loop.js";
import { checkMailSettings } from "../services/messaging/delivery/mail/check.js";
import { finishAnyRestore } from "../services/revocations/replay.service.js";
import { copyRevocations } from "../services/revocations/revocations.service.js";
import { tendMailRequests } from "../services/signOff/byMail/upkeep.service.js";
import { assertNoDemoData, loadSettings, publicUrlNeeded, withContext } from "./installation.js";
import { keepHeapSmall, stopRequested } from "./lifecycle.js";

function assertReadyForProduction({ publicUrl, smtpUrl, mailFrom }) {
  const missing = [
    publicUrlNeeded(publicUrl),
    !smtpUrl && "SMTP_URL, the mail server, such as smtps://user:password@mail.example.org",
    !mailFrom && "MAIL_FROM, the sender's address, such as logbook@example.org",
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new RuleError("bad_settings", ["The server can't start until you set:", ...missing].join("\n  "));
}

/**
 * Serves real programs until it is stopped, then finishes the requests and the sending in progress.
 * @param {Record<string, string>} overrides settings given as options
 */
export async function serve(overrides) {
  keepHeapSmall();
  const stopping = stopRequested();
  const settings = loadSettings(overrides);
  assertReadyForProduction(settings);

  await withContext(settings, async (context) => {
    await assertNoDemoData(context);
    await checkMailSettings(context, "The server can't start");
    const { made } = await finishAnyRestore(context);
    await copyRevocations(context, { all: true });
    const isEmpty = (await findDataKind(context.db)) === "none";
    const server = await startServer(context);
    const workers = [
      startMailDelivery(context),
      startPushDelivery(context, settings.pushService),
      startLoop(context, queueDailyMail, MINUTE),
      startLoop(context, tendMailRequests, MINUTE),
      startLoop(context, copyRevocations, MINUTE),
    ];
    console.log(`Listening on ${server.url}, for ${settings.publicUrl}`);
    if (made > 0)
      console.log(
        `The database was restored. Made ${countOf(made, "change", "changes")} again from ${settings.revocationsFile}.`,
      );
    if (isEmpty) console.log('There is no program yet. Make one with "practicum-logbook init".');

    await stopping;
    await server.close();
    await Promise.all(workers.map((worker) => worker.stop()));
  });
}
