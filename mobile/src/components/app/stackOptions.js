import { colors } from "@/theme";

/** Screens draw their own top bars. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
