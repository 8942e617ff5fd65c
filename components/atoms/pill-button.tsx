import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { gradients, palette, radii, gaps } from "@/constants/theme";

import { TapTarget } from "./tap-target";
import { Typography } from "./typography";

/** A button's text and handler. */
export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface PillButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_PROPS;
  isLarge?: boolean;
  disabled?: boolean;
}

const LABEL_PROPS = {
  primary: { variant: "strong", color: "onAction" },
  secondary: { variant: "strong", color: "text" },
  compact: { variant: "bodyStrong", color: "locked" },
  plain: { variant: "body", color: "muted" },
} as const;

/** A text button. A screen has at most one with the `primary` variant. */
export function PillButton({
  label,
  onPress,
  variant = "primary",
  isLarge,
  disabled,
}: PillButtonProps): ReactElement {
  return (
    <TapTarget
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant], isLarge && styles.large]}
    >
      {variant === "primary" && (
        <LinearGradient
          colors={gradients.action}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <Typography
        {...LABEL_PROPS[variant]}
        isCentered
        style={isLarge && styles.largeLabel}
      >
        {label}
      </Typography>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.pill,
    paddingHorizontal: gaps.lg,
    paddingVertical: gaps.sm,
  },
  gradient: { borderRadius: radii.pill },
  primary: { minHeight: 60, boxShadow: `0 4px 24px ${palette.action}33` },
  secondary: { minHeight: 60, backgroundColor: palette.raised },
  compact: { backgroundColor: palette.translucent, maxWidth: "100%" },
  plain: { minHeight: 48 },
  large: { minHeight: 72 },
  largeLabel: { fontSize: 20 },
});
