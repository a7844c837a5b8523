import { expect, onTestFinished, test } from "vitest";
import { anInstallation, runCommand, startCommand } from "../../testing/cli.js";
import { PASSWORD, REFRESH_TOKEN, startMailProvider } from "../../testing/mailProvider.js";
import { call } from "../../testing/server.js";
import { smtpError, startSmtpServer } from "../../testing/smtp.js";

const email = "lee@example.org";
const INIT = ["init", "--program", "Nursing", "--discipline", "Nursing", "--name", "Lee", "--email", email];
const patiently = { timeout: 20_000 };

async function production() {
  const provider = await startMailProvider();
  const environment = await anInstallation({
    PUBLIC_URL: "https://logbook.example.org",
    ...provider.settings,
  });
  return { provider, environment };
}

const withPassword = ({ SMTP_URL }, password) => ({
  SMTP_URL: Object.assign(new URL(SMTP_URL), { password }).href,
  SMTP_OAUTH_TOKEN_URL: "",
  SMTP_OAUTH_CLIENT_ID: "",
  SMTP_OAUTH_CLIENT_SECRET: "",
});
const inUrl = (from, to) => (settings) => ({ SMTP_URL: settings.SMTP_URL.replace(from, to) });

test.each([
  ["a wrong password", (settings) => withPassword(settings, "hidden"), "the user and password in SMTP_URL"],
  ["no password", (settings) => withPassword(settings, ""), "the user and password in SMTP_URL"],
  [
    "no login",
    (settings) => ({ ...withPassword(settings, ""), ...inUrl(/logbook.*@/, "")(settings) }),
    "SMTP_URL has a login",
  ],
  ["another sender", () => ({ MAIL_FROM: "Dean <dean@example.org>" }), "it may send as MAIL_FROM"],
  ["a slash in the password", inUrl("@", ":hid/den@"), "SMTP_URL: must look like"],
  ["smtps on a plain port", inUrl("smtp:", "smtps:"), "smtps:// is for port 465"],
  ["a port with no STARTTLS", inUrl(/$/, "?requireTLS=true"), "Give SMTP_URL a port that offers STARTTLS"],
  ["another mailbox", inUrl("logbook", "other"), "SMTP_OAUTH_CLIENT_ID may send as that mailbox"],
  ["no mailbox", inUrl(/logbook.*@/, ""), "SMTP_URL: must name the mailbox"],
  ["a wrong secret", () => ({ SMTP_OAUTH_CLIENT_SECRET: "hidden" }), "invalid_client. Check SMTP_OAUTH_"],
  ["no secret", () => ({ SMTP_OAUTH_CLIENT_SECRET: "" }), "SMTP_OAUTH_CLIENT_SECRET: must be set"],
  ["a revoked token", () => ({ SMTP_OAUTH_REFRESH_TOKEN: "hidden" }), "SMTP_OAUTH_REFRESH_TOKEN, which"],
  [
    "a wrong token address",
    (settings) => ({ SMTP_OAUTH_TOKEN_URL: `${settings.SMTP_OAUTH_TOKEN_URL}s` }),
    "404. Check SMTP_OAUTH_TOKEN_URL",
  ],
])("%s stops serve, with the setting's name and its cure", async (_, spoil, words) => {
  const { environment } = await production();

  const { status, stdout, stderr } = await runCommand({ ...environment, ...spoil(environment) }, "serve");

  expect([status, stdout]).toEqual([1, ""]);
  expect(stderr).toContain(words);
  expect(stderr).not.toMatch(/hid\/?den/);
});

async function initWith(options, gate = () => {}) {
  const smtp = Object.assign(await startSmtpServer(options), { gate });
  onTestFinished(smtp.close);
  const environment = await anInstallation({
    SMTP_URL: smtp.url,
    MAIL_FROM: "Logbook <logbook@example.org>",
  });
  return { smtp, ...(await runCommand(environment, ...INIT)) };
}

test.each([{}, { hidePIPELINING: true }])(
  "the check names another domain, and delivers nothing: %o",
  async (options) => {
    const named = [];

    const { smtp, status, stderr } = await initWith(options, (address) => void named.push(address));

    await expect.poll(smtp.openConnections, patiently).toBe(0);
    expect([status, stderr, named, smtp.mails]).toEqual([0, "", ["postmaster@example.net"], []]);
  },
);

test.each([
  ["554 5.7.1 Client host rejected: Access denied", 1],
  ["550 relay not permitted", 1],
  ["550 5.1.1 No such user", 0],
  ["550 5.4.1 Recipient address rejected: Access denied", 0],
  ["451 4.7.1 Try again later", 0],
])("when the check's recipient gets '%s', the exit status is %i", async (reply, status) => {
  expect(await initWith({}, () => reply)).toMatchObject({ status });
});

test.each([
  [
    "554 5.7.1 Relay access denied",
    expect.stringMatching(/refused mail to another domain.*SMTP_URL has a login/),
  ],
  ["556 5.1.10 That domain takes no mail", ""],
])("when only another domain gets '%s', a refusal to relay is told at the start", async (reply, stderr) => {
  const gate = (address) => (address.endsWith("@example.org") ? undefined : reply);

  expect(await initWith({}, gate)).toMatchObject({ status: 0, stderr, smtp: { mails: [] } });
});

test("a daily limit is not taken for a wrong setting", async () => {
  const onMailFrom = (_from, _session, done) => done(smtpError("550 5.4.5 Daily sending limit exceeded"));

  expect(await initWith({ onMailFrom })).toMatchObject({
    status: 0,
    stderr: expect.stringContaining("mail will wait"),
  });
});

test("a wrong setting makes no program and loses no mail", async () => {
  const { provider, environment } = await production();
  const [wrong, right] = ["wrong", PASSWORD].map((word) => ({
    ...environment,
    ...withPassword(environment, word),
  }));

  expect(await runCommand(wrong, ...INIT)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^No program was made.*535.*SMTP_URL/),
  });
  expect(await runCommand(right, ...INIT)).toMatchObject({ status: 0, stderr: "" });
  expect((await runCommand(wrong, "serve")).status).toBe(1);
  await startCommand(right, "serve");

  await expect.poll(() => provider.smtp.mails, patiently).toMatchObject([{ to: email }]);
});

test.each([
  ["client credentials", {}],
  ["a refresh token", { SMTP_OAUTH_REFRESH_TOKEN: REFRESH_TOKEN }],
])("OAuth2 by %s keeps its token, and gets another when that is refused", async (_, settings) => {
  const { provider, environment } = await production();
  await runCommand({ ...environment, ...settings }, ...INIT);
  const server = await startCommand({ ...environment, ...settings }, "serve");
  async function mailCode(expected) {
    await call(server, "POST /auth/code", { body: { email } });
    await expect.poll(() => provider.smtp.mails, patiently).toHaveLength(expected);
  }
  await mailCode(2);
  const issued = provider.tokens.length;

  await mailCode(3);
  expect(provider.tokens).toHaveLength(issued);
  provider.tokens.length = 0;
  await expect.poll(() => provider.smtp.openConnections(), patiently).toBe(0);
  await mailCode(4);

  expect(provider.tokens).toHaveLength(1);
});

test("a mail server that is down is reported, and phones are served", async () => {
  const { environment } = await production();
  const gone = await startSmtpServer();
  await gone.close();

  const server = await startCommand({ ...environment, SMTP_URL: gone.url.replace("//", "//lee@") }, "serve");

  expect((await call(server, "GET /health")).status).toBe(200);
  expect((await server.stop()).stderr).toMatch(/mail will wait.*ECONNREFUSED.*host and port in SMTP_URL/);
});

test("a token service that is down is reported, and a code goes once it is back", async () => {
  const { provider, environment } = await production();
  provider.isTokenServiceDown = true;
  expect(await runCommand(environment, ...INIT)).toMatchObject({
    status: 0,
    stderr: expect.stringMatching(/503.*SMTP_OAUTH_TOKEN_URL/),
  });
  const server = await startCommand(environment, "serve");
  await call(server, "POST /auth/code", { body: { email } });

  provider.isTokenServiceDown = false;

  const subjects = () => provider.smtp.mails.map(({ subject }) => subject).join();
  await expect.poll(subjects, patiently).toContain("sign-in code");
});
