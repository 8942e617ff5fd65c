import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { MIN_TARGET_SIZE } from "@/constants/theme";

interface TapTargetProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a 44-point minimum size, and pressed and disabled states. */
export function TapTarget({
  style,
  ...pressableProps
}: TapTargetProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
