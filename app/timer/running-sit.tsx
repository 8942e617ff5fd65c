import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PillButton } from "@/components/atoms/pill-button";
import { Typography } from "@/components/atoms/typography";
import { BreathCounter } from "@/components/organisms/breath-counter";
import { gaps } from "@/constants/theme";
import { SECONDS_PER_MINUTE } from "@/constants/time";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import { formatCount, formatCountdown } from "@/lib/format-quantity";
import { getRemainingCount } from "@/lib/sit-machine";
import { sendSitEvent } from "@/store/thunks/sit";

/** The countdown or the breath counter, and "End early". */
export function RunningSit(): ReactElement {
  const dispatch = useStoreDispatch();
  const insets = useSafeAreaInsets();
  const mode = useStoreSelector(({ sit }) => sit.state?.mode);
  const remainingCount = useStoreSelector(({ sit }) =>
    sit.state ? getRemainingCount(sit.state) : 0,
  );

  return (
    <View style={styles.screen}>
      {mode === "breath" ? (
        <BreathCounter
          breathsLeft={remainingCount}
          onBreath={() => dispatch(sendSitEvent({ type: "breath" }))}
        />
      ) : (
        // The label changes once a minute, so VoiceOver does not read every second.
        <Typography
          variant="countdown"
          role="timer"
          aria-label={`About ${formatCount(Math.ceil(remainingCount / SECONDS_PER_MINUTE), "minute")} left`}
        >
          {formatCountdown(remainingCount)}
        </Typography>
      )}
      {/* This view absorbs taps near the button, so that they do not count as breaths. */}
      <View
        collapsable={false}
        style={[
          styles.buttonMargin,
          { paddingBottom: Math.max(insets.bottom, gaps.lg) },
        ]}
      >
        <PillButton
          variant="plain"
          label="End early"
          onPress={() => dispatch(sendSitEvent({ type: "endEarly" }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", justifyContent: "center" },
  buttonMargin: { position: "absolute", bottom: 0, padding: gaps.xl },
});
