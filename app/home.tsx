import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/atoms/icon-button";
import { type ButtonAction, PillButton } from "@/components/atoms/pill-button";
import { WrappingRow } from "@/components/atoms/wrapping-row";
import { FigureCard } from "@/components/molecules/figure-card";
import { Notice } from "@/components/molecules/notice";
import { StreakCard } from "@/components/molecules/streak-card";
import { TitleBar } from "@/components/molecules/title-bar";
import { DropdownMenu } from "@/components/organisms/dropdown-menu";
import { StatusCard } from "@/components/organisms/status-card";
import type { RouteProps } from "@/hooks/routes";
import { useAccessRequest } from "@/hooks/use-access-request";
import { useActionRunner } from "@/hooks/use-action-runner";
import { useStoreDispatch, useStoreSelector } from "@/hooks/use-store";
import {
  formatCount,
  formatSitDuration,
  pluralizeNoun,
} from "@/lib/format-quantity";
import {
  selectClock,
  selectInsights,
  selectLockDescription,
  selectSchedules,
  selectShieldStatus,
  selectTodayRanges,
} from "@/store/selectors";
import { endGrant } from "@/store/thunks/lock-changes";

import { Page } from "./page";

/** The lock status, today's sits, the streak and the buttons that start a sit. */
export function HomeRoute({ navigation }: RouteProps<"Home">): ReactElement {
  const dispatch = useStoreDispatch();
  const status = useStoreSelector(selectShieldStatus);
  const description = useStoreSelector(selectLockDescription);
  const todayRanges = useStoreSelector(selectTodayRanges);
  const schedules = useStoreSelector(selectSchedules);
  const insights = useStoreSelector(selectInsights);
  const clock = useStoreSelector(selectClock);
  const { wasDenied, requestAccess } = useAccessRequest("picker");
  const { failure, runAction } = useActionRunner();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { sitCount, seconds } = insights.today;
  const sitUnit = pluralizeNoun(sitCount, "sit");

  function openPracticeTimer(): void {
    navigation.navigate("Timer", { purpose: "practice" });
  }

  function openUnlockTimer(): void {
    navigation.navigate("Timer", { purpose: "unlock" });
  }

  function getSetupAction(): ButtonAction | undefined {
    if (status === "unauthorized")
      return { label: "Re-enable", onPress: () => runAction(requestAccess) };
    if (status === "emptySelection") {
      return {
        label: "Add apps",
        onPress: () => navigation.navigate("LockList", { entry: "picker" }),
      };
    }
    if (status === "idle" && !schedules.some(({ enabled }) => enabled)) {
      return {
        label: "Add a schedule",
        onPress: () => navigation.navigate("ScheduleEditor"),
      };
    }
    return undefined;
  }

  return (
    <>
      <Page
        header={
          <TitleBar
            title="Doorsill"
            trailingButton={
              <IconButton
                icon="menu"
                label="Menu"
                onPress={() => setIsMenuOpen(true)}
              />
            }
          />
        }
        failure={failure}
        footer={
          <>
            {status === "locked" && (
              <PillButton label="Sit to unlock" onPress={openUnlockTimer} />
            )}
            <PillButton
              label="Sit"
              variant={status === "locked" ? "secondary" : "primary"}
              isLarge={status !== "locked"}
              onPress={openPracticeTimer}
            />
            {status === "unlocked" && (
              <WrappingRow style={styles.grantActions}>
                <PillButton
                  variant="plain"
                  label="Sit to extend"
                  onPress={openUnlockTimer}
                />
                <PillButton
                  variant="plain"
                  label="Lock again"
                  onPress={() => runAction(() => dispatch(endGrant()))}
                />
              </WrappingRow>
            )}
          </>
        }
      >
        <StatusCard
          status={status}
          description={description}
          todayRanges={todayRanges}
          clock={clock}
          action={getSetupAction()}
        />
        {wasDenied && status === "unauthorized" && (
          <Notice message="Access was not given. If your iPhone did not ask, allow Doorsill under Screen Time in the Settings app." />
        )}
        <WrappingRow>
          <FigureCard
            label="Today"
            value={sitCount}
            caption={
              sitCount > 0
                ? `${sitUnit} · ${formatSitDuration(seconds)}`
                : sitUnit
            }
            accessibilityLabel={`Today: ${formatCount(sitCount, "sit")}`}
          />
          <StreakCard insights={insights} />
        </WrappingRow>
      </Page>
      {isMenuOpen && (
        <DropdownMenu
          items={[
            {
              icon: "clock",
              label: "Timer",
              onPress: openPracticeTimer,
            },
            {
              icon: "lock",
              label: "Lock list",
              onPress: () => navigation.navigate("LockList"),
            },
            {
              icon: "calendar",
              label: "Schedules",
              onPress: () => navigation.navigate("Schedules"),
            },
            {
              icon: "bar-chart-2",
              label: "Insights",
              onPress: () => navigation.navigate("Insights"),
            },
            {
              icon: "sliders",
              label: "Settings",
              onPress: () => navigation.navigate("Settings"),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grantActions: { justifyContent: "space-evenly" },
});
