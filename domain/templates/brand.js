/** One palette for the app, the share page, mails and PDFs. Text on its ground meets WCAG AA. */
export const LIGHT = {
  page: "#FBFAFF",
  card: "#FFFFFF",
  text: "#1F1633",
  muted: "#675A7E",
  fill: "#7C3AED",
  onFill: "#FFFFFF",
  link: "#7C3AED",
  tint: "#F3E8FF",
  onTint: "#5B21B6",
  edge: "#EADCFB",
  inputEdge: "#8F80A8",
  accent: "#BE185D",
  accentTint: "#FCE7F3",
  success: "#15803D",
  successTint: "#ECFDF3",
  warning: "#B45309",
  warningTint: "#FFF7E6",
  danger: "#B91C1C",
  dangerTint: "#FEECEC",
};

export const DARK = {
  page: "#0F0D1A",
  card: "#1A1726",
  text: "#E8E0F0",
  muted: "#A99EC2",
  fill: "#7C3AED",
  onFill: "#FFFFFF",
  link: "#A78BFA",
  tint: "#2C2150",
  onTint: "#C4B5FD",
  edge: "#3B3257",
  inputEdge: "#766A94",
  accent: "#F472B6",
  accentTint: "#38152B",
  success: "#4ADE80",
  successTint: "#10261A",
  warning: "#FBBF24",
  warningTint: "#2B210C",
  danger: "#F87171",
  dangerTint: "#301519",
};

/** The options of a signature pad. It is dark on white in either theme, as it ends up on paper. */
export const SIGNATURE_INK = {
  penColor: LIGHT.text,
  backgroundColor: LIGHT.card,
  minWidth: 1.2,
  maxWidth: 3,
};
