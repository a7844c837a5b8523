import { isContact, MINUTE, RuleError } from "@practicum-logbook/domain";
import { saveEntryForm } from "../src/services/logbook/entryForm.service.js";
import { autosaveForm, discardForm, saveForm } from "../src/services/logbook/form.service.js";
import { deleteRecord, submitRecord } from "../src/services/logbook/record.service.js";
import { endShift, getAttendance, startShift } from "../src/services/logbook/shift.service.js";
import { getSkills } from "../src/services/program/skill.service.js";
import { logPatient, saveChanged, ticksFor } from "./patients.js";
import { notingAnswers } from "./storyLedger.js";
import { KINDS, markOf } from "./storyRecords.js";
import { SIGNING } from "./storySigning.js";
import { oneOf, pickOnPhone, syncThrough } from "./storySteps.js";
import { typedIn } from "./student.js";

const SHIFT_RULES = ["overlap", "forgotten_shift"];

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

/** The events in which a student writes their logbook. */
export const LOGGING = {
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
    for (const device of devices) await LOGGING.log(world, device, { ...dice, flag: true });
    for (const [at, device] of devices.entries()) {
      if (dice.pick & (1 << at)) await SIGNING.sign(world, device, { ...dice, pick: dice.pick >> 2 });
      await syncThrough(world, device);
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
    await LOGGING.startEditing(world, device, dice);
    await LOGGING.finishEditing(world, device, dice);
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
};
