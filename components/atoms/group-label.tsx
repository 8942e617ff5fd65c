import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { gaps } from "@/constants/theme";

import { Typography } from "./typography";

/** The heading of a group of rows or fields. */
export function GroupLabel({ text }: { text: string }): ReactElement {
  return (
    <Typography
      role="heading"
      variant="label"
      color="muted"
      style={styles.label}
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: gaps.sm },
});
