// Screen tests run the real routes, hooks, services and SQLite against the real server. Only the phone's
// hardware is faked: see hardware.js.
import path from "node:path";
import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { ExpoRoot, router } from "expo-router";
import { store as routerStore } from "expo-router/build/global-state/router-store";
import { getMockContext } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";
import { host } from "@/device/host";
import { openEntryForm } from "@/services/logbook/entry.service";
import { saveForm } from "@/services/logbook/form.service";
import { closePhone } from "@/services/phone";
import { requestCode } from "@/services/session/session.service";
import { sync } from "@/services/sync/sync.service";
import { queryClient } from "@/store/queryClient";
import { beginSession, useSessionStore } from "@/store/session.store";
import { useSyncStore } from "@/store/sync.store";
import { createProgram } from "../../../e2e/support/program.js";
import { hardware, resetHardware, systemEvents } from "./hardware.js";

export { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
export { hardware };

const ROUTES = path.join(__dirname, "../../app");
const TAPPABLE = /^(button|radio|checkbox|tab|link)$/;

/** The open logbook, for calling services directly. */
export const openLogbook = () => useSessionStore.getState().phone;

/** A new program on the test server; see e2e/support/program.js. */
export const newProgram = () => createProgram(process.env.TEST_SERVER_URL);

/** Starts the app at a route, which `expect(screen).toHavePathname` follows. What the phone has stored is kept. */
export async function launchApp(route = "/") {
  // Not `renderRouter`: it turns fake timers on, and what the app schedules as it starts would be lost.
  const app = render(<ExpoRoot context={getMockContext(ROUTES)} location={route} />);
  app.getPathname = () => routerStore.getRouteInfo().pathname;
  await screen.findAllByRole(TAPPABLE);
  return app;
}

/** Signs a student in and downloads their logbook, with no screen. */
export async function signIn(program, student = program.student) {
  const code = await program.codeMailedBy(student, () => requestCode(host, student.email));
  await beginSession({ email: student.email, code });
  await sync(openLogbook());
  return openLogbook();
}

/** Signs the program's first student in, and starts the app at a route. */
export async function launchSignedIn(program, route = "/student") {
  await signIn(program);
  const app = await launchApp(route);
  await syncNow();
  return app;
}

/** Saves an entry on the phone as its form would: a new journal, or the entry with this `id`, changed. */
export async function saveEntry({ id, status = "draft", ...fields }) {
  const form = await openEntryForm(openLogbook(), { id });
  const values = { ...form.values, ...(!id && { type: "journal" }), ...fields };
  return saveForm(openLogbook(), { ...form, values }, status);
}

/** Runs a sync to its end, as "Sync now" does. */
export const syncNow = () => sync(openLogbook(), { now: true });

/** Goes to a route. */
export const visit = (route) => act(async () => router.push(route));

/** Waits for a text, matched whole unless it is a RegExp. */
export const see = async (text) => (await screen.findAllByText(text))[0];

/** Waits for a text to go. */
export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

/** Taps a control by its name. Of several the last wins, as a dialog's button does. */
export async function tap(name) {
  const control = (await screen.findAllByRole(TAPPABLE, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
}

/** Replaces the text of a field. */
export async function fill(label, text) {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Answers the platform's picker: a dialog on Android, a control in the form on iOS. */
export async function pick(label, local) {
  const moment = new Date(local.getTime() - local.getTimezoneOffset() * 60_000);
  await screen.findByLabelText(label);
  if (Platform.OS === "android") {
    hardware.pickedMoment = moment;
    return tap(label);
  }
  if (screen.queryByRole("button", { name: label })) await tap(label);
  return act(async () => fireEvent(screen.getByLabelText(label), "valueChange", {}, moment));
}

/** Has the system tell the app something: see the events in fakes/modules.js. */
export const systemSays = (event, detail) => act(async () => void systemEvents.emit(event, detail));

/** Moves the phone to "online", "none" or "login page", and tells the app. */
export function setNetwork(network) {
  hardware.network = network;
  const isConnected = network !== "none";
  return systemSays("network", {
    type: isConnected ? "WIFI" : "NONE",
    isConnected,
    isInternetReachable: isConnected,
  });
}

/** Moves the app to "background" or "active". */
export function setAppState(state) {
  AppState.currentState = state;
  return systemSays("app change", state);
}

/** Runs the background task as the system would, and gives "success" or "failed". */
export const wakeInBackground = () => new Promise((done) => systemEvents.emit("woken", done));

beforeEach(() => {
  // The app updates itself from real timers and sockets, as on a phone, so React must not expect `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetHardware();
  // jest-expo keeps the file system in memory.
  for (const item of [...Paths.document.list(), ...Paths.cache.list()]) item.delete();
  AppState.currentState = "active";
});

afterEach(async () => {
  cleanup();
  if (openLogbook()) await closePhone(openLogbook());
  useSessionStore.setState({ status: "signedOut", phone: null });
  useSyncStore.setState(useSyncStore.getInitialState());
  queryClient.clear();
});
