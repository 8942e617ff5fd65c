import type { ReactElement } from "react";
import { StyleSheet, TouchableWithoutFeedback, View } from "react-native";

import { BreathRing } from "@/components/atoms/breath-ring";
import { Typography } from "@/components/atoms/typography";
import { pluralizeNoun } from "@/lib/format-quantity";

interface BreathCounterProps {
  breathsLeft: number;
  onBreath(): void;
}

const TARGET_REACHED_TEXT = "Stay a little longer";

/** The breaths left inside the ring. Its whole area counts a breath when tapped. */
export function BreathCounter({
  breathsLeft,
  onBreath,
}: BreathCounterProps): ReactElement {
  const caption = `${pluralizeNoun(breathsLeft, "breath")} left`;
  return (
    // It has no pressed state, so a tap renders once. A haptic confirms the tap.
    <TouchableWithoutFeedback
      accessibilityRole="button"
      accessibilityLabel={
        breathsLeft > 0 ? `${breathsLeft} ${caption}` : TARGET_REACHED_TEXT
      }
      accessibilityHint="Counts one breath out"
      onPress={onBreath}
    >
      <View style={styles.counter}>
        <BreathRing />
        {breathsLeft > 0 ? (
          <>
            <Typography variant="countdown">{breathsLeft}</Typography>
            <Typography color="muted">{caption}</Typography>
          </>
        ) : (
          <Typography isCentered style={styles.message}>
            {TARGET_REACHED_TEXT}
          </Typography>
        )}
      </View>
    </TouchableWithoutFeedback>
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: 180 },
  counter: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
  },
});
