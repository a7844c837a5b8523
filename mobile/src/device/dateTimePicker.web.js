import { StyleSheet, unstable_createElement as createElement } from "react-native-web";
import { inputBox, typography } from "@/theme";

/** The browser's own date or time input, with the props of the phone's picker. */
export function DateTimePicker({ mode, value, onChange, label }) {
  return createElement("input", {
    type: mode,
    "aria-label": label,
    value: value ?? "",
    max: mode === "date" ? "9999-12-31" : undefined,
    // A half-typed value reads as empty, which a phone's picker never gives.
    onChange: ({ target }) => target.value && onChange(target.value),
    style: styles.input,
  });
}

const styles = StyleSheet.create({
  input: {
    ...inputBox,
    ...typography.body,
    width: "100%",
    boxSizing: "border-box",
    borderStyle: "solid",
    fontFamily: "System",
  },
});
