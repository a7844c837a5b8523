import { expect, test } from "vitest";
import { newPinProblem, pinProblem } from "../index.js";

test.each(["", "04821", "0482130", "04821a", "048 13", "048213\n", "٠٤٨٢١٣"])("%j is not a PIN", (pin) => {
  expect(pinProblem(pin)).toBe("Enter all 6 digits of your PIN.");
  expect(newPinProblem(pin)).toBe("A PIN is exactly 6 digits.");
});

test.each(["000000", "123456", "654321", "567890", "121212", "123123", "112233", "111222", "159753"])(
  "%s may be typed at a sign-off, but is too obvious to choose",
  (pin) => {
    expect(pinProblem(pin)).toBeNull();
    expect(newPinProblem(pin)).toMatch(/too easy to guess/);
  },
);

test.each(["048213", "907315", "550192"])("%s may be chosen", (pin) => {
  expect(newPinProblem(pin)).toBeNull();
});
