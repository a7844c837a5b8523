import { DAY, HOUR, MINUTE, RuleError } from "@practicum-logbook/domain";
import { openEntryForm } from "../src/services/entry.service.js";
import { autosaveForm, saveForm } from "../src/services/form.service.js";
import { addPhoto } from "../src/services/photo.service.js";
import { deleteRecord, submitRecord } from "../src/services/record.service.js";
import { getConflict, keepServerCopy, resubmitMine } from "../src/services/sync/conflict.service.js";
import { listWaiting, skipFailedPhotos } from "../src/services/sync/status.service.js";
import { sync } from "../src/services/sync/sync.service.js";
import { Killed, NETWORKS } from "./device.js";
import { logEntry, mistyping, pendingCount, signOff, typedIn, wholeLog } from "./student.js";
import { aPhoto } from "./world.js";

// Random days in a student's life. Every save writes a narrative that is used nowhere else, and the ledger
// follows each one: it may go only when somebody who could see it chose to replace or delete it.

/**
 * @typedef {object} Ledger
 * @property {Set<string>} kept narratives that must reach the server
 * @property {Set<string>} submitted narratives that must not end as drafts
 * @property {Set<string>} signedRight narratives approved on a phone with the right PIN
 * @property {Set<string>} approvedOnline
 * @property {Set<string>} overruled narratives that were rejected or disowned, so need not end as verified
 * @property {number} conflicts
 * @property {boolean} disturbed staff edited an entry, or the server was restored
 */

/** @typedef {{ phone: number, pick: number, flag: boolean }} Dice */

const oneOf = (list, pick) => list[pick % list.length];

async function pickEntry({ phone }, pick, ...statuses) {
  const entries = await wholeLog(phone);
  return oneOf(
    entries.filter(({ status, syncState }) => statuses.includes(status) && syncState !== "conflict"),
    pick,
  );
}

async function pickOnServer({ program }, pick, status) {
  return oneOf(
    (await program.serverEntries()).filter((entry) => entry.status === status),
    pick,
  );
}

function noteSaved({ ledger }, { narrative, status }) {
  ledger.kept.add(narrative);
  if (status === "submitted") ledger.submitted.add(narrative);
}

async function newContent(world, { phone }, pick) {
  const photoIds = pick % 4 === 0 ? [await addPhoto(phone, aPhoto())] : [];
  return { narrative: `text ${(world.texts += 1)}`, photoIds };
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

async function settleConflicts({ ledger }, { phone }, keepMine) {
  for (const { id } of (await wholeLog(phone)).filter(({ syncState }) => syncState === "conflict")) {
    const { mine, theirs, becomesNewDraft } = await getConflict(phone, id);
    ledger.conflicts += 1;
    if (!keepMine) ledger.kept.delete(mine.narrative);
    else if (!becomesNewDraft) ledger.kept.delete(theirs.narrative);
    else {
      ledger.submitted.delete(mine.narrative);
      ledger.overruled.add(mine.narrative);
    }
    await (keepMine ? resubmitMine : keepServerCopy)(phone, id);
  }
}

// A photo that the student removed on the phone which took it is gone for the other phone's copy too.
async function giveUpOnLostPhotos({ phone }) {
  for (const { id, waiting } of (await listWaiting(phone)).items) {
    if (waiting.canSkipPhotos && waiting.reason.includes("missing")) await skipFailedPhotos(phone, id);
  }
}

/** What can happen. Each takes the world, the phone that it happens on, and the dice. */
export const EVENTS = {
  async log(world, device, { pick, flag }) {
    noteSaved(
      world,
      await logEntry(device.phone, await newContent(world, device, pick), flag ? "submitted" : "draft"),
    );
  },
  async startEditing(world, device, { pick }) {
    const entry = !device.form && (await pickEntry(device, pick, "draft", "rejected"));
    if (!entry) return;
    device.form = typedIn(
      await openEntryForm(device.phone, { id: entry.id }),
      await newContent(world, device, pick),
    );
    await autosaveForm(device.phone, device.form);
  },
  async finishEditing(world, device, { flag }) {
    const { form } = device;
    if (!form) return;
    device.form = null;
    noteSaved(world, await saveForm(device.phone, form, flag ? "submitted" : "draft"));
    world.ledger.kept.delete(form.base.narrative);
  },
  async edit(world, device, dice) {
    await EVENTS.startEditing(world, device, dice);
    await EVENTS.finishEditing(world, device, dice);
  },
  async submit({ ledger }, device, { pick }) {
    const entry = !device.form && (await pickEntry(device, pick, "draft", "rejected"));
    if (entry) ledger.submitted.add((await submitRecord(device.phone, entry.id)).narrative);
  },
  async delete({ ledger }, device, { pick }) {
    const entry = !device.form && (await pickEntry(device, pick, "draft"));
    if (!entry) return;
    await deleteRecord(device.phone, entry.id);
    ledger.kept.delete(entry.narrative);
  },
  async sign({ ledger, program }, device, { pick, flag }) {
    const entry = await pickEntry(device, pick, "submitted");
    if (!entry) return;
    const rightPin = pick % 3 !== 0;
    const verdict = flag || pick % 2 ? {} : { decision: "reject", comment: "Again, please." };
    try {
      await signOff(
        device.phone,
        [entry.id],
        rightPin ? program.preceptor : mistyping(program.preceptor),
        verdict,
      );
    } catch (error) {
      if (error instanceof RuleError && error.fields.preceptor) return;
      throw error;
    }
    if (rightPin) ledger[verdict.decision ? "overruled" : "signedRight"].add(entry.narrative);
  },
  resolve: (world, device, { flag }) => settleConflicts(world, device, flag),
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
    await EVENTS.edit(world, device, { ...dice, pick: 0 });
  },
  serverError: (world, device, { pick }) =>
    syncThrough(world, device, failingOnce(NETWORKS.answering(500, ""), pick % 3)),
  editWhileSyncing: (world, device, dice) => whileSyncing("edit", world, device, dice),
  actWhileSyncing: (world, device, dice) =>
    whileSyncing(
      oneOf(["submit", "delete", "sign", "resolve", "decideOnline"], dice.pick),
      world,
      device,
      dice,
    ),
  restoreWhileSyncing: (world, device, dice) => whileSyncing("restore", world, device, dice),
  async kill(_world, device, { pick }) {
    device.killAfter(pick);
    await sync(device.phone, { now: true }).catch((error) => {
      if (!(error instanceof Killed)) throw error;
    });
    await device.restart();
  },
  async decideOnline(world, _device, { pick, flag }) {
    const entry = await pickOnServer(world, pick, "submitted");
    if (!entry) return;
    await world.program.decide(entry.id, flag ? "approve" : "reject");
    world.ledger[flag ? "approvedOnline" : "overruled"].add(entry.narrative);
  },
  async correctOnline(world, _device, { pick }) {
    const entry = await pickOnServer(world, pick, "submitted");
    if (!entry) return;
    await world.program.correct(entry.id, { narrative: `corrected ${(world.texts += 1)}` });
    world.ledger.kept.delete(entry.narrative);
    world.ledger.disturbed = true;
  },
  async disown(world, _device, { pick }) {
    const entry = await pickOnServer(world, pick, "verified");
    if (entry?.signOffs.at(-1).channel !== "device") return;
    await world.program.disown(entry.signOffs.at(-1).id);
    world.ledger.overruled.add(entry.narrative);
  },
  wait: ({ clock }, _device, { pick }) => clock.advance((pick % 6) * HOUR),
  async backUp(world) {
    world.backup = await world.server.backUp();
  },
  async restore(world) {
    await world.server.restore(world.backup);
    world.clock.advance(16 * MINUTE);
    world.ledger.disturbed = true;
  },
};

/**
 * Plays some events, then lets the faults stop and every phone sync until nothing changes.
 * @param {object} start a world from `createWorld`
 * @param {{ twoPhones: boolean, keepMine: boolean, events: ({ name: string } & Dice)[] }} story
 * @returns {Promise<{ ledger: Ledger, phones: object[] }>}
 */
export async function simulate(start, { twoPhones, keepMine, events }) {
  const sets = ["kept", "submitted", "signedRight", "approvedOnline", "overruled"].map((name) => [
    name,
    new Set(),
  ]);
  const world = {
    ...start,
    texts: 0,
    ledger: { ...Object.fromEntries(sets), conflicts: 0, disturbed: false },
  };
  const devices = twoPhones ? [world.device, await world.program.addPhone()] : [world.device];
  await EVENTS.backUp(world);

  for (const event of events) await EVENTS[event.name](world, oneOf(devices, event.phone), event);

  for (const device of devices) await EVENTS.finishEditing(world, device, { flag: false });
  for (let round = 0, quietRounds = 0; round < 12 && quietRounds < 2; round += 1) {
    let busy = false;
    for (const device of devices) {
      device.requests.length = 0;
      await EVENTS.sync(world, device);
      busy ||= device.requests.length > 1 || (await pendingCount(device.phone)) > 0;
      await settleConflicts(world, device, keepMine);
      if (twoPhones) await giveUpOnLostPhotos(device);
    }
    quietRounds = busy ? 0 : quietRounds + 1;
    // A lock on a PIN lasts until the next day.
    if (busy && round > 1) world.clock.advance(round % 3 === 0 ? DAY : 0);
  }
  return { ledger: world.ledger, phones: devices.map(({ phone }) => phone) };
}
