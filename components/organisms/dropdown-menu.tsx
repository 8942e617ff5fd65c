import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { IconName } from "@/components/atoms/icon-button";
import type { ButtonAction } from "@/components/atoms/pill-button";
import { TapTarget } from "@/components/atoms/tap-target";
import { Typography } from "@/components/atoms/typography";
import { palette, radii, gaps } from "@/constants/theme";

interface DropdownMenuProps {
  items: (ButtonAction & { icon: IconName })[];
  onClose(): void;
}

/** The header menu. Choosing an item or tapping outside closes it. */
export function DropdownMenu({
  items,
  onClose,
}: DropdownMenuProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-label="Screens"
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top }]}
    >
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.menu}
        contentContainerStyle={styles.items}
      >
        {items.map(({ icon, label, onPress }) => (
          <TapTarget
            key={label}
            aria-label={label}
            style={styles.item}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Feather name={icon} size={20} color={palette.locked} aria-hidden />
            <Typography variant="strong">{label}</Typography>
          </TapTarget>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  menu: {
    flexGrow: 0,
    alignSelf: "flex-end",
    minWidth: 220,
    margin: gaps.lg,
    marginTop: 52,
    borderRadius: radii.card,
    backgroundColor: palette.raised,
  },
  items: { paddingVertical: gaps.sm },
  item: {
    flexDirection: "row",
    justifyContent: "flex-start",
    gap: gaps.lg,
    minHeight: 52,
    paddingHorizontal: gaps.xl,
  },
});
