import { entryCopySchema, hashContent, HOUR, pushReplySchema } from "@practicum-logbook/domain";
import { beforeEach, describe, expect, test } from "vitest";
import { aClass, addStaff, useServer } from "../../testing/fixture.js";
import {
  aPhoto,
  changeOf,
  copyOf,
  entryOf,
  failuresOf,
  outcomes,
  pull,
  push,
  shiftOf,
  signEach,
  signed,
  signOffItem,
  sitWith,
  store,
  submitEntries,
  upload,
} from "../../testing/work.js";
import { addPinKey } from "../../src/config/secretsFile.js";
import { newServerId, nodeCrypto } from "../../src/utils/crypto.js";
import { rotatePinKey } from "../../src/services/signOff/pin.service.js";
import { utcStamp } from "../../src/utils/time.js";

const server = useServer();

let student, classmate, preceptor, otherPreceptor, coordinator, entry;
beforeEach(async () => {
  ({ student, classmate, preceptor, otherPreceptor, coordinator } = await aClass(server));
  [entry] = await submitEntries(student, 1);
});

describe("a sign-off on the student's phone", () => {
  test("with the right PIN verifies and scores the entry, once however often it is sent", async () => {
    const item = await signed(student, preceptor, entry, { comment: "Smooth." });

    const reply = await student.ask("POST /sync/push", { items: [item] });

    expect(pushReplySchema.parse(reply).results[0]).toMatchObject({
      result: "accepted",
      revision: 2,
      record: {
        status: "verified",
        score: 100,
        signOffs: [{ id: item.id, preceptorName: preceptor.name, channel: "device", verified: true }],
        history: [
          { status: "submitted" },
          { status: "verified", signOffId: item.id, actorName: preceptor.name },
        ],
      },
    });
    expect(await push(student, item)).toEqual(reply.results);
    const page = await pull(student);
    expect(page.messages).toMatchObject([{ body: "Smooth.", entryId: entry.id, signOffId: item.id }]);
    expect(JSON.stringify(page)).not.toMatch(/pinProof|sittingPublic/);
  });

  test("can ride with its submission, and its rejection with the next round, in one request", async () => {
    const shift = shiftOf(student, 9, 1);
    const rejection = await signed(student, preceptor, shift, {
      decision: "reject",
      comment: "You left early.",
    });
    const shorter = { ...shiftOf(student, 9, 2), id: shift.id };

    const results = await push(
      student,
      changeOf(shift),
      rejection,
      changeOf(shorter),
      await signed(student, preceptor, shorter),
    );

    expect(results.map(({ revision }) => revision)).toEqual([1, 2, 3, 4]);
    expect([results[1].record.status, results[3].record.status]).toEqual(["rejected", "verified"]);
  });

  test("with a wrong PIN leaves the entry waiting, says why, and counts once if it is sent again", async () => {
    const item = await signed(student, preceptor, entry, { pin: "909091" });

    const results = await push(student, item);

    expect(results).toMatchObject([{ result: "pin_failed", error: { code: "wrong_pin" } }]);
    expect(entryCopySchema.parse(results[0].record)).toMatchObject({ status: "submitted", signOffs: [] });
    expect(await push(student, item)).toEqual(results);
    expect(await failuresOf(preceptor)).toBe(1);
    expect((await preceptor.ask("GET /staff/review")).entries).toMatchObject([{ id: entry.id }]);
    expect(outcomes(await push(student, await signed(student, preceptor, entry)))).toEqual(["accepted"]);
  });

  test("that can't be checked is refused, and not counted", async () => {
    const sign = await sitWith(student, preceptor);
    const good = await sign(entry);
    const [unlisted, pinless] = [await addStaff(server, student, "preceptor"), otherPreceptor];
    await unlisted.ask("PUT /staff/pin", { pin: preceptor.pin });
    await server.context.db("pins").where({ preceptorId: pinless.id }).delete();
    const [photoId] = await upload(student, aPhoto());
    const [version, keyId, sittingPublic, mac] = good.pinProof.split(".");
    const cases = [
      ["not_found", await sign((await submitEntries(classmate, 1))[0])],
      ["not_found", { ...good, entryId: null, shiftId: entry.id }],
      ["unknown_preceptor", { ...good, preceptorId: unlisted.id }],
      ["no_pin", { ...good, preceptorId: pinless.id }],
      ["invalid", { ...good, decision: "reject", comment: " " }],
      ["signature_missing", { ...good, signatureId: "0".repeat(64) }],
      ["signature_missing", { ...good, signatureId: photoId }],
      ["invalid", { ...good, pinProof: "123456" }],
      ["invalid", { ...good, pinProof: [version, keyId, "0".repeat(64), mac].join(".") }],
      ["unknown_pin_key", { ...good, pinProof: [version, "other", sittingPublic, mac].join(".") }],
    ];

    for (const [code, signOff] of cases) {
      expect(await push(student, signOffItem(signOff))).toEqual([
        { id: signOff.id, result: "refused", error: { code, message: expect.any(String) } },
      ]);
    }
    expect(await failuresOf(preceptor)).toBe(0);
  });

  test("of an entry that an instructor has since corrected is a conflict, not a wrong PIN", async () => {
    const item = await signed(student, preceptor, entry);
    await coordinator.ask(`PATCH /staff/entries/${entry.id}`, { revision: 1, role: "assisted" });

    expect(await push(student, item)).toMatchObject([{ result: "conflict", record: { role: "assisted" } }]);
    expect(await failuresOf(preceptor)).toBe(0);
  });

  test("made under an old server key still counts after a rotation, and phones get the new key", async () => {
    const { cursor } = await pull(student);
    const keyId = addPinKey(server.context.settings.secretsFile);
    expect((await pull(student)).reference.pinKey).toEqual(student.pinKey);
    const underOldKey = await signed(student, preceptor, entry);

    await rotatePinKey(server.context, keyId);

    student.pinKey = (await pull(student, cursor)).reference.pinKey;
    expect(student.pinKey.id).toBe(keyId);
    const underNewKey = await signed(student, preceptor, (await submitEntries(student, 1))[0]);
    expect(outcomes(await push(student, underOldKey, underNewKey))).toEqual(["accepted", "accepted"]);
  });
});

describe("forgery", () => {
  test.each(["id", "preceptorId", "decision", "comment", "signedAt", "signatureId"])(
    "changing a sign-off's %s verifies nothing",
    async (field) => {
      const signOff = await (
        await sitWith(student, preceptor)
      )(entry, { decision: "reject", comment: "Unsafe." });
      const another = await (await sitWith(student, otherPreceptor))(entry, { signedAt: utcStamp(0) });

      const results = await push(
        student,
        signOffItem({
          ...signOff,
          [field]: another[field],
          ...(field === "comment" && { comment: "Fine." }),
        }),
      );

      expect(results).toMatchObject([{ result: "pin_failed", record: { status: "submitted" } }]);
    },
  );

  test.each([
    ["id", () => newServerId()],
    ["type", () => "patient_contact"],
    ["skillId", () => student.skills[1].id],
    ["occurredAt", () => utcStamp(server.clock.now() - HOUR)],
    ["role", () => "assisted"],
    ["patientAgeBand", () => "neonate"],
    ["patientSex", () => "male"],
    ["narrative", () => "Better than it was."],
    ["photoIds", () => ["a".repeat(64)]],
  ])("a proof does not cover a record with another %s", async (field, makeValue) => {
    const shown = entryOf(student);
    const signOff = await (await sitWith(student, preceptor))(shown);
    const [forged] = await store(student, { ...shown, [field]: makeValue() });
    const moved = { ...signOff, id: newServerId(), entryId: forged.id };
    const rehashed = {
      ...signOff,
      entryId: forged.id,
      contentHash: await hashContent(nodeCrypto, "entry", student.id, forged),
    };

    expect(outcomes(await push(student, signOffItem(rehashed)))).toEqual(["wrong_pin"]);
    expect(outcomes(await push(student, signOffItem(moved)))).toEqual(["conflict"]);
    expect(await copyOf(student, forged)).toMatchObject({ status: "submitted" });
  });

  test("a disowned proof can't be used again, and neither can the rest of its sitting", async () => {
    const [kept] = await submitEntries(student, 1);
    const [used, heldBack] = await signEach(await sitWith(student, preceptor), [entry, kept]);
    await push(student, used);
    await preceptor.ask(`POST /staff/sign-offs/${used.id}/disown`);

    const results = await push(student, used, signOffItem(used.record, newServerId()), heldBack);

    expect(outcomes(results)).toEqual(["accepted", "conflict", "sitting_disowned"]);
    expect(results.map(({ record }) => record.status)).toEqual(Array(3).fill("submitted"));
    expect(await failuresOf(preceptor)).toBe(0);
  });
});
