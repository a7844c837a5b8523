import { colors } from "@/theme";
import { PIN_FIELD, preceptorOf } from "../../../../e2e/support/signing.js";
import { fill, hardware, screen, see, tap, waitFor } from "../../../testing/screens/index.js";
import { drawSignature, openSitting, swipeBack } from "../../../testing/screens/sitting.js";

test("the screen can't be recorded while a sitting is open, and can afterwards", async () => {
  await openSitting([{}]);
  expect(hardware.windowIsSecure).toBe(true);

  await tap("Close");

  await waitFor(() => expect(hardware.windowIsSecure).toBe(false));
});

test("the PIN is typed behind an opaque cover", async () => {
  await openSitting([{}]);
  const isHost = ({ type }) => typeof type === "string";
  let frame = screen.getByLabelText(PIN_FIELD).parent;
  while (!isHost(frame)) frame = frame.parent;

  const [, behind, cover] = frame.findAll(isHost);

  expect(behind.type).toBe("TextInput");
  expect(cover).toHaveStyle({ backgroundColor: colors.page, pointerEvents: "none" });
});

test("no swipe leaves a sitting", async () => {
  await openSitting([{}]);

  await swipeBack();

  expect(screen).toHavePathname("/student/sign-off");
  const swipeable = screen.UNSAFE_root.findAll(({ props }) => props.screenId?.startsWith("sign-off"));
  expect(new Set(swipeable.map(({ props }) => props.gestureEnabled))).toEqual(new Set([false]));
});

test("choosing another preceptor clears the PIN and the signature, and choosing the same one doesn't", async () => {
  const { program, preceptor } = await openSitting([{}]);
  await fill(PIN_FIELD, preceptor.pin);
  await drawSignature();
  await tap(new RegExp(`^${preceptor.name}`));
  expect(screen.getByLabelText("Signature pad, signed")).toBeTruthy();

  await tap((await preceptorOf(program, 1)).name);

  await see("Sign here with your finger");
  expect(screen.getByLabelText(PIN_FIELD).props.value).toBe("");
});
