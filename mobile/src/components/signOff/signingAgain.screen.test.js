import { PIN_FIELD } from "../../../../e2e/support/signing.js";
import {
  fill,
  saveEntry,
  screen,
  see,
  seeNo,
  setNetwork,
  syncNow,
  tap,
  visit,
} from "../../../testing/screens/index.js";
import { drawSignature, openSitting } from "../../../testing/screens/sitting.js";

const UNSAFE = "Not safe yet. Repeat it with me.";

async function rejectWith(pin) {
  await tap("Reject");
  await tap(UNSAFE);
  await fill(PIN_FIELD, pin);
  await drawSignature();
  await tap(/Reject 1 as/);
}

async function rejectedWithWrongPin() {
  const sitting = await openSitting([{}], "none");
  await rejectWith(sitting.preceptor.wrongPin);
  await see("Hand the phone back");
  return sitting;
}

test("after a wrong PIN with no signal, Sign again opens with the rejection and its comment", async () => {
  const { student, preceptor } = await rejectedWithWrongPin();
  await tap("Done");
  await setNetwork("online");

  await tap("Sign again");

  await see(`Reject 1 as ${preceptor.name}`);
  await see(`Rejected by ${preceptor.name} (unconfirmed)`);
  await fill(PIN_FIELD, preceptor.pin);
  await drawSignature();
  await tap(/Reject 1 as/);
  await see("PIN verified");
  expect((await student.pull()).entries).toMatchObject([
    { status: "rejected", signOffs: [{ comment: UNSAFE }] },
  ]);
});

test("a PIN that fails while the preceptor still holds the phone is told there", async () => {
  const { preceptor } = await rejectedWithWrongPin();

  await setNetwork("online");

  await see(/^That PIN was not accepted/);
  await seeNo("Hand the phone back");
  await tap("Sign again");
  await see(`Reject 1 as ${preceptor.name}`);
});

test("an item that was rejected before shows why, and can't be signed until it is decided", async () => {
  const { entries, preceptor } = await openSitting([{}]);
  await rejectWith(preceptor.pin);
  await tap("Done");
  await saveEntry({ id: entries[0].id, narrative: "Done again.", status: "submitted" });
  await syncNow();

  await visit(`/student/sign-off?ids=${entries[0].id}`);

  await see(`Rejected by ${preceptor.name}`);
  await see(UNSAFE);
  await see("Changed since: Narrative.");
  expect(screen.queryByRole("radio", { name: "Approve", checked: true })).toBeNull();
  await fill(PIN_FIELD, preceptor.pin);
  await drawSignature();
  await tap("Decide 1 more to sign");
  await see("This was rejected before. Choose Approve or Reject.");
  await tap("Approve");
  await tap(/Approve 1 as/);
  await see("PIN verified");
});

test("a sign-off that is dated before a change of PIN is not called a wrong PIN", async () => {
  const { program, preceptor } = await openSitting([{}], "none");
  await rejectWith(preceptor.pin);
  await see("Hand the phone back");
  // A sign-off is dated to the second.
  await new Promise((resolve) => setTimeout(resolve, 1000));
  await (await program.as(program.preceptor)).ask("PUT /staff/pin", { pin: "739158" });

  await setNetwork("online");

  await see(/^This is dated before your PIN was changed/);
});
