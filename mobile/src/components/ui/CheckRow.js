import { colors } from "@/theme";
import { ListRow } from "./Card";
import { Icon } from "./Icon";

/** A `ListRow` that is ticked or not. */
export function CheckRow({ checked, onChange, ...row }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <Icon
          name={checked ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={checked ? colors.primary : colors.muted}
        />
      }
      {...row}
    />
  );
}
