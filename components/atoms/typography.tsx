import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import {
  fonts,
  MAX_SCALED_FONT_SIZE,
  palette,
  type PaletteColor,
} from "@/constants/theme";

type TextVariant = keyof typeof variantStyles;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  isCentered?: boolean;
}

/** The app's only text component. */
export function Typography({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const variantStyle = variantStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.max(
        1,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      style={[
        variantStyle,
        { color: palette[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create({
  countdown: {
    fontFamily: fonts.regular,
    fontSize: 84,
    fontVariant: ["tabular-nums"],
  },
  numeralHuge: {
    fontFamily: fonts.semibold,
    fontSize: 80,
    fontVariant: ["tabular-nums"],
  },
  numeralLarge: {
    fontFamily: fonts.semibold,
    fontSize: 56,
    letterSpacing: -1.5,
    fontVariant: ["tabular-nums"],
  },
  numeral: { fontFamily: fonts.semibold, fontSize: 38, letterSpacing: -1 },
  title: { fontFamily: fonts.semibold, fontSize: 24 },
  strong: { fontFamily: fonts.semibold, fontSize: 17 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  caption: { fontFamily: fonts.regular, fontSize: 12 },
});
