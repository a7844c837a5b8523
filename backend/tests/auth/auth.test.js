import { DAY, MINUTE, referenceSchema, signInReplySchema } from "@practicum-logbook/domain";
import jwt from "jsonwebtoken";
import { beforeEach, describe, expect, test } from "vitest";
import { call, createProgram, mailedCode, mailsTo, signIn } from "../../testing/client.js";
import { useServer } from "../../testing/fixture.js";

const server = useServer();
const post = (path, body) => call(server, `POST ${path}`, { body });
const statusOf = async (reply) => (await reply).status;
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

let program, email;
beforeEach(async () => {
  program = await createProgram(server);
  email = program.students[0].email;
});

const verify = (code, deviceId = "phone") => post("/auth/verify", { email, code, deviceId });
const refresh = (refreshToken) => post("/auth/refresh", { refreshToken });
const pullWith = (token) => statusOf(call(server, "GET /sync/pull", { token }));
const guessAtOnce = (code, times) =>
  Promise.all(Array.from({ length: times }, () => statusOf(verify(otherThan(code)))));

describe("signing in with a code", () => {
  test("gives a student their reference data, whatever the case of the address, and works once", async () => {
    email = `  ${email.toUpperCase()} `;
    const code = await mailedCode(server, email);

    const { data } = await verify(code);

    expect(signInReplySchema.parse(data).user).toMatchObject({
      email: program.students[0].email,
      role: "student",
    });
    expect(referenceSchema.parse(data).placements[0].preceptorIds).toEqual(
      program.preceptors.map(({ id }) => id),
    );
    await pullWith(data.sessionToken);
    expect(await statusOf(verify(code))).toBe(401);
  });

  test.each([
    ["a call", ({ sessionToken }) => pullWith(sessionToken)],
    ["a refresh", ({ refreshToken }) => statusOf(refresh(refreshToken))],
    ["signing out", ({ sessionToken: token }) => statusOf(call(server, "POST /auth/sign-out", { token }))],
  ])("a lost reply leaves the code to that device alone, until %s shows that one arrived", async (_, use) => {
    const code = await mailedCode(server, email);
    await post("/demo/faults", { path: "/auth/verify", fault: "lost_reply" });
    await expect(verify(code)).rejects.toThrow("fetch failed");

    expect(await statusOf(verify(code, "another phone"))).toBe(401);
    expect(await use((await verify(code)).data)).toBe(200);
    expect(await statusOf(verify(code))).toBe(401);
  });

  test("gives staff no student's data", async () => {
    email = program.coordinator.email;
    const { data } = await verify(await mailedCode(server, email));
    expect(Object.keys(data).sort()).toEqual(["programs", "refreshToken", "sessionToken", "user"]);
  });

  test("an unknown address is told that the program has not created it", async () => {
    email = "nobody@example.org";
    const error = { code: "unknown_account", message: "Your program has not created this login" };
    for (const reply of [
      post("/auth/code", { email }),
      post("/auth/passkey/options", { email }),
      verify("123456"),
    ]) {
      expect(await reply).toMatchObject({ status: 404, error });
    }
  });

  test("a malformed address or code gets a message for its field", async () => {
    expect((await post("/auth/code", { email: "nobody" })).error.fields).toHaveProperty("email");
    expect((await verify("12")).error.fields).toHaveProperty("code");
    expect(await statusOf(verify(undefined))).toBe(400);
  });

  test("a code ends after 10 minutes, and not with the next code or its use", async () => {
    const expired = await mailedCode(server, email);
    server.clock.advance(10 * MINUTE);
    expect(await statusOf(verify(expired))).toBe(401);

    const codes = [];
    while (codes.length < 3) codes.push(await mailedCode(server, email));
    server.clock.advance(9 * MINUTE);
    for (const at of [1, 0, 2]) expect(await pullWith((await verify(codes[at])).data.sessionToken)).toBe(200);
  });

  test("a code survives four wrong tries and dies at five", async () => {
    for (const [tries, status] of [
      [4, 200],
      [5, 401],
    ]) {
      const code = await mailedCode(server, email);
      await guessAtOnce(code, tries);
      expect(await statusOf(verify(code))).toBe(status);
    }
  });

  test("an address gets five codes in 15 minutes, even when they are asked for at once", async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, () => post("/auth/code", { email })));

    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(3);
    server.clock.advance(refused[0].headers.get("Retry-After") * 1000);
    expect(await statusOf(post("/auth/code", { email }))).toBe(200);
  });

  test("ten wrong tries stop short codes for a day, and guesses sent at once get no more", async () => {
    await guessAtOnce(await mailedCode(server, email), 20);
    await guessAtOnce(await mailedCode(server, email), 3);
    const code = await mailedCode(server, email);

    expect((await guessAtOnce(code, 6)).sort()).toEqual([401, 401, 429, 429, 429, 429]);
    expect(await statusOf(verify(code))).toBe(429);
    server.clock.advance(DAY - 5 * MINUTE);
    expect((await post("/auth/code", { email })).data).toEqual({ digits: 20 });
    server.clock.advance(5 * MINUTE);
    expect((await post("/auth/code", { email })).data).toEqual({ digits: 6 });
    expect(await statusOf(verify((await mailsTo(server, email))[0].code))).toBe(200);
  });

  test("past ten wrong tries the owner gets a long code, which no number of guesses ends", async () => {
    for (const tries of [5, 5]) await guessAtOnce(await mailedCode(server, email), tries);
    const code = await mailedCode(server, email);
    const [{ text }] = await mailsTo(server, email);

    await guessAtOnce(code, 20);
    const guesses = await Promise.all(Array.from({ length: 20 }, () => statusOf(verify("0".repeat(20)))));

    expect(code).toMatch(/^\d{20}$/);
    expect(new Set(guesses)).toEqual(new Set([401]));
    expect(await statusOf(verify(/(\d{4} ){4}\d{4}/.exec(text)[0]))).toBe(200);
  });
});

describe("staying signed in", () => {
  test("a session token lasts 15 minutes, and a refresh token 30 days from its last use", async () => {
    const { sessionToken, refreshToken } = await signIn(server, email);
    server.clock.advance(14 * MINUTE);
    expect(await pullWith(sessionToken)).toBe(200);
    server.clock.advance(MINUTE);
    expect(await pullWith(sessionToken)).toBe(401);

    for (const days of [29, 29]) {
      server.clock.advance(days * DAY);
      expect(await pullWith((await refresh(refreshToken)).data.sessionToken)).toBe(200);
    }
    server.clock.advance(30 * DAY);
    expect(await statusOf(refresh(refreshToken))).toBe(401);
  });

  test("a refresh token works until one issued from it is used, so a lost reply signs nobody out", async () => {
    const { refreshToken } = await signIn(server, email);
    const [one, other] = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);

    expect(await statusOf(refresh(one.data.refreshToken))).toBe(200);

    expect(await statusOf(refresh(refreshToken))).toBe(401);
    expect(await statusOf(refresh(other.data.refreshToken))).toBe(200);
  });

  test("signing out ends both tokens at once, on that phone only", async () => {
    const [leaving, staying] = [await signIn(server, email, "one"), await signIn(server, email, "other")];

    await leaving.ask("POST /auth/sign-out");

    expect([await pullWith(leaving.sessionToken), await statusOf(refresh(leaving.refreshToken))]).toEqual([
      401, 401,
    ]);
    expect(await pullWith(staying.sessionToken)).toBe(200);
  });

  test("an expired session token can still sign out, which ends its refresh token", async () => {
    const phone = await signIn(server, email);
    server.clock.advance(2 * DAY);

    expect(await statusOf(phone.call("POST /auth/sign-out"))).toBe(200);

    expect(await statusOf(refresh(phone.refreshToken))).toBe(401);
  });

  test("a late sign-out leaves notifications on for a later sign-in on that phone", async () => {
    const earlier = await signIn(server, email);
    server.clock.advance(DAY);
    const later = await signIn(server, email);
    await later.ask("POST /devices", { pushToken: "ExponentPushToken[late]", platform: "ios" });
    const devices = () => server.context.db("devices").where({ userId: later.user.id });

    await earlier.ask("POST /auth/sign-out");
    expect(await devices()).toHaveLength(1);
    await later.ask("POST /auth/sign-out");
    expect(await devices()).toHaveLength(0);
  });

  test("a login that is switched off stops at once, and is told why", async () => {
    const { sessionToken, refreshToken, user } = await signIn(server, email);
    await server.context.db("users").where({ id: user.id }).update({ disabledAt: "2027-01-01T00:00:00Z" });

    expect([await pullWith(sessionToken), await statusOf(refresh(refreshToken))]).toEqual([401, 401]);
    expect(await post("/auth/code", { email })).toMatchObject({
      status: 404,
      error: {
        code: "unknown_account",
        message: expect.stringMatching(/^Your program has switched this login off/),
      },
    });
  });

  test("a token that the server did not sign opens nothing", async () => {
    const { sessionToken, refreshToken } = await signIn(server, email);
    const claims = jwt.decode(sessionToken);
    for (const token of [
      jwt.sign(claims, "guess"),
      jwt.sign(claims, null, { algorithm: "none" }),
      refreshToken,
    ]) {
      expect(await pullWith(token)).toBe(401);
      expect(await statusOf(call(server, "POST /auth/sign-out", { token }))).toBe(401);
    }
  });
});
