import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { palette, type PaletteColor, radii } from "@/constants/theme";

/** A decorative dot that precedes a status text. */
export function StatusDot({ color }: { color: PaletteColor }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: palette[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
