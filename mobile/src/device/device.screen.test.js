import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Directory, Paths } from "expo-file-system";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import * as passkeyLibrary from "react-native-passkeys";
import UPNG from "upng-js";
import { fireEvent, hardware, screen, setNetwork, waitFor } from "../../testing/screens";
import { DateTimePicker } from "./dateTimePicker";
import { openFiles } from "./files";
import { onComingOnline } from "./network";
import { assertPasskey, createPasskey } from "./passkeys";
import { sharePdf } from "./pdf";
import { pickPhotos, recoverPickedPhotos } from "./photos";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn() }));
jest.mock("./passkeyLibrary", () => ({ loadPasskeyLibrary: () => require("react-native-passkeys") }));

const JPEG = Uint8Array.of(0xff, 0xd8, 0x80, 0xff, 0xd9);
const inCache = () => Paths.cache.list().flatMap((folder) => folder.list());

describe("photos", () => {
  test("no more are taken than the entry has room for, and no copy stays in the cache", async () => {
    hardware.photos = [JPEG, JPEG, JPEG];

    expect(await pickPhotos({ source: "library", limit: 2 })).toEqual({
      denied: false,
      photos: [JPEG, JPEG],
      unreadable: 0,
      surplus: 1,
    });
    expect(inCache()).toEqual([]);
  });

  test("a file that is no picture takes no room from the others, and leaves no copy", async () => {
    hardware.photos = [Uint8Array.of(1, 2, 3), JPEG];

    expect(await pickPhotos({ source: "library", limit: 1 })).toMatchObject({
      photos: [JPEG],
      unreadable: 1,
    });
    expect(inCache()).toEqual([]);
  });

  test("a transparent picture is laid on white before it is encoded, and leaves no copy", async () => {
    const clear = new Uint8Array(UPNG.encode([new ArrayBuffer(4 * 20 * 20)], 20, 20, 0));
    hardware.photos = [clear];

    const { photos } = await pickPhotos({ source: "library", limit: 1 });

    expect([...photos[0].slice(54)]).toEqual(Array(3 * 20 * 20).fill(255));
    expect(inCache()).toEqual([]);
  });

  test("a refused camera is told apart from backing out", async () => {
    expect(await pickPhotos({ source: "camera", limit: 1 })).toMatchObject({ denied: false, photos: [] });
    hardware.cameraAllowed = false;
    expect(await pickPhotos({ source: "camera", limit: 1 })).toMatchObject({ denied: true, photos: [] });
  });

  test("one taken while the system ended the app comes back once", async () => {
    hardware.pendingPhotos = [JPEG];

    expect([await recoverPickedPhotos("library"), await recoverPickedPhotos("library")]).toMatchObject([
      { photos: [JPEG] },
      { photos: [] },
    ]);
  });
});

test("a file can be written twice, and a wipe takes the folder and any shared PDF", async () => {
  const files = openFiles("photos");
  await files.write("a.jpg", Uint8Array.of(1));
  await files.write("a.jpg", JPEG);
  await sharePdf("<p>Logbook</p>", "Logbook.pdf");
  expect([await files.list(), [...(await files.read("a.jpg"))]]).toEqual([["a.jpg"], [...JPEG]]);
  expect(hardware.shared).toEqual([expect.stringMatching(/\/Logbook\.pdf$/)]);

  await files.wipe();

  expect([new Directory(Paths.document, "photos").exists, inCache()]).toEqual([false, []]);
});

test("only a change to a connected network counts as coming online", async () => {
  const cameOnline = jest.fn();
  const stop = onComingOnline(cameOnline);

  for (const network of ["none", "online", "online", "none", "online"]) await setNetwork(network);
  stop();

  expect(cameOnline).toHaveBeenCalledTimes(2);
});

test.each([
  ["date", "2027-03-01", new Date("2027-03-09T12:00Z"), "2027-03-09"],
  ["time", "07:10", new Date("2001-01-15T19:05Z"), "19:05"],
])("the platform's %s picker gives back what was chosen, as text", async (mode, value, chosen, text) => {
  const onChange = jest.fn();
  render(<DateTimePicker mode={mode} value={value} label="When" onChange={onChange} />);

  if (Platform.OS === "ios") {
    fireEvent(screen.getByLabelText("When"), "change", { nativeEvent: { timestamp: chosen.getTime() } });
  } else {
    hardware.pickedMoment = chosen;
    fireEvent.press(screen.getByLabelText("When"));
  }

  await waitFor(() => expect(onChange.mock.calls).toEqual([[text]]));
});

test("a time is put to the picker in UTC, so that no zone can move it", () => {
  const open = Platform.OS === "android" && jest.spyOn(DateTimePickerAndroid, "open");
  render(<DateTimePicker mode="time" value="07:10" label="When" onChange={jest.fn()} />);

  if (open) fireEvent.press(screen.getByLabelText("When"));
  const { value, date, timeZoneName } = open ? open.mock.lastCall[0] : screen.getByLabelText("When").props;

  expect([new Date(value ?? date).toISOString(), timeZoneName]).toEqual(["2001-01-15T07:10:00.000Z", "UTC"]);
});

describe("passkeys", () => {
  const failure = (code, message) => Object.assign(new Error(message), { code });

  test.each([
    ["iOS", failure("ERR_USER_CANCELLED", "The operation couldn't be completed.")],
    ["Android", failure("Passkey Create", "UserCancelled")],
  ])("backing out on %s is no error", async (_system, error) => {
    passkeyLibrary.create.mockRejectedValueOnce(error);

    expect(await createPasskey({})).toBeNull();
  });

  test.each([
    ["NoCredentials", "Sign in with a code, then add one"],
    ["NotConfigured", "You can always sign in with a code"],
  ])("Android's %s is put in plain words", async (reason, message) => {
    passkeyLibrary.get.mockRejectedValueOnce(failure("Passkey Get", reason));

    await expect(assertPasskey({ allowCredentials: [{ id: "a" }] })).rejects.toThrow(message);
  });
});
