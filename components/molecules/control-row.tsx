import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TapTarget } from "@/components/atoms/tap-target";
import { Typography } from "@/components/atoms/typography";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { palette, radii, gaps } from "@/constants/theme";

interface ControlRowProps {
  title: string;
  subtitle?: string;
  /** Makes the title and subtitle a button. */
  onPress?(): void;
  /** The trailing control. */
  children?: ReactNode;
}

/** A list row with a title, an optional subtitle and an optional trailing control. */
export function ControlRow({
  title,
  subtitle,
  onPress,
  children,
}: ControlRowProps): ReactElement {
  const text = (
    <>
      <Typography variant="strong">{title}</Typography>
      {subtitle !== undefined && (
        <Typography color="muted">{subtitle}</Typography>
      )}
    </>
  );
  return (
    <WrappingRow style={styles.row}>
      {onPress ? (
        <TapTarget onPress={onPress} style={styles.text}>
          {text}
        </TapTarget>
      ) : (
        <View style={subtitle !== undefined ? styles.text : styles.title}>
          {text}
        </View>
      )}
      {children}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    minHeight: 68,
    paddingHorizontal: gaps.lg,
    paddingVertical: gaps.md,
    borderRadius: radii.row,
    backgroundColor: palette.card,
  },
  title: { flexShrink: 1 },
  text: { flexGrow: 1, flexBasis: "45%", alignItems: "stretch", gap: 2 },
});
