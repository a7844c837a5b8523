import { DAY, MINUTE, referenceSchema, signInReplySchema } from "@practicum-logbook/domain";
import jwt from "jsonwebtoken";
import { beforeEach, describe, expect, test } from "vitest";
import { call, createProgram, mailedCode, signIn } from "../testing/client.js";
import { useServer } from "../testing/fixture.js";

const server = useServer();
const post = (path, body) => call(server, `POST ${path}`, { body });
const statusOf = async (reply) => (await reply).status;
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

let program, email;
beforeEach(async () => {
  program = await createProgram(server);
  email = program.students[0].email;
});

const verify = (code) => post("/auth/verify", { email, code, deviceId: "phone" });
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
    expect(await statusOf(verify(code))).toBe(401);
  });

  test("gives staff no student's data", async () => {
    email = program.coordinator.email;
    const { data } = await verify(await mailedCode(server, email));
    expect(Object.keys(data).sort()).toEqual(["refreshToken", "sessionToken", "user"]);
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

  test("a code ends after 10 minutes, or with the next code", async () => {
    const expired = await mailedCode(server, email);
    server.clock.advance(10 * MINUTE);
    expect(await statusOf(verify(expired))).toBe(401);

    const replaced = await mailedCode(server, email);
    const latest = await mailedCode(server, email);
    server.clock.advance(9 * MINUTE);
    expect([await statusOf(verify(replaced)), await statusOf(verify(latest))]).toEqual([401, 200]);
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

  test("ten wrong tries stop codes for a day, and guesses sent at once get no more", async () => {
    await guessAtOnce(await mailedCode(server, email), 20);
    await guessAtOnce(await mailedCode(server, email), 3);
    const code = await mailedCode(server, email);

    expect((await guessAtOnce(code, 6)).sort()).toEqual([401, 401, 429, 429, 429, 429]);
    expect(await statusOf(verify(code))).toBe(429);
    server.clock.advance(DAY - 5 * MINUTE);
    expect(await statusOf(post("/auth/code", { email }))).toBe(429);
    server.clock.advance(5 * MINUTE);
    expect(await statusOf(verify(await mailedCode(server, email)))).toBe(200);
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

  test("a login that is switched off stops at once", async () => {
    const { sessionToken, refreshToken, user } = await signIn(server, email);
    await server.context.db("users").where({ id: user.id }).update({ disabledAt: "2027-01-01T00:00:00Z" });

    expect([await pullWith(sessionToken), await statusOf(refresh(refreshToken))]).toEqual([401, 401]);
    expect(await statusOf(post("/auth/code", { email }))).toBe(404);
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
    }
  });
});
