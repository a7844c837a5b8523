import fs from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { anInstallation, runCommand } from "../../testing/cli.js";
import { aClass } from "../../testing/fixture.js";
import { signIn, startTestServer } from "../../testing/server.js";
import { aPhoto, pull, push, signed, submitEntries, upload } from "../../testing/work.js";
import { openMail } from "../services/messaging/outbox.service.js";

async function serverOn({ DATA_DIR }) {
  const server = await startTestServer({ dataDir: DATA_DIR });
  onTestFinished(server.close);
  return server;
}

async function aRunningProgram() {
  const environment = await anInstallation();
  const server = await serverOn(environment);
  return { environment, server, ...(await aClass(server)) };
}

async function withSecretsOf({ DATA_DIR }) {
  const environment = await anInstallation();
  fs.copyFileSync(path.join(DATA_DIR, "secrets.json"), path.join(environment.DATA_DIR, "secrets.json"));
  return environment;
}

const refusal = (words) => ({ status: 1, stderr: expect.stringContaining(words) });

test("a backup taken during pushes restores whole", async () => {
  const { environment, student, preceptor } = await aRunningProgram();
  const photo = aPhoto();
  const [photoId] = await upload(student, photo);
  const earlier = await submitEntries(student, 3);
  let finished;
  const backingUp = runCommand(environment, "backup").then((result) => (finished = result));
  for (let pushes = 0; !finished && pushes < 600; pushes++) await submitEntries(student, 3);
  const file = (await backingUp).stdout.trim();
  const elsewhere = await withSecretsOf(environment);

  expect(await runCommand(elsewhere, "restore", file)).toMatchObject({ status: 0 });

  expect(fs.statSync(file).mode & 0o077).toBe(0);
  expect((await runCommand(elsewhere, "check-audit")).stdout).toContain("0 broken trails");
  const restored = await signIn(await serverOn(elsewhere), student.email);
  const { entries } = await pull(restored);
  expect(entries.length).toBeGreaterThan(earlier.length);
  expect(entries.length % 3).toBe(0);
  expect(entries).toEqual((await pull(student)).entries.slice(0, entries.length));
  expect((await restored.call(`GET /files/${photoId}`)).bytes).toEqual(photo);
  expect(await push(restored, await signed(restored, preceptor, earlier[0]))).toMatchObject([
    { record: { status: "verified" } },
  ]);
});

test("a restore mails coordinators and those with a PIN what to do again", async () => {
  const { environment, coordinator, preceptor, otherPreceptor } = await aRunningProgram();
  const file = (await runCommand(environment, "backup")).stdout.trim();
  const elsewhere = await withSecretsOf(environment);
  await runCommand({ ...elsewhere, PUBLIC_URL: "https://logbook.example.org" }, "restore", file);

  const { context } = await serverOn(elsewhere);
  const mails = (await context.db("mailOutbox").orderBy("id")).map((row) => openMail(context, row));
  expect(mails.filter(({ text }) => text.includes("restored"))).toMatchObject([
    { to: coordinator.email, text: expect.stringContaining("switching a login off") },
    { to: preceptor.email, text: expect.stringContaining("https://logbook.example.org/site/pin") },
    { to: otherPreceptor.email },
  ]);
});

test("neither backup nor restore overwrites anything", async () => {
  const { environment } = await aRunningProgram();
  await runCommand(environment, "backup", "monday");

  expect(await runCommand(environment, "backup", "monday")).toMatchObject(refusal("exists already"));
  expect(await runCommand(environment, "restore", "monday")).toMatchObject(refusal("never overwrites"));
});

test("an empty folder is not backed up as if it were a logbook", async () => {
  const environment = await anInstallation();

  expect(await runCommand(environment, "backup")).toMatchObject(refusal("There is no logbook here"));
  expect(fs.readdirSync(environment.DATA_DIR)).toEqual([]);
});

test.each([["check-audit"], ["use-pin-key", "any"]])(
  "%s says that the database is missing, and makes none that would block a restore",
  async (...words) => {
    const { environment } = await aRunningProgram();
    const file = (await runCommand(environment, "backup")).stdout.trim();
    const fresh = await withSecretsOf(environment);

    expect(await runCommand(fresh, ...words)).toMatchObject({
      status: 1,
      stderr: "There is no logbook here. Check DATA_DIR and DATABASE_URL.\n",
    });

    expect((await runCommand(fresh, "restore", file)).status).toBe(0);
  },
);

test("a restore needs the secrets and a whole file, and a failed one can be tried again", async () => {
  const { environment } = await aRunningProgram();
  const file = (await runCommand(environment, "backup")).stdout.trim();
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.cut`, bytes.subarray(0, bytes.length / 2));
  const elsewhere = await withSecretsOf(environment);

  expect(await runCommand(await anInstallation(), "restore", file)).toMatchObject(
    refusal("secrets.json does not exist"),
  );
  expect(await runCommand(elsewhere, "restore", `${file}.cut`)).toMatchObject({ status: 1 });
  expect(await runCommand(elsewhere, "restore", file)).toMatchObject({ status: 0 });
});

test("a restore with the wrong secrets leaves nothing that blocks the next try", async () => {
  const { environment } = await aRunningProgram();
  const file = (await runCommand(environment, "backup")).stdout.trim();
  const elsewhere = await withSecretsOf((await aRunningProgram()).environment);

  expect(await runCommand(elsewhere, "restore", file)).toMatchObject(refusal("other secrets"));
  const SECRETS_FILE = `${environment.DATA_DIR}/secrets.json`;
  expect(await runCommand({ ...elsewhere, SECRETS_FILE }, "restore", file)).toMatchObject({ status: 0 });
});

test("after a key rotation phones get the new key, and proofs made with the old one still count", async () => {
  const { environment, student, preceptor } = await aRunningProgram();
  const { cursor } = await pull(student);
  const signOff = await signed(student, preceptor, (await submitEntries(student, 1))[0]);

  await runCommand(environment, "add-pin-key");
  const [oldKey, newKey] = JSON.parse((await runCommand(environment, "pin-keys")).stdout);
  expect((await pull(student)).reference.pinKey).toEqual(oldKey);
  expect(await runCommand(environment, "use-pin-key", "nonsense")).toMatchObject(
    refusal("There is no PIN key"),
  );
  await runCommand(environment, "use-pin-key", newKey.id);

  expect((await pull(student, cursor)).reference.pinKey).toEqual(newKey);
  expect(await push(student, signOff)).toMatchObject([{ record: { status: "verified" } }]);
});

test("the audit check fails, and names the student, when an event was altered", async () => {
  const { environment, server, student } = await aRunningProgram();
  await submitEntries(student, 2);
  await server.context.db("events").where({ studentId: student.id, seq: 2 }).update({ action: "edit" });

  expect(await runCommand(environment, "check-audit")).toMatchObject({
    status: 1,
    stdout: expect.stringContaining("Demo Student 1: altered at event 2"),
  });
});
