import { HOUR } from "@practicum-logbook/domain";
import { subDays } from "date-fns/subDays";
import {
  fill,
  fireEvent,
  launchSignedIn,
  newProgram,
  pick,
  screen,
  see,
  seeNo,
  tap,
} from "../../../testing/screens/index.js";

const timeOfDay = (hours, minutes) => new Date(2001, 0, 15, hours, minutes);

async function typeShift(from, to) {
  await tap(/Add shift or absence/);
  await pick("Date", subDays(Date.now(), 3));
  await pick("Start", from);
  await pick("End", to);
}

beforeEach(async () => void (await launchSignedIn(await newProgram(), "/student/attendance")));

afterEach(() => jest.restoreAllMocks());

test("a shift is started, outlasts a double tap and is ended, then deleted from its own screen", async () => {
  const start = Date.now();
  const now = jest.spyOn(Date, "now").mockReturnValue(start);
  for (const [name, timeStamp] of [
    [/Start shift/, 0],
    [/End shift/, 200],
  ]) {
    const touch = { timeStamp, nativeEvent: { pageX: 200, pageY: 200 } };
    fireEvent.press(await screen.findByRole("button", { name }), touch);
  }

  now.mockReturnValue(start + HOUR);
  await tap(/End shift/);
  await see("Not on shift");

  await tap(/Draft/);
  await tap("Delete");
  await tap("Delete");

  await see("No shifts yet. Tap Start shift when you arrive.");
});

test("a shift picked the platform's way shows its hours, and one over it is refused", async () => {
  await typeShift(timeOfDay(7, 10), timeOfDay(15, 20));
  await tap("Submit for sign-off");
  await see(/^07:10 to 15:20/);
  await see("8.25 h");

  await typeShift(timeOfDay(15, 0), timeOfDay(18, 0));
  await tap("Save draft");

  await see(/^This overlaps your shift/);
});

test("a reason of only spaces is no absence", async () => {
  await typeShift(timeOfDay(8, 0), timeOfDay(12, 0));
  await fill("Absence reason", "  ");
  await tap("Save draft");

  await see(/^08:00 to 12:00/);
  await see("4 h");
  await seeNo(/^Absence · /);
});
