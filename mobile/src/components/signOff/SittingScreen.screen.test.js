import { queryClient } from "@/store/queryClient";
import { PIN_FIELD } from "../../../../e2e/support/signing.js";
import {
  fill,
  hardware,
  launchSignedIn,
  newProgram,
  screen,
  see,
  setAppState,
  syncNow,
  tap,
} from "../../../testing/screens/index.js";
import { drawSignature, openSitting } from "../../../testing/screens/sitting.js";

test("a preceptor rejects with a ready-made comment, and the phone ticks", async () => {
  const { student, preceptor } = await openSitting([{}]);
  await tap("Reject");
  await tap(/Reject 1 as/);
  await see(/^Say why you are rejecting/);
  await see("Draw your signature in the box.");

  await tap("The role is wrong.");
  await fill(PIN_FIELD, preceptor.pin);
  await drawSignature();
  await tap(`Reject 1 as ${preceptor.name}`);

  await see("Hand the phone back");
  await see("PIN verified");
  expect(hardware.ticks).toBe(1);
  expect((await student.pull()).entries[0].signOffs).toMatchObject([{ comment: "The role is wrong." }]);
});

test("the PIN is hidden, kept from autofill and the cache, and cleared in the background", async () => {
  const { preceptor } = await openSitting([{}]);
  await fill(PIN_FIELD, preceptor.pin);
  expect(screen.getByLabelText(PIN_FIELD).props).toMatchObject({
    value: preceptor.pin,
    secureTextEntry: true,
    importantForAutofill: "no",
    textContentType: "none",
  });
  const cached = queryClient.getQueriesData({});
  expect(JSON.stringify(cached)).not.toContain(`"${preceptor.pin}"`);

  await setAppState("background");

  expect(screen.getByLabelText(PIN_FIELD).props.value).toBe("");
});

test("behind a Wi-Fi login page, two items need the PIN twice", async () => {
  const { preceptor } = await openSitting([{}, {}], "login page");
  await fill(PIN_FIELD, preceptor.pin);
  await drawSignature();
  await tap(/^Sign as/);
  await see("Type your PIN once more.");

  await fill("Your PIN again", preceptor.pin);
  await tap(/^Sign as/);

  await see(/^Your decisions are saved on this phone/);
});

test("an item corrected online while it is being read is shown again before it is signed", async () => {
  const { program, entries, preceptor } = await openSitting([{ narrative: "As first written." }]);
  await fill(PIN_FIELD, preceptor.pin);
  await drawSignature();
  await (await program.as(program.coordinator)).editEntry(entries[0], { narrative: "As corrected." });
  await syncNow();
  await see("As first written.");

  await tap(/Approve 1 as/);

  await see(/^An item changed online/);
  await see("As corrected.");
  expect(hardware.ticks).toBe(0);
  await tap(/Approve 1 as/);
  await see("PIN verified");
});

test("a journal that would count towards a skill shows the preceptor that skill", async () => {
  const program = await newProgram();
  const student = await program.as(program.student);
  const [{ id }] = await student.saveEntries([{ type: "journal", narrative: "A hard night." }]);

  await launchSignedIn(program, `/student/sign-off?ids=${id}`);

  await see(new RegExp(`^Journal · \\S+ · ${student.skills[0].title} · Performed`));
});

test("a ready-made comment doesn't outlive its decision, and typed words do", async () => {
  await openSitting([{}]);
  await tap("Comment");
  await fill("Your comment", "Anchor the vein.");
  await tap("Safe and confident.");

  await tap("Reject");

  expect(screen.getByLabelText("Why are you rejecting this?").props.value).toBe("Anchor the vein.");
});

test("a preceptor with no PIN yet is warned, and each placement is a sitting of its own", async () => {
  const program = await newProgram();
  const coordinator = await program.as(program.coordinator);
  const importRows = (kind, ...rows) =>
    coordinator.ask(`POST /staff/imports/${kind}`, Buffer.from(rows.join("\n")));
  const email = `new.${program.preceptor.email}`;
  await importRows("staff", "name,email,role", `Demo Newcomer,${email},preceptor`);
  await importRows(
    "placements",
    "studentEmail,siteName,siteType,startDate,endDate,preceptorEmails",
    `${program.student.email},Hill Pharmacy,pharmacy,2020-01-01,2099-01-01,${email}`,
  );
  const student = await program.as(program.student);
  await student.saveEntries(student.placements.map(({ id }) => ({ placementId: id })));
  await launchSignedIn(program, "/student/sign-off");

  await tap("Hill Pharmacy (1)");
  await tap("Hand over 1 item");

  await see("You had no PIN when this phone last synced.");
  await see("Sign with no PIN");
  await see("Approve 1 as Demo Newcomer");
});
