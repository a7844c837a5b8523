import { DAY, HOUR, MINUTE } from "@practicum-logbook/domain";
import { expect, onTestFinished, test } from "vitest";
import { startMailDelivery } from "../../src/services/messaging/delivery/index.js";
import { tendMailRequests } from "../../src/services/signOff/byMail/upkeep.service.js";
import { aGuest, confirmLink, openLink, settleGuest, signByMail, tokensOf } from "../../testing/byMail.js";
import { mailsTo } from "../../testing/client.js";
import { importSheets } from "../../testing/curriculum.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { call, signIn } from "../../testing/server.js";
import { startSmtpServer } from "../../testing/smtp.js";
import {
  copyOf,
  decideOnline,
  entryOf,
  outcomes,
  pull,
  push,
  signed,
  store,
  submitEntries,
  withdrawalOf,
} from "../../testing/work.js";

const server = useServer();

async function tendAfter(milliseconds) {
  server.clock.advance(milliseconds);
  await tendMailRequests(server.context);
}

const titlesFor = async (student) => (await pull(student)).messages.map(({ title }) => title);
const waitingFor = async (staff) => (await staff.ask("GET /staff/review")).entries;

test("a guest's signature counts once a coordinator has approved them and they have confirmed", async () => {
  const { student, coordinator } = await aClass(server, 1);
  const guest = aGuest();
  const entries = await store(student, entryOf(student, { narrative: "Chest pain." }), entryOf(student));
  const { items, results } = await signByMail(student, guest, entries, { answers: { safe: true } });
  expect(results[0].record).toMatchObject({
    status: "submitted",
    awaiting: { ...guest, state: "unapproved" },
  });
  const { siteName } = student.placements[0];
  expect((await coordinator.ask("GET /staff/guests")).guests).toEqual([
    { ...guest, students: [{ id: student.id, name: student.name }], siteNames: [siteName], waiting: 2 },
  ]);

  await settleGuest(coordinator, guest);
  expect((await copyOf(student, entries[0])).awaiting.state).toBe("mailed");
  const [mail, ...others] = await mailsTo(server, guest.email);
  expect(others).toEqual([]);
  expect(mail.text).toContain(`2 items from ${siteName}`);
  expect(mail.text).not.toContain("Chest pain");
  const [token] = await tokensOf(server, guest);
  expect((await openLink(server, token)).data.items).toContainEqual(
    expect.objectContaining({ id: items[0].record.id, decision: "approve", answers: { safe: true } }),
  );

  await confirmLink(server, token, [items[0]], { answers: { safe: true } });
  await confirmLink(server, token, [items[1]], { decision: "reject", comment: "Not as I recall." });
  const online = { channel: "online", preceptorName: guest.name };
  expect(await copyOf(student, entries[0])).toMatchObject({
    status: "verified",
    awaiting: null,
    signOffs: [{ ...online, signatureId: items[0].record.signatureId, answers: { safe: true } }],
  });
  expect(await copyOf(student, entries[1])).toMatchObject({
    status: "rejected",
    signOffs: [{ ...online, signatureId: null }],
  });
  expect((await pull(student)).reference.mailSigners).toEqual([guest]);
  expect((await coordinator.ask("GET /staff/audit/check")).broken).toEqual([]);
});

test("a guest who has confirmed signs by PIN there whatever imports say, and sees nothing more", async () => {
  const { student, coordinator, preceptor } = await aClass(server, 1);
  const guest = aGuest();
  const [sent, next, unseen] = await submitEntries(student, 3);
  const { items } = await signByMail(student, guest, [sent]);
  await settleGuest(coordinator, guest);
  const login = await signIn(server, guest.email);
  await login.ask("PUT /staff/pin", { pin: "730518" });
  const signer = { id: login.user.id, pin: "730518" };
  expect((await waitingFor(login)).map(({ id }) => id)).toEqual([sent.id]);
  expect(outcomes(await push(student, await signed(student, signer, next)))).toEqual(["unknown_preceptor"]);

  const { cursor } = await pull(student);
  await confirmLink(server, (await tokensOf(server, guest))[0], items);
  expect((await pull(student, cursor)).reference.preceptors).toContainEqual(
    expect.objectContaining({ ...guest, hasPin: true }),
  );
  const { siteName, siteType, startDate, endDate } = student.placements[0];
  await importSheets(coordinator, {
    placements: [
      "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails",
      [student.email, `"${siteName}"`, siteType, startDate, endDate, preceptor.email].join(),
    ],
  });

  expect(outcomes(await push(student, await signed(student, signer, next)))).toEqual(["accepted"]);
  expect(await waitingFor(login)).toEqual([]);
  expect(outcomes(await decideOnline(login, [unseen]))).toEqual(["not_found"]);
});

test("a guest who decides in Review signs by PIN there too", async () => {
  const { student, coordinator } = await aClass(server, 1);
  const guest = aGuest();
  const [sent, next] = await submitEntries(student, 2);
  await signByMail(student, guest, [sent]);
  await settleGuest(coordinator, guest);
  const login = await signIn(server, guest.email);
  await login.ask("PUT /staff/pin", { pin: "730518" });

  await decideOnline(login, await waitingFor(login));

  const signer = { id: login.user.id, pin: "730518" };
  expect(outcomes(await push(student, await signed(student, signer, next)))).toEqual(["accepted"]);
});

test("a sitting gets one mail, though it comes in two pushes and is sent again", async () => {
  const { student, preceptor } = await aClass(server, 1);
  const [first, second] = await submitEntries(student, 2);
  const { items } = await signByMail(student, preceptor, [first], { decision: null });
  const { sittingId } = items[0].record;
  await signByMail(student, preceptor, [second], { decision: null, sittingId });

  const again = await push(student, items[0], { ...items[0], id: "a".repeat(21) });

  expect(again.map(({ revision, record }) => [revision, record.awaiting.state])).toEqual([
    [2, "mailed"],
    [2, "mailed"],
  ]);
  const tokens = await tokensOf(server, preceptor);
  expect(tokens).toHaveLength(1);
  expect((await openLink(server, tokens[0])).data.items).toHaveLength(2);
});

test("a new request, a PIN, a decision online or taking back ends a request, and faculty see what it said", async () => {
  const { student, preceptor, otherPreceptor, coordinator } = await aClass(server, 1);
  const entries = await submitEntries(student, 4);
  const said = { decision: "reject", comment: "Unsafe." };
  const { token } = await signByMail(student, otherPreceptor, entries, said);

  await signByMail(student, aGuest(), [entries[0]], { decision: null });
  await push(student, await signed(student, preceptor, entries[1]), withdrawalOf(entries[2], 2));
  await decideOnline(coordinator, [{ ...entries[3], revision: 2 }]);

  expect((await openLink(server, token)).status).toBe(404);
  for (const entry of entries.slice(1)) expect((await copyOf(student, entry)).awaiting).toBeNull();
  const { signOffs } = await coordinator.ask(`GET /staff/students/${student.id}/rejections`);
  expect(signOffs.map(({ failure }) => failure).sort()).toEqual([
    "decided",
    "decided",
    "replaced",
    "withdrawn",
  ]);
  expect(signOffs[0]).toMatchObject({ ...said, signed: { narrative: entries[0].narrative } });
  expect((await coordinator.call(`GET /files/${signOffs[0].signatureId}`)).status).toBe(200);
  expect((await waitingFor(preceptor))[0].unconfirmed).toMatchObject([said]);
});

test("a rejection stays in sight when it is replaced by an approval from the same address", async () => {
  const { student, preceptor } = await aClass(server, 1);
  const entries = await submitEntries(student, 1);
  await signByMail(student, preceptor, entries, { decision: "reject", comment: "Unsafe." });

  const { token } = await signByMail(student, preceptor, entries);

  const [{ record }] = (await openLink(server, token)).data.items;
  expect(record.unconfirmed).toMatchObject([{ comment: "Unsafe.", failure: "replaced" }]);
});

test("reminders go after 3 and 7 days, and after 14 the student is told", async () => {
  const { student, preceptor } = await aClass(server, 1);
  const [entry] = await submitEntries(student, 1);
  await signByMail(student, preceptor, [entry]);

  const counts = [];
  for (const days of [2.9, 0.2, 3.8, 0.2, 6.8]) {
    await tendAfter(days * DAY);
    counts.push((await tokensOf(server, preceptor)).length);
  }
  expect(counts).toEqual([1, 2, 2, 3, 3]);
  for (const token of await tokensOf(server, preceptor))
    expect((await openLink(server, token)).status).toBe(200);

  await tendAfter(0.2 * DAY);
  expect(await copyOf(student, entry)).toMatchObject({ status: "submitted", awaiting: null });
  expect((await pull(student)).messages).toMatchObject([
    { title: `A sign-off was not confirmed in time: ${student.skills[0].title}`, authorName: null },
  ]);
});

test("coordinators are mailed of new addresses at most once an hour", async () => {
  const { student, coordinator } = await aClass(server, 1);
  const counts = [];
  const countAfter = async (wait) => {
    await tendAfter(wait);
    const mails = await mailsTo(server, coordinator.email);
    counts.push(mails.filter(({ text }) => text.includes("/site/guests")).length);
  };
  for (const entry of await submitEntries(student, 2)) {
    await signByMail(student, aGuest(), [entry]);
    await countAfter(MINUTE);
  }
  await countAfter(HOUR);
  await countAfter(2 * HOUR);
  expect(counts).toEqual([1, 1, 2, 2]);
});

test("an address that waits again, after its first request was taken back, is announced again", async () => {
  const { student, coordinator } = await aClass(server, 1);
  const guest = aGuest();
  const [first, second, third] = await submitEntries(student, 3);
  await signByMail(student, guest, [first]);
  await tendAfter(MINUTE);
  await push(student, withdrawalOf(first, 2));

  for (const entry of [second, third]) {
    await tendAfter(MINUTE);
    await signByMail(student, guest, [entry]);
    await tendAfter(HOUR);
  }

  const mails = await mailsTo(server, coordinator.email);
  expect(mails.filter(({ text }) => text.includes("/site/guests"))).toHaveLength(2);
});

test("a waiting address that is imported as staff gets its link", async () => {
  const { student, coordinator } = await aClass(server, 1);
  const guest = aGuest();
  await signByMail(student, guest, await submitEntries(student, 1));

  await importSheets(coordinator, { staff: ["name,email,role", `Gwen Guest,${guest.email},preceptor`] });
  await tendAfter(0);

  expect(await tokensOf(server, guest)).toHaveLength(1);
  expect((await coordinator.ask("GET /staff/guests")).guests).toEqual([]);
});

test('"This was not me" ends the request, and tells the student and the coordinator', async () => {
  const { student, preceptor, coordinator } = await aClass(server, 1);
  const { token } = await signByMail(student, preceptor, await submitEntries(student, 1));

  await call(server, "POST /confirmations/deny", { body: { token, name: "Pat Real" } });

  expect((await openLink(server, token)).status).toBe(404);
  expect(await titlesFor(student)).toEqual([`A sign-off was denied: ${student.skills[0].title}`]);
  expect((await mailsTo(server, coordinator.email))[0].text).toContain("Pat Real");
  expect(await waitingFor(coordinator)).toMatchObject([{ awaiting: null, unconfirmed: [] }]);
});

test("a mail that the server refuses is shown as undeliverable, and what was signed is kept", async () => {
  const { student, otherPreceptor, coordinator } = await aClass(server, 1);
  const [entry] = await submitEntries(student, 1);
  await server.context.db("mailOutbox").delete();
  await signByMail(student, otherPreceptor, [entry], { comment: "Well done." });
  const smtp = await startSmtpServer();
  smtp.gate = () => 550;
  const settings = { ...server.context.settings, smtpUrl: smtp.url, mailFrom: "logbook@example.org" };
  const delivery = startMailDelivery({ ...server.context, settings, logger: { info() {}, error() {} } });
  onTestFinished(() => delivery.stop().then(smtp.close));

  await delivery.flush();

  expect((await copyOf(student, entry)).awaiting.state).toBe("undeliverable");
  expect(await titlesFor(student)).toEqual([`A link could not be delivered: ${student.skills[0].title}`]);
  expect((await waitingFor(coordinator))[0].unconfirmed).toMatchObject([{ comment: "Well done." }]);
});

test("a journal is for faculty, and for a preceptor only if the student hands it over or asks them", async () => {
  const { student, preceptor, coordinator } = await aClass(server, 1);
  const aJournal = () => entryOf(student, { type: "journal", skillId: null, role: null });
  const [kept, asked, handed] = await store(student, aJournal(), aJournal(), aJournal());
  expect(await waitingFor(preceptor)).toEqual([]);

  await signByMail(student, preceptor, [asked], { decision: null });
  await push(student, await signed(student, preceptor, handed, { pin: "999111" }));

  expect((await waitingFor(preceptor)).map(({ id }) => id).sort()).toEqual([asked.id, handed.id].sort());
  expect(outcomes(await decideOnline(preceptor, [kept]))).toEqual(["not_found"]);
  expect(await waitingFor(coordinator)).toHaveLength(3);
});
