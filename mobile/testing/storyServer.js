import { HOUR, MINUTE, REMOVED } from "@practicum-logbook/domain";
import { handBackOf, push } from "../../backend/testing/work.js";
import { noteDecision, noteDisturbed } from "./storyLedger.js";
import { markOf, NAMING } from "./storyRecords.js";
import { pickOnServer, syncThrough } from "./storySteps.js";

/** The events that happen on the server, which a phone learns of only when it syncs. */
export const ON_SERVER = {
  async decideOnline(world, device, dice) {
    const record = await pickOnServer(world, dice, "submitted");
    if (!record) return;
    const decision = dice.flag ? "approve" : "reject";
    await world.program.decide(record.id, decision);
    await noteDecision(world.ledger, device.phone, record, decision);
  },
  async correctOnline(world, _device, { pick }) {
    const entry = await pickOnServer(world, { kind: "entry", pick }, "submitted");
    if (!entry) return;
    const narrative = `corrected ${(world.saves += 1)}`;
    await world.program.correct(entry.id, { narrative });
    const { corrected } = world.ledger;
    corrected.set(narrative, corrected.get(markOf(entry)) ?? markOf(entry));
    world.ledger.kept.delete(markOf(entry));
    noteDisturbed(world.ledger, entry);
  },
  async redact(world, device, { pick, flag }) {
    const entry = await pickOnServer(world, { kind: "entry", pick }, "submitted", "verified", "rejected");
    const [mark, name] = entry?.narrative.split(NAMING) ?? [];
    if (!name || name === REMOVED) return;
    await world.program.redact(entry.id, { narrative: mark, photoIds: [] });
    noteDisturbed(world.ledger, entry);
    if (!flag) return;
    // A redaction outlasts a restore only once a phone has it. The first sync may only sign in again.
    for (let syncs = 0; syncs < 2; syncs += 1) await syncThrough(world, device);
    world.ledger.redacted.set(name, entry.id);
  },
  async overrule(world, _device, dice) {
    const record = await pickOnServer(world, dice, "verified");
    if (!record) return;
    await world.program.overrule(record.id);
    world.ledger.overruled.add(markOf(record));
  },
  async disown(world, _device, dice) {
    const record = await pickOnServer(world, dice, "verified", "rejected");
    if (record?.signOffs.at(-1).channel !== "device") return;
    await world.program.disown(record.signOffs.at(-1).id);
    world.ledger.overruled.add(markOf(record));
    // The student may be answering the rejection already.
    if (record.status === "rejected") noteDisturbed(world.ledger, record);
  },
  wait: ({ clock }, _device, { pick }) => clock.advance((pick % 6) * HOUR),
  async backUp(world) {
    world.backup = await world.server.backUp();
  },
  async restore(world, _device, { flag }) {
    await world.server.restore(world.backup, { losesRulings: flag });
    world.clock.advance(16 * MINUTE);
  },
  // A student with a changed app verifies their own work.
  async forge(world, _device, dice) {
    const copy = await pickOnServer(world, dice, "draft", "submitted", "rejected");
    if (!copy) return;
    const { id: preceptorId, name: preceptorName } = world.program.preceptor;
    const at = new Date(world.clock.now() + HOUR).toISOString();
    const id = `forged-${(world.saves += 1)}`;
    const approval = { id, preceptorId, preceptorName, decision: "approve", comment: "", signedAt: at };
    const forged = {
      ...copy,
      status: "verified",
      updatedAt: at,
      signOffs: [...copy.signOffs, { ...approval, channel: "online", signatureId: null, verified: true }],
      history: [...copy.history, { status: "verified", at, actorName: preceptorName, signOffId: id }],
    };
    await world.program.asStudent((session) => push(session, handBackOf(forged)));
  },
};
