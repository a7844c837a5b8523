import { colors } from "@/theme";
import { PRESENTATION } from "./covering";

/** Screens draw their own top bars. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.page },
  presentation: PRESENTATION,
};
