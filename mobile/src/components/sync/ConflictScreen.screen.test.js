import { saveForm } from "@/services/logbook/form.service";
import { openShiftForm } from "@/services/logbook/shift.service";
import { signOff } from "../../../testing/student.js";
import {
  launchSignedIn,
  newProgram,
  openLogbook,
  saveEntry,
  screen,
  see,
  setNetwork,
  syncNow,
  tap,
  visit,
  within,
} from "../../../testing/screens";

let program;
let tablet;
beforeEach(async () => {
  program = await newProgram();
  tablet = await program.as(program.student);
});

const copy = (name) => within(screen.getByLabelText(name));

/** Edits a draft on the phone with no signal, while `elsewhere` changes it on the server. */
async function openConflict(elsewhere) {
  const [entry] = await tablet.saveEntries([{ status: "draft", narrative: "Left arm, first attempt" }]);
  await launchSignedIn(program, "/student/sync");
  await setNetwork("none");
  await saveEntry({ id: entry.id, narrative: "Left arm, second attempt" });
  await elsewhere(entry);
  await setNetwork("online");
  await tap(/Conflict: choose a copy/);
  await see("Your copy");
  return entry;
}

const editOnTablet = (entry) =>
  tablet.saveEntries([{ ...entry, role: "assisted", narrative: "Right arm, first attempt" }]);

test("both copies show, with the fields and words that differ marked", async () => {
  await openConflict(editOnTablet);

  expect(copy("Your copy").getByText("Performed")).toBeOnTheScreen();
  expect(copy("Server copy").getByText("Assisted")).toBeOnTheScreen();
  expect(copy("Your copy").getByText("second")).toHaveStyle({ fontWeight: "700" });
  expect(copy("Server copy").getByText("Right")).toHaveStyle({ fontWeight: "700" });
  expect(copy("Your copy").queryByText("Placement")).toBeNull();
});

test("keeping the server's copy asks first, and leaves the server as it was", async () => {
  await openConflict(editOnTablet);

  await tap("Keep server copy");
  await tap("Discard mine");

  await see("Nothing is waiting");
  expect((await tablet.pull()).entries).toMatchObject([{ narrative: "Right arm, first attempt" }]);
});

test("resubmitting mine replaces the server's copy", async () => {
  await openConflict(editOnTablet);

  await tap("Resubmit mine");

  await see("Nothing is waiting");
  expect((await tablet.pull()).entries).toMatchObject([
    { narrative: "Left arm, second attempt", role: "performed" },
  ]);
});

test("when the server's copy is verified, mine becomes a new draft beside it", async () => {
  const { id } = await openConflict(async (entry) => {
    const submitted = await tablet.saveEntries([{ ...entry, status: "submitted" }]);
    await (await program.as(program.preceptor)).signOff(submitted);
  });
  await see(/already verified and can't be replaced/);

  await tap("Resubmit mine");
  await see("Draft");
  await syncNow();

  const { entries } = await tablet.pull();
  expect(entries.find((entry) => entry.id === id).status).toBe("verified");
  expect(entries.find((entry) => entry.id !== id)).toMatchObject({
    status: "draft",
    narrative: "Left arm, second attempt",
  });
});

test("when the server's copy was deleted, mine is shown whole and can be let go", async () => {
  await openConflict((entry) => tablet.ask(`DELETE /entries/${entry.id}`));
  expect(copy("Server copy").getByText("Deleted")).toBeOnTheScreen();
  expect(copy("Your copy").getByText("Left arm, second attempt")).toBeOnTheScreen();

  await tap("Keep server copy");
  await tap("Discard mine");

  await see("No entries yet. Tap + to record your first skill.");
});

test("a shift in conflict is compared and settled in the same way", async () => {
  const [shift] = await tablet.saveShifts([{ status: "draft" }]);
  await launchSignedIn(program);
  await setNetwork("none");
  const form = await openShiftForm(openLogbook(), shift.id);
  await saveForm(openLogbook(), { ...form, values: { ...form.values, absenceReason: "Unwell" } }, "draft");
  await tablet.saveShifts([{ ...shift, absenceReason: "Exam" }]);
  await setNetwork("online");
  await syncNow();

  await visit(`/student/conflict/${shift.id}`);
  await see("Exam");
  await tap("Resubmit mine");
  await syncNow();

  expect((await tablet.pull()).shifts).toMatchObject([{ absenceReason: "Unwell" }]);
});

test("resubmitting asks first when it would drop a sign-off", async () => {
  await openConflict(async (entry) => {
    await saveEntry({ id: entry.id, status: "submitted" });
    await signOff(openLogbook(), [entry.id], program.preceptor);
    await tablet.saveEntries([{ ...entry, status: "submitted", narrative: "Right arm" }]);
  });

  await tap("Resubmit mine");

  await see(/^The sign-off by Demo Preceptor 1 can't go with it/);
  await tap("Resubmit anyway");
  await see("Submit for sign-off");
});
