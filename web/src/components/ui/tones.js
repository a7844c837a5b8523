/** Text and ground for each meaning that has a colour. */
export const TONES = {
  neutral: "bg-neutral-tint text-label",
  info: "bg-primary-tint text-primary-ink",
  warning: "bg-warning-tint text-warning",
  success: "bg-success-tint text-success",
  danger: "bg-danger-tint text-danger",
};
