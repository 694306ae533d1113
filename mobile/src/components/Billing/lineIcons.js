export const LINE_ICONS = { part: "package-variant-closed", labour: "clock-outline" };
