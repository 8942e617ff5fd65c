import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AnnouncedText } from "@/components/atoms/announced-text";
import { PillButton } from "@/components/atoms/pill-button";
import { palette, radii, gaps } from "@/constants/theme";

interface NoticeProps {
  message: string;
  onRetry?(): void;
  onDismiss?(): void;
}

/** An inline message about a failure or a limit. */
export function Notice({
  message,
  onRetry,
  onDismiss,
}: NoticeProps): ReactElement {
  return (
    <View style={styles.notice}>
      <AnnouncedText text={message} color="text" />
      {onRetry && (
        <PillButton variant="compact" label="Try again" onPress={onRetry} />
      )}
      {onDismiss && (
        <PillButton variant="compact" label="OK" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "flex-start",
    gap: gaps.md,
    padding: gaps.lg,
    borderRadius: radii.row,
    backgroundColor: palette.raised,
  },
});
