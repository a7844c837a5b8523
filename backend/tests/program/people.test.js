import { beforeEach, expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import { call, signIn } from "../../testing/server.js";
import { pull, push, signed, submitEntries } from "../../testing/work.js";

const server = useServer();
let student, preceptor, coordinator;

beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server));
});

const change = ({ user }, body) => coordinator.call(`PATCH /staff/people/${user.id}`, body);
const askCode = async (email) => (await call(server, "POST /auth/code", { body: { email } })).status;
const latestMail = async (email) => (await call(server, `GET /demo/mail?to=${email}`)).data.mails[0];

async function expectSignedOut({ sessionToken: token, refreshToken }) {
  expect((await call(server, "GET /staff/me", { token })).status).toBe(401);
  expect((await call(server, "POST /auth/refresh", { body: { refreshToken } })).status).toBe(401);
}

test("the list shows this program's people, and who has no PIN", async () => {
  const newcomer = await addStaff(server, student, "preceptor");
  const { people } = await coordinator.ask("GET /staff/people");

  expect(people).toHaveLength(6);
  expect(people.filter(({ role, hasPin }) => role === "preceptor" && !hasPin)).toMatchObject([
    { id: newcomer.id },
  ]);
});

test("a corrected address keeps the student's work, signs the old one out, and tells both", async () => {
  await submitEntries(student, 1);
  await change(student, { email: " Corrected@Example.org" });

  await expectSignedOut(student);
  expect(await askCode(student.email)).toBe(404);
  expect((await latestMail(student.email)).subject).toMatch(/has moved/);
  expect((await latestMail("corrected@example.org")).text).toMatch(/has made you a login/);
  expect((await pull(await signIn(server, "corrected@example.org"))).entries).toHaveLength(1);
});

test("neither a code mailed to the wrong address nor a PIN set from it survives the correction", async () => {
  await askCode(preceptor.email);
  const { code } = await latestMail(preceptor.email);
  await change(preceptor, { email: "right@example.org" });

  const body = { email: "right@example.org", code, deviceId: "other" };
  expect((await call(server, "POST /auth/verify", { body })).status).toBe(401);
  expect((await (await signIn(server, body.email)).ask("GET /staff/me")).hasPin).toBe(false);
});

test("a preceptor who is switched off can't sign in or sign, until switched on again", async () => {
  const [entry] = await submitEntries(student, 1);
  const { cursor } = await pull(student);
  await change(preceptor, { active: false });

  await expectSignedOut(preceptor);
  expect(await askCode(preceptor.email)).toBe(404);
  expect((await pull(student, cursor)).reference.preceptors).toHaveLength(1);
  expect(await push(student, await signed(student, preceptor, entry))).toMatchObject([{ result: "refused" }]);

  await change(preceptor, { active: true });
  await expectSignedOut(preceptor);
  expect((await signIn(server, preceptor.email)).user.id).toBe(preceptor.id);
});

test("importing someone again doesn't switch them back on", async () => {
  await change(student, { active: false });
  await coordinator.ask("POST /staff/imports/students", `name,email,cohort\nRenamed,${student.email},A`);
  expect(await askCode(student.email)).toBe(404);
});

test("a taken or broken address, one's own login and another program's are refused", async () => {
  expect((await change(student, { email: preceptor.email })).error.code).toBe("address_taken");
  expect((await change(student, { email: "nobody" })).error.fields.email).toMatch(/whole e-mail address/);
  expect((await change(coordinator, { active: false })).error.code).toBe("own_login");
  expect((await change((await aClass(server)).student, { active: false })).status).toBe(404);
});

test("an instructor can neither list nor change logins", async () => {
  const instructor = await addStaff(server, student, "instructor");
  expect((await instructor.call("GET /staff/people")).status).toBe(403);
  expect((await instructor.call(`PATCH /staff/people/${student.user.id}`, { active: false })).status).toBe(
    403,
  );
});
