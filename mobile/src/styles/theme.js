import { DefaultTheme } from "@react-navigation/native";
import { DARK, LIGHT } from "@tendbook/domain/templates/brand.js";
import { configureFonts, DefaultTheme as PAPER_THEME } from "react-native-paper";
import { FONTS } from "./fonts";

export const RADIUS = { card: 26, control: 20, tile: 14 };
export const CONTROL_HEIGHT = 56;
export const TOUCH_TARGET = 48;
export const GLOVED_TARGET = 64;
export const GUTTER = 16;
export const PAGE_WIDTH = 760;
export const SHADOW = "0 8px 24px rgba(91, 33, 182, 0.08)";

const forPaper = (base, colors) => ({
  ...base,
  fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
  colors: {
    ...base.colors,
    primary: colors.link,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.edge,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.inputEdge,
    error: colors.danger,
    backdrop: base.dark ? "rgba(0, 0, 0, 0.7)" : "rgba(15, 13, 26, 0.6)",
  },
});

const forNavigator = (dark, colors) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.link,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.edge,
    notification: colors.accent,
  },
});

/** Each tone is an ink and the ground that it is legible on. */
const tonesOf = (colors) => ({
  brand: { ink: colors.onTint, ground: colors.tint },
  neutral: { ink: colors.muted, ground: colors.tint },
  accent: { ink: colors.accent, ground: colors.accentTint },
  success: { ink: colors.success, ground: colors.successTint },
  warning: { ink: colors.warning, ground: colors.warningTint },
  danger: { ink: colors.danger, ground: colors.dangerTint },
});

const toTheme = (paperBase, colors) => ({
  colors,
  tones: tonesOf(colors),
  paper: forPaper(paperBase, colors),
  navigator: forNavigator(paperBase.dark, colors),
});

// Paper's Babel plugin does not know `MD3DarkTheme`, so importing that would bundle all of Paper.
export const THEMES = {
  light: toTheme(PAPER_THEME, LIGHT),
  dark: toTheme({ ...PAPER_THEME, dark: true }, DARK),
};
