import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { gaps } from "@/constants/theme";

/** A row whose children move to a new line when large text leaves no room. */
export function WrappingRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: gaps.md },
});
