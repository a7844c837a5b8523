import { queryClient } from "@/store/queryClient";
import {
  hardware,
  launchApp,
  launchSignedIn,
  newProgram,
  screen,
  see,
  setAppState,
  signIn,
  syncNow,
  systemSays,
  tap,
  waitFor,
} from "../../testing/screens";

let program;
beforeEach(async () => (program = await newProgram()));

const responseWith = (data) => ({ notification: { request: { content: { data } } } });
const messages = async () => (await (await program.as(program.student)).pull()).messages;

const registeredAs = (token) =>
  waitFor(() => expect(queryClient.getQueryData(["pushToken", false])).toBe(token));

async function broadcast() {
  await (
    await program.as(program.coordinator)
  ).sendMessage({ title: "Road closed", body: "Use the north gate." });
}

async function expectOpenAndRead() {
  await see("Use the north gate.");
  await waitFor(async () => expect((await messages())[0].readAt).toEqual(expect.any(String)));
}

test("a broadcast reaches a phone in the background, and opening it shows the message and marks it read", async () => {
  await launchSignedIn(program);
  await registeredAs(hardware.pushToken);
  await setAppState("background");

  await broadcast();
  await waitFor(async () => expect(await program.pushesTo(hardware.pushToken)).toHaveLength(1));
  const [push] = await program.pushesTo(hardware.pushToken);
  await systemSays("notification opened", responseWith(push.data));

  await expectOpenAndRead();
});

test("a notification that starts the app opens its message, though it has not been pulled, with the tabs behind", async () => {
  await signIn(program);
  await broadcast();
  hardware.lastNotificationResponse = responseWith({ messageId: (await messages())[0].id });

  await launchApp();

  await expectOpenAndRead();
  expect(hardware.lastNotificationResponse).toBeNull();
  await tap("Back");
  await see(/^Synced /);
});

test("a notification that names no message opens nothing", async () => {
  await launchSignedIn(program);

  await systemSays("notification opened", responseWith({ messageId: "../sync" }));

  expect(screen).toHavePathname("/student");
});

test("one that arrives while the app is open brings its message in", async () => {
  await launchSignedIn(program, "/student/messages");
  await broadcast();

  await systemSays("notification received");

  await see("Road closed");
});

test.each([
  ["with notifications refused", { notificationsAllowed: false }],
  ["in Expo Go", { expoGo: true }],
])("%s no push is sent, and the message still counts as unread", async (_case, phoneState) => {
  Object.assign(hardware, phoneState);
  await launchSignedIn(program);
  await registeredAs(null);

  await broadcast();
  await syncNow();

  await screen.findByLabelText("Messages, 1 unread");
  expect(await program.pushesTo(hardware.pushToken)).toEqual([]);
});
