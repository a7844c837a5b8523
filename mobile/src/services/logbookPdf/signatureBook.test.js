import { signatureSvg } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { upload } from "../../../../backend/testing/work.js";
import { signIn } from "../../../../backend/testing/client.js";
import { NETWORKS } from "../../../testing/device.js";
import { signedInStudent } from "../../../testing/world.js";
import { signaturesAmong } from "../../db/logbook/printable.js";
import { openSignatureBook } from "./signatureBook.js";

const NEVER_SENT = "0".repeat(64);

async function signedElsewhere(count) {
  const world = await signedInStudent();
  const student = await signIn(world.server, world.program.students[0].email);
  const paths = Array.from({ length: count }, (_, at) => `M1 1L${at} 90`);
  const ids = [];
  for (let from = 0; from < count; from += 50)
    ids.push(...(await upload(student, ...paths.slice(from, from + 50).map((path) => signatureSvg(path)))));
  world.device.requests.length = 0;
  async function collected() {
    const book = openSignatureBook(world.phone);
    await book.collect([NEVER_SENT, ...ids].map((signatureId) => ({ signOffs: [{ signatureId }] })));
    const kept = await world.phone.db.read((tx) => signaturesAmong(tx, ids));
    return [...book.lengths].map(([id, length]) => (length ? kept.find((one) => one.id === id).path : null));
  }
  return { ...world, paths, collected };
}

test("a new phone fetches signatures 100 at a time, and keeps them", async () => {
  const { device, paths, collected } = await signedElsewhere(250);

  expect(await collected()).toEqual([null, ...paths]);
  expect(device.requests).toEqual(Array(3).fill("POST /files/signatures"));
  device.network = NETWORKS.offline;
  expect(await collected()).toEqual([null, ...paths]);
});

test("a signature that is not the one asked for is not used", async () => {
  const { device, collected } = await signedElsewhere(1);
  device.network = async (_request, send) => {
    const response = await send();
    return { ...response, data: response.data.replace(" 90", " 91") };
  };

  expect(await collected()).toEqual([null, null]);
});

test("a server that can't send them together is asked for each", async () => {
  const { device, paths, collected } = await signedElsewhere(2);
  device.network = (request, send) =>
    send(Object.assign(request, { url: request.url.replace("signatures", "unknown") }));

  expect(await collected()).toEqual([null, ...paths]);
});
