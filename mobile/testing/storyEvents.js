import { takeBackSubmission, withdrawSignOff } from "../src/services/logbook/record.service.js";
import { getConflict, keepServerCopy, resubmitMine } from "../src/services/sync/conflict.service.js";
import { sync } from "../src/services/sync/sync.service.js";
import { Killed, NETWORKS } from "./device.js";
import { noteConflict, noteShown } from "./storyLedger.js";
import { LOGGING } from "./storyLogging.js";
import { allRecords, markOf } from "./storyRecords.js";
import { ON_SERVER } from "./storyServer.js";
import { SIGNING } from "./storySigning.js";
import { oneOf, syncThrough } from "./storySteps.js";

/** @typedef {{ phone: number, kind: "entry" | "shift", pick: number, flag: boolean }} Dice */

const failingOnce = (fault, index) => {
  let calls = 0;
  return (request, send) => ((calls += 1) === index + 1 ? fault(request, send) : send());
};

// Plays an event while one of a run's requests, or its reply, is on the way.
function whileSyncing(name, world, device, dice) {
  const play = () => noteShown(world).then(() => EVENTS[name](world, device, dice));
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

/**
 * What can happen. Each takes the world, the phone that it happens on, and the dice. Their order decides which
 * story a seed gives. Those written here are the races and faults of syncing, and the ways out of them.
 */
export const EVENTS = {
  ...LOGGING,
  ...SIGNING,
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
      await noteConflict(ledger, phone, { mine, theirs });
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
  sync: (world, device) => syncThrough(world, device),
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
  ...ON_SERVER,
};
