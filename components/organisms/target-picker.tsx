import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ChoicePill } from "@/components/atoms/choice-pill";
import { Typography } from "@/components/atoms/typography";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { Stepper } from "@/components/molecules/stepper";
import { BREATH_TARGET_RANGE, SIT_MINUTES_RANGE } from "@/constants/limits";
import { gaps } from "@/constants/theme";
import { formatCount, pluralizeNoun } from "@/lib/format-quantity";
import type { PracticeMode } from "@/lib/records";

interface TargetPickerProps {
  mode: PracticeMode;
  target: number;
  onChange(target: number): void;
}

const TARGET_OPTIONS = {
  timed: {
    name: "length",
    unit: "minute",
    range: SIT_MINUTES_RANGE,
    presets: [1, 3, 5, 10, 20],
  },
  breath: {
    name: "breath target",
    unit: "breath",
    range: BREATH_TARGET_RANGE,
    presets: [5, 10, 20, 30, 50],
  },
} as const;

/** Chooses the minutes of a timed sit or the breaths of a breath sit. */
export function TargetPicker({
  mode,
  target,
  onChange,
}: TargetPickerProps): ReactElement {
  const { name, unit, range, presets } = TARGET_OPTIONS[mode];
  return (
    <View style={styles.picker}>
      <Typography variant="label" color="muted">
        {name}
      </Typography>
      <Stepper
        name={name}
        value={target}
        range={range}
        onChange={onChange}
        isLarge
      />
      <Typography color="muted">{pluralizeNoun(target, unit)}</Typography>
      <WrappingRow
        role="radiogroup"
        aria-label="Presets"
        style={styles.presets}
      >
        {presets.map((preset) => (
          <ChoicePill
            key={preset}
            role="radio"
            text={String(preset)}
            label={formatCount(preset, unit)}
            isSelected={preset === target}
            onPress={() => onChange(preset)}
          />
        ))}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: gaps.xs,
  },
  presets: { width: 300, gap: gaps.sm, marginTop: gaps.xl },
});
