import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "@/components/molecules/notice";
import { gaps } from "@/constants/theme";
import type { ActionFailure } from "@/hooks/use-action-runner";

import { StoreNotices } from "./store-notices";

interface PageProps {
  header?: ReactNode;
  children: ReactNode;
  /** Shown above `footer` and scrolled into view. */
  failure?: ActionFailure | null;
  /** At the bottom of the screen, or after the content when that overflows. */
  footer?: ReactNode;
}

/** The scrolling layout of every screen. It avoids the safe area insets and the keyboard. */
export function Page({
  header,
  children,
  failure,
  footer,
}: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollView = useRef<ScrollView>(null);
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: Math.max(insets.bottom, gaps.lg) },
        ]}
      >
        {isFocused && <StoreNotices />}
        {children}
        <View style={styles.footer}>
          {failure && (
            <View
              onLayout={() =>
                scrollView.current?.scrollToEnd({ animated: false })
              }
            >
              <Notice {...failure} />
            </View>
          )}
          {footer}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: gaps.md,
    paddingHorizontal: gaps.lg,
    paddingTop: gaps.sm,
  },
  footer: { gap: gaps.md, marginTop: "auto", paddingTop: gaps.sm },
});
