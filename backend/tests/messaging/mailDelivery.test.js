import { DAY, MINUTE } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { aMail, manyMails, useMail } from "../../testing/mail.js";
import { call, createProgram } from "../../testing/server.js";
import { writeTransaction } from "../../src/db/database.js";
import { queueMail } from "../../src/services/messaging/outbox.service.js";
import { mailersFor } from "../../src/services/messaging/delivery/mail/mailer.js";

const mail = useMail();
const { server, logged, queue, waiting, recipients, flush, flushAfter } = mail;
const patiently = { timeout: 20_000 };

test("mail goes out for work that commits, and not for work that is rolled back", async () => {
  const undone = writeTransaction(server.context.db, async (trx) => {
    await queueMail(server.context, trx, [aMail("undone@example.org")]);
    throw new Error("Changed my mind");
  });
  await expect(undone).rejects.toThrow("Changed my mind");
  await queue([aMail("done@example.org", { text: "Bienvenue, Zoë." })]);
  await flush();

  expect(mail.smtp.mails).toMatchObject([{ to: "done@example.org", from: "logbook@example.org" }]);
  expect(mail.smtp.mails[0].text.trim()).toBe("Bienvenue, Zoë.");
  expect(await waiting()).toEqual([]);
});

test("a sign-in code overtakes bulk mail that is stuck", async () => {
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  mail.smtp.gate = (address) => (address.startsWith("person") ? stuck : undefined);
  const [{ email }] = (await createProgram(server)).students;
  await queue(manyMails(30));

  await call(server, "POST /auth/code", { body: { email } });

  await expect.poll(recipients, patiently).toEqual([email]);
  release();
});

test("a sign-in code is tried again within seconds, and meanwhile is unreadable in the database and the log", async () => {
  mail.smtp.gate = () => 451;
  const [{ email }] = (await createProgram(server)).students;
  expect((await call(server, "POST /auth/code", { body: { email } })).status).toBe(200);
  for (let tries = 0; tries < 6; tries++) await flushAfter(8000);
  const [{ sealed, recipient, attempts }] = await waiting();

  mail.smtp.gate = () => {};
  await flushAfter(8000);

  const [code] = /\b\d{6}\b/.exec(mail.smtp.mails[0].text);
  expect([recipient, attempts]).toEqual([email, 7]);
  expect([sealed, Buffer.from(sealed, "base64").toString("latin1"), ...logged].join()).not.toContain(code);
});

test("a mail server that is busy is tried again later, and later still", async () => {
  let tries = 0;
  mail.smtp.gate = () => (++tries < 3 ? 451 : undefined);
  await queue([aMail("patient@example.org")]);

  await flushAfter(MINUTE);
  expect(tries).toBe(2);
  await flushAfter(MINUTE);
  expect(tries).toBe(2);
  await flushAfter(MINUTE);
  expect(mail.smtp.mails).toHaveLength(1);
});

test.each([
  "550",
  "550 <sender@example.org>: no such user",
  "550 5.1.1 Recipient address rejected: User unknown",
  "550 5.1.10 Recipient not found",
  "550 5.2.1 This mailbox is disabled",
])("an address that gets %j is given up, and holds up nobody else", async (reply) => {
  mail.smtp.gate = (address) => (address === "gone@example.org" ? reply : undefined);
  await queue([aMail("gone@example.org"), ...manyMails(2)]);
  await flush();

  expect(mail.smtp.mails).toHaveLength(2);
  expect(await waiting()).toEqual([]);
  expect(logged).toEqual([expect.stringContaining("won't be tried again")]);
});

test.each([
  "550 5.7.1 Relaying denied",
  "554 5.7.1 <outside@example.org>: Relay access denied",
  "550 relay not permitted",
  "553 sorry, that domain isn't in my list of allowed rcpthosts (#5.7.1)",
  "550 5.1.0 Sender address rejected: User unknown",
  "553 5.1.8 Domain of sender address does not exist",
  "530 Authentication required",
  "452 4.2.2 Mailbox full",
])("mail that gets %j for a week is kept, and holds up nobody else", async (reply) => {
  mail.smtp.gate = (address) => (address === "outside@example.org" ? reply : undefined);
  await queue([aMail("outside@example.org"), aMail("inside@example.org")]);
  await flush();
  expect(recipients()).toEqual(["inside@example.org"]);

  await flushAfter(7 * DAY);
  mail.smtp.gate = () => {};
  await flushAfter(30 * MINUTE);

  expect(recipients()).toEqual(["inside@example.org", "outside@example.org"]);
});

test("a refusal to relay is logged with the settings to check", async () => {
  mail.smtp.gate = () => "550 5.7.1 Relaying denied";
  await queue([aMail("outside@example.org")]);
  await flush();

  expect(logged).toEqual([
    expect.stringMatching(/will be tried again.*Relaying denied.*SMTP_URL.*MAIL_FROM/),
  ]);
});

test("mail that has gone stale is dropped, and the log says so", async () => {
  mail.smtp.gate = () => 451;
  await queue([aMail("late@example.org")]);
  await flush();
  mail.smtp.gate = () => {};

  await flushAfter(30 * DAY);

  expect(mail.smtp.mails).toEqual([]);
  expect(await waiting()).toEqual([]);
  expect(logged.at(-1)).toBe("Gave up on 1 mail.");
});

test("a name in a subject can't add a header", async () => {
  await queue([aMail("one@example.org", { subject: "Hello\r\nBcc: two@example.org" })]);
  await flush();

  expect(mail.smtp.mails).toMatchObject([
    { recipients: ["one@example.org"], subject: "Hello Bcc: two@example.org" },
  ]);
});

test.each([
  ["smtp://mail.example.org:587", true],
  ["smtp://mail.example.org:25?requireTLS=false", false],
  ["smtp://localhost:25", false],
])("%s needs encryption: %s", (smtpUrl, requireTLS) => {
  expect(mailersFor({ smtpUrl, mailFrom: "logbook@example.org" })().transport.options).toMatchObject({
    requireTLS,
  });
});
