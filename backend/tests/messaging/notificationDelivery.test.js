import { MINUTE, SESSION_LIFE } from "@practicum-logbook/domain";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { call, createProgram, signIn } from "../../testing/server.js";
import { decideOnline, submitEntries } from "../../testing/work.js";
import { insertSession } from "../../src/db/auth/sessions.queries.js";
import { registerDevice } from "../../src/services/messaging/device.service.js";
import { createPushClient } from "../../src/services/messaging/delivery/notificationClient.js";

const logged = [];
const server = useServer({ logger: { info() {}, error: (line) => logged.push(line) } });

const tokenOf = ({ id }, project = "") => `ExponentPushToken[${project}${id}]`;
const register = (person, pushToken = tokenOf(person)) =>
  person.ask("POST /devices", { pushToken, platform: "ios" });
const broadcast = (staff) =>
  staff.ask("POST /staff/messages", { title: "Room change", body: "We meet in B12." });
const pushesTo = async (token) => (await call(server, `GET /demo/pushes?to=${token}`)).data.pushes;
const tokensOf = ({ id }) => server.context.db("devices").where({ userId: id }).pluck("pushToken");

async function pushesAfter(milliseconds, token) {
  await pushesTo(token);
  server.clock.advance(milliseconds);
  return pushesTo(token);
}

beforeEach(async () => {
  await pushesTo("");
  await server.context.db("pushOutbox").delete();
  logged.length = 0;
});

test("a broadcast rings each registered phone once, with the message's id", async () => {
  const { student, coordinator } = await aClass(server);
  await register(student);
  await register(student);

  const { id } = await broadcast(coordinator);

  expect(await pushesAfter(20 * MINUTE, tokenOf(student))).toMatchObject([
    { body: "Room change", data: { messageId: id }, channelId: "messages" },
  ]);
  expect(await server.context.db("pushOutbox")).toEqual([]);
});

test("a phone whose session has run out is not rung, though its student is signed in elsewhere", async () => {
  const { student, coordinator } = await aClass(server);
  await register(student);
  server.clock.advance(SESSION_LIFE);
  await register(await signIn(server, student.email, "new-phone"), tokenOf(student, "new"));

  await broadcast(await signIn(server, coordinator.email));

  expect(await pushesTo(tokenOf(student, "new"))).toHaveLength(1);
  expect(await pushesTo(tokenOf(student))).toEqual([]);
});

test("feedback on several entries rings once, and says nothing of what was written", async () => {
  const { student, preceptor } = await aClass(server);
  await register(student);

  await decideOnline(preceptor, await submitEntries(student, 3), "reject", "The tourniquet was left on.");

  const pushes = await pushesTo(tokenOf(student));
  expect(pushes).toMatchObject([{ title: "New feedback" }]);
  expect(JSON.stringify(pushes)).not.toMatch(/tourniquet|Oxygen|Preceptor/);
});

test("a large class is sent in batches that the service takes", async () => {
  const { students, coordinator } = await createProgram(server, 250);
  for (const { id } of students) {
    const now = server.clock.now();
    await insertSession(
      server.context.db,
      { id, userId: id, deviceId: "phone", expiresAt: now + SESSION_LIFE },
      now,
    );
    await registerDevice(
      server.context,
      { id, deviceId: "phone" },
      { pushToken: tokenOf({ id }), platform: "android" },
    );
  }

  const { id } = await broadcast(await signIn(server, coordinator.email));

  const rung = (await pushesTo("")).filter(({ data }) => data.messageId === id).map(({ to }) => to);
  expect(rung.sort()).toEqual(students.map((student) => tokenOf(student)).sort());
});

test.each([[[503]], [[429, 429, 429]]])("a service that answers %j is tried again", async (failures) => {
  const { student, coordinator } = await aClass(server);
  await register(student);
  server.pushService.failures.push(...failures);

  await broadcast(coordinator);

  expect(await pushesTo(tokenOf(student))).toEqual([]);
  expect(await pushesAfter(MINUTE, tokenOf(student))).toHaveLength(1);
  expect(logged).toEqual([expect.stringContaining("tried again")]);
});

test("a service that never answers is given up on", async () => {
  const { expo, close } = createPushClient({ url: server.pushService.url, timeout: 200 });
  onTestFinished(close);
  server.pushService.failures.push("silence");

  await expect(expo.sendPushNotificationsAsync([{ to: tokenOf({ id: "a" }) }])).rejects.toMatchObject({
    cause: { code: "UND_ERR_HEADERS_TIMEOUT" },
  });
});

test("a dead token is dropped, whether its ticket or its receipt says so", async () => {
  const { student, classmate, coordinator } = await aClass(server);
  await Promise.all([register(student), register(classmate)]);
  server.pushService.unknownTokens.add(tokenOf(student));
  server.pushService.uninstalledTokens.add(tokenOf(classmate));

  await broadcast(coordinator);
  await pushesAfter(14 * MINUTE, "");
  expect([await tokensOf(student), await tokensOf(classmate)]).toEqual([[], [tokenOf(classmate)]]);

  server.pushService.failures.push(500);
  await pushesAfter(MINUTE, "");
  await pushesAfter(2 * MINUTE, "");
  expect(await tokensOf(classmate)).toEqual([]);
});

test("a phone that registers again is not dropped for an older receipt", async () => {
  const { student, coordinator } = await aClass(server);
  await register(student);
  server.pushService.uninstalledTokens.add(tokenOf(student));
  await broadcast(coordinator);
  await pushesAfter(MINUTE, "");

  await register(student);
  await pushesAfter(15 * MINUTE, "");

  expect(await tokensOf(student)).toEqual([tokenOf(student)]);
});

test("a token of another Expo project holds up nobody", async () => {
  const { student, classmate, coordinator } = await aClass(server);
  await Promise.all([register(student), register(classmate, tokenOf(classmate, "other/"))]);

  await broadcast(coordinator);

  expect(await pushesTo(tokenOf(student))).toHaveLength(1);
  expect(await pushesTo(tokenOf(classmate, "other/"))).toHaveLength(1);
});

test("a phone that passes to another student gets nothing that waited for the first", async () => {
  const { student, classmate, preceptor } = await aClass(server);
  await register(student);
  server.pushService.failures.push(503);
  await decideOnline(preceptor, await submitEntries(student, 1), "reject", "Add the site.");
  await pushesTo("");

  await register(classmate, tokenOf(student));

  expect(await pushesAfter(MINUTE, tokenOf(student))).toEqual([]);
  expect([await tokensOf(student), await tokensOf(classmate)]).toEqual([[], [tokenOf(student)]]);
});

test("signing out stops notifications", async () => {
  const { student, coordinator } = await aClass(server);
  await register(student);

  await student.ask("POST /auth/sign-out");
  await broadcast(coordinator);

  expect(await pushesTo(tokenOf(student))).toEqual([]);
});

test("registering needs a sign-in and a real token", async () => {
  const { student } = await aClass(server);
  const body = { pushToken: tokenOf(student), platform: "ios" };

  expect((await call(server, "POST /devices", { body })).status).toBe(401);
  for (const pushToken of ["", "hello", "ExponentPushToken[\u0000]", tokenOf({ id: "x".repeat(300) })]) {
    expect(await student.call("POST /devices", { ...body, pushToken })).toMatchObject({
      status: 400,
      error: { message: "That is not an Expo push token." },
    });
  }
});
