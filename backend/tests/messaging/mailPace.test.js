import { MINUTE } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { aMail, manyMails, useMail } from "../../testing/mail.js";
import { holdLine, LINE_LEASE, MAIL_LINES } from "../../src/db/messaging/mailLines.queries.js";

const mail = useMail({ MAIL_PER_MINUTE: "" });
const { server, queue, recipients, flush, flushAfter } = mail;
const codes = (count) => Array.from({ length: count }, () => aMail("code@example.org", { urgent: true }));
const pacedCount = () => recipients().filter((to) => to !== "code@example.org").length;

async function passSeconds(count) {
  for (let second = 0; second < count; second++) await flushAfter(1000);
}

test("three processes together send a third of the allowance as other mail", async () => {
  mail.addProcess();
  mail.addProcess();
  await queue(manyMails(50));

  await passSeconds(58);

  expect(pacedCount()).toBe(10);
});

test("codes never wait for the pace, and other mail makes room for them", async () => {
  await queue(manyMails(50));
  await flush();
  await queue(codes(24));
  await flush();
  expect(mail.smtp.mails).toHaveLength(25);

  await passSeconds(58);

  expect(pacedCount()).toBe(2);
});

test("one mail goes before the rest of a large batch", async () => {
  await queue(manyMails(50));
  await flush();
  await queue([aMail("guest@example.org")]);

  await flushAfter(6000);

  expect(recipients()).toEqual(["person0@example.org", "guest@example.org"]);
});

test("after a 4xx, other mail stops for a minute and codes go on", async () => {
  const replies = ["451 4.7.0 Slow down"];
  mail.smtp.gate = () => replies.pop();
  await queue(manyMails(50));
  await flush();
  await queue(codes(1));

  await flushAfter(MINUTE);
  expect(recipients()).toEqual(["code@example.org"]);
  await passSeconds(6);
  expect(pacedCount()).toBe(1);
});

test("five processes with plenty to send use three connections between them", async () => {
  for (let more = 0; more < 4; more++) mail.addProcess();
  let open;
  const allBusy = new Promise((resolve) => (open = resolve));
  let waiting = 0;
  mail.smtp.gate = () => (++waiting === 3 ? open() : allBusy);

  await queue(manyMails(50));
  await expect.poll(() => waiting, { timeout: 20_000 }).toBe(1);
  await queue(codes(40));
  await flush();

  expect(mail.smtp.mails).toHaveLength(41);
  expect(mail.smtp.mostConnections).toBe(3);
});

test("the connections of a process that died pass to another", async () => {
  const { db, clock } = server.context;
  for (const line of MAIL_LINES) await holdLine(db, line, "dead", clock.now());
  await queue(codes(1));

  await flushAfter(LINE_LEASE - 1);
  expect(recipients()).toEqual([]);
  await flushAfter(1);
  expect(recipients()).toEqual(["code@example.org"]);
});
