import { DAY, LIMITS } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { sha256Hex } from "../../src/utils/crypto.js";
import { aClass, useServer } from "../../testing/fixture.js";
import { aPhoto, formOf } from "../../testing/work.js";

const server = useServer();

function inPieces(student, photo = aPhoto(3000)) {
  const id = sha256Hex(photo);
  const route = (offset, size = photo.length) => `POST /files/${id}/pieces?offset=${offset}&size=${size}`;
  return {
    id,
    photo,
    route,
    send: (from, to) => student.ask(route(from), formOf(photo.subarray(from, to))),
    received: async () => (await student.ask(`GET /files/${id}/pieces`)).received,
    isStored: async () => (await student.ask("POST /files/missing", { ids: [id] })).missing.length === 0,
  };
}

test("a photo is stored with its last piece, and a piece that is repeated or early changes nothing", async () => {
  const { id, photo, send, received, isStored } = inPieces((await aClass(server)).student);

  expect(await send(0, 1000)).toEqual({ received: 1000 });
  expect(await send(0, 1000)).toEqual({ received: 1000 });
  expect(await send(2000)).toEqual({ received: 1000 });
  expect(await isStored()).toBe(false);

  expect(await send(1000)).toMatchObject({ received: photo.length, files: [{ id }] });
  expect(await send(1000)).toEqual({ received: photo.length });
  expect([await isStored(), await received()]).toEqual([true, photo.length]);
  expect(await server.context.db("unfinishedFiles").where({ id })).toEqual([]);
});

test("pieces that are not the photo are thrown away, and ones past its size are refused", async () => {
  const { student } = await aClass(server);
  const { photo, route, send, received, isStored } = inPieces(student);
  const errorOf = async (...call) => (await student.call(...call)).error.code;
  await send(0, 1000);

  expect(await errorOf(route(1000), formOf(photo))).toBe("invalid");
  expect(await errorOf(route(1000, LIMITS.photoBytes + 1), formOf(photo))).toBe("invalid");
  expect(await errorOf(route(1000), formOf(Buffer.alloc(photo.length - 1000)))).toBe("invalid_file");
  expect([await isStored(), await received()]).toEqual([false, 0]);
});

test("the server keeps a student's 10 latest unfinished photos, for 30 days", async () => {
  const { student } = await aClass(server);
  const photos = Array.from({ length: 11 }, () => inPieces(student));
  for (const { send } of photos) await send(0, 10);
  const kept = () => server.context.db("unfinishedFiles").where({ studentId: student.id });
  expect(await kept()).toHaveLength(10);

  await kept().update({ updatedAt: new Date(Date.now() - 31 * DAY).toISOString() });
  await photos[0].send(0, 10);

  expect(await kept()).toHaveLength(1);
});
