import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { FORMAT_HEADER, RECORD_FORMAT } from "@practicum-logbook/domain";
import dotenv from "dotenv";
import { expect, onTestFinished, test } from "vitest";
import { anInstallation, runCommand, startCommand } from "../testing/cli.js";
import { ask, call } from "../testing/client.js";
import { startMailProvider } from "../testing/mailProvider.js";
import { aPhoto, formOf } from "../testing/work.js";
import { startPushStandIn } from "../src/demo/pushStandIn.js";
import { aCertificate, fromOperatorsPage, startNginx } from "./proxy.js";

const COORDINATOR = "lee@example.org";
const INIT = [
  "init",
  "--program",
  "Nursing",
  "--discipline",
  "Nursing",
  "--name",
  "Lee",
  "--email",
  COORDINATOR,
];
const STUDENTS = Array.from({ length: 2000 }, (_, at) => `student${at}@example.org`);
const CODE_WAIT = 10_000;
// Seconds after the import: a steady stream, and a group who all ask at once.
const ASKED_AT = [...Array.from({ length: 16 }, (_, at) => at * 4), ...Array(10).fill(20)];

async function production() {
  const certificate = aCertificate();
  const [provider, pushService] = await Promise.all([startMailProvider(certificate.tls), startPushStandIn()]);
  onTestFinished(pushService.close);
  const forMicrosoft = dotenv.parse(fromOperatorsPage(/```ini\n# Microsoft 365\n(.*?)```/s));
  expect(Object.keys(provider.settings)).toEqual(Object.keys(forMicrosoft));
  const environment = await anInstallation({
    ...provider.settings,
    EXPO_PUSH_URL: pushService.url,
    NODE_EXTRA_CA_CERTS: certificate.file,
    MAIL_PER_MINUTE: "",
    SIGN_IN_CALLS_PER_ADDRESS: "",
  });
  // The environment wins over this file, so its example mail server is never called.
  fs.writeFileSync(path.join(environment.DATA_DIR, ".env"), fromOperatorsPage(/<<'END'\n(.*?)^END/ms));
  return { certificate, provider, environment };
}

async function signInByMail(proxy, { mails }, email) {
  const askedAt = Date.now();
  await ask(proxy, "POST /auth/code", { email });
  const find = () =>
    mails.find(({ to, subject, at }) => to === email && /code/.test(subject) && at >= askedAt);
  await expect.poll(find, { timeout: 3 * CODE_WAIT }).toBeDefined();
  const [code] = /\b\d{6}\b/.exec(find().text);
  const { sessionToken } = await ask(proxy, "POST /auth/verify", { email, code, deviceId: "device" });
  return { token: sessionToken, waited: find().at - askedAt };
}

test("behind nginx, every code arrives within 10 seconds while 2,000 students are being invited", async () => {
  const { certificate, provider, environment } = await production();
  const { smtp } = provider;
  expect(await runCommand(environment, ...INIT)).toMatchObject({ status: 0, stderr: "" });
  const servers = await Promise.all([1, 2].map(() => startCommand(environment, "serve")));
  const proxy = await startNginx(servers[0], certificate);
  const { token } = await signInByMail(proxy, smtp, COORDINATOR);

  const body = ["name,email,cohort", ...STUDENTS.map((email) => `Demo Student,${email},Year 1`)].join("\n");
  const [imported, meanwhile] = await Promise.all([
    call(proxy, "POST /staff/imports/students", { token, body }),
    signInByMail(proxy, smtp, COORDINATOR),
  ]);
  expect(imported.status).toBe(200);
  const students = await Promise.all(
    ASKED_AT.map((seconds, at) =>
      sleep(seconds * 1000).then(() => signInByMail(proxy, smtp, STUDENTS.at(-1 - at))),
    ),
  );

  const longestWait = Math.max(...[meanwhile, ...students].map(({ waited }) => waited));
  const invited = smtp.mails.filter(({ to, subject }) => to !== COORDINATOR && /login/.test(subject));
  console.log(
    `Longest wait: ${longestWait} ms. Invited: ${invited.length}. Throttled: ${provider.throttled}.`,
  );
  expect(longestWait).toBeLessThan(CODE_WAIT);
  expect(invited.length).toBeGreaterThan(0);
  expect(smtp.mostConnections).toBeLessThanOrEqual(3);

  const ready = await call(proxy, "GET /ready");
  expect([ready.status, ready.headers.get(FORMAT_HEADER)]).toEqual([200, `${RECORD_FORMAT}`]);
  // More than nginx takes unless it is told to.
  const photos = formOf(aPhoto(900_000), aPhoto(900_000));
  expect((await call(proxy, "POST /files", { token: students.at(-1).token, body: photos })).status).toBe(200);
});

test("a mail server whose certificate is not trusted stops serve, with the cure", async () => {
  const { environment } = await production();

  expect(await runCommand({ ...environment, NODE_EXTRA_CA_CERTS: undefined }, "serve")).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/SMTP_URL.*NODE_EXTRA_CA_CERTS/),
  });
});
