import { host } from "@/device/host";
import { closePhone } from "@/services/phone";
import { useSessionStore } from "@/store/session.store";
import { render } from "@testing-library/react-native";
import { launchApp, newProgram, openLogbook, saveEntry, see, signIn, tap } from "../../../testing/screens";
import { CrashScreen } from "./CrashScreen";

test("a keychain that can't be read at launch signs nobody out, and the next try opens the logbook", async () => {
  await signIn(await newProgram());
  await saveEntry({ narrative: "Saved before the restart" });
  await closePhone(openLogbook());
  useSessionStore.setState(useSessionStore.getInitialState());
  jest.spyOn(host.secrets, "get").mockRejectedValueOnce(new Error("User interaction is not allowed."));

  await launchApp();
  await see("Your logbook could not be opened");
  await tap("Try again");

  await see("Saved before the restart");
});

test("a screen that crashes says that the work is safe, and can be tried again", async () => {
  const retry = jest.fn();
  render(<CrashScreen error={new Error("Out of memory")} retry={retry} />);

  await see(/Your saved work is safe.*Out of memory/);
  await tap("Try again");

  expect(retry).toHaveBeenCalledTimes(1);
});
