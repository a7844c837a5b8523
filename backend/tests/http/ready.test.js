import { writeFileSync } from "node:fs";
import { MINUTE } from "@practicum-logbook/domain";
import { expect, onTestFinished, test } from "vitest";
import { aMail, manyMails, useMail } from "../../testing/mail.js";
import { call, removeData, startTestServer } from "../../testing/server.js";

const { TEST_DATABASE_URL } = process.env;
const mail = useMail({ MAIL_PER_MINUTE: 30 });
const disk = TEST_DATABASE_URL ? "unknown" : "ok";

async function aServer(environment) {
  const server = await startTestServer({ environment: { LOG_LEVEL: "silent", ...environment } });
  onTestFinished(() => server.close().then(() => removeData(server.dataDir)));
  return server;
}

async function checksAfter(milliseconds) {
  await mail.flushAfter(milliseconds);
  const { data, error } = await call(mail.server, "GET /ready");
  return (data ?? error).checks;
}

test("a server that is working through a long queue is ready", async () => {
  await mail.queue(manyMails(200));

  expect(await checksAfter(30 * MINUTE)).toEqual({ database: "ok", disk, mail: "ok", revocations: "ok" });
});

test.each([
  ["a code", { urgent: true }],
  ["an invitation", {}],
])("%s that has been refused for 5 minutes fails the check until it is sent", async (_, fields) => {
  mail.smtp.gate = () => "550 5.7.1 Relaying denied";
  await mail.queue([aMail("private@example.org", fields)]);
  expect(await checksAfter(4 * MINUTE)).toMatchObject({ mail: "ok" });
  await mail.flushAfter(MINUTE);

  const { status, error } = await call(mail.server, "GET /ready");
  expect(status).toBe(503);
  expect(error).toEqual({
    code: "not_ready",
    message: "Failing: mail.",
    checks: { database: "ok", disk, mail: "failing", revocations: "ok" },
  });
  mail.smtp.gate = () => {};
  expect(await checksAfter(4 * MINUTE)).toMatchObject({ mail: "ok" });
});

test("one full mailbox doesn't fail the check", async () => {
  mail.smtp.gate = () => "452 4.2.2 Mailbox full";
  await mail.queue([aMail("full@example.org")]);

  expect(await checksAfter(30 * MINUTE)).toMatchObject({ mail: "ok" });
});

test.skipIf(TEST_DATABASE_URL)("a disk that is nearly full fails the check", async () => {
  const server = await aServer({ MIN_FREE_DISK_MB: 2 ** 30 });

  expect((await call(server, "GET /ready")).error.checks).toEqual({
    database: "ok",
    disk: "failing",
    mail: "ok",
    revocations: "ok",
  });
});

test("a revocations file that can't be written fails the check", async () => {
  const server = await aServer();
  writeFileSync(server.context.settings.revocationsFile, "This is no database. ".repeat(50));

  expect(await call(server, "GET /ready")).toMatchObject({
    status: 503,
    error: { message: "Failing: revocations." },
  });
});

test("a database that has gone fails the check, while /health still answers phones", async () => {
  const server = await aServer();
  await removeData(server.dataDir);

  expect(await call(server, "GET /ready")).toMatchObject({
    status: 503,
    error: { checks: { database: "failing", mail: "unknown" } },
  });
  expect((await call(server, "GET /health")).status).toBe(200);
});
