import { useContext } from "react";
import { Text as NativeText, Platform, StyleSheet } from "react-native";
import { useLook } from "../../context/LookContext";
import { textStart } from "../../device/page";
import { FONTS } from "../../styles/fonts";
import { HighlightContext } from "./HighlightContext";

const HEADINGS = ["display", "title", "heading"];

// iOS scales text up to 357%, at which one word is wider than a phone. WCAG requires 200%.
export const MAX_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALE = 1.6;

const renderParts = (parts, colors) => {
  const markStyle = [TYPE.mark, { color: colors.onTint, backgroundColor: colors.edge }];
  return parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} style={markStyle}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
};

/** `tone` names a palette colour. `ltr` keeps a model or serial number left to right in Arabic. */
export default function Text({
  variant = "body",
  tone = "text",
  center,
  ltr,
  lines,
  style,
  children,
  ...props
}) {
  const { colors, direction } = useLook();
  const splitText = useContext(HighlightContext);
  const look = { color: colors[tone] ?? tone, textAlign: center ? "center" : textStart(direction) };
  const heading = HEADINGS.includes(variant) && { role: "heading", "aria-level": 2 };
  return (
    <NativeText
      numberOfLines={lines}
      maxFontSizeMultiplier={heading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[TYPE[variant], look, ltr && TYPE.ltr, style]}
      {...heading}
      {...props}
    >
      {splitText && typeof children === "string"
        ? renderParts(splitText(children), colors)
        : children}
    </NativeText>
  );
}

// A browser would otherwise set scripts that Rubik lacks in a serif.
const family = (name) => Platform.select({ web: `${name}, system-ui, sans-serif`, default: name });

export const TYPE = StyleSheet.create({
  display: { fontFamily: family(FONTS.heavy), fontSize: 30, lineHeight: 37 },
  title: { fontFamily: family(FONTS.heavy), fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: family(FONTS.heavy), fontSize: 20, lineHeight: 27 },
  strong: { fontFamily: family(FONTS.bold), fontSize: 16, lineHeight: 22 },
  body: { fontFamily: family(FONTS.regular), fontSize: 16, lineHeight: 24 },
  small: { fontFamily: family(FONTS.regular), fontSize: 14, lineHeight: 20 },
  label: { fontFamily: family(FONTS.bold), fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: family(FONTS.bold), fontSize: 12, lineHeight: 16 },
  mark: { fontFamily: family(FONTS.bold) },
  ltr: { writingDirection: "ltr" },
});
