import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/atoms/icon-button";
import { Typography } from "@/components/atoms/typography";
import { MIN_TARGET_SIZE, gaps } from "@/constants/theme";

interface TitleBarProps {
  title: string;
  /** Without it, the bar has no back button and a leading title. */
  onBack?(): void;
  trailingButton?: ReactNode;
}

/** The bar at the top of a screen. */
export function TitleBar({
  title,
  onBack,
  trailingButton,
}: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label="Back"
          color="locked"
          onPress={onBack}
        />
      )}
      <Typography
        role="heading"
        variant="strong"
        isCentered={onBack !== undefined}
        style={[styles.title, !onBack && styles.leading]}
      >
        {title}
      </Typography>
      <View style={styles.trailing}>{trailingButton}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: gaps.md,
  },
  title: { flex: 1 },
  leading: { paddingLeft: gaps.md, fontSize: 20 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
