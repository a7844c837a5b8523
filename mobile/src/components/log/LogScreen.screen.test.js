import { DAY, toStamp } from "@practicum-logbook/domain";
import { listEntries } from "@/services/logbook/entry.service";
import {
  fill,
  fireEvent,
  launchSignedIn,
  newProgram,
  openLogbook,
  screen,
  see,
  seeNo,
  setNetwork,
  tap,
  waitFor,
} from "../../../testing/screens";

const JOURNAL = { type: "journal", skillId: null, role: null, narrative: "A quiet night at the café." };
const JOURNAL_TITLE = JOURNAL.narrative;

const filterBy = async (name) => fireEvent.press(await screen.findByRole("radio", { name }));

async function launchWith(entriesFor) {
  const program = await newProgram();
  const student = await program.as(program.student);
  const idOf = (name) => student.skills.find(({ title }) => title === name).id;
  await student.saveEntries(entriesFor(idOf));
  await launchSignedIn(program);
}

test("a shift left open for over a day is asked about in the Log", async () => {
  const program = await newProgram();
  const open = { start: toStamp(Date.now() - 2 * DAY), end: null, status: "draft" };
  await (await program.as(program.student)).saveShifts([open]);
  await launchSignedIn(program);

  await tap("Enter when your last shift ended");

  expect(await see("Edit shift")).toBeOnTheScreen();
});

test("an empty log says what to do", async () => {
  await launchWith(() => []);

  expect(await see("No entries yet. Tap + to record your first skill.")).toBeOnTheScreen();
  expect(await see("0 of 36 skills complete")).toBeOnTheScreen();
});

test("entries are grouped by day, newest first", async () => {
  await launchWith(() => [
    { ...JOURNAL, occurredAt: toStamp(Date.now() - DAY) },
    { occurredAt: toStamp(Date.now()) },
  ]);

  await see("Sign off 2 items");
  const shown = await screen.findAllByText(/^(Today|Yesterday|Oxygen therapy|A quiet night.*)$/);
  expect(shown.map(({ props }) => props.children)).toEqual([
    "Today",
    "Oxygen therapy",
    "Yesterday",
    JOURNAL_TITLE,
  ]);
});

test("the log narrows by status, by type and by words, with or without accents", async () => {
  await launchWith((idOf) => [JOURNAL, {}, { skillId: idOf("IV cannulation"), status: "draft" }]);
  await see("Oxygen therapy");

  await filterBy("Draft");
  await seeNo("Oxygen therapy");
  await see("IV cannulation");

  await tap(/^Type: /);
  await tap("Journal");
  await see(/^No entries match/);
  await filterBy("All");
  await see(JOURNAL_TITLE);

  await tap(/^Type: /);
  await tap("All types");
  await see("Oxygen therapy");
  await fill("Search your log", "CAFE");
  await seeNo("Oxygen therapy");
  expect(await see(JOURNAL_TITLE)).toBeOnTheScreen();
});

test("several drafts are submitted at once; an incomplete one says why not, and a journal stays private", async () => {
  const drafts = (idOf) => [
    JOURNAL,
    {},
    { skillId: idOf("Vital signs") },
    { skillId: idOf("IV cannulation"), role: null },
  ];
  await launchWith((idOf) => drafts(idOf).map((entry) => ({ ...entry, status: "draft" })));
  await setNetwork("none");

  await filterBy("Draft");
  await tap("Submit several drafts");
  await tap("Submit 3 drafts");

  await see("Choose your role.");
  await tap("Close");
  await seeNo("Vital signs");
  expect(await see(JOURNAL_TITLE)).toBeOnTheScreen();
  await filterBy("All");
  expect(await see("Sign off 2 items")).toBeOnTheScreen();
});

test("submitting several leaves alone the drafts that the filter hides", async () => {
  const narratives = ["Night one", "Night two", "Day shift"];
  await launchWith(() => narratives.map((narrative) => ({ narrative, status: "draft" })));
  await filterBy("Draft");
  await fill("Search your log", "day");
  await seeNo("Submit several drafts");
  await fill("Search your log", "night");
  await waitFor(() => expect(screen.getAllByText("Oxygen therapy")).toHaveLength(2));

  await tap("Submit several drafts");
  await tap("Submit 2 drafts");

  await see(/^No entries match/);
  const { items } = await listEntries(openLogbook(), { status: "draft" });
  expect(items).toMatchObject([{ narrative: "Day shift" }]);
});

test("search finds an unfinished form", async () => {
  await launchWith(() => [{}]);
  await tap("New entry");
  await tap("Journal");
  await fill("Your reflection", "The airway trolley");
  await tap("Back");

  await fill("Search your log", "zebra");
  await see(/^No entries match/);
  await seeNo("Unfinished: The airway trolley");
  await fill("Search your log", "trolley");

  await see("Unfinished: The airway trolley");
  await seeNo(/^No entries match/);
});

test("a new entry is in sight once it is saved, whatever the log was narrowed to", async () => {
  await launchWith(() => [{}]);
  await fill("Search your log", "nothing like this");
  await see(/^No entries match/);

  await tap("New entry");
  await tap("Journal");
  await fill("Your reflection", "Fresh thoughts");
  await tap("Save draft");

  await see("Oxygen therapy");
  expect(await screen.findByRole("button", { name: "Fresh thoughts" })).toBeOnTheScreen();
});

test("an entry logged again from a filtered log is shown once, first, until the log is narrowed", async () => {
  await launchWith(() => [{ narrative: "Venturi mask" }]);
  await fill("Search your log", "venturi");
  await seeNo("Sign off 1 item");
  await tap(/Oxygen therapy/);
  await tap("Log again");

  await tap("Save draft");

  await see("Just saved · Today");
  await see("Sign off 1 item");
  await waitFor(() => expect(screen.getAllByText("Oxygen therapy")).toHaveLength(2));
  await filterBy("Submitted");
  await seeNo(/^Just saved/);
});
