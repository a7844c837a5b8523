import { DAY, MINUTE } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { aClass } from "../../testing/fixture.js";
import { aMail, useMail } from "../../testing/mail.js";
import { signIn } from "../../testing/server.js";

const mail = useMail();
const REFUSAL = "550 5.1.1 No such user";
let coordinator, newcomer;

const bounced = async () =>
  (await coordinator.ask("GET /staff/people")).people.filter(({ bounce }) => bounce);
const mailsToNewcomer = () => mail.smtp.mails.filter(({ to }) => to === newcomer.email);
const sendAgain = () => coordinator.call(`POST /staff/people/${newcomer.id}/invitation`);

// Tests read their codes from the outbox, so mail must stay there while they sign in.
async function whileMailWaits(work) {
  mail.smtp.gate = () => "452 4.2.2 Mailbox full";
  await work();
  await mail.flush();
}

beforeEach(async () => {
  await whileMailWaits(async () => ({ coordinator, student: newcomer } = await aClass(mail.server, 1)));
  await mail.waiting().delete();
  mail.smtp.gate = () => REFUSAL;
  await mail.queue([aMail(newcomer.email)]);
  await mail.flushAfter(MINUTE);
  mail.smtp.gate = () => {};
});

test("People shows whose mail bounced and why, and Send again mails their invitation", async () => {
  expect(await bounced()).toMatchObject([{ id: newcomer.id, bounce: { reason: REFUSAL } }]);

  expect((await sendAgain()).status).toBe(200);
  await mail.flush();

  expect(mailsToNewcomer()).toMatchObject([{ text: expect.stringContaining("has made you a login") }]);
  expect(await bounced()).toEqual([]);
});

test("an invitation that bounces again shows again", async () => {
  mail.smtp.gate = () => "550 5.2.1 Mailbox disabled";

  await sendAgain();
  await mail.flush();

  expect(await bounced()).toMatchObject([{ bounce: { reason: "550 5.2.1 Mailbox disabled" } }]);
});

test("a bounce ends when any later mail is taken", async () => {
  await mail.queue([aMail(newcomer.email)]);
  await mail.flush();

  expect(await bounced()).toEqual([]);
});

test("a bounce ends when the address is corrected", async () => {
  mail.smtp.gate = (address) => (address === newcomer.email ? REFUSAL : undefined);

  await coordinator.ask(`PATCH /staff/people/${newcomer.id}`, { email: `right.${newcomer.email}` });
  await mail.flush();

  expect(await bounced()).toEqual([]);
});

test("mail that was never taken shows as bounced", async () => {
  await whileMailWaits(async () => {
    await sendAgain();
    await mail.flushAfter(30 * DAY);
    coordinator = await signIn(mail.server, coordinator.email);
  });

  expect(await bounced()).toMatchObject([{ bounce: { reason: "The mail server did not take it in time." } }]);
});

test("someone who is switched off is not invited", async () => {
  await coordinator.ask(`PATCH /staff/people/${newcomer.id}`, { active: false });

  expect(await sendAgain()).toMatchObject({ status: 400, error: { code: "switched_off" } });
});
