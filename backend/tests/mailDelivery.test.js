import { DAY, MINUTE } from "@practicum-logbook/domain";
import { afterEach, beforeEach, expect, test } from "vitest";
import { useServer } from "../testing/fixture.js";
import { call, createProgram } from "../testing/server.js";
import { startSmtpServer } from "../testing/smtp.js";
import { writeTransaction } from "../src/db/database.js";
import { queueMail } from "../src/services/messaging/outbox.service.js";
import { startMailDelivery } from "../src/services/messaging/delivery/index.js";
import { createMailer } from "../src/services/messaging/delivery/mailDelivery.js";

const logged = [];
const server = useServer({ logger: { info() {}, error: (line) => logged.push(line) } });
const patiently = { timeout: 20_000 };
let smtp, delivery;

const aMail = (to, fields) => ({ to, subject: "Hello", text: "Some news.", ...fields });
const manyMails = (count) => Array.from({ length: count }, (_, at) => aMail(`person${at}@example.org`));
const queue = (mails) => writeTransaction(server.context.db, (trx) => queueMail(server.context, trx, mails));
const waiting = () => server.context.db("mailOutbox");

async function flushAfter(milliseconds) {
  await delivery.flush();
  server.clock.advance(milliseconds);
  await delivery.flush();
}

beforeEach(async () => {
  logged.length = 0;
  smtp = await startSmtpServer();
  const settings = { smtpUrl: smtp.url, mailFrom: "logbook@example.org" };
  delivery = startMailDelivery({ ...server.context, settings });
});

afterEach(async () => {
  await delivery.stop();
  await smtp.close();
  await waiting().delete();
});

test("mail goes out for work that commits, and not for work that is rolled back", async () => {
  const undone = writeTransaction(server.context.db, async (trx) => {
    await queueMail(server.context, trx, [aMail("undone@example.org")]);
    throw new Error("Changed my mind");
  });
  await expect(undone).rejects.toThrow("Changed my mind");
  await queue([aMail("done@example.org", { text: "Bienvenue, Zoë." })]);
  await delivery.flush();

  expect(smtp.mails).toMatchObject([{ to: "done@example.org", from: "logbook@example.org" }]);
  expect(smtp.mails[0].text.trim()).toBe("Bienvenue, Zoë.");
  expect(await waiting()).toEqual([]);
});

test("a sign-in code overtakes bulk mail that is stuck", async () => {
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  smtp.gate = (address) => (address.startsWith("person") ? stuck : undefined);
  const [{ email }] = (await createProgram(server)).students;
  await queue(manyMails(30));

  await call(server, "POST /auth/code", { body: { email } });

  await expect.poll(() => smtp.mails.map(({ to }) => to), patiently).toEqual([email]);
  release();
});

test("a sign-in code that waits is unreadable in the database and the log", async () => {
  smtp.gate = () => 451;
  const [{ email }] = (await createProgram(server)).students;
  expect((await call(server, "POST /auth/code", { body: { email } })).status).toBe(200);
  await delivery.flush();
  const [{ sealed, recipient }] = await waiting();

  smtp.gate = () => {};
  await flushAfter(MINUTE);

  const [code] = /\b\d{6}\b/.exec(smtp.mails[0].text);
  expect(recipient).toBe(email);
  expect([sealed, Buffer.from(sealed, "base64").toString("latin1"), ...logged].join()).not.toContain(code);
});

test("a mail server that is busy is tried again later, and later still", async () => {
  let tries = 0;
  smtp.gate = () => (++tries < 3 ? 451 : undefined);
  await queue([aMail("patient@example.org")]);

  await flushAfter(MINUTE);
  expect(tries).toBe(2);
  await flushAfter(MINUTE);
  expect(tries).toBe(2);
  await flushAfter(MINUTE);
  expect(smtp.mails).toHaveLength(1);
});

test("an address that doesn't exist is given up, and holds up nobody else", async () => {
  smtp.gate = (address) => (address === "gone@example.org" ? 550 : undefined);
  await queue([aMail("gone@example.org"), ...manyMails(5)]);
  await delivery.flush();

  expect(smtp.mails).toHaveLength(5);
  expect(await waiting()).toEqual([]);
  expect(logged).toEqual([expect.stringContaining("won't be tried again")]);
});

test("mail that has gone stale is dropped, and the log says so", async () => {
  smtp.gate = () => 451;
  await queue([aMail("late@example.org")]);
  await delivery.flush();
  smtp.gate = () => {};

  await flushAfter(3 * DAY);

  expect(smtp.mails).toEqual([]);
  expect(await waiting()).toEqual([]);
  expect(logged.at(-1)).toContain("Gave up on 1 item");
});

test("a name in a subject can't add a header", async () => {
  await queue([aMail("one@example.org", { subject: "Hello\r\nBcc: two@example.org" })]);
  await delivery.flush();

  expect(smtp.mails).toMatchObject([
    { recipients: ["one@example.org"], subject: "Hello Bcc: two@example.org" },
  ]);
});

test.each([
  ["smtp://mail.example.org:587", true],
  ["smtp://mail.example.org:25?requireTLS=false", false],
  ["smtp://localhost:25", false],
])("%s needs encryption: %s", (smtpUrl, requireTLS) => {
  expect(createMailer({ smtpUrl, mailFrom: "logbook@example.org" }).options).toMatchObject({ requireTLS });
});
