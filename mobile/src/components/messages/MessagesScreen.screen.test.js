import {
  launchSignedIn,
  newProgram,
  screen,
  see,
  setNetwork,
  tap,
  visit,
  waitFor,
} from "../../../testing/screens/index.js";

test("feedback is bold until it is opened, and leads to its shift", async () => {
  const program = await newProgram();
  const shifts = await (await program.as(program.student)).saveShifts([{}]);
  await (await program.as(program.preceptor)).signOff(shifts, "reject", "You left at 14:30.");
  await launchSignedIn(program, "/student/messages");
  expect(await see(/^Rejected by/)).toHaveStyle({ fontWeight: "700" });

  await tap(/You left at 14:30/);
  await tap("Open the shift");
  await see("History");
  await tap("Back");
  await tap("Back");

  await waitFor(() => expect(screen.getByText(/^Rejected by/)).not.toHaveStyle({ fontWeight: "700" }));
});

test("an announcement names its sender", async () => {
  const program = await newProgram();
  await (await program.as(program.coordinator)).sendMessage({ title: "Ward closed", body: "Report to 4B." });
  await launchSignedIn(program, "/student/messages");

  await tap(new RegExp(`Announcement from ${program.coordinator.name}`));

  await see(`From ${program.coordinator.name}`);
});

test("a message opened before it has been pulled shows, and is read, once the signal returns", async () => {
  const program = await newProgram();
  await launchSignedIn(program);
  await setNetwork("none");
  await (await program.as(program.coordinator)).sendMessage({ title: "Ward closed", body: "Report to 4B." });
  const student = await program.as(program.student);
  const onServer = async () => (await student.pull()).messages[0];

  await visit(`/student/message/${(await onServer()).id}`);
  await see("This message is not on your phone yet");
  await setNetwork("online");

  await see("Report to 4B.");
  await waitFor(async () => expect((await onServer()).readAt).not.toBeNull(), { interval: 250 });
});
