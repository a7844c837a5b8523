import { DAY } from "@practicum-logbook/domain";
import { describe, expect, test } from "vitest";
import {
  aGuest,
  confirmLink,
  mailItems,
  openLink,
  settleGuest,
  signByMail,
  tokensOf,
} from "../../testing/byMail.js";
import { mailsTo } from "../../testing/client.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { call } from "../../testing/server.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  entryOf,
  outcomes,
  pull,
  push,
  store,
  submitEntries,
  upload,
  withdrawalOf,
} from "../../testing/work.js";

// None of these verifies anything, or shows anything.

const logged = [];
const log = (...parts) => logged.push(parts.join(" "));
const server = useServer({ logger: { info: log, error: log } });

const post = (path, body) => call(server, `POST /confirmations${path}`, { body });
const statusOf = async (student, entry) => (await copyOf(student, entry)).status;

async function aMailedEntry(fields) {
  const people = await aClass(server);
  const { student, otherPreceptor } = people;
  const [entry] = await store(student, entryOf(student, { photoIds: await upload(student, aPhoto()) }));
  return { ...people, entry, ...(await signByMail(student, otherPreceptor, [entry], fields)) };
}

async function expectDead(token, { items, entry }) {
  const replies = [
    await openLink(server, token),
    await post("/file", { token, id: entry.photoIds[0] }),
    await confirmLink(server, token, items),
    await post("/deny", { token, name: "Gwen Guest" }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
}

test("a student's own address, a classmate's, or a preceptor's who is switched off", async () => {
  const { student, classmate, preceptor, coordinator } = await aClass(server);
  const entries = await submitEntries(student, 1);
  await coordinator.ask(`PATCH /staff/people/${preceptor.id}`, { active: false });

  for (const email of [student.email.toUpperCase(), classmate.email, preceptor.email]) {
    const { results, token } = await signByMail(student, { name: "Dr Real", email }, entries);
    expect([outcomes(results), token]).toEqual([["signer_not_allowed"], undefined]);
  }
});

test("a student's second mailbox, or a mistyped address, which gets no mail unless it is approved", async () => {
  const { student, coordinator } = await aClass(server, 1);
  const [entry] = await submitEntries(student, 1);
  const other = aGuest();
  await signByMail(student, other, [entry]);
  expect((await call(server, "POST /auth/code", { body: other })).status).not.toBe(200);

  await settleGuest(coordinator, other, false);

  expect(await mailsTo(server, other.email)).toEqual([]);
  expect(await copyOf(student, entry)).toMatchObject({ status: "submitted", awaiting: null });
  expect(await pull(student)).toMatchObject({
    messages: [{ title: expect.stringContaining("A signer was not approved") }],
    reference: { mailSigners: [] },
  });
  expect(outcomes((await signByMail(student, other, [entry])).results)).toEqual(["signer_not_allowed"]);
  expect(await coordinator.ask("GET /staff/guests")).toEqual({ guests: [], declined: [other] });
});

test("an address that is not whole, which is refused in words that say so", async () => {
  const { student } = await aClass(server, 1);
  const items = await mailItems(
    student,
    { name: "Gwen", email: "gwen@ward" },
    await submitEntries(student, 1),
  );
  expect((await push(student, ...items))[0].error.message).toContain("Enter a whole e-mail address");
});

test("a scanner that opens the link and presses its buttons", async () => {
  const { student, token, items, entry } = await aMailedEntry();
  const { head } = await pull(student);
  const approvals = [{ id: items[0].record.id, decision: "approve" }];

  expect((await openLink(server, token)).status).toBe(200);
  expect((await post("/file", { token, id: entry.photoIds[0] })).status).toBe(200);
  for (const name of [undefined, "", " \n"]) {
    expect((await post("", { token, name, items: approvals })).status).toBe(400);
    expect((await post("/deny", { token, name })).status).toBe(400);
  }

  expect((await pull(student)).head).toBe(head);
  expect(outcomes((await confirmLink(server, token, items)).data.results)).toEqual(["accepted"]);
});

test("a guessed link, an expired one, or one whose signer has been switched off", async () => {
  const [expired, switchedOff] = [await aMailedEntry(), await aMailedEntry()];
  await expectDead("A".repeat(43), expired);
  const { coordinator, otherPreceptor } = switchedOff;
  await coordinator.ask(`PATCH /staff/people/${otherPreceptor.id}`, { active: false });
  await expectDead(switchedOff.token, switchedOff);

  server.clock.advance(14 * DAY);

  await expectDead(expired.token, expired);
  expect(await statusOf(expired.student, expired.entry)).toBe("submitted");
});

test("a link that is used again, even at the same moment", async () => {
  const mailed = await aMailedEntry();
  const { student, entry, token, items } = mailed;

  const replies = await Promise.all([1, 2].map(() => confirmLink(server, token, items)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
  await expectDead(token, mailed);
  expect((await copyOf(student, entry)).signOffs).toHaveLength(1);
});

test.each(["", "/deny"])(
  "a link's answer to %j, repeated under its key, gets its first reply",
  async (path) => {
    const { token, items } = await aMailedEntry();
    const body = { token, name: "Gwen Guest", items: [{ id: items[0].record.id, decision: "approve" }] };
    const answer = (changed) =>
      call(server, `POST /confirmations${path}`, {
        body: { ...body, ...changed },
        headers: { "Idempotency-Key": "one" },
      });

    const first = await answer();

    expect(await answer()).toMatchObject({ status: 200, data: first.data });
    expect((await answer({ token: "another" })).status).toBe(404);
  },
);

test("a link for other items, though they wait for the same signer", async () => {
  const { student, classmate, otherPreceptor, token } = await aMailedEntry();
  for (const owner of [student, classmate]) {
    const [other] = await store(owner, entryOf(owner, { photoIds: await upload(owner, aPhoto()) }));
    const { items } = await signByMail(owner, otherPreceptor, [other]);

    expect(outcomes((await confirmLink(server, token, items)).data.results)).toEqual(["not_found"]);
    expect(String((await openLink(server, token)).bytes)).not.toContain(other.id);
    expect((await post("/file", { token, id: other.photoIds[0] })).status).toBe(404);
    expect(await statusOf(owner, other)).toBe("submitted");
  }
});

test("content that is swapped after the mail, even if it is signed again in the same sitting", async () => {
  const { student, otherPreceptor, coordinator } = await aClass(server, 1);
  const [entry, corrected, kept] = await submitEntries(student, 3);
  const { items, token } = await signByMail(student, otherPreceptor, [entry, corrected, kept]);
  const swapped = { ...entry, narrative: "Something else." };
  const { sittingId } = items[0].record;
  const [again] = await mailItems(student, otherPreceptor, [swapped], { sittingId });

  await push(student, withdrawalOf(entry, 2), changeOf(swapped, 3), again);
  await coordinator.ask(`PATCH /staff/entries/${corrected.id}`, {
    revision: 2,
    narrative: "Something else.",
  });

  const { data, bytes } = await openLink(server, token);
  expect([data.items.length, data.changed.length]).toEqual([1, 2]);
  expect(String(bytes)).not.toContain("Something else.");
  const { results } = (await confirmLink(server, token, [...items, again])).data;
  expect(outcomes(results)).toEqual(["changed", "changed", "accepted", "not_found"]);
  expect([await statusOf(student, entry), await statusOf(student, corrected)]).toEqual([
    "submitted",
    "submitted",
  ]);
});

test("a request for content that the server does not hold", async () => {
  const { student, preceptor } = await aClass(server, 1);
  const [entry] = await submitEntries(student, 1);
  const { results } = await signByMail(student, preceptor, [{ ...entry, narrative: "Something else." }]);
  expect([outcomes(results), await tokensOf(server, preceptor)]).toEqual([["conflict"], []]);
});

test("an answer that is changed after it was sent", async () => {
  const { student, entry, token, items } = await aMailedEntry({ answers: { skill: 1 } });
  const changed = { ...items[0], id: "b".repeat(21), record: { ...items[0].record, answers: { skill: 5 } } };

  expect(outcomes(await push(student, changed))).toEqual(["conflict"]);

  expect((await openLink(server, token)).data.items[0].answers).toEqual({ skill: 1 });
  expect(await statusOf(student, entry)).toBe("submitted");
});

test("a reader of the log or the database, since neither holds a token", async () => {
  const { token, items } = await aMailedEntry();
  await openLink(server, token);
  await confirmLink(server, token, items);

  const { db } = server.context;
  const kept = JSON.stringify([
    logged,
    await db("mailLinks"),
    await db("mailOutbox"),
    await db("mailRequests"),
  ]);
  expect(kept).toContain("POST /confirmations/read 200");
  expect(kept).not.toContain(token);
});

describe("calls about links from one network", () => {
  const limited = useServer({ environment: { SIGN_IN_CALLS_PER_ADDRESS: 3 } });

  test("are limited, without holding back its sign-ins", async () => {
    const statuses = [];
    for (const token of "abcd") statuses.push((await openLink(limited, token)).status);

    expect(statuses).toEqual([404, 404, 404, 429]);
    expect((await call(limited, "POST /auth/code", { body: aGuest() })).status).not.toBe(429);
  });
});
