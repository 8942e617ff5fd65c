import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView, StyleSheet } from "react-native";

import { PillButton } from "@/components/atoms/pill-button";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { gaps } from "@/constants/theme";

/** Replaces the navigator after a render error. */
export function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
    >
      <CenteredMessage
        title="That screen did not open"
        body="Your sits and your locks are as you left them."
      >
        <PillButton
          variant="compact"
          label="Back to Home"
          onPress={resetErrorBoundary}
        />
      </CenteredMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: gaps.lg },
});
