import { MINUTE } from "@practicum-logbook/domain";
import { expect, onTestFinished, test, vi } from "vitest";
import { logEntry, pendingCount } from "../../../testing/student.js";
import { aPhoto, signedInStudent } from "../../../testing/world.js";
import { addPhoto } from "../logbook/photo.service.js";
import { startScheduler } from "./scheduler.js";

test("a retry that falls due while the run is still going follows it at once", async () => {
  const { phone, device, server, clock } = await signedInStudent();
  await logEntry(phone, { photoIds: [await addPhoto(phone, aPhoto()), await addPhoto(phone, aPhoto())] });
  await server.failNext("/files", "500");
  let uploads = 0;
  device.network = (request, send) => {
    if (request.url === "/files" && (uploads += 1) === 2) clock.advance(2 * MINUTE);
    return send();
  };
  const errors = [];

  onTestFinished(startScheduler(phone, (error) => errors.push(error)).stop);

  await vi.waitFor(async () => expect(await pendingCount(phone)).toBe(0), { timeout: 10_000 });
  expect(errors).toEqual([]);
});
