import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { palette, radii } from "@/constants/theme";

import { TapTarget } from "./tap-target";
import { Typography } from "./typography";

interface ChoicePillProps {
  role: "radio" | "checkbox";
  text: string;
  /** What VoiceOver reads, if `text` is abbreviated. */
  label?: string;
  isSelected: boolean;
  onPress(): void;
}

/** One option in a row of choices. */
export function ChoicePill({
  role,
  text,
  label,
  isSelected,
  onPress,
}: ChoicePillProps): ReactElement {
  return (
    <TapTarget
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.pill, isSelected && styles.selected]}
    >
      <Typography
        variant="bodyStrong"
        color={isSelected ? "onAction" : "text"}
        isCentered
        style={styles.text}
      >
        {text}
      </Typography>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: palette.translucent,
  },
  text: { minWidth: 32 },
  selected: { backgroundColor: palette.locked },
});
