import {
  launchSignedIn,
  newProgram,
  openLogbook,
  screen,
  see,
  seeNo,
  setNetwork,
  tap,
} from "../../../testing/screens/index.js";
import { addShift, lastWeek } from "../../../testing/student.js";

test("a refused submission turns the badge red, and the Log leads to its cure", async () => {
  const program = await newProgram();
  await launchSignedIn(program);
  await setNetwork("none");
  await addShift(openLogbook(), lastWeek("09:00", "17:00"), "submitted");
  await (await program.as(program.student)).saveShifts([lastWeek("08:00", "16:00")]);

  await setNetwork("online");

  await screen.findByLabelText("Sync status: 1 waiting, needs attention");
  await tap(/Your program did not accept 1 item/);
  await tap(/^Take back/);
  await see(/^Take back.*\?$/);
  await tap(/^Take back/);
  await seeNo(/did not accept/);
});
