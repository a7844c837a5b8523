import { DAY, HOUR } from "@practicum-logbook/domain";
import { describe, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { signIn } from "../../testing/server.js";
import { aPhoto, changeOf, entryOf, formOf, pull, submitEntries } from "../../testing/work.js";

const waitOf = ({ headers }) => Number(headers.get("Retry-After")) * 1000;

describe("calls by one account", () => {
  const server = useServer({ environment: { CALLS_PER_ACCOUNT: 3 } });

  test("are counted across its routes and phones, and hold back no classmate", async () => {
    const { student, classmate } = await aClass(server);
    const otherPhone = await signIn(server, student.email, "other-phone");
    await pull(student);
    await submitEntries(student, 1);
    await otherPhone.ask("POST /files/missing", { ids: [] });

    const reply = await otherPhone.call("GET /sync/pull");

    expect(reply).toMatchObject({ status: 429, error: { code: "too_many_requests" } });
    expect(waitOf(reply)).toBeGreaterThan(0);
    expect(waitOf(reply)).toBeLessThanOrEqual(60_000);
    expect((await classmate.call("GET /sync/pull")).status).toBe(200);
  });
});

describe("changes by one student", () => {
  const server = useServer({ environment: { STUDENT_CHANGES_PER_DAY: 10 } });

  test("stop at the day's limit until the oldest is a day old, while pulls and classmates go on", async () => {
    const { student, classmate } = await aClass(server);
    await submitEntries(student, 10);
    server.clock.advance(HOUR);
    expect((await pull(student)).entries).toHaveLength(10);

    const pushed = await student.call("POST /sync/push", { items: [changeOf(entryOf(student))] });
    const uploaded = await student.call("POST /files", formOf(aPhoto()));

    expect([pushed, uploaded]).toMatchObject(
      Array(2).fill({ status: 429, error: { code: "too_many_changes" } }),
    );
    expect(Math.round(waitOf(pushed) / HOUR)).toBe(23);
    await submitEntries(classmate, 1);
    server.clock.advance(DAY - HOUR);
    await submitEntries(student, 1);
    expect((await pull(student)).entries).toHaveLength(11);
  });
});
