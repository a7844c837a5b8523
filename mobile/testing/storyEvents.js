import { HOUR, isContact, MINUTE, RuleError } from "@practicum-logbook/domain";
import { saveEntryForm } from "../src/services/logbook/entryForm.service.js";
import { autosaveForm, discardForm, saveForm } from "../src/services/logbook/form.service.js";
import {
  deleteRecord,
  submitRecord,
  takeBackSubmission,
  withdrawSignOff,
} from "../src/services/logbook/record.service.js";
import { endShift, getAttendance, startShift } from "../src/services/logbook/shift.service.js";
import { getSkills } from "../src/services/program/skill.service.js";
import { getConflict, keepServerCopy, resubmitMine } from "../src/services/sync/conflict.service.js";
import { sync } from "../src/services/sync/sync.service.js";
import { handBackOf, push } from "../../backend/testing/work.js";
import { Killed, NETWORKS } from "./device.js";
import { logPatient, saveChanged, ticksFor } from "./patients.js";
import { guestConfirms, guestSigns } from "./storyGuests.js";
import { noteDecision, notingAnswers } from "./storyLedger.js";
import { allRecords, KINDS, markOf, NAMING } from "./storyRecords.js";
import { mistyping, signOff, typedIn } from "./student.js";

/** @typedef {{ phone: number, kind: "entry" | "shift", pick: number, flag: boolean }} Dice */

const SHIFT_RULES = ["overlap", "forgotten_shift"];

const oneOf = (list, pick) => list[pick % list.length];

async function pickOnPhone({ phone }, { kind, pick }, ...statuses) {
  const records = await KINDS[kind].onPhone(phone);
  return oneOf(
    records.filter(({ status, syncState }) => statuses.includes(status) && syncState !== "conflict"),
    pick,
  );
}

async function pickOnServer({ program }, { kind, pick }, ...statuses) {
  return oneOf(
    (await KINDS[kind].onServer(program)).filter(({ status }) => statuses.includes(status)),
    pick,
  );
}

// Notes a save in the ledger, unless the phone turned it down for a shift's times and told the student so.
async function trySaving({ ledger }, saving, replaced) {
  try {
    const record = await saving;
    ledger.savedIds.push(record.id);
    ledger.savedAs.set(markOf(record), record.id);
    if (replaced) ledger.kept.delete(markOf(replaced));
    ledger.kept.add(markOf(record));
    if (record.status === "submitted") ledger.submitted.add(markOf(record));
    return true;
  } catch (error) {
    if (error instanceof RuleError && (SHIFT_RULES.includes(error.code) || error.fields.end)) return false;
    throw error;
  }
}

// The ledger follows each of a patient's entries by a narrative of its own.
function markedSkill(world, at) {
  const narrative = `skill ${(world.saves += 1)}`;
  world.ledger.kept.add(narrative);
  return { at, narrative };
}

async function syncThrough(world, device, network) {
  device.network = network;
  const { problem } = await sync(device.phone, { now: true });
  device.network = NETWORKS.good;
  if (problem?.kind !== "signed_out") return;
  world.clock.advance(16 * MINUTE);
  await device.signIn(world.program.students[0].email);
}

const failingOnce = (fault, index) => {
  let calls = 0;
  return (request, send) => ((calls += 1) === index + 1 ? fault(request, send) : send());
};

// Plays an event while one of a run's requests, or its reply, is on the way.
function whileSyncing(name, world, device, dice) {
  const play = () => EVENTS[name](world, device, dice);
  const during = async (_request, send) => (dice.pick < 30 ? play().then(send) : send().finally(play));
  return syncThrough(world, device, failingOnce(during, dice.pick % 2));
}

/**
 * Takes the way out of a refusal: a submission goes back to draft, or a sign-off is withdrawn.
 * @param {object} world
 * @param {object} device
 * @param {object} record as `getRecord` gives it
 */
export async function giveIn({ ledger }, { phone }, record) {
  const { canTakeBack } = record.waiting;
  await (canTakeBack ? takeBackSubmission : withdrawSignOff)(phone, record.id);
  if (canTakeBack) ledger.submitted.delete(markOf(record));
  ledger.overruled.add(markOf(record));
}

/** What can happen. Each takes the world, the phone that it happens on, and the dice. */
export const EVENTS = {
  async log(world, { phone }, { kind, pick, flag }) {
    const content = await KINDS[kind].newContent(world, phone, pick);
    await trySaving(world, KINDS[kind].add(phone, content, flag ? "submitted" : "draft"));
  },
  async logPatient(world, { phone }, { kind, pick, flag }) {
    if (kind !== "entry") return;
    const content = await KINDS.entry.newContent(world, phone, pick);
    const skills = [0, 1].map((at) => markedSkill(world, at));
    await trySaving(world, logPatient(phone, skills, content, flag ? "submitted" : "draft"));
  },
  async addForgottenSkill(world, { phone, form }, { pick, flag }) {
    const records = await KINDS.entry.onPhone(phone);
    const contact =
      !form &&
      oneOf(
        records.filter((it) => isContact(it) && it.syncState !== "conflict"),
        pick,
      );
    if (!contact) return;
    const logged = records.filter(({ contactId }) => contactId === contact.id).map(({ skillId }) => skillId);
    const at = (await getSkills(phone)).skills.findIndex(({ id }) => !logged.includes(id));
    const more = await ticksFor(phone, [markedSkill(world, at)]);
    const adding = ({ ticks }) => ({ ticks: [...ticks, ...more] });
    const opened = await KINDS.entry.open(phone, contact.id);
    await notingAnswers(world.ledger, phone, () =>
      saveChanged(phone, opened, adding, flag ? "submitted" : "draft"),
    );
  },
  // Neither phone knows of the other's, so two shifts overlap. Either may be signed before it is sent.
  async logOnBothPhones(world, _device, dice) {
    const devices = dice.phone ? world.devices.toReversed() : world.devices;
    for (const device of devices) await EVENTS.log(world, device, { ...dice, flag: true });
    for (const [at, device] of devices.entries()) {
      if (dice.pick & (1 << at)) await EVENTS.sign(world, device, { ...dice, pick: dice.pick >> 2 });
      await EVENTS.sync(world, device);
    }
  },
  async startEditing(world, device, dice) {
    const record = !device.form && (await pickOnPhone(device, dice, "draft", "rejected"));
    if (!record) return;
    const { open, newContent } = KINDS[dice.kind];
    const { phone } = device;
    device.form = typedIn(await open(phone, record.id), await newContent(world, phone, dice.pick));
    await autosaveForm(phone, device.form);
  },
  async finishEditing(world, device, { flag }) {
    const { form, phone } = device;
    if (!form) return;
    device.form = null;
    const save = form.recordType === "entry" ? saveEntryForm : saveForm;
    const saving = notingAnswers(world.ledger, phone, () => save(phone, form, flag ? "submitted" : "draft"));
    const saved = await trySaving(world, saving, form.base);
    if (!saved) await discardForm(phone, form.values.id);
  },
  async edit(world, device, dice) {
    await EVENTS.startEditing(world, device, dice);
    await EVENTS.finishEditing(world, device, dice);
  },
  async startOrEndShift(world, { phone, form }, { kind }) {
    if (kind !== "shift" || form) return;
    world.clock.advance(MINUTE);
    const { openShift } = await getAttendance(phone);
    await trySaving(world, (openShift ? endShift : startShift)(phone, { confirmedLong: true }), openShift);
  },
  async submit(world, device, dice) {
    const record = !device.form && (await pickOnPhone(device, dice, "draft", "rejected"));
    if (!record) return;
    // Submitting makes no new promise about content that somebody has chosen to replace.
    const replaced = !world.ledger.kept.has(markOf(record));
    await trySaving(world, submitRecord(device.phone, record.id));
    if (replaced) world.ledger.kept.delete(markOf(record));
  },
  async delete({ ledger }, device, dice) {
    const record = !device.form && (await pickOnPhone(device, dice, "draft"));
    if (!record) return;
    await deleteRecord(device.phone, record.id);
    ledger.deletedIds.add(record.id);
    ledger.kept.delete(markOf(record));
  },
  async sign({ ledger, program: { preceptor } }, device, dice) {
    const record = await pickOnPhone(device, dice, "submitted");
    if (!record) return;
    const rightPin = dice.pick % 3 !== 0;
    const verdict = dice.flag || dice.pick % 2 ? {} : { decision: "reject", comment: "Again, please." };
    try {
      await signOff(device.phone, [record.id], rightPin ? preceptor : mistyping(preceptor), {
        ...verdict,
        answers: { mark: markOf(record) },
      });
    } catch (error) {
      if (error instanceof RuleError && error.fields.preceptor) return;
      throw error;
    }
    ledger.asked.delete(markOf(record));
    if (dice.kind === "shift" && verdict.decision) ledger.sentBack.add(markOf(record));
    if (rightPin) ledger[verdict.decision ? "overruled" : "signedRight"].add(markOf(record));
    // The phone frees a rejected shift's hours at once, and a wrong PIN takes them back.
    else ledger.disturbed ||= dice.kind === "shift" && Boolean(verdict.decision);
  },
  async guestSigns(world, device, dice) {
    const record = await pickOnPhone(device, dice, "submitted");
    if (record) await guestSigns(world, device.phone, record, dice);
    if (dice.flag) await EVENTS.sync(world, device);
  },
  guestConfirms: (world, { phone }, dice) => guestConfirms(world, phone, dice),
  // A request needs three steps to be decided, which few stories would take by chance.
  async guestSignsAndConfirms(world, device, dice) {
    await EVENTS.guestSigns(world, device, { ...dice, flag: true });
    await EVENTS.guestConfirms(world, device, dice);
    if (dice.flag) await EVENTS.sync(world, device);
  },
  async takeBack({ ledger }, device, dice) {
    const record = await pickOnPhone(device, dice, "submitted");
    if (!record) return;
    await takeBackSubmission(device.phone, record.id);
    ledger.submitted.delete(markOf(record));
    ledger.takenBack.add(markOf(record));
    // A sign-off on the other phone may now come too late.
    ledger.overruled.add(markOf(record));
  },
  // Whichever reaches the server first wins: the take-back, or a decision online or on the other phone.
  async raceTakeBack(world, device, dice) {
    const other = world.devices.find((one) => one !== device) ?? device;
    await EVENTS.log(world, device, { ...dice, flag: true });
    for (const each of [device, other]) await EVENTS.sync(world, each);
    await EVENTS.takeBack(world, device, dice);
    await EVENTS[oneOf(["decideOnline", "sign", "takeBack"], dice.pick >> 2)](world, other, dice);
    for (const each of dice.pick & 2 ? [device, other] : [other, device]) await EVENTS.sync(world, each);
  },
  async rejectAndSync(world, device, dice) {
    await EVENTS.sign(world, device, { ...dice, pick: dice.pick - (dice.pick % 6) + 2, flag: false });
    await EVENTS.sync(world, device);
  },
  async giveIn(world, device, { pick }) {
    const records = await allRecords(device.phone);
    const refused = records.filter(({ waiting }) => waiting?.canTakeBack || waiting?.canWithdraw);
    if (refused.length > 0) await giveIn(world, device, oneOf(refused, pick));
  },
  async resolve({ ledger }, { phone }, { flag: keepMine }) {
    for (const { id } of (await allRecords(phone)).filter(({ syncState }) => syncState === "conflict")) {
      const { mine, theirs, becomesNewDraft } = await getConflict(phone, id);
      ledger.conflicts += 1;
      if (!keepMine) ledger.kept.delete(markOf(mine));
      else if (!becomesNewDraft) ledger.kept.delete(markOf(theirs));
      else {
        ledger.submitted.delete(markOf(mine));
        ledger.overruled.add(markOf(mine));
      }
      if (keepMine && !becomesNewDraft) ledger.savedIds.push(id);
      await (keepMine ? resubmitMine : keepServerCopy)(phone, id);
    }
  },
  sync: (world, device) => syncThrough(world, device, NETWORKS.good),
  loseRequest: (world, device, { pick }) =>
    syncThrough(world, device, failingOnce(NETWORKS.offline, pick % 3)),
  loseReply: (world, device, { pick }) =>
    syncThrough(world, device, failingOnce(NETWORKS.losingReplies, pick % 3)),
  // The server holds a change that the phone thinks unsent, and the student goes on from it.
  async editAfterLostReply(world, device, dice) {
    await EVENTS.log(world, device, { ...dice, flag: false });
    await syncThrough(world, device, (request, send) =>
      request.data?.items ? NETWORKS.losingReplies(request, send) : send(),
    );
    await EVENTS.edit(world, device, { ...dice, pick: dice.kind === "entry" ? 0 : dice.pick });
  },
  serverError: (world, device, { pick }) =>
    syncThrough(world, device, failingOnce(NETWORKS.answering(500, ""), pick % 3)),
  editWhileSyncing: (world, device, dice) => whileSyncing("edit", world, device, dice),
  actWhileSyncing(world, device, dice) {
    const names = [
      "submit",
      "delete",
      "sign",
      "resolve",
      "decideOnline",
      "giveIn",
      "startOrEndShift",
      "takeBack",
    ];
    return whileSyncing(oneOf(names, dice.pick), world, device, dice);
  },
  restoreWhileSyncing: (world, device, dice) => whileSyncing("restore", world, device, dice),
  async kill(_world, device, { pick }) {
    device.killAfter(pick);
    await sync(device.phone, { now: true }).catch((error) => {
      if (!(error instanceof Killed)) throw error;
    });
    await device.restart();
  },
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
    await world.program.correct(entry.id, { narrative: `corrected ${(world.saves += 1)}` });
    world.ledger.kept.delete(markOf(entry));
    world.ledger.disturbed = true;
  },
  async redact(world, device, { pick, flag }) {
    const entry = await pickOnServer(world, { kind: "entry", pick }, "submitted", "verified", "rejected");
    const [mark, name] = entry?.narrative.split(NAMING) ?? [];
    if (!name) return;
    await world.program.redact(entry.id, { narrative: mark, photoIds: [] });
    world.ledger.disturbed = true;
    if (!flag) return;
    // A redaction outlasts a restore only once a phone has it. The first sync may only sign in again.
    for (let syncs = 0; syncs < 2; syncs += 1) await EVENTS.sync(world, device);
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
    world.ledger.disturbed ||= record.status === "rejected";
  },
  wait: ({ clock }, _device, { pick }) => clock.advance((pick % 6) * HOUR),
  async backUp(world) {
    world.backup = await world.server.backUp();
  },
  async restore(world) {
    await world.server.restore(world.backup);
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
