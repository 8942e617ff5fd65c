import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { palette, radii } from "@/constants/theme";

import { TapTarget } from "./tap-target";

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

const THUMB_OFFSET = 20;

/** A switch with a 44-point target. The thumb moves only after `isOn` changes. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 180 }) },
    ],
  }));
  return (
    <TapTarget
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.background, isOn && styles.backgroundOn]}>
        <Animated.View style={[styles.handle, offsetStyle]} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  background: {
    width: 52,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.inactive,
  },
  backgroundOn: { backgroundColor: palette.action },
  handle: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: palette.text,
  },
});
