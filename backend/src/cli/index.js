#!/usr/bin/env node
import { createRequire } from "node:module";
import { Command } from "commander";

const { name, description, version } = createRequire(import.meta.url)("../../../package.json");

const SETTINGS_HELP =
  "\nSettings come from the environment, or from a .env file in this folder. DATA_DIR (default .data) holds " +
  "the\nsecrets and the SQLite database; DATABASE_URL selects PostgreSQL. docs/operators.md lists them all.";

// Each command loads only its own code, so that `serve` never loads the demo.
const run =
  (file, action) =>
  async (...given) =>
    (await import(`./${file}.command.js`))[action](...given);

const program = new Command(name).description(description).version(version).showHelpAfterError();

const command = (usage, summary) =>
  program.command(usage).description(summary).addHelpText("after", SETTINGS_HELP);

function listening(server, file) {
  return server
    .option("--host <address>", "the address to listen on (default: HOST, or 127.0.0.1)")
    .option("--port <number>", "the port to listen on (default: PORT, or 3000)")
    .action(({ host, port }) =>
      run(file, file)({ ...(host && { HOST: host }), ...(port && { PORT: port }) }),
    );
}

listening(program.command("demo"), "demo")
  .description("try the phone app and the staff site, with demo people; nothing leaves this computer")
  .addHelpText(
    "after",
    "\nIts data is kept in DATA_DIR (default .data/demo). Delete that folder to start afresh.",
  );

command("init", "make the server's secrets, a program and its first coordinator")
  .requiredOption("--program <name>", "the program's name")
  .requiredOption("--discipline <name>", "such as Paramedicine")
  .requiredOption("--name <name>", "the coordinator's name")
  .requiredOption("--email <address>", "the coordinator's e-mail address")
  .option(
    "--time-zone <zone>",
    "where the program's days begin",
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  )
  .action(run("init", "init"));

listening(
  command("serve", "run the real server; needs PUBLIC_URL (https), SMTP_URL and MAIL_FROM"),
  "serve",
).addHelpText(
  "after",
  "\nWEB_PREVIEW=on also serves the phone app's web preview at /app. It is for trials, not real work.",
);

command("backup [file]", "copy the database, without the secrets, to a new file; safe while serving").action(
  run("backup", "backup"),
);
command("restore <file>", "fill an empty database from a backup, and revoke again what was revoked since")
  .option("--old-revocations", "the revocations file was rolled back too, so mail staff what to check")
  .action(run("backup", "restore"));

command("pin-keys", "print the public PIN keys, as APP_PIN_KEYS for a release build").action(
  run("keys", "printKeys"),
);
command("add-pin-key", "begin a key rotation: make a PIN key, to be built into the next release").action(
  run("keys", "addKey"),
);
command("use-pin-key <id>", "finish a key rotation: have phones sign with that key").action(
  run("keys", "useKey"),
);

command("check-audit", "check every student's audit trail; fails if one was altered").action(
  run("audit", "checkAudit"),
);

try {
  await program.parseAsync();
} catch (error) {
  // A refusal, and a fault of the system or the database, has a code and explains itself. A bug needs its stack.
  console.error(error.code ? error.message || error.code : error);
  if (error.code === "ECONNREFUSED") console.error("Start PostgreSQL, or check DATABASE_URL.");
  process.exitCode = 1;
}
