import {
  hardware,
  launchSignedIn,
  newProgram,
  setNetwork,
  tap,
  waitFor,
} from "../../../testing/screens/index.js";

test("the logbook is shared as a PDF and printed, with no signal", async () => {
  const program = await newProgram();
  await (await program.as(program.student)).saveEntries([{ narrative: "Venturi mask at 28%." }]);
  await launchSignedIn(program, "/student/profile");
  await setNetwork("none");

  await tap(/Share PDF/);
  await waitFor(() => expect(hardware.shared).toEqual([expect.stringMatching(/logbook-.*\.pdf$/)]));
  await tap(/Print/);

  const page = expect.stringContaining("Venturi mask at 28%.");
  await waitFor(() => expect(hardware.printed).toEqual([page, page]));
});
