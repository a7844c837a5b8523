import { fireEvent, render, screen } from "@testing-library/react-native";
import { Button } from "./Button";

test("a second tap on the same spot presses nothing, whichever button is there by then", () => {
  const pressed = [];
  render(
    ["Start", "End"].map((title) => <Button key={title} title={title} onPress={() => pressed.push(title)} />),
  );
  const tap = (name, timeStamp, pageX) =>
    fireEvent.press(screen.getByRole("button", { name }), { timeStamp, nativeEvent: { pageX, pageY: 300 } });

  tap("Start", 1000, 100);
  tap("Start", 1100, 100);
  tap("End", 1300, 110);
  expect(pressed).toEqual(["Start"]);

  tap("End", 1550, 100);
  tap("Start", 1600, 200);
  tap("End", 1610, undefined);
  tap("End", 1620, undefined);
  expect(pressed).toEqual(["Start", "End", "Start", "End", "End"]);
});
