import { emailSchema, parseOrRefuse, RuleError, textSchema } from "@practicum-logbook/domain";
import { z } from "zod";
import { checkMailSettings } from "../services/messaging/delivery/mail/check.js";
import { createProgram } from "../services/program/setUp.service.js";
import { assertNoDemoData, loadSettings, publicUrlNeeded, withContext } from "./installation.js";

const nameSchema = (option) => z.string().trim().min(1, `${option} is empty.`).pipe(textSchema(option, 200));

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const optionsSchema = z.object({
  program: nameSchema("--program"),
  discipline: nameSchema("--discipline"),
  timeZone: z.string().refine(isTimeZone, "--time-zone takes a name such as Europe/London."),
  name: nameSchema("--name"),
  email: emailSchema,
});

/**
 * Makes the secrets and the database if they are missing, then a program and its first coordinator.
 * @param {object} options
 */
export async function init(options) {
  const { program, discipline, timeZone, name, email } = parseOrRefuse(optionsSchema, options);
  const settings = loadSettings();
  // The coordinator's invitation links to it.
  const needed = settings.publicUrl && publicUrlNeeded(settings.publicUrl);
  if (needed) throw new RuleError("bad_settings", `Nothing was made. First correct ${needed}`);
  await withContext(settings, async (context) => {
    await assertNoDemoData(context);
    if (settings.smtpUrl) await checkMailSettings(context, "No program was made");
    await createProgram(context, { name: program, disciplineName: discipline, timeZone }, { name, email });
  });
  console.log(
    [
      `Made "${program}", in the time zone ${timeZone}, with ${email} as its coordinator.`,
      `Keep a copy of ${settings.secretsFile} apart from your backups: none can be restored without it.`,
      `Next, run "practicum-logbook serve", and sign in at ${settings.publicUrl ?? "PUBLIC_URL"}/site/`,
    ].join("\n"),
  );
}
