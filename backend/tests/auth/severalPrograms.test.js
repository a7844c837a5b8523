import { DAY, MINUTE } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { queueDailyMail } from "../../src/services/messaging/dailyMail.service.js";
import { anAuthenticator } from "../../testing/authenticator.js";
import { aGuest, confirmLink, openLink, settleGuest, signByMail, tokensOf } from "../../testing/byMail.js";
import { ask, call, mailedCode, mailsTo, signIn } from "../../testing/client.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { decideOnline, outcomes, submitEntries } from "../../testing/work.js";

const ORIGIN = "https://logbook.example.org";
const server = useServer({ environment: { PUBLIC_URL: ORIGIN } });

const programOf = ({ student }) => student.profile.programId;
const switchTo = (user, people) => user.call("POST /auth/switch", { programId: programOf(people) });
const holding = (user, { data }) => ({ ...user, ...data });
const verify = (body) => call(server, "POST /auth/verify", { body: { deviceId: "laptop", ...body } });

async function addTo({ coordinator }, { email }, role = "instructor") {
  await coordinator.ask("POST /staff/imports/staff", `name,email,role\nShared Person,${email},${role}`);
  return (await coordinator.ask("GET /staff/people")).people.find((person) => person.email === email);
}

let first, second;
beforeEach(async () => {
  [first, second] = [await aClass(server, 1), await aClass(server, 1)];
});

test("one code opens each program, with its own role, PIN and students", async () => {
  await addTo(second, first.preceptor);
  const [entry] = await submitEntries(first.student, 1);
  const here = await signIn(server, first.preceptor.email);
  const there = holding(here, await switchTo(here, second));

  expect(here.programs.map(({ id }) => id).sort()).toEqual([first, second].map(programOf).sort());
  expect(await here.ask("GET /staff/me")).toMatchObject({ role: "preceptor", hasPin: true });
  expect(await there.ask("GET /staff/me")).toMatchObject({ role: "instructor", hasPin: false });
  expect((await here.ask("GET /staff/review")).entries).toMatchObject([{ id: entry.id }]);
  expect((await there.ask("GET /staff/review")).entries).toEqual([]);
  server.clock.advance(1000);
  expect((await signIn(server, first.preceptor.email)).user.id).toBe(there.user.id);
});

test("each program sends its own daily mail, about its own students", async () => {
  await addTo(second, first.preceptor);
  const here = await signIn(server, first.preceptor.email);
  await queueDailyMail(server.context);
  await submitEntries(first.student, 3);
  await decideOnline(holding(here, await switchTo(here, second)), await submitEntries(second.student, 1));

  server.clock.advance(DAY + MINUTE);
  await queueDailyMail(server.context);

  const subjects = (await mailsTo(server, first.preceptor.email)).map(({ subject }) => subject);
  expect(subjects.filter((subject) => subject.startsWith("Your sign-offs")).sort()).toEqual([
    "Your sign-offs: 1 signed",
    "Your sign-offs: 3 waiting",
  ]);
});

test("a guest who is approved in one program is still a stranger in another", async () => {
  const guest = aGuest();
  const { items } = await signByMail(second.student, guest, await submitEntries(second.student, 1));
  await signByMail(first.student, guest, await submitEntries(first.student, 1));
  await settleGuest(first.coordinator, guest);

  const [token, ...others] = await tokensOf(server, guest);
  expect(others).toEqual([]);
  expect((await openLink(server, token)).data.items).toMatchObject([
    { record: { studentId: first.student.id } },
  ]);
  expect(outcomes((await confirmLink(server, token, items)).data.results)).toEqual(["not_found"]);
  expect((await (await signIn(server, guest.email)).ask("GET /staff/review")).entries).toHaveLength(1);
  expect((await second.coordinator.ask("GET /staff/guests")).guests).toMatchObject([
    { ...guest, waiting: 1 },
  ]);
});

test("switching a login off closes that program alone, and an earlier session can't reopen it", async () => {
  const { id } = await addTo(second, first.preceptor);
  await second.coordinator.ask(`PATCH /staff/people/${id}`, { active: false });

  expect((await signIn(server, first.preceptor.email)).programs).toMatchObject([{ id: programOf(first) }]);
  await second.coordinator.ask(`PATCH /staff/people/${id}`, { active: true });
  expect((await switchTo(first.preceptor, second)).status).toBe(404);
  expect((await first.preceptor.call("GET /staff/me")).status).toBe(200);
});

test("correcting one's helper's address to another program's coordinator opens nothing", async () => {
  const { preceptor: helper, coordinator } = first;
  const code = await mailedCode(server, helper.email);
  const { email } = second.coordinator;

  await coordinator.ask(`PATCH /staff/people/${helper.id}`, { email });

  expect((await switchTo(helper, second)).status).toBe(401);
  expect((await verify({ email, code })).status).toBe(401);
  expect((await switchTo(coordinator, second)).status).toBe(404);
});

test("moving a shared address's login away leaves the other program's where it was", async () => {
  const { id } = await addTo(first, second.coordinator);
  const email = `moved-${first.coordinator.email}`;
  await first.coordinator.ask(`PATCH /staff/people/${id}`, { email });

  expect((await switchTo(await signIn(server, email), second)).status).toBe(404);
  expect((await second.coordinator.ask("GET /staff/me")).email).toBe(second.coordinator.email);
});

test("another login at an address brings no more guesses at its code", async () => {
  const { email } = second.coordinator;
  const { id } = await addTo(first, second.coordinator);
  for (let tries = 0; tries < 10; tries += 1) {
    if (tries % 5 === 0) await mailedCode(server, email);
    await verify({ email, code: "000000" });
  }
  await second.coordinator.ask("POST /auth/switch", { programId: programOf(first) });

  expect((await verify({ email, code: "000000" })).status).toBe(429);
  expect((await first.coordinator.call(`PATCH /staff/people/${id}`, { active: false })).status).toBe(200);
  expect((await verify({ email, code: "000000" })).status).toBe(429);
});

test("a passkey opens only the login that it was added to", async () => {
  const { preceptor } = first;
  const { email } = preceptor;
  const authenticator = anAuthenticator(ORIGIN);
  const passkey = authenticator.create(await preceptor.ask("POST /auth/passkey/register/options"));
  await preceptor.ask("POST /auth/passkey/register", { passkey });
  await addTo(second, preceptor);
  await switchTo(preceptor, second);

  const answer = authenticator.get(await ask(server, "POST /auth/passkey/options", { email }));
  const byPasskey = holding(preceptor, await verify({ email, passkey: answer }));

  expect(byPasskey).toMatchObject({ user: { id: preceptor.id }, programs: [{ id: programOf(first) }] });
  expect((await switchTo(byPasskey, second)).status).toBe(404);
});

test("a student's address is nobody else's, in any program", async () => {
  const { coordinator, student, preceptor } = first;
  const attempts = [
    ["POST /staff/imports/staff", `name,email,role\nA B,${second.student.email},preceptor`],
    ["POST /staff/imports/students", `name,email,cohort\nA B,${second.preceptor.email},Year 1`],
    [`PATCH /staff/people/${student.id}`, { email: second.preceptor.email }],
    [`PATCH /staff/people/${preceptor.id}`, { email: second.student.email }],
  ];
  for (const attempt of attempts) expect((await coordinator.call(...attempt)).status).toBe(400);

  const users = () => server.context.db("users");
  const twin = { id: "twin", programId: programOf(first), role: "student", name: "Twin" };
  await expect(users().insert({ ...twin, email: second.student.email })).rejects.toThrow(/unique/i);
});
