export const colors = {
  primary: "#4F46E5",
  primaryTint: "#EEF2FF",
  primaryTrack: "#E0E7FF",
  primaryBorder: "#C7D2FE",
  primaryText: "#3730A3",
  page: "#F9FAFB",
  card: "#FFFFFF",
  border: "#E5E7EB",
  fill: "#F3F4F6",
  text: "#111827",
  label: "#374151",
  muted: "#6B7280",
  onPrimary: "#FFFFFF",
  success: "#065F46",
  warning: "#92400E",
  danger: "#B91C1C",
  scrim: "rgba(17, 24, 39, 0.45)",
};

/** `text` is legible on `tint`; `accent` is for dots and bars. */
export const tones = {
  neutral: { text: colors.label, tint: colors.fill, border: colors.border, accent: colors.muted },
  primary: {
    text: colors.primaryText,
    tint: colors.primaryTint,
    border: colors.primaryBorder,
    accent: colors.primary,
  },
  warning: { text: colors.warning, tint: "#FEF3C7", border: "#FDE68A", accent: "#D97706" },
  success: { text: colors.success, tint: "#D1FAE5", border: "#A7F3D0", accent: "#059669" },
  danger: { text: colors.danger, tint: "#FEE2E2", border: "#FECACA", accent: "#DC2626" },
};

/** The tone of each status of an entry or shift. */
export const statusTones = {
  draft: "neutral",
  submitted: "primary",
  signed_pending: "warning",
  verified: "success",
  rejected: "danger",
};

export const radius = { card: 16, button: 12, input: 10, badge: 8, chip: 20 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

/** The least that a thumb can hit, in points. */
export const TARGET = 44;

/** Bars and badges have little room, so their text grows less than the rest. */
export const BAR_TEXT_SCALE = 1.3;

export const typography = {
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700", color: colors.text },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: "700", color: colors.text },
  button: { fontSize: 16, lineHeight: 20, fontWeight: "700", color: colors.text },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: "600", color: colors.text },
  body: { fontSize: 15, lineHeight: 21, color: colors.text },
  control: { fontSize: 14, lineHeight: 18, fontWeight: "600", color: colors.label },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "600", color: colors.label },
  caption: { fontSize: 13, lineHeight: 18, color: colors.muted },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "700", color: colors.label },
};

export const shadows = {
  card: "0 1px 4px rgba(17, 24, 39, 0.07)",
  floating: "0 6px 14px rgba(79, 70, 229, 0.35)",
};

/** The white, bordered box that every input and picker sits in. */
export const inputBox = {
  minHeight: TARGET,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radius.input,
  backgroundColor: colors.card,
};

/** What a chosen chip, segment or option looks like. */
export const chosenBox = { borderColor: colors.primary, backgroundColor: colors.primaryTint };
