import { expect, test } from "./support/index.js";

const boldness = (text) => text.evaluate((element) => Number(getComputedStyle(element).fontWeight));

test("check 7: an online rejection shows in Messages, and the entry can be edited again", async ({
  phone,
  program,
}) => {
  const entries = await (await program.as(program.student)).saveEntries([{ narrative: "First attempt." }]);
  await phone.signIn();
  await phone.openTab("Messages");
  await phone.see("No messages yet");
  await (await program.as(program.preceptor)).signOff(entries, "reject", "Say which side you used.");

  await phone.sync();

  await phone.tap(phone.text("Say which side you used."));
  await phone.control("Open the entry").waitFor();
  await phone.expectAccessible();
  await phone.screenshot("message");
  await phone.tap("Open the entry");
  await phone.tap("Edit");
  await phone.fill("Narrative", "First attempt, on the left.");
  await phone.tap("Submit for sign-off");
  await phone.control("Sign off now").waitFor();
});

test("a message is bold until it is opened, and the server learns that it was read", async ({
  phone,
  program,
}) => {
  const coordinator = await program.as(program.coordinator);
  const title =
    "Mask fit testing moves to Thursday for everyone on a hospital or ambulance placement this term";
  await coordinator.sendMessage({ title: "Welcome", body: "Have each shift signed before you leave." });
  await coordinator.sendMessage({ title, body: "Bring your student card to the clinic. ".repeat(100) });
  await phone.signIn();
  await phone.openTab("Messages");
  expect(await boldness(phone.text("Welcome"))).toBe(700);

  await phone.tap(/Welcome.*Unread$/);
  await phone.see("Announcement");
  await phone.tap("Back");

  await phone.control(/Welcome.*Unread$/).waitFor({ state: "detached" });
  expect([await boldness(phone.text("Welcome")), await boldness(phone.text(title))]).toEqual([400, 700]);
  await phone.expectAccessible();
  await phone.screenshot("messages");
  const student = await program.as(program.student);
  const readTitles = async () => (await student.pull()).messages.filter((m) => m.readAt).map((m) => m.title);
  await expect.poll(readTitles, { timeout: 15_000 }).toEqual(["Welcome"]);
});
