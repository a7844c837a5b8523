import fs from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { anInstallation, runCommand, startCommand } from "../../testing/cli.js";
import { call } from "../../testing/server.js";
import { startSmtpServer } from "../../testing/smtp.js";
import { readSettings } from "../config/settings.js";
import { writeTransaction } from "../db/database.js";
import { startPushStandIn } from "../demo/pushStandIn.js";
import { queueMail } from "../services/messaging/outbox.service.js";
import { withContext } from "./installation.js";

const email = "lee@example.org";
const INIT = ["init", "--program", "Nursing", "--discipline", "Nursing", "--name", "Lee", "--email", email];
const patiently = { timeout: 20_000 };

async function production() {
  const [smtp, pushService] = await Promise.all([startSmtpServer(), startPushStandIn()]);
  onTestFinished(() => Promise.all([smtp.close(), pushService.close()]));
  const environment = await anInstallation({
    PUBLIC_URL: "https://logbook.example.org",
    SMTP_URL: smtp.url,
    MAIL_FROM: "logbook@example.org",
    EXPO_PUSH_URL: pushService.url,
    LOG_LEVEL: "info",
  });
  return { smtp, environment };
}

test.each(["demo", "init", "serve", "backup", "restore"])("%s has help", async (command) => {
  const { status, stdout } = await runCommand(await anInstallation(), command, "--help");

  expect(status).toBe(0);
  expect(stdout).toContain(`Usage: practicum-logbook ${command}`);
});

test("serve names all that it lacks, and makes nothing", async () => {
  const environment = await anInstallation({ PUBLIC_URL: "http://logbook.example.org" });

  const { status, stderr } = await runCommand(environment, "serve");

  expect(status).toBe(1);
  expect(stderr).toMatch(/PUBLIC_URL.*\n.*SMTP_URL.*\n.*MAIL_FROM/);
  expect(fs.readdirSync(environment.DATA_DIR)).toEqual([]);
});

test("init mails no invitation to an address that serve would refuse", async () => {
  const environment = await anInstallation({ PUBLIC_URL: "http://logbook.example.org" });

  const { status, stderr } = await runCommand(environment, ...INIT);

  expect(status).toBe(1);
  expect(stderr).toContain("PUBLIC_URL, the server's HTTPS address");
  expect(fs.readdirSync(environment.DATA_DIR)).toEqual([]);
});

test.each(["abc", "-1", "70000"])("the port %s is refused in plain words", async (port) => {
  const { stderr } = await runCommand(await anInstallation(), "serve", "--port", port);

  expect(stderr).toBe("Check these settings. PORT: must be a whole number from 0 to 65535.\n");
});

test("a database server that is down is named as the cause", async () => {
  const gone = await startSmtpServer();
  await gone.close();
  const environment = await anInstallation({ DATABASE_URL: gone.url.replace("smtp", "postgres") });

  for (const words of [INIT, ["backup"]]) {
    expect(await runCommand(environment, ...words)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("Start PostgreSQL, or check DATABASE_URL."),
    });
  }
});

test("a new coordinator is invited, signs in by mail, and finds nothing of the demo", async () => {
  const { smtp, environment } = await production();
  const { SMTP_URL, ...others } = environment;
  fs.writeFileSync(path.join(environment.DATA_DIR, ".env"), `SMTP_URL=${SMTP_URL}\n`);
  expect((await runCommand(others, ...INIT)).status).toBe(0);
  const server = await startCommand(others, "serve");
  await expect.poll(() => smtp.mails[0]?.text, patiently).toContain("https://logbook.example.org/site/");

  await call(server, "POST /auth/code", { body: { email } });
  await expect.poll(() => smtp.mails, patiently).toHaveLength(2);
  const [code] = /\b\d{6}\b/.exec(smtp.mails[1].text);
  const { data } = await call(server, "POST /auth/verify", { body: { email, code, deviceId: "laptop" } });

  expect(data.user).toMatchObject({ name: "Lee", role: "coordinator" });
  for (const route of ["GET /demo/accounts", "GET /demo/mail", "POST /demo/programs", "POST /demo/faults"]) {
    expect((await call(server, route)).status).toBe(404);
  }
  expect((await call(server, "POST /auth/code", { body: { email: "alex@example.org" } })).status).toBe(404);
  expect((await call(server, "GET /")).headers.get("Location")).toBe("/site/");
  const { status, stdout, stderr } = await server.stop();
  expect([status, stderr]).toEqual([0, ""]);
  expect(stdout).not.toContain(code);
});

test("the app's web preview is off until the operator turns it on", async () => {
  const { environment } = await production();
  const APP_DIR = path.join(environment.DATA_DIR, "preview");
  fs.mkdirSync(APP_DIR);
  for (const file of ["index.html", "main.js"]) fs.writeFileSync(path.join(APP_DIR, file), "The preview");
  const off = await startCommand({ ...environment, APP_DIR }, "serve");
  const on = await startCommand({ ...environment, APP_DIR, WEB_PREVIEW: "on" }, "serve");

  for (const link of ["/app/", "/app/student/sign-off", "/app/main.js"]) {
    const { status, bytes } = await call(off, `GET ${link}`);
    expect(status).toBe(404);
    expect(bytes.toString()).toMatch(/Install the Practicum Logbook app.*WEB_PREVIEW=on/s);
    expect((await call(on, `GET ${link}`)).bytes.toString()).toBe("The preview");
  }
});

// The check at start-up names the postmaster, and is let through.
function holdMail(smtp, wait) {
  smtp.gate = (address) => (address.startsWith("postmaster@") ? undefined : wait());
}

test("two servers on one database send each mail once", async () => {
  const { smtp, environment } = await production();
  const addresses = Array.from({ length: 60 }, (_, at) => `person${at}@example.org`).sort();
  const mails = addresses.map((to) => ({ to, subject: "Hello", text: "Some news." }));
  await withContext(readSettings(environment), (context) =>
    writeTransaction(context.db, (trx) => queueMail(context, trx, mails)),
  );
  const starting = Promise.all([1, 2].map(() => startCommand(environment, "serve")));
  holdMail(smtp, () => starting.then(() => {}));
  const servers = await starting;

  await expect.poll(() => smtp.mails.length, patiently).toBeGreaterThanOrEqual(mails.length);
  await Promise.all(servers.map((server) => server.stop()));

  expect(smtp.mails.map(({ to }) => to).sort()).toEqual(addresses);
});

test("stopping lets a mail in progress finish, so that it isn't sent twice", async () => {
  const { smtp, environment } = await production();
  await runCommand(environment, ...INIT);
  const reached = new Promise((resolve) => holdMail(smtp, () => new Promise(resolve)));
  const server = await startCommand(environment, "serve");
  const letThrough = await reached;

  const stopped = server.stop();
  await expect.poll(() => fetch(`${server.url}/health`).catch(() => "closed"), patiently).toBe("closed");
  letThrough();

  expect(await stopped).toMatchObject({ status: 0, stderr: "" });
  expect(smtp.mails).toHaveLength(1);
});

test.each(["serve", "demo"])("%s says so when its port is in use", async (command) => {
  const { smtp, environment } = await production();
  const { port } = new URL(smtp.url);

  expect(await runCommand(environment, command, "--port", port)).toMatchObject({
    status: 1,
    stderr: `Port ${port} is in use. Stop what is using it, or set PORT to another.\n`,
  });
});

test("the demo won't open a real program's database", async () => {
  const environment = await anInstallation();
  await runCommand(environment, ...INIT);

  expect(await runCommand(environment, "demo")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("holds a real program"),
  });
});

test("a real server won't open the demo's database", async () => {
  const { smtp, environment } = await production();
  await (await startCommand(environment, "demo")).stop();

  for (const words of [["serve"], INIT]) {
    expect(await runCommand(environment, ...words)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("the demo's accounts"),
    });
  }
  expect(smtp.mails).toEqual([]);
});

test("init refuses a bad address, a bad time zone, and a login that exists", async () => {
  const environment = await anInstallation();
  const complaintOf = async (...more) => (await runCommand(environment, ...INIT, ...more)).stderr;

  expect(await complaintOf("--email", "lee")).toContain("Enter a whole e-mail address");
  expect(await complaintOf("--time-zone", "Mars/Olympus")).toContain("--time-zone takes a name");
  expect(await complaintOf()).toBe("");
  expect(await complaintOf()).toContain("has a login already");
});
