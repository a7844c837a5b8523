import fs from "node:fs";
import { MB } from "@practicum-logbook/domain";
import { expect, test, vi } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import { aPhoto, submitEntries, upload } from "../../testing/work.js";

const server = useServer();

test.skipIf(process.env.TEST_DATABASE_URL)(
  "a full write-ahead log is copied into the database between calls, and shrinks back",
  async () => {
    const sizeOf = (ending) => fs.statSync(server.context.settings.databaseFile + ending).size;
    const { student } = await aClass(server);

    await upload(student, aPhoto(4 * MB), aPhoto(4 * MB));

    await vi.waitFor(() => expect(sizeOf("")).toBeGreaterThan(8 * MB), 30_000);
    await submitEntries(student, 1);
    expect(sizeOf("-wal")).toBeLessThan(4 * MB);
  },
);
