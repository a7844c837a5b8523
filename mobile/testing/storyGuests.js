import { expect } from "vitest";
import { openLink, tokensOf } from "../../backend/testing/byMail.js";
import { call } from "../../backend/testing/client.js";
import { listWaiting } from "../src/services/sync/status.service.js";
import { signAsGuest } from "./guests.js";
import { noteDecision } from "./storyLedger.js";
import { isCut, markOf } from "./storyRecords.js";

// Signing with no PIN, in the stories. Each answer names the words that it was given on.

const GUESTS = ["gwen", "gus"].map((name) => ({ name: `${name} Guest`, email: `${name}@example.org` }));

/**
 * A guest signs a record on a phone.
 * @param {object} world
 * @param {import("../src/services/phone.js").Phone} phone
 * @param {object} record
 * @param {import("./storyEvents.js").Dice} dice
 */
export async function guestSigns({ ledger }, phone, record, { pick }) {
  const guest = GUESTS[pick % GUESTS.length];
  const verdict = pick % 3 === 0 && { decision: "reject", comment: "Again, please." };
  await signAsGuest(phone, [record.id], guest, { ...verdict, answers: { mark: markOf(record) } });
  ledger.asked.set(markOf(record), guest.email);
}

/**
 * The coordinator approves the guests who wait, and one of them confirms each link that still works.
 * @param {object} world
 * @param {import("../src/services/phone.js").Phone} phone
 * @param {import("./storyEvents.js").Dice} dice
 */
export async function guestConfirms({ server, program, ledger }, phone, { pick }) {
  await program.approveGuests();
  const guest = GUESTS[pick % GUESTS.length];
  for (const token of await tokensOf(server, guest)) {
    const items = (await openLink(server, token)).data?.items ?? [];
    if (items.length === 0) continue;
    const verdicts = items.map(({ id, decision, comment, answers }) => ({ id, decision, comment, answers }));
    await call(server, "POST /confirmations", { body: { token, name: guest.name, items: verdicts } });
    for (const { record, decision } of items) await noteDecision(ledger, phone, record, decision);
  }
}

/**
 * The coordinator adds again each guest whose login a restore has lost, as the phone asks.
 * @param {object} world
 * @param {import("../src/services/phone.js").Phone} phone
 * @returns {Promise<boolean>} whether there were any
 */
export async function readmitGuests({ program }, phone) {
  const { items } = await listWaiting(phone);
  const lost = GUESTS.filter(({ name }) => items.some(({ waiting }) => waiting.reason?.includes(name)));
  for (const guest of lost) await program.addPreceptor(guest);
  return lost.length > 0;
}

/**
 * Checks that answers stayed with their words, and that a lone phone's open requests are open on the server.
 * @param {object[]} onServer
 * @param {import("./simulation.js").Ledger} ledger
 * @param {boolean} twoPhones the other phone may have replaced a request
 */
export function expectGuestsHeard(onServer, ledger, twoPhones) {
  for (const record of onServer.filter((each) => !isCut(each))) {
    const mark = markOf(record);
    const { answers, channel } = record.signOffs.at(-1) ?? {};
    if (record.status === "verified" && (answers || channel === "device")) expect(answers).toEqual({ mark });
    const isOpen = record.status === "submitted" && ledger.asked.has(mark) && !ledger.overruled.has(mark);
    if (isOpen && !twoPhones) expect(record.awaiting?.email, `${mark} waits`).toBe(ledger.asked.get(mark));
  }
}
