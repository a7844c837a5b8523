import fs from "node:fs";
import path from "node:path";
import { DAY, SESSION_LIFE } from "@practicum-logbook/domain";
import Sqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { withContext } from "../../src/cli/installation.js";
import { readSettings } from "../../src/config/settings.js";
import { restoreDatabase } from "../../src/db/backup.js";
import { finishAnyRestore } from "../../src/services/revocations/replay.service.js";
import { setPin } from "../../src/services/signOff/pin.service.js";
import { anInstallation, runCommand, startCommand } from "../../testing/cli.js";
import { aRestorableClass } from "../../testing/restore.js";
import { environmentFor, removeDatabase, signIn } from "../../testing/server.js";
import { startSmtpServer } from "../../testing/smtp.js";

const INIT = "init --program Nursing --discipline Nursing --name Lee --email lee@example.org".split(" ");

function inFile(file, work) {
  const copy = new Sqlite(file);
  try {
    return work(copy);
  } finally {
    copy.close();
  }
}

const edit = (sql) => (file) => inFile(file, (copy) => copy.exec(sql));
const kindsIn = (file) =>
  inFile(file, (copy) => copy.prepare("select kind from revocations order by seq").pluck().all());

function replaceWithCopy(file) {
  fs.cpSync(file, `${file}.copy`, { preserveTimestamps: true });
  fs.renameSync(`${file}.copy`, file);
}

test.each(
  [
    ["lost", "is missing", fs.rmSync],
    ["overwritten", "is damaged", (file) => fs.writeFileSync(file, "Not a database")],
    ["cut short", "is damaged", (file) => fs.truncateSync(file, fs.statSync(file).size / 2)],
    ["emptied", "does not cover", (file) => fs.truncateSync(file)],
    ["altered", "does not cover", edit("update revocations set sealed = 'AAAA' || sealed")],
    [
      "begun for another database",
      "does not cover",
      edit("update revocations set id = 'other' where kind = 'start'"),
    ],
    ["put back from a copy", "is a copy", replaceWithCopy],
    ["called old", "is a copy", () => {}, ["--old-revocations"]],
  ].map(([how, words, harm, options]) => ({ how, words, harm, options })),
)("if the file was $how, restore says so and staff are mailed", async ({ words, harm, options }) => {
  const { file, student, coordinator, preceptor, otherPreceptor, ...world } = await aRestorableClass();
  await world.backUp();
  await student.ask("POST /auth/sign-out");

  expect(await world.restore({ options, meanwhile: () => harm(file) })).toContain(`${file} ${words}`);

  expect(await world.restoreMails()).toMatchObject([
    { to: coordinator.email, text: expect.stringContaining("switching a login off") },
    { to: preceptor.email },
    { to: otherPreceptor.email },
  ]);
});

test("the file is private, holds nothing readable, and forgets sign-outs once their sessions have expired", async () => {
  const { file, server, student, preceptor, coordinator } = await aRestorableClass();
  await student.ask("POST /auth/sign-out");
  await coordinator.ask(`PATCH /staff/people/${student.id}`, { email: "right@example.org" });
  expect(kindsIn(file)).toEqual(["start", "session", "login"]);

  server.clock.advance(SESSION_LIFE + DAY);
  await (await signIn(server, preceptor.email)).ask("PUT /staff/pin", { pin: "739182" });

  expect(kindsIn(file)).toEqual(["start", "login", "pin"]);
  expect(fs.statSync(file).mode & 0o077).toBe(0);
  expect(fs.readFileSync(file, "latin1")).not.toMatch(/@example|Demo Student|verifier/);
});

test("a file that can't be written stops no change, and catches up later", async () => {
  const errors = [];
  const logger = { info() {}, error: (line) => errors.push(line) };
  const { file, student, classmate } = await aRestorableClass({ logger });
  fs.mkdirSync(file);

  await student.ask("POST /auth/sign-out");
  expect(errors).toEqual(["The revocations file could not be written"]);
  fs.rmdirSync(file);
  await classmate.ask("POST /auth/sign-out");

  expect(kindsIn(file)).toEqual(["start", "session", "session"]);
});

test("a logbook that is begun afresh beside an old file is not taken for a restored one", async () => {
  const { server, student, coordinator, run } = await aRestorableClass();
  await coordinator.ask(`PATCH /staff/people/${student.id}`, { active: false });
  await server.close();
  await removeDatabase(server.dataDir);
  await environmentFor(server);
  await run(...INIT);

  expect(await withContext(server.context.settings, finishAnyRestore)).toMatchObject({ made: 0, left: [] });
});

async function aRealServer() {
  const smtp = await startSmtpServer();
  onTestFinished(smtp.close);
  const environment = await anInstallation({
    PUBLIC_URL: "https://logbook.example.org",
    SMTP_URL: smtp.url,
    MAIL_FROM: "logbook@example.org",
  });
  const settings = readSettings(environment);
  await runCommand(environment, ...INIT);
  const backup = (await runCommand(environment, "backup")).stdout.trim();
  return {
    environment,
    settings,
    backup,
    serve: async () => (await (await startCommand(environment, "serve")).stop()).stdout,
    verifiers: () => withContext(settings, ({ db }) => db("pins").pluck("verifier")),
    choosePin: (pin, machine) =>
      withContext({ ...settings, ...machine }, async (context) =>
        setPin(context, await context.db("users").first(), pin),
      ),
    async loseDatabase() {
      await removeDatabase(settings.dataDir);
      await environmentFor(settings);
    },
  };
}

test("a server that has revoked nothing has a whole file", async () => {
  const { environment, backup, serve, loseDatabase } = await aRealServer();
  expect(await serve()).not.toContain("restored");
  await loseDatabase();

  expect((await runCommand(environment, "restore", backup)).stdout).toContain(
    "That file was last written at",
  );
});

test("serve finishes a restore that was made without the command", async () => {
  const { settings, backup, serve, verifiers, choosePin, loseDatabase } = await aRealServer();
  await choosePin("739182");
  const [verifier] = await verifiers();
  await loseDatabase();
  await restoreDatabase(settings, backup);

  expect(await serve()).toContain("Made 1 change again");
  expect(await verifiers()).toEqual([verifier]);
});

test("a machine that comes back late does not replace a newer PIN", async () => {
  const { settings, backup, serve, verifiers, choosePin, loseDatabase } = await aRealServer();
  await choosePin("739182");
  await loseDatabase();
  await restoreDatabase(settings, backup);
  await choosePin("582047", { revocationsFile: path.join(settings.dataDir, "other-machine.db") });
  const [newer] = await verifiers();

  await serve();

  expect(await verifiers()).toEqual([newer]);
});

test("serve does not start without a place for the file", async () => {
  const { environment, backup } = await aRealServer();

  expect(
    await runCommand({ ...environment, REVOCATIONS_FILE: path.join(backup, "under-a-file") }, "serve"),
  ).toMatchObject({ status: 1, stderr: expect.stringContaining("point REVOCATIONS_FILE at") });
});
