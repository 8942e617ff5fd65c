import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { palette } from "@/constants/theme";

const RING_SIZE = 320;
const MIN_SCALE = 0.78;
const HALF_CYCLE_MS = 5000;

/** A ring that slowly expands and contracts on the UI thread. It is static with Reduce Motion. */
export function BreathRing(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(isMotionReduced ? 1 : MIN_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (isMotionReduced) return;
    const expansion = withTiming(1, {
      duration: HALF_CYCLE_MS,
      easing: Easing.inOut(Easing.sin),
    });
    scale.set(withRepeat(expansion, -1, true));
  }, [isMotionReduced, scale]);

  return (
    <Animated.View
      testID="breath-ring"
      style={[styles.ring, scaleStyle]}
      aria-hidden
    >
      <Svg width={RING_SIZE} height={RING_SIZE} viewBox="-50 -50 100 100">
        <Circle r={50} fill={palette.locked} fillOpacity={0.04} />
        <Circle
          r={40}
          fill={palette.locked}
          fillOpacity={0.07}
          stroke={palette.locked}
          strokeOpacity={0.55}
          strokeWidth={0.5}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: { position: "absolute" },
});
