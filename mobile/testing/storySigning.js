import { RuleError } from "@practicum-logbook/domain";
import { takeBackSubmission } from "../src/services/logbook/record.service.js";
import { guestConfirms, guestSigns } from "./storyGuests.js";
import { noteDisturbed } from "./storyLedger.js";
import { markOf } from "./storyRecords.js";
import { pickOnPhone, syncThrough } from "./storySteps.js";
import { mistyping, signOff } from "./student.js";

/** The events in which a submission is signed on the phone, or taken back. */
export const SIGNING = {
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
    else ledger.hasDisturbedHours ||= dice.kind === "shift" && Boolean(verdict.decision);
  },
  async guestSigns(world, device, dice) {
    const record = await pickOnPhone(device, dice, "submitted");
    if (record) await guestSigns(world, device.phone, record, dice);
    if (dice.flag) await syncThrough(world, device);
  },
  guestConfirms: (world, { phone }, dice) => guestConfirms(world, phone, dice),
  // A request needs three steps to be decided, which few stories would take by chance.
  async guestSignsAndConfirms(world, device, dice) {
    await SIGNING.guestSigns(world, device, { ...dice, flag: true });
    await SIGNING.guestConfirms(world, device, dice);
    if (dice.flag) await syncThrough(world, device);
  },
  async takeBack({ ledger, server }, device, dice) {
    const record = await pickOnPhone(device, dice, "submitted");
    if (!record) return;
    await takeBackSubmission(device.phone, record.id);
    const onServer = await server.context().db("records").where({ id: record.id }).first("status");
    // A decision that the phone has yet to hear of meets this as it would any unsent work.
    if (["verified", "rejected"].includes(onServer?.status)) noteDisturbed(ledger, record);
    ledger.submitted.delete(markOf(record));
    ledger.takenBack.add(markOf(record));
    // A sign-off on the other phone may now come too late.
    ledger.overruled.add(markOf(record));
  },
};
