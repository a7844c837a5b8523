import { MINUTE } from "@practicum-logbook/domain";
import { beforeEach, expect, test } from "vitest";
import { aClass, useServer } from "../../testing/fixture.js";
import {
  changeOf,
  copyOf,
  decideOnline,
  entryOf,
  pull,
  push,
  signed,
  store,
  submitEntries,
} from "../../testing/work.js";

const server = useServer();
const REJECTION = { decision: "reject", comment: "Not safe yet.", answers: { safety: 1 } };

let student, preceptor, coordinator, entry;
beforeEach(async () => {
  ({ student, preceptor, coordinator } = await aClass(server));
  [entry] = await submitEntries(student, 1);
});

async function signWithWrongPin(verdict) {
  await push(student, await signed(student, { ...preceptor, pin: "000111" }, entry, verdict));
  server.clock.advance(MINUTE);
}

const unconfirmed = async () => (await coordinator.ask("GET /staff/review")).entries[0].unconfirmed;

test("Review has what each signer last said under a PIN that failed", async () => {
  expect(await unconfirmed()).toEqual([]);

  await signWithWrongPin({ comment: "Fine." });
  await signWithWrongPin(REJECTION);

  expect(await unconfirmed()).toMatchObject([
    { ...REJECTION, preceptorId: preceptor.id, failure: "wrong_pin" },
  ]);
});

test("a signer's own later decision replaces their unconfirmed one", async () => {
  await signWithWrongPin(REJECTION);
  await decideOnline(preceptor, [entry], "reject", "Not safe yet.");

  await push(student, changeOf(entry, 2));

  expect(await unconfirmed()).toEqual([]);
});

test("a disowning tells the student once, with a link to the record", async () => {
  await decideOnline(preceptor, [entry]);
  const [{ id }] = (await copyOf(student, entry)).signOffs;

  await preceptor.ask(`POST /staff/sign-offs/${id}/disown`);
  await preceptor.ask(`POST /staff/sign-offs/${id}/disown`);

  expect((await pull(student)).messages).toMatchObject([
    { kind: "feedback", entryId: entry.id, body: expect.stringMatching(/no longer counts.*signed again/) },
  ]);
});

test("an approval under a PIN that failed does not hide a rejection", async () => {
  await signWithWrongPin(REJECTION);
  await signWithWrongPin({ comment: "Fine." });

  expect(await unconfirmed()).toMatchObject([REJECTION, { decision: "approve" }]);
});

test("a pull brings such a rejection, and brings it again once it is redacted", async () => {
  [entry] = await store(student, entryOf(student, { narrative: "Helped Zebedee walk." }));
  const before = await pull(student);
  await signWithWrongPin({ ...REJECTION, comment: "Zebedee fell." });

  const { reference, cursor } = await student.ask(`GET /sync/pull?since=${before.cursor}`);
  expect(reference.unconfirmedRejections).toMatchObject([{ recordId: entry.id, comment: "Zebedee fell." }]);

  await coordinator.ask("POST /staff/redactions", {
    entryId: entry.id,
    photoIds: [],
    narrative: "Helped a patient walk.",
    reason: "A name.",
    revision: 1,
  });

  const after = await student.ask(`GET /sync/pull?since=${cursor}`);
  expect(after.reference.unconfirmedRejections).toMatchObject([{ comment: "[removed] fell." }]);
});
