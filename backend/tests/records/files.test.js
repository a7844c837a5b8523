import { LIMITS, MB, signatureSvg } from "@practicum-logbook/domain";
import { expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import {
  aPhoto,
  changeOf,
  decideOnline,
  deletionOf,
  entryOf,
  formOf,
  pull,
  push,
  signed,
  store,
  submitEntries,
  upload,
  withdrawalOf,
} from "../../testing/work.js";
import { sha256Hex } from "../../src/utils/crypto.js";

const server = useServer({ environment: { STUDENT_STORAGE_MB: 6 } });
const statusFor = async (user, id) => (await user.call(`GET /files/${id}`)).status;
const missing = async (student, ids) => (await student.ask("POST /files/missing", { ids })).missing;

test("a file comes back as it was sent, and sending it twice changes nothing", async () => {
  const { student } = await aClass(server);
  const [photo, signature] = [aPhoto(), signatureSvg("M1 2 Q3,4 5.5 -6")];

  const reply = await student.ask("POST /files", formOf(photo, signature, photo));

  expect(reply.files).toEqual([photo, signature, photo].map((bytes) => ({ id: sha256Hex(bytes) })));
  expect((await student.ask("POST /files", formOf(photo))).head).toBe(reply.head);
  expect((await student.call(`GET /files/${sha256Hex(photo)}`)).bytes).toEqual(photo);
  const { headers } = await student.call(`GET /files/${sha256Hex(signature)}`);
  expect(headers.get("Content-Type")).toContain("image/svg+xml");
  expect(headers.get("Content-Security-Policy")).toContain("sandbox");
  expect(await missing(student, [sha256Hex(photo), "0".repeat(64)])).toEqual(["0".repeat(64)]);
});

test("anything but a JPEG or a plain signature is refused, with the whole upload", async () => {
  const { student } = await aClass(server);
  const bad = [
    "",
    "GIF89a",
    signatureSvg('M1 1"/><script>alert(1)</script><path d="M1 1'),
    signatureSvg("M1 ".repeat(40_000)),
  ];
  const misnamed = new FormData();
  misnamed.append("photo", new Blob([aPhoto()]));
  const cutOff = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

  const replies = [
    ...(await Promise.all(bad.map((bytes) => student.call("POST /files", formOf(aPhoto(), bytes))))),
    await student.call("POST /files", misnamed),
    await student.call("POST /files", {}),
    await student.call("POST /files", cutOff, { "Content-Type": "multipart/form-data; boundary=b" }),
    await student.call("POST /files", cutOff, { "Content-Type": "multipart/form-data" }),
  ];

  expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(400));
  expect((await pull(student)).head).toBe("0.");
});

test("an upload over a limit gets a 413", async () => {
  const { student } = await aClass(server);
  const send = async (...sizes) =>
    (await student.call("POST /files", formOf(...sizes.map(aPhoto)))).error?.code;

  expect(await send(LIMITS.photoBytes + 1)).toBe("too_large");
  expect(await send(...Array(51).fill(10))).toBe("too_large");
  expect(await send(...Array(5).fill(5 * MB), 10)).toBe("too_large");
  expect(await send(...Array(6).fill(5 * MB))).toBe("too_large");
  expect(await send(LIMITS.photoBytes, ...Array(49).fill(10))).toBeUndefined();
  expect((await student.call("POST /files/missing", { ids: Array(1001).fill("0".repeat(64)) })).status).toBe(
    413,
  );
});

test("a student's storage has a limit of its own, which parallel uploads can't pass", async () => {
  const { student, classmate } = await aClass(server);

  const replies = await Promise.all(
    [student, student, classmate].map((who) => who.call("POST /files", formOf(aPhoto(4 * MB)))),
  );

  expect(replies.map(({ error }) => error?.code ?? "stored").sort()).toEqual([
    "storage_full",
    "stored",
    "stored",
  ]);
  expect(replies[2].status).toBe(200);
});

test("photos that fill a student's storage leave room for signatures", async () => {
  const { student } = await aClass(server);
  await upload(student, aPhoto(3 * MB), aPhoto(3 * MB));

  expect(await upload(student, signatureSvg("M1 1 L90 90"))).toHaveLength(1);
  expect((await student.call("POST /files", formOf(aPhoto()))).error.code).toBe("storage_full");
});

test("staff see a photo only on a record that they may see, or once it was signed", async () => {
  const { student, classmate, preceptor, coordinator } = await aClass(server);
  const outsiders = [
    classmate,
    await addStaff(server, student, "preceptor"),
    (await aClass(server)).coordinator,
  ];
  const [id] = await upload(student, aPhoto());
  const seenBy = (users) => Promise.all(users.map((user) => statusFor(user, id)));
  const [draft] = await store(student, entryOf(student, { status: "draft", photoIds: [id] }));
  // Naming someone else's photo opens nothing.
  await store(classmate, entryOf(classmate, { photoIds: [id] }));
  expect(await seenBy([student, preceptor, coordinator])).toEqual([200, 404, 404]);

  await push(student, changeOf({ ...draft, status: "submitted" }, 1));
  expect(await seenBy([preceptor, coordinator, ...outsiders])).toEqual([200, 200, 404, 404, 404]);

  await push(student, withdrawalOf(draft, 2));
  expect(await seenBy([preceptor, coordinator])).toEqual([404, 404]);

  await push(student, changeOf({ ...draft, status: "submitted" }, 3));
  await decideOnline(preceptor, [{ ...draft, revision: 4 }], "reject", "Blurred.");
  await push(student, changeOf(draft, 5));
  expect(await seenBy([preceptor, coordinator, ...outsiders])).toEqual([200, 200, 404, 404, 404]);
});

test("a signature is shown with its record, and to the preceptor it names even if it failed", async () => {
  const { student, preceptor, coordinator } = await aClass(server);
  const outsider = await addStaff(server, student, "preceptor");
  const item = await signed(student, preceptor, (await submitEntries(student, 1))[0], { pin: "909091" });
  const seenBy = (users) => Promise.all(users.map((user) => statusFor(user, item.record.signatureId)));
  expect(await seenBy([preceptor])).toEqual([404]);

  await push(student, item);

  expect(await seenBy([preceptor, coordinator, outsider])).toEqual([200, 200, 404]);
});

test("a photo leaves the server with the last record that uses it", async () => {
  const { student } = await aClass(server);
  const ids = await upload(student, aPhoto(), aPhoto());
  const [own, shared] = ids;
  const drafts = [ids, [shared, shared]].map((photoIds) => entryOf(student, { status: "draft", photoIds }));
  await store(student, ...drafts);

  await student.ask(`DELETE /entries/${drafts[0].id}`);
  expect(await missing(student, ids)).toEqual([own]);

  await push(student, changeOf({ ...drafts[1], photoIds: [] }, 1));
  expect(await missing(student, ids)).toEqual(ids);
});

test("a photo that one push both adds and drops leaves the server too", async () => {
  const { student } = await aClass(server);
  const ids = await upload(student, aPhoto(), aPhoto());
  const [edited, deleted] = ids.map((id) => entryOf(student, { status: "draft", photoIds: [id] }));

  await push(
    student,
    changeOf(edited),
    changeOf({ ...edited, photoIds: [] }),
    changeOf(deleted),
    deletionOf(deleted, 0),
  );

  expect(await missing(student, ids)).toEqual(ids);
});
