import { Directory, File, Paths } from "expo-file-system";
import { launchCameraAsync } from "expo-image-picker";
import { readMeta } from "@/db/meta";
import { openEntryForm } from "@/services/logbook/entry.service";
import { autosaveForm } from "@/services/logbook/form.service";
import { noteOpenPick } from "@/services/logbook/photo.service";
import {
  hardware,
  launchApp,
  launchSignedIn,
  newProgram,
  openLogbook,
  screen,
  see,
  signIn,
  tap,
  waitFor,
} from "../../../testing/screens";

jest.mock("expo-image-picker", () => {
  const { imagePicker } = require("../../../testing/screens/fakes/modules.js");
  return { ...imagePicker, launchCameraAsync: jest.fn() };
});

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const inCache = () => new Directory(Paths.cache, "ImagePicker").list();

function cameraWrites(bytes) {
  const file = new File(Paths.cache, "ImagePicker", "shot.jpg");
  file.create({ intermediates: true });
  if (bytes.length > 0) file.write(bytes);
}

async function typeIntoForm(phone, narrative) {
  const form = await openEntryForm(phone);
  await autosaveForm(phone, { ...form, values: { ...form.values, narrative } });
  return form.values.id;
}

async function endBehindCamera(meanwhile) {
  const phone = await signIn(await newProgram());
  await noteOpenPick(phone, { formId: await typeIntoForm(phone, "Dressing changed"), source: "camera" });
  await typeIntoForm(phone, "Another form");
  meanwhile();
  await launchApp("/student");
  expect((await screen.findByLabelText("Narrative")).props.value).toBe("Dressing changed");
}

test.each([
  ["the activity is destroyed", () => (hardware.pendingPhotos = [JPEG])],
  ["the process is killed", () => cameraWrites(JPEG)],
])("if %s behind the camera, the form that asked comes back with the photo", async (_what, meanwhile) => {
  await endBehindCamera(meanwhile);

  await screen.findByLabelText("View photo 1");
  await see(/Check that the right one came back/);
  expect(inCache()).toEqual([]);
});

test.each([
  ["empty", [], /None came back, so add it again/],
  ["no picture", [1, 2, 3], /can't be opened as a picture/],
])("if the camera's file is %s, the form says so", async (_what, bytes, words) => {
  await endBehindCamera(() => cameraWrites(Uint8Array.from(bytes)));

  await see(words);
  expect(screen.queryByLabelText("View photo 1")).toBeNull();
});

test("a picture that no form waits for is deleted", async () => {
  await typeIntoForm(await signIn(await newProgram()), "Dressing changed");
  cameraWrites(JPEG);

  await launchApp("/student");

  await waitFor(() => expect(inCache()).toEqual([]));
  expect(screen.queryByLabelText("Narrative")).toBeNull();
});

test("the waiting form is on disk for as long as the camera is open", async () => {
  const openPick = async () => (await openLogbook().db.read(readMeta)).openPick;
  let whileOpen;
  launchCameraAsync.mockImplementation(async () => {
    whileOpen = await openPick();
    return { canceled: true, assets: null };
  });
  await launchSignedIn(await newProgram());
  await tap("New entry");

  await tap("Camera");

  await waitFor(() => expect(whileOpen).toEqual({ formId: expect.any(String), source: "camera" }));
  await waitFor(async () => expect(await openPick()).toBeNull());
});
