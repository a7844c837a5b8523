import "./fakes/axios.js";
import "react-native-gesture-handler/jestSetup";
import { runInThisContext } from "node:vm";
import { configure } from "@testing-library/react-native";
import { AppState, BackHandler, NativeModules } from "react-native";
import { androidPicker } from "./fakes/androidPicker.js";
import { subscribe } from "./hardware.js";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), ...require("./fakes/modules.js").expo }));
jest.mock("expo-background-task", () => require("./fakes/modules.js").backgroundTask);
jest.mock("expo-crypto", () => require("./fakes/modules.js").crypto);
jest.mock("expo-haptics", () => require("./fakes/modules.js").haptics);
jest.mock("expo-image-manipulator", () => require("./fakes/modules.js").imageManipulator);
jest.mock("expo-image-picker", () => require("./fakes/modules.js").imagePicker);
jest.mock("expo-network", () => require("./fakes/modules.js").network);
jest.mock("expo-notifications", () => require("./fakes/modules.js").notifications);
jest.mock("expo-print", () => require("./fakes/modules.js").print);
jest.mock("expo-screen-capture", () => require("./fakes/modules.js").screenCapture);
jest.mock("expo-secure-store", () => require("./fakes/modules.js").secureStore);
jest.mock("expo-sharing", () => require("./fakes/modules.js").sharing);
jest.mock("expo-task-manager", () => require("./fakes/modules.js").taskManager);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  const extra = { serverUrl: process.env.TEST_SERVER_URL, eas: { projectId: "test-project" } };
  const expoConfig = { version: require("../../package.json").version, scheme: "practicumlogbook", extra };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

for (const name of ["Date", "Time", "MaterialDate", "MaterialTime"])
  NativeModules[`RNC${name}Picker`] = androidPicker;

// The preset puts Expo's `fetch` in place of Node's. The app uses neither, and the tests' API client needs Node's.
globalThis.fetch = runInThisContext("fetch");

// A timer that the app leaves behind, such as a retry in a minute, must not keep Jest waiting.
const startTimer = setTimeout;
globalThis.setTimeout = (run, delay, ...rest) => {
  const timer = startTimer(run, delay, ...rest);
  return delay >= 30_000 ? timer.unref() : timer;
};

AppState.currentState = "active";
AppState.addEventListener = (event, listener) => subscribe(`app ${event}`, listener);
BackHandler.addEventListener = (_event, listener) => subscribe("back", listener);

configure({ asyncUtilTimeout: 15_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = "sync";
