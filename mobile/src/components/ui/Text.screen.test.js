import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { Text } from "./Text";

test.each([
  [0.85, 2],
  [1, 2],
  [2, 4],
])("with text at %s times its size, a title of two lines may take %s", (fontScale, lines) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);

  render(<Text numberOfLines={2}>Wednesday 23 September</Text>);

  expect(screen.getByText("Wednesday 23 September")).toHaveProp("numberOfLines", lines);
});
