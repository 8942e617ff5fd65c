import { type ReactElement, useId } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { palette, type PaletteColor, radii } from "@/constants/theme";

interface TonalCardProps extends ViewProps {
  glow?: PaletteColor;
}

/** A borderless card with an optional glow in its top right corner. */
export function TonalCard({
  glow,
  style,
  children,
  ...viewProps
}: TonalCardProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {glow && (
        <View style={StyleSheet.absoluteFill} aria-hidden>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 1 1"
            preserveAspectRatio="none"
          >
            <Defs>
              <RadialGradient
                id={gradientId}
                cx={1}
                cy={0}
                r={1}
                gradientUnits="userSpaceOnUse"
              >
                <Stop offset={0} stopColor={palette[glow]} stopOpacity={0.14} />
                <Stop offset={1} stopColor={palette[glow]} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Rect width={1} height={1} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 20,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    overflow: "hidden",
  },
});
