import { MINUTE } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { anAuthenticator } from "../../testing/authenticator.js";
import { call, mailsTo } from "../../testing/client.js";
import { aClass, useServer } from "../../testing/fixture.js";

const ORIGIN = "https://logbook.example.org";
const CERTIFICATE = Array(32).fill("FB").join(":");
const server = useServer({
  environment: {
    PUBLIC_URL: ORIGIN,
    IOS_APP_IDS: "TEAMID1234.org.example.logbook",
    ANDROID_PACKAGE: "org.example.logbook",
    ANDROID_CERT_SHA256: CERTIFICATE,
  },
});

const optionsFor = async ({ email }) =>
  (await call(server, "POST /auth/passkey/options", { body: { email } })).data;
const verify = ({ email }, passkey) =>
  call(server, "POST /auth/verify", { body: { email, passkey, deviceId: "phone" } });

async function enrol(user, authenticator, attestation) {
  const passkey = authenticator.create(await user.ask("POST /auth/passkey/register/options"), attestation);
  return (await user.call("POST /auth/passkey/register", { passkey })).status;
}

let student, classmate, authenticator;
beforeEach(async () => {
  ({ student, classmate } = await aClass(server));
  authenticator = anAuthenticator(ORIGIN);
  expect(await enrol(student, authenticator)).toBe(200);
});

test("an enrolled passkey signs its owner in, and each answer works once", async () => {
  const answer = authenticator.get(await optionsFor(student));

  expect((await verify(student, answer)).data).toMatchObject({
    user: { id: student.id },
    skills: student.skills,
  });
  expect((await verify(student, answer)).status).toBe(401);
});

test("the program's Android app may use it, and the link files name both apps", async () => {
  const from = `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString("base64url")}`;
  const linkFile = async (name) => JSON.parse((await call(server, `GET /.well-known/${name}`)).bytes);

  expect((await verify(student, authenticator.get(await optionsFor(student), { from }))).status).toBe(200);
  expect(await linkFile("apple-app-site-association")).toEqual({
    webcredentials: { apps: ["TEAMID1234.org.example.logbook"] },
  });
  expect(await linkFile("assetlinks.json")).toMatchObject([
    { target: { package_name: "org.example.logbook", sha256_cert_fingerprints: [CERTIFICATE] } },
  ]);
});

test("an answer for another site, login, key or moment signs nobody in", async () => {
  const late = authenticator.get(await optionsFor(student));
  server.clock.advance(5 * MINUTE);
  const { id, rawId } = late;
  const attempts = [
    [student, late],
    [student, authenticator.get(await optionsFor(student), { from: "https://other.example.org" })],
    [student, authenticator.get(await optionsFor(student), { verified: false })],
    [student, authenticator.get(await optionsFor(classmate))],
    [classmate, authenticator.get(await optionsFor(classmate))],
    [student, { ...anAuthenticator(ORIGIN).get(await optionsFor(student)), id, rawId }],
    [student, authenticator.get({ ...(await optionsFor(student)), challenge: { length: 1 } })],
  ];

  for (const [user, passkey] of attempts)
    expect((await verify(user, passkey)).error.code).toBe("bad_passkey");
});

test("another login's passkey, or one with a certificate chain, can't be enrolled", async () => {
  const withChain = { fmt: "packed", attStmt: new Map([["x5c", [new Uint8Array(8)]]]) };

  expect(await enrol(classmate, authenticator)).toBe(400);
  expect(await enrol(classmate, anAuthenticator(ORIGIN), withChain)).toBe(400);
  expect((await optionsFor(classmate)).allowCredentials).toEqual([]);
});

test("the owner is mailed when a passkey is added, and not when one is turned down", async () => {
  await enrol(classmate, authenticator);
  const aboutPasskeys = async ({ email }) =>
    (await mailsTo(server, email)).filter(({ subject }) => subject.includes("passkey"));

  expect(await aboutPasskeys(student)).toMatchObject([
    { text: expect.stringContaining("ask your coordinator") },
  ]);
  expect(await aboutPasskeys(classmate)).toEqual([]);
});

test("a length in place of a passkey's text is refused by its field's name", async () => {
  const passkey = { id: "a", response: { attestationObject: { length: 30_000_000 } } };

  const { status, error } = await student.call("POST /auth/passkey/register", { passkey });

  expect(status).toBe(400);
  expect(Object.keys(error.fields)).toContain("passkey.response.attestationObject");
});

test("a number in place of a key's bytes can't be enrolled", async () => {
  expect(await enrol(classmate, anAuthenticator(ORIGIN, { "-2": 300_000_000 }))).toBe(400);
  expect(await enrol(classmate, anAuthenticator(ORIGIN, { 1: 3, 3: -257, "-1": 300_000_000 }))).toBe(400);
});

test.each([
  ["RSA", { 1: 3, 3: -257, "-1": new Uint8Array(256), "-2": Uint8Array.of(1, 0, 1) }],
  ["Ed25519", { 1: 1, 3: -8, "-1": 6 }],
])("an %s key can be enrolled", async (_, keyFields) => {
  expect(await enrol(classmate, anAuthenticator(ORIGIN, keyFields))).toBe(200);
});

test("removed passkeys stop working", async () => {
  await student.ask("DELETE /auth/passkeys");
  expect((await verify(student, authenticator.get(await optionsFor(student)))).status).toBe(401);
});
