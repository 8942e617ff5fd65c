import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  MIN_TARGET_SIZE,
  palette,
  type PaletteColor,
  radii,
} from "@/constants/theme";

import { TapTarget } from "./tap-target";

export type IconName = keyof typeof Feather.glyphMap;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: PaletteColor;
  size?: number;
  isFilled?: boolean;
  disabled?: boolean;
}

/** A round button that shows an icon. VoiceOver reads `label`. */
export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  size = MIN_TARGET_SIZE,
  isFilled = false,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <TapTarget
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[{ minWidth: size, minHeight: size }, isFilled && styles.filled]}
    >
      <Feather
        name={icon}
        size={isFilled ? 20 : 24}
        color={palette[color]}
        aria-hidden
      />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  filled: { borderRadius: radii.pill, backgroundColor: palette.translucent },
});
