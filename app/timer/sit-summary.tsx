import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Page } from "@/app/page";
import { PillButton } from "@/components/atoms/pill-button";
import { StatusDot } from "@/components/atoms/status-dot";
import { Typography } from "@/components/atoms/typography";
import { CenteredMessage } from "@/components/molecules/centered-message";
import { palette, radii, gaps } from "@/constants/theme";
import { MS_PER_SECOND } from "@/constants/time";
import { useServices } from "@/contexts/services-context";
import { useActionRunner } from "@/hooks/use-action-runner";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStoreDispatch } from "@/hooks/use-store";
import { describeSit, type SitResult } from "@/lib/sit-description";
import type { SitState } from "@/lib/sit-machine";
import { clearEndedSit } from "@/store/slices/sit-slice";
import { endGrant } from "@/store/thunks/lock-changes";
import { retryUnlock } from "@/store/thunks/unlock";

interface SitSummaryProps {
  sit: SitState;
  result: SitResult;
  onDone(): void;
}

const AUTO_RETURN_DELAY_MS = 8 * MS_PER_SECOND;

/** How the sit ended, and whether it unlocked the apps. */
export function SitSummary({
  sit,
  result,
  onDone,
}: SitSummaryProps): ReactElement {
  const dispatch = useStoreDispatch();
  const { clock } = useServices();
  const { failure, runAction } = useActionRunner();
  const { title, body, unlockText } = describeSit(sit, result);
  const isCompleted = sit.outcome === "completed";
  const shouldAutoReturn = result.type === "unlocked" && failure === null;

  useAnnouncement([title, body, unlockText].filter(Boolean).join(". "));

  useEffect(() => {
    if (shouldAutoReturn) return clock.startTimer(onDone, AUTO_RETURN_DELAY_MS);
  }, [clock, onDone, shouldAutoReturn]);

  async function relockApps(): Promise<void> {
    await dispatch(endGrant());
    onDone();
  }

  return (
    <Page
      failure={failure}
      footer={
        result.type === "unlockFailed" ? (
          <>
            <PillButton
              label="Try again"
              onPress={() => runAction(() => dispatch(retryUnlock()))}
            />
            <PillButton variant="plain" label="Not now" onPress={onDone} />
          </>
        ) : (
          <>
            <PillButton label="Done" onPress={onDone} />
            {result.type === "unlocked" && (
              <PillButton
                variant="plain"
                label="Keep them locked"
                onPress={() => runAction(relockApps)}
              />
            )}
            {!isCompleted && (
              <PillButton
                variant="plain"
                label="Sit again"
                onPress={() => dispatch(clearEndedSit())}
              />
            )}
          </>
        )
      }
    >
      <CenteredMessage title={title} body={body} isLarge={isCompleted}>
        {unlockText !== undefined && (
          <View style={styles.badge}>
            <StatusDot color="open" />
            <Typography variant="strong" color="open" style={styles.badgeText}>
              {unlockText}
            </Typography>
          </View>
        )}
      </CenteredMessage>
    </Page>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: gaps.sm,
    paddingHorizontal: 20,
    paddingVertical: gaps.md,
    borderRadius: radii.card,
    backgroundColor: palette.openTranslucent,
  },
  badgeText: { flexShrink: 1 },
});
