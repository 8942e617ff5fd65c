import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { IconButton } from "@/components/atoms/icon-button";
import { Typography } from "@/components/atoms/typography";
import type { IntegerRange } from "@/constants/limits";
import { MIN_TARGET_SIZE, gaps } from "@/constants/theme";

interface StepperProps {
  /** Completes the buttons' labels, as in "Increase length". */
  name: string;
  value: number;
  range: IntegerRange;
  onChange(value: number): void;
  step?: number;
  suffix?: string;
  isLarge?: boolean;
}

/** An integer between a decrease button and an increase button. */
export function Stepper({
  name,
  value,
  range,
  onChange,
  step = 1,
  suffix = "",
  isLarge = false,
}: StepperProps): ReactElement {
  const buttonSize = isLarge ? 56 : MIN_TARGET_SIZE;

  function changeValue(delta: number): void {
    const nextValue = Math.min(range.max, Math.max(range.min, value + delta));
    onChange(nextValue);
    // Not queued like `announceText`: each new value must interrupt the previous one.
    AccessibilityInfo.announceForAccessibility(`${nextValue}${suffix}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${name}`}
        size={buttonSize}
        isFilled
        disabled={value <= range.min}
        onPress={() => changeValue(-step)}
      />
      <Typography
        variant={isLarge ? "numeralHuge" : "bodyStrong"}
        isCentered
        style={isLarge ? styles.largeValue : styles.value}
      >
        {`${value}${suffix}`}
      </Typography>
      <IconButton
        icon="plus"
        label={`Increase ${name}`}
        size={buttonSize}
        isFilled
        disabled={value >= range.max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 64, paddingHorizontal: gaps.xs },
  largeValue: { minWidth: 160 },
});
